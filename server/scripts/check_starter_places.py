"""Measures the starter dataset's coordinate error against independent datasets.

Usage: python -m scripts.check_starter_places REFERENCE_FILE...
"""

import csv
import gzip
import statistics
from collections import defaultdict
from collections.abc import Iterable, Iterator
from contextlib import suppress
from pathlib import Path
from typing import NamedTuple
from xml.etree import ElementTree

import ijson
import pyarrow.parquet as pq
import typer

from pinpost.places.geometry import Point, compute_chord_meters
from pinpost.places.models import PlaceCategory
from pinpost.places.text import split_words
from scripts.starter_places import StarterPlace, read_starter_places

# A reference with the same name beyond this distance is in another city.
MATCH_RADIUS_METERS = 25_000
GENERIC_WORDS = frozenset({"the", "and", "restaurant", "ristorante", "pizzeria"})


class Reference(NamedTuple):
    name: str
    point: Point


class Match(NamedTuple):
    place: StarterPlace
    distance_meters: float


def read_overpass_references(path: Path) -> Iterator[Reference]:
    with gzip.open(path) as file:
        for element in ijson.items(file, "elements.item", use_float=True):
            position, tags = element.get("center", element), element.get("tags", {})
            for key in tags.keys() & {"name", "name:en"}:
                yield Reference(tags[key], Point(position["lat"], position["lon"]))


def read_overture_references(path: Path) -> Iterator[Reference]:
    for row in pq.read_table(path, columns=["names", "bbox"]).to_pylist():
        yield Reference(row["names"]["primary"], Point(row["bbox"]["ymin"], row["bbox"]["xmin"]))


def read_wikivoyage_references(path: Path) -> Iterator[Reference]:
    """Read waypoints named "Title (Article, type)", skipping non-decimal coordinates."""
    for waypoint in ElementTree.parse(path).iterfind("{*}wpt"):
        title = waypoint.findtext("{*}name", "").partition(" (")[0]
        with suppress(ValueError):
            point = Point(float(waypoint.attrib["lat"]), float(waypoint.attrib["lon"]))
            yield Reference(title, point)


def read_csv_references(path: Path) -> Iterator[Reference]:
    """Read the Give Food or the Mapping Museums export."""
    with path.open(encoding="utf-8", newline="") as file:
        for row in csv.DictReader(file):
            fields = {column.lower(): value for column, value in row.items()}
            name = fields.get("full_name") or fields["name_of_museum"]
            yield Reference(name, Point(float(fields["latitude"]), float(fields["longitude"])))


READERS_BY_SUFFIX = {
    ".gz": read_overpass_references,
    ".parquet": read_overture_references,
    ".gpx": read_wikivoyage_references,
    ".csv": read_csv_references,
}


def build_name_key(name: str) -> frozenset[str]:
    return frozenset(split_words(name)) - GENERIC_WORDS


def match_places(places: list[StarterPlace], references: Iterable[Reference]) -> list[Match]:
    """Pair each place with the nearest reference that has its name, with or without its city."""
    points_by_name: defaultdict[frozenset[str], list[Point]] = defaultdict(list)
    for reference in references:
        points_by_name[build_name_key(reference.name)].append(reference.point)

    matches = []
    for place in places:
        distances = [
            compute_chord_meters(Point(place.lat, place.lon), point)
            for name in (place.name, f"{place.name} {place.city}")
            for point in points_by_name[build_name_key(name)]
        ]
        if distances and min(distances) <= MATCH_RADIUS_METERS:
            matches.append(Match(place, min(distances)))
    return matches


def format_summary(places: list[StarterPlace], matches: list[Match]) -> str:
    distances = [match.distance_meters for match in matches if match.place in places]
    summary = f"{len(distances)} of {len(places)} matched ({len(distances) / len(places):.0%})"
    if len(distances) < 2:
        return summary
    deciles = statistics.quantiles(distances, n=10, method="inclusive")
    return f"{summary}, median {statistics.median(distances):.0f} m, p90 {deciles[-1]:.0f} m"


def check_starter_places(reference_files: list[Path]) -> None:
    """Print the coordinate error by category, then each place that exceeds its stated error."""
    for path in reference_files:
        if path.suffix not in READERS_BY_SUFFIX:
            raise typer.BadParameter(f"{path} must end in one of {', '.join(READERS_BY_SUFFIX)}")
    references = (row for path in reference_files for row in READERS_BY_SUFFIX[path.suffix](path))
    places = read_starter_places()
    matches = match_places(places, references)

    print(f"all: {format_summary(places, matches)}")
    for category in PlaceCategory:
        category_places = [place for place in places if place.category == category]
        print(f"{category}: {format_summary(category_places, matches)}")

    for place, distance in matches:
        if distance > place.coordinate_error_meters:
            print(f"{place.id}: {distance:.0f} m exceeds {place.coordinate_error_meters} m")


if __name__ == "__main__":
    typer.run(check_starter_places)
