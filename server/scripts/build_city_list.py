"""Writes pinpost/data/cities.parquet: `python -m scripts.build_city_list cities500.txt`.

The input is the GeoNames (https://www.geonames.org, CC BY 4.0) export of that name.
"""

import csv
from functools import cache
from pathlib import Path

import pyarrow as pa
import pyarrow.parquet as pq
import pycountry
import typer

from pinpost.places.cities import CITIES_PATH
from pinpost.places.text import fold_name

GEONAMES_COLUMNS = (
    *("id", "name", "ascii_name", "alternate_names", "lat", "lon", "feature_class"),
    *("feature_code", "country_code", "other_country_codes", "admin1", "admin2", "admin3"),
    *("admin4", "population", "elevation", "model_elevation", "time_zone", "modified_on"),
)
# Sections of a city, and historical, abandoned or destroyed settlements.
EXCLUDED_FEATURE_CODES = {"PPLX", "PPLH", "PPLCH", "PPLQ", "PPLW"}
MIN_POPULATION_FOR_ALTERNATE_NAMES = 30_000
# Where ISO 3166 has no entry, or only a formal name.
COUNTRY_NAME_OVERRIDES = {
    "CD": "DR Congo",
    "FM": "Micronesia",
    "PS": "Palestine",
    "RU": "Russia",
    "VA": "Vatican City",
    "XK": "Kosovo",
}
CREDIT = "GeoNames (https://www.geonames.org), CC BY 4.0. Filtered, rounded and normalized."


def list_search_names(row: dict[str, str]) -> list[str]:
    """Return the distinct normalized names, the primary name first."""
    names = [row["name"], row["ascii_name"]]
    if int(row["population"]) >= MIN_POPULATION_FOR_ALTERNATE_NAMES:
        initials = "".join(word[0] for word in row["name"].split())
        # Other upper-case names are airport codes, and lower-case ASCII ones are machine
        # transliterations. Both collide with ordinary words.
        names += [
            name
            for name in row["alternate_names"].split(",")
            if (name == initials and len(name) > 2)
            or not (name.isascii() and (name.isupper() or name.islower()))
        ]
    return list(dict.fromkeys(filter(None, map(fold_name, names))))


@cache
def get_country_name(country_code: str) -> str:
    if country_code in COUNTRY_NAME_OVERRIDES:
        return COUNTRY_NAME_OVERRIDES[country_code]
    country = pycountry.countries.lookup(country_code)
    return str(dict(country).get("common_name", country.name))


def build_city(row: dict[str, str]) -> dict[str, object]:
    country_code = row["country_code"]
    # Outside the United States, GeoNames has region codes of its own.
    region = row["admin1"] if country_code == "US" else ""
    return {
        "id": int(row["id"]),
        "name": row["name"],
        "region": region,
        "region_name": region and pycountry.subdivisions.lookup(f"US-{region}").name,
        "country_code": country_code,
        "country_name": get_country_name(country_code),
        "time_zone": row["time_zone"],
        "lat": round(float(row["lat"]), 3),
        "lon": round(float(row["lon"]), 3),
        "population": int(row["population"]),
        "search_names": list_search_names(row),
    }


def build_city_list(geonames_path: Path) -> None:
    with geonames_path.open(encoding="utf-8", newline="") as file:
        rows = csv.DictReader(file, GEONAMES_COLUMNS, delimiter="\t", quoting=csv.QUOTE_NONE)
        cities = [
            build_city(row) for row in rows if row["feature_code"] not in EXCLUDED_FEATURE_CODES
        ]
    pq.write_table(
        pa.Table.from_pylist(cities, metadata={"credit": CREDIT}),
        CITIES_PATH,
        compression="brotli",
        compression_level=10,
        use_dictionary=["region", "country_code", "country_name", "time_zone"],
        column_encoding={"id": "DELTA_BINARY_PACKED"},
    )
    typer.echo(f"Wrote {len(cities):,} cities to {CITIES_PATH}")


if __name__ == "__main__":
    typer.run(build_city_list)
