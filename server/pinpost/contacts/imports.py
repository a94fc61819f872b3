"""Import of a device's address book, in batches that share an import identifier."""

import asyncio
from collections import defaultdict
from collections.abc import Callable, Iterable, Sequence
from contextlib import suppress
from dataclasses import dataclass, field
from functools import partial
from uuid import UUID, uuid4

from sqlalchemy import delete, insert, select, update

from pinpost.contacts.models import Contact
from pinpost.contacts.schemas import (
    Birthday,
    ContactImportEntry,
    ContactImportResult,
    ImportedBirthday,
)
from pinpost.contacts.service import enforce_contact_limit
from pinpost.runtime import Context
from pinpost.users.addresses import get_phone_region
from pinpost.users.fields import MAX_NAME_LENGTH, normalize_email, normalize_name, normalize_phone
from pinpost.users.models import User
from pinpost.users.service import lock_active_user


@dataclass
class Person:
    """The normalized fields of an entry or of a stored contact."""

    name: str | None
    phone: str | None
    email: str | None
    birthday: dict[str, int | None] | None
    id: UUID = field(default_factory=uuid4)


class DuplicateIndex:
    """Finds a person by phone number; without one, by e-mail address; without either, by name."""

    def __init__(self, people: Iterable[Person]) -> None:
        self._people_by_key: defaultdict[str | None, list[Person]] = defaultdict(list)
        for person in people:
            self.add_person(person)

    def add_person(self, person: Person) -> None:
        for key in filter(None, (person.phone, person.email, person.name)):
            self._people_by_key[key].append(person)

    def find_duplicate(self, person: Person) -> Person | None:
        """An entry with another name and its own birthday is someone who shares the address."""
        for candidate in self._people_by_key[person.phone or person.email or person.name]:
            if person.birthday in (None, candidate.birthday) or person.name == candidate.name:
                return candidate
        return None


async def import_contacts(
    context: Context, owner: User, import_id: UUID, entries: Sequence[ContactImportEntry]
) -> ContactImportResult:
    """Add the new people in `entries`. A duplicate only fills in a missing birthday."""
    people = await asyncio.to_thread(_parse_entries, entries, get_phone_region(owner.phone))
    await lock_active_user(context, owner.id)
    index = DuplicateIndex(await _load_people(context, owner.id))

    new_people = []
    birthday_updates = []
    # Of several duplicates the first is kept, so the most complete ones go first.
    for person in sorted(people, key=lambda person: (not person.name, not person.email)):
        duplicate = index.find_duplicate(person)
        if duplicate is None:
            index.add_person(person)
            new_people.append(person)
        elif person.birthday and not duplicate.birthday:
            duplicate.birthday = person.birthday
            birthday_updates.append(
                {"id": duplicate.id, "birthday": person.birthday, "birthday_import_id": import_id}
            )

    if new_people:
        shared_values = {"owner_id": owner.id, "import_id": import_id, "created_at": context.now}
        await context.session.execute(
            # Without render_nulls, each run of rows with the same null columns is a statement.
            insert(Contact).execution_options(render_nulls=True),
            [vars(person) | shared_values for person in new_people],
        )
        await enforce_contact_limit(context, owner.id)
    if birthday_updates:
        await context.session.execute(update(Contact), birthday_updates)
    return ContactImportResult(
        imported_count=len(new_people),
        duplicate_count=len(people) - len(new_people),
        invalid_count=len(entries) - len(people),
    )


async def undo_import(context: Context, owner_id: UUID, import_id: UUID) -> None:
    await lock_active_user(context, owner_id)
    await context.session.execute(delete(Contact).filter_by(owner_id=owner_id, import_id=import_id))
    await context.session.execute(
        update(Contact)
        .filter_by(owner_id=owner_id, birthday_import_id=import_id)
        .values(birthday=None, birthday_import_id=None)
    )


async def _load_people(context: Context, owner_id: UUID) -> list[Person]:
    columns = (Contact.name, Contact.phone, Contact.email, Contact.birthday, Contact.id)
    rows = await context.session.execute(select(*columns).where(Contact.owner_id == owner_id))
    return [Person(*row) for row in rows]


def _parse_entries(entries: Sequence[ContactImportEntry], region: str | None) -> list[Person]:
    """Return the entries that have a valid address, or a name and a birthday."""
    people = (
        Person(
            name=_parse_text(entry.name, lambda name: normalize_name(name)[:MAX_NAME_LENGTH]),
            phone=_parse_text(entry.phone, partial(normalize_phone, region=region)),
            email=_parse_text(entry.email, normalize_email),
            birthday=_parse_birthday(entry.birthday) if entry.birthday else None,
        )
        for entry in entries
    )
    return [
        person
        for person in people
        if person.phone or person.email or (person.name and person.birthday)
    ]


def _parse_text(text: str | None, normalize: Callable[[str], str]) -> str | None:
    try:
        return normalize(text) if text else None
    except ValueError:
        return None


def _parse_birthday(birthday: ImportedBirthday) -> dict[str, int | None] | None:
    """Drop an impossible year, such as the 1604 that iOS stores for an unknown one."""
    for year in (birthday.year, None):
        with suppress(ValueError):
            return Birthday(month=birthday.month, day=birthday.day, year=year).model_dump()
    return None
