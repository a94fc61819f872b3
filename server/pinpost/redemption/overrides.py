"""What support staff can do with a Drop that its participants cannot."""

from uuid import UUID

from pinpost.drops import lifecycle
from pinpost.drops.models import Drop, DropStatus
from pinpost.drops.queries import find_and_lock_drop, require_drop
from pinpost.drops.status import require_status
from pinpost.runtime import Context


async def release_drop(context: Context, drop_id: UUID) -> Drop:
    """Credit an opened Drop to its recipient, as a check-in does, without a location reading."""
    drop = await _lock_any_drop(context, drop_id)
    require_status(drop, DropStatus.OPENED)
    await lifecycle.redeem_drop(context, drop, place_share_cents=0)
    return drop


async def refund_drop(context: Context, drop_id: UUID) -> Drop:
    """Return an unredeemed gift or an unpaid donation to its sender."""
    drop = await _lock_any_drop(context, drop_id)
    if drop.status is DropStatus.SCHEDULED:
        await lifecycle.cancel_drop(context, drop.sender_id, drop_id)
    elif drop.is_donated:
        await lifecycle.expire_unpaid_donation(context, drop)
    else:
        await lifecycle.expire_drop(context, drop)
    return drop


async def _lock_any_drop(context: Context, drop_id: UUID) -> Drop:
    return require_drop(await find_and_lock_drop(context, Drop.id == drop_id), drop_id)
