import asyncio
from datetime import UTC, datetime
from uuid import uuid4

import pytest

from dev.fakes.outcomes import SETTLEMENT_DELAY, Outcome
from dev.hosted_pages import resume_pending_transfers
from dev.providers import create_fake_providers
from pinpost.realtime.events import EventType
from pinpost.scheduler import run_all_jobs
from pinpost.wallet.transfers.models import Transfer
from tests.support.clients import read_error
from tests.support.drops import create_draft, post_send
from tests.support.published_events import capture_event_types
from tests.support.wallet import (
    advance_clock,
    create_bank_topup,
    get_wallet,
    link_bank,
    list_ledger_entries,
    list_transactions,
    post_bank_topup,
)

pytestmark = pytest.mark.usefixtures("clean_audit")


async def test_pending_topup_is_shown_with_its_expected_time(user, clock):
    await create_bank_topup(user, Outcome.PENDING)

    wallet = await get_wallet(user)

    assert (wallet["balanceCents"], wallet["pendingCents"]) == (0, 4000)
    assert (
        datetime.fromisoformat(wallet["pendingExpectedAt"]) == clock.get_time() + SETTLEMENT_DELAY
    )


async def test_pending_topup_cannot_be_spent(user, place):
    await create_bank_topup(user, Outcome.PENDING)

    response = await post_send(user, await create_draft(user))

    assert read_error(response) == (409, "insufficient_balance")


async def test_pending_topup_settles_as_the_clock_advances(user, client):
    await create_bank_topup(user, Outcome.PENDING)

    await advance_clock(client, SETTLEMENT_DELAY)

    wallet = await get_wallet(user)
    assert (wallet["balanceCents"], wallet["pendingCents"]) == (4000, 0)


async def test_settlement_publishes_a_wallet_event(user, client, runtime):
    await create_bank_topup(user, Outcome.PENDING)
    await run_all_jobs(runtime)

    async with capture_event_types(runtime, user) as event_types:
        await advance_clock(client, SETTLEMENT_DELAY)

    assert event_types == [EventType.WALLET_CHANGED]


async def test_webhook_settles_a_topup(user, client, clock):
    await create_bank_topup(user, Outcome.PENDING)
    clock.advance_time(SETTLEMENT_DELAY)

    await client.post("/webhooks/payments", json={})

    assert (await get_wallet(user))["balanceCents"] == 4000


async def test_late_event_settles_in_the_current_month(user, runtime, clock):
    await create_bank_topup(user, Outcome.PENDING)

    clock.set_time(datetime(2027, 5, 2, tzinfo=UTC))
    await run_all_jobs(runtime)

    [transaction] = await list_transactions(user)
    assert transaction["settledAt"] == "2027-05-02T00:00:00Z"


async def test_fake_pending_topup_settles_after_a_restart(user, app, runtime, client, clock):
    await create_bank_topup(user, Outcome.PENDING)
    await run_all_jobs(runtime)

    runtime.providers = create_fake_providers(runtime.settings, clock)
    async with resume_pending_transfers(app):
        await advance_clock(client, SETTLEMENT_DELAY)

    assert (await get_wallet(user))["balanceCents"] == 4000


async def test_declined_topup_fails_with_its_reason(user):
    topup = await create_bank_topup(user, Outcome.DECLINED)

    assert (topup["status"], topup["failureReason"]) == ("failed", "declined")
    assert await list_ledger_entries(user) == [("topup", "failed", 4000)]


async def test_debit_consent_is_recorded(user, runtime):
    topup = await create_bank_topup(user)

    async with runtime.begin_transaction() as context:
        transfer = await context.session.get_one(Transfer, topup["id"])

    assert transfer.consent_text == (await get_wallet(user))["debitConsentText"]
    assert (transfer.legal_name, transfer.consent_client_address) == ("Samuel Rivera", "127.0.0.1")


async def test_wallet_offers_the_last_legal_name(user):
    await create_bank_topup(user, legalName="  Zoë   O’Brien ")

    assert (await get_wallet(user))["legalName"] == "Zoë O’Brien"


@pytest.mark.parametrize(
    "fields",
    [
        {"hasDebitConsent": False},
        {"legalName": " "},
        {"amountCents": 0},
        {"amountCents": -100},
        {"amountCents": 19.99},
        {"amountCents": 2**31},
        {"method": "manual"},
    ],
)
async def test_invalid_request_is_refused(user, fields):
    response = await post_bank_topup(user, await link_bank(user), **fields)

    assert read_error(response) == (422, "invalid_request")


async def test_concurrent_repeats_debit_the_bank_once(user, providers):
    bank_link = await link_bank(user)
    topup_id = str(uuid4())

    responses = await asyncio.gather(
        *(post_bank_topup(user, bank_link, id=topup_id) for _ in range(5))
    )

    assert {response.status_code for response in responses} == {200}
    assert len(providers.payments.transfers) == 1
    assert await list_ledger_entries(user) == [("topup", "settled", 4000)]


async def test_repeat_with_another_amount_is_refused(user):
    topup = await create_bank_topup(user)

    response = await post_bank_topup(user, topup["bankLink"], id=topup["id"], amountCents=500)

    assert read_error(response) == (409, "transfer_conflict")


async def test_removed_bank_cannot_be_debited(user):
    bank_link = await link_bank(user)
    await user.delete(f"/wallet/bank-links/{bank_link['id']}")

    assert read_error(await post_bank_topup(user, bank_link)) == (409, "bank_link_revoked")


async def test_another_users_bank_cannot_be_debited(user, unrelated_user):
    assert read_error(await post_bank_topup(unrelated_user, await link_bank(user))) == (
        404,
        "not_found",
    )


async def test_another_user_cannot_read_a_topup(user, unrelated_user):
    topup = await create_bank_topup(user)

    assert read_error(await unrelated_user.get(f"/wallet/topups/{topup['id']}")) == (
        404,
        "not_found",
    )
