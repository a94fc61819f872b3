"""The text and figures of one statement."""

from dataclasses import dataclass
from datetime import date, timedelta

from pinpost.runtime import Context
from pinpost.statements.months import Month
from pinpost.statements.schemas import StatementSummary
from pinpost.statements.wording import format_detail, format_title
from pinpost.users.models import User
from pinpost.wallet.history import list_settled_transactions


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

    transactions = await list_settled_transactions(
        context, user.id, start_time=month.start_time, end_time=month.end_time
    )
    for transaction in transactions:
        assert transaction.settled_at is not None
        balance_cents += transaction.amount_cents
        rows.append(
            StatementRow(
                day=transaction.settled_at.date(),
                title=format_title(transaction),
                balance_cents=balance_cents,
                amount_cents=transaction.amount_cents,
                detail=format_detail(transaction),
            )
        )

    last_day = min(context.now.date(), month.end_time.date() - timedelta(days=1))
    closing_title = "Balance so far" if summary.is_partial else "Closing balance"
    rows.append(StatementRow(last_day, closing_title, balance_cents))
    return StatementContent(user.display_name, summary.is_partial, rows)
