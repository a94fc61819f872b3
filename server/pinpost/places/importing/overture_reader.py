"""Reads the Overture Maps places theme from Parquet."""

from collections.abc import Iterator
from pathlib import Path
from typing import Any

import pyarrow.parquet as pq
import shapely

from pinpost.places.geometry import Point
from pinpost.places.importing.categories import classify_overture_category
from pinpost.places.importing.records import (
    ParsedRow,
    PlaceImportError,
    PlaceRecord,
    SkippedRow,
    SkipReason,
    build_place_id,
)

REQUIRED_COLUMNS = ("id", "geometry", "names")
# Newer Overture releases have `taxonomy` in place of `categories`.
OPTIONAL_COLUMNS = ("categories", "taxonomy", "addresses", "operating_status")
BATCH_ROW_COUNT = 5_000


def parse_row(row: dict[str, Any], point: Point) -> ParsedRow:
    provider_id = str(row["id"])
    if row.get("operating_status") == "permanently_closed":
        return SkippedRow(SkipReason.CLOSED, provider_id)
    label = (row.get("categories") or row.get("taxonomy") or {}).get("primary") or ""
    category = classify_overture_category(label)
    if category is None:
        return SkippedRow(SkipReason.UNSUPPORTED_CATEGORY, provider_id)
    names = row["names"] or {}
    address = (row.get("addresses") or [{}])[0]
    return PlaceRecord(
        location=provider_id,
        id=build_place_id("overture", provider_id),
        name=names.get("primary") or "",
        alternate_names=dict(names.get("common") or {}).get("en") or "",
        category=category,
        kind=label.removesuffix("restaurant"),
        address=address.get("freeform") or "",
        city=address.get("locality") or "",
        country_code=address.get("country") or "",
        point=point,
    )


def read_overture_parquet(path: Path) -> Iterator[ParsedRow]:
    with pq.ParquetFile(path, pre_buffer=False) as file:
        file_columns = file.schema_arrow.names
        if missing_columns := [name for name in REQUIRED_COLUMNS if name not in file_columns]:
            raise PlaceImportError(
                f"not an Overture places file: no column named {', '.join(missing_columns)}"
            )
        columns = [name for name in REQUIRED_COLUMNS + OPTIONAL_COLUMNS if name in file_columns]
        for batch in file.iter_batches(BATCH_ROW_COUNT, columns=columns):
            # A null, invalid or non-point geometry gives NaN, which validation rejects.
            geometries = shapely.from_wkb(batch["geometry"].to_pylist(), on_invalid="ignore")
            lats, lons = shapely.get_y(geometries).tolist(), shapely.get_x(geometries).tolist()
            rows = batch.drop_columns("geometry").to_pylist()
            yield from map(parse_row, rows, map(Point, lats, lons))
