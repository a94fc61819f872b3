"""Redemption of a code against a bill at a partner venue."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, select

from pinpost.drops.lifecycle import is_due_to_expire, redeem_drop
from pinpost.drops.models import Drop, DropStatus
from pinpost.drops.queries import find_and_lock_drop
from pinpost.drops.redeem_codes import REDEEM_CODE_LENGTH, normalize_code
from pinpost.drops.status import RECIPIENT_VISIBLE_STATUSES
from pinpost.money import parse_amount_cents
from pinpost.rate_limits import RateLimit, check_rate_limit, record_rate_limit_event
from pinpost.redemption.venue.errors import (
    ExpiredCodeError,
    InvalidBillError,
    MalformedCodeError,
    UnknownCodeError,
    UsedCodeError,
)
from pinpost.redemption.venue.models import VenueRedemption
from pinpost.runtime import Context

MAX_BILL_CENTS = 10_000_000
UNKNOWN_CODES_PER_VENUE = RateLimit("unknown_codes_per_venue", 10, timedelta(minutes=10))


def parse_bill_cents(typed_bill: str) -> int:
    try:
        bill_cents = parse_amount_cents(typed_bill)
    except ValueError as error:
        raise InvalidBillError(str(error)) from None
    if not 0 < bill_cents <= MAX_BILL_CENTS:
        raise InvalidBillError(f"bill_cents={bill_cents} is not between 1 and {MAX_BILL_CENTS}")
    return bill_cents


async def get_redeemable_drop(context: Context, place_id: str, typed_code: str) -> Drop:
    drop = await _lock_drop_by_code(context, place_id, typed_code)
    await _require_usable_code(context, drop)
    return drop


async def redeem_code(
    context: Context, place_id: str, typed_code: str, *, bill_cents: int, submission_id: UUID
) -> VenueRedemption:
    """Pay the bill from the gift. Repeating a `submission_id` returns the same redemption."""
    drop = await _lock_drop_by_code(context, place_id, typed_code)
    previous_redemption = await _find_redemption(context, drop)
    if previous_redemption and previous_redemption.submission_id == submission_id:
        return previous_redemption

    await _require_usable_code(context, drop)
    redemption = VenueRedemption(
        submission_id=submission_id,
        place_id=place_id,
        drop=drop,
        gift_cents=drop.gift.amount_cents,
        bill_cents=bill_cents,
        created_at=context.now,
    )
    context.session.add(redemption)
    await redeem_drop(context, drop, place_share_cents=redemption.split.covered_cents)
    return redemption


async def _lock_drop_by_code(context: Context, place_id: str, typed_code: str) -> Drop:
    code = normalize_code(typed_code)
    if len(code) != REDEEM_CODE_LENGTH:
        raise MalformedCodeError(f"code has {len(code)} characters, not {REDEEM_CODE_LENGTH}")

    await check_rate_limit(context, UNKNOWN_CODES_PER_VENUE, place_id)
    drop = await find_and_lock_drop(
        context,
        Drop.redeem_code == code,
        func.coalesce(Drop.moved_place_id, Drop.place_id) == place_id,
        Drop.status.in_(RECIPIENT_VISIBLE_STATUSES),
        Drop.recipient_user_id.is_not(None),
    )
    if drop is None:
        record_rate_limit_event(context, UNKNOWN_CODES_PER_VENUE, place_id)
        # The exception would otherwise roll the event back.
        await context.session.commit()
        raise UnknownCodeError(f"place_id={place_id} has no Drop with this code")
    return drop


async def _require_usable_code(context: Context, drop: Drop) -> None:
    if drop.status is DropStatus.REDEEMED:
        raise UsedCodeError(f"drop_id={drop.id} is redeemed", await _find_redemption(context, drop))
    if drop.status is DropStatus.EXPIRED or is_due_to_expire(context, drop):
        raise ExpiredCodeError(f"drop_id={drop.id} has expired")


async def _find_redemption(context: Context, drop: Drop) -> VenueRedemption | None:
    return await context.session.scalar(select(VenueRedemption).filter_by(drop_id=drop.id))
