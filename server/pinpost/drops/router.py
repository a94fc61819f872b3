from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from pinpost.auth.dependencies import CurrentUser
from pinpost.dependencies import ContextDependency
from pinpost.drops import drafts, lifecycle, queries, scheduling, sending, unread, views
from pinpost.drops.models import DropStatus
from pinpost.drops.schemas import (
    DraftUpdate,
    DropDetail,
    DropRole,
    DropSummary,
    RescheduleRequest,
    SendRequest,
    UnreadCounts,
)
from pinpost.pagination import ItemList, PageRequestDependency

router = APIRouter(prefix="/drops", tags=["drops"])


@router.get("")
async def list_drops(
    context: ContextDependency,
    user: CurrentUser,
    page_request: PageRequestDependency,
    role: DropRole,
    status: Annotated[list[DropStatus] | None, Query(max_length=len(DropStatus))] = None,
) -> ItemList[DropSummary]:
    return await views.list_drops(context, user.id, role, status, page_request)


@router.get("/unread")
async def count_unread_drops(context: ContextDependency, user: CurrentUser) -> UnreadCounts:
    return await unread.count_unread_drops(context, user.id)


@router.get("/{drop_id}")
async def get_drop(context: ContextDependency, user: CurrentUser, drop_id: UUID) -> DropDetail:
    drop = await queries.get_drop(context, user.id, drop_id)
    return await views.build_drop_detail(context, drop, user.id)


@router.put("/{drop_id}")
async def save_draft(
    context: ContextDependency, user: CurrentUser, drop_id: UUID, body: DraftUpdate
) -> DropDetail:
    drop = await drafts.save_draft(context, user.id, drop_id, body)
    return await views.build_drop_detail(context, drop, user.id)


@router.delete("/{drop_id}", status_code=204)
async def delete_draft(context: ContextDependency, user: CurrentUser, drop_id: UUID) -> None:
    await drafts.delete_draft(context, user.id, drop_id)


@router.post("/{drop_id}/send")
async def send_drop(
    context: ContextDependency, user: CurrentUser, drop_id: UUID, body: SendRequest
) -> DropDetail:
    drop = await sending.send_drop(context, user.id, drop_id, body.revision)
    return await views.build_drop_detail(context, drop, user.id)


@router.post("/{drop_id}/reschedule")
async def reschedule_drop(
    context: ContextDependency, user: CurrentUser, drop_id: UUID, body: RescheduleRequest
) -> DropDetail:
    drop = await scheduling.reschedule_drop(context, user.id, drop_id, body)
    return await views.build_drop_detail(context, drop, user.id)


@router.post("/{drop_id}/deliver")
async def deliver_drop_now(
    context: ContextDependency, user: CurrentUser, drop_id: UUID
) -> DropDetail:
    drop = await scheduling.deliver_drop_now(context, user.id, drop_id)
    return await views.build_drop_detail(context, drop, user.id)


@router.post("/{drop_id}/open")
async def open_drop(context: ContextDependency, user: CurrentUser, drop_id: UUID) -> DropDetail:
    drop = await lifecycle.open_drop(context, user.id, drop_id)
    return await views.build_drop_detail(context, drop, user.id)


@router.post("/{drop_id}/cancel")
async def cancel_drop(context: ContextDependency, user: CurrentUser, drop_id: UUID) -> DropDetail:
    drop = await lifecycle.cancel_drop(context, user.id, drop_id)
    return await views.build_drop_detail(context, drop, user.id)
