"""The rolling 24-hour limits."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, func, select

from pinpost.drops.models import Drop, DropStatus
from pinpost.errors import ApiError
from pinpost.runtime import Context
from pinpost.users.models import KycStatus, User
from pinpost.wallet.errors import IdentityRequiredError, TopupLimitExceededError
from pinpost.wallet.models import TransactionStatus, TransactionType, WalletTransaction
from pinpost.wallet.schemas import DailyLimit

LIMIT_WINDOW = timedelta(hours=24)


def build_limit_filter(context: Context) -> ColumnElement[bool]:
    """Match the transactions that count against a limit. Requires an outer join to Drop."""
    is_counted_hold = (WalletTransaction.type == TransactionType.GIFT_HOLD) & (
        Drop.status != DropStatus.CANCELLED
    )
    is_counted_topup = (WalletTransaction.type == TransactionType.TOPUP) & (
        WalletTransaction.status != TransactionStatus.FAILED
    )
    is_recent = WalletTransaction.created_at > context.now - LIMIT_WINDOW
    return is_recent & (is_counted_hold | is_counted_topup)


async def get_send_limit(context: Context, user: User) -> DailyLimit | None:
    """Return None for a verified user, whose sending is unlimited."""
    if user.kyc_status is KycStatus.VERIFIED:
        return None
    limit_cents = context.settings.unverified_daily_limit_cents
    return await _get_limit(context, user.id, TransactionType.GIFT_HOLD, limit_cents)


async def get_topup_limit(context: Context, user: User) -> DailyLimit:
    limit_cents = (
        context.settings.verified_daily_topup_limit_cents
        if user.kyc_status is KycStatus.VERIFIED
        else context.settings.unverified_daily_limit_cents
    )
    return await _get_limit(context, user.id, TransactionType.TOPUP, limit_cents)


async def enforce_send_limit(context: Context, user: User, amount_cents: int) -> None:
    if limit := await get_send_limit(context, user):
        _enforce_limit(limit, amount_cents, IdentityRequiredError)


async def enforce_topup_limit(context: Context, user: User, amount_cents: int) -> None:
    is_verified = user.kyc_status is KycStatus.VERIFIED
    error_class = TopupLimitExceededError if is_verified else IdentityRequiredError
    _enforce_limit(await get_topup_limit(context, user), amount_cents, error_class)


async def _get_limit(
    context: Context, user_id: UUID, transaction_type: TransactionType, limit_cents: int
) -> DailyLimit:
    statement = (
        select(func.sum(WalletTransaction.amount_cents))
        .outerjoin(WalletTransaction.drop)
        .where(
            WalletTransaction.user_id == user_id,
            WalletTransaction.type == transaction_type,
            build_limit_filter(context),
        )
    )
    used_cents = abs(await context.session.scalar(statement) or 0)
    return DailyLimit(limit_cents=limit_cents, remaining_cents=max(limit_cents - used_cents, 0))


def _enforce_limit(limit: DailyLimit, amount_cents: int, error_class: type[ApiError]) -> None:
    if amount_cents > limit.remaining_cents:
        raise error_class(
            f"amount_cents={amount_cents} exceeds the 24-hour limit: {limit}",
            limit_cents=limit.limit_cents,
            remaining_cents=limit.remaining_cents,
        )
