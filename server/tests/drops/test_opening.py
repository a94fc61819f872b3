import asyncio
import re
from datetime import timedelta

from tests.support.clients import read_json
from tests.support.drop_actions import collect_new_messages, post_open
from tests.support.drops import create_opened_drop, create_sent_drop, get_drop, list_drops
from tests.support.published_events import capture_event_types


async def test_open_reveals_the_card(sender, recipient):
    drop = await create_opened_drop(sender, recipient)

    assert drop["pages"][0]["blocks"][0]["text"] == "Happy birthday!"


async def test_open_reveals_a_code_without_look_alike_characters(sender, recipient):
    drop = await create_opened_drop(sender, recipient)

    assert re.fullmatch(r"[A-Z0-9]{8}", drop["redeemCode"])
    assert set(drop["redeemCode"]).isdisjoint("0O1IL")


async def test_open_changes_the_status_in_the_senders_list(sender, recipient):
    await create_opened_drop(sender, recipient)

    assert [drop["status"] for drop in await list_drops(sender, "sender")] == ["opened"]


async def test_get_does_not_open_the_drop(sender, recipient):
    drop = await create_sent_drop(sender, recipient)

    await get_drop(recipient, drop)

    assert (await get_drop(sender, drop))["status"] == "sent"


async def test_repeated_open_changes_nothing(clock, sender, recipient):
    drop = await create_opened_drop(sender, recipient)
    clock.advance_time(timedelta(hours=1))

    assert read_json(await post_open(recipient, drop)) == drop


async def test_open_publishes_an_event_to_the_sender(runtime, sender, recipient):
    drop = await create_sent_drop(sender, recipient)

    async with capture_event_types(runtime, sender) as event_types:
        await post_open(recipient, drop)

    assert event_types == ["drop_changed"]


async def test_concurrent_opens_notify_the_sender_once(runtime, sender, recipient):
    drop = await create_sent_drop(sender, recipient)

    await asyncio.gather(post_open(recipient, drop), post_open(recipient, drop))

    [text] = await collect_new_messages(runtime, sender.phone)
    assert "opened" in text
