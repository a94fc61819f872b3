"""What a user has not seen yet."""

from uuid import UUID

from sqlalchemy import func, select

from pinpost.drops.models import Drop, DropStatus
from pinpost.drops.queries import build_visibility_filter
from pinpost.drops.schemas import DropRole, UnreadCounts
from pinpost.runtime import Context


async def count_unread_drops(context: Context, user_id: UUID) -> UnreadCounts:
    unread_filters = {
        DropRole.SENDER: Drop.sender_unread_count > 0,
        DropRole.RECIPIENT: (Drop.recipient_unread_count > 0) | (Drop.status == DropStatus.SENT),
    }
    counts = [
        select(func.count())
        .select_from(Drop)
        .where(build_visibility_filter(user_id, role), unread_filter)
        .label(role.value)
        for role, unread_filter in unread_filters.items()
    ]
    return UnreadCounts.model_validate((await context.session.execute(select(*counts))).one())
