"""Cancel, open, check-in, venue redemption and expiry contend for one Drop."""

import asyncio
from dataclasses import replace

import pytest
from sqlalchemy import text

from dev.fakes.clock import FakeClock
from pinpost.drops.jobs import expire_due_drops
from pinpost.drops.lifecycle import expire_drop
from pinpost.drops.models import Drop
from pinpost.drops.queries import find_and_lock_drop
from pinpost.runtime import Runtime
from tests.support.drop_actions import (
    DROP_LIFETIME,
    post_cancel,
    post_check_in,
    post_open,
    read_redeem_code,
)
from tests.support.drops import create_sent_drop, get_drop
from tests.support.ledger import get_balance_cents, get_place_balance_cents, list_violations

# The final status and the balances of sender, recipient and venue, by the operation that won.
OUTCOMES = {
    "cancel": ("cancelled", 10_000, 0, 0),
    "expiry": ("expired", 10_000, 0, 0),
    "check_in": ("redeemed", 5500, 4500, 0),
    "venue_redemption": ("redeemed", 5500, 1300, 3200),
}
COUNT_BLOCKED_TRANSACTIONS = text(
    "SELECT count(*) FROM pg_stat_activity"
    " WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


@pytest.fixture
async def drop(runtime, sender, recipient):
    """An unopened Drop with its code, so that each of the five operations is valid."""
    drop = await create_sent_drop(sender, recipient, amountCents=4500)
    return drop | {"redeemCode": await read_redeem_code(runtime, drop)}


@pytest.fixture
async def requests(staff, sender, recipient, drop):
    await staff.review_bill(drop["redeemCode"], "32")
    url, fields = staff.read_form("Confirm")
    return {
        "cancel": lambda: post_cancel(sender, drop),
        "open": lambda: post_open(recipient, drop),
        "check_in": lambda: post_check_in(recipient, drop),
        "venue_redemption": lambda: staff.client.post(url, data=fields),
    }


@pytest.fixture
async def expiry_runtime(settings, providers):
    """A worker whose clock has reached the expiry time while that of the requests has not."""
    clock = FakeClock(frozen_at=providers.clock.get_time() + DROP_LIFETIME)
    runtime = Runtime(settings, replace(providers, clock=clock))
    yield runtime
    await runtime.engine.dispose()


@pytest.fixture
def read_outcome(runtime, sender, recipient, place, drop):
    async def read_status_and_balances():
        return (
            (await get_drop(sender, drop))["status"],
            await get_balance_cents(runtime, sender),
            await get_balance_cents(runtime, recipient),
            await get_place_balance_cents(runtime, place),
        )

    return read_status_and_balances


async def wait_until_blocked(runtime, expected_count):
    async with asyncio.timeout(20):
        while True:
            async with runtime.begin_transaction() as context:
                if await context.session.scalar(COUNT_BLOCKED_TRANSACTIONS) == expected_count:
                    return


async def test_concurrent_operations_have_one_outcome(
    runtime, expiry_runtime, requests, read_outcome
):
    await asyncio.gather(
        expire_due_drops(expiry_runtime), *(send_request() for send_request in requests.values())
    )

    assert await read_outcome() in OUTCOMES.values()
    assert await list_violations(runtime) == []


@pytest.mark.parametrize("first_name", ["cancel", "check_in", "venue_redemption"])
async def test_first_request_to_wait_for_the_lock_wins(
    runtime, expiry_runtime, drop, requests, read_outcome, first_name
):
    ordered_requests = [requests.pop(first_name), *requests.values()]

    async with asyncio.TaskGroup() as tasks, runtime.begin_transaction() as context:
        await find_and_lock_drop(context, Drop.id == drop["id"])
        for blocked_count, send_request in enumerate(ordered_requests, start=1):
            tasks.create_task(send_request())
            await wait_until_blocked(runtime, blocked_count)
        await expire_due_drops(expiry_runtime)

    assert await read_outcome() == OUTCOMES[first_name]
    assert await list_violations(runtime) == []


async def test_expiry_wins_over_the_requests_that_wait_for_it(
    runtime, drop, requests, read_outcome
):
    async with asyncio.TaskGroup() as tasks, runtime.begin_transaction() as context:
        await expire_drop(context, await find_and_lock_drop(context, Drop.id == drop["id"]))
        for send_request in requests.values():
            tasks.create_task(send_request())
        await wait_until_blocked(runtime, len(requests))

    assert await read_outcome() == OUTCOMES["expiry"]
    assert await list_violations(runtime) == []
