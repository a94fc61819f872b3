"""Loads the source geometry in Web Mercator coordinates from 0 to 1."""

from collections.abc import Callable
from dataclasses import dataclass
from pathlib import Path
from typing import Any

import numpy as np
import shapefile
import shapely
from numpy.typing import NDArray
from roaring_landmask import LandmaskProvider, Shapes

from pinpost.tiles.grid import TILE_SIZE_POINTS, TileIndex, project_coordinates

Geometries = NDArray[np.object_]

# Wider than any stroke or rounded corner, so that neither shows at a tile edge.
CLIP_MARGIN_POINTS = 64
SIMPLIFY_TOLERANCE_POINTS = 0.6
MIN_ISLAND_SIZE_POINTS = 2
MIN_AREA_SIZE_POINTS = 10
MAJOR_ROAD_TYPES = {"Major Highway", "Beltway", "Freeway", "Tollway"}
# Waters that lie inside the OpenStreetMap coastline but are sea, not lakes, in GSHHG.
LAGOON_BOUNDS = {
    "IJsselmeer": (4.9, 52.25, 5.9, 53.1),
    "Lagoa dos Patos": (-52.3, -32.1, -50.5, -30.0),
    "Lagos Lagoon": (3.2, 6.425, 4.3, 6.75),
    "Lake Pontchartrain": (-90.7, 29.95, -89.6, 30.45),
    "Lake Washington": (-122.3, 47.48, -122.17, 47.78),
    "Swan River": (115.755, -32.06, 115.95, -31.93),
    "Sydney Harbour": (151.0, -33.885, 151.31, -33.76),
    "Venetian Lagoon": (12.1, 45.15, 12.65, 45.6),
}


class Layer:
    """Geometries with a spatial index. Those smaller than `min_size_points` are omitted."""

    def __init__(self, geometries: Geometries, min_size_points: float = 0) -> None:
        self._geometries = shapely.transform(shapely.get_parts(geometries), project_coordinates)
        self._tree = shapely.STRtree(self._geometries)
        self._sizes = np.sqrt(shapely.area(self._geometries))
        self._min_size_points = min_size_points

    def clip_to_tile(self, tile: TileIndex) -> Geometries:
        """Return the simplified parts near `tile`, in points from its top left corner."""
        world_size = TILE_SIZE_POINTS << tile.zoom
        origin = np.array([tile.x, tile.y]) * TILE_SIZE_POINTS
        bounds = [
            *(origin - CLIP_MARGIN_POINTS) / world_size,
            *(origin + TILE_SIZE_POINTS + CLIP_MARGIN_POINTS) / world_size,
        ]
        indexes = self._tree.query(shapely.box(*bounds))
        visible_indexes = indexes[self._sizes[indexes] * world_size >= self._min_size_points]
        clipped = shapely.clip_by_rect(self._geometries[visible_indexes], *bounds)
        parts = shapely.transform(shapely.get_parts(clipped), lambda xy: xy * world_size - origin)
        simplified = shapely.simplify(parts, SIMPLIFY_TOLERANCE_POINTS, preserve_topology=False)
        return np.asarray(shapely.get_parts(simplified))


@dataclass(frozen=True)
class Layers:
    land: Layer
    lagoons: Layer
    lakes: Layer
    lake_islands: Layer
    urban_areas: Layer
    rivers: Layer
    borders: Layer
    railroads: Layer
    minor_roads: Layer
    major_roads: Layer


def find_file(directory: Path, file_name: str) -> Path:
    path = next(directory.rglob(file_name), None)
    if path is None:
        raise FileNotFoundError(f"{file_name} is not under {directory}")
    return path


def open_shapefile(directory: Path, name: str) -> shapefile.Reader:
    return shapefile.Reader(find_file(directory, f"{name}.shp"))


def read_geometries(
    directory: Path, name: str, predicate: Callable[[Any], bool] = lambda _: True
) -> Geometries:
    """Return the geometries of the shapefile `name` whose records satisfy `predicate`."""
    with open_shapefile(directory, name) as reader:
        shapes = [row.shape for row in reader if row.shape.points and predicate(row.record)]
    return np.array([shapely.geometry.shape(shape) for shape in shapes])


def read_roads(directory: Path, *, is_major: bool) -> Geometries:
    """Combine the world's roads with the denser North American set, without ferry routes."""

    def has_class(road: Any) -> bool:
        is_highway = road.type in MAJOR_ROAD_TYPES or road.as_dict().get("expressway") == 1
        return is_highway == is_major and not road.type.startswith("Ferry")

    world = read_geometries(
        directory,
        "ne_10m_roads",
        lambda road: has_class(road) and road.sov_a3 not in {"USA", "CAN", "MEX"},
    )
    north_america = read_geometries(directory, "ne_10m_roads_north_america", has_class)
    segments = shapely.multilinestrings(shapely.get_parts([*world, *north_america]))
    return np.array([shapely.line_merge(segments)])


def read_lagoons() -> Geometries:
    land = shapely.from_wkb(Shapes.wkb(LandmaskProvider.Gshhg))
    return np.array(
        [
            shapely.box(*bounds) - shapely.make_valid(shapely.clip_by_rect(land, *bounds))
            for bounds in LAGOON_BOUNDS.values()
        ]
    )


def load_layers(directory: Path) -> Layers:
    return Layers(
        land=Layer(shapely.from_wkb(Shapes.wkb(LandmaskProvider.Osm)), MIN_ISLAND_SIZE_POINTS),
        lagoons=Layer(read_lagoons(), MIN_ISLAND_SIZE_POINTS),
        lakes=Layer(read_geometries(directory, "GSHHS_f_L2"), MIN_AREA_SIZE_POINTS),
        lake_islands=Layer(read_geometries(directory, "GSHHS_f_L3"), MIN_ISLAND_SIZE_POINTS),
        urban_areas=Layer(read_geometries(directory, "ne_10m_urban_areas"), MIN_AREA_SIZE_POINTS),
        rivers=Layer(read_geometries(directory, "ne_10m_rivers_lake_centerlines")),
        borders=Layer(read_geometries(directory, "ne_10m_admin_0_boundary_lines_land")),
        railroads=Layer(read_geometries(directory, "ne_10m_railroads")),
        minor_roads=Layer(read_roads(directory, is_major=False)),
        major_roads=Layer(read_roads(directory, is_major=True)),
    )
