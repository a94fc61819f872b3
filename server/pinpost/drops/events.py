"""Live events about a Drop."""

from pinpost.drops.models import Drop
from pinpost.realtime.events import EventType, publish_event
from pinpost.runtime import Context


async def publish_change_to_recipient(context: Context, drop: Drop) -> None:
    if drop.recipient_user_id:
        await publish_event(context, drop.recipient_user_id, EventType.DROP_CHANGED, drop.id)


async def publish_change_to_participants(context: Context, drop: Drop) -> None:
    await publish_event(context, drop.sender_id, EventType.DROP_CHANGED, drop.id)
    await publish_change_to_recipient(context, drop)
