"""Authorization and responses for reading media."""

from pathlib import Path
from uuid import UUID

from fastapi.responses import FileResponse
from sqlalchemy import select

from pinpost.drops.models import Drop
from pinpost.drops.queries import build_visibility_filter
from pinpost.errors import NotFoundError
from pinpost.media.models import Media, UploadState
from pinpost.media.references import build_reference_filter
from pinpost.runtime import Context

DOWNLOAD_HEADERS = {
    "Cache-Control": "private, max-age=31536000, immutable",
    # Keeps a device's HTTP cache from answering for the next account that signs in.
    "Vary": "Authorization",
    "X-Content-Type-Options": "nosniff",
}


class MediaFileResponse(FileResponse):
    # Each chunk is read in a thread, so the default of 64 KiB limits throughput.
    chunk_size = 512 * 1024


def build_file_response(path: Path, content_type: str) -> FileResponse:
    return MediaFileResponse(path, media_type=content_type, headers=DOWNLOAD_HEADERS)


async def get_readable_media(context: Context, user_id: UUID, media_id: UUID) -> Media:
    """Return finished media that `user_id` owns, or that is part of one of their opened Drops."""
    is_shared = build_reference_filter(
        build_visibility_filter(user_id), Drop.opened_at.is_not(None)
    )
    media = await context.session.scalar(
        select(Media).where(
            Media.id == media_id,
            Media.upload_state == UploadState.DONE,
            (Media.owner_id == user_id) | is_shared,
        )
    )
    if media is None:
        raise NotFoundError(f"media_id={media_id} does not exist")
    return media
