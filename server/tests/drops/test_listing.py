from datetime import timedelta

import pytest

from tests.support.clients import read_error, read_json
from tests.support.drops import create_draft, create_opened_drop, create_sent_drop, list_drops


def read_ids(drops):
    return [drop["id"] for drop in drops]


async def get_page(sender, **params):
    return read_json(await sender.get("/drops", params={"role": "sender", "limit": 2, **params}))


async def test_list_is_newest_first(clock, sender):
    older_drop = await create_sent_drop(sender)
    clock.advance_time(timedelta(minutes=1))
    newer_drop = await create_sent_drop(sender)

    assert read_ids(await list_drops(sender, "sender")) == read_ids([newer_drop, older_drop])


async def test_list_has_only_the_requested_role(sender, recipient):
    drop = await create_sent_drop(sender, recipient)

    assert read_ids(await list_drops(recipient, "recipient")) == [drop["id"]]
    assert await list_drops(recipient, "sender") == []


async def test_list_filters_by_several_statuses(sender, recipient):
    await create_draft(sender)
    await create_sent_drop(sender)
    await create_opened_drop(sender, recipient)

    drops = await list_drops(sender, "sender", status=["sent", "opened"])

    assert sorted(drop["status"] for drop in drops) == ["opened", "sent"]


async def test_pages_have_each_drop_once_when_times_are_equal(sender):
    drafts = [await create_draft(sender) for _ in range(4)]

    first_page = await get_page(sender)
    last_page = await get_page(sender, cursor=first_page["nextCursor"])

    assert sorted(read_ids(first_page["items"] + last_page["items"])) == sorted(read_ids(drafts))
    assert last_page["nextCursor"] is None


async def test_new_drop_does_not_shift_the_next_page(clock, sender):
    for _ in range(3):
        await create_draft(sender)
    cursor = (await get_page(sender))["nextCursor"]
    expected_page = await get_page(sender, cursor=cursor)

    clock.advance_time(timedelta(minutes=1))
    await create_draft(sender)

    assert await get_page(sender, cursor=cursor) == expected_page


@pytest.mark.parametrize("params", [{"cursor": "abc"}, {"limit": 101}, {"status": "lost"}])
async def test_invalid_parameter_is_rejected(sender, params):
    response = await sender.get("/drops", params={"role": "sender", **params})

    assert read_error(response) == (422, "invalid_request")
