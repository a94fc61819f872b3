"""Whether a donation has reached its charity. Payouts cover a place's credits oldest first."""

from sqlalchemy import exists, func, select
from sqlalchemy.orm import aliased

from pinpost.drops.models import Drop
from pinpost.errors import ConflictError
from pinpost.places.models import PlaceCategory
from pinpost.runtime import Context
from pinpost.wallet.gifts import refund_gift
from pinpost.wallet.ledger import Owner, lock_owner, post_transaction
from pinpost.wallet.models import TransactionType, WalletTransaction
from pinpost.wallet.transfers.models import Transfer, TransferStatus

Refund = aliased(WalletTransaction)

IS_UNREFUNDED_CREDIT = (
    WalletTransaction.type == TransactionType.REDEMPTION_PAYOUT
) & ~exists().where(
    Refund.drop_id == WalletTransaction.drop_id,
    Refund.type == TransactionType.GIFT_REFUND,
    Refund.user_id.is_not(None),
)


async def is_donation_paid(context: Context, drop: Drop) -> bool:
    """Return whether completed payouts cover the donation. False if unopened or refunded."""
    credit = await _find_credit(context, drop)
    if credit is None:
        return False
    covered_cents = await _get_covered_cents(context, credit, TransferStatus.COMPLETED)
    return covered_cents >= credit.amount_cents


async def refund_donation(context: Context, drop: Drop) -> None:
    """Move an unpaid donation from its charity back to its sender.

    The caller has locked `drop`, and records the refund on it.
    """
    charity = Owner(place_id=drop.gift.place.id)
    await lock_owner(context, charity)
    credit = await _find_credit(context, drop)
    if credit is None or drop.gift.place.category is not PlaceCategory.CHARITY:
        raise ConflictError(f"drop_id={drop.id} is not an opened, unrefunded donation")
    statuses = (TransferStatus.PENDING, TransferStatus.COMPLETED)
    if await _get_covered_cents(context, credit, *statuses) > 0:
        raise ConflictError(f"drop_id={drop.id} is part of a pending or completed payout")

    await post_transaction(
        context,
        charity,
        TransactionType.REVERSAL,
        -credit.amount_cents,
        ref=str(drop.id),
        drop_id=drop.id,
    )
    await refund_gift(context, drop.id, drop.sender_id, credit.amount_cents)


async def _find_credit(context: Context, drop: Drop) -> WalletTransaction | None:
    return await context.session.scalar(
        select(WalletTransaction).where(
            WalletTransaction.drop_id == drop.id,
            WalletTransaction.place_id.is_not(None),
            IS_UNREFUNDED_CREDIT,
        )
    )


async def _get_covered_cents(
    context: Context, credit: WalletTransaction, *statuses: TransferStatus
) -> int:
    """Return the place's payouts with one of `statuses`, less its credits before `credit`."""
    payout_cents = select(func.coalesce(func.sum(Transfer.amount_cents), 0)).where(
        Transfer.place_id == credit.place_id, Transfer.status.in_(statuses)
    )
    earlier_cents = select(func.coalesce(func.sum(WalletTransaction.amount_cents), 0)).where(
        WalletTransaction.place_id == credit.place_id,
        WalletTransaction.sequence_number < credit.sequence_number,
        IS_UNREFUNDED_CREDIT,
    )
    statement = select(payout_cents.scalar_subquery() - earlier_cents.scalar_subquery())
    return int((await context.session.scalars(statement)).one())
