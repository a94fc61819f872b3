from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Header, Request
from fastapi.responses import FileResponse

from pinpost.auth.dependencies import CurrentUser, DetachedUser
from pinpost.dependencies import ContextDependency, RuntimeDependency
from pinpost.errors import NotFoundError
from pinpost.media import uploads
from pinpost.media.chunks import parse_content_range, stream_body
from pinpost.media.conversion.images import THUMBNAIL_CONTENT_TYPE
from pinpost.media.downloads import build_file_response, get_readable_media
from pinpost.media.limits import MAX_BYTES
from pinpost.media.models import MediaKind
from pinpost.media.schemas import UploadCreate, UploadStatus
from pinpost.schemas import describe_binary_body

router = APIRouter(prefix="/media", tags=["media"])

STORED_CONTENT_TYPES = ("image/jpeg", "image/png", "image/gif", "video/mp4", "audio/mp4")


@router.post("")
async def create_upload(
    runtime: RuntimeDependency, user: DetachedUser, body: UploadCreate
) -> UploadStatus:
    """Start an upload. A repeat returns the stored offset, or the error that rejected the file."""
    return await uploads.create_upload(runtime, user.id, body)


@router.put(
    "/{media_id}",
    max_body_size=max(MAX_BYTES.values()),
    openapi_extra={"requestBody": describe_binary_body("application/octet-stream")},
)
async def upload_chunk(
    runtime: RuntimeDependency,
    user: DetachedUser,
    request: Request,
    media_id: UUID,
    content_range: Annotated[str, Header(max_length=64, description="bytes FIRST-LAST/TOTAL")],
) -> UploadStatus:
    """Append bytes at the stored offset. A 409 response has that offset in `details.offset`."""
    chunk_range = parse_content_range(content_range)
    body = stream_body(request, max_bytes=chunk_range.length)
    return await uploads.upload_chunk(runtime, user.id, media_id, chunk_range, body)


# Decorators apply bottom-up, so the paths with an extension, which iOS players need, match first.
@router.head("/{media_id}", include_in_schema=False)
@router.get(
    "/{media_id}",
    response_class=FileResponse,
    responses={status: describe_binary_body(*STORED_CONTENT_TYPES) for status in (200, 206)},
)
@router.api_route("/{media_id}.{extension}", methods=["GET", "HEAD"], include_in_schema=False)
async def download_media(
    runtime: RuntimeDependency, context: ContextDependency, user: CurrentUser, media_id: UUID
) -> FileResponse:
    """Return the file. Supports Range, HEAD, and any file extension after `media_id`."""
    media = await get_readable_media(context, user.id, media_id)
    path = runtime.providers.media_storage.get_path(media.storage_key)
    return build_file_response(path, media.content_type)


@router.get(
    "/{media_id}/thumbnail",
    response_class=FileResponse,
    responses={200: describe_binary_body(THUMBNAIL_CONTENT_TYPE)},
)
async def download_thumbnail(
    runtime: RuntimeDependency, context: ContextDependency, user: CurrentUser, media_id: UUID
) -> FileResponse:
    """Return a still preview of an image or a video."""
    media = await get_readable_media(context, user.id, media_id)
    if media.kind is MediaKind.AUDIO:
        raise NotFoundError("kind=audio has no thumbnail")
    path = runtime.providers.media_storage.get_path(media.thumbnail_key)
    return build_file_response(path, THUMBNAIL_CONTENT_TYPE)
