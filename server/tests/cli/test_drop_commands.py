from datetime import timedelta
from uuid import uuid4

import pytest

from pinpost.scheduler import run_all_jobs
from tests.support.cli import run_command
from tests.support.drop_actions import collect_new_messages, create_charity, post_check_in
from tests.support.drops import create_draft, create_opened_drop, create_sent_drop, get_drop
from tests.support.ledger import get_balance_cents, get_place_balance_cents, list_violations
from tests.support.venue import start_payout


async def run_drop_command(runtime, command, drop):
    return await run_command(runtime, "drops", command, drop["id"], "--reason", "Ticket 412")


@pytest.fixture
async def drop(sender, recipient):
    return await create_opened_drop(sender, recipient, amountCents=2500)


@pytest.fixture
async def charity(runtime):
    return await create_charity(runtime)


@pytest.fixture
async def donation(sender, recipient, charity):
    return await create_opened_drop(sender, recipient, placeId=charity.id)


@pytest.mark.parametrize("field", ["id", "inviteUrl", "redeemCode"])
async def test_show_accepts_each_identifier(runtime, drop, field):
    result = await run_command(runtime, "drops", "show", f" {drop[field].lower()} ")

    assert f"Drop {drop['id']} Status opened Amount $25.00" in " ".join(result.stdout.split())


async def test_show_omits_the_card_and_the_code(runtime, drop):
    result = await run_command(runtime, "drops", "show", drop["id"])

    assert "Happy birthday" not in result.stdout
    assert drop["redeemCode"] not in result.stdout


async def test_show_accepts_an_incomplete_draft(runtime, sender):
    draft = await create_draft(sender, placeId=None, amountCents=None, recipientPhone=None)

    assert "draft" in (await run_command(runtime, "drops", "show", draft["id"])).stdout


async def test_show_reports_an_unknown_identifier(runtime):
    assert "no Drop matches" in (await run_command(runtime, "drops", "show", uuid4())).stderr


async def test_release_credits_the_recipient(runtime, recipient, drop):
    await run_drop_command(runtime, "release", drop)

    assert await get_balance_cents(runtime, recipient) == 2500
    assert await list_violations(runtime) == []


async def test_unopened_donation_cannot_be_released(runtime, sender, recipient, charity):
    drop = await create_sent_drop(sender, recipient, placeId=charity.id)

    assert "has status=sent" in (await run_drop_command(runtime, "release", drop)).stderr


@pytest.mark.parametrize("command", ["release", "refund"])
async def test_redeemed_gift_is_refused(runtime, recipient, drop, command):
    await post_check_in(recipient, drop)

    assert "has status=redeemed" in (await run_drop_command(runtime, command, drop)).stderr


async def test_repeated_refund_credits_the_sender_once(runtime, sender, drop):
    results = [await run_drop_command(runtime, "refund", drop) for _ in range(2)]

    assert [result.exit_code for result in results] == [0, 1]
    assert await get_balance_cents(runtime, sender) == 10_000


async def test_refunded_card_stays_readable(runtime, recipient, drop):
    await run_drop_command(runtime, "refund", drop)

    refunded_drop = await get_drop(recipient, drop)
    assert (refunded_drop["status"], refunded_drop["pages"]) == ("expired", drop["pages"])


async def test_refund_cancels_a_scheduled_drop(runtime, clock, sender):
    deliver_at = clock.get_time() + timedelta(days=1)
    drop = await create_sent_drop(sender, deliverAt=deliver_at.isoformat())

    await run_drop_command(runtime, "refund", drop)

    assert (await get_drop(sender, drop))["status"] == "cancelled"
    assert await get_balance_cents(runtime, sender) == 10_000


async def test_refund_returns_an_unpaid_donation(runtime, sender, charity, donation):
    await run_drop_command(runtime, "refund", donation)

    assert (await get_drop(sender, donation))["status"] == "expired"
    assert await get_balance_cents(runtime, sender) == 10_000
    assert await get_place_balance_cents(runtime, charity) == 0
    assert await list_violations(runtime) == []


async def test_donation_refund_notifies_the_sender(runtime, sender, donation):
    await run_all_jobs(runtime)

    await run_drop_command(runtime, "refund", donation)

    [text] = await collect_new_messages(runtime, sender.phone)
    assert "refunded" in text


async def test_paid_donation_cannot_be_refunded(runtime, sender, charity, donation):
    await start_payout(runtime, charity)

    result = await run_drop_command(runtime, "refund", donation)

    assert "completed payout" in result.stderr
    assert await get_balance_cents(runtime, sender) == 7500
