"""What each message says. The fixed text is GSM-7 and omits the place, which users can name."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from pinpost.drops.models import Drop
from pinpost.notifications.models import NotificationEvent, OutboxMessage
from pinpost.notifications.names import sanitize_name
from pinpost.notifications.screening import get_unread_reply_count


@dataclass(frozen=True)
class Wording:
    headline: str
    detail: str
    link_label: str


def build_wording(message: OutboxMessage, drop: Drop, now: datetime) -> Wording:
    sender_name = "" if drop.sender.deleted_at else sanitize_name(drop.sender.display_name)
    recipient_name = sanitize_name(drop.recipient_name)
    sent_gift = f"Your gift to {recipient_name}" if recipient_name else "Your gift"
    received_gift = f"Your gift from {sender_name}" if sender_name else "Your gift"

    match message.event:
        case NotificationEvent.RECEIVED:
            return Wording(
                f"{sender_name or 'Someone'} sent you a gift",
                "There's a card inside, made just for you. It's free to open.",
                "Open your Drop",
            )
        case NotificationEvent.OPENED:
            return Wording(f"{sent_gift} was opened", "Your card arrived safely.", "See your Drop")
        case NotificationEvent.REPLY:
            author_name = recipient_name if message.user_id == drop.sender_id else sender_name
            reply_count = get_unread_reply_count(message, drop)
            replies = "a reply" if reply_count == 1 else f"{reply_count} replies"
            return Wording(
                f"{author_name or 'Someone'} sent you {replies}",
                "Catch up and write back in the app.",
                "Open the conversation",
            )
        case NotificationEvent.EXPIRING:
            day_count = round(((drop.expires_at or now) - now) / timedelta(days=1))
            deadline = f"in {day_count} days" if day_count > 1 else "very soon"
            return Wording(
                f"{received_gift} expires {deadline}",
                "There's still time to enjoy it.",
                "See your Drop",
            )
        case NotificationEvent.REFUNDED:
            return Wording(
                f"{sent_gift} was refunded",
                "The full amount is back in your wallet.",
                "See your Drop",
            )
