"""Chooses the reader for a file and reports an unreadable one."""

import io
from collections.abc import Iterator
from pathlib import Path

import ijson
import pyarrow as pa

from pinpost.places.importing.csv_reader import read_csv
from pinpost.places.importing.osm_reader import read_overpass_json, read_pbf
from pinpost.places.importing.overture_reader import read_overture_parquet
from pinpost.places.importing.records import ParsedRow, PlaceImportError
from pinpost.places.models import PlaceCategory

CSV_SUFFIXES = (".csv", ".csv.gz", ".tsv", ".txt")
OVERPASS_SUFFIXES = (".json", ".json.gz")


def read_place_file(path: Path, default_category: PlaceCategory | None) -> Iterator[ParsedRow]:
    name = path.name.lower()
    try:
        if name.endswith(CSV_SUFFIXES):
            with io.TextIOWrapper(pa.input_stream(path), "utf-8-sig", newline="") as text_file:
                yield from read_csv(text_file, default_category)
        elif name.endswith(OVERPASS_SUFFIXES):
            with pa.input_stream(path) as binary_file:
                yield from read_overpass_json(binary_file)
        elif name.endswith(".pbf"):
            yield from read_pbf(path)
        elif name.endswith(".parquet"):
            yield from read_overture_parquet(path)
        else:
            suffixes = ", ".join([*CSV_SUFFIXES, *OVERPASS_SUFFIXES, ".pbf", ".parquet"])
            raise PlaceImportError(f"the file name must end in one of {suffixes}")
    except UnicodeDecodeError:
        raise PlaceImportError('the file is not UTF-8: save it as "CSV UTF-8"') from None
    except KeyError as error:
        raise PlaceImportError(f"a record has no {error} field") from error
    # osmium reports a damaged file as RuntimeError.
    except (OSError, RuntimeError, ijson.JSONError, pa.ArrowException) as error:
        raise PlaceImportError(f"the file is damaged or in another format: {error}") from error
