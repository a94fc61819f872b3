"""Change events. They carry identifiers only; the app refetches what changed."""

from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import func, select

from pinpost.runtime import Context
from pinpost.schemas import Schema

EVENT_CHANNEL = "pinpost_events"


class EventType(StrEnum):
    DROP_CHANGED = auto()
    REPLY_CREATED = auto()
    WALLET_CHANGED = auto()
    PROFILE_CHANGED = auto()
    # One or more of the user's sessions ended, so each of their sockets must authenticate again.
    SESSION_REVOKED = auto()


class Event(Schema):
    user_id: UUID
    type: EventType
    drop_id: UUID | None


async def publish_event(
    context: Context, user_id: UUID, event_type: EventType, drop_id: UUID | None = None
) -> None:
    """Queue an event for `user_id`. PostgreSQL delivers it to every worker at the commit."""
    event = Event(user_id=user_id, type=event_type, drop_id=drop_id)
    payload = event.model_dump_json(by_alias=True)
    await context.session.execute(select(func.pg_notify(EVENT_CHANNEL, payload)))
