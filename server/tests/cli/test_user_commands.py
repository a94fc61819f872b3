import pytest

from pinpost.users.service import lock_user
from tests.support.auth import post_code, request_code
from tests.support.cli import run_command
from tests.support.clients import read_json
from tests.support.drops import create_sent_drop

OLD_PHONE = "+12025550118"
NEW_PHONE = "+12025550199"


@pytest.fixture
async def user(runtime, create_user, place):
    user = await create_user("Asha Patel", phone=OLD_PHONE, balance_cents=4250)
    async with runtime.begin_transaction() as context:
        (await lock_user(context, user.user_id)).email = "asha@example.com"
    return user


async def change_phone(runtime, identifier, new_phone):
    arguments = ["users", "change-phone", identifier, new_phone, "--reason", "Lost phone"]
    return await run_command(runtime, *arguments)


async def sign_in(client, providers, phone):
    return read_json(await post_code(client, phone, await request_code(client, providers, phone)))


@pytest.mark.parametrize("identifier", ["{user_id}", "+1 (202) 555-0118", " Asha@Example.com"])
async def test_show_accepts_each_identifier(runtime, user, identifier):
    result = await run_command(runtime, "users", "show", identifier.format(user_id=user.user_id))

    assert "Asha Patel" in result.stdout
    assert "$42.50" in result.stdout


@pytest.mark.parametrize(
    ("identifier", "expected_message"),
    [
        (NEW_PHONE, "no user matches"),
        ("202 555 0118", "is not a phone number with a country code"),
        ("asha@", "is not an e-mail address"),
    ],
)
async def test_show_names_the_cause_of_a_failed_lookup(runtime, identifier, expected_message):
    assert expected_message in (await run_command(runtime, "users", "show", identifier)).stderr


async def test_drops_lists_both_roles(runtime, user, sender):
    sent_drop = await create_sent_drop(user)
    received_drop = await create_sent_drop(sender, user)

    _, *rows = (await run_command(runtime, "users", "drops", OLD_PHONE)).stdout.splitlines()

    expected_cells = [[sent_drop["id"], "sender"], [received_drop["id"], "recipient"]]
    assert [row.split()[:2] for row in rows] == expected_cells


async def test_new_phone_signs_in_to_the_same_account(runtime, client, providers, user):
    await change_phone(runtime, OLD_PHONE, "+1 202-555-0199")

    assert (await sign_in(client, providers, NEW_PHONE))["userId"] == str(user.user_id)


async def test_old_phone_signs_in_to_a_new_account(runtime, client, providers, user):
    await change_phone(runtime, OLD_PHONE, NEW_PHONE)

    assert (await sign_in(client, providers, OLD_PHONE))["userId"] != str(user.user_id)


async def test_phone_change_revokes_sessions(runtime, user):
    await change_phone(runtime, OLD_PHONE, NEW_PHONE)

    assert (await user.get("/me")).status_code == 401


async def test_phone_of_another_account_is_refused(runtime, user, sender):
    result = await change_phone(runtime, OLD_PHONE, sender.phone)

    assert f"belongs to user_id={sender.user_id}" in result.stderr


async def test_deleted_account_cannot_get_a_phone(runtime, recipient):
    (await recipient.delete("/me")).raise_for_status()

    assert "is deleted" in (await change_phone(runtime, recipient.user_id, NEW_PHONE)).stderr
