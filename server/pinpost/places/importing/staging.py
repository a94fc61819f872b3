"""The temporary table that an import fills, and its merge into `places`.

Rows of `places` are locked only during the merge, and only if they change.
"""

from collections.abc import Iterable
from typing import NamedTuple

import psycopg
from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

from pinpost.places.importing.records import PlaceImportError


class StagedPlace(NamedTuple):
    id: str
    name: str
    alternate_names: str
    category: str
    kind: str
    address: str
    city: str
    country_code: str
    time_zone: str
    lat: float
    lon: float
    coordinate_error_meters: int
    # PostgreSQL tsvector and array literals.
    search_terms: str
    grid_cells: str


def list_columns(prefix: str = "") -> str:
    return ", ".join(prefix + column for column in StagedPlace._fields)


MAX_RENAMED_PLACE_SHIFT_DEGREES = 0.002

CREATE_STAGING_TABLE = f"""
    SELECT pg_advisory_xact_lock(hashtextextended('place_import', 0));
    SET LOCAL work_mem = '64MB';
    SET LOCAL jit = off;
    CREATE TEMPORARY TABLE staged_places ON COMMIT DROP
        AS SELECT {list_columns()} FROM places WITH NO DATA;
    ALTER TABLE staged_places ADD row_index bigserial
"""
DELETE_DUPLICATES = """
    WITH deleted AS (
        DELETE FROM staged_places AS staged
        USING (
            SELECT id, min(row_index) AS first_index
            FROM staged_places GROUP BY id HAVING count(*) > 1
        ) AS repeated
        WHERE staged.id = repeated.id AND row_index > first_index
        RETURNING staged.id
    )
    SELECT count(*), min(id) FROM deleted
"""
# Unrelated spreadsheets often number their rows alike.
SELECT_ID_COLLISION = f"""
    SELECT id, places.name AS stored_name, staged.name AS staged_name
    FROM staged_places AS staged JOIN places USING (id)
    WHERE starts_with(id, 'csv:') AND staged.name <> places.name
        AND abs(staged.lat - places.lat) + abs(staged.lon - places.lon)
            > {MAX_RENAMED_PLACE_SHIFT_DEGREES}
    LIMIT 1
"""
# The category decides who receives a Drop's money.
DELETE_PAYEE_CHANGES = """
    WITH deleted AS (
        DELETE FROM staged_places AS staged USING places
        WHERE places.id = staged.id
            AND (places.category = 'charity') <> (staged.category = 'charity')
            AND places.id IN (SELECT place_id FROM drops WHERE status <> 'draft')
        RETURNING staged.id
    )
    SELECT count(*), min(id) FROM deleted
"""
# Ordering by cell stores neighboring places on the same pages.
MERGE_PLACES = f"""
    WITH merged AS (
        INSERT INTO places ({list_columns()})
        SELECT {list_columns("staged.")}
        FROM staged_places AS staged LEFT JOIN places USING (id)
        WHERE ({list_columns("staged.")}) IS DISTINCT FROM ({list_columns("places.")})
        ORDER BY staged.grid_cells[5], staged.grid_cells[3], staged.grid_cells[1]
        ON CONFLICT (id) DO UPDATE
        SET {", ".join(f"{column} = excluded.{column}" for column in StagedPlace._fields[1:])}
        RETURNING xmax = 0 AS is_new, search_terms
    ), counted_terms AS (
        INSERT INTO search_terms (term, place_count)
        SELECT term, count(*) FROM (
            SELECT unnest(tsvector_to_array(search_terms)) COLLATE "C" AS term FROM merged
        ) AS terms
        GROUP BY term ORDER BY term
        ON CONFLICT (term) DO UPDATE
        SET place_count = search_terms.place_count + excluded.place_count
    )
    SELECT count(*) FILTER (WHERE is_new), count(*) FILTER (WHERE NOT is_new) FROM merged
"""
OPTIMIZE_FOR_SEARCH = """
    SELECT gin_clean_pending_list('ix_places_search_terms_grid_cells');
    ANALYZE places, search_terms
"""


async def create_staging_table(session: AsyncSession) -> None:
    """Create the table, after any concurrent import has ended."""
    await session.execute(text(CREATE_STAGING_TABLE))


async def copy_to_staging_table(session: AsyncSession, places: Iterable[StagedPlace]) -> None:
    connection = (await (await session.connection()).get_raw_connection()).driver_connection
    assert isinstance(connection, psycopg.AsyncConnection)
    statement = f"COPY staged_places ({list_columns()}) FROM STDIN"
    async with connection.cursor() as cursor, cursor.copy(statement) as copy:
        for place in places:
            await copy.write_row(place)


async def delete_staged_rows(session: AsyncSession, statement: str) -> tuple[int, str]:
    """Run a DELETE_* statement. Return the number of deleted rows and the id of one."""
    row_count, example_id = (await session.execute(text(statement))).one()
    return row_count, example_id


async def merge_staged_places(session: AsyncSession) -> tuple[int, int]:
    """Return the numbers of added and of updated places."""
    if collision := (await session.execute(text(SELECT_ID_COLLISION))).first():
        raise PlaceImportError(
            f"the id {collision.id} of {collision.staged_name!r} belongs to"
            f" {collision.stored_name!r}, at another location: give this file's ids a prefix of"
            " their own, as in museums:1"
        )
    added_count, updated_count = (await session.execute(text(MERGE_PLACES))).one()
    if added_count or updated_count:
        await session.execute(text(OPTIMIZE_FOR_SEARCH))
    return added_count, updated_count
