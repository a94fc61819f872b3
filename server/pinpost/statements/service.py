"""Monthly balances, and the storage of closed statements."""

import asyncio
from datetime import timedelta

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert

from pinpost.errors import NotFoundError
from pinpost.runtime import Context, Runtime
from pinpost.statements.content import load_statement_content
from pinpost.statements.models import StatementFile
from pinpost.statements.months import Month
from pinpost.statements.pdf import render_statement
from pinpost.statements.schemas import StatementSummary
from pinpost.users.models import User
from pinpost.users.service import lock_user
from pinpost.wallet.models import TransactionStatus, WalletTransaction

# A request that started before midnight settles in that month, and needs time to commit.
CLOSING_DELAY = timedelta(minutes=5)


async def list_statements(context: Context, user: User) -> list[StatementSummary]:
    """Return the months that have a transaction or a balance, newest first."""
    summaries = await _summarize_months(context, user)
    return [
        summary
        for summary in reversed(summaries.values())
        if summary.transaction_count or summary.opening_balance_cents
    ]


async def get_statement_pdf(runtime: Runtime, user: User, month: Month) -> bytes:
    async with runtime.begin_transaction() as context:
        summary = (await _summarize_months(context, user)).get(month)
        if summary is None:
            raise NotFoundError(f"month={month} precedes the account or has not started")
        file_key = {
            "user_id": user.id,
            "month": summary.month,
            "transaction_count": summary.transaction_count,
        }
        if stored_file := await context.session.get(StatementFile, file_key):
            return stored_file.pdf
        content = await load_statement_content(context, user, summary)

    pdf = await asyncio.to_thread(render_statement, content)
    if summary.is_partial:
        return pdf

    async with runtime.begin_transaction() as context:
        # The account may have been deleted during rendering, and the file holds its names.
        if (await lock_user(context, user.id)).deleted_at:
            return pdf
        await context.session.execute(
            insert(StatementFile).values(**file_key, pdf=pdf).on_conflict_do_nothing()
        )
        # A concurrent request may have stored its file first.
        return (await context.session.get_one(StatementFile, file_key)).pdf


async def _summarize_months(context: Context, user: User) -> dict[Month, StatementSummary]:
    """Return every month from the account's first to the current one, oldest first."""
    month_start = func.date_trunc("month", WalletTransaction.settled_at, "UTC")
    rows = await context.session.execute(
        select(month_start, func.sum(WalletTransaction.amount_cents), func.count())
        .where(
            WalletTransaction.user_id == user.id,
            WalletTransaction.status == TransactionStatus.SETTLED,
        )
        .group_by(month_start)
    )
    totals = {Month.from_time(start): (net_cents, count) for start, net_cents, count in rows}

    summaries = {}
    balance_cents = 0
    month = min([Month.from_time(user.created_at), *totals])
    current_month = Month.from_time(context.now)
    while month <= current_month:
        net_cents, transaction_count = totals.get(month, (0, 0))
        summaries[month] = StatementSummary(
            month=str(month),
            opening_balance_cents=balance_cents,
            closing_balance_cents=balance_cents + net_cents,
            transaction_count=transaction_count,
            is_partial=context.now < month.end_time + CLOSING_DELAY,
        )
        balance_cents += net_cents
        month = month.next_month
    return summaries
