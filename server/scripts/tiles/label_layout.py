"""Positions labels once per zoom level, so that a label continues across a tile edge."""

import itertools
from collections import defaultdict
from pathlib import Path
from typing import NamedTuple

import skia
from anyascii import anyascii

from pinpost.tiles.grid import TILE_SIZE_POINTS, TileIndex, project_coordinates
from scripts.tiles.labels import Label
from scripts.tiles.layers import find_file
from scripts.tiles.style import CITY_LABEL, COUNTRY_LABEL, TOWN_LABEL, TextStyle

Fonts = dict[TextStyle, skia.Font]

# Covers descenders, accents and the halo, which extend beyond a label's bounds.
OVERHANG_POINTS = 5
MIN_LABEL_GAP_POINTS = 12


class PositionedLabel(NamedTuple):
    text: str
    font: skia.Font
    # In points from the top left corner of the world.
    bounds: skia.Rect


def load_fonts(directory: Path) -> Fonts:
    fonts = {}
    for style in (COUNTRY_LABEL, CITY_LABEL, TOWN_LABEL):
        path = find_file(directory, f"{style.font_name}.ttf")
        fonts[style] = skia.Font(skia.Typeface.MakeFromFile(str(path)), style.size)
        fonts[style].setLinearMetrics(True)
        fonts[style].setHinting(skia.FontHinting.kSlight)
    return fonts


def list_overlapped_tiles(bounds: skia.Rect, zoom: int) -> list[TileIndex]:
    left, top, right, bottom = (int(edge // TILE_SIZE_POINTS) for edge in bounds)
    positions = itertools.product(range(left, right + 1), range(top, bottom + 1))
    return [TileIndex(zoom, x, y) for x, y in positions]


def center_label(text: str, font: skia.Font, x: float, y: float) -> PositionedLabel:
    """Centre `text` on `x`, `y`. It is transliterated if `font` lacks one of its glyphs."""
    if not all(font.textToGlyphs(text)):
        text = anyascii(text).replace("`", "")
    width, height = font.measureText(text), font.getSize()
    bounds = skia.Rect.MakeXYWH(round(x - width / 2), round(y - height / 2), width, height)
    return PositionedLabel(text, font, bounds)


def position_labels(
    labels: list[Label], fonts: Fonts, zoom: int, tiles: set[TileIndex], town_gap_points: int
) -> defaultdict[TileIndex, list[PositionedLabel]]:
    """Keep each label that lies wholly within `tiles` and clear of all earlier labels."""
    centers = project_coordinates([(label.lon, label.lat) for label in labels])
    centers *= TILE_SIZE_POINTS << zoom
    labels_by_tile: defaultdict[TileIndex, list[PositionedLabel]] = defaultdict(list)
    for label, (x, y) in zip(labels, centers.tolist(), strict=True):
        center_tile = TileIndex(zoom, int(x // TILE_SIZE_POINTS), int(y // TILE_SIZE_POINTS))
        if center_tile not in tiles or not label.min_zoom <= zoom <= label.max_zoom:
            continue
        positioned = center_label(label.text, fonts[label.style], x, y)
        gap = town_gap_points if label.style == TOWN_LABEL else MIN_LABEL_GAP_POINTS
        clearance = positioned.bounds.makeOutset(gap, gap)
        has_collision = any(
            clearance.intersects(other.bounds)
            for tile in list_overlapped_tiles(clearance, zoom)
            for other in labels_by_tile[tile]
        )
        drawn_bounds = positioned.bounds.makeOutset(OVERHANG_POINTS, OVERHANG_POINTS)
        drawn_tiles = list_overlapped_tiles(drawn_bounds, zoom)
        if not has_collision and tiles.issuperset(drawn_tiles):
            for tile in drawn_tiles:
                labels_by_tile[tile].append(positioned)
    return labels_by_tile
