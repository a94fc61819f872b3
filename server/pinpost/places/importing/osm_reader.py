"""Reads OpenStreetMap data: PBF extracts and Overpass JSON. Both give a place the same id."""

from collections.abc import Iterator, Mapping
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Any, BinaryIO

import ijson
import osmium
from osmium.osm import Area, Node, Way

from pinpost.places.geometry import Point, compute_chord_meters
from pinpost.places.importing.categories import OSM_CATEGORIES
from pinpost.places.importing.records import (
    ParsedRow,
    PlaceRecord,
    SkippedRow,
    SkipReason,
    build_place_id,
)

ALTERNATE_NAME_TAGS = ("name:en", "int_name", "alt_name", "short_name")
CATEGORY_KEYS = list(dict.fromkeys(key for key, _ in OSM_CATEGORIES))
MAX_CUISINE_COUNT = 3


def parse_element(provider_id: str, tags: Mapping[str, str], outline: list[Point]) -> ParsedRow:
    """Locate the element at the center of the bounding box of `outline`."""
    key = next((key for key in CATEGORY_KEYS if (key, tags.get(key)) in OSM_CATEGORIES), None)
    if key is None:
        return SkippedRow(SkipReason.UNSUPPORTED_CATEGORY, provider_id)
    if not outline:
        return SkippedRow(SkipReason.MISSING_COORDINATES, provider_id)
    lats, lons = zip(*outline, strict=True)
    center = Point((min(lats) + max(lats)) / 2, (min(lons) + max(lons)) / 2)
    corner = Point(min(lats), min(lons))
    kinds = tags.get("cuisine", "").split(";")[:MAX_CUISINE_COUNT]
    if tags[key] != "restaurant":
        kinds.append(tags[key])
    street = tags.get("addr:street") or tags.get("addr:place")
    return PlaceRecord(
        location=provider_id,
        id=build_place_id("osm", provider_id),
        name=tags.get("name") or tags.get("name:en", ""),
        alternate_names=" ".join(tags.get(tag, "") for tag in ALTERNATE_NAME_TAGS),
        category=OSM_CATEGORIES[key, tags[key]],
        kind=", ".join(dict.fromkeys(filter(None, kinds))),
        address=street or tags.get("addr:full", ""),
        house_number=tags.get("addr:housenumber", "") if street else "",
        city=tags.get("addr:city", ""),
        country_code=tags.get("addr:country", ""),
        point=center,
        coordinate_error_meters=(
            0 if corner == center else round(compute_chord_meters(center, corner))
        ),
    )


def list_overpass_outline(element: dict[str, Any]) -> list[Point]:
    """Return the coordinates that `out`, `out center`, `out bb` or `out geom` wrote."""
    if box := element.get("bounds"):
        return [Point(box["minlat"], box["minlon"]), Point(box["maxlat"], box["maxlon"])]
    position = element.get("center", element)
    return [Point(position["lat"], position["lon"])] if "lat" in position else []


def read_overpass_json(file: BinaryIO) -> Iterator[ParsedRow]:
    for element in ijson.items(file, "elements.item", use_float=True):
        provider_id = f"{element['type']}:{element['id']}"
        yield parse_element(provider_id, element.get("tags", {}), list_overpass_outline(element))


def read_pbf(path: Path) -> Iterator[ParsedRow]:
    """Yield the elements that have a supported tag. Node locations are indexed on disk."""
    tag_filter = osmium.filter.TagFilter(*OSM_CATEGORIES)
    with TemporaryDirectory() as directory:
        elements = (
            osmium.FileProcessor(osmium.io.File(path, "pbf"))
            .with_locations(f"sparse_file_array,{directory}/locations")
            .with_areas(tag_filter)
            .with_filter(tag_filter)
        )
        for element in elements:
            if isinstance(element, Node):
                provider_id, locations = f"node:{element.id}", [element.location]
            elif isinstance(element, Way):
                provider_id = f"way:{element.id}"
                locations = [node.location for node in element.nodes]
            elif isinstance(element, Area) and not element.from_way():
                provider_id = f"relation:{element.orig_id()}"
                locations = [node.location for ring in element.outer_rings() for node in ring]
            else:
                continue
            outline = [Point(each.lat, each.lon) for each in locations if each.valid()]
            yield parse_element(provider_id, dict(element.tags), outline)
