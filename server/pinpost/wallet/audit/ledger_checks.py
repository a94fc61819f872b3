"""Checks of single transactions, running balances and daily limits."""

from sqlalchemy import ColumnElement, Executable, case, func, select, text

from pinpost.runtime import Context
from pinpost.users.models import KycStatus, User
from pinpost.wallet.limits import build_limit_filter
from pinpost.wallet.models import TransactionStatus, TransactionType, WalletTransaction

TRANSACTION_COLUMNS = (
    WalletTransaction.id.label("transaction_id"),
    WalletTransaction.user_id,
    WalletTransaction.place_id,
    WalletTransaction.type,
    WalletTransaction.status,
    WalletTransaction.amount_cents,
)


def sum_amounts(*filters: ColumnElement[bool]) -> ColumnElement[int]:
    return func.coalesce(func.sum(WalletTransaction.amount_cents).filter(*filters), 0)


def select_missing_triggers() -> Executable:
    return text("""
        SELECT unnest(ARRAY['protect_settled_transactions', 'prevent_ledger_truncation'])
            AS missing_trigger
        EXCEPT SELECT tgname FROM pg_trigger
        WHERE tgrelid = 'wallet_transactions'::regclass AND tgenabled <> 'D'
    """)


def select_transactions_without_cause() -> Executable:
    has_drop = WalletTransaction.drop_id.is_not(None)
    has_transfer = WalletTransaction.transfer_id.is_not(None)
    transfer_types = [TransactionType.TOPUP, TransactionType.WITHDRAWAL]
    has_cause = case(
        (WalletTransaction.type.in_(transfer_types), has_transfer),
        (WalletTransaction.type == TransactionType.REVERSAL, has_transfer | has_drop),
        else_=has_drop,
    )
    return select(*TRANSACTION_COLUMNS).where(~has_cause)


def select_unsettled_transactions() -> Executable:
    """Only a top-up can be pending or failed."""
    return select(*TRANSACTION_COLUMNS).where(
        WalletTransaction.type != TransactionType.TOPUP,
        WalletTransaction.status != TransactionStatus.SETTLED,
    )


def select_backdated_settlements() -> Executable:
    """A settlement in an earlier month would change a closed statement."""
    return select(*TRANSACTION_COLUMNS, WalletTransaction.settled_at).where(
        WalletTransaction.settled_at < func.date_trunc("month", WalletTransaction.created_at)
    )


def select_overdrafts() -> Executable:
    """Only the reversal of a top-up can make a balance negative."""
    balance_cents = func.sum(WalletTransaction.amount_cents).over(
        partition_by=(WalletTransaction.user_id, WalletTransaction.place_id),
        order_by=WalletTransaction.sequence_number,
    )
    entries = (
        select(*TRANSACTION_COLUMNS, balance_cents.label("balance_cents"))
        .where(WalletTransaction.status == TransactionStatus.SETTLED)
        .subquery()
    )
    is_topup_reversal = (entries.c.type == TransactionType.REVERSAL) & entries.c.place_id.is_(None)
    return select(entries).where(
        entries.c.amount_cents < 0, entries.c.balance_cents < 0, ~is_topup_reversal
    )


def select_exceeded_limits(context: Context) -> Executable:
    """Checks the current 24 hours only, because earlier settings and statuses are not stored."""
    used_cents = func.abs(sum_amounts())
    # Null, and therefore never exceeded, for a verified user's sending.
    limit_cents = case(
        (User.kyc_status != KycStatus.VERIFIED, context.settings.unverified_daily_limit_cents),
        (
            WalletTransaction.type == TransactionType.TOPUP,
            context.settings.verified_daily_topup_limit_cents,
        ),
    )
    return (
        select(User.id.label("user_id"), WalletTransaction.type, used_cents.label("used_cents"))
        .select_from(WalletTransaction)
        .join(User, User.id == WalletTransaction.user_id)
        .outerjoin(WalletTransaction.drop)
        .where(build_limit_filter(context), User.deleted_at.is_(None))
        .group_by(User.id, WalletTransaction.type)
        .having(used_cents > limit_cents)
    )
