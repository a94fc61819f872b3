import asyncio

from tests.support.clients import read_error, read_json
from tests.support.drop_actions import collect_new_messages, post_cancel, post_open
from tests.support.drops import create_draft, create_opened_drop, create_sent_drop, post_send
from tests.support.ledger import get_balance_cents
from tests.support.media import build_media_pages, upload_media
from tests.support.published_events import capture_event_types


async def test_cancel_restores_the_balance(runtime, sender):
    drop = await create_sent_drop(sender)

    assert read_json(await post_cancel(sender, drop))["status"] == "cancelled"
    assert await get_balance_cents(runtime, sender) == 10_000


async def test_concurrent_cancels_refund_once(runtime, sender):
    drop = await create_sent_drop(sender)

    responses = await asyncio.gather(post_cancel(sender, drop), post_cancel(sender, drop))

    assert [response.status_code for response in responses] == [200, 200]
    assert await get_balance_cents(runtime, sender) == 10_000


async def test_cancelling_a_draft_moves_no_money(runtime, sender):
    draft = await create_draft(sender, placeId=None)

    assert read_json(await post_cancel(sender, draft))["status"] == "cancelled"
    assert await get_balance_cents(runtime, sender) == 10_000


async def test_cancelling_a_draft_deletes_its_media(sender):
    media_id = await upload_media(sender)

    await post_cancel(sender, await create_draft(sender, pages=build_media_pages(media_id)))

    assert (await sender.get(f"/media/{media_id}")).status_code == 404


async def test_opened_drop_cannot_be_cancelled(sender, recipient):
    drop = await create_opened_drop(sender, recipient)

    response = await post_cancel(sender, drop)

    assert read_error(response) == (409, "invalid_drop_status")
    assert response.json()["details"] == {"status": "opened"}


async def test_cancelled_drop_cannot_be_sent_again(sender):
    drop = await create_sent_drop(sender)
    await post_cancel(sender, drop)

    assert read_error(await post_send(sender, drop)) == (409, "invalid_drop_status")


async def test_cancelled_drop_cannot_be_opened(sender, recipient):
    drop = await create_sent_drop(sender, recipient)
    await post_cancel(sender, drop)

    assert read_error(await post_open(recipient, drop)) == (404, "not_found")


async def test_cancel_publishes_an_event_to_the_recipient(runtime, sender, recipient):
    drop = await create_sent_drop(sender, recipient)

    async with capture_event_types(runtime, recipient) as event_types:
        await post_cancel(sender, drop)

    assert event_types == ["drop_changed"]


async def test_cancel_sends_the_sender_no_message(runtime, sender):
    await post_cancel(sender, await create_sent_drop(sender))

    assert await collect_new_messages(runtime, sender.phone) == []
