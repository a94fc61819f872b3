from datetime import timedelta

from pinpost.providers.errors import ProviderRejectedError
from tests.support.accounts import (
    EMAIL,
    create_email_drop,
    post_email_code,
    request_email_code,
    verify_email,
)
from tests.support.auth import build_wrong_code
from tests.support.clients import read_error, read_json
from tests.support.drops import list_drops


async def list_received_ids(user):
    return [drop["id"] for drop in await list_drops(user, "recipient")]


async def test_waiting_drop_appears_after_verification(providers, sender, recipient):
    drop = await create_email_drop(sender, "TEST@Example.com")

    await verify_email(recipient, providers, "test@example.com")

    assert await list_received_ids(recipient) == [drop["id"]]


async def test_later_drop_reaches_the_verified_address(providers, sender, recipient):
    await verify_email(recipient, providers)

    drop = await create_email_drop(sender)

    assert await list_received_ids(recipient) == [drop["id"]]


async def test_unverified_address_receives_no_drop(providers, sender, unrelated_user):
    await request_email_code(unrelated_user, providers)

    await create_email_drop(sender)

    assert await list_received_ids(unrelated_user) == []


async def test_code_is_bound_to_the_requesting_user(providers, recipient, unrelated_user):
    code = await request_email_code(recipient, providers)

    assert read_error(await post_email_code(unrelated_user, code)) == (422, "code_incorrect")


async def test_code_is_bound_to_the_address(providers, unrelated_user):
    code = await request_email_code(unrelated_user, providers, "noor@example.com")

    assert read_error(await post_email_code(unrelated_user, code, EMAIL)) == (422, "code_incorrect")


async def test_five_failures_lock_out_the_correct_code(providers, recipient):
    code = await request_email_code(recipient, providers)
    for _ in range(5):
        await post_email_code(recipient, build_wrong_code(code))

    assert read_error(await post_email_code(recipient, code)) == (429, "code_locked")


async def test_another_users_requests_and_failures_do_not_lock_out_the_owner(
    providers, clock, recipient, unrelated_user
):
    for _ in range(5):
        clock.advance_time(timedelta(seconds=30))
        code = await request_email_code(unrelated_user, providers)
        await post_email_code(unrelated_user, build_wrong_code(code))

    assert (await verify_email(recipient, providers))["email"] == EMAIL


async def test_eleventh_code_in_a_day_is_rate_limited(providers, unrelated_user):
    for index in range(10):
        await request_email_code(unrelated_user, providers, f"test{index}@example.com")

    response = await unrelated_user.post("/me/email/code", json={"email": EMAIL})

    assert read_error(response) == (429, "rate_limited")


async def test_refused_address_is_reported(providers, recipient):
    providers.email_sender.error = ProviderRejectedError("unknown mailbox")

    response = await recipient.post("/me/email/code", json={"email": EMAIL})

    assert read_error(response) == (422, "provider_rejected")


async def test_address_moves_to_the_account_that_verified_it_last(
    providers, recipient, unrelated_user
):
    await verify_email(unrelated_user, providers)

    await verify_email(recipient, providers)

    assert read_json(await unrelated_user.get("/me"))["email"] is None


async def test_removed_address_keeps_its_drops_and_receives_no_more(providers, sender, recipient):
    await verify_email(recipient, providers)
    earlier_drop = await create_email_drop(sender)

    await recipient.delete("/me/email")
    await create_email_drop(sender)

    assert await list_received_ids(recipient) == [earlier_drop["id"]]
