from uuid import uuid4

import pytest

from tests.support.accounts import delete_account
from tests.support.cli import run_command
from tests.support.clients import read_error
from tests.support.drops import create_opened_drop
from tests.support.replies import create_reply

REPORT_ID = "0b6f1c1e-58a5-4c0f-9d57-3f1f0a2b7c44"


@pytest.fixture
async def drop(sender, recipient):
    return await create_opened_drop(sender, recipient)


async def post_report(user, drop, **fields):
    body = {"id": REPORT_ID, "dropId": drop["id"], "reason": "harassment"}
    return await user.post("/reports", json=body | fields)


async def read_output(runtime, *arguments):
    result = await run_command(runtime, *arguments)
    assert result.exit_code == 0, result.output
    return result.output


async def test_repeated_report_is_listed_once(runtime, sender, recipient, drop):
    for _ in range(2):
        (await post_report(recipient, drop)).raise_for_status()

    assert (await read_output(runtime, "reports", "list")).count(str(sender.user_id)) == 1


async def test_report_of_a_drop_shows_its_card(runtime, recipient, drop):
    await post_report(recipient, drop)

    assert "Happy birthday!" in await read_output(runtime, "reports", "show", REPORT_ID)


async def test_reported_reply_outlives_its_authors_account(runtime, sender, recipient, drop):
    reply = await create_reply(recipient, drop, text="Something unkind")
    await post_report(sender, drop, replyId=reply["id"])

    await delete_account(recipient)

    assert "Something unkind" in await read_output(runtime, "reports", "show", REPORT_ID)


async def test_details_cannot_control_the_terminal(runtime, recipient, drop):
    await post_report(recipient, drop, details="\x1b[2J[bold]")

    assert r"\x1b[2J[bold]" in await read_output(runtime, "reports", "list")


async def test_own_reply_cannot_be_reported(recipient, drop):
    reply = await create_reply(recipient, drop)

    assert read_error(await post_report(recipient, drop, replyId=reply["id"])) == (404, "not_found")


async def test_another_users_drop_cannot_be_reported(unrelated_user, drop):
    assert read_error(await post_report(unrelated_user, drop)) == (404, "not_found")


async def test_reports_are_rate_limited(recipient, drop):
    for _ in range(20):
        await post_report(recipient, drop, id=str(uuid4()))

    assert read_error(await post_report(recipient, drop)) == (429, "rate_limited")


async def test_resolved_report_moves_to_the_resolved_list(runtime, recipient, drop):
    await post_report(recipient, drop)

    await read_output(runtime, "reports", "resolve", REPORT_ID, "--note", "Warned")

    assert REPORT_ID not in await read_output(runtime, "reports", "list")
    assert REPORT_ID in await read_output(runtime, "reports", "list", "--resolved")


async def test_resolution_is_in_the_audit_log(runtime, recipient, drop):
    await post_report(recipient, drop)

    await read_output(runtime, "reports", "resolve", REPORT_ID, "--note", "Warned")

    assert REPORT_ID in await read_output(runtime, "audit-log", "list")


async def test_unknown_report_cannot_be_resolved(runtime):
    result = await run_command(runtime, "reports", "resolve", REPORT_ID, "--note", "Warned")

    assert result.exit_code == 1
    assert "does not exist" in result.output
