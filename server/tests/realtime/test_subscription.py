from uuid import uuid4

import pytest

from pinpost.realtime.events import Event, EventType
from pinpost.realtime.hub import MAX_QUEUED_EVENTS, EventsLostError, Subscription


async def test_overflow_is_reported_after_the_queued_events():
    subscription = Subscription()
    event = Event(user_id=uuid4(), type=EventType.WALLET_CHANGED, drop_id=None)
    for _ in range(MAX_QUEUED_EVENTS + 1):
        subscription.add_event(event)

    for _ in range(MAX_QUEUED_EVENTS):
        assert await subscription.receive_event() == event
    with pytest.raises(EventsLostError):
        await subscription.receive_event()
