from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from pinpost.database import Base


class NotificationEvent(StrEnum):
    RECEIVED = auto()
    OPENED = auto()
    REPLY = auto()
    EXPIRING = auto()
    REFUNDED = auto()


class MessageStatus(StrEnum):
    PENDING = auto()
    SENT = auto()
    FAILED = auto()


class OutboxMessage(Base):
    __tablename__ = "outbox_messages"
    __table_args__ = (Index(None, "next_attempt_at", postgresql_where="status = 'pending'"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    drop_id: Mapped[UUID] = mapped_column(ForeignKey("drops.id"), index=True)
    event: Mapped[NotificationEvent]
    address: Mapped[str]
    text: Mapped[str]
    status: Mapped[MessageStatus] = mapped_column(default=MessageStatus.PENDING)
    attempt_count: Mapped[int] = mapped_column(default=0)
    # Also the lease: claiming a message moves this past the provider's timeout.
    next_attempt_at: Mapped[datetime]
    created_at: Mapped[datetime]
