from uuid import uuid4

import pytest

from tests.support.accounts import get_preferences, read_unsubscribe_url, set_preference, sign_in
from tests.support.drop_actions import collect_new_messages
from tests.support.drops import UNREGISTERED_PHONE, create_sent_drop


async def collect_next_invite(runtime, sender):
    await create_sent_drop(sender)
    return await collect_new_messages(runtime, UNREGISTERED_PHONE)


@pytest.fixture
async def unsubscribe_url(runtime, sender):
    [text] = await collect_next_invite(runtime, sender)
    return read_unsubscribe_url(text)


async def test_get_changes_nothing(runtime, client, sender, unsubscribe_url):
    await client.get(unsubscribe_url)

    assert len(await collect_next_invite(runtime, sender)) == 1


async def test_page_masks_the_address(client, unsubscribe_url):
    page = (await client.get(unsubscribe_url)).text

    assert "•••42" in page
    assert UNREGISTERED_PHONE not in page


async def test_one_click_post_stops_messages(runtime, client, sender, unsubscribe_url):
    response = await client.post(unsubscribe_url, data={"List-Unsubscribe": "One-Click"})

    assert response.status_code == 200
    assert await collect_next_invite(runtime, sender) == []


async def test_undo_restores_messages(runtime, client, sender, unsubscribe_url):
    await client.post(unsubscribe_url)

    await client.post(f"{unsubscribe_url}/undo")

    assert len(await collect_next_invite(runtime, sender)) == 1


async def test_preferences_show_an_unsubscribed_channel_as_off(app, client, unsubscribe_url):
    await client.post(unsubscribe_url)

    preferences = await get_preferences(await sign_in(app, client, UNREGISTERED_PHONE))

    assert list(preferences.values()) == [{"sms": False, "email": True}] * 5


async def test_enabling_a_preference_resubscribes(app, runtime, client, sender, unsubscribe_url):
    await client.post(unsubscribe_url)

    await set_preference(await sign_in(app, client, UNREGISTERED_PHONE), "received", sms=True)

    assert len(await collect_next_invite(runtime, sender)) == 1


@pytest.mark.parametrize("method", ["GET", "POST"])
@pytest.mark.parametrize("token_length", [32, 20])
async def test_unknown_or_truncated_link_shows_a_page(client, method, token_length):
    response = await client.request(method, f"/u/{uuid4().hex[:token_length]}")

    assert response.status_code == 404
    assert "This link doesn’t work" in response.text
