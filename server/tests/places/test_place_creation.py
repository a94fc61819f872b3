import asyncio
from uuid import uuid4

import pytest

from pinpost.places.service import PLACE_CREATION_LIMIT
from tests.support.clients import read_error, read_json
from tests.support.drops import create_sent_drop
from tests.support.place_search import search_names

HALLSTATT = {"lat": 47.5622, "lon": 13.6493}
NAPLES_CITY_ID = 3172394


def build_body(**fields):
    return {"id": str(uuid4()), "name": "Gasthof Zauner", "category": "restaurant"} | fields


async def post_place(user, **fields):
    return await user.post("/places", json=build_body(**fields))


async def test_coordinates_determine_the_city(user):
    body = build_body(address=" Marktplatz 51 ", accuracyMeters=12.3, **HALLSTATT)

    assert read_json(await user.post("/places", json=body)) == {
        "id": f"user:{body['id']}",
        "name": "Gasthof Zauner",
        "category": "restaurant",
        "kind": "",
        "address": "Marktplatz 51",
        "city": "Hallstatt",
        "countryCode": "AT",
        "timeZone": "Europe/Vienna",
        "coordinateErrorMeters": 13,
        "redemptionRoute": "check_in",
        **HALLSTATT,
    }


async def test_a_city_alone_gives_a_city_sized_error(user):
    place = read_json(await post_place(user, cityId=NAPLES_CITY_ID))

    assert (place["city"], place["coordinateErrorMeters"]) == ("Naples", 10_800)
    assert (place["lat"], place["lon"]) == pytest.approx((40.85, 14.27), abs=0.01)


@pytest.mark.parametrize("origin", [{}, HALLSTATT])
@pytest.mark.parametrize("query", ["", "zauner", "zaunre"])
async def test_only_the_owner_finds_the_place(user, unrelated_user, query, origin):
    await post_place(user, **HALLSTATT)

    assert await search_names(user, query, **origin) == ["Gasthof Zauner"]
    assert await search_names(unrelated_user, query, **origin) == []


async def test_a_drop_can_be_sent_to_the_place(sender):
    place = read_json(await post_place(sender, **HALLSTATT))

    drop = await create_sent_drop(sender, placeId=place["id"])

    assert (drop["status"], drop["place"]) == ("sent", place)


async def test_concurrent_repeats_create_one_place(user):
    body = build_body(**HALLSTATT)

    first, second = await asyncio.gather(*(user.post("/places", json=body) for _ in range(2)))

    assert read_json(first) == read_json(second)
    assert await search_names(user, "") == ["Gasthof Zauner"]


async def test_another_users_id_is_not_found(user, unrelated_user):
    body = build_body(**HALLSTATT)
    await user.post("/places", json=body)

    assert read_error(await unrelated_user.post("/places", json=body)) == (404, "not_found")


@pytest.mark.parametrize(
    "fields",
    [
        {},
        {"lat": 47.5},
        {"cityId": NAPLES_CITY_ID, **HALLSTATT},
        {"category": "charity", **HALLSTATT},
        {"name": "  ", **HALLSTATT},
        {"name": "x" * 201, **HALLSTATT},
        {"accuracyMeters": 50_001, **HALLSTATT},
    ],
)
async def test_invalid_place_is_refused(user, fields):
    assert read_error(await post_place(user, **fields)) == (422, "invalid_request")


async def test_name_is_stored_on_one_line(user):
    place = read_json(await post_place(user, name=" Gasthof\r\nZauner ", **HALLSTATT))

    assert place["name"] == "Gasthof Zauner"


async def test_unknown_city_is_refused(user):
    assert read_error(await post_place(user, cityId=1)) == (422, "unknown_city")


async def test_creation_is_rate_limited(user):
    for _ in range(PLACE_CREATION_LIMIT.max_count):
        read_json(await post_place(user, **HALLSTATT))

    assert read_error(await post_place(user, **HALLSTATT)) == (429, "rate_limited")
