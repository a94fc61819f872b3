"""Polygons. A point is a complex number, x + yj, and y increases downwards."""

import cmath
import math

SEGMENT_COUNT = 120

Polygon = list[complex]


def list_angles(count: int = SEGMENT_COUNT) -> list[float]:
    return [math.tau * index / count for index in range(count)]


def build_ellipse(center: complex, radius: float, vertical_radius: float | None = None) -> Polygon:
    return [
        center + complex(radius * math.cos(angle), (vertical_radius or radius) * math.sin(angle))
        for angle in list_angles()
    ]


def build_arc(center: complex, radius: float, start_degrees: int, end_degrees: int) -> Polygon:
    """Angles increase clockwise from the positive x axis."""
    return [
        center + cmath.rect(radius, math.radians(degrees))
        for degrees in range(start_degrees, end_degrees + 1, 5)
    ]


def build_box(center: complex, width: float, height: float, radius: float = 3) -> Polygon:
    x, y = width / 2 - radius, height / 2 - radius
    corners = [complex(x, y), complex(-x, y), complex(-x, -y), complex(x, -y)]
    return [
        point
        for index, corner in enumerate(corners)
        for point in build_arc(center + corner, radius, 90 * index, 90 * (index + 1))
    ]


def build_heart(center: complex, radius: float) -> Polygon:
    left_lobe = build_arc(-0.47 - 0.3j, 0.54, 135, 330)
    right_lobe = build_arc(0.47 - 0.3j, 0.54, 210, 405)
    return [center + radius * point for point in [*left_lobe, *right_lobe, 0.9j]]


def build_star(
    center: complex, radius: float, point_count: int = 5, inner_ratio: float = 0.58
) -> Polygon:
    return [
        center + cmath.rect(radius * (inner_ratio if index % 2 else 1), angle - math.pi / 2)
        for index, angle in enumerate(list_angles(2 * point_count))
    ]


def build_teardrop(center: complex, radius: float) -> Polygon:
    """The tip points downwards."""
    return [*build_arc(center, radius, 145, 395), center + 1.74j * radius]
