"""Size checks that precede an upload."""

from uuid import UUID

from sqlalchemy import func, select

from pinpost.drops.models import Drop, DropStatus
from pinpost.media.errors import MediaQuotaExceededError, MediaTooLargeError
from pinpost.media.limits import MAX_BYTES, UNSENT_MEDIA_QUOTA_BYTES
from pinpost.media.models import Media, UploadState
from pinpost.media.references import build_reference_filter
from pinpost.media.schemas import UploadCreate
from pinpost.runtime import Context


async def check_upload_size(context: Context, owner_id: UUID, upload: UploadCreate) -> None:
    """Raise unless `upload` fits its kind's limit and the quota. The caller locks the owner."""
    max_bytes = MAX_BYTES[upload.kind]
    if upload.bytes > max_bytes:
        raise MediaTooLargeError(
            f"bytes={upload.bytes} exceeds {max_bytes} for kind={upload.kind}", max_bytes=max_bytes
        )
    if await _sum_unsent_bytes(context, owner_id) + upload.bytes > UNSENT_MEDIA_QUOTA_BYTES:
        raise MediaQuotaExceededError(
            f"unsent media would exceed {UNSENT_MEDIA_QUOTA_BYTES} bytes",
            max_bytes=UNSENT_MEDIA_QUOTA_BYTES,
        )


async def _sum_unsent_bytes(context: Context, owner_id: UUID) -> int:
    total_bytes = await context.session.scalar(
        select(func.sum(Media.bytes)).where(
            Media.owner_id == owner_id,
            Media.upload_state != UploadState.FAILED,
            ~build_reference_filter(Drop.status != DropStatus.DRAFT),
        )
    )
    return total_bytes or 0
