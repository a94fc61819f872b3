import pytest

from pinpost.places.geometry import Point
from pinpost.tiles.grid import TileIndex, list_viewport_tiles
from tests.support.tiles import fetch_coverage, fetch_tile_image

NAPLES = Point(40.85, 14.26)
ALICE_SPRINGS = Point(-23.7, 133.88)


async def test_serves_a_png_without_a_token(client):
    image = await fetch_tile_image(client, TileIndex(0, 0, 0))

    assert (image.format, image.size) == ("PNG", (512, 512))


async def test_tile_is_cacheable_for_a_week(client):
    response = await client.get("/tiles/0/0/0.png")

    assert response.headers["Content-Type"] == "image/png"
    assert response.headers["Cache-Control"] == "public, max-age=604800"


@pytest.mark.parametrize("path", ["11/0/0", "12/2210/1538", "1/2/0", "1/0/2"])
async def test_missing_tile_is_not_found(client, path):
    response = await client.get(f"/tiles/{path}.png")

    assert (response.status_code, response.json()["code"]) == (404, "not_found")


@pytest.mark.parametrize("path", ["-1/0/0", "23/0/0", f"1/{10**30}/0", "1/0/a"])
async def test_invalid_tile_index_is_refused(client, path):
    response = await client.get(f"/tiles/{path}.png")

    assert response.status_code == 422


async def test_coverage_of_a_starter_city(recipient):
    assert await fetch_coverage(recipient, NAPLES) == {
        "maxZoom": 11,
        "tileSize": 512,
        "attribution": "© OpenStreetMap · GeoNames · Natural Earth · GSHHG",
    }


@pytest.mark.parametrize("point", [ALICE_SPRINGS, Point(-16.8, 180), Point(90, 0), Point(-90, 0)])
async def test_coverage_elsewhere_is_the_world_zoom(recipient, point):
    assert (await fetch_coverage(recipient, point))["maxZoom"] == 6


@pytest.mark.parametrize("point", [NAPLES, ALICE_SPRINGS])
async def test_tiles_of_every_covered_zoom_have_the_reported_size(client, recipient, point):
    coverage = await fetch_coverage(recipient, point)

    tiles = [min(list_viewport_tiles(*point, zoom)) for zoom in range(coverage["maxZoom"] + 1)]
    widths = {(await fetch_tile_image(client, tile)).width for tile in tiles}

    assert widths == {coverage["tileSize"]}


async def test_coverage_requires_a_token(client):
    response = await client.get("/tiles/coverage", params=NAPLES._asdict())

    assert response.status_code == 401


@pytest.mark.parametrize("query", ["lat=91&lon=0", "lat=0&lon=-181", "lat=nan&lon=0", "lat=0"])
async def test_coverage_refuses_invalid_coordinates(recipient, query):
    response = await recipient.get(f"/tiles/coverage?{query}")

    assert response.status_code == 422
