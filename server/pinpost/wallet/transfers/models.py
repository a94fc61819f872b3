from datetime import datetime
from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, Index, Numeric
from sqlalchemy.orm import Mapped, mapped_column, relationship

from pinpost.database import Base
from pinpost.providers.payments import FailureReason, TransferEventType, TransferKind
from pinpost.wallet.banks.models import BankLink


class TransferMethod(StrEnum):
    BANK = auto()
    CARD = auto()
    # Paid by support staff outside Pinpost.
    MANUAL = auto()


class TransferStatus(StrEnum):
    # A card top-up whose hosted page has not been paid.
    AWAITING_PAYMENT = auto()
    PENDING = auto()
    COMPLETED = auto()
    FAILED = auto()
    # Failed after it had completed.
    RETURNED = auto()


UNFINISHED_STATUSES = (TransferStatus.AWAITING_PAYMENT, TransferStatus.PENDING)
FAILED_STATUSES = (TransferStatus.FAILED, TransferStatus.RETURNED)


class Transfer(Base):
    """Money entering or leaving Pinpost. Also the outbox row for its provider calls."""

    __tablename__ = "transfers"
    __table_args__ = (
        CheckConstraint("num_nonnulls(user_id, place_id) = 1", name="one_owner"),
        CheckConstraint("amount_cents > 0", name="positive_amount"),
        CheckConstraint(
            "method <> 'bank' OR num_nulls(bank_link_id, legal_name) = 0", name="bank_fields"
        ),
        CheckConstraint(
            "(kind = 'topup' AND method = 'bank') = (consent_text IS NOT NULL)", name="consent"
        ),
        Index(None, "user_id", "created_at"),
        Index(None, "place_id", "created_at", "id"),
        Index(None, "user_id", postgresql_where="status IN ('awaiting_payment', 'pending')"),
        Index(None, "next_attempt_at", postgresql_where="next_attempt_at IS NOT NULL"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    place_id: Mapped[str | None] = mapped_column(ForeignKey("places.id"))
    kind: Mapped[TransferKind]
    method: Mapped[TransferMethod]
    status: Mapped[TransferStatus] = mapped_column(default=TransferStatus.PENDING)
    failure_reason: Mapped[FailureReason | None]
    amount_cents: Mapped[int]

    bank_link_id: Mapped[UUID | None] = mapped_column(ForeignKey("bank_links.id"))
    legal_name: Mapped[str | None]
    # With legal_name and created_at, the proof that the user authorized a bank debit.
    consent_text: Mapped[str | None]
    consent_client_address: Mapped[str | None]
    hosted_url: Mapped[str | None]
    # The identifier of a manual payment at the bank that support staff paid from.
    manual_reference: Mapped[str | None] = mapped_column(unique=True)

    provider_authorization_id: Mapped[str | None]
    provider_transfer_id: Mapped[str | None] = mapped_column(unique=True)
    attempt_count: Mapped[int] = mapped_column(default=0)
    # When the next provider call is due, and the lease of that call. Null if none is needed.
    next_attempt_at: Mapped[datetime | None]

    created_at: Mapped[datetime]
    expected_at: Mapped[datetime | None]
    completed_at: Mapped[datetime | None]

    bank_link: Mapped[BankLink | None] = relationship(lazy="raise")


class ProviderEvent(Base):
    """A stored TransferEvent. The highest `id` is the cursor of the next sync."""

    __tablename__ = "provider_events"
    __table_args__ = (Index(None, "provider_transfer_id", postgresql_where="processed_at IS NULL"),)

    # An unsigned 64-bit integer, which BIGINT cannot hold.
    id: Mapped[Decimal] = mapped_column(Numeric(20, 0), primary_key=True, autoincrement=False)
    provider_transfer_id: Mapped[str]
    type: Mapped[TransferEventType]
    failure_reason: Mapped[FailureReason | None]
    received_at: Mapped[datetime]
    processed_at: Mapped[datetime | None]
