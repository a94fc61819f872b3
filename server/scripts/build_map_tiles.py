"""Writes pinpost/data/map.mbtiles. docs/maps.md has the command and the sources."""

import itertools
from pathlib import Path

import typer
from rich.progress import track

from pinpost.tiles.archive import BUNDLED_MBTILES_PATH
from pinpost.tiles.grid import TileIndex, list_viewport_tiles
from scripts.starter_places import StarterPlace, read_starter_places
from scripts.tiles.encoding import encode_tile, write_mbtiles
from scripts.tiles.label_layout import Fonts, load_fonts, position_labels
from scripts.tiles.labels import Label, load_labels
from scripts.tiles.layers import Layers, load_layers
from scripts.tiles.rendering import render_tile

MAX_WORLD_ZOOM = 6
MAX_CITY_ZOOM = 11

# The size limit goes first to MAX_CITY_ZOOM, at which the app shows a starter place.
DEFAULT_PIXELS_PER_POINT = 2
PIXELS_PER_POINT_BY_ZOOM = {MAX_CITY_ZOOM: 3}
DEFAULT_TOWN_GAP_POINTS = 84
TOWN_GAP_POINTS_BY_ZOOM = {MAX_WORLD_ZOOM: 54, 7: 116, 8: 116, 9: 116, 10: 64, MAX_CITY_ZOOM: 28}

METADATA = {
    "name": "Pinpost",
    "format": "webp",
    "minzoom": "0",
    "maxzoom": str(MAX_CITY_ZOOM),
    "attribution": "© OpenStreetMap · GeoNames · Natural Earth · GSHHG",
}


def list_tiles(zoom: int, places: list[StarterPlace]) -> set[TileIndex]:
    if zoom <= MAX_WORLD_ZOOM:
        return {TileIndex(zoom, x, y) for x, y in itertools.product(range(1 << zoom), repeat=2)}
    return {tile for place in places for tile in list_viewport_tiles(place.lat, place.lon, zoom)}


def render_zoom_level(
    zoom: int, tiles: set[TileIndex], layers: Layers, labels: list[Label], fonts: Fonts
) -> dict[TileIndex, bytes]:
    town_gap = TOWN_GAP_POINTS_BY_ZOOM.get(zoom, DEFAULT_TOWN_GAP_POINTS)
    labels_by_tile = position_labels(labels, fonts, zoom, tiles, town_gap)
    pixels_per_point = PIXELS_PER_POINT_BY_ZOOM.get(zoom, DEFAULT_PIXELS_PER_POINT)
    return {
        tile: encode_tile(render_tile(tile, layers, labels_by_tile[tile], pixels_per_point))
        for tile in track(sorted(tiles), f"Zoom {zoom}")
    }


def build_map_tiles(
    shapefile_directory: Path, font_directory: Path, output_path: Path = BUNDLED_MBTILES_PATH
) -> None:
    places = read_starter_places()
    fonts = load_fonts(font_directory)
    labels = load_labels(shapefile_directory, places)
    layers = load_layers(shapefile_directory)

    images: dict[TileIndex, bytes] = {}
    for zoom in range(MAX_CITY_ZOOM + 1):
        images |= render_zoom_level(zoom, list_tiles(zoom, places), layers, labels, fonts)

    write_mbtiles(output_path, images, METADATA)
    print(f"Wrote {len(images)} tiles, {output_path.stat().st_size / 1e6:.1f} MB")


if __name__ == "__main__":
    typer.run(build_map_tiles)
