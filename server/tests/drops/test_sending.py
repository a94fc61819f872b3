import asyncio
from datetime import timedelta

import pytest

from pinpost.scheduler import run_all_jobs
from tests.support.clients import read_error
from tests.support.drops import (
    UNREGISTERED_PHONE,
    build_page,
    build_text_block,
    create_draft,
    create_sent_drop,
    get_drop,
    post_send,
    put_draft,
)
from tests.support.ledger import get_balance_cents


@pytest.fixture
async def unverified_sender(create_user, place):
    return await create_user(balance_cents=20_000)


async def test_send_holds_the_amount(runtime, sender):
    await create_sent_drop(sender, amountCents=2500)

    assert await get_balance_cents(runtime, sender) == 7500


async def test_concurrent_repeats_make_one_hold(runtime, sender):
    draft = await create_draft(sender, amountCents=2500)

    responses = await asyncio.gather(post_send(sender, draft), post_send(sender, draft))

    assert [response.json()["status"] for response in responses] == ["sent", "sent"]
    assert await get_balance_cents(runtime, sender) == 7500


async def test_twenty_concurrent_sends_spend_exactly_the_balance(runtime, sender):
    drafts = [await create_draft(sender, amountCents=2500) for _ in range(20)]

    responses = await asyncio.gather(*(post_send(sender, draft) for draft in drafts))

    assert sum(response.is_success for response in responses) == 4
    assert await get_balance_cents(runtime, sender) == 0


async def test_send_rejects_insufficient_balance(sender):
    draft = await create_draft(sender, amountCents=10_001)

    assert read_error(await post_send(sender, draft)) == (409, "insufficient_balance")


async def test_send_rejects_a_revision_that_was_not_reviewed(sender):
    reviewed_draft = await create_draft(sender)
    await put_draft(sender, reviewed_draft["id"], revision=1, amountCents=9000)

    assert read_error(await post_send(sender, reviewed_draft)) == (409, "revision_conflict")


@pytest.mark.parametrize("missing_field", ["recipientPhone", "placeId", "amountCents"])
async def test_send_rejects_incomplete_draft(sender, missing_field):
    draft = await create_draft(sender, **{missing_field: None})

    assert read_error(await post_send(sender, draft)) == (422, "drop_incomplete")


async def test_send_rejects_card_with_only_blank_text(sender):
    draft = await create_draft(sender, pages=[build_page(build_text_block("  "))])

    assert read_error(await post_send(sender, draft)) == (422, "empty_card")


async def test_send_rejects_own_phone(sender):
    draft = await create_draft(sender, recipientPhone=sender.phone)

    assert read_error(await post_send(sender, draft)) == (422, "self_recipient")


async def test_send_removes_page_of_unfilled_prompts(sender):
    filled_page = build_page(build_text_block())
    unfilled_page = build_page({"type": "photo", "prompt": "A photo of you two"})

    drop = await create_sent_drop(sender, pages=[unfilled_page, filled_page])

    stored_pages = (await get_drop(sender, drop))["pages"]
    assert [page["id"] for page in stored_pages] == [filled_page["id"]]


async def test_send_invites_the_recipient_once(runtime, providers, sender):
    drop = await create_sent_drop(sender)

    await asyncio.gather(run_all_jobs(runtime), run_all_jobs(runtime))

    [message] = providers.sms_sender.list_messages(UNREGISTERED_PHONE)
    assert "Sam Rivera" in message.text
    assert drop["inviteUrl"] in message.text


async def test_unverified_user_may_send_fifty_dollars(unverified_sender):
    assert (await create_sent_drop(unverified_sender, amountCents=5000))["status"] == "sent"


async def test_one_cent_over_the_limit_requires_identity(unverified_sender):
    draft = await create_draft(unverified_sender, amountCents=5001)

    assert read_error(await post_send(unverified_sender, draft)) == (403, "identity_required")


async def test_limit_holds_across_concurrent_sends(unverified_sender):
    drafts = [await create_draft(unverified_sender, amountCents=cents) for cents in (2500, 2501)]

    responses = await asyncio.gather(*(post_send(unverified_sender, draft) for draft in drafts))

    assert sorted(response.status_code for response in responses) == [200, 403]


async def test_limit_ignores_drops_older_than_24_hours(clock, unverified_sender):
    await create_sent_drop(unverified_sender, amountCents=5000)
    clock.advance_time(timedelta(hours=24))

    assert (await create_sent_drop(unverified_sender, amountCents=5000))["status"] == "sent"


async def test_limit_ignores_cancelled_drops(unverified_sender):
    drop = await create_sent_drop(unverified_sender, amountCents=5000)
    await unverified_sender.post(f"/drops/{drop['id']}/cancel")

    assert (await create_sent_drop(unverified_sender, amountCents=5000))["status"] == "sent"


async def test_identity_is_checked_before_balance(create_user, place):
    user = await create_user(balance_cents=0)
    draft = await create_draft(user, amountCents=8000)

    assert read_error(await post_send(user, draft)) == (403, "identity_required")
