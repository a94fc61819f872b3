"""Serves the operator's tiles, and the bundled ones where those are missing.

Every function blocks, so routes call it in a thread.
"""

from collections.abc import Iterator
from contextlib import ExitStack, contextmanager
from io import BytesIO
from typing import NamedTuple

from PIL import Image

from pinpost.config import Settings
from pinpost.errors import NotFoundError
from pinpost.tiles.archive import BUNDLED_MBTILES_PATH, Archive, open_archive
from pinpost.tiles.grid import MAX_ZOOM, TileIndex, list_viewport_tiles
from pinpost.tiles.schemas import MapCoverage

# MapKit takes one tile size per overlay, and misplaces images of any other size.
TILE_SIZE_PIXELS = 512


class StoredTile(NamedTuple):
    archive: Archive
    content: bytes


@contextmanager
def open_archives(settings: Settings) -> Iterator[list[Archive]]:
    paths = filter(None, [settings.mbtiles_path, BUNDLED_MBTILES_PATH])
    with ExitStack() as stack:
        yield [stack.enter_context(open_archive(path)) for path in paths]


def find_stored_tile(archives: list[Archive], tile: TileIndex) -> StoredTile | None:
    for archive in archives:
        if content := archive.find_tile(tile):
            return StoredTile(archive, content)
    return None


def read_tile_png(settings: Settings, tile: TileIndex) -> bytes:
    with open_archives(settings) as archives:
        stored_tile = find_stored_tile(archives, tile)
    if stored_tile is None:
        raise NotFoundError(f"Tile {tile.zoom}/{tile.x}/{tile.y} does not exist")
    return convert_to_png(stored_tile.content)


def convert_to_png(content: bytes) -> bytes:
    image = Image.open(BytesIO(content))
    size = (TILE_SIZE_PIXELS, TILE_SIZE_PIXELS)
    if image.format == "PNG" and image.size == size:
        return content
    output = BytesIO()
    image.convert("RGB").resize(size, Image.Resampling.HAMMING).save(output, "PNG")
    return output.getvalue()


def read_coverage(settings: Settings, lat: float, lon: float) -> MapCoverage:
    with open_archives(settings) as archives:
        for zoom in range(MAX_ZOOM, -1, -1):
            tiles = sorted(list_viewport_tiles(lat, lon, zoom))
            stored_tiles = list(filter(None, (find_stored_tile(archives, tile) for tile in tiles)))
            if len(stored_tiles) == len(tiles):
                return build_coverage(zoom, stored_tiles)
    raise NotFoundError(f"No zoom level has tiles around lat={lat}, lon={lon}")


def build_coverage(zoom: int, stored_tiles: list[StoredTile]) -> MapCoverage:
    attributions = {tile.archive.read_attribution() for tile in stored_tiles}
    return MapCoverage(
        max_zoom=zoom,
        tile_size=TILE_SIZE_PIXELS,
        attribution=" · ".join(sorted(filter(None, attributions))),
    )
