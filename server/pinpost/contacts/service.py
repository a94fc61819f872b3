from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Bundle

from pinpost.contacts.errors import ContactLimitError, InvalidPhoneError
from pinpost.contacts.models import Contact
from pinpost.contacts.recent import get_last_sent_times
from pinpost.contacts.schemas import ContactPublic, ContactUpdate
from pinpost.errors import NotFoundError
from pinpost.pagination import ItemList, PageRequest, fetch_page
from pinpost.runtime import Context
from pinpost.users.addresses import get_phone_region
from pinpost.users.fields import normalize_phone
from pinpost.users.service import lock_active_user

MAX_CONTACT_COUNT = 20_000
# A page has thousands of contacts, and plain rows load faster than ORM objects.
CONTACT_ROW: Bundle[Row[Any]] = Bundle("contact", *Contact.__table__.columns)


async def list_contacts(
    context: Context, owner_id: UUID, page_request: PageRequest, *filters: ColumnElement[bool]
) -> ItemList[ContactPublic]:
    sent_times = await get_last_sent_times(context, owner_id)

    def build_contact(contact: Row[Any]) -> ContactPublic:
        addresses = sent_times.keys() & {contact.phone, contact.email}
        return ContactPublic(
            id=contact.id,
            name=contact.name,
            phone=contact.phone,
            email=contact.email,
            birthday=contact.birthday,
            import_id=contact.import_id,
            birthday_import_id=contact.birthday_import_id,
            last_sent_at=max((sent_times[address] for address in addresses), default=None),
        )

    return await fetch_page(
        context.session,
        select(CONTACT_ROW).where(Contact.owner_id == owner_id, *filters),
        page_request,
        sort_columns=(Contact.created_at, Contact.id),
        build_item=build_contact,
    )


async def list_birthday_contacts(
    context: Context, owner_id: UUID, page_request: PageRequest
) -> ItemList[ContactPublic]:
    return await list_contacts(context, owner_id, page_request, Contact.birthday.is_not(None))


async def get_contact(context: Context, owner_id: UUID, contact_id: UUID) -> ContactPublic:
    page = await list_contacts(context, owner_id, PageRequest(), Contact.id == contact_id)
    if not page.items:
        raise NotFoundError(f"contact_id={contact_id} does not exist")
    return page.items[0]


async def save_contact(
    context: Context, owner_id: UUID, contact_id: UUID, update: ContactUpdate
) -> ContactPublic:
    owner = await lock_active_user(context, owner_id)
    try:
        phone = update.phone and normalize_phone(update.phone, get_phone_region(owner.phone))
    except ValueError as error:
        raise InvalidPhoneError(f"phone {error}") from None

    values = update.model_dump() | {"phone": phone, "import_id": None, "birthday_import_id": None}
    await context.session.execute(
        insert(Contact)
        .values(id=contact_id, owner_id=owner_id, created_at=context.now, **values)
        .on_conflict_do_update(
            index_elements=[Contact.id], set_=values, where=Contact.owner_id == owner_id
        )
    )
    await enforce_contact_limit(context, owner_id)
    return await get_contact(context, owner_id, contact_id)


async def delete_contact(context: Context, owner_id: UUID, contact_id: UUID) -> None:
    deleted_id = await context.session.scalar(
        delete(Contact).filter_by(id=contact_id, owner_id=owner_id).returning(Contact.id)
    )
    if deleted_id is None:
        raise NotFoundError(f"contact_id={contact_id} does not exist")


async def enforce_contact_limit(context: Context, owner_id: UUID) -> None:
    """Raise if this transaction, which has locked the owner, added too many contacts."""
    statement = select(func.count()).where(Contact.owner_id == owner_id)
    contact_count = (await context.session.scalars(statement)).one()
    if contact_count > MAX_CONTACT_COUNT:
        raise ContactLimitError(
            f"contact_count={contact_count} exceeds max_count={MAX_CONTACT_COUNT}",
            max_count=MAX_CONTACT_COUNT,
        )
