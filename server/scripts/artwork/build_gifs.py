"""Write assets/gifs/. Run `python -m scripts.artwork.build_gifs` after `npm ci`, for the font."""

from collections.abc import Callable
from dataclasses import dataclass

from PIL import Image

from scripts.artwork import animations
from scripts.artwork.canvas import ASSET_DIRECTORY, Canvas, Color
from scripts.artwork.shapes import build_box

FRAME_SIZE = (480, 360)
FRAME_COUNT = 24
FRAME_DURATION_MS = 70
PALETTE_SIZE = 48


@dataclass(frozen=True)
class Gif:
    name: str
    caption: str
    background: Color
    draw_frame: Callable[[Canvas, float], None]


GIFS = [
    Gif("birthday", "Happy birthday!", Color.PEACH, animations.draw_cake_frame),
    Gif("thanks", "Thank you!", Color.MINT, animations.draw_flower_frame),
    Gif("love", "Love you", Color.PINK, animations.draw_heart_frame),
    Gif("cheers", "Cheers!", Color.LILAC, animations.draw_glasses_frame),
    Gif("surprise", "Surprise!", Color.YELLOW, animations.draw_present_frame),
    Gif("miss-you", "Miss you", Color.SKY, animations.draw_letter_frame),
    Gif(
        "star",
        "You\N{RIGHT SINGLE QUOTATION MARK}re a star",
        Color.VIOLET,
        animations.draw_star_frame,
    ),
    Gif("hooray", "Hooray!", Color.YELLOW, animations.draw_balloons_frame),
    Gif("sunshine", "Hello, sunshine", Color.SKY, animations.draw_sun_frame),
    Gif("pizza", "Dig in!", Color.MINT, animations.draw_pizza_frame),
    Gif("treat", "Treat yourself", Color.YELLOW, animations.draw_mug_frame),
    Gif("holidays", "Happy holidays", Color.VIOLET, animations.draw_snowman_frame),
]


def render_frame(gif: Gif, time: float) -> Image.Image:
    canvas = Canvas(FRAME_SIZE, gif.background, scale=2, outline_width=1.5)
    with canvas.transform(-12j):
        gif.draw_frame(canvas, time)
    canvas.draw_shape(build_box(72j, 250, 52), Color.WHITE)
    canvas.draw_text(gif.caption, 76j, font_size=24)
    return canvas.render_image().convert("RGB")


def write_gif(gif: Gif) -> None:
    frames = [render_frame(gif, index / FRAME_COUNT) for index in range(FRAME_COUNT)]
    # With one palette and no dithering, unchanged pixels are equal between frames and compress.
    palette = frames[0].quantize(PALETTE_SIZE, Image.Quantize.FASTOCTREE)
    first, *others = [frame.quantize(palette=palette, dither=Image.Dither.NONE) for frame in frames]
    first.save(
        ASSET_DIRECTORY / "gifs" / f"{gif.name}.gif",
        append_images=others,
        duration=FRAME_DURATION_MS,
        loop=0,
    )


if __name__ == "__main__":
    for gif in GIFS:
        write_gif(gif)
