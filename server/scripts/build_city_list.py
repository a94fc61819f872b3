"""Writes pinpost/data/cities.parquet: `python -m scripts.build_city_list cities500.txt`.

The input is the GeoNames (https://www.geonames.org, CC BY 4.0) export of that name.
"""

import csv
from pathlib import Path

import pyarrow as pa
import pyarrow.parquet as pq
import typer
from phonenumbers.geodata.locale import LOCALE_DATA

from pinpost.places.cities import CITIES_PATH
from pinpost.places.text import normalize_name

GEONAMES_COLUMNS = (
    *("id", "name", "ascii_name", "alternate_names", "lat", "lon", "feature_class"),
    *("feature_code", "country_code", "other_country_codes", "admin1", "admin2", "admin3"),
    *("admin4", "population", "elevation", "model_elevation", "time_zone", "modified_on"),
)
# Sections of a city, and historical, abandoned or destroyed settlements.
EXCLUDED_FEATURE_CODES = {"PPLX", "PPLH", "PPLCH", "PPLQ", "PPLW"}
MIN_POPULATION_FOR_ALTERNATE_NAMES = 30_000
MISSING_COUNTRY_NAMES = {"XK": "Kosovo"}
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
    return list(dict.fromkeys(filter(None, map(normalize_name, names))))


def build_city(row: dict[str, str]) -> dict[str, object]:
    country_code = row["country_code"]
    return {
        "id": int(row["id"]),
        "name": row["name"],
        "region": row["admin1"] if country_code == "US" else "",
        "country_code": country_code,
        "country_name": MISSING_COUNTRY_NAMES.get(country_code) or LOCALE_DATA[country_code]["en"],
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
