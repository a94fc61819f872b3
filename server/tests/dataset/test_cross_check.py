import gzip
import json

import pyarrow as pa
import pyarrow.parquet as pq
import pytest
import typer

from pinpost.places.geometry import Point
from scripts.check_starter_places import Reference, check_starter_places, match_places
from scripts.starter_places import read_starter_places

STARITA = next(place for place in read_starter_places() if place.id == "starter:naples-starita")
METERS_PER_DEGREE = 111_195


def offset_north(meters):
    return Point(STARITA.lat + meters / METERS_PER_DEGREE, STARITA.lon)


def write_overpass(path, point):
    document = {"elements": [{"center": point._asdict(), "tags": {"name": "Starita"}}]}
    path.write_bytes(gzip.compress(json.dumps(document).encode()))


def write_overture(path, point):
    row = {"names": {"primary": "Starita"}, "bbox": {"ymin": point.lat, "xmin": point.lon}}
    pq.write_table(pa.Table.from_pylist([row]), path)


def write_gpx(path, point):
    path.write_text(
        f'<gpx><wpt lat="{point.lat}" lon="{point.lon}"><name>Starita (Naples, eat)</name></wpt>'
        '<wpt lat="40 N" lon="14 E"><name>Starita (Naples, eat)</name></wpt></gpx>'
    )


def write_csv(path, point):
    path.write_text(f"full_name,latitude,longitude\nStarita,{point.lat},{point.lon}\n")


@pytest.mark.parametrize("name", ["STARITA", "Pizzeria Starità", "Starita Naples"])
def test_matches_variants_of_a_name(name):
    [match] = match_places([STARITA], [Reference(name, offset_north(50))])

    assert round(match.distance_meters) == 50


def test_matches_the_nearest_branch():
    branches = [Reference("Starita", offset_north(meters)) for meters in (4000, 30)]

    [match] = match_places([STARITA], branches)

    assert round(match.distance_meters) == 30


def test_ignores_the_same_name_in_another_city():
    assert match_places([STARITA], [Reference("Starita", offset_north(600_000))]) == []


def test_ignores_another_name_at_the_same_position():
    assert match_places([STARITA], [Reference("Bar Centrale", offset_north(0))]) == []


@pytest.mark.parametrize(
    ("file_name", "write_file"),
    [
        ("overpass.json.gz", write_overpass),
        ("overture.parquet", write_overture),
        ("listings.gpx", write_gpx),
        ("food_banks.csv", write_csv),
    ],
)
def test_reports_a_place_beyond_its_stated_error(tmp_path, capsys, file_name, write_file):
    write_file(tmp_path / file_name, offset_north(900))

    check_starter_places([tmp_path / file_name])

    assert "starter:naples-starita: 900 m exceeds 200 m" in capsys.readouterr().out


def test_refuses_an_unknown_file_type(tmp_path):
    with pytest.raises(typer.BadParameter, match=r"places\.xlsx must end in one of"):
        check_starter_places([tmp_path / "places.xlsx"])
