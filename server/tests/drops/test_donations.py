import asyncio

import pytest

from tests.support.drop_actions import create_charity, post_open
from tests.support.drops import create_opened_drop, create_sent_drop, get_drop
from tests.support.ledger import get_balance_cents, get_place_balance_cents


@pytest.fixture
async def charity(runtime):
    return await create_charity(runtime)


async def test_unopened_donation_credits_nothing(runtime, sender, recipient, charity):
    drop = await create_sent_drop(sender, recipient, placeId=charity.id)

    assert await get_place_balance_cents(runtime, charity) == 0
    assert drop["isDonationPaid"] is None


async def test_open_redeems_a_donation_without_a_code(sender, recipient, charity):
    drop = await create_opened_drop(sender, recipient, placeId=charity.id)

    assert (drop["status"], drop["redeemCode"]) == ("redeemed", None)


async def test_concurrent_opens_credit_the_charity_once(runtime, sender, recipient, charity):
    drop = await create_sent_drop(sender, recipient, placeId=charity.id, amountCents=2500)

    await asyncio.gather(post_open(recipient, drop), post_open(recipient, drop))

    assert await get_place_balance_cents(runtime, charity) == 2500
    assert await get_balance_cents(runtime, recipient) == 0


async def test_donation_is_unpaid_before_a_payout(sender, recipient, charity):
    drop = await create_opened_drop(sender, recipient, placeId=charity.id)

    assert (await get_drop(sender, drop))["isDonationPaid"] is False
