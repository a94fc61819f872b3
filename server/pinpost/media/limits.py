"""Limits on uploaded media."""

from pinpost.media.models import MediaKind

MEGABYTE = 1_000_000

MAX_BYTES = {
    MediaKind.PHOTO: 25 * MEGABYTE,
    MediaKind.DRAWING: 25 * MEGABYTE,
    MediaKind.GIF: 20 * MEGABYTE,
    MediaKind.VIDEO: 250 * MEGABYTE,
    MediaKind.AUDIO: 20 * MEGABYTE,
}
MAX_PIXELS = 60_000_000
MAX_DURATION_SECONDS = {MediaKind.VIDEO: 60, MediaKind.AUDIO: 120}
# Encoders pad a recording that was stopped exactly at the limit.
DURATION_TOLERANCE_SECONDS = 0.5
# Per user, for media that belongs to neither a sent Drop nor a reply.
UNSENT_MEDIA_QUOTA_BYTES = 2_000 * MEGABYTE
