"""The message that tells a recipient about a Drop."""

from uuid import UUID

from sqlalchemy import select

from pinpost.config import Settings
from pinpost.drops.models import Drop
from pinpost.notifications.models import MessageStatus, NotificationEvent, OutboxMessage
from pinpost.runtime import Context


def build_invite_url(settings: Settings, drop_id: UUID) -> str:
    return f"{settings.public_url}/d/{drop_id}"


async def enqueue_invite(context: Context, drop: Drop) -> None:
    invite_url = build_invite_url(context.settings, drop.id)
    context.session.add(
        OutboxMessage(
            drop_id=drop.id,
            event=NotificationEvent.RECEIVED,
            address=drop.gift.recipient_address,
            text=f"{drop.sender.display_name} sent you a gift on Pinpost. Open it: {invite_url}",
            next_attempt_at=context.now,
            created_at=context.now,
        )
    )


async def get_invite_status(context: Context, drop_id: UUID) -> MessageStatus | None:
    """Return the status of the latest invite for `drop_id`, or None before delivery."""
    return await context.session.scalar(
        select(OutboxMessage.status)
        .where(OutboxMessage.drop_id == drop_id, OutboxMessage.event == NotificationEvent.RECEIVED)
        .order_by(OutboxMessage.created_at.desc())
        .limit(1)
    )
