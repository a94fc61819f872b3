from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, ForeignKey, Text, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from pinpost.database import Base


class UserBlock(Base):
    __tablename__ = "user_blocks"
    __table_args__ = (UniqueConstraint("blocker_id", "user_id"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    blocker_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # The blocked user.
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    # Copied at the time of the block, so that a new display name cannot reach the blocker.
    name: Mapped[str]
    created_at: Mapped[datetime]


class ReportReason(StrEnum):
    SPAM = auto()
    HARASSMENT = auto()
    SCAM = auto()
    INAPPROPRIATE = auto()
    OTHER = auto()


class Report(Base):
    __tablename__ = "reports"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    reporter_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    reported_user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    drop_id: Mapped[UUID] = mapped_column(ForeignKey("drops.id"), index=True)
    # No foreign key: a report outlives the deletion of the reply's author.
    reply_id: Mapped[UUID | None]
    reason: Mapped[ReportReason]
    details: Mapped[str | None]
    # A copy of the reported content: each text, and the storage key of each media file.
    evidence: Mapped[list[str]] = mapped_column(ARRAY(Text))
    created_at: Mapped[datetime]
    resolved_at: Mapped[datetime | None]
    resolution: Mapped[str | None]
