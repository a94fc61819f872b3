"""The Web Mercator tile grid, with y increasing southwards."""

import math
from typing import NamedTuple

import numpy as np
from numpy.typing import ArrayLike, NDArray

MAX_ZOOM = 22
MAX_LATITUDE = 85.0511
# A map view draws a tile 256 points wide, whatever the tile's size in pixels.
TILE_SIZE_POINTS = 256
# The width and height of a map on the widest phones.
VIEWPORT_SIZE_POINTS = (440, 300)


class TileIndex(NamedTuple):
    zoom: int
    x: int
    y: int

    @property
    def mbtiles_key(self) -> tuple[int, int, int]:
        """`(zoom_level, tile_column, tile_row)`. MBTiles rows increase northwards."""
        return self.zoom, self.x, (1 << self.zoom) - 1 - self.y


def project_coordinates(coordinates: ArrayLike) -> NDArray[np.float64]:
    """Convert `(lon, lat)` pairs to Web Mercator `(x, y)` pairs from 0 to 1."""
    lon, lat = np.asarray(coordinates, dtype=np.float64).T
    northing = np.arcsinh(np.tan(np.radians(np.clip(lat, -MAX_LATITUDE, MAX_LATITUDE))))
    return np.stack([(lon + 180) / 360, (1 - northing / np.pi) / 2], axis=-1)


def list_viewport_tiles(lat: float, lon: float, zoom: int) -> set[TileIndex]:
    """Return the tiles under a phone-wide viewport centred on `lat`, `lon`."""
    grid_size = 1 << zoom
    center_x, center_y = project_coordinates((lon, lat)) * grid_size
    half_width, half_height = (size / TILE_SIZE_POINTS / 2 for size in VIEWPORT_SIZE_POINTS)
    return {
        TileIndex(zoom, x % grid_size, y)
        for x in range(math.floor(center_x - half_width), math.ceil(center_x + half_width))
        for y in range(math.floor(center_y - half_height), math.ceil(center_y + half_height))
        if 0 <= y < grid_size
    }
