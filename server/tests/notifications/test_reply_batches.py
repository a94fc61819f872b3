from datetime import timedelta

import pytest

from pinpost.scheduler import run_all_jobs
from tests.support.drop_actions import collect_new_messages
from tests.support.drops import create_opened_drop
from tests.support.replies import create_reply


@pytest.fixture
async def drop(runtime, sender, recipient):
    """An opened Drop with one reply that the sender has not read."""
    drop = await create_opened_drop(sender, recipient)
    await run_all_jobs(runtime)
    await create_reply(recipient, drop)
    return drop


async def collect_messages_after(runtime, user, *, minutes):
    runtime.providers.clock.advance_time(timedelta(minutes=minutes))
    return await collect_new_messages(runtime, user.phone)


async def test_replies_within_five_minutes_make_one_message(runtime, sender, recipient, drop):
    await collect_messages_after(runtime, sender, minutes=4)
    await create_reply(recipient, drop)

    [text] = await collect_messages_after(runtime, sender, minutes=1)

    assert "Maya sent you 2 replies" in text


async def test_reply_read_in_the_app_makes_no_message(runtime, sender, drop):
    await sender.post(f"/drops/{drop['id']}/replies/read")

    assert await collect_messages_after(runtime, sender, minutes=5) == []


async def test_next_message_of_a_thread_waits_an_hour(runtime, sender, recipient, drop):
    await collect_messages_after(runtime, sender, minutes=5)
    await create_reply(recipient, drop)

    assert await collect_messages_after(runtime, sender, minutes=59) == []
    assert len(await collect_messages_after(runtime, sender, minutes=1)) == 1


async def test_author_gets_no_message(runtime, recipient, drop):
    assert await collect_messages_after(runtime, recipient, minutes=5) == []
