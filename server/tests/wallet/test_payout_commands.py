import pytest

from dev.fakes.outcomes import RETURN_DELAY, Outcome
from pinpost.scheduler import run_all_jobs
from tests.support.cli import run_command
from tests.support.clients import read_json
from tests.support.drop_actions import (
    DROP_LIFETIME,
)
from tests.support.drops import create_opened_drop, create_sent_drop
from tests.support.ledger import get_balance_cents, get_place_balance_cents
from tests.support.payouts import list_payouts, set_payout_account
from tests.support.wallet import (
    advance_clock,
    create_bank_topup,
    list_transactions,
    post_manual_withdrawal,
)

pytestmark = pytest.mark.usefixtures("clean_audit")


@pytest.fixture
async def unpaid_charity(sender, recipient, charity):
    await create_opened_drop(sender, recipient, placeId=charity.id, amountCents=2550)
    return charity


@pytest.fixture
async def request_id(sender):
    return read_json(await post_manual_withdrawal(sender, amountCents=4000))["id"]


@pytest.fixture
async def deleted_user(create_user, place, client):
    """A user whose Drop expired after they deleted their account."""
    user = await create_user(balance_cents=2500)
    await create_sent_drop(user, amountCents=2500)
    (await user.delete("/me")).raise_for_status()
    await advance_clock(client, DROP_LIFETIME)
    return user


async def record_payment(runtime, command, *arguments, reference="WIRE-1"):
    return await run_command(runtime, "payouts", command, *arguments, "--reference", reference)


async def find_listed_row(runtime, identifier):
    lines = (await run_command(runtime, "payouts", "list")).stdout.splitlines()
    return next((line for line in lines if str(identifier) in line), None)


async def test_list_shows_a_place_without_an_account(runtime, unpaid_charity):
    row = await find_listed_row(runtime, unpaid_charity.id)

    assert "City Harvest  $25.50  none: pay manually" in row


async def test_list_shows_why_payouts_are_suspended(runtime, unpaid_charity):
    await set_payout_account(runtime, unpaid_charity, Outcome.DECLINED)
    await run_all_jobs(runtime)

    assert "suspended: declined" in await find_listed_row(runtime, unpaid_charity.id)


async def test_list_shows_whom_to_contact_about_a_request(runtime, sender, request_id):
    assert f"Samuel Rivera  {sender.phone}  $40.00" in await find_listed_row(runtime, request_id)


async def test_list_shows_a_refund_to_a_deleted_account(runtime, deleted_user):
    assert "$25.00" in await find_listed_row(runtime, deleted_user.user_id)


@pytest.mark.parametrize("amount", ["25.50", "25,5", "$25.50"])
async def test_recorded_payment_debits_the_place(runtime, unpaid_charity, amount):
    await record_payment(runtime, "record-place", unpaid_charity.id, amount)

    assert await get_place_balance_cents(runtime, unpaid_charity) == 0


async def test_recorded_payment_is_in_the_audit_log(runtime, unpaid_charity):
    await record_payment(runtime, "record-place", unpaid_charity.id, "25.50")

    result = await run_command(runtime, "audit-log", "list", "--search", "record_place_payment")

    assert "amount_cents=2550" in result.stdout


@pytest.mark.parametrize(
    ("amount", "message"),
    [
        ("25.51", "exceeds balance_cents=2550"),
        ("0", "greater than zero"),
        ("ten", "not a dollar amount"),
    ],
)
async def test_invalid_amount_is_refused(runtime, unpaid_charity, amount, message):
    result = await record_payment(runtime, "record-place", unpaid_charity.id, amount)

    assert message in result.stderr
    assert await list_payouts(runtime, unpaid_charity) == []


async def test_unknown_place_is_refused(runtime):
    result = await record_payment(runtime, "record-place", "test:unknown", "10")

    assert "place_id=test:unknown does not exist" in result.stderr


async def test_repeated_reference_debits_once(runtime, unpaid_charity):
    for reference in ("WIRE-1", " wire-1"):
        await record_payment(runtime, "record-place", unpaid_charity.id, "10", reference=reference)

    assert await list_payouts(runtime, unpaid_charity) == [("completed", 1000)]


async def test_recorded_payment_debits_a_deleted_account(runtime, deleted_user):
    await record_payment(runtime, "record-deleted-account", deleted_user.user_id, "25")

    assert await get_balance_cents(runtime, deleted_user) == 0


async def test_active_user_is_not_debited_without_a_request(runtime, sender):
    result = await record_payment(runtime, "record-deleted-account", sender.user_id, "25")

    assert "is not deleted" in result.stderr


async def test_recorded_request_completes_without_a_second_debit(runtime, sender, request_id):
    await record_payment(runtime, "record-request", request_id)

    [withdrawal] = await list_transactions(sender, type="withdrawal")
    assert withdrawal["transfer"]["status"] == "completed"


async def test_request_cannot_be_recorded_twice(runtime, request_id):
    await record_payment(runtime, "record-request", request_id)

    result = await record_payment(runtime, "record-request", request_id, reference="WIRE-2")

    assert "has status=completed" in result.stderr


async def test_request_is_not_paid_after_its_topup_was_returned(runtime, sender, client):
    await create_bank_topup(sender, Outcome.RETURNED, amountCents=4000)
    withdrawal = read_json(await post_manual_withdrawal(sender, amountCents=14_000))
    await advance_clock(client, RETURN_DELAY)

    result = await record_payment(runtime, "record-request", withdrawal["id"])

    assert "balance_cents=-4000 is negative" in result.stderr


async def test_request_of_a_suspended_user_is_not_paid(runtime, sender, request_id):
    await run_command(runtime, "users", "suspend", sender.user_id, "--reason", "Fraud")

    result = await record_payment(runtime, "record-request", request_id)

    assert "is suspended" in result.stderr


async def test_reversing_a_request_twice_restores_the_balance_once(runtime, sender, request_id):
    for _ in range(2):
        await run_command(runtime, "payouts", "reverse", request_id, "--reason", "No bank account")

    assert await get_balance_cents(runtime, sender) == 10_000
