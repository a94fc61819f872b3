import asyncio
from datetime import datetime, timedelta
from uuid import uuid4

import pytest

from pinpost.drops.jobs import deliver_due_drops
from tests.support.clients import read_error, read_json
from tests.support.drop_actions import DROP_LIFETIME, collect_new_messages, post_cancel
from tests.support.drops import create_draft, create_sent_drop, get_drop, list_drops, post_send
from tests.support.ledger import get_balance_cents
from tests.support.published_events import capture_event_types

DELIVERY_DELAY = timedelta(days=3)
INVALID_DELAYS = [timedelta(minutes=-1), timedelta(days=367)]


def build_schedule(clock, delay=DELIVERY_DELAY):
    return {"deliverAt": (clock.get_time() + delay).isoformat(), "deliverTimeZone": "Europe/Rome"}


async def post_reschedule(user, drop, schedule):
    return await user.post(f"/drops/{drop['id']}/reschedule", json=schedule)


async def post_deliver(user, drop):
    return await user.post(f"/drops/{drop['id']}/deliver")


@pytest.fixture
async def drop(clock, sender, recipient):
    return await create_sent_drop(sender, recipient, amountCents=2500, **build_schedule(clock))


async def test_money_is_held_at_send(runtime, sender, drop):
    assert (drop["status"], drop["sentAt"]) == ("scheduled", None)
    assert await get_balance_cents(runtime, sender) == 7500


@pytest.mark.parametrize("delay", INVALID_DELAYS)
async def test_send_rejects_a_time_outside_the_next_year(runtime, clock, sender, delay):
    draft = await create_draft(sender, **build_schedule(clock, delay))

    assert read_error(await post_send(sender, draft)) == (422, "invalid_delivery_time")
    assert await get_balance_cents(runtime, sender) == 10_000


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/drops/{id}"),
        ("GET", "/drops/{id}/replies"),
        ("POST", "/drops/{id}/open"),
        ("GET", "/invites/{id}"),
        ("GET", "/d/{id}"),
    ],
)
async def test_drop_looks_nonexistent_before_delivery(recipient, drop, method, path):
    unknown_id = str(uuid4())
    expected_response = await recipient.request(method, path.format(id=unknown_id))

    response = await recipient.request(method, path.format(id=drop["id"]))

    assert response.status_code == expected_response.status_code
    assert response.text.replace(drop["id"], unknown_id) == expected_response.text


async def test_drop_is_not_listed_before_delivery(recipient, drop):
    assert await list_drops(recipient, "recipient") == []
    assert await list_drops(recipient, "recipient", status="scheduled") == []


async def test_recipient_gets_no_event_before_delivery(runtime, clock, sender, recipient):
    async with capture_event_types(runtime, recipient) as event_types:
        drop = await create_sent_drop(sender, recipient, **build_schedule(clock))
        await post_reschedule(sender, drop, build_schedule(clock, timedelta(days=5)))
        await post_cancel(sender, drop)

    assert event_types == []


async def test_recipient_gets_no_message_before_delivery(runtime, clock, recipient, drop):
    clock.advance_time(DELIVERY_DELAY - timedelta(seconds=1))

    assert await collect_new_messages(runtime, recipient.phone) == []


async def test_job_delivers_at_the_scheduled_time(runtime, clock, recipient, drop):
    clock.advance_time(DELIVERY_DELAY)

    await deliver_due_drops(runtime)

    assert (await get_drop(recipient, drop))["sentAt"] == drop["deliverAt"]


async def test_lifetime_starts_at_a_late_delivery(runtime, clock, recipient, drop):
    clock.advance_time(DELIVERY_DELAY + timedelta(days=2))

    await deliver_due_drops(runtime)

    expires_at = datetime.fromisoformat((await get_drop(recipient, drop))["expiresAt"])
    assert expires_at == clock.get_time() + DROP_LIFETIME


async def test_concurrent_deliveries_send_one_invite(runtime, clock, sender, recipient, drop):
    clock.advance_time(DELIVERY_DELAY)

    await asyncio.gather(
        deliver_due_drops(runtime), post_deliver(sender, drop), deliver_due_drops(runtime)
    )

    assert len(await collect_new_messages(runtime, recipient.phone)) == 1


async def test_reschedule_postpones_delivery(runtime, clock, sender, drop):
    await post_reschedule(sender, drop, build_schedule(clock, timedelta(days=5)))
    clock.advance_time(DELIVERY_DELAY)

    await deliver_due_drops(runtime)

    assert (await get_drop(sender, drop))["status"] == "scheduled"


@pytest.mark.parametrize(
    ("local_time", "expected_time"),
    [
        ("2027-11-07T01:30:00-04:00", "2027-11-07T05:30:00Z"),
        ("2027-11-07T01:30:00-05:00", "2027-11-07T06:30:00Z"),
    ],
)
async def test_offset_selects_one_of_two_repeated_hours(sender, drop, local_time, expected_time):
    schedule = {"deliverAt": local_time, "deliverTimeZone": "America/New_York"}

    rescheduled_drop = read_json(await post_reschedule(sender, drop, schedule))

    assert rescheduled_drop["deliverAt"] == expected_time
    assert rescheduled_drop["deliverTimeZone"] == "America/New_York"


@pytest.mark.parametrize("delay", INVALID_DELAYS)
async def test_reschedule_rejects_a_time_outside_the_next_year(clock, sender, drop, delay):
    response = await post_reschedule(sender, drop, build_schedule(clock, delay))

    assert read_error(response) == (422, "invalid_delivery_time")


async def test_delivered_drop_cannot_be_rescheduled(clock, sender, drop):
    await post_deliver(sender, drop)

    response = await post_reschedule(sender, drop, build_schedule(clock))

    assert read_error(response) == (409, "invalid_drop_status")


async def test_deliver_now_makes_the_drop_visible(sender, recipient, drop):
    await post_deliver(sender, drop)

    assert (await get_drop(recipient, drop))["status"] == "sent"


async def test_repeated_deliver_now_changes_nothing(clock, sender, drop):
    delivered_drop = read_json(await post_deliver(sender, drop))
    clock.advance_time(timedelta(seconds=1))

    assert read_json(await post_deliver(sender, drop)) == delivered_drop


async def test_deliver_now_rejects_a_draft(sender):
    draft = await create_draft(sender)

    assert read_error(await post_deliver(sender, draft)) == (409, "invalid_drop_status")


async def test_cancelled_drop_is_refunded_and_not_delivered(
    runtime, clock, sender, recipient, drop
):
    await post_cancel(sender, drop)
    clock.advance_time(DELIVERY_DELAY)

    assert await collect_new_messages(runtime, recipient.phone) == []
    assert await get_balance_cents(runtime, sender) == 10_000
