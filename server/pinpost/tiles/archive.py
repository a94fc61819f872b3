"""Reads one raster MBTiles file."""

import sqlite3
from collections.abc import Iterator
from contextlib import closing, contextmanager
from io import BytesIO
from pathlib import Path
from typing import Annotated

from markupsafe import Markup
from PIL import Image, UnidentifiedImageError
from pydantic import AfterValidator

from pinpost.tiles.grid import TileIndex

BUNDLED_MBTILES_PATH = Path(__file__).parent.parent / "data" / "map.mbtiles"


class Archive:
    def __init__(self, connection: sqlite3.Connection) -> None:
        self._connection = connection

    def find_tile(self, tile: TileIndex) -> bytes | None:
        row = self._connection.execute(
            "SELECT tile_data FROM tiles WHERE zoom_level = ? AND tile_column = ? AND tile_row = ?",
            tile.mbtiles_key,
        ).fetchone()
        return row[0] if row else None

    def read_first_tile(self) -> bytes:
        row = self._connection.execute("SELECT tile_data FROM tiles LIMIT 1").fetchone()
        return bytes(row[0]) if row else b""

    def read_attribution(self) -> str:
        """Return the attribution as plain text. MBTiles allows HTML in it."""
        row = self._connection.execute(
            "SELECT value FROM metadata WHERE name = 'attribution'"
        ).fetchone()
        return Markup(row[0]).striptags() if row else ""


@contextmanager
def open_archive(path: Path) -> Iterator[Archive]:
    uri = f"{path.resolve().as_uri()}?mode=ro&immutable=1"
    with closing(sqlite3.connect(uri, uri=True)) as connection:
        yield Archive(connection)


def validate_archive(path: Path) -> Path:
    """Return `path` if it is an MBTiles file of raster tiles."""
    try:
        with open_archive(path) as archive:
            archive.read_attribution()
            Image.open(BytesIO(archive.read_first_tile()))
    except sqlite3.DatabaseError as error:
        raise ValueError(f"is not a readable MBTiles file: {error}") from error
    except UnidentifiedImageError as error:
        raise ValueError("has no raster tiles; vector tiles are not supported") from error
    return path


ArchivePath = Annotated[Path, AfterValidator(validate_archive)]
