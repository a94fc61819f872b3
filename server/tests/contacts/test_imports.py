import asyncio
import json
from uuid import uuid4

import pytest

from tests.support.accounts import create_contact, list_contacts, put_contact
from tests.support.clients import read_error, read_json

IMPORT_URL = f"/contacts/imports/{uuid4()}"
BIRTHDAY = {"month": 2, "day": 29, "year": None}
MAYA = {"name": "Maya", "phone": "+12025550142"}


async def post_batch(user, *entries):
    """Post with json.dumps, which escapes an unpaired surrogate as JSON.stringify does."""
    headers = {"Content-Type": "application/json"}
    return await user.post(IMPORT_URL, content=json.dumps({"entries": entries}), headers=headers)


async def import_one_contact(user, *entries):
    read_json(await post_batch(user, *entries))
    [contact] = await list_contacts(user)
    return contact


def build_entries(indexes):
    return [{"email": f"friend{index}@example.com"} for index in indexes]


async def test_result_counts_new_duplicate_and_invalid_entries(sender):
    entries = [MAYA, {"name": "M. Rossi", "phone": "(202) 555-0142"}, {"phone": "*611"}, {}]

    result = read_json(await post_batch(sender, *entries))

    assert result == {"importedCount": 1, "duplicateCount": 1, "invalidCount": 2}


@pytest.mark.parametrize(
    ("field", "value", "expected_value"),
    [
        ("name", " ", None),
        ("name", "x" * 400, "x" * 60),
        ("name", "Ma\x00ya", "Maya"),
        ("name", "Maya\ud83d", "Maya"),
        ("email", "not an address", None),
        ("birthday", {"month": 13, "day": 1}, None),
        ("birthday", BIRTHDAY | {"year": 1604}, BIRTHDAY),
    ],
)
async def test_invalid_field_does_not_lose_the_entry(sender, field, value, expected_value):
    assert (await import_one_contact(sender, MAYA | {field: value}))[field] == expected_value


async def test_named_birthday_needs_no_address(sender):
    contact = await import_one_contact(sender, {"name": "Nonna", "birthday": BIRTHDAY})

    assert contact["birthday"] == BIRTHDAY


async def test_duplicate_supplies_a_missing_birthday(sender):
    contact = await import_one_contact(sender, MAYA, MAYA | {"birthday": BIRTHDAY})

    assert contact["birthday"] == BIRTHDAY


async def test_contact_names_the_import_that_added_its_birthday(sender):
    await create_contact(sender, **MAYA)

    contact = await import_one_contact(sender, MAYA | {"birthday": BIRTHDAY})

    assert IMPORT_URL.endswith(contact["birthdayImportId"])


async def test_named_entry_is_preferred_to_its_nameless_duplicate(sender):
    assert (await import_one_contact(sender, MAYA | {"name": None}, MAYA))["name"] == "Maya"


async def test_people_who_share_a_number_keep_their_own_birthdays(sender):
    partner = MAYA | {"name": "Luca", "birthday": {"month": 7, "day": 1}}

    await post_batch(sender, MAYA, partner)

    has_birthday = {item["name"]: bool(item["birthday"]) for item in await list_contacts(sender)}
    assert has_birthday == {"Maya": False, "Luca": True}


async def test_concurrent_repeats_of_a_batch_add_one_contact(sender):
    await asyncio.gather(*(post_batch(sender, MAYA) for _ in range(3)))

    assert len(await list_contacts(sender)) == 1


async def test_undo_restores_the_list_across_batches(sender):
    typed_contact = await create_contact(sender, **MAYA)
    await post_batch(sender, MAYA | {"birthday": BIRTHDAY}, *build_entries([0]))
    await post_batch(sender, *build_entries([1]))

    await sender.delete(IMPORT_URL)

    assert await list_contacts(sender) == [typed_contact]


async def test_undo_keeps_an_edited_contact(sender):
    contact = await import_one_contact(sender, MAYA)
    edited_contact = read_json(await put_contact(sender, contact["id"], birthday=BIRTHDAY))

    await sender.delete(IMPORT_URL)

    assert await list_contacts(sender) == [edited_contact]


async def test_another_user_cannot_undo_an_import(sender, unrelated_user):
    contact = await import_one_contact(sender, MAYA)

    await unrelated_user.delete(IMPORT_URL)

    assert await list_contacts(sender) == [contact]


async def test_5000_contacts_load_in_one_request(sender):
    for start in range(0, 5000, 1000):
        await post_batch(sender, *build_entries(range(start, start + 1000)))

    assert len(await list_contacts(sender)) == 5000


async def test_cursor_continues_within_one_import(sender):
    await post_batch(sender, *build_entries(range(3)))
    first_page = read_json(await sender.get("/contacts", params={"limit": 2}))

    response = await sender.get("/contacts", params={"cursor": first_page["nextCursor"]})

    assert first_page["items"] + read_json(response)["items"] == await list_contacts(sender)


async def test_oversized_batch_is_refused(sender):
    response = await post_batch(sender, *build_entries(range(1001)))

    assert read_error(response) == (422, "invalid_request")


async def test_batch_past_the_contact_limit_adds_nothing(sender, monkeypatch):
    monkeypatch.setattr("pinpost.contacts.service.MAX_CONTACT_COUNT", 2)

    response = await post_batch(sender, *build_entries(range(3)))

    assert read_error(response) == (409, "contact_limit_reached")
    assert await list_contacts(sender) == []
