from datetime import timedelta

from tests.support.accounts import delete_account, sign_in
from tests.support.auth import post_code, request_code
from tests.support.cli import run_command
from tests.support.clients import read_error
from tests.support.drop_actions import collect_new_messages, post_check_in
from tests.support.drops import UNREGISTERED_PHONE, create_opened_drop, create_sent_drop
from tests.support.ledger import get_balance_cents


async def run_account_command(runtime, command, user):
    result = await run_command(runtime, "users", command, user.user_id, "--reason", "Review 12")
    assert result.exit_code == 0, result.output


async def post_correct_code(client, providers, user):
    return await post_code(client, user.phone, await request_code(client, providers, user.phone))


async def test_suspension_revokes_the_token(runtime, sender):
    await run_account_command(runtime, "suspend", sender)

    assert read_error(await sender.get("/me")) == (401, "unauthorized")


async def test_suspended_user_cannot_sign_in(runtime, client, providers, sender):
    await run_account_command(runtime, "suspend", sender)

    response = await post_correct_code(client, providers, sender)

    assert read_error(response) == (403, "account_suspended")


async def test_deleting_first_does_not_evade_a_suspension(runtime, client, providers, recipient):
    await delete_account(recipient)
    await run_account_command(runtime, "suspend", recipient)

    response = await post_correct_code(client, providers, recipient)

    assert read_error(response) == (403, "account_suspended")


async def test_unsuspended_user_regains_the_account(app, runtime, client, sender):
    await run_account_command(runtime, "suspend", sender)

    await run_account_command(runtime, "unsuspend", sender)

    assert (await sign_in(app, client, sender.phone)).user_id == sender.user_id


async def test_scheduled_drop_is_refunded(runtime, clock, sender):
    await create_sent_drop(sender, deliverAt=(clock.get_time() + timedelta(days=1)).isoformat())

    await run_account_command(runtime, "suspend", sender)

    assert await get_balance_cents(runtime, sender) == 10_000


async def test_pending_invite_is_not_sent(runtime, sender):
    await create_sent_drop(sender)

    await run_account_command(runtime, "suspend", sender)

    assert await collect_new_messages(runtime, UNREGISTERED_PHONE) == []


async def test_delivered_gift_stays_redeemable(runtime, sender, recipient):
    drop = await create_opened_drop(sender, recipient)
    await run_account_command(runtime, "suspend", sender)

    await post_check_in(recipient, drop)

    assert await get_balance_cents(runtime, recipient) == 2500


async def test_both_commands_are_in_the_audit_log(runtime, sender):
    await run_account_command(runtime, "suspend", sender)
    await run_account_command(runtime, "unsuspend", sender)

    assert (await run_command(runtime, "audit-log", "list")).output.count("Review 12") == 2
