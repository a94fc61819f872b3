from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, Column, ForeignKey, Index, Table, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from pinpost.database import Base
from pinpost.drops.errors import DropIncompleteError
from pinpost.media.models import Media
from pinpost.places.models import Place, PlaceCategory
from pinpost.users.models import User

# Without bound parameters, so that a prepared statement can use the partial indexes.
IS_UNREAD_BY_SENDER = text("sender_unread_count > 0")
IS_UNREAD_BY_RECIPIENT = text("(recipient_unread_count > 0 OR status = 'sent')")


class DropStatus(StrEnum):
    DRAFT = auto()
    SCHEDULED = auto()
    SENT = auto()
    OPENED = auto()
    REDEEMED = auto()
    EXPIRED = auto()
    CANCELLED = auto()


class PaperColor(StrEnum):
    WHITE = auto()
    YELLOW = auto()
    ORANGE = auto()
    GREEN = auto()
    BLUE = auto()
    INDIGO = auto()
    VIOLET = auto()


@dataclass(frozen=True)
class Gift:
    """The fields that a draft may lack and that every sent Drop has."""

    recipient_address: str
    # Where the gift is redeemed: the place that the recipient moved it to, if any.
    place: Place
    amount_cents: int


# The media that a Drop's blocks reference, for access checks and cleanup.
drop_media = Table(
    "drop_media",
    Base.metadata,
    Column("drop_id", ForeignKey("drops.id", ondelete="CASCADE"), primary_key=True),
    Column("media_id", ForeignKey("media.id"), primary_key=True, index=True),
)


class Page(Base):
    __tablename__ = "pages"

    drop_id: Mapped[UUID] = mapped_column(
        ForeignKey("drops.id", ondelete="CASCADE"), primary_key=True
    )
    index: Mapped[int] = mapped_column(primary_key=True)
    # Unique within a Drop only: a copy of a draft keeps its page identifiers.
    id: Mapped[UUID]
    paper_color: Mapped[PaperColor | None]
    artwork_id: Mapped[str | None]
    blocks: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)


class Drop(Base):
    __tablename__ = "drops"
    __table_args__ = (
        CheckConstraint("num_nonnulls(recipient_phone, recipient_email) <= 1", name="one_address"),
        Index(None, "sender_id", "updated_at", "id"),
        Index(None, "recipient_user_id", "updated_at", "id"),
        Index(None, "sender_id", "status", "updated_at", "id"),
        Index("ix_drops_unread_by_sender", "sender_id", postgresql_where=IS_UNREAD_BY_SENDER),
        Index(
            "ix_drops_unread_by_recipient",
            "recipient_user_id",
            postgresql_where=IS_UNREAD_BY_RECIPIENT,
        ),
        Index(None, "recipient_phone", postgresql_where="recipient_user_id IS NULL"),
        Index(None, "recipient_email", postgresql_where="recipient_user_id IS NULL"),
        Index(None, "deliver_at", postgresql_where="status = 'scheduled'"),
        Index(None, "expires_at", postgresql_where="status IN ('sent', 'opened')"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    status: Mapped[DropStatus] = mapped_column(default=DropStatus.DRAFT)
    revision: Mapped[int] = mapped_column(default=0)
    sender_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # Set at delivery or later, never for a draft or a scheduled Drop.
    recipient_user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    recipient_name: Mapped[str | None]
    recipient_phone: Mapped[str | None]
    recipient_email: Mapped[str | None]
    place_id: Mapped[str | None] = mapped_column(ForeignKey("places.id"))
    moved_place_id: Mapped[str | None] = mapped_column(ForeignKey("places.id"))
    amount_cents: Mapped[int | None]
    currency: Mapped[str] = mapped_column(default="USD")
    redeem_code: Mapped[str | None] = mapped_column(unique=True)
    template_id: Mapped[str | None]
    sender_unread_count: Mapped[int] = mapped_column(default=0)
    recipient_unread_count: Mapped[int] = mapped_column(default=0)

    created_at: Mapped[datetime]
    # The last edit, Send or delivery. The recipient's actions leave it unchanged, because the
    # sender must not learn the time of a redemption.
    updated_at: Mapped[datetime]
    deliver_at: Mapped[datetime | None]
    deliver_time_zone: Mapped[str | None]
    sent_at: Mapped[datetime | None]
    opened_at: Mapped[datetime | None]
    moved_at: Mapped[datetime | None]
    redeemed_at: Mapped[datetime | None]
    refunded_at: Mapped[datetime | None]
    expires_at: Mapped[datetime | None]
    reminded_at: Mapped[datetime | None]

    sender: Mapped[User] = relationship(foreign_keys=[sender_id], lazy="raise")
    place: Mapped[Place | None] = relationship(foreign_keys=[place_id], lazy="raise")
    moved_place: Mapped[Place | None] = relationship(foreign_keys=[moved_place_id], lazy="raise")
    pages: Mapped[list[Page]] = relationship(
        order_by=Page.index, cascade="all, delete-orphan", lazy="raise"
    )
    media: Mapped[list[Media]] = relationship(secondary=drop_media, lazy="raise")

    @property
    def gift(self) -> Gift:
        recipient_address = self.recipient_phone or self.recipient_email
        place = self.moved_place or self.place
        if recipient_address is None or place is None or self.amount_cents is None:
            raise DropIncompleteError(f"drop_id={self.id} lacks a recipient, place or amount")
        return Gift(recipient_address, place, self.amount_cents)

    @property
    def is_donated(self) -> bool:
        is_for_charity = self.place is not None and self.place.category is PlaceCategory.CHARITY
        return is_for_charity and self.status is DropStatus.REDEEMED
