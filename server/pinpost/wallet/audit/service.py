"""The ledger audit. Each check is one statement, so it is consistent on a live database."""

from dataclasses import dataclass

from sqlalchemy import Executable

from pinpost.runtime import Context
from pinpost.wallet.audit import drop_checks, ledger_checks, transfer_checks


@dataclass(frozen=True)
class Violation:
    name: str
    # The offending row, as `column=value` pairs.
    details: str


async def audit_ledger(context: Context) -> list[Violation]:
    violations = []
    for name, statement in _build_checks(context).items():
        for row in (await context.session.execute(statement)).mappings():
            details = " ".join(
                f"{column}={value}" for column, value in row.items() if value is not None
            )
            violations.append(Violation(name, details))
    return violations


def _build_checks(context: Context) -> dict[str, Executable]:
    """Map the name of each violation to the statement that selects its offending rows."""
    return {
        "ledger_unprotected": ledger_checks.select_missing_triggers(),
        "transaction_without_cause": ledger_checks.select_transactions_without_cause(),
        "unsettled_transaction": ledger_checks.select_unsettled_transactions(),
        "backdated_settlement": ledger_checks.select_backdated_settlements(),
        "overdraft": ledger_checks.select_overdrafts(),
        "daily_limit_exceeded": ledger_checks.select_exceeded_limits(context),
        "wrong_drop_totals": drop_checks.select_wrong_totals(),
        "wrong_drop_participant": drop_checks.select_wrong_participants(),
        "wrong_transfer_totals": transfer_checks.select_wrong_totals(),
        "unverified_withdrawal": transfer_checks.select_unverified_withdrawals(),
        "stalled_transfer": transfer_checks.select_stalled_transfers(),
        "unmatched_provider_event": transfer_checks.select_unmatched_events(context),
        "provider_adjustment": transfer_checks.select_adjustments(),
    }
