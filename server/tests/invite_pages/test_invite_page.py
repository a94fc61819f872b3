from datetime import timedelta
from uuid import uuid4

import pytest

from tests.support.drops import (
    build_page,
    build_text_block,
    create_draft,
    create_opened_drop,
    create_sent_drop,
    get_drop,
)
from tests.support.places import create_place


async def get_page_without_id(client, drop_id):
    response = await client.get(f"/d/{drop_id}")
    return response.status_code, response.text.replace(str(drop_id), "")


@pytest.fixture
async def unknown_drop_page(client):
    return await get_page_without_id(client, uuid4())


async def test_page_names_the_sender_and_links_to_the_app(client, sender):
    drop = await create_sent_drop(sender)

    response = await client.get(f"/d/{drop['id']}")

    assert "Sam Rivera sent you a Drop" in response.text
    assert f'href="pinpost://d/{drop["id"]}">Open in Pinpost' in response.text


async def test_page_depends_on_nothing_but_the_sender(client, sender, recipient, runtime):
    other_place = await create_place(runtime, id="test:blue-note", name="Blue Note")
    first_drop = await create_sent_drop(sender)
    second_drop = await create_opened_drop(
        sender,
        recipient,
        recipientName="Jon",
        amountCents=4_321,
        placeId=other_place.id,
        pages=[build_page(build_text_block("Thank you!"))],
    )

    first_page = await get_page_without_id(client, first_drop["id"])

    assert await get_page_without_id(client, second_drop["id"]) == first_page


async def test_page_does_not_open_the_drop(sender, recipient):
    drop = await get_drop(sender, await create_sent_drop(sender, recipient))

    await recipient.get(f"/d/{drop['id']}")

    assert await get_drop(sender, drop) == drop


async def test_draft_looks_unknown(client, sender, unknown_drop_page):
    draft = await create_draft(sender)

    assert await get_page_without_id(client, draft["id"]) == unknown_drop_page


async def test_scheduled_drop_looks_unknown(client, sender, clock, unknown_drop_page):
    deliver_at = clock.get_time() + timedelta(days=1)
    drop = await create_sent_drop(sender, deliverAt=deliver_at.isoformat())

    assert await get_page_without_id(client, drop["id"]) == unknown_drop_page


async def test_cancelled_drop_looks_unknown(client, sender, unknown_drop_page):
    drop = await create_sent_drop(sender)
    await sender.post(f"/drops/{drop['id']}/cancel")

    assert await get_page_without_id(client, drop["id"]) == unknown_drop_page


async def test_truncated_link_shows_the_unavailable_page(client):
    assert "This Drop isn’t available" in (await client.get("/d/3f2a")).text


async def test_link_may_end_with_punctuation(client, sender):
    drop = await create_sent_drop(sender)

    assert "Sam Rivera" in (await client.get(f"/d/{drop['id'].upper()}.")).text


async def test_sender_name_stays_text(client, sender):
    drop = await create_sent_drop(sender)
    await sender.patch("/me", json={"displayName": '"><i>Sam'})

    response = await client.get(f"/d/{drop['id']}")

    assert "&#34;&gt;&lt;i&gt;Sam" in response.text
    assert "<i>" not in response.text


async def test_page_links_to_the_configured_stores_only(client, settings):
    settings.app_store_url = "https://store.example.com/pinpost"

    response = await client.get(f"/d/{uuid4()}")

    assert 'href="https://store.example.com/pinpost">App Store' in response.text
    assert "Google Play" not in response.text
