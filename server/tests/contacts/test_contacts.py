from datetime import datetime

import pytest

from tests.support.accounts import create_contact, create_email_drop, list_contacts, put_contact
from tests.support.clients import read_error, read_json


async def test_repeated_id_replaces_the_contact(sender):
    contact = await create_contact(sender, name="Maya")

    await put_contact(sender, contact["id"], name="Maya Rossi")

    assert await list_contacts(sender) == [contact | {"name": "Maya Rossi"}]


@pytest.mark.parametrize(
    ("owner_phone", "typed_phone", "expected_phone"),
    [
        ("+12025550101", "(202) 555-0142", "+12025550142"),
        ("+442079460101", "020 7946 0142", "+442079460142"),
    ],
)
async def test_national_number_is_read_in_the_owners_region(
    create_user, owner_phone, typed_phone, expected_phone
):
    owner = await create_user(phone=owner_phone)

    assert (await create_contact(owner, phone=typed_phone))["phone"] == expected_phone


async def test_invalid_phone_has_its_own_error_code(sender):
    assert read_error(await put_contact(sender, phone="555")) == (422, "invalid_phone")


async def test_blank_fields_are_null(sender):
    contact = await create_contact(sender, name=" ", phone="", email="Maya@Example.com")

    assert (contact["name"], contact["phone"], contact["email"]) == (None, None, "maya@example.com")


async def test_empty_contact_is_refused(sender):
    assert read_error(await put_contact(sender, name="")) == (422, "invalid_request")


@pytest.mark.parametrize("year", [None, 1996])
async def test_29_february_is_a_birthday(sender, year):
    birthday = {"month": 2, "day": 29, "year": year}

    assert (await create_contact(sender, birthday=birthday))["birthday"] == birthday


@pytest.mark.parametrize(
    "birthday",
    [{"month": 2, "day": 29, "year": 1997}, {"month": 4, "day": 31}, {"month": 0, "day": 1}],
)
async def test_impossible_birthday_is_refused(sender, birthday):
    assert read_error(await put_contact(sender, birthday=birthday)) == (422, "invalid_request")


async def test_birthday_list_omits_contacts_without_one(sender):
    await create_contact(sender)
    contact = await create_contact(sender, birthday={"month": 3, "day": 14})

    assert read_json(await sender.get("/contacts/birthdays"))["items"] == [contact]


async def test_last_sent_at_follows_either_address(sender, clock):
    await create_email_drop(sender, "maya@example.com")

    contact = await create_contact(sender, phone="+12025550199", email="maya@example.com")

    assert datetime.fromisoformat(contact["lastSentAt"]) == clock.get_time()


async def test_deleted_contact_is_not_listed(sender):
    contact = await create_contact(sender)

    await sender.delete(f"/contacts/{contact['id']}")

    assert await list_contacts(sender) == []


async def test_contacts_are_private(sender, unrelated_user):
    await create_contact(sender)

    assert await list_contacts(unrelated_user) == []


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
async def test_another_users_contact_cannot_be_changed(sender, unrelated_user, method):
    contact = await create_contact(sender)

    response = await unrelated_user.request(
        method, f"/contacts/{contact['id']}", json={"name": "Noor"}
    )

    assert read_error(response) == (404, "not_found")
    assert await list_contacts(sender) == [contact]
