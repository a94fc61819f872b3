"""A move or a redemption tells the sender its date and nothing else."""

from datetime import timedelta

import pytest

from pinpost.scheduler import run_all_jobs
from tests.support.clients import read_json
from tests.support.drop_actions import (
    collect_new_messages,
    create_distant_place,
    post_check_in,
    post_move,
)
from tests.support.drops import create_sent_drop, get_drop, list_drops
from tests.support.published_events import capture_event_types

START_OF_DAY = "2027-03-10T00:00:00Z"
EXPECTED_CHANGES = {
    "move": {"movedAt": START_OF_DAY},
    "check_in": {"status": "redeemed", "redeemedAt": START_OF_DAY},
    "venue_redemption": {"status": "redeemed", "redeemedAt": START_OF_DAY},
}
UNAFFECTED_PATHS = ["/wallet", "/wallet/transactions", "/wallet/statements", "/contacts/recent"]

pytestmark = pytest.mark.parametrize("action_name", EXPECTED_CHANGES)


@pytest.fixture
def perform_action(action_name, runtime, clock, staff, recipient, drop):
    async def perform_named_action():
        clock.advance_time(timedelta(hours=1))
        match action_name:
            case "move":
                read_json(await post_move(recipient, drop, await create_distant_place(runtime)))
            case "check_in":
                read_json(await post_check_in(recipient, drop))
            case "venue_redemption":
                await staff.redeem_code(drop["redeemCode"], "32")

    return perform_named_action


async def test_drop_shows_only_the_date(action_name, perform_action, sender, drop):
    previous_view = await get_drop(sender, drop)

    await perform_action()

    view = await get_drop(sender, drop)
    changes = {name: value for name, value in view.items() if value != previous_view[name]}
    assert changes == EXPECTED_CHANGES[action_name]


async def test_list_order_is_unchanged(perform_action, clock, sender, drop):
    clock.advance_time(timedelta(minutes=1))
    expected_ids = [(await create_sent_drop(sender))["id"], drop["id"]]

    await perform_action()

    assert [item["id"] for item in await list_drops(sender, "sender")] == expected_ids


async def test_other_responses_are_unchanged(perform_action, sender):
    expected_bodies = [read_json(await sender.get(path)) for path in UNAFFECTED_PATHS]

    await perform_action()

    assert [read_json(await sender.get(path)) for path in UNAFFECTED_PATHS] == expected_bodies


async def test_sender_gets_no_event(perform_action, runtime, sender):
    await run_all_jobs(runtime)

    async with capture_event_types(runtime, sender) as event_types:
        await perform_action()
        await run_all_jobs(runtime)

    assert event_types == []


async def test_sender_gets_no_message(perform_action, runtime, sender):
    await run_all_jobs(runtime)

    await perform_action()

    assert await collect_new_messages(runtime, sender.phone) == []
