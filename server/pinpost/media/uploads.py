"""Resumable uploads.

The offset is the size of the upload file, and that file's lock admits one writer, so a request
holds no database connection while it streams or converts.
"""

from collections.abc import AsyncIterable, AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import asdict
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, update
from sqlalchemy.dialects.postgresql import insert

from pinpost.errors import ConflictError, InvalidRequestError, NotFoundError
from pinpost.media.chunks import ContentRange
from pinpost.media.cleanup import enqueue_file_deletions
from pinpost.media.conversion.pipeline import convert_upload
from pinpost.media.errors import (
    CONTENT_ERRORS_BY_CODE,
    ContentRejectedError,
    UploadInProgressError,
    UploadOffsetMismatchError,
)
from pinpost.media.models import Media, UploadState
from pinpost.media.quota import check_upload_size
from pinpost.media.schemas import UploadCreate, UploadStatus
from pinpost.providers.storage import FileLockedError
from pinpost.runtime import Context, Runtime
from pinpost.users.service import lock_active_user


async def create_upload(runtime: Runtime, owner_id: UUID, upload: UploadCreate) -> UploadStatus:
    """Start an upload, or report on an existing one. Repeats an interrupted finalization."""
    async with runtime.begin_transaction() as context:
        await _insert_media_if_missing(context, owner_id, upload)
    media = await _touch_media(runtime, upload.id, Media.owner_id == owner_id)
    if (media.kind, media.bytes) != (upload.kind, upload.bytes):
        raise ConflictError(f"media_id={media.id} has kind={media.kind} and bytes={media.bytes}")

    status = await _get_status(runtime, media)
    if not _needs_finalization(media, status):
        return status
    async with _lock_upload(runtime, media) as media:
        return await _finalize_if_complete(runtime, media)


async def upload_chunk(
    runtime: Runtime,
    owner_id: UUID,
    media_id: UUID,
    content_range: ContentRange,
    body: AsyncIterable[bytes],
) -> UploadStatus:
    """Append `body`. The request that stores the last byte also validates and converts."""
    media = await _touch_media(runtime, media_id, Media.owner_id == owner_id)
    if content_range.total != media.bytes:
        raise InvalidRequestError(f"Content-Range total must equal bytes={media.bytes}")

    async with _lock_upload(runtime, media) as media:
        status = await _get_status(runtime, media)
        if status.upload_state is UploadState.DONE:
            return status
        if content_range.start != status.offset:
            raise UploadOffsetMismatchError(
                f"Content-Range must start at offset={status.offset}", offset=status.offset
            )
        await runtime.providers.media_storage.append_chunks(media.upload_key, body)
        return await _finalize_if_complete(runtime, media)


async def _insert_media_if_missing(context: Context, owner_id: UUID, upload: UploadCreate) -> None:
    await lock_active_user(context, owner_id)
    if await context.session.get(Media, upload.id):
        return
    await check_upload_size(context, owner_id, upload)
    await context.session.execute(
        insert(Media)
        .values(
            **upload.model_dump(),
            owner_id=owner_id,
            storage_key=uuid4().hex,
            upload_state=UploadState.UPLOADING,
            created_at=context.now,
            last_used_at=context.now,
        )
        .on_conflict_do_nothing()
    )


@asynccontextmanager
async def _lock_upload(runtime: Runtime, media: Media) -> AsyncIterator[Media]:
    """Become the upload's only writer, and yield `media` as the previous writer left it."""
    storage = runtime.providers.media_storage
    try:
        async with storage.lock_file(media.upload_key):
            media = await _touch_media(runtime, media.id, Media.storage_key == media.storage_key)
            if media.upload_state is not UploadState.UPLOADING:
                # Taking the lock may have recreated the file.
                await storage.delete_file(media.upload_key)
            yield media
    except FileLockedError:
        raise UploadInProgressError(
            f"another request is writing media_id={media.id}",
            offset=await storage.get_size(media.upload_key),
        ) from None
    except NotFoundError:
        # The row was deleted during this request, which may have written files after the cleanup.
        for key in media.file_keys:
            await storage.delete_file(key)
        raise


async def _finalize_if_complete(runtime: Runtime, media: Media) -> UploadStatus:
    """Convert a complete upload. Its file outlives the commit, so a retry can start over."""
    status = await _get_status(runtime, media)
    if not _needs_finalization(media, status):
        return status
    try:
        properties = await convert_upload(runtime.providers.media_storage, media)
        values = {"upload_state": UploadState.DONE, **asdict(properties)}
    except ContentRejectedError as error:
        values = {"upload_state": UploadState.FAILED, "failure_code": error.code}

    async with runtime.begin_transaction() as context:
        is_same_upload = Media.storage_key == media.storage_key
        media = await _update_media(context, media.id, is_same_upload, **values)
        await enqueue_file_deletions(context, [media.upload_key])
    return await _get_status(runtime, media)


def _needs_finalization(media: Media, status: UploadStatus) -> bool:
    return status.upload_state is UploadState.UPLOADING and status.offset == media.bytes


async def _get_status(runtime: Runtime, media: Media) -> UploadStatus:
    """Return the upload's progress, or raise the error that rejected its content."""
    if media.failure_code:
        raise CONTENT_ERRORS_BY_CODE[media.failure_code](media.kind)
    if media.upload_state is UploadState.DONE:
        return UploadStatus(offset=media.bytes, upload_state=UploadState.DONE)
    offset = await runtime.providers.media_storage.get_size(media.upload_key)
    return UploadStatus(offset=offset, upload_state=media.upload_state)


async def _touch_media(runtime: Runtime, media_id: UUID, row_filter: ColumnElement[bool]) -> Media:
    """Return the current row, and restart its retention period."""
    async with runtime.begin_transaction() as context:
        return await _update_media(context, media_id, row_filter, last_used_at=context.now)


async def _update_media(
    context: Context, media_id: UUID, row_filter: ColumnElement[bool], **values: object
) -> Media:
    media = await context.session.scalar(
        update(Media).where(Media.id == media_id, row_filter).values(values).returning(Media)
    )
    if media is None:
        raise NotFoundError(f"media_id={media_id} does not exist")
    return media
