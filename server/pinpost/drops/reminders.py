"""The messages that tell a recipient that an unredeemed Drop will expire."""

from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, func, or_

from pinpost.drops.models import Drop
from pinpost.drops.status import REDEEMABLE_STATUSES
from pinpost.notifications.models import NotificationEvent
from pinpost.notifications.service import enqueue_message, enqueue_notification
from pinpost.runtime import Context

REMINDER_LEAD_TIMES = (timedelta(days=30), timedelta(days=7))


def build_reminder_due_filter(now: datetime) -> ColumnElement[bool]:
    """Match the Drops that entered a lead time after their last reminder or their delivery.

    Downtime that spans both lead times therefore results in one reminder.
    """
    last_notified_at = func.coalesce(Drop.reminded_at, Drop.sent_at)
    has_entered_lead_time = or_(
        *(
            (Drop.expires_at <= now + lead_time) & (last_notified_at < Drop.expires_at - lead_time)
            for lead_time in REMINDER_LEAD_TIMES
        )
    )
    return Drop.status.in_(REDEEMABLE_STATUSES) & (Drop.expires_at > now) & has_entered_lead_time


async def remind_recipient(context: Context, drop: Drop) -> None:
    drop.reminded_at = context.now
    event = NotificationEvent.EXPIRING
    if drop.recipient_user_id:
        await enqueue_notification(context, drop.recipient_user_id, drop, event)
    else:
        enqueue_message(context, drop, event, drop.gift.recipient_address)
