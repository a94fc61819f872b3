"""The invite: the one message of a Drop whose status the sender sees."""

from uuid import UUID

from sqlalchemy import ColumnElement, select

from pinpost.config import Settings
from pinpost.drops.models import Drop
from pinpost.notifications.models import (
    InviteStatus,
    MessageStatus,
    NotificationEvent,
    OutboxMessage,
)
from pinpost.notifications.service import enqueue_message, enqueue_notification
from pinpost.runtime import Context


def build_invite_url(settings: Settings, drop_id: UUID) -> str:
    return f"{settings.public_url}/d/{drop_id}"


def build_invite_filter(drop_id: UUID) -> ColumnElement[bool]:
    return (
        (OutboxMessage.drop_id == drop_id)
        & (OutboxMessage.event == NotificationEvent.RECEIVED)
        & OutboxMessage.user_id.is_(None)
    )


async def enqueue_invite(context: Context, drop: Drop) -> None:
    """Queue the invite, and a copy for the recipient's other address if they have one."""
    enqueue_message(context, drop, NotificationEvent.RECEIVED, drop.gift.recipient_address)
    if drop.recipient_user_id:
        await enqueue_notification(
            context, drop.recipient_user_id, drop, NotificationEvent.RECEIVED
        )


async def get_invite_status(context: Context, drop_id: UUID) -> InviteStatus | None:
    """Return the status that the sender sees, or None before delivery.

    An invite is SENT from the start of its first attempt. Otherwise a suppressed invite would be
    recognizable by finishing first while the provider is slow or unavailable.
    """
    invite = await context.session.scalar(select(OutboxMessage).where(build_invite_filter(drop_id)))
    if invite is None:
        return None
    if invite.status is MessageStatus.FAILED:
        return InviteStatus.FAILED
    if invite.attempt_count > 0:
        return InviteStatus.SENT
    # Suppression before the first attempt means that the Drop was cancelled or opened first.
    return InviteStatus.PENDING if invite.status is MessageStatus.PENDING else None
