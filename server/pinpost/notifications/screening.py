"""The rules that decide whether and when a queued message is sent."""

import re
from datetime import timedelta

from pinpost.drops.models import Drop, DropStatus
from pinpost.drops.status import REDEEMABLE_STATUSES
from pinpost.notifications.models import NotificationEvent, OutboxMessage
from pinpost.notifications.preferences import is_muted, is_unsubscribed
from pinpost.rate_limits import RateLimit
from pinpost.runtime import Context
from pinpost.safety.queries import has_blocked
from pinpost.users.service import find_user_by_address

INVITES_PER_RECIPIENT = RateLimit("invites_per_recipient", 5, timedelta(days=1))
INVITES_PER_SENDER = RateLimit("invites_per_sender", 100, timedelta(days=1))
# Counted separately from invites, whose limits would reveal that two addresses share an account.
INVITE_COPIES_PER_RECIPIENT = RateLimit("invite_copies_per_recipient", 5, timedelta(days=1))
REPLY_MESSAGES_PER_THREAD = RateLimit("reply_messages_per_thread", 1, timedelta(hours=1))

# These concern the addressee's own money, which a block leaves usable.
EVENTS_EXEMPT_FROM_BLOCKS = (NotificationEvent.EXPIRING, NotificationEvent.REFUNDED)
SUBADDRESS_TAG = re.compile(r"\+[^@]*(?=@)")


def get_unread_reply_count(message: OutboxMessage, drop: Drop) -> int:
    is_for_sender = message.user_id == drop.sender_id
    return drop.sender_unread_count if is_for_sender else drop.recipient_unread_count


def is_obsolete(message: OutboxMessage, drop: Drop) -> bool:
    match message.event:
        case NotificationEvent.RECEIVED:
            return drop.status is not DropStatus.SENT or drop.sender.suspended_at is not None
        case NotificationEvent.EXPIRING:
            return drop.status not in REDEEMABLE_STATUSES
        case NotificationEvent.REPLY:
            return get_unread_reply_count(message, drop) == 0
        case NotificationEvent.OPENED | NotificationEvent.REFUNDED:
            return False


def build_invite_rate_limits(drop: Drop) -> dict[RateLimit, str]:
    """Return each limit with its key. The keys count the sender's own invites only."""
    mailbox = SUBADDRESS_TAG.sub("", drop.gift.recipient_address)
    return {
        INVITES_PER_SENDER: str(drop.sender_id),
        INVITES_PER_RECIPIENT: f"{drop.sender_id}:{mailbox}",
    }


def build_rate_limits(message: OutboxMessage, drop: Drop) -> dict[RateLimit, str]:
    """Return each limit that `message` counts against, with its key."""
    match message.event:
        case NotificationEvent.RECEIVED if message.is_invite:
            return build_invite_rate_limits(drop)
        case NotificationEvent.RECEIVED:
            return {INVITE_COPIES_PER_RECIPIENT: f"{drop.sender_id}:{message.user_id}"}
        case NotificationEvent.REPLY:
            return {REPLY_MESSAGES_PER_THREAD: f"{drop.id}:{message.address}"}
        case _:
            return {}


async def is_declined(context: Context, message: OutboxMessage, drop: Drop) -> bool:
    """Return whether the addressee unsubscribed, muted, blocked, or gave up the address."""
    if await is_unsubscribed(context, message.address):
        return True
    owner = await find_user_by_address(context, message.address)
    if owner is None:
        return message.user_id is not None
    if message.user_id not in (None, owner.id):
        return True
    if await is_muted(context, owner.id, message.event, message.address):
        return True
    if message.user_id and message.event in EVENTS_EXEMPT_FROM_BLOCKS:
        return False
    other_user_id = drop.recipient_user_id if owner.id == drop.sender_id else drop.sender_id
    return other_user_id is not None and await has_blocked(context, owner.id, other_user_id)
