from datetime import timedelta

from tests.support.accounts import create_email_drop
from tests.support.clients import read_error, read_json
from tests.support.drop_actions import DROP_LIFETIME, post_cancel, post_open
from tests.support.drops import create_draft, create_sent_drop
from tests.support.wallet import advance_clock


async def get_invite(user, drop):
    return await user.get(f"/invites/{drop['id']}")


async def test_other_user_learns_only_the_masked_address(sender, unrelated_user):
    drop = await create_email_drop(sender, "maya@example.com")

    assert read_json(await get_invite(unrelated_user, drop)) == {
        "role": None,
        "senderName": "Sam Rivera",
        "addressKind": "email",
        "maskedAddress": "m•••@example.com",
    }


async def test_lookup_grants_no_access(sender, unrelated_user):
    drop = await create_sent_drop(sender)
    await get_invite(unrelated_user, drop)

    assert read_error(await post_open(unrelated_user, drop)) == (404, "not_found")


async def test_participants_get_their_roles(sender, recipient):
    drop = await create_sent_drop(sender, recipient)

    roles = [read_json(await get_invite(user, drop))["role"] for user in (sender, recipient)]

    assert roles == ["sender", "recipient"]


async def test_lookup_requires_sign_in(client, sender):
    drop = await create_sent_drop(sender)

    assert read_error(await get_invite(client, drop)) == (401, "unauthorized")


async def test_drop_that_cannot_be_claimed_is_not_found(client, clock, sender, unrelated_user):
    expired_drop = await create_sent_drop(sender)
    await advance_clock(client, DROP_LIFETIME)
    deliver_at = clock.get_time() + timedelta(days=1)
    drops = [
        expired_drop,
        await create_draft(sender),
        await create_sent_drop(sender, deliverAt=deliver_at.isoformat()),
        read_json(await post_cancel(sender, await create_sent_drop(sender))),
    ]

    assert [(await get_invite(unrelated_user, drop)).status_code for drop in drops] == [404] * 4
