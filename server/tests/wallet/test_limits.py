import asyncio
from datetime import timedelta

import pytest

from dev.fakes.outcomes import Outcome
from pinpost.wallet.limits import LIMIT_WINDOW
from tests.support.clients import read_error
from tests.support.drops import create_sent_drop
from tests.support.wallet import (
    create_bank_topup,
    create_card_topup,
    get_wallet,
    post_card_topup,
)

pytestmark = pytest.mark.usefixtures("clean_audit")


async def test_unverified_user_can_add_exactly_the_limit(user):
    assert (await create_card_topup(user, amountCents=5000))["status"] == "completed"


async def test_one_cent_above_the_limit_requires_identity(user):
    assert read_error(await post_card_topup(user, amountCents=5001)) == (403, "identity_required")


async def test_concurrent_topups_cannot_exceed_the_limit(user):
    responses = await asyncio.gather(*(post_card_topup(user, amountCents=1667) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [200, 200, 403]


@pytest.mark.parametrize(
    ("outcome", "remaining_cents"),
    [(Outcome.SUCCESS, 1000), (Outcome.PENDING, 1000), (Outcome.DECLINED, 5000)],
)
async def test_every_topup_but_a_failed_one_counts(user, outcome, remaining_cents):
    await create_bank_topup(user, outcome)

    assert (await get_wallet(user))["topupLimit"]["remainingCents"] == remaining_cents


@pytest.mark.parametrize(
    ("elapsed", "remaining_cents"),
    [(LIMIT_WINDOW - timedelta(seconds=1), 1000), (LIMIT_WINDOW, 5000)],
)
async def test_topup_counts_for_24_hours(user, clock, elapsed, remaining_cents):
    await create_card_topup(user)

    clock.advance_time(elapsed)

    assert (await get_wallet(user))["topupLimit"]["remainingCents"] == remaining_cents


async def test_sending_and_adding_are_counted_separately(user, place):
    await create_card_topup(user, amountCents=4000)
    await create_sent_drop(user, amountCents=1500)

    wallet = await get_wallet(user)

    assert wallet["topupLimit"] == {"limitCents": 5000, "remainingCents": 1000}
    assert wallet["sendLimit"] == {"limitCents": 5000, "remainingCents": 3500}


async def test_verified_user_has_no_send_limit(sender):
    assert (await get_wallet(sender))["sendLimit"] is None


async def test_refusal_above_the_verified_limit_reports_the_remainder(sender):
    await create_card_topup(sender, amountCents=150_000)

    response = await post_card_topup(sender, amountCents=50_001)

    assert read_error(response) == (403, "topup_limit_exceeded")
    assert response.json()["details"] == {"limitCents": 200_000, "remainingCents": 50_000}
