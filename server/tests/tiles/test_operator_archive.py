import pytest

from dev.settings import DevSettings
from pinpost.config import load_settings
from pinpost.places.geometry import Point
from pinpost.tiles.grid import TileIndex, list_viewport_tiles
from scripts.tiles.encoding import write_mbtiles
from tests.support.tiles import encode_image, fetch_coverage, fetch_tile_image

MONACO = Point(43.738, 7.424)
TOKYO = Point(35.668, 139.761)
PNG_TILE = TileIndex(0, 0, 0)
JPEG_TILE = TileIndex(1, 1, 0)


@pytest.fixture
def settings(settings, tmp_path):
    """Settings with an archive that covers Monaco fully at zoom 15 and partly at zoom 16."""
    path = tmp_path / "monaco streets #1.mbtiles"
    png_tiles = [PNG_TILE, *list_viewport_tiles(*MONACO, 15), min(list_viewport_tiles(*MONACO, 16))]
    tiles = dict.fromkeys(png_tiles, encode_image("PNG")) | {JPEG_TILE: encode_image("JPEG")}
    write_mbtiles(path, tiles, {"attribution": '<a href="https://example.com">&copy; Mappers</a>'})
    return settings.model_copy(update={"mbtiles_path": path})


async def test_operator_tile_replaces_the_bundled_one(client):
    image = await fetch_tile_image(client, PNG_TILE)

    assert image.getpixel((0, 0)) == (255, 0, 0)


async def test_256_pixel_png_is_served_at_512_pixels(client):
    assert (await fetch_tile_image(client, PNG_TILE)).size == (512, 512)


async def test_jpeg_tile_is_served_as_png(client):
    image = await fetch_tile_image(client, JPEG_TILE)

    assert (image.format, image.width) == ("PNG", 512)


async def test_coverage_skips_a_zoom_that_leaves_part_of_the_map_blank(recipient):
    coverage = await fetch_coverage(recipient, MONACO)

    assert coverage["maxZoom"] == 15


async def test_html_attribution_becomes_plain_text(recipient):
    assert (await fetch_coverage(recipient, MONACO))["attribution"] == "© Mappers"


async def test_bundled_tiles_remain_outside_the_operator_region(recipient):
    assert (await fetch_coverage(recipient, TOKYO))["maxZoom"] == 11


@pytest.mark.parametrize(
    ("write_file", "expected_message"),
    [
        (lambda path: None, "unable to open"),
        (lambda path: path.write_text("name,lat,lon"), "not a database"),
        (lambda path: write_mbtiles(path, {}, {}), "no raster tiles"),
        (lambda path: write_mbtiles(path, {PNG_TILE: b"\x1f\x8b\x08"}, {}), "no raster tiles"),
    ],
    ids=["missing", "not_sqlite", "empty", "vector"],
)
def test_unusable_archive_prevents_startup(monkeypatch, tmp_path, write_file, expected_message):
    path = tmp_path / "unusable.mbtiles"
    write_file(path)
    monkeypatch.setenv("MBTILES_PATH", str(path))

    with pytest.raises(SystemExit, match=f"MBTILES_PATH.*{expected_message}"):
        load_settings(DevSettings)
