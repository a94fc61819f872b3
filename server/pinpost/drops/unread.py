"""What a user has not seen yet."""

from uuid import UUID

from sqlalchemy import func, select

from pinpost.drops.models import IS_UNREAD_BY_RECIPIENT, IS_UNREAD_BY_SENDER, Drop
from pinpost.drops.queries import build_visibility_filter
from pinpost.drops.schemas import DropRole, UnreadCounts
from pinpost.runtime import Context


async def count_unread_drops(context: Context, user_id: UUID) -> UnreadCounts:
    unread_filters = {
        DropRole.SENDER: IS_UNREAD_BY_SENDER,
        DropRole.RECIPIENT: IS_UNREAD_BY_RECIPIENT,
    }
    counts = [
        select(func.count())
        .select_from(Drop)
        .where(build_visibility_filter(user_id, role), unread_filter)
        .label(role.value)
        for role, unread_filter in unread_filters.items()
    ]
    return UnreadCounts.model_validate((await context.session.execute(select(*counts))).one())
