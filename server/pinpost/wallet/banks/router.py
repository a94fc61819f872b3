from uuid import UUID

from fastapi import APIRouter

from pinpost.auth.dependencies import CurrentUser, DetachedUser
from pinpost.dependencies import ContextDependency, RuntimeDependency
from pinpost.pagination import ItemList
from pinpost.wallet.banks import linking, service
from pinpost.wallet.banks.schemas import (
    BankLinkPublic,
    BankLinkRequest,
    BankLinkResult,
    BankLinkSessionPublic,
)

router = APIRouter(prefix="/wallet", tags=["wallet"])


@router.post("/bank-link-sessions")
async def start_bank_link(
    runtime: RuntimeDependency, user: DetachedUser, body: BankLinkRequest
) -> BankLinkSessionPublic:
    """Open `hostedUrl` in the in-app browser, then call completeBankLink however it closes."""
    return await linking.start_bank_link(runtime, user.id, body.return_url)


@router.post("/bank-link-sessions/{link_session_id}/complete")
async def complete_bank_link(
    runtime: RuntimeDependency, user: DetachedUser, link_session_id: UUID
) -> BankLinkResult:
    bank_link = await linking.complete_bank_link(runtime, user.id, link_session_id)
    return BankLinkResult(bank_link=BankLinkPublic.model_validate(bank_link) if bank_link else None)


@router.get("/bank-links")
async def list_bank_links(
    context: ContextDependency, user: CurrentUser
) -> ItemList[BankLinkPublic]:
    bank_links = await service.list_bank_links(context, user.id)
    items = [BankLinkPublic.model_validate(bank_link) for bank_link in bank_links]
    return ItemList(items=items, next_cursor=None)


@router.delete("/bank-links/{bank_link_id}", status_code=204)
async def remove_bank_link(
    context: ContextDependency, user: CurrentUser, bank_link_id: UUID
) -> None:
    await service.remove_bank_link(context, user.id, bank_link_id)
