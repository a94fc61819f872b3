"""Checks of transfers and provider events."""

from datetime import timedelta

from sqlalchemy import Executable, case, select

from pinpost.providers.payments import TransferEventType, TransferKind
from pinpost.runtime import Context
from pinpost.users.models import KycStatus, User
from pinpost.wallet.audit.ledger_checks import sum_amounts
from pinpost.wallet.models import TransactionStatus, WalletTransaction
from pinpost.wallet.transfers.models import (
    FAILED_STATUSES,
    UNFINISHED_STATUSES,
    ProviderEvent,
    Transfer,
    TransferStatus,
)

# An event can precede the retry that saves its transfer's provider identifier.
EVENT_MATCH_TIMEOUT = timedelta(hours=1)
STALLED_ATTEMPT_COUNT = 10

EVENT_COLUMNS = (
    ProviderEvent.id.label("event_id"),
    ProviderEvent.type,
    ProviderEvent.provider_transfer_id,
)


def select_wrong_totals() -> Executable:
    """The owner's settled and pending amounts follow from the transfer's kind and status."""
    is_topup = Transfer.kind == TransferKind.TOPUP
    expected_settled_cents = case(
        (is_topup & (Transfer.status == TransferStatus.COMPLETED), Transfer.amount_cents),
        (~is_topup & Transfer.status.not_in(FAILED_STATUSES), -Transfer.amount_cents),
        else_=0,
    )
    expected_pending_cents = case(
        (is_topup & Transfer.status.in_(UNFINISHED_STATUSES), Transfer.amount_cents), else_=0
    )
    is_owner = (WalletTransaction.user_id == Transfer.user_id) | (
        WalletTransaction.place_id == Transfer.place_id
    )
    settled_cents = sum_amounts(is_owner, WalletTransaction.status == TransactionStatus.SETTLED)
    pending_cents = sum_amounts(is_owner, WalletTransaction.status == TransactionStatus.PENDING)
    other_owner_cents = sum_amounts(is_owner.is_not(True))
    return (
        select(
            Transfer.id.label("transfer_id"),
            Transfer.kind,
            Transfer.status,
            Transfer.amount_cents,
            settled_cents.label("settled_cents"),
            pending_cents.label("pending_cents"),
            other_owner_cents.label("other_owner_cents"),
        )
        .outerjoin(WalletTransaction, WalletTransaction.transfer_id == Transfer.id)
        .group_by(Transfer.id)
        .having(
            (settled_cents != expected_settled_cents)
            | (pending_cents != expected_pending_cents)
            | (other_owner_cents != 0)
        )
    )


def select_unverified_withdrawals() -> Executable:
    """Excludes deleted accounts, whose identity data is erased."""
    return (
        select(Transfer.id.label("transfer_id"), Transfer.user_id, User.kyc_status)
        .join(User, User.id == Transfer.user_id)
        .where(
            Transfer.kind == TransferKind.WITHDRAWAL,
            User.kyc_status != KycStatus.VERIFIED,
            User.deleted_at.is_(None),
        )
    )


def select_stalled_transfers() -> Executable:
    return select(Transfer.id.label("transfer_id"), Transfer.attempt_count).where(
        Transfer.next_attempt_at.is_not(None), Transfer.attempt_count >= STALLED_ATTEMPT_COUNT
    )


def select_unmatched_events(context: Context) -> Executable:
    return select(*EVENT_COLUMNS).where(
        ProviderEvent.processed_at.is_(None),
        ProviderEvent.type != TransferEventType.ADJUSTMENT,
        ProviderEvent.received_at <= context.now - EVENT_MATCH_TIMEOUT,
    )


def select_adjustments() -> Executable:
    return select(*EVENT_COLUMNS).where(
        ProviderEvent.processed_at.is_(None), ProviderEvent.type == TransferEventType.ADJUSTMENT
    )
