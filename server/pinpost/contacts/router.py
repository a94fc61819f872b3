from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from pinpost.auth.dependencies import CurrentUser
from pinpost.contacts import imports, recent, service
from pinpost.contacts.schemas import (
    ContactImportBatch,
    ContactImportResult,
    ContactPublic,
    ContactUpdate,
    RecentRecipient,
)
from pinpost.dependencies import ContextDependency
from pinpost.pagination import ItemList, PageRequest, parse_page_request

# The app searches contacts locally, so it loads all of them.
CONTACT_PAGE_SIZE = 5_000

router = APIRouter(prefix="/contacts", tags=["contacts"])


async def parse_contact_page_request(
    cursor: Annotated[str | None, Query(max_length=200)] = None,
    limit: Annotated[int, Query(ge=1, le=CONTACT_PAGE_SIZE)] = CONTACT_PAGE_SIZE,
) -> PageRequest:
    return await parse_page_request(cursor, limit)


ContactPageRequest = Annotated[PageRequest, Depends(parse_contact_page_request)]


@router.get("")
async def list_contacts(
    context: ContextDependency, user: CurrentUser, page_request: ContactPageRequest
) -> ItemList[ContactPublic]:
    return await service.list_contacts(context, user.id, page_request)


@router.get("/birthdays")
async def list_birthday_contacts(
    context: ContextDependency, user: CurrentUser, page_request: ContactPageRequest
) -> ItemList[ContactPublic]:
    return await service.list_birthday_contacts(context, user.id, page_request)


@router.get("/recent", tags=["drops"])
async def list_recent_recipients(
    context: ContextDependency, user: CurrentUser
) -> ItemList[RecentRecipient]:
    return ItemList(items=await recent.list_recent_recipients(context, user.id), next_cursor=None)


@router.put("/{contact_id}")
async def save_contact(
    context: ContextDependency, user: CurrentUser, contact_id: UUID, body: ContactUpdate
) -> ContactPublic:
    return await service.save_contact(context, user.id, contact_id, body)


@router.delete("/{contact_id}", status_code=204)
async def delete_contact(context: ContextDependency, user: CurrentUser, contact_id: UUID) -> None:
    await service.delete_contact(context, user.id, contact_id)


@router.post("/imports/{import_id}")
async def import_contacts(
    context: ContextDependency, user: CurrentUser, import_id: UUID, body: ContactImportBatch
) -> ContactImportResult:
    """Add one batch to an import. Repeating a batch adds nothing."""
    return await imports.import_contacts(context, user, import_id, body.entries)


@router.delete("/imports/{import_id}", status_code=204)
async def undo_contact_import(
    context: ContextDependency, user: CurrentUser, import_id: UUID
) -> None:
    """Remove what the import added, except the contacts that the user has edited since."""
    await imports.undo_import(context, user.id, import_id)
