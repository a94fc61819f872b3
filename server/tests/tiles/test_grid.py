import pytest

from pinpost.tiles.grid import TileIndex, list_viewport_tiles, project_coordinates


def test_projects_berlin_into_its_standard_tile():
    x, y = project_coordinates((13.405, 52.52)) * 2**10

    assert (int(x), int(y)) == (550, 335)


def test_mbtiles_rows_start_in_the_south():
    assert TileIndex(3, 2, 7).mbtiles_key == (3, 2, 0)


def test_viewport_wraps_around_the_antimeridian():
    assert {tile.x for tile in list_viewport_tiles(0, 180, 4)} == {15, 0}


@pytest.mark.parametrize(("lat", "expected_y"), [(90, 0), (-90, 15)])
def test_viewport_ends_at_the_poles(lat, expected_y):
    assert {tile.y for tile in list_viewport_tiles(lat, 0, 4)} == {expected_y}
