import pytest

from pinpost.places.service import DEFAULT_CITY_NAMES
from tests.support.clients import read_json
from tests.support.place_search import NEW_YORK


async def search_cities(user, **parameters):
    return read_json(await user.get("/cities", params=parameters))["items"]


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ("tok", ("Tokyo", "Japan", "Asia/Tokyo")),
        ("東京", ("Tokyo", "Japan", "Asia/Tokyo")),
        ("MÜNCHEN", ("Munich", "Germany", "Europe/Berlin")),
        ("sao paulo", ("São Paulo", "Brazil", "America/Sao_Paulo")),
        ("paris", ("Paris", "France", "Europe/Paris")),
        ("Paris, TX", ("Paris", "United States", "America/Chicago")),
        ("london canada", ("London", "Canada", "America/Toronto")),
        ("hallstatt", ("Hallstatt", "Austria", "Europe/Vienna")),
        ("barcleona", ("Barcelona", "Spain", "Europe/Madrid")),
        ("portland maine", ("Portland", "United States", "America/New_York")),
        ("london england", ("London", "United Kingdom", "Europe/London")),
    ],
)
async def test_query_finds_city(user, query, expected):
    city = (await search_cities(user, q=query))[0]

    assert (city["name"], city["countryName"], city["timeZone"]) == expected


@pytest.mark.parametrize("query", ["qqqqqqqq", "%"])
async def test_unknown_name_finds_nothing(user, query):
    assert await search_cities(user, q=query) == []


async def test_empty_query_lists_every_default_city(user):
    cities = await search_cities(user)

    assert (len(cities), cities[0]["name"]) == (len(DEFAULT_CITY_NAMES), "New York City")


async def test_coordinates_give_the_enclosing_city_first(user):
    assert (await search_cities(user, **NEW_YORK))[0]["name"] == "New York City"


async def test_a_large_city_does_not_extend_across_a_border(user):
    kehl_near_strasbourg = {"lat": 48.574, "lon": 7.809}

    assert (await search_cities(user, **kehl_near_strasbourg))[0]["countryCode"] == "DE"
