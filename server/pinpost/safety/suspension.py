"""Suspension of an account by support staff. Its balance and its delivered gifts are kept."""

from uuid import UUID

from sqlalchemy import select

from pinpost.audit_log.service import record_operator_action
from pinpost.auth.sessions import revoke_all_sessions
from pinpost.drops.lifecycle import cancel_drop
from pinpost.drops.models import Drop, DropStatus
from pinpost.errors import ConflictError, NotFoundError
from pinpost.runtime import Context
from pinpost.users.models import User


async def suspend_user(context: Context, user_id: UUID, reason: str) -> None:
    """End the user's sessions, refuse their sign-in, and refund their scheduled Drops."""
    user = await _get_user(context, user_id)
    if user.suspended_at:
        raise ConflictError(f"user_id={user_id} is already suspended")
    scheduled_drop_ids = await context.session.scalars(
        select(Drop.id).filter_by(sender_id=user_id, status=DropStatus.SCHEDULED).with_for_update()
    )
    for drop_id in scheduled_drop_ids:
        await cancel_drop(context, user_id, drop_id)
    user.suspended_at = context.now
    await revoke_all_sessions(context, user_id)
    record_operator_action(context, "suspend_user", user_id=user_id, reason=reason)


async def unsuspend_user(context: Context, user_id: UUID, reason: str) -> None:
    user = await _get_user(context, user_id)
    if user.suspended_at is None:
        raise ConflictError(f"user_id={user_id} is not suspended")
    user.suspended_at = None
    record_operator_action(context, "unsuspend_user", user_id=user_id, reason=reason)


async def _get_user(context: Context, user_id: UUID) -> User:
    user = await context.session.get(User, user_id)
    if user is None:
        raise NotFoundError(f"user_id={user_id} does not exist")
    return user
