"""The people whom a user sent Drops to most recently."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.orm import joinedload

from pinpost.contacts.schemas import RecentRecipient
from pinpost.drops.models import Drop, DropStatus
from pinpost.runtime import Context

MAX_RECENT_RECIPIENT_COUNT = 8
RECIPIENT_ADDRESS = func.coalesce(Drop.recipient_phone, Drop.recipient_email)


def build_sent_filter(sender_id: UUID) -> ColumnElement[bool]:
    """Exclude cancelled Drops as well as drafts, because their address may be a mistake."""
    is_sent = Drop.status.not_in([DropStatus.DRAFT, DropStatus.CANCELLED])
    return (Drop.sender_id == sender_id) & is_sent


async def get_last_sent_times(context: Context, sender_id: UUID) -> dict[str | None, datetime]:
    """Return the time of the latest Drop from `sender_id` to each address."""
    rows = await context.session.execute(
        select(RECIPIENT_ADDRESS, func.max(Drop.updated_at))
        .where(build_sent_filter(sender_id))
        .group_by(RECIPIENT_ADDRESS)
    )
    return dict(rows.all())


async def list_recent_recipients(context: Context, sender_id: UUID) -> list[RecentRecipient]:
    ranked_drops = (
        select(
            Drop.id,
            func.row_number()
            .over(partition_by=RECIPIENT_ADDRESS, order_by=Drop.updated_at.desc())
            .label("rank"),
        )
        .where(build_sent_filter(sender_id))
        .subquery()
    )
    drops = await context.session.scalars(
        select(Drop)
        .options(joinedload(Drop.place))
        .join(ranked_drops, (ranked_drops.c.id == Drop.id) & (ranked_drops.c.rank == 1))
        .order_by(Drop.updated_at.desc(), Drop.id)
        .limit(MAX_RECENT_RECIPIENT_COUNT)
    )
    return [
        RecentRecipient(
            name=drop.recipient_name,
            phone=drop.recipient_phone,
            email=drop.recipient_email,
            # Not `drop.gift.place`: the sender must not learn where the gift was moved to.
            last_place=drop.place,
            last_amount_cents=drop.amount_cents,
            last_sent_at=drop.updated_at,
        )
        for drop in drops
    ]
