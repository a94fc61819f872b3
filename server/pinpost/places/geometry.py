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
LEVEL_STRIDE = 1 << 48
AXIS_STRIDES = np.array([1 << 32, 1 << 16, 1])
NEIGHBOR_DIRECTIONS = np.array(list(itertools.product((-1, 0, 1), repeat=3)))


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


def compute_cell_ids(positions: NDArray[np.float64], level: int) -> NDArray[np.int64]:
    indexes = np.floor(positions / CELL_SIZES_METERS[level]).astype(np.int64)
    return np.asarray(indexes @ AXIS_STRIDES + level * LEVEL_STRIDE)


def compute_grid_cells(points: Sequence[Point]) -> NDArray[np.int64]:
    """Return the id of the cell that contains each point, with shape (points, levels)."""
    positions = convert_to_cartesian(*zip(*points, strict=True))
    levels = range(len(CELL_SIZES_METERS))
    return np.column_stack([compute_cell_ids(positions, level) for level in levels])


def list_surrounding_cells(point: Point, radii_meters: Sequence[int]) -> list[list[int]]:
    """Return for each level 27 cell ids, not always distinct, that cover its radius around `point`.

    A level's radius must not exceed its cell size.
    """
    position = convert_to_cartesian(*point)
    return [
        compute_cell_ids(position + NEIGHBOR_DIRECTIONS * radius, level).tolist()
        for level, radius in enumerate(radii_meters)
    ]
