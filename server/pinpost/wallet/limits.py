"""The rolling 24-hour limits."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, select

from pinpost.drops.models import Drop, DropStatus
from pinpost.errors import ApiError
from pinpost.runtime import Context
from pinpost.users.models import KycStatus, User
from pinpost.wallet.errors import IdentityRequiredError, TopupLimitExceededError
from pinpost.wallet.models import TransactionStatus, TransactionType, WalletTransaction
from pinpost.wallet.schemas import DailyLimit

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


async def get_recently_added_cents(context: Context, user_id: UUID) -> int:
    statement = select(func.sum(WalletTransaction.amount_cents)).where(
        WalletTransaction.user_id == user_id,
        WalletTransaction.type == TransactionType.TOPUP,
        WalletTransaction.created_at > context.now - LIMIT_WINDOW,
        WalletTransaction.status != TransactionStatus.FAILED,
    )
    return await context.session.scalar(statement) or 0


async def get_send_limit(context: Context, user: User) -> DailyLimit | None:
    """Return None for a verified user, whose sending is unlimited."""
    if user.kyc_status is KycStatus.VERIFIED:
        return None
    used_cents = await get_recently_sent_cents(context, user.id)
    return _build_limit(context.settings.unverified_daily_limit_cents, used_cents)


async def get_topup_limit(context: Context, user: User) -> DailyLimit:
    limit_cents = (
        context.settings.verified_daily_topup_limit_cents
        if user.kyc_status is KycStatus.VERIFIED
        else context.settings.unverified_daily_limit_cents
    )
    return _build_limit(limit_cents, await get_recently_added_cents(context, user.id))


async def enforce_send_limit(context: Context, user: User, amount_cents: int) -> None:
    if limit := await get_send_limit(context, user):
        _enforce_limit(limit, amount_cents, IdentityRequiredError)


async def enforce_topup_limit(context: Context, user: User, amount_cents: int) -> None:
    is_verified = user.kyc_status is KycStatus.VERIFIED
    error_class = TopupLimitExceededError if is_verified else IdentityRequiredError
    _enforce_limit(await get_topup_limit(context, user), amount_cents, error_class)


def _build_limit(limit_cents: int, used_cents: int) -> DailyLimit:
    return DailyLimit(limit_cents=limit_cents, remaining_cents=max(limit_cents - used_cents, 0))


def _enforce_limit(limit: DailyLimit, amount_cents: int, error_class: type[ApiError]) -> None:
    if amount_cents > limit.remaining_cents:
        raise error_class(
            f"amount_cents={amount_cents} exceeds the 24-hour limit: {limit}",
            limit_cents=limit.limit_cents,
            remaining_cents=limit.remaining_cents,
        )
