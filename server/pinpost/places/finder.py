"""The SQL that fetches the places matching a tsquery."""

from collections.abc import Iterable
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
from pinpost.places.vocabulary import WILDCARD, TermQuery

RESULT_LIMIT = 25
# Up to this many matches are fetched at once and sorted.
CANDIDATE_LIMIT = 1_000
WORLD_RADIUS_METERS = CELL_SIZES_METERS[-1]
# Below this level, reading a cell's rows is cheaper than reading a wildcard's postings.
FIRST_WILDCARD_LEVEL = 4

FILTER_CONDITION = "category = ANY(:categories) AND (owner_id IS NULL OR owner_id = :user_id)"
CHORD_METERS = f"""
    {2 * EARTH_RADIUS_METERS} * sqrt(
        sin(radians(lat - :lat) / 2) ^ 2
        + cos(radians(lat)) * cos(radians(:lat)) * sin(radians(lon - :lon) / 2) ^ 2
    )
"""
# Widens the radius one grid level at a time, until it contains RESULT_LIMIT matches.
# ts_match_vq is the @@ operator as a function, which the planner does not pass to the index.
SELECT_NEAREST = f"""
    WITH RECURSIVE attempts (level, ids) AS (
        SELECT CAST(:first_level AS integer), CAST(ARRAY[] AS text[])
        UNION ALL
        SELECT level + 1, ARRAY(
            SELECT id FROM places
            WHERE search_terms @@ (CAST(:index_tsqueries AS tsquery[]))[level + 1]
                AND grid_cells && (CAST(:cells AS bigint[]))[level + 1 : level + 1]
                AND ts_match_vq(search_terms, CAST(:tsquery AS tsquery))
                AND {FILTER_CONDITION}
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
        SELECT * FROM places
        WHERE search_terms @@ CAST(:tsquery AS tsquery) AND {FILTER_CONDITION}
        LIMIT {CANDIDATE_LIMIT}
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
            return await self._fetch_places(SELECT_UNLOCATED, query)

        radii = [size for size in CELL_SIZES_METERS if size < radius_meters] + [radius_meters]
        is_rare = query.max_match_count <= CANDIDATE_LIMIT
        whole_term_clauses = [clause for clause in query.clauses if WILDCARD not in clause]
        index_clauses = [
            whole_term_clauses if is_rare or level < FIRST_WILDCARD_LEVEL else query.clauses
            for level in range(len(radii))
        ]
        return await self._fetch_places(
            SELECT_NEAREST,
            query,
            first_level=len(radii) - 1 if is_rare else 0,
            index_tsqueries=[self._build_tsquery(clauses) for clauses in index_clauses],
            cells=list_surrounding_cells(origin, radii),
            radii=radii,
            lat=origin.lat,
            lon=origin.lon,
        )

    def _build_tsquery(self, clauses: Iterable[str]) -> str:
        """Join `clauses` and the category, which is a search term of every place."""
        return " & ".join(filter(None, [*clauses, self.category])) or " | ".join(PlaceCategory)

    async def _fetch_places(self, sql: str, query: TermQuery, **parameters: object) -> list[Place]:
        parameters |= {
            "tsquery": self._build_tsquery(query.clauses),
            "categories": list(map(str, [self.category] if self.category else PlaceCategory)),
            "user_id": self.user_id,
        }
        return list(await self.session.scalars(select(Place).from_statement(text(sql)), parameters))
