from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import (
    BigInteger,
    CheckConstraint,
    ForeignKey,
    Identity,
    Index,
    UniqueConstraint,
    text,
)
from sqlalchemy.orm import Mapped, mapped_column, relationship

from pinpost.database import Base
from pinpost.drops.models import Drop
from pinpost.wallet.transfers.models import Transfer


class TransactionType(StrEnum):
    TOPUP = auto()
    GIFT_HOLD = auto()
    GIFT_REFUND = auto()
    REDEMPTION_PAYOUT = auto()
    WITHDRAWAL = auto()
    REVERSAL = auto()


class TransactionStatus(StrEnum):
    PENDING = auto()
    SETTLED = auto()
    FAILED = auto()


class WalletTransaction(Base):
    """A ledger entry. A database trigger rejects any change to a settled one."""

    __tablename__ = "wallet_transactions"
    __table_args__ = (
        CheckConstraint("num_nonnulls(user_id, place_id) = 1", name="one_owner"),
        CheckConstraint("(status = 'settled') = (settled_at IS NOT NULL)", name="settled_at"),
        CheckConstraint(
            "CASE WHEN type IN ('gift_hold', 'withdrawal') THEN amount_cents < 0"
            " WHEN type = 'reversal' THEN amount_cents <> 0 ELSE amount_cents > 0 END",
            name="amount_sign",
        ),
        UniqueConstraint("transfer_id", "type"),
        Index(None, "user_id", "created_at", "id"),
        Index(
            "uq_wallet_transactions_user_entry_per_drop",
            "drop_id",
            "type",
            unique=True,
            postgresql_where=text("user_id IS NOT NULL"),
        ),
        Index(
            "uq_wallet_transactions_place_entry_per_drop",
            "drop_id",
            "type",
            unique=True,
            postgresql_where=text("place_id IS NOT NULL"),
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # The order of settlement, which equal timestamps leave undefined.
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    place_id: Mapped[str | None] = mapped_column(ForeignKey("places.id"), index=True)
    drop_id: Mapped[UUID | None] = mapped_column(ForeignKey("drops.id"))
    transfer_id: Mapped[UUID | None] = mapped_column(ForeignKey("transfers.id"))
    type: Mapped[TransactionType]
    amount_cents: Mapped[int]
    status: Mapped[TransactionStatus]
    # The identifier of the cause: a Drop or a transfer.
    ref: Mapped[str]
    created_at: Mapped[datetime]
    settled_at: Mapped[datetime | None]

    drop: Mapped[Drop | None] = relationship(lazy="raise")
    transfer: Mapped[Transfer | None] = relationship(lazy="raise")
