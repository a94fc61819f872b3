"""The Web Mercator tile grid, with y increasing southwards."""

import math
from typing import NamedTuple

MAX_ZOOM = 22
MAX_LATITUDE = 85.0511
# A map view draws a tile 256 points wide, whatever the tile's size in pixels.
TILE_SIZE_POINTS = 256


class TileIndex(NamedTuple):
    zoom: int
    x: int
    y: int

    @property
    def mbtiles_key(self) -> tuple[int, int, int]:
        """`(zoom_level, tile_column, tile_row)`. MBTiles rows increase northwards."""
        return self.zoom, self.x, (1 << self.zoom) - 1 - self.y


def project_point(lat: float, lon: float) -> tuple[float, float]:
    """Return Web Mercator `(x, y)`, each from 0 to 1."""
    latitude = math.radians(max(-MAX_LATITUDE, min(MAX_LATITUDE, lat)))
    return (lon + 180) / 360, (1 - math.asinh(math.tan(latitude)) / math.pi) / 2


def list_viewport_tiles(lat: float, lon: float, zoom: int, size_points: int) -> set[TileIndex]:
    """Return the tiles under a square viewport of `size_points`, centred on `lat`, `lon`."""
    grid_size = 1 << zoom
    center_x, center_y = (value * grid_size for value in project_point(lat, lon))
    radius = size_points / TILE_SIZE_POINTS / 2
    return {
        TileIndex(zoom, x % grid_size, y)
        for x in range(math.floor(center_x - radius), math.ceil(center_x + radius))
        for y in range(math.floor(center_y - radius), math.ceil(center_y + radius))
        if 0 <= y < grid_size
    }
