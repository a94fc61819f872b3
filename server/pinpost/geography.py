from math import asin, cos, radians, sin, sqrt

EARTH_RADIUS_METERS = 6_371_000


def compute_distance_meters(lat_1: float, lon_1: float, lat_2: float, lon_2: float) -> float:
    """Return the great-circle distance between two points given in degrees."""
    haversine = (
        sin(radians(lat_2 - lat_1) / 2) ** 2
        + cos(radians(lat_1)) * cos(radians(lat_2)) * sin(radians(lon_2 - lon_1) / 2) ** 2
    )
    # Rounding can make the haversine of antipodal points exceed 1.
    return 2 * EARTH_RADIUS_METERS * asin(sqrt(min(haversine, 1)))
