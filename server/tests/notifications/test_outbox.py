import asyncio
from datetime import timedelta

import pytest

from pinpost.notifications import outbox
from pinpost.notifications.outbox import deliver_due_messages
from pinpost.providers.errors import ProviderRejectedError, ProviderUnavailableError
from tests.support.accounts import create_email_drop
from tests.support.drops import create_sent_drop, get_drop


async def count_messages_after(runtime, duration):
    runtime.providers.clock.advance_time(duration)
    await deliver_due_messages(runtime)
    return len(runtime.providers.sms_sender.list_messages())


async def test_concurrent_workers_send_each_message_once(runtime, sender):
    for index in range(12):
        await create_sent_drop(sender, recipientPhone=f"+120255501{index:02}", amountCents=500)

    await asyncio.gather(deliver_due_messages(runtime), deliver_due_messages(runtime))

    assert await count_messages_after(runtime, timedelta(days=1)) == 12


async def test_retry_delay_doubles(runtime, providers, sender):
    await create_sent_drop(sender)
    providers.sms_sender.error = ProviderUnavailableError("outage")
    await deliver_due_messages(runtime)
    await count_messages_after(runtime, timedelta(minutes=1))
    providers.sms_sender.error = None

    counts = [await count_messages_after(runtime, timedelta(minutes=1)) for _ in range(2)]

    assert counts == [0, 1]


async def test_rejected_message_is_not_retried(runtime, providers, sender):
    await create_sent_drop(sender)
    providers.sms_sender.error = ProviderRejectedError("unknown number")
    await deliver_due_messages(runtime)
    providers.sms_sender.error = None

    assert await count_messages_after(runtime, timedelta(days=1)) == 0


async def test_message_fails_after_the_last_attempt(runtime, providers, sender):
    drop = await create_sent_drop(sender)
    providers.sms_sender.error = ProviderUnavailableError("outage")

    for _ in range(outbox.MAX_ATTEMPT_COUNT):
        await count_messages_after(runtime, outbox.MAX_RETRY_DELAY)

    assert (await get_drop(sender, drop))["inviteStatus"] == "failed"


async def test_slow_message_does_not_delay_a_later_one(runtime, providers, sender, monkeypatch):
    email_started, sms_sent = asyncio.Event(), asyncio.Event()
    completion_order = []

    async def send_email_after_sms(email, content):
        email_started.set()
        await sms_sent.wait()
        completion_order.append("email")

    async def send_sms(phone, text):
        completion_order.append("sms")
        sms_sent.set()

    monkeypatch.setattr(providers.email_sender, "send_email", send_email_after_sms)
    monkeypatch.setattr(providers.sms_sender, "send_sms", send_sms)
    await create_email_drop(sender)
    job = asyncio.create_task(deliver_due_messages(runtime))
    await email_started.wait()

    await create_sent_drop(sender)
    await job

    assert completion_order == ["sms", "email"]


async def wait_indefinitely(email, content):
    await asyncio.Event().wait()


async def raise_unexpected_error(email, content):
    raise RuntimeError("unexpected")


@pytest.mark.parametrize("send_email", [wait_indefinitely, raise_unexpected_error])
async def test_interrupted_message_is_retried(runtime, providers, sender, send_email):
    await create_email_drop(sender)
    with pytest.MonkeyPatch.context() as monkeypatch:
        monkeypatch.setattr(outbox, "SEND_TIMEOUT_SECONDS", 0.01)
        monkeypatch.setattr(providers.email_sender, "send_email", send_email)
        await deliver_due_messages(runtime)

    assert await count_messages_after(runtime, outbox.LEASE_DURATION) == 1
