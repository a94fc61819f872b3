"""Messages that tell a user about an event on one of their Drops."""

from uuid import UUID

from pinpost.drops.models import Drop
from pinpost.notifications.invites import build_invite_url
from pinpost.notifications.models import NotificationEvent, OutboxMessage
from pinpost.runtime import Context
from pinpost.users.models import User

EVENT_TEXTS = {
    NotificationEvent.OPENED: "Your Pinpost gift was opened.",
    NotificationEvent.REPLY: "You have a new reply on Pinpost.",
    NotificationEvent.EXPIRING: "Your Pinpost gift expires soon.",
    NotificationEvent.REFUNDED: "A gift you sent was refunded to your Pinpost wallet.",
}


async def enqueue_notification(
    context: Context, user_id: UUID, drop: Drop, event: NotificationEvent
) -> None:
    """Queue a message about `event` for `user_id`, who is a participant of `drop`."""
    user = await context.session.get_one(User, user_id)
    if user.phone:
        context.session.add(
            OutboxMessage(
                drop_id=drop.id,
                event=event,
                address=user.phone,
                text=f"{EVENT_TEXTS[event]} {build_invite_url(context.settings, drop.id)}",
                next_attempt_at=context.now,
                created_at=context.now,
            )
        )
