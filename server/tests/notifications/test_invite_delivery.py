from datetime import timedelta

import pytest

from pinpost.notifications.outbox import deliver_due_messages
from pinpost.providers.errors import ProviderRejectedError, ProviderUnavailableError
from tests.support.accounts import (
    EMAIL,
    block_person,
    create_email_drop,
    set_preference,
    verify_email,
)
from tests.support.clients import read_error
from tests.support.drop_actions import collect_new_messages, post_cancel
from tests.support.drops import UNREGISTERED_PHONE, create_opened_drop, create_sent_drop, get_drop
from tests.support.published_events import capture_event_types


@pytest.fixture
async def failed_drop(runtime, providers, sender):
    drop = await create_sent_drop(sender)
    providers.sms_sender.error = ProviderRejectedError("unknown number")
    await deliver_due_messages(runtime)
    providers.sms_sender.error = None
    return drop


async def post_resend(user, drop):
    return await user.post(f"/drops/{drop['id']}/resend")


async def get_invite_status(sender, drop):
    return (await get_drop(sender, drop))["inviteStatus"]


async def send_and_cancel(runtime, sender, repeat_count, **fields):
    for _ in range(repeat_count):
        drop = await create_sent_drop(sender, **fields)
        await deliver_due_messages(runtime)
        await post_cancel(sender, drop)


async def observe_invite(runtime, sender, phone):
    """Return what the sender sees while sending to `phone` and resending past the limit."""
    drop = await create_sent_drop(sender, recipientPhone=phone, amountCents=500)
    observations = [drop["inviteStatus"], drop["recipientUserId"]]
    for _ in range(5):
        await deliver_due_messages(runtime)
        observations.append(await get_invite_status(sender, drop))
        response = await post_resend(sender, drop)
        observations.append((response.status_code, response.json().get("details")))
        runtime.providers.clock.advance_time(timedelta(minutes=10))
    return observations


async def test_status_changes_from_pending_to_sent(runtime, sender):
    drop = await create_sent_drop(sender)

    await deliver_due_messages(runtime)

    assert (drop["inviteStatus"], await get_invite_status(sender, drop)) == ("pending", "sent")


@pytest.mark.parametrize(("error", "event_count"), [(None, 1), (ProviderRejectedError("no"), 2)])
async def test_each_status_change_is_published(runtime, providers, sender, error, event_count):
    await create_sent_drop(sender)
    providers.sms_sender.error = error

    async with capture_event_types(runtime, sender) as event_types:
        await deliver_due_messages(runtime)

    assert event_types == ["drop_changed"] * event_count


async def test_sender_sees_a_rejected_invite(sender, failed_drop):
    assert await get_invite_status(sender, failed_drop) == "failed"


async def test_resend_delivers_a_failed_invite(runtime, sender, failed_drop):
    await post_resend(sender, failed_drop)

    assert len(await collect_new_messages(runtime, UNREGISTERED_PHONE)) == 1
    assert await get_invite_status(sender, failed_drop) == "sent"


async def test_second_resend_in_ten_minutes_is_rate_limited(sender, failed_drop):
    await post_resend(sender, failed_drop)

    assert read_error(await post_resend(sender, failed_drop)) == (429, "rate_limited")


async def test_opened_drop_cannot_be_resent(sender, recipient):
    drop = await create_opened_drop(sender, recipient)

    assert read_error(await post_resend(sender, drop)) == (409, "invalid_drop_status")


async def test_only_the_sender_can_resend(sender, recipient):
    drop = await create_sent_drop(sender, recipient)

    assert read_error(await post_resend(recipient, drop)) == (404, "not_found")


async def test_pending_invite_of_a_cancelled_drop_is_not_sent(runtime, sender):
    await post_cancel(sender, await create_sent_drop(sender))

    assert await collect_new_messages(runtime, UNREGISTERED_PHONE) == []


async def test_send_and_cancel_loop_reaches_each_address_five_times(
    runtime, providers, sender, recipient
):
    await verify_email(recipient, providers)

    await send_and_cancel(runtime, sender, 8, recipientPhone=recipient.phone)

    for address in (recipient.phone, EMAIL):
        messages = providers.sms_sender.list_messages(address)
        assert sum("sent you a gift" in message.text for message in messages) == 5


async def test_subaddresses_share_one_limit(runtime, providers, sender):
    for index in range(7):
        email = f"test+{index}@example.com"
        await send_and_cancel(runtime, sender, 1, recipientPhone=None, recipientEmail=email)

    assert len(providers.email_sender.list_messages()) == 5


async def test_invite_over_the_limit_is_sent_the_next_day(runtime, clock, sender):
    await send_and_cancel(runtime, sender, 7)
    await create_sent_drop(sender)
    await deliver_due_messages(runtime)

    clock.advance_time(timedelta(days=1))

    assert len(await collect_new_messages(runtime, UNREGISTERED_PHONE)) == 1


async def test_limit_does_not_reveal_that_two_addresses_share_an_account(
    runtime, providers, sender, recipient
):
    await verify_email(recipient, providers)
    await send_and_cancel(runtime, sender, 5, recipientPhone=recipient.phone)

    drop = await create_email_drop(sender)
    await deliver_due_messages(runtime)

    assert await get_invite_status(sender, drop) == "sent"


@pytest.mark.parametrize("error", [None, ProviderUnavailableError("outage")])
async def test_registered_muted_and_blocking_recipients_look_unregistered(
    runtime, providers, create_user, sender, error
):
    registered_user, muting_user, blocking_user = [await create_user() for _ in range(3)]
    await set_preference(muting_user, "received", sms=False)
    earlier_drop = await create_sent_drop(sender, blocking_user)
    await block_person(blocking_user, earlier_drop)
    await post_cancel(sender, earlier_drop)
    providers.sms_sender.error = error

    expected_observations = await observe_invite(runtime, sender, UNREGISTERED_PHONE)

    for user in (registered_user, muting_user, blocking_user):
        assert await observe_invite(runtime, sender, user.phone) == expected_observations
