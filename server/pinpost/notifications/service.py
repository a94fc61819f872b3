"""Queues messages. Preferences and blocks are applied later, when the outbox sends them."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import exists, select

from pinpost.drops.models import Drop
from pinpost.notifications.models import MessageStatus, NotificationEvent, OutboxMessage
from pinpost.runtime import Context
from pinpost.users.models import User

REPLY_BATCH_DELAY = timedelta(minutes=5)


async def enqueue_notification(
    context: Context, user_id: UUID, drop: Drop, event: NotificationEvent
) -> None:
    """Queue a message to each address of `user_id`, a participant of the locked `drop`."""
    user = await context.session.get_one(User, user_id)
    for address in user.addresses:
        if not await _has_pending_message(context, drop, event, address):
            enqueue_message(context, drop, event, address, user_id)


def enqueue_message(
    context: Context,
    drop: Drop,
    event: NotificationEvent,
    address: str,
    user_id: UUID | None = None,
) -> None:
    delay = REPLY_BATCH_DELAY if event is NotificationEvent.REPLY else timedelta()
    context.session.add(
        OutboxMessage(
            drop_id=drop.id,
            user_id=user_id,
            event=event,
            address=address,
            next_attempt_at=context.now + delay,
            created_at=context.now,
        )
    )


async def _has_pending_message(
    context: Context, drop: Drop, event: NotificationEvent, address: str
) -> bool:
    is_pending = exists().where(
        OutboxMessage.drop_id == drop.id,
        OutboxMessage.event == event,
        OutboxMessage.address == address,
        OutboxMessage.status == MessageStatus.PENDING,
    )
    return bool(await context.session.scalar(select(is_pending)))
