"""Completes valid records from the city list and derives their search columns."""

from pinpost.places.cities import City, load_city_index
from pinpost.places.geometry import compute_grid_cells
from pinpost.places.importing.records import PlaceRecord
from pinpost.places.importing.staging import StagedPlace
from pinpost.places.models import extract_place_terms

# Countries whose addresses put the house number before the street.
NUMBER_FIRST_COUNTRY_CODES = frozenset(
    ("AU", "CA", "FR", "GB", "HK", "IE", "IN", "LU", "MC", "MY", "NZ", "PH", "SG", "TH", "US", "ZA")
)


def build_staged_place(record: PlaceRecord, city: City, grid_cells: list[int]) -> StagedPlace:
    record.city = record.city or city.name
    country_code = record.country_code or city.country_code
    address_parts = [record.address, record.house_number]
    if country_code in NUMBER_FIRST_COUNTRY_CODES:
        address_parts.reverse()
    return StagedPlace(
        id=record.id,
        name=record.name,
        alternate_names=record.alternate_names,
        category=str(record.category),
        kind=record.kind,
        address=" ".join(address_parts).strip(),
        city=record.city,
        country_code=country_code,
        time_zone=city.time_zone,
        lat=record.point.lat,
        lon=record.point.lon,
        coordinate_error_meters=record.coordinate_error_meters,
        search_terms=" ".join(extract_place_terms(record)),
        grid_cells="{" + ",".join(map(str, grid_cells)) + "}",
    )


def build_staged_places(records: list[PlaceRecord]) -> list[StagedPlace]:
    if not records:
        return []
    city_index = load_city_index()
    for record in records:
        if record.country_code not in city_index.known_country_codes:
            record.country_code = ""
    points = [record.point for record in records]
    cities = city_index.find_enclosing(points, [record.country_code for record in records])
    return list(map(build_staged_place, records, cities, compute_grid_cells(points).tolist()))
