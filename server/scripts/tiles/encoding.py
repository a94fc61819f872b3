"""Compresses tiles and writes them as an MBTiles file."""

import sqlite3
from collections.abc import Mapping
from contextlib import closing
from functools import cache
from io import BytesIO
from pathlib import Path

import numpy as np
from PIL import Image, ImageColor

from pinpost.tiles.grid import TileIndex
from scripts.tiles import style

# The number of palette entries from LAND to each colour, inclusive, for antialiased edges.
# WebP packs two pixels into a byte if the palette has at most 16 entries.
GRADIENT_LENGTHS = {
    style.URBAN: 2,
    style.WATER: 3,
    style.MAJOR_ROAD: 3,
    style.MINOR_ROAD: 3,
    style.BORDER: 3,
    style.TEXT: 5,
}

# Identical tiles share one image. Small pages leave less unused space after each image.
SCHEMA = """
PRAGMA page_size = 512;
CREATE TABLE metadata (name TEXT PRIMARY KEY, value TEXT);
CREATE TABLE images (tile_id INTEGER PRIMARY KEY, tile_data BLOB);
CREATE TABLE map (
    zoom_level INTEGER, tile_column INTEGER, tile_row INTEGER, tile_id INTEGER,
    PRIMARY KEY (zoom_level, tile_column, tile_row)
) WITHOUT ROWID;
CREATE VIEW tiles AS
    SELECT zoom_level, tile_column, tile_row, tile_data FROM map JOIN images USING (tile_id);
"""


@cache
def build_palette() -> Image.Image:
    gradients = [
        np.linspace(ImageColor.getrgb(style.LAND), ImageColor.getrgb(color), length)
        for color, length in GRADIENT_LENGTHS.items()
    ]
    palette = Image.new("P", (1, 1))
    palette.putpalette(np.unique(np.concatenate(gradients).astype(np.uint8), axis=0).tobytes())
    return palette


def encode_tile(image: Image.Image) -> bytes:
    """Return `image` as lossless WebP, which is about 30% smaller than the same PNG."""
    output = BytesIO()
    quantized = image.quantize(palette=build_palette(), dither=Image.Dither.NONE)
    quantized.save(output, "WEBP", lossless=True, quality=90)
    return output.getvalue()


def write_mbtiles(path: Path, tiles: Mapping[TileIndex, bytes], metadata: dict[str, str]) -> None:
    image_ids = {image: index for index, image in enumerate(dict.fromkeys(tiles.values()))}
    map_rows = [(*tile.mbtiles_key, image_ids[image]) for tile, image in tiles.items()]
    with closing(sqlite3.connect(":memory:", isolation_level=None)) as archive:
        archive.executescript(SCHEMA)
        archive.executemany("INSERT INTO metadata VALUES (?, ?)", metadata.items())
        archive.executemany(
            "INSERT INTO images (tile_data, tile_id) VALUES (?, ?)", image_ids.items()
        )
        archive.executemany("INSERT INTO map VALUES (?, ?, ?, ?)", map_rows)
        archive.execute("VACUUM")
        path.write_bytes(archive.serialize())
