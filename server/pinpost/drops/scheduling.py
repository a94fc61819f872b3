"""What a sender can change about a scheduled Drop, apart from cancelling it."""

from uuid import UUID

from pinpost.drops.delivery import deliver_drop, validate_delivery_time
from pinpost.drops.events import publish_change_to_participants
from pinpost.drops.models import Drop, DropStatus
from pinpost.drops.queries import lock_drop
from pinpost.drops.schemas import DropRole, RescheduleRequest
from pinpost.drops.status import RECIPIENT_VISIBLE_STATUSES, require_status
from pinpost.runtime import Context


async def reschedule_drop(
    context: Context, sender_id: UUID, drop_id: UUID, request: RescheduleRequest
) -> Drop:
    drop = await lock_drop(context, sender_id, drop_id, DropRole.SENDER)
    require_status(drop, DropStatus.SCHEDULED)
    validate_delivery_time(context, request.deliver_at)
    drop.deliver_at = request.deliver_at
    drop.deliver_time_zone = request.deliver_time_zone
    drop.updated_at = context.now
    await publish_change_to_participants(context, drop)
    return drop


async def deliver_drop_now(context: Context, sender_id: UUID, drop_id: UUID) -> Drop:
    """Deliver a scheduled Drop. The call has no effect on a Drop that is already delivered."""
    drop = await lock_drop(context, sender_id, drop_id, DropRole.SENDER)
    if drop.status in RECIPIENT_VISIBLE_STATUSES:
        return drop
    require_status(drop, DropStatus.SCHEDULED)
    drop.deliver_at = drop.deliver_time_zone = None
    await deliver_drop(context, drop)
    return drop
