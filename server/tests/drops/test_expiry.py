import asyncio
from datetime import timedelta

from sqlalchemy import update

from pinpost.drops.jobs import expire_due_drops
from pinpost.drops.models import Drop
from tests.support.clients import read_error, read_json
from tests.support.drop_actions import (
    DROP_LIFETIME,
    collect_new_messages,
    create_charity,
    create_distant_place,
    post_check_in,
    post_move,
    post_open,
)
from tests.support.drops import create_opened_drop, create_sent_drop, get_drop, list_drops
from tests.support.ledger import get_balance_cents, get_place_balance_cents


async def overwrite_amount(runtime, drop, amount_cents):
    async with runtime.begin_transaction() as context:
        await context.session.execute(
            update(Drop).where(Drop.id == drop["id"]).values(amount_cents=amount_cents)
        )


async def test_drop_does_not_expire_a_second_early(runtime, clock, sender):
    drop = await create_sent_drop(sender)
    clock.advance_time(DROP_LIFETIME - timedelta(seconds=1))

    await expire_due_drops(runtime)

    assert (await get_drop(sender, drop))["status"] == "sent"


async def test_expiry_refunds_sent_and_opened_drops(runtime, clock, sender, recipient):
    await create_sent_drop(sender)
    await create_opened_drop(sender, recipient)
    clock.advance_time(DROP_LIFETIME)

    await expire_due_drops(runtime)

    assert [drop["status"] for drop in await list_drops(sender, "sender")] == ["expired"] * 2
    assert await get_balance_cents(runtime, sender) == 10_000


async def test_redeemed_drop_does_not_expire(runtime, clock, sender, recipient):
    drop = await create_opened_drop(sender, recipient)
    await post_check_in(recipient, drop)
    clock.advance_time(DROP_LIFETIME)

    await expire_due_drops(runtime)

    assert (await get_drop(sender, drop))["status"] == "redeemed"


async def test_concurrent_workers_refund_each_drop_once_after_downtime(
    runtime, clock, sender, caplog
):
    for _ in range(10):
        await create_sent_drop(sender, amountCents=1000)
    clock.advance_time(DROP_LIFETIME + timedelta(days=40))

    await asyncio.gather(*(expire_due_drops(runtime) for _ in range(4)))

    assert await get_balance_cents(runtime, sender) == 10_000
    assert "failed" not in caplog.text


async def test_failing_drop_does_not_block_the_others(runtime, clock, sender, caplog):
    failing_drop = await create_sent_drop(sender)
    await overwrite_amount(runtime, failing_drop, None)
    later_drop = await create_sent_drop(sender)
    clock.advance_time(DROP_LIFETIME)

    await expire_due_drops(runtime)

    assert (await get_drop(sender, later_drop))["status"] == "expired"
    assert f"expire_drop failed for drop_id={failing_drop['id']}" in caplog.text


async def test_failed_drop_is_retried_on_the_next_run(runtime, clock, sender):
    drop = await create_sent_drop(sender, amountCents=2500)
    clock.advance_time(DROP_LIFETIME)
    await overwrite_amount(runtime, drop, None)
    await expire_due_drops(runtime)
    await overwrite_amount(runtime, drop, 2500)

    await expire_due_drops(runtime)

    assert await get_balance_cents(runtime, sender) == 10_000


async def test_expiry_notifies_the_sender(runtime, clock, sender):
    await create_sent_drop(sender)
    clock.advance_time(DROP_LIFETIME)

    [text] = await collect_new_messages(runtime, sender.phone)

    assert "wallet" in text


async def test_expired_card_stays_readable(runtime, clock, sender, recipient):
    drop = await create_sent_drop(sender, recipient)
    clock.advance_time(DROP_LIFETIME)
    await expire_due_drops(runtime)

    opened_drop = read_json(await post_open(recipient, drop))

    assert (opened_drop["status"], opened_drop["pages"]) == ("expired", drop["pages"])


async def test_overdue_donation_is_refunded_when_opened(runtime, clock, sender, recipient):
    charity = await create_charity(runtime)
    drop = await create_sent_drop(sender, recipient, placeId=charity.id)
    clock.advance_time(DROP_LIFETIME)

    await post_open(recipient, drop)

    assert await get_place_balance_cents(runtime, charity) == 0
    assert await get_balance_cents(runtime, sender) == 10_000


async def test_overdue_drop_rejects_check_in_before_the_job_runs(clock, sender, recipient):
    drop = await create_opened_drop(sender, recipient)
    clock.advance_time(DROP_LIFETIME)

    response = await post_check_in(recipient, drop)

    assert read_error(response) == (409, "invalid_drop_status")
    assert response.json()["details"] == {"status": "expired"}


async def test_overdue_drop_cannot_be_moved(runtime, clock, sender, recipient):
    drop = await create_opened_drop(sender, recipient)
    clock.advance_time(DROP_LIFETIME)

    response = await post_move(recipient, drop, await create_distant_place(runtime))

    assert read_error(response) == (409, "invalid_drop_status")
