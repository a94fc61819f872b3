from uuid import UUID

from pydantic import Field

from pinpost.media.models import MediaKind, UploadState
from pinpost.schemas import RequestSchema, Schema


class MediaPublic(Schema):
    id: UUID
    kind: MediaKind
    content_type: str
    upload_state: UploadState
    duration_s: int | None
    width: int | None
    height: int | None
    waveform: list[int] | None


class UploadCreate(RequestSchema):
    id: UUID
    kind: MediaKind
    content_type: str = Field(max_length=255, description="The server detects the real type.")
    bytes: int = Field(strict=True, ge=1, le=10**15)


class UploadStatus(Schema):
    offset: int = Field(description="The number of bytes stored, where the next chunk starts.")
    upload_state: UploadState
