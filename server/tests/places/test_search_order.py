import random

import pytest

from pinpost.places.finder import CANDIDATE_LIMIT, RESULT_LIMIT
from pinpost.places.geometry import Point, compute_distance_meters
from pinpost.places.models import PlaceCategory
from tests.support.place_search import NAPLES, NEW_YORK, ROME, TOKYO, search_names


@pytest.mark.parametrize("query", ["", "pizza"])
async def test_results_are_nearest_first(user, add_place, query):
    await add_place("Far", kind="pizza", **TOKYO)
    await add_place("Near", kind="pizza", **ROME)
    await add_place("Middle", kind="pizza", **NEW_YORK)

    assert await search_names(user, query, **NAPLES) == ["Near", "Middle", "Far"]


@pytest.mark.parametrize("query", ["", "restaurant", "venue"], ids=["empty", "term", "prefix"])
async def test_grid_search_equals_sorting_all_places(user, import_csv, query):
    rng = random.Random(1)
    centers = [Point(40.85, 14.26), Point(-16.8, 180), Point(89.9, 0)]
    points = {}
    for index in range(CANDIDATE_LIMIT + 1):
        center, scatter_degrees = rng.choice(centers), rng.choice([0.01, 0.5, 20])
        lat = min(rng.gauss(center.lat, scatter_degrees), 90 - rng.random() / 100)
        lon = (rng.gauss(center.lon, scatter_degrees) + 180) % 360 - 180
        points[f"Venue{index}"] = Point(lat, lon)
    lines = [f"{name},{lat},{lon}" for name, (lat, lon) in points.items()]
    await import_csv("\n".join(["name,lat,lon", *lines]), "--category", "restaurant")

    for origin in [*centers, Point(-60, -100)]:
        expected = sorted(points, key=lambda name: compute_distance_meters(origin, points[name]))
        assert await search_names(user, query, **origin._asdict()) == expected[:RESULT_LIMIT]


async def test_shortest_name_is_first_without_a_location(user, add_place):
    await add_place("Nomad Kitchen")
    await add_place("Noma")

    assert await search_names(user, "noma") == ["Noma", "Nomad Kitchen"]


async def test_empty_query_suggests_places_without_a_location(user, add_place):
    await add_place("Noma")

    assert await search_names(user, "") == ["Noma"]


async def test_nearby_exact_match_suppresses_corrections(user, add_place):
    await add_place("Pizza Stop")
    await add_place("Piazza Dante")

    assert await search_names(user, "pizza", **NAPLES) == ["Pizza Stop"]


async def test_nearby_corrections_follow_distant_exact_matches(user, add_place):
    await add_place("Pizza Stop", **NAPLES)
    await add_place("Piza", **TOKYO)

    assert await search_names(user, "piza", **NAPLES) == ["Piza", "Pizza Stop"]


@pytest.mark.parametrize("origin", [{}, NAPLES])
@pytest.mark.parametrize("query", ["", "pizza", "piza"])
async def test_category_filters_results(user, add_place, query, origin):
    await add_place("Pizza Stop")
    await add_place("Pizza Restaurant Museum", category=PlaceCategory.ACTIVITY)

    assert await search_names(user, query, category="restaurant", **origin) == ["Pizza Stop"]
