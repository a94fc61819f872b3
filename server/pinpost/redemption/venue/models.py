from dataclasses import dataclass
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from pinpost.database import Base
from pinpost.drops.models import Drop


@dataclass(frozen=True)
class BillSplit:
    gift_cents: int
    bill_cents: int

    @property
    def covered_cents(self) -> int:
        """The part of the gift that the venue receives."""
        return min(self.gift_cents, self.bill_cents)

    @property
    def remainder_cents(self) -> int:
        """The part of the gift that goes to the recipient's wallet."""
        return self.gift_cents - self.covered_cents

    @property
    def due_cents(self) -> int:
        """The part of the bill that the recipient pays at the venue."""
        return self.bill_cents - self.covered_cents


class VenueKey(Base):
    __tablename__ = "venue_keys"

    key_hash: Mapped[str] = mapped_column(primary_key=True)
    place_id: Mapped[str] = mapped_column(ForeignKey("places.id"), unique=True)
    created_at: Mapped[datetime]


class VenueSession(Base):
    __tablename__ = "venue_sessions"

    token_hash: Mapped[str] = mapped_column(primary_key=True)
    # Deleting a key ends every session that was started with it.
    key_hash: Mapped[str] = mapped_column(
        ForeignKey("venue_keys.key_hash", ondelete="CASCADE"), index=True
    )
    expires_at: Mapped[datetime]


class VenueRedemption(Base):
    """A bill that venue staff confirmed. The ledger holds the resulting transactions."""

    __tablename__ = "venue_redemptions"
    __table_args__ = (Index(None, "place_id", "created_at", "id"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # Generated with the form, so that a repeated submit differs from a second use of the code.
    submission_id: Mapped[UUID]
    place_id: Mapped[str] = mapped_column(ForeignKey("places.id"))
    drop_id: Mapped[UUID] = mapped_column(ForeignKey("drops.id"), unique=True)
    gift_cents: Mapped[int]
    bill_cents: Mapped[int]
    created_at: Mapped[datetime]

    drop: Mapped[Drop] = relationship(lazy="raise")

    @property
    def split(self) -> BillSplit:
        return BillSplit(self.gift_cents, self.bill_cents)
