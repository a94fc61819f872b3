from uuid import UUID

from fastapi import APIRouter

from pinpost.auth.dependencies import CurrentUser
from pinpost.dependencies import ContextDependency
from pinpost.pagination import ItemList, PageRequestDependency
from pinpost.replies import service
from pinpost.replies.schemas import ReplyCreate, ReplyPublic

router = APIRouter(prefix="/drops/{drop_id}/replies", tags=["replies"])


@router.get("")
async def list_replies(
    context: ContextDependency,
    user: CurrentUser,
    page_request: PageRequestDependency,
    drop_id: UUID,
) -> ItemList[ReplyPublic]:
    """Return the replies, newest first."""
    return await service.list_replies(context, user.id, drop_id, page_request)


@router.post("")
async def create_reply(
    context: ContextDependency, user: CurrentUser, drop_id: UUID, body: ReplyCreate
) -> ReplyPublic:
    """Add a reply. Repeating an `id` returns the stored reply."""
    return ReplyPublic.model_validate(await service.create_reply(context, user.id, drop_id, body))


@router.post("/read", status_code=204)
async def mark_replies_read(context: ContextDependency, user: CurrentUser, drop_id: UUID) -> None:
    await service.mark_replies_read(context, user.id, drop_id)
