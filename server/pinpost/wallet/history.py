"""A user's transactions, each with what that user may see of its Drop or transfer."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.orm import joinedload, selectinload

from pinpost.drops.models import Drop, DropStatus
from pinpost.pagination import ItemList, PageRequest, fetch_page
from pinpost.places.models import PlaceCategory
from pinpost.runtime import Context
from pinpost.wallet.models import TransactionType, WalletTransaction
from pinpost.wallet.schemas import RefundReason, TransactionGift, TransactionPublic
from pinpost.wallet.transfers.models import Transfer
from pinpost.wallet.transfers.schemas import TransferPublic


async def list_transactions(
    context: Context,
    user_id: UUID,
    page_request: PageRequest,
    *,
    types: Sequence[TransactionType] | None,
    month: str | None,
) -> ItemList[TransactionPublic]:
    """List newest first. As on a statement, a settled transaction is in its settlement month."""
    statement = _select_transactions(user_id)
    if types:
        statement = statement.where(WalletTransaction.type.in_(types))
    if month:
        effective_at = func.coalesce(WalletTransaction.settled_at, WalletTransaction.created_at)
        statement = statement.where(func.to_char(effective_at, "YYYY-MM") == month)
    return await fetch_page(
        context.session,
        statement,
        page_request,
        sort_columns=(WalletTransaction.created_at, WalletTransaction.id),
        build_item=_build_transaction,
    )


async def list_settled_transactions(
    context: Context, user_id: UUID, *, start_time: datetime, end_time: datetime
) -> list[TransactionPublic]:
    """List in order of settlement, from `start_time` up to but excluding `end_time`."""
    statement = (
        _select_transactions(user_id)
        .where(WalletTransaction.settled_at >= start_time, WalletTransaction.settled_at < end_time)
        .order_by(WalletTransaction.sequence_number)
    )
    return [_build_transaction(row) for row in await context.session.scalars(statement)]


def _select_transactions(user_id: UUID) -> Select[WalletTransaction]:
    return (
        select(WalletTransaction)
        .where(WalletTransaction.user_id == user_id)
        .options(
            selectinload(WalletTransaction.drop).options(
                joinedload(Drop.sender), joinedload(Drop.place), joinedload(Drop.moved_place)
            ),
            selectinload(WalletTransaction.transfer).joinedload(Transfer.bank_link),
        )
    )


def _build_transaction(transaction: WalletTransaction) -> TransactionPublic:
    drop, transfer = transaction.drop, transaction.transfer
    return TransactionPublic(
        id=transaction.id,
        type=transaction.type,
        status=transaction.status,
        amount_cents=transaction.amount_cents,
        ref=transaction.ref,
        created_at=transaction.created_at,
        settled_at=transaction.settled_at,
        drop_id=transaction.drop_id,
        gift=_build_gift(transaction, drop) if drop else None,
        transfer=TransferPublic.model_validate(transfer) if transfer else None,
    )


def _build_gift(transaction: WalletTransaction, drop: Drop) -> TransactionGift:
    if transaction.user_id == drop.sender_id:
        # Only what the sender entered: not the recipient's account name or moved place.
        counterparty_name = drop.recipient_name or drop.recipient_phone or drop.recipient_email
        place = drop.place
    else:
        counterparty_name = drop.sender.display_name or None
        place = drop.moved_place or drop.place
    is_donation = place is not None and place.category is PlaceCategory.CHARITY
    is_refund = transaction.type is TransactionType.GIFT_REFUND
    return TransactionGift(
        counterparty_name=counterparty_name,
        place_name=place.name if place else None,
        is_donation=is_donation,
        refund_reason=_get_refund_reason(drop) if is_refund else None,
    )


def _get_refund_reason(drop: Drop) -> RefundReason:
    if drop.status is DropStatus.CANCELLED:
        return RefundReason.CANCELLED
    if drop.redeemed_at:
        return RefundReason.DONATION_UNPAID
    if drop.refunded_at and drop.expires_at and drop.refunded_at < drop.expires_at:
        return RefundReason.ENDED_EARLY
    return RefundReason.EXPIRED
