"""Distribution of PostgreSQL notifications to the sockets of one worker."""

import asyncio
import logging
from collections import defaultdict
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

import psycopg
from pydantic import ValidationError
from sqlalchemy import make_url

from pinpost.database import CONNECTION_TIMEOUTS
from pinpost.realtime.events import EVENT_CHANNEL, Event

logger = logging.getLogger(__name__)

MAX_QUEUED_EVENTS = 256
RECONNECT_DELAY_SECONDS = 1


class EventsLostError(Exception):
    """The subscriber has missed events, so its client must reconnect and refetch."""


class Subscription:
    """One socket's queue. Adding to it never waits, so a slow client delays no other."""

    def __init__(self) -> None:
        # None marks the position from which events were lost.
        self._queue: asyncio.Queue[Event | None] = asyncio.Queue()
        self._has_lost_events = False

    def add_event(self, event: Event) -> None:
        if self._queue.qsize() < MAX_QUEUED_EVENTS:
            self._queue.put_nowait(event)
        else:
            self.mark_events_lost()

    def mark_events_lost(self) -> None:
        if not self._has_lost_events:
            self._has_lost_events = True
            self._queue.put_nowait(None)

    async def receive_event(self) -> Event:
        event = await self._queue.get()
        if event is None:
            raise EventsLostError
        return event


class EventHub:
    def __init__(self, database_url: str) -> None:
        self._database_url = make_url(database_url).set(drivername="postgresql")
        self._subscriptions: defaultdict[UUID, set[Subscription]] = defaultdict(set)
        self._is_listening = asyncio.Event()

    async def wait_until_listening(self) -> None:
        await self._is_listening.wait()

    @contextmanager
    def subscribe_user(self, user_id: UUID) -> Iterator[Subscription]:
        if not self._is_listening.is_set():
            raise EventsLostError
        subscription = Subscription()
        self._subscriptions[user_id].add(subscription)
        try:
            yield subscription
        finally:
            self._subscriptions[user_id].remove(subscription)
            if not self._subscriptions[user_id]:
                del self._subscriptions[user_id]

    async def run_listener(self) -> None:
        """Listen on a connection outside the pool until cancelled, reconnecting after errors."""
        while True:
            try:
                await self._receive_notifications()
            except psycopg.Error as error:
                logger.warning("Event listener disconnected: %s", type(error).__name__)
            self._is_listening.clear()
            for subscriptions in self._subscriptions.values():
                for subscription in subscriptions:
                    subscription.mark_events_lost()
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _receive_notifications(self) -> None:
        async with await psycopg.AsyncConnection.connect(
            self._database_url.render_as_string(hide_password=False),
            autocommit=True,
            application_name=EVENT_CHANNEL,
            **CONNECTION_TIMEOUTS,
        ) as connection:
            await connection.execute(f"LISTEN {EVENT_CHANNEL}")
            self._is_listening.set()
            async for notification in connection.notifies():
                self._dispatch_event(notification.payload)

    def _dispatch_event(self, payload: str) -> None:
        try:
            event = Event.model_validate_json(payload)
        except ValidationError:
            # During a rolling deployment, a newer worker may publish an unknown event type.
            logger.warning("Ignored a notification that is not a valid Event")
            return
        for subscription in self._subscriptions.get(event.user_id, ()):
            subscription.add_event(event)
