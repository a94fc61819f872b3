"""The Drop state machine. No other module assigns `Drop.status`."""

from pinpost.drops.errors import InvalidDropStatusError
from pinpost.drops.models import Drop, DropStatus

TRANSITIONS: dict[DropStatus, set[DropStatus]] = {
    DropStatus.DRAFT: {DropStatus.SCHEDULED, DropStatus.SENT, DropStatus.CANCELLED},
    DropStatus.SCHEDULED: {DropStatus.SENT, DropStatus.CANCELLED},
    DropStatus.SENT: {
        DropStatus.OPENED,
        DropStatus.REDEEMED,
        DropStatus.EXPIRED,
        DropStatus.CANCELLED,
    },
    DropStatus.OPENED: {DropStatus.REDEEMED, DropStatus.EXPIRED},
    DropStatus.REDEEMED: set(),
    DropStatus.EXPIRED: set(),
    DropStatus.CANCELLED: set(),
}

REDEEMABLE_STATUSES = (DropStatus.SENT, DropStatus.OPENED)
RECIPIENT_VISIBLE_STATUSES = (*REDEEMABLE_STATUSES, DropStatus.REDEEMED, DropStatus.EXPIRED)


def require_status(drop: Drop, *expected_statuses: DropStatus) -> None:
    if drop.status not in expected_statuses:
        raise InvalidDropStatusError(
            f"drop_id={drop.id} has status={drop.status}, not {' or '.join(expected_statuses)}",
            status=drop.status,
        )


def change_status(drop: Drop, new_status: DropStatus) -> None:
    source_statuses = [status for status, targets in TRANSITIONS.items() if new_status in targets]
    require_status(drop, *source_statuses)
    drop.status = new_status


def mark_donation_refunded(drop: Drop) -> None:
    """Apply the one transition out of a final status, which only support staff can cause."""
    require_status(drop, DropStatus.REDEEMED)
    drop.status = DropStatus.EXPIRED
