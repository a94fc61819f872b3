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


class Channel(StrEnum):
    SMS = auto()
    EMAIL = auto()


class MessageStatus(StrEnum):
    PENDING = auto()
    SENT = auto()
    FAILED = auto()
    # Not sent, because it was obsolete or its addressee declines it.
    SUPPRESSED = auto()


class InviteStatus(StrEnum):
    PENDING = auto()
    SENT = auto()
    FAILED = auto()


class OutboxMessage(Base):
    """A message to send. Its text is rendered from the Drop at each attempt."""

    __tablename__ = "outbox_messages"
    __table_args__ = (Index(None, "next_attempt_at", postgresql_where="status = 'pending'"),)

    # Also the token in the message's unsubscribe link, so no API response may contain it.
    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    drop_id: Mapped[UUID] = mapped_column(ForeignKey("drops.id"), index=True)
    # Null if `address` is the Drop's recipient address, which need not have an account.
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    event: Mapped[NotificationEvent]
    address: Mapped[str]
    status: Mapped[MessageStatus] = mapped_column(default=MessageStatus.PENDING)
    attempt_count: Mapped[int] = mapped_column(default=0)
    # Also the lease: claiming a message moves this past the provider's timeout.
    next_attempt_at: Mapped[datetime]
    created_at: Mapped[datetime]

    @property
    def is_invite(self) -> bool:
        return self.event is NotificationEvent.RECEIVED and self.user_id is None


class MutedNotification(Base):
    """A preference that a user turned off. Every other one is on."""

    __tablename__ = "muted_notifications"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    event: Mapped[NotificationEvent] = mapped_column(primary_key=True)
    channel: Mapped[Channel] = mapped_column(primary_key=True)


class UnsubscribedAddress(Base):
    __tablename__ = "unsubscribed_addresses"

    address_hash: Mapped[str] = mapped_column(primary_key=True)
