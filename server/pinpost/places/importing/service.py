"""Imports a file of places in one transaction."""

import asyncio
import itertools
from collections import Counter
from collections.abc import Callable, Iterator
from dataclasses import dataclass, field
from pathlib import Path

from pinpost.places.cities import CITIES_PATH
from pinpost.places.importing import staging
from pinpost.places.importing.enrichment import build_staged_places
from pinpost.places.importing.files import read_place_file
from pinpost.places.importing.records import ParsedRow, PlaceRecord, SkipReason, validate_record
from pinpost.places.models import PlaceCategory
from pinpost.runtime import Context, Runtime

STARTER_PLACES_PATH = CITIES_PATH.with_name("places.csv")
BATCH_ROW_COUNT = 5_000
DELETE_STATEMENTS = {
    SkipReason.DUPLICATE_ID: staging.DELETE_DUPLICATES,
    SkipReason.PAYEE_CHANGE: staging.DELETE_PAYEE_CHANGES,
}


@dataclass
class ImportReport:
    row_count: int = 0
    added_count: int = 0
    updated_count: int = 0
    skipped_counts: Counter[SkipReason] = field(default_factory=Counter)
    example_locations: dict[SkipReason, str] = field(default_factory=dict)

    @property
    def imported_count(self) -> int:
        return self.row_count - self.skipped_counts.total()

    @property
    def unchanged_count(self) -> int:
        return self.imported_count - self.added_count - self.updated_count

    def record_skipped_rows(self, reason: SkipReason, row_count: int, location: str) -> None:
        if row_count:
            self.skipped_counts[reason] += row_count
            self.example_locations.setdefault(reason, location)


def read_batch(
    rows: Iterator[ParsedRow], category: PlaceCategory | None, report: ImportReport
) -> list[staging.StagedPlace] | None:
    """Return the valid places among the next rows, or None at the end of the file."""
    batch = list(itertools.islice(rows, BATCH_ROW_COUNT))
    report.row_count += len(batch)
    records = []
    for row in batch:
        result = validate_record(row, category) if isinstance(row, PlaceRecord) else row
        if isinstance(result, PlaceRecord):
            records.append(result)
        else:
            report.record_skipped_rows(result.reason, 1, result.location)
    return build_staged_places(records) if batch else None


async def import_places(
    context: Context,
    path: Path,
    category: PlaceCategory | None = None,
    report_progress: Callable[[str], None] = lambda _message: None,
) -> ImportReport:
    """Add or update the places in `path`, or raise PlaceImportError."""
    session, report = context.session, ImportReport()
    rows = read_place_file(path, category)
    await staging.create_staging_table(session)
    while (places := await asyncio.to_thread(read_batch, rows, category, report)) is not None:
        await staging.copy_to_staging_table(session, places)
        report_progress(f"Read {report.row_count:,} rows")

    report_progress(f"Saving {report.imported_count:,} places")
    for reason, statement in DELETE_STATEMENTS.items():
        row_count, example_id = await staging.delete_staged_rows(session, statement)
        report.record_skipped_rows(reason, row_count, example_id)
    report.added_count, report.updated_count = await staging.merge_staged_places(session)
    return report


async def load_bundled_places(runtime: Runtime) -> ImportReport:
    """Load the city list and upsert the starter places. Unchanged rows are not written."""
    async with runtime.begin_transaction() as context:
        return await import_places(context, STARTER_PLACES_PATH)
