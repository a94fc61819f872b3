"""Checks that each Drop's transactions match its status and participants."""

from sqlalchemy import Executable, case, func, select

from pinpost.drops.models import Drop, DropStatus
from pinpost.drops.status import TRANSITIONS
from pinpost.places.models import Place, PlaceCategory
from pinpost.wallet.audit.ledger_checks import sum_amounts
from pinpost.wallet.models import TransactionType, WalletTransaction

FINAL_STATUSES = [status for status, targets in TRANSITIONS.items() if not targets]


def select_wrong_totals() -> Executable:
    """A Drop holds its amount from Send, and pays out or refunds all of it at a final status."""
    is_refunded = Drop.refunded_at.is_not(None)
    has_hold = is_refunded | Drop.status.not_in([DropStatus.DRAFT, DropStatus.CANCELLED])
    is_held = has_hold & Drop.status.not_in(FINAL_STATUSES)
    hold_cents = sum_amounts(WalletTransaction.type == TransactionType.GIFT_HOLD)
    refund_cents = sum_amounts(WalletTransaction.type == TransactionType.GIFT_REFUND)
    total_cents = sum_amounts()
    return (
        select(
            Drop.id.label("drop_id"),
            Drop.status,
            Drop.amount_cents,
            hold_cents.label("hold_cents"),
            refund_cents.label("refund_cents"),
            total_cents.label("total_cents"),
        )
        .outerjoin(WalletTransaction, WalletTransaction.drop_id == Drop.id)
        .group_by(Drop.id)
        .having(
            (hold_cents != case((has_hold, -Drop.amount_cents), else_=0))
            | (refund_cents != case((is_refunded, Drop.amount_cents), else_=0))
            | (total_cents != case((is_held, -Drop.amount_cents), else_=0))
        )
    )


def select_wrong_participants() -> Executable:
    """Holds and refunds belong to the sender, and payouts to the place or the recipient."""
    is_sender = WalletTransaction.user_id == Drop.sender_id
    is_recipient = WalletTransaction.user_id == Drop.recipient_user_id
    is_place = WalletTransaction.place_id == Place.id
    is_charity = Place.category == PlaceCategory.CHARITY
    is_payee = Drop.redeemed_at.is_not(None) & (is_place | (is_recipient & ~is_charity))
    is_expected_owner = case(
        (WalletTransaction.type == TransactionType.REDEMPTION_PAYOUT, is_payee),
        (WalletTransaction.type == TransactionType.REVERSAL, is_place & is_charity),
        else_=is_sender,
    )
    return (
        select(
            WalletTransaction.id.label("transaction_id"),
            WalletTransaction.drop_id,
            WalletTransaction.type,
            WalletTransaction.user_id,
            WalletTransaction.place_id,
        )
        .join(WalletTransaction.drop)
        .join(Place, Place.id == func.coalesce(Drop.moved_place_id, Drop.place_id))
        .where(is_expected_owner.is_not(True))
    )
