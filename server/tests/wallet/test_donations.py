from uuid import uuid4

import pytest

from dev.fakes.outcomes import RETURN_DELAY, Outcome
from pinpost.drops.queries import lock_drop
from pinpost.drops.schemas import DropRole
from pinpost.scheduler import run_all_jobs
from pinpost.wallet.payouts import donations
from tests.support.cli import run_command
from tests.support.drops import create_opened_drop
from tests.support.ledger import get_balance_cents, get_place_balance_cents
from tests.support.payouts import set_payout_account
from tests.support.wallet import (
    advance_clock,
)

pytestmark = pytest.mark.usefixtures("clean_audit")


@pytest.fixture
def create_donation(sender, recipient, charity):
    return lambda amount_cents: create_opened_drop(
        sender, recipient, placeId=charity.id, amountCents=amount_cents
    )


async def is_donation_paid(runtime, drop):
    async with runtime.begin_transaction() as context:
        stored_drop = await lock_drop(context, drop["senderId"], drop["id"], DropRole.SENDER)
        return await donations.is_donation_paid(context, stored_drop)


async def run_refund(runtime, drop):
    return await run_command(runtime, "drops", "refund", drop["id"], "--reason", "Charity closed")


async def record_payment(runtime, charity, amount):
    await run_command(
        runtime, "payouts", "record-place", charity.id, amount, "--reference", uuid4()
    )


async def test_donation_is_unpaid_while_its_payout_is_pending(runtime, charity, create_donation):
    drop = await create_donation(2500)
    await set_payout_account(runtime, charity, Outcome.PENDING)

    await run_all_jobs(runtime)

    assert not await is_donation_paid(runtime, drop)


async def test_donation_is_paid_until_its_payout_is_returned(
    runtime, client, charity, create_donation
):
    drop = await create_donation(2500)
    await set_payout_account(runtime, charity, Outcome.RETURNED)
    await run_all_jobs(runtime)
    assert await is_donation_paid(runtime, drop)

    await advance_clock(client, RETURN_DELAY)

    assert not await is_donation_paid(runtime, drop)


async def test_payment_covers_the_oldest_donations(runtime, charity, create_donation):
    drops = [await create_donation(1000) for _ in range(3)]

    await record_payment(runtime, charity, "15.00")

    assert [await is_donation_paid(runtime, drop) for drop in drops] == [True, False, False]


async def test_payment_skips_a_refunded_donation(runtime, charity, create_donation):
    drops = [await create_donation(1000) for _ in range(2)]
    await run_refund(runtime, drops[0])

    await record_payment(runtime, charity, "10.00")

    assert [await is_donation_paid(runtime, drop) for drop in drops] == [False, True]


async def test_repeated_refund_returns_a_donation_once(runtime, sender, charity, create_donation):
    drop = await create_donation(2500)
    await create_donation(3000)

    await run_refund(runtime, drop)
    await run_refund(runtime, drop)

    assert await get_balance_cents(runtime, sender) == 7000
    assert await get_place_balance_cents(runtime, charity) == 3000


@pytest.mark.parametrize("outcome", [Outcome.SUCCESS, Outcome.PENDING])
async def test_donation_in_a_payout_cannot_be_refunded(runtime, charity, create_donation, outcome):
    drop = await create_donation(2500)
    await set_payout_account(runtime, charity, outcome)
    await run_all_jobs(runtime)
    await create_donation(2500)

    result = await run_refund(runtime, drop)

    assert result.exit_code == 1
    assert "pending or completed payout" in result.stderr
