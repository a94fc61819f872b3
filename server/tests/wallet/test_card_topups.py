import asyncio
from uuid import uuid4

import pytest

from dev.fakes.outcomes import RETURN_DELAY, SETTLEMENT_DELAY, Outcome
from pinpost.providers.errors import ProviderUnavailableError
from pinpost.wallet.transfers.lifecycle import CHECKOUT_LIFETIME
from tests.support.clients import read_error, read_json
from tests.support.drops import create_sent_drop
from tests.support.wallet import (
    RETURN_URL,
    advance_clock,
    complete_topup,
    create_card_topup,
    get_topup,
    get_wallet,
    post_card_topup,
    submit_hosted_page,
)

pytestmark = pytest.mark.usefixtures("clean_audit")


async def test_paid_topup_is_spendable_at_once(user, place):
    await create_card_topup(user, amountCents=2500)

    drop = await create_sent_drop(user, amountCents=2500)

    assert drop["status"] == "sent"


async def test_get_topup_reports_a_payment_before_its_webhook(user):
    topup = read_json(await post_card_topup(user))
    await submit_hosted_page(user, topup, Outcome.SUCCESS)

    assert (await get_topup(user, topup))["status"] == "completed"


async def test_hosted_page_shows_the_amount(user, client):
    topup = read_json(await post_card_topup(user, amountCents=1999))

    assert "$19.99" in (await client.get(topup["hostedUrl"])).text


async def test_hosted_page_redirects_to_the_return_url(user):
    topup = read_json(await post_card_topup(user))

    response = await submit_hosted_page(user, topup, Outcome.SUCCESS)

    assert response.headers["Location"] == RETURN_URL


async def test_unpaid_topup_is_not_pending_money(user):
    read_json(await post_card_topup(user))

    assert (await get_wallet(user))["pendingCents"] == 0


@pytest.mark.parametrize("outcome", [Outcome.DECLINED, Outcome.ABANDONED])
async def test_unsuccessful_topup_fails_with_its_reason(user, outcome):
    topup = await create_card_topup(user, outcome)

    assert (topup["status"], topup["failureReason"]) == ("failed", outcome)
    assert (await get_wallet(user))["balanceCents"] == 0


async def test_closing_the_page_unpaid_frees_the_limit(user):
    topup = read_json(await post_card_topup(user, amountCents=5000))

    await complete_topup(user, topup)

    assert (await get_wallet(user))["topupLimit"]["remainingCents"] == 5000


async def test_closed_page_cannot_be_paid(user, client):
    topup = read_json(await post_card_topup(user))
    await complete_topup(user, topup)

    await submit_hosted_page(user, topup, Outcome.SUCCESS)
    await advance_clock(client, SETTLEMENT_DELAY)

    assert (await get_wallet(user))["balanceCents"] == 0


async def test_unpaid_topup_expires(user, client):
    topup = read_json(await post_card_topup(user))

    await advance_clock(client, CHECKOUT_LIFETIME)

    assert (await get_topup(user, topup))["failureReason"] == "abandoned"


async def test_payment_settles_if_the_app_never_asks_for_the_outcome(user, client):
    topup = read_json(await post_card_topup(user))
    await submit_hosted_page(user, topup, Outcome.SUCCESS)

    await advance_clock(client, CHECKOUT_LIFETIME)

    assert (await get_wallet(user))["balanceCents"] == 4000


async def test_pending_topup_settles_later(user, client):
    topup = await create_card_topup(user, Outcome.PENDING)
    assert topup["status"] == "pending"

    await advance_clock(client, SETTLEMENT_DELAY)

    assert (await get_wallet(user))["balanceCents"] == 4000


async def test_returned_topup_is_reversed(user, client):
    topup = await create_card_topup(user, Outcome.RETURNED)

    await advance_clock(client, RETURN_DELAY)

    assert (await get_topup(user, topup))["status"] == "returned"
    assert (await get_wallet(user))["balanceCents"] == 0


async def test_repeated_request_returns_the_same_page(user):
    topup = read_json(await post_card_topup(user))

    assert read_json(await post_card_topup(user, id=topup["id"])) == topup


async def test_concurrent_completions_all_report_the_payment(user):
    topup = read_json(await post_card_topup(user))
    await submit_hosted_page(user, topup, Outcome.SUCCESS)

    results = await asyncio.gather(*(complete_topup(user, topup) for _ in range(5)))

    assert {result["status"] for result in results} == {"completed"}
    assert (await get_wallet(user))["balanceCents"] == 4000


async def test_provider_outage_leaves_the_limit_unused(user, providers):
    providers.payments.cards.error = ProviderUnavailableError("timeout")

    response = await post_card_topup(user)

    assert read_error(response) == (503, "provider_unavailable")
    assert (await get_wallet(user))["topupLimit"]["remainingCents"] == 5000


async def test_card_is_hidden_if_the_provider_charges_none(user, providers):
    providers.payments.cards = None

    assert (await get_wallet(user))["fundingMethods"] == ["bank"]


async def test_card_is_refused_if_the_provider_charges_none(user, providers):
    providers.payments.cards = None

    assert read_error(await post_card_topup(user)) == (422, "funding_method_unsupported")


async def test_page_of_a_refused_request_is_not_reused_for_another_amount(user, client):
    topup_id = str(uuid4())
    await post_card_topup(user, id=topup_id, amountCents=8000)

    topup = read_json(await post_card_topup(user, id=topup_id, amountCents=1000))

    assert "$10.00" in (await client.get(topup["hostedUrl"])).text


async def test_hosted_page_is_on_the_origin_that_the_phone_used(user):
    user.base_url = "http://laptop.example.com:8000"

    topup = read_json(await post_card_topup(user))

    assert topup["hostedUrl"].startswith("http://laptop.example.com:8000/")
