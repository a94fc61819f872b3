"""Place search: decides which readings of a query to try, and merges their results."""

from collections.abc import Sequence
from typing import NamedTuple
from uuid import UUID

from pinpost.places.cities import City, CityIndex, get_city_index
from pinpost.places.finder import WORLD_RADIUS_METERS, PlaceFinder
from pinpost.places.geometry import Point, compute_chord_meters
from pinpost.places.models import CATEGORIES_BY_LABEL, Place
from pinpost.places.schemas import PlaceQuery
from pinpost.places.text import split_words
from pinpost.places.vocabulary import MATCH_ALL, Vocabulary
from pinpost.runtime import Context

STOP_WORDS = frozenset({"and", "at", "in", "me", "near", "nearby", "the"})
NEARBY_RADIUS_METERS = 50_000
MAX_WORD_COUNT = 12
MAX_CITY_WORD_COUNT = 4
MAX_AREA_WORD_COUNT = 2
# Many ordinary words are also the name of a small town ("Burger King").
MAJOR_CITY_POPULATION = 100_000


class CityPhrase(NamedTuple):
    city: City
    other_words: list[str]


def remove_stop_words(words: Sequence[str]) -> list[str]:
    return [word for word in words if word not in STOP_WORDS]


def find_city_phrase(city_index: CityIndex, words: list[str]) -> CityPhrase | None:
    """Return the longest city name that ends or starts `words`; of two, the larger city."""
    for count in range(min(len(words), MAX_CITY_WORD_COUNT), 0, -1):
        splits = [(words[-count:], words[:-count]), (words[:count], words[count:])]
        phrases = [
            CityPhrase(city, remove_stop_words(other_words))
            for city_words, other_words in splits
            if (city := city_index.find_by_name(" ".join(city_words)))
        ]
        if phrases:
            return max(phrases, key=lambda phrase: phrase.city.population)
    return None


def remove_area_suffix(city_index: CityIndex, words: list[str]) -> list[str] | None:
    """Return "sushi tokyo" for "sushi tokyo japan", or None without a city's state or country."""
    for count in range(1, MAX_AREA_WORD_COUNT + 1):
        phrase = find_city_phrase(city_index, words[:-count])
        if phrase and phrase.city.is_in_area(" ".join(words[-count:])):
            return words[:-count]
    return None


def sort_by_distance(places: list[Place], origin: Point | None) -> list[Place]:
    if origin is None:
        return places
    return sorted(places, key=lambda place: compute_chord_meters(origin, place.point))


def remove_duplicates(places: list[Place]) -> list[Place]:
    return list(dict.fromkeys(places))


def is_nearby(place: Place, origin: Point | None) -> bool:
    return origin is None or compute_chord_meters(origin, place.point) <= NEARBY_RADIUS_METERS


async def search_words(
    finder: PlaceFinder, all_words: list[str], origin: Point | None
) -> list[Place]:
    """Return the exact matches and, if none is nearby, the fuzzy ones; each nearest first."""
    words = remove_stop_words(all_words) or all_words
    phrase = find_city_phrase(await get_city_index(), all_words)
    vocabulary = Vocabulary(finder.session, words)

    await vocabulary.load_completions()
    exact = await finder.find_matches(vocabulary.build_exact_query(words), origin)
    if phrase and phrase.city.population >= MAJOR_CITY_POPULATION:
        term_query = vocabulary.build_exact_query(phrase.other_words)
        exact += await finder.find_matches(term_query, phrase.city.point, phrase.city.radius_meters)
        exact = sort_by_distance(exact, origin)
    if exact and is_nearby(exact[0], origin):
        return remove_duplicates(exact)

    await vocabulary.load_corrections()
    fuzzy: list[Place] = []
    if phrase and not exact:
        term_query = vocabulary.build_fuzzy_query(phrase.other_words)
        fuzzy = await finder.find_matches(term_query, phrase.city.point, phrase.city.radius_meters)
    radius_meters = NEARBY_RADIUS_METERS if exact or fuzzy else WORLD_RADIUS_METERS
    fuzzy += await finder.find_matches(vocabulary.build_fuzzy_query(words), origin, radius_meters)
    return remove_duplicates(exact + sort_by_distance(fuzzy, origin))


async def search_places(context: Context, user_id: UUID, query: PlaceQuery) -> list[Place]:
    finder = PlaceFinder(context.session, user_id, query.category)
    typed_words = split_words(query.q)[:MAX_WORD_COUNT]
    if not typed_words:
        return [] if query.q.strip() else await finder.find_matches(MATCH_ALL, query.point)
    words = [str(CATEGORIES_BY_LABEL.get(word, word)) for word in typed_words]
    places = await search_words(finder, words, query.point)
    if not places and (leading_words := remove_area_suffix(await get_city_index(), words)):
        return await search_words(finder, leading_words, query.point)
    return places
