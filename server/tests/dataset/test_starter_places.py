import re
from collections import Counter

import pytest

from pinpost.places.cities import load_city_index
from pinpost.places.geometry import Point, compute_chord_meters
from scripts.starter_places import read_starter_places

PLACES = read_starter_places()


def test_has_at_least_800_places():
    assert len(PLACES) >= 800


def test_covers_at_least_80_cities():
    assert len({place.city for place in PLACES}) >= 80


def test_covers_at_least_45_countries():
    assert len({place.country_code for place in PLACES}) >= 45


@pytest.mark.parametrize("category", ["restaurant", "activity", "charity"])
def test_has_at_least_100_places_in_each_category(category):
    assert Counter(place.category for place in PLACES)[category] >= 100


def test_ids_are_unique():
    assert len({place.id for place in PLACES}) == len(PLACES)


def test_names_are_unique_within_a_city():
    assert len({(place.city, place.name) for place in PLACES}) == len(PLACES)


@pytest.mark.parametrize(
    ("column", "pattern"),
    [
        ("id", r"starter:[a-z]+(-[a-z0-9]+)+"),
        ("name", r"\S.*\S"),
        ("kind", r"[^\sA-Z]+( [^\sA-Z]+){0,3}"),
        ("country_code", r"[A-Z]{2}"),
    ],
)
def test_column_values_are_well_formed(column, pattern):
    values = [getattr(place, column) for place in PLACES]

    assert [value for value in values if not re.fullmatch(pattern, value)] == []


def test_stated_errors_are_between_100_meters_and_5_kilometers():
    assert [place.id for place in PLACES if not 100 <= place.coordinate_error_meters <= 5000] == []


def is_near_its_city(place):
    return any(
        city.country_code == place.country_code
        and compute_chord_meters(city.point, Point(place.lat, place.lon)) <= 30_000
        for city in load_city_index().search_by_prefix(place.city, limit=20)
    )


def test_every_place_is_within_30_kilometers_of_its_city():
    assert [place.id for place in PLACES if not is_near_its_city(place)] == []
