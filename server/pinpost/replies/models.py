from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from pinpost.database import Base
from pinpost.media.models import Media


class ReplyKind(StrEnum):
    TEXT = auto()
    AUDIO = auto()
    VIDEO = auto()


class Reply(Base):
    __tablename__ = "replies"
    __table_args__ = (
        CheckConstraint("num_nonnulls(text, media_id) = 1", name="text_or_media"),
        Index(None, "drop_id", "created_at", "id"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    drop_id: Mapped[UUID] = mapped_column(ForeignKey("drops.id", ondelete="CASCADE"))
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    kind: Mapped[ReplyKind]
    text: Mapped[str | None]
    media_id: Mapped[UUID | None] = mapped_column(ForeignKey("media.id"), index=True)
    created_at: Mapped[datetime]

    media: Mapped[Media | None] = relationship(lazy="raise")
