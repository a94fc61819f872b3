from uuid import UUID

from fastapi import APIRouter

from pinpost.auth.dependencies import CurrentUser
from pinpost.dependencies import ContextDependency
from pinpost.drops.schemas import DropDetail
from pinpost.drops.views import build_drop_detail
from pinpost.redemption import check_in, moving
from pinpost.redemption.schemas import CheckInRequest, MoveRequest

router = APIRouter(prefix="/drops", tags=["drops"])


@router.post("/{drop_id}/check-in")
async def check_in_drop(
    context: ContextDependency, user: CurrentUser, drop_id: UUID, body: CheckInRequest
) -> DropDetail:
    drop = await check_in.check_in_drop(context, user.id, drop_id, body)
    return await build_drop_detail(context, drop, user.id)


@router.post("/{drop_id}/move")
async def move_drop(
    context: ContextDependency, user: CurrentUser, drop_id: UUID, body: MoveRequest
) -> DropDetail:
    drop = await moving.move_drop(context, user.id, drop_id, body.place_id)
    return await build_drop_detail(context, drop, user.id)
