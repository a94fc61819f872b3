"""Delivery: the point from which a recipient can see a Drop."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import update

from pinpost.drops.errors import InvalidDeliveryTimeError
from pinpost.drops.events import publish_change_to_participants
from pinpost.drops.models import Drop, DropStatus
from pinpost.drops.status import change_status
from pinpost.notifications.invites import enqueue_invite
from pinpost.realtime.events import EventType, publish_event
from pinpost.runtime import Context
from pinpost.safety.queries import build_block_filter, has_blocked
from pinpost.users.service import find_user_by_address, lock_address

MAX_DELIVERY_DELAY = timedelta(days=366)


async def schedule_drop(context: Context, drop: Drop, deliver_at: datetime) -> None:
    validate_delivery_time(context, deliver_at)
    change_status(drop, DropStatus.SCHEDULED)
    drop.updated_at = context.now
    await publish_change_to_participants(context, drop)


def validate_delivery_time(context: Context, deliver_at: datetime) -> None:
    if not context.now < deliver_at <= context.now + MAX_DELIVERY_DELAY:
        raise InvalidDeliveryTimeError(
            f"deliver_at={deliver_at.isoformat()} is not in the next {MAX_DELIVERY_DELAY.days} days"
        )


async def deliver_drop(context: Context, drop: Drop) -> None:
    change_status(drop, DropStatus.SENT)
    drop.sent_at = drop.updated_at = context.now
    drop.expires_at = context.now + timedelta(days=context.settings.drop_lifetime_days)

    await lock_address(context, drop.gift.recipient_address)
    recipient = await find_user_by_address(context, drop.gift.recipient_address)
    # The sender may have verified the recipient address while the Drop was scheduled.
    if (
        recipient
        and recipient.id != drop.sender_id
        and not await has_blocked(context, recipient.id, drop.sender_id)
    ):
        drop.recipient_user_id = recipient.id

    await enqueue_invite(context, drop)
    await publish_change_to_participants(context, drop)


async def link_waiting_drops(context: Context, user_id: UUID, verified_address: str) -> None:
    """Assign the delivered Drops for `verified_address` that have no recipient to `user_id`."""
    await lock_address(context, verified_address)
    linked_drop_ids = await context.session.scalars(
        update(Drop)
        .where(
            (Drop.recipient_phone == verified_address) | (Drop.recipient_email == verified_address),
            Drop.recipient_user_id.is_(None),
            Drop.status == DropStatus.SENT,
            Drop.sender_id != user_id,
            ~build_block_filter(user_id, Drop.sender_id),
        )
        .values(recipient_user_id=user_id)
        .returning(Drop.id)
    )
    for drop_id in linked_drop_ids:
        await publish_event(context, user_id, EventType.DROP_CHANGED, drop_id)
