from datetime import timedelta

import pytest

from pinpost.scheduler import run_all_jobs
from tests.support.accounts import block_person, delete_account, post_block, sign_in
from tests.support.clients import read_error, read_json
from tests.support.drop_actions import (
    DROP_LIFETIME,
    collect_new_messages,
    post_check_in,
    post_open,
)
from tests.support.drops import create_opened_drop, create_sent_drop, get_drop
from tests.support.ledger import get_balance_cents
from tests.support.published_events import capture_event_types
from tests.support.replies import create_reply, post_reply
from tests.support.wallet import advance_clock


@pytest.fixture
async def drop(clock, sender, recipient):
    """An opened Drop with one read reply, whose recipient has since blocked the sender."""
    drop = await create_opened_drop(sender, recipient)
    await create_reply(sender, drop, text="Before")
    await recipient.post(f"/drops/{drop['id']}/replies/read")
    clock.advance_time(timedelta(seconds=1))
    await block_person(recipient, drop)
    return drop


async def list_blocked_people(user):
    people = read_json(await user.get("/blocks"))["items"]
    return [(person["userId"], person["name"]) for person in people]


async def list_reply_texts(user, drop):
    replies = read_json(await user.get(f"/drops/{drop['id']}/replies"))["items"]
    return [reply["text"] for reply in replies]


async def test_repeated_block_is_listed_once_with_the_original_name(sender, recipient, drop):
    await sender.patch("/me", json={"displayName": "Unblock me"})

    await block_person(recipient, drop)

    assert await list_blocked_people(recipient) == [(str(sender.user_id), "Sam Rivera")]


async def test_sender_can_block_the_recipient_of_an_opened_drop(sender, recipient):
    drop = await create_opened_drop(sender, recipient)

    assert (await block_person(sender, drop))["name"] == "Maya Rossi"


@pytest.mark.parametrize("has_account", [True, False])
async def test_unopened_drop_does_not_identify_its_recipient(sender, recipient, has_account):
    drop = await create_sent_drop(sender, recipient if has_account else None)

    assert read_error(await post_block(sender, drop)) == (409, "drop_not_opened")


async def test_another_users_drop_is_not_found(unrelated_user, drop):
    assert read_error(await post_block(unrelated_user, drop)) == (404, "not_found")


async def test_earlier_gift_stays_redeemable(runtime, recipient, drop):
    await post_check_in(recipient, drop)

    assert await get_balance_cents(runtime, recipient) == 2500


async def test_new_drop_is_withheld_after_a_sign_in_too(app, client, sender, recipient, drop):
    new_drop = await create_sent_drop(sender, recipient)

    await sign_in(app, client, recipient.phone)

    assert read_error(await post_open(recipient, new_drop)) == (404, "not_found")


async def test_withheld_drop_sends_no_invite_or_reminder(runtime, clock, sender, recipient, drop):
    await post_check_in(recipient, drop)
    await create_sent_drop(sender, recipient)

    clock.advance_time(DROP_LIFETIME - timedelta(days=30))

    assert await collect_new_messages(runtime, recipient.phone) == []


async def test_withheld_drop_is_refunded_at_expiry(runtime, client, sender, recipient, drop):
    await create_sent_drop(sender, recipient)

    await advance_clock(client, DROP_LIFETIME)

    assert await get_balance_cents(runtime, sender) == 10_000


async def test_new_reply_is_visible_to_its_author_only(sender, recipient, drop):
    await create_reply(sender, drop, text="After")

    assert await list_reply_texts(sender, drop) == ["After", "Before"]
    assert await list_reply_texts(recipient, drop) == ["Before"]


async def test_withheld_reply_does_not_alert_the_blocker(runtime, sender, recipient, drop):
    async with capture_event_types(runtime, recipient) as event_types:
        await create_reply(sender, drop)

    assert event_types == []
    assert (await get_drop(recipient, drop))["unreadReplyCount"] == 0


async def test_block_stops_a_queued_reply_message(runtime, clock, sender, recipient):
    drop = await create_opened_drop(sender, recipient)
    await run_all_jobs(runtime)
    await create_reply(recipient, drop)

    await block_person(sender, drop)

    clock.advance_time(timedelta(minutes=5))
    assert await collect_new_messages(runtime, sender.phone) == []


async def test_blocker_cannot_reply(recipient, drop):
    assert read_error(await post_reply(recipient, drop)) == (409, "person_blocked")


async def test_unblocking_delivers_what_was_withheld(sender, recipient, drop):
    new_drop = await create_sent_drop(sender, recipient)
    await create_reply(sender, drop, text="After")

    await recipient.delete(f"/blocks/{sender.user_id}")

    assert (await get_drop(recipient, new_drop))["status"] == "sent"
    assert await list_reply_texts(recipient, drop) == ["After", "Before"]


async def test_blocked_user_cannot_remove_the_block(sender, recipient, drop):
    await sender.delete(f"/blocks/{sender.user_id}")

    assert len(await list_blocked_people(recipient)) == 1


async def test_block_follows_a_number_to_its_next_account(
    app, client, create_user, place, recipient
):
    blocked_user = await create_user("Alex Kim", balance_cents=2500)
    await block_person(recipient, await create_sent_drop(blocked_user, recipient))
    await delete_account(blocked_user)

    new_user = await sign_in(app, client, blocked_user.phone)

    assert await list_blocked_people(recipient) == [(str(new_user.user_id), "Alex Kim")]
