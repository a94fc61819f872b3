"""The rolling 24-hour limits."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, select

from pinpost.drops.models import Drop, DropStatus
from pinpost.runtime import Context
from pinpost.users.models import KycStatus, User
from pinpost.wallet.errors import IdentityRequiredError
from pinpost.wallet.models import TransactionType, WalletTransaction

LIMIT_WINDOW = timedelta(hours=24)


async def get_recently_sent_cents(context: Context, user_id: UUID) -> int:
    statement = (
        select(func.sum(-WalletTransaction.amount_cents))
        .join(Drop, Drop.id == WalletTransaction.drop_id)
        .where(
            WalletTransaction.user_id == user_id,
            WalletTransaction.type == TransactionType.GIFT_HOLD,
            WalletTransaction.created_at > context.now - LIMIT_WINDOW,
            Drop.status != DropStatus.CANCELLED,
        )
    )
    return await context.session.scalar(statement) or 0


async def enforce_send_limit(context: Context, user: User, amount_cents: int) -> None:
    if user.kyc_status is KycStatus.VERIFIED:
        return
    limit_cents = context.settings.unverified_daily_limit_cents
    total_cents = await get_recently_sent_cents(context, user.id) + amount_cents
    if total_cents > limit_cents:
        raise IdentityRequiredError(
            f"total_cents={total_cents} in 24 hours exceeds limit_cents={limit_cents}",
            limit_cents=limit_cents,
        )
