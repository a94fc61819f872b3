import gzip
import json

import osmium
import pyarrow as pa
import pyarrow.parquet as pq
import pytest
import shapely
from osmium.osm.mutable import Node, Relation, Way

from tests.support.place_search import list_stored_places, run_import, search_names

CAFE_TAGS = {"amenity": "cafe", "name": "Sacher"}
VIENNA = {"lat": 48.2039, "lon": 16.3695}


def build_node(node_id=1, position=VIENNA, tags=CAFE_TAGS):
    return {"type": "node", "id": node_id, **position, "tags": tags}


def build_overture_row(**fields):
    return {
        "id": "08f2",
        "geometry": shapely.Point(-73.9956, 40.7216).wkb,
        "names": {"primary": "Lombardi's"},
        "categories": {"primary": "pizza_restaurant"},
        "addresses": [{"freeform": "32 Spring St", "locality": "New York", "country": "US"}],
    } | fields


@pytest.fixture
def import_overpass(runtime, tmp_path):
    async def import_elements(*elements):
        path = tmp_path / "export.json.gz"
        path.write_bytes(gzip.compress(json.dumps({"elements": elements}).encode()))
        return await run_import(runtime, path)

    return import_elements


@pytest.fixture
def import_overture(runtime, tmp_path):
    async def import_row(row):
        path = tmp_path / "places.parquet"
        pq.write_table(pa.Table.from_pylist([row]), path)
        return await run_import(runtime, path)

    return import_row


async def test_overpass_node_and_way_with_one_number_are_distinct(runtime, import_overpass):
    way = {"type": "way", "id": 1, "center": VIENNA, "tags": {"tourism": "zoo", "name": "Zoo"}}

    await import_overpass(build_node(tags=CAFE_TAGS | {"cuisine": "coffee_shop;cake"}), way)

    assert await list_stored_places(runtime, "id", "category", "kind", "lat") == [
        ("osm:node:1", "restaurant", "coffee shop, cake, cafe", 48.2039),
        ("osm:way:1", "activity", "zoo", 48.2039),
    ]


async def test_house_number_order_follows_the_country(runtime, import_overpass):
    tags = CAFE_TAGS | {"addr:street": "Ring", "addr:housenumber": "4"}
    london = {"lat": 51.5, "lon": -0.12}

    await import_overpass(build_node(1, VIENNA, tags), build_node(2, london, tags))

    assert await list_stored_places(runtime, "address") == [("Ring 4",), ("4 Ring",)]


async def test_english_name_is_searchable(user, import_overpass):
    await import_overpass(build_node(tags=CAFE_TAGS | {"name": "一蘭", "name:en": "Ichiran"}))

    assert await search_names(user, "ichiran") == ["一蘭"]


async def test_unsupported_element_is_reported(import_overpass):
    result = await import_overpass(build_node(7, tags={"amenity": "bank", "name": "Erste"}))

    assert "not a restaurant, activity or charity (for example node:7)" in result.output


async def test_pbf_outlines_are_located_at_their_centers(runtime, tmp_path):
    path = tmp_path / "extract.osm.pbf"
    corners = [(16.0, 48.0), (16.002, 48.0), (16.002, 48.002), (16.0, 48.002)]
    with osmium.SimpleWriter(path) as writer:
        for node_id, location in enumerate(corners, start=1):
            writer.add(Node(id=node_id, location=location))
        writer.add(Node(id=5, location=(16.001, 48.001), tags=CAFE_TAGS))
        writer.add(Way(id=1, nodes=[1, 2, 3, 4, 1], tags=CAFE_TAGS))
        writer.add(Way(id=2, nodes=[1, 2, 3, 4, 1]))
        tags = CAFE_TAGS | {"type": "multipolygon"}
        writer.add(Relation(id=1, members=[("w", 2, "outer")], tags=tags))

    await run_import(runtime, path)

    center = (pytest.approx(48.001), pytest.approx(16.001))
    assert await list_stored_places(runtime, "id", "lat", "lon", "coordinate_error_meters") == [
        ("osm:node:5", *center, 0),
        ("osm:relation:1", *center, 134),
        ("osm:way:1", *center, 134),
    ]


async def test_overture_row_is_imported(runtime, import_overture):
    await import_overture(build_overture_row())

    assert await list_stored_places(runtime, "id", "name", "kind", "address", "lat", "lon") == [
        ("overture:08f2", "Lombardi's", "pizza", "32 Spring St", 40.7216, -73.9956)
    ]


async def test_overture_taxonomy_gives_the_category(runtime, import_overture):
    await import_overture(build_overture_row(categories=None, taxonomy={"primary": "art_museum"}))

    assert await list_stored_places(runtime, "category", "kind") == [("activity", "art museum")]


@pytest.mark.parametrize(
    ("fields", "reason"),
    [
        ({"operating_status": "permanently_closed"}, "permanently closed"),
        ({"categories": {"primary": "barber"}}, "not a restaurant"),
        ({"geometry": None}, "coordinates are not"),
        ({"names": None}, "no name"),
    ],
)
async def test_unusable_overture_row_is_skipped(import_overture, fields, reason):
    result = await import_overture(build_overture_row(**fields))

    assert f"1 skipped: {reason}" in result.output


async def test_other_parquet_schema_is_refused(import_overture):
    result = await import_overture({"id": 1, "name": "Sacher"})

    assert "no column named geometry, names" in result.stderr


@pytest.mark.parametrize(
    ("file_name", "cause"),
    [
        ("a.json", "damaged or in another format"),
        ("a.json.gz", "damaged or in another format"),
        ("a.osm.pbf", "damaged or in another format"),
        ("a.parquet", "damaged or in another format"),
        ("a.xlsx", "must end in one of .csv"),
    ],
)
async def test_unreadable_file_is_refused(runtime, tmp_path, file_name, cause):
    path = tmp_path / file_name
    path.write_text('{"elements": [{"type": "no')

    result = await run_import(runtime, path)

    assert result.exit_code == 1
    assert cause in result.stderr
