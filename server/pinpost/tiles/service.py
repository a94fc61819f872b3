"""Reads a raster MBTiles file. Every function blocks, so routes call it in a thread."""

import sqlite3
from contextlib import closing
from io import BytesIO
from pathlib import Path

from markupsafe import Markup
from PIL import Image

from pinpost.errors import NotFoundError
from pinpost.tiles.grid import MAX_ZOOM, TileIndex, list_viewport_tiles
from pinpost.tiles.schemas import MapCoverage

# The width of the widest phones.
VIEWPORT_SIZE_POINTS = 440
TILE_CONDITION = "zoom_level = ? AND tile_column = ? AND tile_row = ?"


def open_archive(path: Path) -> closing[sqlite3.Connection]:
    return closing(sqlite3.connect(f"{path.resolve().as_uri()}?mode=ro&immutable=1", uri=True))


def read_tile(path: Path, tile: TileIndex) -> bytes:
    with open_archive(path) as archive:
        query = f"SELECT tile_data FROM tiles WHERE {TILE_CONDITION}"
        row = archive.execute(query, tile.mbtiles_key).fetchone()
    if row is None:
        raise NotFoundError(f"Tile {tile.zoom}/{tile.x}/{tile.y} does not exist")
    return bytes(row[0])


def read_coverage(path: Path, lat: float, lon: float) -> MapCoverage:
    with open_archive(path) as archive:
        return MapCoverage(
            max_zoom=find_max_zoom(archive, lat, lon),
            tile_size=read_sample_image(archive).width,
            attribution=read_attribution(archive),
        )


def find_max_zoom(archive: sqlite3.Connection, lat: float, lon: float) -> int:
    query = f"SELECT 1 FROM tiles WHERE {TILE_CONDITION}"
    for zoom in range(MAX_ZOOM, -1, -1):
        tiles = list_viewport_tiles(lat, lon, zoom, VIEWPORT_SIZE_POINTS)
        if all(archive.execute(query, tile.mbtiles_key).fetchone() for tile in tiles):
            return zoom
    raise NotFoundError(f"No zoom level has tiles around lat={lat}, lon={lon}")


def read_sample_image(archive: sqlite3.Connection) -> Image.Image:
    (tile_data,) = archive.execute("SELECT tile_data FROM tiles LIMIT 1").fetchone()
    return Image.open(BytesIO(tile_data))


def read_attribution(archive: sqlite3.Connection) -> str:
    """Return the attribution as plain text. MBTiles allows HTML in it."""
    row = archive.execute("SELECT value FROM metadata WHERE name = 'attribution'").fetchone()
    return Markup(row[0]).striptags() if row else ""
