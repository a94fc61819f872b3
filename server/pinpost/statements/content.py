"""The text and figures of one statement."""

from dataclasses import dataclass
from datetime import date, datetime, timedelta
from uuid import UUID

from pinpost.pagination import PageRequest, decode_cursor
from pinpost.runtime import Context
from pinpost.statements.months import Month
from pinpost.statements.schemas import StatementSummary
from pinpost.statements.wording import format_detail, format_title
from pinpost.users.models import User
from pinpost.wallet.history import list_transactions
from pinpost.wallet.schemas import TransactionPublic

QUERY_PAGE_SIZE = 1_000


@dataclass(frozen=True)
class StatementRow:
    day: date
    title: str
    balance_cents: int
    # None in the rows of the opening and the closing balance.
    amount_cents: int | None = None
    detail: str = ""


@dataclass(frozen=True)
class StatementContent:
    holder_name: str
    is_partial: bool
    # The opening balance, each transaction, and the closing balance.
    rows: list[StatementRow]


async def load_statement_content(
    context: Context, user: User, summary: StatementSummary
) -> StatementContent:
    month = Month.from_string(summary.month)
    balance_cents = summary.opening_balance_cents
    rows = [StatementRow(month.start_time.date(), "Opening balance", balance_cents)]

    for settled_at, transaction in await _list_settlements(context, user.id, month):
        balance_cents += transaction.amount_cents
        rows.append(
            StatementRow(
                day=settled_at.date(),
                title=format_title(transaction),
                balance_cents=balance_cents,
                amount_cents=transaction.amount_cents,
                detail=format_detail(transaction),
            )
        )

    if summary.is_partial:
        rows.append(StatementRow(context.now.date(), "Balance so far", balance_cents))
    else:
        last_day = month.end_time.date() - timedelta(days=1)
        rows.append(StatementRow(last_day, "Closing balance", balance_cents))
    return StatementContent(user.display_name, summary.is_partial, rows)


async def _list_settlements(
    context: Context, user_id: UUID, month: Month
) -> list[tuple[datetime, TransactionPublic]]:
    """Return the month's settled transactions with their settlement times, oldest first."""
    settlements: list[tuple[datetime, TransactionPublic]] = []
    page_request = PageRequest(limit=QUERY_PAGE_SIZE)
    while True:
        page = await list_transactions(context, user_id, page_request, types=None, month=str(month))
        settlements += [(item.settled_at, item) for item in page.items if item.settled_at]
        if page.next_cursor is None:
            return sorted(settlements, key=_get_sort_key)
        page_request = PageRequest(decode_cursor(page.next_cursor), QUERY_PAGE_SIZE)


def _get_sort_key(settlement: tuple[datetime, TransactionPublic]) -> tuple[datetime, int]:
    # At equal times credits come first, so that the running balance shows no false overdraft.
    settled_at, transaction = settlement
    return settled_at, -transaction.amount_cents
