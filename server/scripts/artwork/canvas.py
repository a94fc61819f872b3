import cmath
import math
from collections.abc import Iterator
from contextlib import contextmanager
from enum import StrEnum
from pathlib import Path

from PIL import Image, ImageDraw, ImageFont

from scripts.artwork.shapes import Polygon

PROJECT_DIRECTORY = Path(__file__).parents[3]
ASSET_DIRECTORY = PROJECT_DIRECTORY / "assets"
FONT_PATH = (
    PROJECT_DIRECTORY
    / "node_modules/@expo-google-fonts/fraunces/600SemiBold/Fraunces_600SemiBold.ttf"
)
# Pillow does not antialias polygons, so they are drawn this many times larger and then reduced.
SUPERSAMPLING_FACTOR = 4


class Color(StrEnum):
    """The colours of src/templates/artwork/palette.ts."""

    TRANSPARENT = "#00000000"
    INK = "#17151D"
    WHITE = "#FFFEFB"
    YELLOW = "#FFF0A8"
    GOLD = "#FFD556"
    PEACH = "#FFC8AE"
    CORAL = "#FF9273"
    RED = "#F25C54"
    PINK = "#FFC2D4"
    ROSE = "#FF86AB"
    LILAC = "#D8D5FF"
    VIOLET = "#BFA7FF"
    PURPLE = "#7F61E8"
    SKY = "#BCEAF4"
    AQUA = "#8AD6E8"
    MINT = "#D9FFC5"
    LIME = "#C8F43D"
    PINE = "#3FA874"
    TAN = "#EDB57A"
    BROWN = "#B06F45"


class Canvas:
    """Draws outlined polygons. The origin starts at the centre, and one unit is `scale` pixels."""

    def __init__(
        self, size: tuple[int, int], background: Color, *, scale: float, outline_width: float
    ) -> None:
        width, height = (length * SUPERSAMPLING_FACTOR for length in size)
        self._image = Image.new("RGBA", (width, height), background)
        self._draw = ImageDraw.Draw(self._image)
        self._origin = complex(width, height) / 2
        self._basis = complex(scale * SUPERSAMPLING_FACTOR)
        self._outline_pixels = round(outline_width * scale * SUPERSAMPLING_FACTOR)

    @contextmanager
    def transform(
        self, offset: complex = 0, *, degrees: float = 0, scale: float = 1
    ) -> Iterator[None]:
        origin, basis = self._origin, self._basis
        self._origin += offset * basis
        self._basis *= cmath.rect(scale, math.radians(degrees))
        yield
        self._origin, self._basis = origin, basis

    def fill_shape(self, polygon: Polygon, color: Color) -> None:
        self._draw.polygon([self._get_pixel(point) for point in polygon], color)

    def draw_line(self, points: Polygon) -> None:
        pixels = [self._get_pixel(point) for point in points]
        self._draw.line(pixels, Color.INK, self._outline_pixels)
        for pixel in pixels:
            self._draw.circle(pixel, (self._outline_pixels - 1) / 2, Color.INK)

    def draw_shape(self, polygon: Polygon, color: Color) -> None:
        self.fill_shape(polygon, color)
        self.draw_line([*polygon, polygon[0]])

    def draw_text(self, text: str, baseline_center: complex, font_size: float) -> None:
        font = ImageFont.truetype(FONT_PATH, font_size * abs(self._basis))
        self._draw.text(self._get_pixel(baseline_center), text, Color.INK, font, anchor="ms")

    def render_image(self) -> Image.Image:
        return self._image.reduce(SUPERSAMPLING_FACTOR)

    def _get_pixel(self, point: complex) -> tuple[float, float]:
        pixel = self._origin + point * self._basis
        return pixel.real, pixel.imag
