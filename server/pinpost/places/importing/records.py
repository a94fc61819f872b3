"""What every file reader yields, and the validation that they share."""

import hashlib
import re
from dataclasses import dataclass
from enum import StrEnum

from pinpost.places.geometry import Point
from pinpost.places.models import PlaceCategory
from pinpost.places.schemas import MAX_ADDRESS_LENGTH, MAX_NAME_LENGTH
from pinpost.users.fields import JOINER_CHARACTERS, remove_invisible_characters

URL_SAFE_ID = re.compile(r"[A-Za-z0-9:._~-]{1,150}")


class PlaceImportError(Exception):
    """The file cannot be imported. The message names the cause."""


class SkipReason(StrEnum):
    MISSING_NAME = "no name"
    MISSING_COORDINATES = "no coordinates"
    INVALID_COORDINATES = "coordinates are not decimal degrees within range"
    INVALID_COORDINATE_ERROR = "coordinate_error_meters is not a plain number within range"
    UNSUPPORTED_CATEGORY = "not a restaurant, activity or charity"
    OTHER_CATEGORY = "category differs from --category"
    CLOSED = "permanently closed"
    TEXT_TOO_LONG = "name, kind, address or city is too long"
    DUPLICATE_ID = "id repeats an earlier row"
    PAYEE_CHANGE = "a place that has Drops cannot change to or from a charity"


@dataclass(frozen=True, slots=True)
class SkippedRow:
    reason: SkipReason
    # Where an operator finds the row: a line number or a provider id.
    location: str


@dataclass(slots=True, kw_only=True)
class PlaceRecord:
    location: str
    id: str
    name: str
    alternate_names: str
    category: PlaceCategory
    kind: str
    address: str
    # Joined to `address` once the country, which decides their order, is known.
    house_number: str = ""
    city: str
    country_code: str
    point: Point
    coordinate_error_meters: int = 0


ParsedRow = PlaceRecord | SkippedRow


def build_place_id(namespace: str, provider_id: str) -> str:
    """Return an id that is safe in a URL path. An unsafe `provider_id` is hashed."""
    if not URL_SAFE_ID.fullmatch(provider_id):
        provider_id = hashlib.sha256(provider_id.encode()).hexdigest()[:24]
    return f"{namespace}:{provider_id}"


def clean_text(text: str) -> str:
    line = " ".join(text.split())
    return line if line.isprintable() else remove_invisible_characters(line, keep=JOINER_CHARACTERS)


def validate_record(record: PlaceRecord, category: PlaceCategory | None) -> ParsedRow:
    """Clean the text of `record` in place and return it, or return why it is skipped."""
    record.name = clean_text(record.name)
    record.alternate_names = clean_text(record.alternate_names)[:MAX_NAME_LENGTH]
    record.kind = clean_text(record.kind.replace("_", " ")).lower()
    record.city = clean_text(record.city)
    address_lines = (clean_text(line).strip(", ") for line in record.address.splitlines())
    record.address = ", ".join(filter(None, address_lines))
    record.house_number = clean_text(record.house_number)
    record.country_code = record.country_code.upper()
    lat, lon = record.point

    if category and record.category is not category:
        return SkippedRow(SkipReason.OTHER_CATEGORY, record.location)
    if not record.name:
        return SkippedRow(SkipReason.MISSING_NAME, record.location)
    # Exports write 0,0 for a place that was never geocoded.
    if lat == lon == 0:
        return SkippedRow(SkipReason.MISSING_COORDINATES, record.location)
    if not (abs(lat) <= 90 and abs(lon) <= 180):
        return SkippedRow(SkipReason.INVALID_COORDINATES, record.location)
    if (
        max(len(record.name), len(record.kind), len(record.city)) > MAX_NAME_LENGTH
        or len(record.address) + len(record.house_number) > MAX_ADDRESS_LENGTH
    ):
        return SkippedRow(SkipReason.TEXT_TOO_LONG, record.location)
    return record
