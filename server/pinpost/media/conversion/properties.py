"""What conversion measures, and the checks and rounding of those measurements."""

from dataclasses import dataclass

from pinpost.media.errors import MediaTooLongError, MediaTooManyPixelsError
from pinpost.media.limits import DURATION_TOLERANCE_SECONDS, MAX_DURATION_SECONDS, MAX_PIXELS
from pinpost.media.models import MediaKind


@dataclass(frozen=True)
class MediaProperties:
    """Values for the Media columns of the same names."""

    content_type: str
    width: int | None = None
    height: int | None = None
    duration_s: int | None = None
    waveform: list[int] | None = None


def check_pixel_count(kind: MediaKind, width: int, height: int) -> None:
    if width * height > MAX_PIXELS:
        raise MediaTooManyPixelsError(kind)


def check_duration(kind: MediaKind, seconds: float) -> None:
    if seconds > MAX_DURATION_SECONDS[kind] + DURATION_TOLERANCE_SECONDS:
        raise MediaTooLongError(kind)


def fit_size(width: int, height: int, max_side: int, multiple: int = 1) -> tuple[int, int]:
    """Scale down to `max_side`, with each side rounded to a positive multiple of `multiple`."""
    scale = min(1, max_side / max(width, height)) / multiple
    return max(1, round(width * scale)) * multiple, max(1, round(height * scale)) * multiple


def round_duration(seconds: float) -> int:
    return max(1, round(seconds))
