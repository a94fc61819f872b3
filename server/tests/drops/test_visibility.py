import pytest

from pinpost.scheduler import run_all_jobs
from tests.support.clients import read_error
from tests.support.drop_actions import post_cancel, post_open
from tests.support.drops import (
    create_draft,
    create_opened_drop,
    create_sent_drop,
    get_drop,
    list_drops,
)

SENDER_ONLY_REQUESTS = [("DELETE", ""), ("POST", "/cancel"), ("POST", "/deliver")]


@pytest.mark.parametrize(
    ("method", "suffix"), [("GET", ""), ("POST", "/open"), *SENDER_ONLY_REQUESTS]
)
async def test_drop_does_not_exist_for_an_unrelated_user(
    sender, recipient, unrelated_user, method, suffix
):
    drop = await create_sent_drop(sender, recipient)

    response = await unrelated_user.request(method, f"/drops/{drop['id']}{suffix}")

    assert read_error(response) == (404, "not_found")


@pytest.mark.parametrize(("method", "suffix"), SENDER_ONLY_REQUESTS)
async def test_recipient_cannot_act_as_the_sender(sender, recipient, method, suffix):
    drop = await create_sent_drop(sender, recipient)

    response = await recipient.request(method, f"/drops/{drop['id']}{suffix}")

    assert read_error(response) == (404, "not_found")


async def test_sender_cannot_open_the_drop(sender, recipient):
    drop = await create_sent_drop(sender, recipient)

    assert read_error(await post_open(sender, drop)) == (404, "not_found")


async def test_drop_requires_a_bearer_token(client, sender):
    drop = await create_sent_drop(sender)

    assert read_error(await client.get(f"/drops/{drop['id']}")) == (401, "unauthorized")


async def test_recipient_cannot_see_a_draft(sender, recipient):
    draft = await create_draft(sender, recipientPhone=recipient.phone)

    assert (await recipient.get(f"/drops/{draft['id']}")).status_code == 404
    assert await list_drops(recipient, "recipient", status="draft") == []


async def test_recipient_cannot_see_a_cancelled_drop(sender, recipient):
    drop = await create_sent_drop(sender, recipient)

    await post_cancel(sender, drop)

    assert (await recipient.get(f"/drops/{drop['id']}")).status_code == 404
    assert await list_drops(recipient, "recipient", status="cancelled") == []


async def test_recipient_gets_no_card_or_code_before_opening(sender, recipient):
    drop = await get_drop(recipient, await create_sent_drop(sender, recipient))

    assert (drop["pages"], drop["redeemCode"]) == ([], None)


async def test_recipient_never_gets_the_senders_label(sender, recipient):
    drop = await create_opened_drop(sender, recipient, recipientName="Maya from work")

    assert drop["recipientName"] is None


async def test_sender_never_gets_the_redeem_code(sender, recipient):
    drop = await create_opened_drop(sender, recipient)

    assert drop["redeemCode"] not in str(await get_drop(sender, drop))


async def test_sender_cannot_tell_whether_the_address_has_an_account(runtime, sender, recipient):
    drops = [await create_sent_drop(sender, recipient), await create_sent_drop(sender)]
    await run_all_jobs(runtime)

    registered, unregistered = [await get_drop(sender, drop) for drop in drops]

    differing_fields = {name for name in registered if registered[name] != unregistered[name]}
    assert differing_fields == {"id", "inviteUrl", "pages", "recipientPhone"}


async def test_sender_gets_the_recipient_user_id_after_opening(sender, recipient):
    drop = await create_opened_drop(sender, recipient)

    assert (await get_drop(sender, drop))["recipientUserId"] == str(recipient.user_id)
