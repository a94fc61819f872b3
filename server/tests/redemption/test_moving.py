from datetime import timedelta

import pytest

from tests.support.clients import read_error, read_json
from tests.support.drop_actions import (
    create_charity,
    create_distant_place,
    post_check_in,
    post_move,
)
from tests.support.drops import create_opened_drop, create_sent_drop, list_drops


@pytest.fixture
async def new_place(runtime):
    return await create_distant_place(runtime)


async def test_recipient_sees_the_new_place(recipient, drop, new_place):
    await post_move(recipient, drop, new_place)

    [moved_drop] = await list_drops(recipient, "recipient")
    assert moved_drop["place"]["name"] == new_place.name


async def test_move_changes_only_the_place(recipient, drop, new_place):
    moved_drop = read_json(await post_move(recipient, drop, new_place))

    changed_fields = {name for name in drop if drop[name] != moved_drop[name]}
    assert changed_fields == {"place", "placeId", "movedAt"}


async def test_check_in_succeeds_only_at_the_new_place(recipient, drop, new_place):
    await post_move(recipient, drop, new_place)

    assert read_error(await post_check_in(recipient, drop)) == (409, "too_far_from_place")
    assert (await post_check_in(recipient, drop, lat=new_place.lat, lon=new_place.lon)).is_success


async def test_repeated_move_changes_nothing(clock, recipient, drop, new_place):
    moved_drop = read_json(await post_move(recipient, drop, new_place))
    clock.advance_time(timedelta(minutes=1))

    assert read_json(await post_move(recipient, drop, new_place)) == moved_drop


async def test_drop_can_return_to_a_place_that_the_sender_added(runtime, sender, recipient, place):
    private_place = await create_distant_place(runtime, owner_id=sender.user_id)
    drop = await create_opened_drop(sender, recipient, placeId=private_place.id)
    read_json(await post_move(recipient, drop, place))

    await post_move(recipient, drop, private_place)

    [moved_drop] = await list_drops(recipient, "recipient")
    assert moved_drop["placeId"] == private_place.id


async def test_drop_cannot_move_to_another_users_place(runtime, recipient, unrelated_user, drop):
    private_place = await create_distant_place(runtime, owner_id=unrelated_user.user_id)

    assert (await post_move(recipient, drop, private_place)).status_code == 404


async def test_drop_cannot_move_to_a_charity(runtime, recipient, drop):
    response = await post_move(recipient, drop, await create_charity(runtime))

    assert read_error(response) == (422, "cannot_move_to_charity")


async def test_unopened_donation_cannot_be_moved(runtime, sender, recipient, place):
    charity = await create_charity(runtime)
    drop = await create_sent_drop(sender, recipient, placeId=charity.id)

    assert read_error(await post_move(recipient, drop, place)) == (409, "invalid_drop_status")


async def test_redeemed_drop_cannot_be_moved(recipient, drop, new_place):
    await post_check_in(recipient, drop)

    assert read_error(await post_move(recipient, drop, new_place)) == (409, "invalid_drop_status")


async def test_sender_cannot_move_the_drop(sender, drop, new_place):
    assert read_error(await post_move(sender, drop, new_place)) == (404, "not_found")
