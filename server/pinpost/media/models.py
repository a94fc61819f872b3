from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ARRAY, ForeignKey, SmallInteger, func
from sqlalchemy.orm import Mapped, mapped_column

from pinpost.database import Base


class MediaKind(StrEnum):
    PHOTO = auto()
    VIDEO = auto()
    AUDIO = auto()
    DRAWING = auto()
    GIF = auto()


class UploadState(StrEnum):
    LOCAL = auto()
    UPLOADING = auto()
    DONE = auto()
    FAILED = auto()


class Media(Base):
    __tablename__ = "media"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    kind: Mapped[MediaKind]
    # As declared by the client until the upload is done, then that of the stored file.
    content_type: Mapped[str]
    # Random, so that a pending FileDeletion cannot affect a new row with the same `id`.
    storage_key: Mapped[str]
    # The size of the upload. The stored file's size differs after conversion.
    bytes: Mapped[int]
    upload_state: Mapped[UploadState]
    # The error code that rejected the content, if upload_state is failed.
    failure_code: Mapped[str | None]
    duration_s: Mapped[int | None]
    width: Mapped[int | None]
    height: Mapped[int | None]
    # Audio only: peak levels from 0 to 100 at equal intervals.
    waveform: Mapped[list[int] | None] = mapped_column(ARRAY(SmallInteger))
    created_at: Mapped[datetime]
    # The last upload request or removal from a draft. Cleanup counts retention from here.
    last_used_at: Mapped[datetime] = mapped_column(server_default=func.now())

    @property
    def upload_key(self) -> str:
        """The key of the bytes as received, which are never served."""
        return f"{self.storage_key}.upload"

    @property
    def thumbnail_key(self) -> str:
        return f"{self.storage_key}.thumbnail"

    @property
    def file_keys(self) -> list[str]:
        return [self.storage_key, self.upload_key, self.thumbnail_key]


class FileDeletion(Base):
    """An outbox row, so that a file is deleted only after the change that released it commits."""

    __tablename__ = "media_file_deletions"

    key: Mapped[str] = mapped_column(primary_key=True)
