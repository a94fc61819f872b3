from uuid import UUID

from fastapi import APIRouter

from pinpost.auth.dependencies import CurrentUser
from pinpost.dependencies import ContextDependency
from pinpost.pagination import ItemList, PageRequestDependency
from pinpost.safety import blocks, reports
from pinpost.safety.schemas import BlockedPerson, BlockRequest, ReportCreate

router = APIRouter(tags=["safety"])


@router.get("/blocks")
async def list_blocked_people(
    context: ContextDependency, user: CurrentUser, page_request: PageRequestDependency
) -> ItemList[BlockedPerson]:
    return await blocks.list_blocked_people(context, user.id, page_request)


@router.post("/blocks")
async def block_person(
    context: ContextDependency, user: CurrentUser, body: BlockRequest
) -> BlockedPerson:
    """Withhold the person's new Drops and replies. Gifts already received stay usable."""
    return BlockedPerson.model_validate(await blocks.block_person(context, user.id, body.drop_id))


@router.delete("/blocks/{user_id}", status_code=204, tags=["drops", "replies"])
async def unblock_person(context: ContextDependency, user: CurrentUser, user_id: UUID) -> None:
    await blocks.unblock_person(context, user, user_id)


@router.post("/reports", status_code=204)
async def create_report(context: ContextDependency, user: CurrentUser, body: ReportCreate) -> None:
    await reports.create_report(context, user.id, body)
