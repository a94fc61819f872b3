"""Write the app's icons to assets/. Run `python -m scripts.artwork.build_icons`."""

from PIL import Image

from scripts.artwork.canvas import ASSET_DIRECTORY, Canvas, Color
from scripts.artwork.shapes import build_box, build_heart, build_teardrop

ICON_SIZE = 1024
NOTIFICATION_ICON_SIZE = 96
# The diameter of the circle that contains the logo, in the logo's units.
LOGO_DIAMETER = 106
# Android launchers may mask all but a circle of 66 dp in the 108 dp of an adaptive icon.
ADAPTIVE_DIAMETER_RATIO = 60 / 108
# Between the luminance of the ink and that of the darkest fill.
INK_LUMINANCE_THRESHOLD = 64


def render_logo(
    background: Color, diameter_ratio: float, heart_color: Color = Color.WHITE
) -> Image.Image:
    """Draw a map pin that stands in an envelope."""
    scale = ICON_SIZE * diameter_ratio / LOGO_DIAMETER
    canvas = Canvas((ICON_SIZE, ICON_SIZE), background, scale=scale, outline_width=3)
    with canvas.transform(-2j, degrees=-4):
        canvas.draw_shape(build_box(14j, 78, 52, 8), Color.WHITE)
        canvas.draw_line([-36 + 37j, 11j, 36 + 37j])
        canvas.draw_shape([-36 - 9.5j, 22j, 36 - 9.5j, 31 - 12j, -31 - 12j], Color.YELLOW)
        canvas.draw_shape(build_teardrop(-18j, 23), Color.PURPLE)
        canvas.draw_shape(build_heart(-17j, 12.5), heart_color)
    return canvas.render_image()


def render_silhouette(diameter_ratio: float, size: int) -> Image.Image:
    """Return the logo's fills in white. Its outlines, heart and background are transparent."""
    luminance = render_logo(Color.INK, diameter_ratio, heart_color=Color.INK).convert("L")
    mask = luminance.point(lambda value: 255 * (value > INK_LUMINANCE_THRESHOLD))
    silhouette = Image.new("RGBA", (size, size), "white")
    silhouette.putalpha(mask.resize((size, size), Image.Resampling.BOX))
    return silhouette


def write_icons() -> None:
    icons = {
        "icon": render_logo(Color.LIME, 0.88).convert("RGB"),
        "adaptive-icon": render_logo(Color.TRANSPARENT, ADAPTIVE_DIAMETER_RATIO),
        "monochrome-icon": render_silhouette(ADAPTIVE_DIAMETER_RATIO, ICON_SIZE),
        "splash-icon": render_logo(Color.TRANSPARENT, 1),
        "notification-icon": render_silhouette(1.1, NOTIFICATION_ICON_SIZE),
    }
    for name, image in icons.items():
        image.save(ASSET_DIRECTORY / f"{name}.png", optimize=True)


if __name__ == "__main__":
    write_icons()
