"""Draws one tile."""

from collections.abc import Mapping

import shapely
import skia
from PIL import Image, ImageColor

from pinpost.tiles.grid import TILE_SIZE_POINTS, TileIndex
from scripts.tiles import style
from scripts.tiles.label_layout import PositionedLabel
from scripts.tiles.layers import Geometries, Layer, Layers

# Rounded corners hide the vertices of sources that are coarser than the tile.
SHORE_CORNER_RADIUS = 3
INLAND_CORNER_RADIUS = 24
LABEL_HALO_WIDTH = 3
# The baseline's offset from the top of a label, as a fraction of the font size.
BASELINE_RATIO = 0.85


def create_paint(color: str, *, stroke_width: float = 0, corner_radius: float = 0) -> skia.Paint:
    """Return a paint that strokes if `stroke_width` is given, and otherwise fills."""
    paint = skia.Paint(
        AntiAlias=True,
        Color=skia.Color(*ImageColor.getrgb(color)),
        Style=skia.Paint.kStroke_Style if stroke_width else skia.Paint.kFill_Style,
        StrokeWidth=stroke_width,
        StrokeCap=skia.Paint.kRound_Cap,
        StrokeJoin=skia.Paint.kRound_Join,
    )
    if corner_radius:
        paint.setPathEffect(skia.CornerPathEffect.Make(corner_radius))
    return paint


def build_path(lines: Geometries) -> skia.Path:
    path = skia.Path()
    for line in lines:
        points = list(map(tuple, shapely.get_coordinates(line).tolist()))
        path.addPoly(points[:-1] if line.is_closed else points, line.is_closed)
    return path


def fill_layer(canvas: skia.Canvas, tile: TileIndex, layer: Layer, paint: skia.Paint) -> None:
    # Skia leaves a hole unfilled only if it winds opposite to its exterior ring.
    polygons = shapely.orient_polygons(layer.clip_to_tile(tile))
    canvas.drawPath(build_path(shapely.get_rings(polygons)), paint)


def stroke_layer(canvas: skia.Canvas, tile: TileIndex, layer: Layer, paint: skia.Paint) -> None:
    path = build_path(layer.clip_to_tile(tile))
    # With rounded corners, Skia strokes an empty path as a dot at the origin.
    if not path.isEmpty():
        canvas.drawPath(path, paint)


def draw_land(canvas: skia.Canvas, tile: TileIndex, layers: Layers) -> None:
    """Fill the land, and leave seas and lakes transparent."""
    land_paint = create_paint(style.LAND, corner_radius=SHORE_CORNER_RADIUS)
    lake_paint = skia.Paint(land_paint)
    lake_paint.setBlendMode(skia.BlendMode.kClear)
    fill_layer(canvas, tile, layers.land, land_paint)
    fill_layer(canvas, tile, layers.lagoons, lake_paint)
    fill_layer(canvas, tile, layers.lakes, lake_paint)
    fill_layer(canvas, tile, layers.lake_islands, land_paint)


def draw_land_features(canvas: skia.Canvas, tile: TileIndex, layers: Layers) -> None:
    """Draw urban areas and lines, only over the land that `canvas` already has."""
    canvas.saveLayer(paint=skia.Paint(BlendMode=skia.BlendMode.kSrcATop))
    urban_paint = create_paint(style.URBAN, corner_radius=INLAND_CORNER_RADIUS)
    fill_layer(canvas, tile, layers.urban_areas, urban_paint)
    line_styles: list[tuple[Layer, str, Mapping[int, float]]] = [
        (layers.rivers, style.WATER, style.RIVER_WIDTHS),
        (layers.railroads, style.MINOR_ROAD, style.RAILROAD_WIDTHS),
        (layers.minor_roads, style.MINOR_ROAD, style.MINOR_ROAD_WIDTHS),
        (layers.major_roads, style.MAJOR_ROAD, style.MAJOR_ROAD_WIDTHS),
        (layers.borders, style.BORDER, style.BORDER_WIDTHS),
    ]
    for layer, color, widths in line_styles:
        if width := widths.get(tile.zoom):
            paint = create_paint(color, stroke_width=width, corner_radius=INLAND_CORNER_RADIUS)
            stroke_layer(canvas, tile, layer, paint)
    canvas.restore()


def draw_labels(canvas: skia.Canvas, tile: TileIndex, labels: list[PositionedLabel]) -> None:
    halo_paint = create_paint(style.LAND, stroke_width=LABEL_HALO_WIDTH)
    for text, font, bounds in labels:
        x = bounds.left() - tile.x * TILE_SIZE_POINTS
        y = bounds.top() - tile.y * TILE_SIZE_POINTS + font.getSize() * BASELINE_RATIO
        canvas.drawString(text, x, y, font, halo_paint)
        canvas.drawString(text, x, y, font, create_paint(style.TEXT))


def render_tile(
    tile: TileIndex, layers: Layers, labels: list[PositionedLabel], pixels_per_point: int
) -> Image.Image:
    size = TILE_SIZE_POINTS * pixels_per_point
    surface = skia.Surface(size, size)
    canvas = surface.getCanvas()
    canvas.scale(pixels_per_point, pixels_per_point)
    draw_land(canvas, tile, layers)
    draw_land_features(canvas, tile, layers)
    canvas.drawColor(create_paint(style.WATER).getColor(), skia.BlendMode.kDstOver)
    draw_labels(canvas, tile, labels)
    return Image.fromarray(surface.toarray(colorType=skia.kRGBA_8888_ColorType)).convert("RGB")
