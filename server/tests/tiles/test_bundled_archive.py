from io import BytesIO

import pytest
from PIL import Image, ImageColor

from pinpost.tiles.archive import BUNDLED_MBTILES_PATH, open_archive
from pinpost.tiles.grid import TileIndex, list_viewport_tiles, project_coordinates
from scripts.starter_places import read_starter_places
from scripts.tiles import style


@pytest.fixture
def archive():
    with open_archive(BUNDLED_MBTILES_PATH) as archive:
        yield archive


def test_file_is_at_most_25_megabytes():
    assert BUNDLED_MBTILES_PATH.stat().st_size <= 25_000_000


@pytest.mark.parametrize("zoom", range(7))
def test_covers_the_world_at_low_zoom(archive, zoom):
    tiles = [TileIndex(zoom, x, y) for x in range(2**zoom) for y in range(2**zoom)]

    assert [tile for tile in tiles if not archive.find_tile(tile)] == []


@pytest.mark.parametrize("zoom", range(7, 12))
def test_fills_a_viewport_around_every_starter_place(archive, zoom):
    uncovered_ids = [
        place.id
        for place in read_starter_places()
        if not all(map(archive.find_tile, list_viewport_tiles(place.lat, place.lon, zoom)))
    ]

    assert uncovered_ids == []


@pytest.mark.parametrize(
    ("lat", "lon", "zoom", "expected_color"),
    [
        pytest.param(40.80, 14.27, 11, style.WATER, id="bay_of_naples"),
        pytest.param(41.90, -87.56, 11, style.WATER, id="lake_michigan"),
        pytest.param(-33.855, 151.245, 11, style.WATER, id="sydney_harbour"),
        pytest.param(-25.0, 127.0, 6, style.LAND, id="gibson_desert"),
    ],
)
def test_draws_land_and_water_at_their_coordinates(archive, lat, lon, zoom, expected_color):
    x, y = project_coordinates((lon, lat)) * 2**zoom
    image = Image.open(BytesIO(archive.find_tile(TileIndex(zoom, int(x), int(y)))))

    color = image.getpixel((int(x % 1 * image.width), int(y % 1 * image.height)))

    assert color == ImageColor.getrgb(expected_color)


def test_tile_without_features_has_one_color(archive):
    antarctic_tile = archive.find_tile(TileIndex(6, 48, 60))

    colors = [color for _, color in Image.open(BytesIO(antarctic_tile)).getcolors()]

    assert colors == [ImageColor.getrgb(style.LAND)]
