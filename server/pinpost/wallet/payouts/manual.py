"""Payments that support staff make outside Pinpost."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, select

from pinpost.errors import ConflictError, InvalidRequestError, NotFoundError
from pinpost.places.models import Place
from pinpost.providers.payments import FailureReason, TransferKind
from pinpost.runtime import Context
from pinpost.users.models import User
from pinpost.wallet.errors import TransferConflictError
from pinpost.wallet.ledger import Owner, lock_owner, require_balance
from pinpost.wallet.models import TransactionStatus, WalletTransaction
from pinpost.wallet.payouts.models import PayoutAccount
from pinpost.wallet.transfers.lifecycle import (
    complete_transfer,
    fail_transfer,
    start_outgoing_transfer,
)
from pinpost.wallet.transfers.models import (
    FAILED_STATUSES,
    Transfer,
    TransferMethod,
    TransferStatus,
)
from pinpost.wallet.transfers.queries import lock_transfer

BALANCE_CENTS = func.sum(WalletTransaction.amount_cents).filter(
    WalletTransaction.status == TransactionStatus.SETTLED
)


async def list_place_balances(
    context: Context,
) -> Sequence[tuple[Place, PayoutAccount | None, int]]:
    """Return each place that is owed money, with its payout account and its balance."""
    result = await context.session.execute(
        select(Place, PayoutAccount, BALANCE_CENTS)
        .join(WalletTransaction, WalletTransaction.place_id == Place.id)
        .outerjoin(PayoutAccount, PayoutAccount.place_id == Place.id)
        .group_by(Place.id, PayoutAccount.place_id)
        .having(BALANCE_CENTS > 0)
        .order_by(BALANCE_CENTS.desc(), Place.id)
    )
    return result.all()


async def list_deleted_account_balances(context: Context) -> Sequence[tuple[UUID, int]]:
    """Return each deleted user whom a later refund or reversal has credited, with the balance."""
    result = await context.session.execute(
        select(User.id, BALANCE_CENTS)
        .join(WalletTransaction, WalletTransaction.user_id == User.id)
        .where(User.deleted_at.is_not(None))
        .group_by(User.id)
        .having(BALANCE_CENTS > 0)
        .order_by(BALANCE_CENTS.desc(), User.id)
    )
    return result.all()


async def list_payout_requests(context: Context) -> Sequence[tuple[Transfer, User, int]]:
    """Return each unpaid manual withdrawal, oldest first, with its user and their balance."""
    result = await context.session.execute(
        select(Transfer, User, BALANCE_CENTS)
        .join(User, User.id == Transfer.user_id)
        .join(WalletTransaction, WalletTransaction.user_id == User.id)
        .where(Transfer.method == TransferMethod.MANUAL, Transfer.status == TransferStatus.PENDING)
        .group_by(Transfer.id, User.id)
        .order_by(Transfer.created_at, Transfer.id)
    )
    return result.all()


async def record_manual_payment(
    context: Context, owner: Owner, amount_cents: int, reference: str
) -> Transfer:
    """Debit a place or a deleted account. An active user must request a payout instead."""
    await lock_owner(context, owner)
    if owner.user_id and not (await context.session.get_one(User, owner.user_id)).deleted_at:
        raise ConflictError(f"{owner} is not deleted; the user must request a payout in the app")
    transfer = Transfer(
        user_id=owner.user_id,
        place_id=owner.place_id,
        kind=TransferKind.WITHDRAWAL if owner.user_id else TransferKind.PLACE_PAYOUT,
        method=TransferMethod.MANUAL,
        amount_cents=amount_cents,
        manual_reference=await _parse_unused_reference(context, reference),
    )
    await start_outgoing_transfer(context, transfer)
    await complete_transfer(context, transfer)
    return transfer


async def complete_payout_request(context: Context, transfer_id: UUID, reference: str) -> Transfer:
    transfer = await _lock_manual_transfer(context, transfer_id)
    if transfer.status is not TransferStatus.PENDING:
        raise ConflictError(f"transfer_id={transfer_id} has status={transfer.status}, not pending")
    if (await context.session.get_one(User, transfer.user_id)).suspended_at:
        raise ConflictError(f"user_id={transfer.user_id} is suspended")
    # Refuses a user whose top-up was returned after the request.
    await require_balance(context, Owner(user_id=transfer.user_id), 0)
    transfer.manual_reference = await _parse_unused_reference(context, reference)
    await complete_transfer(context, transfer)
    return transfer


async def reverse_manual_payment(context: Context, transfer_id: UUID) -> Transfer:
    """Restore the balance of a request that cannot be paid, or of a payment that was returned."""
    transfer = await _lock_manual_transfer(context, transfer_id)
    if transfer.status in FAILED_STATUSES:
        raise ConflictError(f"transfer_id={transfer_id} already has status={transfer.status}")
    await fail_transfer(context, transfer, FailureReason.CANCELLED)
    return transfer


async def _lock_manual_transfer(context: Context, transfer_id: UUID) -> Transfer:
    transfer = await context.session.get(Transfer, transfer_id)
    if transfer is None or transfer.method is not TransferMethod.MANUAL:
        raise NotFoundError(f"transfer_id={transfer_id} is not a manual transfer")
    return await lock_transfer(context, transfer)


async def _parse_unused_reference(context: Context, text: str) -> str:
    """Return the normalized reference. A used one is refused, so a repeated command pays once."""
    reference = " ".join(text.upper().split())
    if not reference:
        raise InvalidRequestError("reference is empty")
    statement = select(Transfer.id).where(Transfer.manual_reference == reference)
    if transfer_id := await context.session.scalar(statement):
        raise TransferConflictError(f"reference={reference!r} is used by transfer_id={transfer_id}")
    return reference
