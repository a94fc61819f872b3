import asyncio

import pytest

from dev.fakes.outcomes import RETURN_DELAY, SETTLEMENT_DELAY, Outcome
from tests.support.clients import read_error, read_json
from tests.support.drops import create_draft, post_send
from tests.support.wallet import (
    advance_clock,
    create_bank_withdrawal,
    get_wallet,
    link_bank,
    list_ledger_entries,
    list_transactions,
    post_bank_withdrawal,
    post_manual_withdrawal,
)

pytestmark = pytest.mark.usefixtures("clean_audit")


async def test_withdrawal_debits_the_balance_at_once(sender):
    withdrawal = await create_bank_withdrawal(sender, Outcome.PENDING)

    assert withdrawal["status"] == "pending"
    assert (await get_wallet(sender))["balanceCents"] == 6000


async def test_withdrawal_completes_as_the_clock_advances(sender, client):
    await create_bank_withdrawal(sender, Outcome.PENDING)

    await advance_clock(client, SETTLEMENT_DELAY)

    [transaction] = await list_transactions(sender, type="withdrawal")
    assert transaction["transfer"]["status"] == "completed"


async def test_identity_is_checked_before_the_balance(user):
    assert read_error(await post_manual_withdrawal(user)) == (403, "identity_required")


async def test_withdrawal_above_the_balance_is_refused(sender):
    response = await post_manual_withdrawal(sender, amountCents=10_001)

    assert read_error(response) == (409, "insufficient_balance")


async def test_withdrawal_to_another_users_bank_is_refused(sender, unrelated_user):
    response = await post_bank_withdrawal(sender, await link_bank(unrelated_user))

    assert read_error(response) == (404, "not_found")


@pytest.mark.parametrize("outcome", [Outcome.DECLINED, Outcome.RETURNED])
async def test_unsuccessful_withdrawal_is_reversed(sender, client, outcome):
    await create_bank_withdrawal(sender, outcome)

    await advance_clock(client, RETURN_DELAY)

    assert await list_ledger_entries(sender, type=["withdrawal", "reversal"]) == [
        ("reversal", "settled", 4000),
        ("withdrawal", "settled", -4000),
    ]


async def test_repeat_of_a_full_withdrawal_returns_the_same_transfer(sender):
    withdrawal = read_json(await post_manual_withdrawal(sender, amountCents=10_000))

    response = await post_manual_withdrawal(sender, id=withdrawal["id"], amountCents=10_000)

    assert read_json(response) == withdrawal


async def test_concurrent_withdrawals_and_sends_cannot_overdraw(sender):
    bank_link = await link_bank(sender)
    drafts = [await create_draft(sender, amountCents=2500) for _ in range(5)]

    responses = await asyncio.gather(
        *(post_bank_withdrawal(sender, bank_link, amountCents=2500) for _ in range(5)),
        *(post_send(sender, draft) for draft in drafts),
    )

    assert sum(response.is_success for response in responses) == 4
    assert (await get_wallet(sender))["balanceCents"] == 0


async def test_manual_withdrawal_never_reaches_the_provider(sender, client, providers):
    read_json(await post_manual_withdrawal(sender))

    await advance_clock(client, SETTLEMENT_DELAY)

    assert providers.payments.transfers == {}
