"""The bundled GeoNames city list. It is read-only, so each process holds its own copy."""

import asyncio
from bisect import bisect_left, bisect_right
from collections.abc import Sequence
from functools import cache
from pathlib import Path
from typing import NamedTuple

import numpy as np
import pyarrow as pa
import pyarrow.compute as pc
import pyarrow.parquet as pq
from numpy.typing import ArrayLike, NDArray
from pykdtree.kdtree import KDTree

from pinpost.places.geometry import Point, convert_to_cartesian
from pinpost.places.text import (
    MIN_CORRECTABLE_LENGTH,
    fold_name,
    generate_single_edits,
    split_words,
)

CITIES_PATH = Path(__file__).parent.parent / "data" / "cities.parquet"

MAX_CODE_POINT = chr(0x10FFFF)
MIN_RADIUS_METERS = 2_000
SQUARE_METERS_PER_INHABITANT = 400
ENCLOSING_CANDIDATE_COUNT = 16
QUALIFIED_CANDIDATE_COUNT = 200
# Search ranks by population, multiplied by these weights.
WHOLE_NAME_WEIGHT = 20
PRIMARY_NAME_WEIGHT = 100


class City(NamedTuple):
    id: int
    name: str
    # The state's abbreviation and name, for cities in the United States. Otherwise empty.
    region: str
    region_name: str
    country_code: str
    country_name: str
    time_zone: str
    lat: float
    lon: float
    population: int
    radius_meters: int

    @property
    def point(self) -> Point:
        return Point(self.lat, self.lon)

    def is_in_area(self, prefix: str) -> bool:
        """Return whether the city's state or country starts with the folded text `prefix`."""
        areas = (self.region, self.region_name, self.country_code, self.country_name)
        return any(fold_name(area).startswith(prefix) for area in areas)


class CityIndex:
    """Finds cities by id, name and position."""

    def __init__(self, table: pa.Table) -> None:
        self._populations = table["population"].to_numpy()
        radii = np.sqrt(self._populations / np.pi * SQUARE_METERS_PER_INHABITANT)
        self._radii = np.maximum(radii.round(-2), MIN_RADIUS_METERS).astype(int)
        self._country_codes = table["country_code"].to_numpy().astype("U2")
        self.known_country_codes = frozenset(table["country_code"].unique().to_pylist())
        self._tree = KDTree(convert_to_cartesian(table["lat"], table["lon"]))
        self._table = table.drop_columns("search_names").append_column(
            "radius_meters", pa.array(self._radii)
        )

        names = pc.list_flatten(table["search_names"])
        rows = pc.list_parent_indices(table["search_names"]).to_numpy()
        order = pc.sort_indices(names).to_numpy()
        self._sorted_names = names.take(order).combine_chunks()
        self._name_rows = rows[order]
        # A city's first search name is its primary name.
        self._is_primary_name = (np.diff(rows, prepend=-1) > 0)[order]

    def find_by_id(self, city_id: int) -> City | None:
        row = pc.index(self._table["id"], city_id).as_py()
        return self._read_cities([row])[0] if row >= 0 else None

    def find_by_name(self, folded_name: str) -> City | None:
        """Return the best-ranked city that has `folded_name` in any language."""
        rows = self._rank_rows(folded_name, folded_name)
        return self._read_cities(rows[:1])[0] if len(rows) else None

    def search_by_prefix(self, query: str, limit: int) -> list[City]:
        """Match a name prefix, optionally followed by a state or country ("paris tx").

        Failing that, match a whole name with one typo, or the longest prefix in any area.
        """
        words = split_words(query)
        cities_in_any_area: list[City] = []
        for word_count in range(len(words), 0, -1):
            prefix, area = " ".join(words[:word_count]), " ".join(words[word_count:])
            rows = self._rank_rows(prefix, prefix + MAX_CODE_POINT)
            cities = self._read_cities(rows[:QUALIFIED_CANDIDATE_COUNT])
            if cities_in_area := [city for city in cities if city.is_in_area(area)]:
                return cities_in_area[:limit]
            cities_in_any_area = cities_in_any_area or cities
        return (self._find_misspelled(" ".join(words)) or cities_in_any_area)[:limit]

    def list_nearest(self, point: Point, limit: int) -> list[City]:
        """Return the city that encloses `point`, then the others by distance."""
        _, rows = self._tree.query(convert_to_cartesian(*point), k=limit)
        cities = self.find_enclosing([point], [""]) + self._read_cities(rows.ravel())
        return list(dict.fromkeys(cities))[:limit]

    def find_enclosing(self, points: Sequence[Point], country_codes: Sequence[str]) -> list[City]:
        """Return for each point the city that is nearest in proportion to its radius.

        A city in the point's country is preferred. An unknown country is an empty string.
        """
        distances, rows = self._tree.query(
            convert_to_cartesian(*zip(*points, strict=True)), k=ENCLOSING_CANDIDATE_COUNT
        )
        candidate_countries = self._country_codes[rows]
        known_countries = np.array(country_codes)
        countries = np.where(known_countries == "", candidate_countries[:, 0], known_countries)
        is_abroad = candidate_countries != countries[:, np.newaxis]
        best_columns = np.lexsort((distances / self._radii[rows], is_abroad))[:, 0]
        best_rows = rows[np.arange(len(rows)), best_columns]
        distinct_rows, indexes = np.unique(best_rows, return_inverse=True)
        cities = self._read_cities(distinct_rows)
        return [cities[index] for index in indexes]

    def _find_misspelled(self, folded_name: str) -> list[City]:
        if len(folded_name) < MIN_CORRECTABLE_LENGTH:
            return []
        edits = pa.array(generate_single_edits(folded_name))
        rows = np.unique(self._name_rows[pc.is_in(self._sorted_names, edits)])
        return sorted(self._read_cities(rows), key=lambda city: -city.population)

    def _rank_rows(self, first_name: str, last_name: str) -> NDArray[np.int64]:
        """Return the rows with a name from `first_name` to `last_name` inclusive, best first."""
        start = bisect_left(self._sorted_names, first_name, key=str)
        whole_name_end = bisect_right(self._sorted_names, first_name, key=str)
        end = bisect_right(self._sorted_names, last_name, key=str)
        rows = self._name_rows[start:end]
        scores = self._populations[rows] + 1.0
        scores[: whole_name_end - start] *= WHOLE_NAME_WEIGHT
        scores[self._is_primary_name[start:end]] *= PRIMARY_NAME_WEIGHT
        return np.asarray(pc.unique(rows[np.argsort(-scores, kind="stable")]))

    def _read_cities(self, rows: ArrayLike) -> list[City]:
        table = self._table.take(rows)
        return list(map(City, *(table[field].to_numpy().tolist() for field in City._fields)))


@cache
def load_city_index() -> CityIndex:
    return CityIndex(pq.ParquetFile(CITIES_PATH).read().combine_chunks())


async def get_city_index() -> CityIndex:
    """Return the index without blocking the event loop while the first call loads it."""
    return await asyncio.to_thread(load_city_index)
