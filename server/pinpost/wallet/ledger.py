"""Balances and the posting of settled transactions.

Row locks are taken in one order: Drop, user, place, transfer. A debit requires its owner's lock.
"""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import func, select

from pinpost.errors import NotFoundError
from pinpost.places.models import Place
from pinpost.realtime.events import EventType, publish_event
from pinpost.runtime import Context
from pinpost.users.models import User
from pinpost.wallet.errors import InsufficientBalanceError, NegativeBalanceError
from pinpost.wallet.models import TransactionStatus, TransactionType, WalletTransaction


@dataclass(frozen=True, kw_only=True)
class Owner:
    """The user or the place that a transaction belongs to. Exactly one field is set."""

    user_id: UUID | None = None
    place_id: str | None = None

    def __str__(self) -> str:
        return f"user_id={self.user_id}" if self.user_id else f"place_id={self.place_id}"


async def lock_owner(context: Context, owner: Owner) -> None:
    """Lock the owner's row. FOR NO KEY UPDATE leaves foreign key checks unblocked."""
    id_column = User.id if owner.user_id else Place.id
    statement = select(id_column).where(id_column == (owner.user_id or owner.place_id))
    if await context.session.scalar(statement.with_for_update(key_share=True)) is None:
        raise NotFoundError(f"{owner} does not exist")


async def get_balance_cents(context: Context, owner: Owner) -> int:
    statement = select(func.sum(WalletTransaction.amount_cents)).where(
        WalletTransaction.user_id == owner.user_id
        if owner.user_id
        else WalletTransaction.place_id == owner.place_id,
        WalletTransaction.status == TransactionStatus.SETTLED,
    )
    return await context.session.scalar(statement) or 0


async def require_balance(context: Context, owner: Owner, amount_cents: int) -> None:
    """Raise unless `owner`, whose row the caller has locked, can spend `amount_cents`."""
    balance_cents = await get_balance_cents(context, owner)
    if balance_cents < 0:
        raise NegativeBalanceError(
            f"balance_cents={balance_cents} is negative", balance_cents=balance_cents
        )
    if amount_cents > balance_cents:
        raise InsufficientBalanceError(
            f"amount_cents={amount_cents} exceeds balance_cents={balance_cents}",
            balance_cents=balance_cents,
        )


async def post_transaction(
    context: Context,
    owner: Owner,
    transaction_type: TransactionType,
    amount_cents: int,
    *,
    ref: str,
    drop_id: UUID | None = None,
    transfer_id: UUID | None = None,
) -> WalletTransaction:
    transaction = WalletTransaction(
        user_id=owner.user_id,
        place_id=owner.place_id,
        drop_id=drop_id,
        transfer_id=transfer_id,
        type=transaction_type,
        amount_cents=amount_cents,
        status=TransactionStatus.SETTLED,
        ref=ref,
        created_at=context.now,
        settled_at=context.now,
    )
    context.session.add(transaction)
    await context.session.flush()
    await publish_wallet_change(context, owner)
    return transaction


async def publish_wallet_change(context: Context, owner: Owner) -> None:
    if owner.user_id:
        await publish_event(context, owner.user_id, EventType.WALLET_CHANGED)
