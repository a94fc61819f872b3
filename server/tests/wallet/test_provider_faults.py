import asyncio
from datetime import timedelta

import pytest

from dev.fakes.outcomes import RETURN_DELAY, SETTLEMENT_DELAY, Outcome
from pinpost.providers.errors import ProviderRejectedError, ProviderUnavailableError
from pinpost.providers.payments import TransferEventType
from pinpost.scheduler import run_all_jobs
from pinpost.users.models import KycStatus
from pinpost.wallet.audit.transfer_checks import STALLED_ATTEMPT_COUNT
from pinpost.wallet.transfers.events import sync_transfer_events
from tests.support.clients import read_error
from tests.support.drops import create_draft, create_sent_drop, post_send
from tests.support.wallet import (
    RETRY_DELAY,
    advance_clock,
    create_bank_topup,
    create_bank_withdrawal,
    create_card_topup,
    get_wallet,
    list_ledger_entries,
    post_manual_withdrawal,
)

pytestmark = pytest.mark.usefixtures("clean_audit")

COMPLETED = TransferEventType.COMPLETED
FAILED = TransferEventType.FAILED
PENDING = TransferEventType.PENDING


@pytest.fixture
async def overdrawn_user(create_user, place, client):
    """A user whose 40.00 top-up was returned after they sent 25.00 of it."""
    user = await create_user(kyc_status=KycStatus.VERIFIED)
    await create_bank_topup(user, Outcome.RETURNED)
    await create_sent_drop(user, amountCents=2500)
    await advance_clock(client, RETURN_DELAY)
    return user


async def test_timeout_after_acceptance_credits_a_topup_once(user, providers, client):
    providers.payments.error_after_acceptance = ProviderUnavailableError("timeout")
    assert (await create_bank_topup(user))["status"] == "pending"

    providers.payments.error_after_acceptance = None
    await advance_clock(client, RETRY_DELAY)

    assert len(providers.payments.transfers) == 1
    assert await list_ledger_entries(user) == [("topup", "settled", 4000)]


async def test_long_outage_never_reverses_an_accepted_withdrawal(sender, providers, client):
    providers.payments.error_after_acceptance = ProviderUnavailableError("timeout")
    await create_bank_withdrawal(sender)
    for _ in range(STALLED_ATTEMPT_COUNT):
        await advance_clock(client, timedelta(days=1))

    providers.payments.error_after_acceptance = None
    await advance_clock(client, RETRY_DELAY)

    assert len(providers.payments.transfers) == 1
    assert (await get_wallet(sender))["balanceCents"] == 6000


async def test_crash_between_the_call_and_the_commit_credits_once(user, providers, client, runtime):
    providers.payments.error_before_acceptance = ProviderUnavailableError("timeout")
    await create_bank_topup(user)
    providers.payments.error_before_acceptance = None
    providers.payments.error_after_acceptance = RuntimeError("crash")
    providers.clock.advance_time(RETRY_DELAY)
    with pytest.raises(RuntimeError, match="crash"):
        await run_all_jobs(runtime)

    providers.payments.error_after_acceptance = None
    await advance_clock(client, RETRY_DELAY)

    assert len(providers.payments.transfers) == 1
    assert await list_ledger_entries(user) == [("topup", "settled", 4000)]


async def test_event_that_precedes_its_transfers_identifier_is_applied_later(
    user, providers, client
):
    providers.payments.error_after_acceptance = ProviderUnavailableError("timeout")
    await create_bank_topup(user, Outcome.PENDING)
    await advance_clock(client, SETTLEMENT_DELAY)

    providers.payments.error_after_acceptance = None
    await advance_clock(client, RETRY_DELAY)

    assert await list_ledger_entries(user) == [("topup", "settled", 4000)]


async def test_rejection_after_authorization_fails_the_topup(user, providers):
    providers.payments.error_before_acceptance = ProviderRejectedError("authorization expired")

    assert (await create_bank_topup(user))["status"] == "failed"


@pytest.mark.parametrize(
    ("event_types", "expected_entries"),
    [
        ([COMPLETED, COMPLETED], [("topup", "settled", 4000)]),
        ([COMPLETED, PENDING], [("topup", "settled", 4000)]),
        ([FAILED, PENDING, COMPLETED], [("topup", "failed", 4000)]),
        (
            [COMPLETED, FAILED, FAILED, COMPLETED],
            [("reversal", "settled", -4000), ("topup", "settled", 4000)],
        ),
    ],
)
async def test_duplicated_or_reordered_topup_events(
    user, runtime, providers, event_types, expected_entries
):
    topup = await create_bank_topup(user, Outcome.PENDING)
    for event_type in event_types:
        providers.payments.events.schedule_event(topup["id"], event_type)

    await asyncio.gather(*(sync_transfer_events(runtime) for _ in range(4)))

    assert await list_ledger_entries(user) == expected_entries


@pytest.mark.parametrize(
    "event_types", [[FAILED, FAILED], [FAILED, COMPLETED], [COMPLETED, FAILED, COMPLETED, FAILED]]
)
async def test_duplicated_or_reordered_events_reverse_a_withdrawal_once(
    sender, runtime, providers, event_types
):
    withdrawal = await create_bank_withdrawal(sender, Outcome.PENDING)
    for event_type in event_types:
        providers.payments.events.schedule_event(withdrawal["id"], event_type)

    await asyncio.gather(*(sync_transfer_events(runtime) for _ in range(4)))

    assert await list_ledger_entries(sender, type="reversal") == [("reversal", "settled", 4000)]


async def test_return_after_spending_makes_the_balance_negative(overdrawn_user):
    assert (await get_wallet(overdrawn_user))["balanceCents"] == -2500


async def test_negative_balance_blocks_sending(overdrawn_user):
    response = await post_send(overdrawn_user, await create_draft(overdrawn_user))

    assert read_error(response) == (409, "negative_balance")


async def test_negative_balance_blocks_withdrawing(overdrawn_user):
    assert read_error(await post_manual_withdrawal(overdrawn_user)) == (409, "negative_balance")


async def test_topup_repays_a_negative_balance(overdrawn_user):
    await create_card_topup(overdrawn_user, amountCents=3000)

    assert (await get_wallet(overdrawn_user))["balanceCents"] == 500
