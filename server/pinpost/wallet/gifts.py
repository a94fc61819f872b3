"""The transactions of a Drop. They sum to zero once the Drop has a final status."""

from uuid import UUID

from pinpost.runtime import Context
from pinpost.users.service import lock_active_user
from pinpost.wallet.ledger import Owner, post_transaction, require_balance
from pinpost.wallet.limits import enforce_send_limit
from pinpost.wallet.models import TransactionType


async def hold_gift(context: Context, drop_id: UUID, sender_id: UUID, amount_cents: int) -> None:
    sender = await lock_active_user(context, sender_id)
    owner = Owner(user_id=sender_id)
    await enforce_send_limit(context, sender, amount_cents)
    await require_balance(context, owner, amount_cents)
    await _post_for_drop(context, drop_id, owner, TransactionType.GIFT_HOLD, -amount_cents)


async def refund_gift(context: Context, drop_id: UUID, sender_id: UUID, amount_cents: int) -> None:
    owner = Owner(user_id=sender_id)
    await _post_for_drop(context, drop_id, owner, TransactionType.GIFT_REFUND, amount_cents)


async def pay_out_gift(context: Context, drop_id: UUID, payee: Owner, amount_cents: int) -> None:
    await _post_for_drop(context, drop_id, payee, TransactionType.REDEMPTION_PAYOUT, amount_cents)


async def _post_for_drop(
    context: Context,
    drop_id: UUID,
    owner: Owner,
    transaction_type: TransactionType,
    amount_cents: int,
) -> None:
    await post_transaction(
        context, owner, transaction_type, amount_cents, ref=str(drop_id), drop_id=drop_id
    )
