"""Removal of media that nothing references. Rows are deleted first, and files after the commit."""

from collections.abc import Collection, Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.dialects.postgresql import insert

from pinpost.media.models import FileDeletion, Media, UploadState
from pinpost.media.references import build_reference_filter
from pinpost.runtime import Context, Runtime

UNFINISHED_UPLOAD_RETENTION = timedelta(days=2)
# Long, because a draft that has not synced yet may reference the media.
UNREFERENCED_MEDIA_RETENTION = timedelta(days=30)
BATCH_SIZE = 1_000


async def delete_unreferenced_media(
    context: Context, owner_id: UUID, media_ids: Collection[UUID] | None = None
) -> None:
    """Delete the owner's media that no page or reply uses: all of it, or that in `media_ids`."""
    filters = [Media.owner_id == owner_id]
    if media_ids is not None:
        filters.append(Media.id.in_(media_ids))
    await _delete_unreferenced_rows(context, *filters)


async def delete_abandoned_media(runtime: Runtime) -> None:
    async with runtime.begin_transaction() as context:
        is_abandoned_upload = (Media.upload_state != UploadState.DONE) & (
            Media.last_used_at <= context.now - UNFINISHED_UPLOAD_RETENTION
        )
        is_past_retention = Media.last_used_at <= context.now - UNREFERENCED_MEDIA_RETENTION
        await _delete_unreferenced_rows(context, is_abandoned_upload | is_past_retention)


async def enqueue_file_deletions(context: Context, keys: Sequence[str]) -> None:
    if keys:
        await context.session.execute(
            insert(FileDeletion).on_conflict_do_nothing(), [{"key": key} for key in keys]
        )


async def delete_enqueued_files(runtime: Runtime) -> None:
    """Process one batch. Deleting a file is idempotent, so workers need no lease."""
    async with runtime.begin_transaction() as context:
        keys = (await context.session.scalars(select(FileDeletion.key).limit(BATCH_SIZE))).all()
    if not keys:
        return
    for key in keys:
        await runtime.providers.media_storage.delete_file(key)
    async with runtime.begin_transaction() as context:
        await context.session.execute(delete(FileDeletion).where(FileDeletion.key.in_(keys)))


async def _delete_unreferenced_rows(context: Context, *filters: ColumnElement[bool]) -> None:
    is_unreferenced = ~build_reference_filter()
    # A locked row is about to gain a reference; see get_owned_media.
    lock_batch = (
        select(Media.id)
        .where(is_unreferenced, *filters)
        .limit(BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    while media_ids := (await context.session.scalars(lock_batch)).all():
        # The second check sees references that were committed while the locks were being taken.
        deleted_media = await context.session.scalars(
            delete(Media).where(Media.id.in_(media_ids), is_unreferenced).returning(Media)
        )
        await enqueue_file_deletions(
            context, [key for media in deleted_media for key in media.file_keys]
        )
