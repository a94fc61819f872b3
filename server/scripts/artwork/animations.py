"""Each `draw_*_frame` draws one frame of a loop, whose `time` runs from 0 to 1."""

import math

from scripts.artwork.canvas import Canvas, Color
from scripts.artwork.shapes import (
    build_arc,
    build_box,
    build_ellipse,
    build_heart,
    build_star,
    build_teardrop,
)

CONFETTI_COLORS = [Color.LIME, Color.PURPLE, Color.ROSE, Color.AQUA, Color.WHITE]


def compute_wave(time: float) -> float:
    return math.sin(math.tau * time)


def list_falling_points(time: float) -> list[complex]:
    """Each point leaves the bottom of the frame and returns at the top once per loop."""
    return [complex(x, (time + x * 0.0223) % 1 * 180 - 90) for x in range(-110, 111, 17)]


def draw_face(canvas: Canvas, time: float, center: complex = 0, scale: float = 1) -> None:
    with canvas.transform(center, scale=scale):
        for side in (-1, 1):
            canvas.fill_shape(build_ellipse(15 * side + 5j, 4), Color.ROSE)
            if 0.6 <= time < 0.8:
                canvas.draw_line(build_arc(9 * side - 1j, 3, 180, 360))
            else:
                canvas.fill_shape(build_ellipse(9 * side - 2j, 2.3), Color.INK)
        canvas.draw_line(build_arc(2j, 5, 25, 155))


def draw_sparkles(canvas: Canvas, time: float) -> None:
    for index, center in enumerate([-84 - 40j, 88 + 22j, 78 - 46j, -92 + 26j]):
        radius = 8 + 3.5 * compute_wave(time + index / 4)
        sparkle = build_star(center, radius, point_count=4, inner_ratio=0.4)
        canvas.draw_shape(sparkle, Color.GOLD if index % 2 else Color.WHITE)


def draw_confetti(canvas: Canvas, time: float) -> None:
    for index, center in enumerate(list_falling_points(time)):
        with canvas.transform(center, degrees=360 * time + 50 * index):
            canvas.draw_shape(build_box(0, 5, 9, 1), CONFETTI_COLORS[index % len(CONFETTI_COLORS)])


def draw_cloud(canvas: Canvas, center: complex) -> None:
    left = build_arc(center - 16, 8, 90, 285)
    top = build_arc(center - 5j, 14, 195, 345)
    right = build_arc(center + 16, 8, 255, 450)
    canvas.draw_shape([*left, *top, *right], Color.WHITE)


def draw_heart_frame(canvas: Canvas, time: float) -> None:
    for center in list_falling_points(-time)[::2]:
        canvas.draw_shape(build_heart(center, 8), Color.WHITE)
    with canvas.transform(-4j, scale=1 + 0.12 * max(0, compute_wave(2 * time))):
        canvas.draw_shape(build_heart(0, 54), Color.RED)
        draw_face(canvas, time, -2j, 1.5)


def draw_cake_frame(canvas: Canvas, time: float) -> None:
    draw_confetti(canvas, time)
    for index, x in enumerate([-22, 0, 22]):
        canvas.draw_shape(build_box(x - 26j, 7, 24, 2), CONFETTI_COLORS[index])
        with canvas.transform(x - 46j, degrees=180 + 16 * compute_wave(2 * time + index / 3)):
            canvas.draw_shape(build_teardrop(0, 6.5), Color.GOLD)
    canvas.draw_shape(build_box(18j, 100, 68, 8), Color.GOLD)
    icing = [point for x in range(40, -41, -20) for point in build_arc(x - 2j, 10, 0, 180)]
    top_edge = [*build_arc(-42 - 9j, 8, 180, 270), *build_arc(42 - 9j, 8, 270, 360)]
    canvas.draw_shape([*icing, *top_edge], Color.WHITE)
    canvas.draw_shape(build_box(54j, 124, 8, 4), Color.PURPLE)
    draw_face(canvas, time, 26j, 1.4)


def draw_flower_frame(canvas: Canvas, time: float) -> None:
    draw_sparkles(canvas, time)
    with canvas.transform(66j, degrees=8 * compute_wave(time)):
        for side in (-1, 1):
            with canvas.transform(20 * side - 22j, degrees=55 * side):
                canvas.draw_shape(build_ellipse(0, 8, 22), Color.PINE)
        canvas.draw_shape(build_box(-30j, 6, 70), Color.PINE)
        for index in range(10):
            with canvas.transform(-80j, degrees=36 * index):
                canvas.draw_shape(build_ellipse(-32j, 10.5, 16), Color.WHITE)
        canvas.draw_shape(build_ellipse(-80j, 25), Color.GOLD)
        draw_face(canvas, time, -81j, 1.1)


def draw_glasses_frame(canvas: Canvas, time: float) -> None:
    draw_sparkles(canvas, time)
    separation = abs(compute_wave(time / 2))
    if separation < 0.6:
        canvas.draw_shape(build_star(-50j, 22 - 20 * separation, point_count=8), Color.LIME)
    for side, color in [(-1, Color.GOLD), (1, Color.PINK)]:
        with canvas.transform(38 * side + 50j, degrees=side * (20 * separation - 12)):
            canvas.draw_shape([-16, -2.5 - 6j, -2.5 - 34j, 2.5 - 34j, 2.5 - 6j, 16], Color.WHITE)
            bowl = build_arc(-48j, 19, 0, 180)
            canvas.draw_shape([*bowl, -19 - 92j, 19 - 92j], Color.WHITE)
            canvas.draw_shape([*bowl, -19 - 78j, 19 - 78j], color)
            draw_face(canvas, time, -57j, 0.85)


def draw_present_frame(canvas: Canvas, time: float) -> None:
    draw_sparkles(canvas, time)
    lift = abs(compute_wave(time / 2 + 0.25))
    for index, target in enumerate([-56 - 22j, -28 - 18j, -16j, 28 - 14j, 58 - 18j]):
        canvas.draw_shape(build_star(20j + (target - 20j) * lift, 11), CONFETTI_COLORS[index])
    canvas.draw_shape(build_box(28j, 80, 56), Color.VIOLET)
    draw_face(canvas, time, 29j, 1.4)
    with canvas.transform(-2j - 36j * lift, degrees=8 * lift):
        for side in (-1, 1):
            with canvas.transform(15 * side - 17j, degrees=62 * side):
                canvas.draw_shape(build_teardrop(0, 9.5), Color.RED)
        canvas.draw_shape(build_box(0, 92, 16), Color.PURPLE)
        canvas.draw_shape(build_box(0, 14, 16, 1), Color.RED)


def draw_letter_frame(canvas: Canvas, time: float) -> None:
    for index, y in enumerate([-48, 40, -10]):
        draw_cloud(canvas, complex(150 - (time + index / 3 + 0.2) % 1 * 300, y))
    with canvas.transform(6j * compute_wave(time) - 4j, degrees=-6):
        for side in (-1, 1):
            with canvas.transform(38 * side, degrees=side * (20 * compute_wave(2 * time) - 22)):
                canvas.draw_shape(build_ellipse(14 * side + 7j, 18, 8), Color.WHITE)
                canvas.draw_shape(build_ellipse(20 * side - 3j, 26, 10), Color.WHITE)
        canvas.draw_shape(build_box(0, 92, 62, 6), Color.YELLOW)
        canvas.draw_line([-44 + 29j, -5j, 44 + 29j])
        canvas.draw_shape([-42 - 31j, 8j, 42 - 31j], Color.GOLD)
        canvas.draw_shape(build_heart(6j, 14), Color.RED)


def draw_star_frame(canvas: Canvas, time: float) -> None:
    for index in range(10):
        with canvas.transform(degrees=36 * (index + time)):
            canvas.fill_shape([0, 160 - 25j, 160 + 25j], Color.LILAC)
    with canvas.transform(-4j, degrees=12 * compute_wave(time)):
        canvas.draw_shape(build_star(0, 58), Color.GOLD)
        draw_face(canvas, time, scale=1.35)


def draw_balloons_frame(canvas: Canvas, time: float) -> None:
    draw_confetti(canvas, time)
    for index, (degrees, color) in enumerate([(-30, Color.AQUA), (30, Color.LIME), (0, Color.RED)]):
        with canvas.transform(70j, degrees=degrees + 5 * compute_wave(time + index / 5)):
            canvas.draw_line([0, -60j])
            canvas.draw_shape([-66j, -5 - 56j, 5 - 56j], color)
            canvas.draw_shape(build_ellipse(-96j, 28, 33), color)
            draw_face(canvas, time, -95j)


def draw_sun_frame(canvas: Canvas, time: float) -> None:
    with canvas.transform(-8j, degrees=30 * time):
        canvas.draw_shape(build_star(0, 58, point_count=12, inner_ratio=0.72), Color.CORAL)
    canvas.draw_shape(build_ellipse(-8j, 36), Color.GOLD)
    draw_face(canvas, time, -9j, 1.45)
    draw_cloud(canvas, -62 + 34j + 8 * compute_wave(time))
    draw_cloud(canvas, 82 - 38j - 6 * compute_wave(time))


def draw_pizza_frame(canvas: Canvas, time: float) -> None:
    draw_sparkles(canvas, time)
    with canvas.transform(54j - 8j * abs(compute_wave(time)), degrees=12 * compute_wave(time)):
        canvas.draw_shape([0, *build_arc(0, 112, 240, 300)], Color.TAN)
        canvas.draw_shape([0, *build_arc(0, 97, 240, 300)], Color.GOLD)
        for center in [-23 - 77j, 2 - 83j, 26 - 75j, -28j]:
            canvas.draw_shape(build_ellipse(center, 7), Color.RED)
        draw_face(canvas, time, -57j, 1.15)


def draw_mug_frame(canvas: Canvas, time: float) -> None:
    draw_sparkles(canvas, time)
    for index, x in enumerate([-22, 0, 22]):
        rise = (time + index / 3 + 0.15) % 1
        center = complex(x + 3 * compute_wave(rise), -12 - 56 * rise)
        canvas.draw_shape(build_heart(center, 10 * compute_wave(rise / 2)), Color.ROSE)
    canvas.draw_shape(build_ellipse(42 + 16j, 21), Color.AQUA)
    canvas.draw_shape(build_ellipse(42 + 16j, 12), Color.YELLOW)
    canvas.draw_shape(build_box(54j, 112, 8, 4), Color.WHITE)
    base = [*build_arc(20 + 30j, 20, 0, 90), *build_arc(-20 + 30j, 20, 90, 180)]
    canvas.draw_shape([*base, -40 - 14j, 40 - 14j], Color.AQUA)
    canvas.draw_shape(build_ellipse(-14j, 40, 8), Color.BROWN)
    draw_face(canvas, time, 18j, 1.4)


def draw_snowman_frame(canvas: Canvas, time: float) -> None:
    for center in list_falling_points(time):
        canvas.fill_shape(build_star(center, 6, point_count=6, inner_ratio=0.4), Color.WHITE)
    canvas.draw_line([-30 + 24j, -60 + 10j, -68 + 12j, -60 + 10j, -63 + 2j])
    with canvas.transform(28 + 24j, degrees=18 * compute_wave(2 * time) - 35):
        canvas.draw_line([0, 36, 43 - 5j, 36, 43 + 5j])
    canvas.draw_shape(build_ellipse(42j, 40), Color.WHITE)
    canvas.draw_shape(build_ellipse(-14j, 29), Color.WHITE)
    canvas.draw_shape(build_box(14 + 26j, 12, 28), Color.RED)
    canvas.draw_shape(build_box(12j, 54, 11, 5), Color.RED)
    canvas.draw_shape(build_ellipse(-60j, 7), Color.LIME)
    canvas.draw_shape(build_arc(-32j, 25, 180, 360), Color.PINE)
    canvas.draw_shape(build_box(-31j, 56, 9, 4), Color.LIME)
    draw_face(canvas, time, -11j, 1.1)
