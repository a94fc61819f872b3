import pytest
from sqlalchemy import text
from sqlalchemy.exc import IntegrityError

from pinpost.providers.errors import ProviderUnavailableError
from pinpost.providers.payments import TransferEventType
from pinpost.scheduler import run_all_jobs
from pinpost.wallet.audit.transfer_checks import EVENT_MATCH_TIMEOUT, STALLED_ATTEMPT_COUNT
from tests.support.cli import run_command
from tests.support.drop_actions import (
    post_cancel,
    post_check_in,
)
from tests.support.drops import create_opened_drop, create_sent_drop
from tests.support.ledger import list_violations
from tests.support.wallet import (
    RETRY_DELAY,
    advance_clock,
    create_bank_topup,
    create_bank_withdrawal,
)


@pytest.fixture
async def populated_ledger(sender, recipient, unrelated_user):
    """A ledger with a top-up, a withdrawal, and a sent, a cancelled and a redeemed Drop."""
    await create_bank_topup(sender)
    await create_bank_withdrawal(sender)
    await create_sent_drop(sender, amountCents=3000)
    await post_cancel(sender, await create_sent_drop(sender))
    await post_check_in(recipient, await create_opened_drop(sender, recipient))


async def execute_statements(runtime, *statements):
    async with runtime.begin_transaction() as context:
        for statement in statements:
            await context.session.execute(text(statement))


async def corrupt_ledger(runtime, statement):
    await execute_statements(
        runtime,
        "ALTER TABLE wallet_transactions DISABLE TRIGGER USER",
        statement,
        "ALTER TABLE wallet_transactions ENABLE TRIGGER USER",
    )


async def list_violation_names(runtime):
    return {violation.name for violation in await list_violations(runtime)}


@pytest.mark.parametrize(
    "statement",
    [
        "UPDATE wallet_transactions SET amount_cents = 1",
        "DELETE FROM wallet_transactions",
        "TRUNCATE wallet_transactions",
    ],
)
async def test_database_refuses_to_change_a_settled_transaction(runtime, sender, statement):
    with pytest.raises(IntegrityError, match="settled wallet transaction"):
        await execute_statements(runtime, statement)


async def test_command_passes_on_a_consistent_ledger(runtime, populated_ledger):
    result = await run_command(runtime, "ledger", "audit")

    assert (result.exit_code, result.stdout) == (0, "No violations.\n")


async def test_command_fails_and_names_the_corrupted_drop(runtime, sender):
    drop = await create_sent_drop(sender)
    await corrupt_ledger(runtime, "DELETE FROM wallet_transactions WHERE type = 'gift_hold'")

    result = await run_command(runtime, "ledger", "audit")

    assert result.exit_code == 1
    assert f"wrong_drop_totals  drop_id={drop['id']}" in result.stdout


@pytest.mark.parametrize(
    ("transaction_type", "assignment", "expected_name"),
    [
        ("gift_hold", "amount_cents = -1", "wrong_drop_totals"),
        ("gift_refund", "amount_cents = 2501", "wrong_drop_totals"),
        ("redemption_payout", "amount_cents = 2499", "wrong_drop_totals"),
        (
            "redemption_payout",
            "user_id = (SELECT sender_id FROM drops LIMIT 1)",
            "wrong_drop_participant",
        ),
        ("topup", "amount_cents = 99999", "wrong_transfer_totals"),
        ("withdrawal", "amount_cents = -1", "wrong_transfer_totals"),
        ("topup", "transfer_id = NULL", "transaction_without_cause"),
        ("withdrawal", "status = 'pending', settled_at = NULL", "unsettled_transaction"),
        ("topup", "settled_at = '2027-02-28'", "backdated_settlement"),
        ("withdrawal", "amount_cents = -14001", "overdraft"),
        ("topup", "amount_cents = 200001", "daily_limit_exceeded"),
    ],
)
async def test_changed_transaction_is_reported(
    runtime, populated_ledger, transaction_type, assignment, expected_name
):
    await corrupt_ledger(
        runtime, f"UPDATE wallet_transactions SET {assignment} WHERE type = '{transaction_type}'"
    )

    assert expected_name in await list_violation_names(runtime)


@pytest.mark.parametrize(
    ("statement", "expected_names"),
    [
        ("UPDATE drops SET status = 'expired' WHERE status = 'sent'", {"wrong_drop_totals"}),
        ("UPDATE transfers SET status = 'returned'", {"wrong_transfer_totals"}),
        ("UPDATE users SET kyc_status = 'none'", {"unverified_withdrawal", "daily_limit_exceeded"}),
    ],
)
async def test_status_that_contradicts_the_ledger_is_reported(
    runtime, populated_ledger, statement, expected_names
):
    await execute_statements(runtime, statement)

    assert await list_violation_names(runtime) == expected_names


async def test_disabled_trigger_is_reported(runtime):
    await execute_statements(runtime, "ALTER TABLE wallet_transactions DISABLE TRIGGER USER")

    assert await list_violation_names(runtime) == {"ledger_unprotected"}


async def test_unmatched_event_is_reported_after_a_timeout(runtime, providers, clock):
    providers.payments.events.schedule_event("unknown-transfer", TransferEventType.COMPLETED)
    await run_all_jobs(runtime)
    assert await list_violation_names(runtime) == set()

    clock.advance_time(EVENT_MATCH_TIMEOUT)

    assert await list_violation_names(runtime) == {"unmatched_provider_event"}


async def test_informational_event_is_not_reported(runtime, providers, clock):
    providers.payments.events.schedule_event("", TransferEventType.INFORMATIONAL)
    await run_all_jobs(runtime)

    clock.advance_time(EVENT_MATCH_TIMEOUT)

    assert await list_violation_names(runtime) == set()


async def test_adjustment_is_reported_until_it_is_dismissed(runtime, providers):
    providers.payments.events.schedule_event("", TransferEventType.ADJUSTMENT)
    await run_all_jobs(runtime)
    assert await list_violation_names(runtime) == {"provider_adjustment"}

    await run_command(runtime, "ledger", "dismiss-event", 1, "--reason", "Bank fee")

    assert await list_violation_names(runtime) == set()


async def test_transfer_that_the_provider_never_answers_is_reported(
    runtime, user, providers, client
):
    providers.payments.error_before_acceptance = ProviderUnavailableError("timeout")
    await create_bank_topup(user)

    for _ in range(STALLED_ATTEMPT_COUNT):
        await advance_clock(client, RETRY_DELAY)

    assert await list_violation_names(runtime) == {"stalled_transfer"}
