from uuid import UUID

from fastapi import APIRouter

from pinpost.auth.dependencies import CurrentUser
from pinpost.dependencies import ContextDependency
from pinpost.drops.schemas import DropDetail
from pinpost.drops.views import build_drop_detail
from pinpost.notifications import invite_actions, preferences
from pinpost.notifications.schemas import DraftCopyRequest, Invite, NotificationPreferences

router = APIRouter()


@router.get("/me/notifications", tags=["notifications"])
async def get_notification_preferences(
    context: ContextDependency, user: CurrentUser
) -> NotificationPreferences:
    return await preferences.get_preferences(context, user)


@router.put("/me/notifications", tags=["notifications"])
async def update_notification_preferences(
    context: ContextDependency, user: CurrentUser, body: NotificationPreferences
) -> NotificationPreferences:
    await preferences.replace_preferences(context, user.id, body)
    return body


@router.get("/invites/{drop_id}", tags=["drops"])
async def get_invite(context: ContextDependency, user: CurrentUser, drop_id: UUID) -> Invite:
    """Tell the holder of an invite link which address to confirm. Grants no access."""
    return await invite_actions.get_invite(context, user.id, drop_id)


@router.post("/drops/{drop_id}/resend", tags=["drops"])
async def resend_invite(context: ContextDependency, user: CurrentUser, drop_id: UUID) -> DropDetail:
    drop = await invite_actions.resend_invite(context, user.id, drop_id)
    return await build_drop_detail(context, drop, user.id)


@router.post("/drops/{drop_id}/copy", tags=["drops"])
async def copy_drop_to_draft(
    context: ContextDependency, user: CurrentUser, drop_id: UUID, body: DraftCopyRequest
) -> DropDetail:
    """Cancel and refund an unopened Drop, and return a draft of it without the address."""
    draft = await invite_actions.copy_drop_to_draft(context, user.id, drop_id, body.id)
    return await build_drop_detail(context, draft, user.id)
