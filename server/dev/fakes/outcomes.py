"""The outcomes that the fake banks and cards produce."""

from datetime import timedelta
from enum import StrEnum, auto

from pinpost.providers.payments import FailureReason, TransferEventType

SETTLEMENT_DELAY = timedelta(days=3)
RETURN_DELAY = timedelta(days=5)


class Outcome(StrEnum):
    SUCCESS = auto()
    PENDING = auto()
    DECLINED = auto()
    RETURNED = auto()
    ABANDONED = auto()


# The events of each outcome, as (delay after the transfer starts, type, failure reason).
OUTCOME_EVENTS: dict[Outcome, list[tuple[timedelta, TransferEventType, FailureReason | None]]] = {
    Outcome.SUCCESS: [(timedelta(), TransferEventType.COMPLETED, None)],
    Outcome.PENDING: [
        (timedelta(), TransferEventType.PENDING, None),
        (SETTLEMENT_DELAY, TransferEventType.COMPLETED, None),
    ],
    Outcome.DECLINED: [(timedelta(), TransferEventType.FAILED, FailureReason.DECLINED)],
    Outcome.RETURNED: [
        (timedelta(), TransferEventType.COMPLETED, None),
        (RETURN_DELAY, TransferEventType.FAILED, FailureReason.ACCOUNT_UNAVAILABLE),
    ],
    Outcome.ABANDONED: [(timedelta(), TransferEventType.FAILED, FailureReason.ABANDONED)],
}

# The last four digits of the fake account that gives each outcome.
ACCOUNT_MASKS = {
    Outcome.SUCCESS: "4821",
    Outcome.PENDING: "3003",
    Outcome.DECLINED: "0002",
    Outcome.RETURNED: "5005",
}
BANK_NAMES = {
    Outcome.SUCCESS: "Harbor Bank",
    Outcome.PENDING: "Maple Credit Union",
    Outcome.DECLINED: "Granite Trust",
    Outcome.RETURNED: "Riverside Savings",
}


def get_account_outcome(account_id: str) -> Outcome:
    """Return the outcome that the last digits of `account_id` select. The default is SUCCESS."""
    outcomes = {mask: outcome for outcome, mask in ACCOUNT_MASKS.items()}
    return outcomes.get(account_id[-4:], Outcome.SUCCESS)
