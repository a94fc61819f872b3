import asyncio

import pytest

from dev.fakes.outcomes import RETURN_DELAY, Outcome
from pinpost.errors import InvalidRequestError
from pinpost.providers.errors import ProviderRejectedError, ProviderUnavailableError
from pinpost.scheduler import run_all_jobs
from tests.support.cli import run_command
from tests.support.drops import create_opened_drop
from tests.support.ledger import get_place_balance_cents
from tests.support.payouts import list_payouts, set_payout_account
from tests.support.wallet import (
    RETRY_DELAY,
    advance_clock,
)

pytestmark = pytest.mark.usefixtures("clean_audit")


@pytest.fixture(autouse=True)
async def donation(sender, recipient, charity):
    return await create_opened_drop(sender, recipient, placeId=charity.id, amountCents=2500)


async def test_concurrent_jobs_pay_a_place_once(runtime, providers, charity):
    await set_payout_account(runtime, charity)

    await asyncio.gather(*(run_all_jobs(runtime) for _ in range(4)))

    assert [request.amount_cents for request in providers.payments.transfers.values()] == [2500]
    assert await get_place_balance_cents(runtime, charity) == 0


async def test_place_without_an_account_keeps_its_balance(runtime, charity):
    await run_all_jobs(runtime)

    assert await get_place_balance_cents(runtime, charity) == 2500


async def test_timeout_after_acceptance_pays_once(runtime, providers, client, charity):
    await set_payout_account(runtime, charity)
    providers.payments.error_after_acceptance = ProviderUnavailableError("timeout")
    await run_all_jobs(runtime)

    providers.payments.error_after_acceptance = None
    await advance_clock(client, RETRY_DELAY)

    assert len(providers.payments.transfers) == 1
    assert await list_payouts(runtime, charity) == [("completed", 2500)]


@pytest.mark.parametrize(
    ("outcome", "status"), [(Outcome.DECLINED, "failed"), (Outcome.RETURNED, "returned")]
)
async def test_unsuccessful_payout_is_reversed_and_not_repeated(
    runtime, client, charity, outcome, status
):
    await set_payout_account(runtime, charity, outcome)

    for _ in range(3):
        await advance_clock(client, RETURN_DELAY)

    assert await list_payouts(runtime, charity) == [(status, 2500)]
    assert await get_place_balance_cents(runtime, charity) == 2500


async def test_new_account_lifts_a_suspension(runtime, client, charity):
    await set_payout_account(runtime, charity, Outcome.DECLINED)
    await run_all_jobs(runtime)

    await set_payout_account(runtime, charity)
    await advance_clock(client, RETRY_DELAY)

    assert await list_payouts(runtime, charity) == [("completed", 2500), ("failed", 2500)]


async def test_return_from_a_replaced_account_is_paid_to_the_new_one(runtime, client, charity):
    await set_payout_account(runtime, charity, Outcome.RETURNED)
    await run_all_jobs(runtime)
    await set_payout_account(runtime, charity)

    await advance_clock(client, RETURN_DELAY)
    await run_all_jobs(runtime)

    assert await list_payouts(runtime, charity) == [("completed", 2500), ("returned", 2500)]


async def test_resume_command_lifts_a_suspension(runtime, providers, client, charity):
    await set_payout_account(runtime, charity)
    providers.payments.error_before_acceptance = ProviderRejectedError("no funds at the provider")
    await run_all_jobs(runtime)
    providers.payments.error_before_acceptance = None

    await run_command(runtime, "payouts", "resume", charity.id)
    await advance_clock(client, RETRY_DELAY)

    assert await list_payouts(runtime, charity) == [("completed", 2500), ("failed", 2500)]


async def test_account_numbers_may_contain_separators(runtime, charity):
    account = await set_payout_account(
        runtime, charity, routing_number=" 1234-5678-0", account_number="99 0000 48-21"
    )

    assert account.bank_link.mask == "4821"


@pytest.mark.parametrize(
    ("fields", "message"),
    [
        ({"routing_number": "12345678"}, "9 digits"),
        ({"routing_number": "123456789"}, "check digit"),
        ({"account_number": "GB00 TEST"}, "4 to 17 digits"),
        ({"legal_name": " "}, "legal_name"),
    ],
)
async def test_invalid_account_is_refused(runtime, charity, fields, message):
    with pytest.raises(InvalidRequestError, match=message):
        await set_payout_account(runtime, charity, **fields)
