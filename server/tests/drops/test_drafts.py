import asyncio
from uuid import uuid4

import pytest

from tests.support.clients import read_error, read_json
from tests.support.drop_actions import create_distant_place
from tests.support.drops import (
    build_page,
    build_text_block,
    create_draft,
    create_sent_drop,
    get_drop,
    list_drops,
    put_draft,
)

PAGES = [build_page(build_text_block("One")), build_page(build_text_block("Two"))]


def read_page_texts(drop):
    return [page["blocks"][0]["text"] for page in drop["pages"]]


async def test_new_draft_has_revision_one(sender):
    draft = await create_draft(sender)

    assert (draft["status"], draft["revision"]) == ("draft", 1)


async def test_draft_may_be_empty(sender):
    draft = read_json(await sender.put(f"/drops/{uuid4()}", json={"revision": 0, "pages": []}))

    assert [item["id"] for item in await list_drops(sender, "sender")] == [draft["id"]]


async def test_edit_increments_the_revision(sender):
    draft = await create_draft(sender)

    edited_draft = read_json(await put_draft(sender, draft["id"], revision=1, amountCents=3000))

    assert (edited_draft["revision"], edited_draft["amountCents"]) == (2, 3000)


async def test_edit_reorders_pages(sender):
    draft = await create_draft(sender, pages=PAGES)

    await put_draft(sender, draft["id"], revision=1, pages=PAGES[::-1])

    assert read_page_texts(await get_drop(sender, draft)) == ["Two", "One"]


async def test_edit_removes_omitted_pages(sender):
    draft = await create_draft(sender, pages=PAGES)

    await put_draft(sender, draft["id"], revision=1, pages=PAGES[1:])

    assert read_page_texts(await get_drop(sender, draft)) == ["Two"]


async def test_repeated_save_returns_the_same_revision(sender):
    fields = {"pages": PAGES, "deliverAt": "2027-04-01T09:00:00+02:00"}
    draft = await create_draft(sender, **fields)

    assert read_json(await put_draft(sender, draft["id"], **fields))["revision"] == 1


async def test_stale_edit_reports_the_stored_revision(sender):
    draft = await create_draft(sender)

    response = await put_draft(sender, draft["id"], revision=0, amountCents=3000)

    assert read_error(response) == (409, "revision_conflict")
    assert response.json()["details"] == {"revision": 1}


async def test_one_of_two_concurrent_first_saves_succeeds(sender):
    drop_id = uuid4()

    responses = await asyncio.gather(
        put_draft(sender, drop_id, amountCents=1000), put_draft(sender, drop_id, amountCents=2000)
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


@pytest.mark.parametrize(
    ("fields", "expected_address"),
    [
        ({"recipientPhone": "\u202a+1 202.555.0142\u202c"}, "+12025550142"),
        ({"recipientPhone": None, "recipientEmail": " Maya@Example.COM"}, "maya@example.com"),
    ],
)
async def test_recipient_address_is_normalized(sender, fields, expected_address):
    draft = await create_draft(sender, **fields)

    assert (draft["recipientPhone"] or draft["recipientEmail"]) == expected_address


async def test_text_limit_counts_code_points(sender):
    draft = await create_draft(sender, pages=[build_page(build_text_block("🎂" * 1000))])

    assert read_page_texts(await get_drop(sender, draft)) == ["🎂" * 1000]


INVALID_FIELDS = {
    "amount_below_minimum": {"amountCents": 499},
    "amount_above_maximum": {"amountCents": 50_001},
    "fractional_cents": {"amountCents": 1999.5},
    "two_addresses": {"recipientEmail": "maya@example.com"},
    "eleven_pages": {"pages": [build_page() for _ in range(11)]},
    "duplicate_page_id": {"pages": [PAGES[0], PAGES[0]]},
    "thirteen_blocks": {"pages": [build_page(*[build_text_block()] * 13)]},
    "text_too_long": {"pages": [build_page(build_text_block("a" * 1001))]},
    "nul_character": {"pages": [build_page(build_text_block("a\0"))]},
    "text_in_photo_block": {"pages": [build_page({"type": "photo", "text": "Hello"})]},
    "time_without_offset": {"deliverAt": "2027-04-01T09:00:00"},
    "unknown_time_zone": {"deliverTimeZone": "Europe/Naples"},
}


@pytest.mark.parametrize("fields", INVALID_FIELDS.values(), ids=INVALID_FIELDS)
async def test_invalid_draft_is_rejected(sender, fields):
    assert read_error(await put_draft(sender, **fields)) == (422, "invalid_request")


async def test_draft_cannot_reference_unknown_media(sender):
    page = build_page({"type": "photo", "mediaId": str(uuid4())})

    assert (await put_draft(sender, pages=[page])).status_code == 404


async def test_draft_cannot_reference_another_users_place(runtime, sender, unrelated_user):
    private_place = await create_distant_place(runtime, owner_id=unrelated_user.user_id)

    assert (await put_draft(sender, placeId=private_place.id)).status_code == 404


async def test_another_user_cannot_overwrite_a_draft(sender, unrelated_user):
    draft = await create_draft(sender)

    assert read_error(await put_draft(unrelated_user, draft["id"], revision=1)) == (
        404,
        "not_found",
    )


async def test_sent_drop_cannot_be_edited(sender):
    drop = await create_sent_drop(sender)

    response = await put_draft(sender, drop["id"], revision=1, amountCents=9000)

    assert read_error(response) == (409, "invalid_drop_status")


async def test_delete_removes_the_draft(sender):
    draft = await create_draft(sender)

    await sender.delete(f"/drops/{draft['id']}")

    assert await list_drops(sender, "sender") == []


async def test_sent_drop_cannot_be_deleted(sender):
    drop = await create_sent_drop(sender)

    assert read_error(await sender.delete(f"/drops/{drop['id']}")) == (409, "invalid_drop_status")
