"""Distances and the search grid, in Earth-centred Cartesian coordinates.

Cartesian cells need no special case at the poles or the antimeridian.
"""

import itertools
import math
from collections.abc import Sequence
from typing import NamedTuple

import numpy as np
from numpy.typing import ArrayLike, NDArray

EARTH_RADIUS_METERS = 6_371_000
# The cell edge of each grid level. The last exceeds the Earth's diameter.
CELL_SIZES_METERS = [800 * 4**level for level in range(8)]
# A cell id packs the level and the signed x, y and z indexes into 16 bits each.
LEVEL_OFFSETS = np.arange(len(CELL_SIZES_METERS)) << 48
AXIS_STRIDES = np.array([1 << 32, 1 << 16, 1])
NEIGHBOR_OFFSETS = np.array(list(itertools.product((-1, 0, 1), repeat=3))) @ AXIS_STRIDES


class Point(NamedTuple):
    lat: float
    lon: float


def convert_to_cartesian(lats: ArrayLike, lons: ArrayLike) -> NDArray[np.float64]:
    """Return one (x, y, z) row in meters for each pair of degrees."""
    lat, lon = np.radians(lats), np.radians(lons)
    directions = [np.cos(lat) * np.cos(lon), np.cos(lat) * np.sin(lon), np.sin(lat)]
    return np.column_stack([EARTH_RADIUS_METERS * direction for direction in directions])


def compute_chord_meters(start: Point, end: Point) -> float:
    """Return the straight-line distance, which sorts like the great-circle distance."""
    return math.dist(*convert_to_cartesian([start.lat, end.lat], [start.lon, end.lon]))


def compute_distance_meters(start: Point, end: Point) -> float:
    """Return the great-circle distance."""
    diameter_meters = 2 * EARTH_RADIUS_METERS
    # Rounding can make the chord of antipodal points exceed the diameter.
    return diameter_meters * math.asin(min(compute_chord_meters(start, end) / diameter_meters, 1))


def compute_grid_cells(points: Sequence[Point]) -> NDArray[np.int64]:
    """Return the id of the cell that contains each point, with shape (points, levels)."""
    positions = convert_to_cartesian(*zip(*points, strict=True))[:, np.newaxis, :]
    indexes = np.floor(positions / np.array(CELL_SIZES_METERS)[:, np.newaxis]).astype(np.int64)
    cells: NDArray[np.int64] = indexes @ AXIS_STRIDES + LEVEL_OFFSETS
    return cells


def list_surrounding_cells(point: Point) -> list[list[int]]:
    """Return for each level the 27 cells that cover everything within one cell edge of `point`."""
    return [(cell + NEIGHBOR_OFFSETS).tolist() for cell in compute_grid_cells([point])[0]]
