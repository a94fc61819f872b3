from datetime import timedelta

import pytest

from pinpost.scheduler import run_all_jobs
from tests.support.accounts import EMAIL, get_preferences, set_preference, verify_email
from tests.support.drop_actions import collect_new_messages, post_open
from tests.support.drops import create_opened_drop, create_sent_drop
from tests.support.replies import create_reply
from tests.support.wallet import advance_clock

EVENT_TEXTS = {
    "received": "Sam Rivera sent you a gift",
    "opened": "Your gift to Maya was opened",
    "reply": "Maya sent you a reply",
    "expiring": "Your gift from Sam Rivera expires in 30 days",
    "refunded": "Your gift to Maya was refunded",
}


async def cause_every_event(runtime, sender, recipient):
    drop = await create_sent_drop(sender, recipient)
    await run_all_jobs(runtime)
    await post_open(recipient, drop)
    await create_reply(recipient, drop)
    await advance_clock(sender, timedelta(days=335))
    await advance_clock(sender, timedelta(days=30))


async def test_only_the_changed_preference_is_off(sender):
    await set_preference(sender, "reply", sms=False)

    defaults = {event: {"sms": True, "email": True} for event in EVENT_TEXTS}
    assert await get_preferences(sender) == defaults | {"reply": {"sms": False, "email": True}}


@pytest.mark.parametrize("muted_event", EVENT_TEXTS)
@pytest.mark.parametrize(("muted_channel", "other_channel"), [("sms", "email"), ("email", "sms")])
async def test_only_the_muted_message_is_not_sent(
    runtime, providers, sender, recipient, muted_event, muted_channel, other_channel
):
    for user, email in ((sender, "sam@example.com"), (recipient, "maya@example.com")):
        await verify_email(user, providers, email)
        await set_preference(user, muted_event, **{muted_channel: False})

    await cause_every_event(runtime, sender, recipient)

    messages = providers.sms_sender.list_messages()
    for event, text in EVENT_TEXTS.items():
        channels = sorted("email" if item.html else "sms" for item in messages if text in item.text)
        assert channels == ([other_channel] if event == muted_event else ["email", "sms"])


async def test_queued_message_is_not_sent_to_a_removed_address(
    runtime, providers, sender, recipient
):
    await verify_email(sender, providers)
    await create_opened_drop(sender, recipient)

    await sender.delete("/me/email")

    assert await collect_new_messages(runtime, EMAIL) == []
