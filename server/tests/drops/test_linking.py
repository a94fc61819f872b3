import asyncio
from datetime import timedelta

from pinpost.drops.delivery import link_waiting_drops
from tests.support.auth import post_code, request_code
from tests.support.clients import read_json
from tests.support.drop_actions import post_cancel
from tests.support.drops import (
    UNREGISTERED_PHONE,
    create_draft,
    create_sent_drop,
    list_drops,
    post_send,
)
from tests.support.published_events import capture_event_types


async def submit_code(client, phone, code):
    token = read_json(await post_code(client, phone, code))["token"]
    client.headers["Authorization"] = f"Bearer {token}"


async def sign_in(client, providers, phone):
    await submit_code(client, phone, await request_code(client, providers, phone))


async def test_first_sign_in_links_every_waiting_drop(client, providers, sender):
    expected_ids = {(await create_sent_drop(sender))["id"] for _ in range(2)}

    await sign_in(client, providers, UNREGISTERED_PHONE)

    assert {drop["id"] for drop in await list_drops(client, "recipient")} == expected_ids


async def test_sign_in_with_another_number_links_nothing(client, providers, sender):
    await create_sent_drop(sender)

    await sign_in(client, providers, "+12025550143")

    assert await list_drops(client, "recipient") == []


async def test_sign_in_does_not_reveal_a_cancelled_drop(client, providers, sender):
    await post_cancel(sender, await create_sent_drop(sender))

    await sign_in(client, providers, UNREGISTERED_PHONE)

    assert await list_drops(client, "recipient") == []


async def test_sign_in_does_not_reveal_a_scheduled_drop(client, providers, clock, sender):
    await create_sent_drop(sender, deliverAt=(clock.get_time() + timedelta(days=1)).isoformat())

    await sign_in(client, providers, UNREGISTERED_PHONE)

    assert await list_drops(client, "recipient") == []


async def test_drops_sent_during_first_sign_in_are_linked(client, providers, sender):
    drafts = [await create_draft(sender) for _ in range(4)]
    code = await request_code(client, providers, UNREGISTERED_PHONE)

    await asyncio.gather(
        *(post_send(sender, draft) for draft in drafts),
        submit_code(client, UNREGISTERED_PHONE, code),
    )

    assert len(await list_drops(client, "recipient")) == 4


async def test_linking_publishes_an_event_to_the_recipient(runtime, sender, recipient):
    await create_sent_drop(sender)

    async with (
        capture_event_types(runtime, recipient) as event_types,
        runtime.begin_transaction() as context,
    ):
        await link_waiting_drops(context, recipient.user_id, UNREGISTERED_PHONE)

    assert event_types == ["drop_changed"]
