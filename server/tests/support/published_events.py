from contextlib import asynccontextmanager

import psycopg

from pinpost.realtime.events import EVENT_CHANNEL, Event


@asynccontextmanager
async def capture_event_types(runtime, user):
    """Yield a list that, after the block, has the types of the events published for `user`."""
    payloads = []
    event_types = []
    database_url = runtime.settings.database_url
    async with await psycopg.AsyncConnection.connect(database_url, autocommit=True) as connection:
        connection.add_notify_handler(lambda notification: payloads.append(notification.payload))
        await connection.execute(f"LISTEN {EVENT_CHANNEL}")
        yield event_types
        # Notifications arrive in commit order, so this empty one flushes the earlier ones.
        await connection.execute(f"NOTIFY {EVENT_CHANNEL}")
    events = [Event.model_validate_json(payload) for payload in payloads if payload]
    event_types.extend(event.type for event in events if event.user_id == user.user_id)
