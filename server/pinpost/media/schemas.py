from uuid import UUID

from pinpost.media.models import MediaKind, UploadState
from pinpost.schemas import Schema


class MediaPublic(Schema):
    id: UUID
    kind: MediaKind
    content_type: str
    upload_state: UploadState
    duration_s: int | None
    width: int | None
    height: int | None
    waveform: list[int] | None
