"""Reads CSV as spreadsheets save it."""

import csv
import itertools
import math
import re
import unicodedata
from collections.abc import Iterator
from dataclasses import dataclass
from typing import TextIO

from pinpost.places.geometry import Point
from pinpost.places.importing.records import (
    ParsedRow,
    PlaceImportError,
    PlaceRecord,
    SkippedRow,
    SkipReason,
    build_place_id,
)
from pinpost.places.models import CATEGORIES_BY_LABEL, USER_PLACE_NAMESPACE, PlaceCategory
from pinpost.places.schemas import MAX_COORDINATE_ERROR_METERS
from pinpost.places.text import fold_name, split_words

DELIMITERS = ",;\t|"
MAX_HEADER_LINE_NUMBER = 20
REQUIRED_COLUMNS = ("name", "lat", "lon")
# Headings are compared without case, spaces or punctuation.
HEADINGS_BY_COLUMN = {
    "id": ("id", "placeid"),
    "name": ("name", "placename"),
    "alternate_names": ("alternatenames", "altname"),
    "category": ("category",),
    "kind": ("kind", "cuisine"),
    "address": ("address", "streetaddress", "addressline1"),
    "city": ("city", "town"),
    "country_code": ("countrycode", "country"),
    "lat": ("lat", "latitude"),
    "lon": ("lon", "longitude", "lng", "long"),
    "coordinate_error_meters": ("coordinateerrormeters",),
}
NAMESPACED_ID = re.compile(r"([a-z][a-z0-9_-]{0,30}):(.+)")
# Three digits after the separator are ambiguous: "1,000" is 1 or 1000.
UNAMBIGUOUS_METERS = re.compile(r"\d{1,6}([.,]\d{1,2})?")


@dataclass(frozen=True)
class Header:
    line_number: int
    delimiter: str
    headings: list[str]

    def find_column_index(self, column: str) -> int | None:
        for heading in HEADINGS_BY_COLUMN[column]:
            if self.headings.count(heading) > 1:
                raise PlaceImportError(f"line {self.line_number} has two {heading} columns")
            if heading in self.headings:
                return self.headings.index(heading)
        return None

    def list_missing_columns(self) -> list[str]:
        return [column for column in REQUIRED_COLUMNS if self.find_column_index(column) is None]


def read_header(file: TextIO) -> Header:
    """Consume lines up to the first one that has the required columns, under any delimiter."""
    missing_columns = list(REQUIRED_COLUMNS)
    for line_number, line in enumerate(itertools.islice(file, MAX_HEADER_LINE_NUMBER), start=1):
        for delimiter in DELIMITERS:
            cells = next(csv.reader([line], delimiter=delimiter, skipinitialspace=True))
            header = Header(line_number, delimiter, ["".join(split_words(cell)) for cell in cells])
            missing_columns = min(missing_columns, header.list_missing_columns(), key=len)
            if not missing_columns:
                return header
    raise PlaceImportError(f"the header row has no column named {', '.join(missing_columns)}")


def parse_decimal(text: str) -> float:
    text = unicodedata.normalize("NFKC", text)
    return float(text.replace(",", ".").replace("\N{MINUS SIGN}", "-"))


def parse_error_meters(text: str) -> int | None:
    digits = "".join(text.split()) or "0"
    if UNAMBIGUOUS_METERS.fullmatch(digits):
        meters = math.ceil(parse_decimal(digits))
        return meters if meters <= MAX_COORDINATE_ERROR_METERS else None
    return None


def build_row_id(row: dict[str, str], point: Point) -> str:
    match = NAMESPACED_ID.fullmatch(row["id"])
    if match and match[1] != USER_PLACE_NAMESPACE:
        return build_place_id(match[1], match[2])
    provider_id = row["id"] or f"{fold_name(row['name'])} {point.lat:.4f} {point.lon:.4f}"
    return build_place_id("csv", provider_id)


def parse_row(
    row: dict[str, str], location: str, default_category: PlaceCategory | None
) -> ParsedRow:
    label = fold_name(row["category"])
    category = CATEGORIES_BY_LABEL.get(label) if label else default_category
    if category is None:
        return SkippedRow(SkipReason.UNSUPPORTED_CATEGORY, location)
    if not (row["lat"] and row["lon"]):
        return SkippedRow(SkipReason.MISSING_COORDINATES, location)
    try:
        point = Point(parse_decimal(row["lat"]), parse_decimal(row["lon"]))
    except ValueError:
        return SkippedRow(SkipReason.INVALID_COORDINATES, location)
    error_meters = parse_error_meters(row["coordinate_error_meters"])
    if error_meters is None:
        return SkippedRow(SkipReason.INVALID_COORDINATE_ERROR, location)
    return PlaceRecord(
        location=location,
        id=build_row_id(row, point),
        name=row["name"],
        alternate_names=row["alternate_names"],
        category=category,
        kind=row["kind"],
        address=row["address"],
        city=row["city"],
        country_code=row["country_code"],
        point=point,
        coordinate_error_meters=error_meters,
    )


def read_csv(file: TextIO, default_category: PlaceCategory | None) -> Iterator[ParsedRow]:
    header = read_header(file)
    indexes = {column: header.find_column_index(column) for column in HEADINGS_BY_COLUMN}
    if indexes["category"] is None and default_category is None:
        raise PlaceImportError("the file has no category column: add one, or pass --category")

    reader = csv.reader(file, delimiter=header.delimiter, skipinitialspace=True, strict=True)
    location = f"line {header.line_number + 1}"
    try:
        for raw_cells in reader:
            cells = [cell.strip() for cell in raw_cells]
            if any(cells[len(header.headings) :]):
                raise PlaceImportError(
                    f"{location} has {len(cells)} cells and the header has {len(header.headings)}:"
                    f" quote the values that contain {header.delimiter!r}"
                )
            if any(cells):
                row = {
                    column: cells[index] if index is not None and index < len(cells) else ""
                    for column, index in indexes.items()
                }
                yield parse_row(row, location, default_category)
            location = f"line {header.line_number + reader.line_num + 1}"
    except csv.Error as error:
        raise PlaceImportError(f"{location} has a misplaced or unclosed quote: {error}") from None
