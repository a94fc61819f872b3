"""The SQL that fetches the places matching a tsquery."""

from bisect import bisect_left
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select, text
from sqlalchemy.ext.asyncio import AsyncSession

from pinpost.places.geometry import (
    CELL_SIZES_METERS,
    EARTH_RADIUS_METERS,
    Point,
    list_surrounding_cells,
)
from pinpost.places.models import Place, PlaceCategory
from pinpost.places.vocabulary import TermQuery

RESULT_LIMIT = 25
# Up to this many matches are fetched at once and sorted.
CANDIDATE_LIMIT = 1_000
WORLD_RADIUS_METERS = CELL_SIZES_METERS[-1]

TERM_CONDITION = "search_terms @@ CAST(:tsquery AS tsquery)"
MATCH_CONDITION = """
    {term_condition}
    AND category = ANY(:categories)
    AND (owner_id IS NULL OR owner_id = :user_id)
"""
CHORD_METERS = f"""
    {2 * EARTH_RADIUS_METERS} * sqrt(
        sin(radians(lat - :lat) / 2) ^ 2
        + cos(radians(lat)) * cos(radians(:lat)) * sin(radians(lon - :lon) / 2) ^ 2
    )
"""
# Widens the radius one grid level at a time, until it contains RESULT_LIMIT matches.
SELECT_NEAREST = f"""
    WITH RECURSIVE attempts (level, ids) AS (
        SELECT CAST(:first_level AS integer), CAST(ARRAY[] AS text[])
        UNION ALL
        SELECT level + 1, ARRAY(
            SELECT id FROM places
            WHERE {MATCH_CONDITION}
                AND grid_cells && (CAST(:cells AS bigint[]))[level + 1 : level + 1]
                AND {CHORD_METERS} <= (CAST(:radii AS integer[]))[level + 1]
            ORDER BY {CHORD_METERS}, id LIMIT {RESULT_LIMIT}
        )
        FROM attempts
        WHERE cardinality(ids) < {RESULT_LIMIT} AND level < cardinality(CAST(:radii AS integer[]))
    )
    SELECT places.*
    FROM unnest((SELECT ids FROM attempts ORDER BY level DESC LIMIT 1))
        WITH ORDINALITY AS nearest (id, rank)
    JOIN places USING (id)
    ORDER BY rank
"""
# The shortest name has the fewest words that the query did not ask for.
SELECT_UNLOCATED = f"""
    SELECT * FROM (
        SELECT * FROM places WHERE {MATCH_CONDITION} LIMIT {CANDIDATE_LIMIT}
    ) AS candidates
    ORDER BY owner_id NULLS LAST, length(name), id LIMIT {RESULT_LIMIT}
"""


@dataclass(frozen=True)
class PlaceFinder:
    """Fetches the places in `category` that `user_id` may see."""

    session: AsyncSession
    user_id: UUID
    category: PlaceCategory | None

    async def find_matches(
        self, query: TermQuery, origin: Point | None, radius_meters: int = WORLD_RADIUS_METERS
    ) -> list[Place]:
        """Return the matches nearest to `origin`."""
        if query.max_match_count == 0:
            return []
        if origin is None:
            return await self._fetch_places(SELECT_UNLOCATED, query.tsquery)
        last_level = bisect_left(CELL_SIZES_METERS, radius_meters)
        return await self._fetch_places(
            SELECT_NEAREST,
            query.tsquery,
            first_level=last_level if query.max_match_count <= CANDIDATE_LIMIT else 0,
            lat=origin.lat,
            lon=origin.lon,
            cells=list_surrounding_cells(origin),
            radii=[*CELL_SIZES_METERS[:last_level], radius_meters],
        )

    async def _fetch_places(self, sql: str, tsquery: str, **parameters: object) -> list[Place]:
        # The category is also a search term, which lets the index apply the filter.
        tsquery = " & ".join(filter(None, [tsquery, self.category]))
        categories = list(map(str, [self.category] if self.category else PlaceCategory))
        parameters |= {"tsquery": tsquery, "categories": categories, "user_id": self.user_id}
        statement = text(sql.format(term_condition=TERM_CONDITION if tsquery else "TRUE"))
        return list(await self.session.scalars(select(Place).from_statement(statement), parameters))
