import asyncio
from datetime import datetime, timedelta

import pytest

from pinpost.drops.jobs import send_expiry_reminders
from pinpost.scheduler import run_all_jobs
from tests.support.drop_actions import collect_new_messages, post_check_in
from tests.support.drops import create_opened_drop, create_sent_drop


@pytest.fixture
async def drop(runtime, sender, recipient):
    """An opened Drop whose invite has been sent."""
    drop = await create_opened_drop(sender, recipient)
    await run_all_jobs(runtime)
    return drop


def advance_clock(clock, drop, *, days_before_expiry):
    target_time = datetime.fromisoformat(drop["expiresAt"]) - timedelta(days=days_before_expiry)
    clock.advance_time(target_time - clock.get_time())


async def count_reminders(runtime, drop, *, days_before_expiry):
    advance_clock(runtime.providers.clock, drop, days_before_expiry=days_before_expiry)
    return len(await collect_new_messages(runtime, drop["recipientPhone"]))


async def test_reminders_are_sent_30_and_7_days_ahead(runtime, drop):
    expected_counts = {31: 0, 30: 1, 29: 0, 8: 0, 7: 1, 6: 0}

    counts = {
        days: await count_reminders(runtime, drop, days_before_expiry=days)
        for days in expected_counts
    }

    assert counts == expected_counts


async def test_reminder_links_to_the_drop(runtime, clock, recipient, drop):
    advance_clock(clock, drop, days_before_expiry=30)

    [text] = await collect_new_messages(runtime, recipient.phone)

    assert drop["inviteUrl"] in text


async def test_reminder_that_was_due_during_downtime_is_sent_late(runtime, drop):
    assert await count_reminders(runtime, drop, days_before_expiry=12) == 1
    assert await count_reminders(runtime, drop, days_before_expiry=7) == 1


async def test_downtime_over_both_lead_times_sends_one_reminder(runtime, drop):
    assert await count_reminders(runtime, drop, days_before_expiry=3) == 1
    assert await count_reminders(runtime, drop, days_before_expiry=2) == 0


async def test_concurrent_workers_send_one_reminder(runtime, clock, recipient, drop):
    advance_clock(clock, drop, days_before_expiry=30)

    await asyncio.gather(*(send_expiry_reminders(runtime) for _ in range(4)))

    assert len(await collect_new_messages(runtime, recipient.phone)) == 1


async def test_overdue_drop_gets_no_reminder(runtime, clock, recipient, drop):
    advance_clock(clock, drop, days_before_expiry=0)

    await send_expiry_reminders(runtime)

    assert await collect_new_messages(runtime, recipient.phone) == []


async def test_redeemed_drop_gets_no_reminder(runtime, recipient, drop):
    await post_check_in(recipient, drop)

    assert await count_reminders(runtime, drop, days_before_expiry=30) == 0


async def test_recipient_without_an_account_is_reminded(runtime, sender):
    drop = await create_sent_drop(sender)
    await run_all_jobs(runtime)

    assert await count_reminders(runtime, drop, days_before_expiry=30) == 1
