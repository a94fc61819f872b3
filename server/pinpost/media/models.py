from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ARRAY, ForeignKey, SmallInteger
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
    content_type: Mapped[str]
    storage_key: Mapped[str]
    bytes: Mapped[int]
    upload_state: Mapped[UploadState]
    duration_s: Mapped[int | None]
    width: Mapped[int | None]
    height: Mapped[int | None]
    # Audio only: peak levels from 0 to 100 at equal intervals.
    waveform: Mapped[list[int] | None] = mapped_column(ARRAY(SmallInteger))
    created_at: Mapped[datetime]
