"""Loading Drops, restricted to what a user may see."""

from functools import cache
from uuid import UUID

from sqlalchemy import ColumnElement, Select, or_, select
from sqlalchemy.orm import joinedload, selectinload

from pinpost.drops.models import Drop
from pinpost.drops.schemas import DropRole
from pinpost.drops.status import RECIPIENT_VISIBLE_STATUSES
from pinpost.errors import NotFoundError
from pinpost.runtime import Context


def build_visibility_filter(user_id: UUID, role: DropRole | None = None) -> ColumnElement[bool]:
    """Match the Drops that `user_id` may see in `role`, or in either role if it is None."""
    filters = {
        DropRole.SENDER: Drop.sender_id == user_id,
        DropRole.RECIPIENT: (Drop.recipient_user_id == user_id)
        & Drop.status.in_(RECIPIENT_VISIBLE_STATUSES),
    }
    return filters[role] if role else or_(*filters.values())


@cache
def select_drop_summaries() -> Select[Drop]:
    return select(Drop).options(
        joinedload(Drop.sender, innerjoin=True),
        joinedload(Drop.place),
        joinedload(Drop.moved_place),
    )


async def find_drop(context: Context, *filters: ColumnElement[bool]) -> Drop | None:
    """Return the Drop that matches `filters`, with all its relationships loaded."""
    return await context.session.scalar(
        select_drop_summaries()
        .options(selectinload(Drop.pages), selectinload(Drop.media))
        .where(*filters)
        .execution_options(populate_existing=True)
    )


async def find_and_lock_drop(
    context: Context, *filters: ColumnElement[bool], skip_locked: bool = False
) -> Drop | None:
    """Lock one Drop that matches `filters`, then load it.

    Loading is a second statement, so that it sees what the previous lock holder committed.
    """
    drop_id = await context.session.scalar(
        select(Drop.id).where(*filters).limit(1).with_for_update(skip_locked=skip_locked)
    )
    return await find_drop(context, Drop.id == drop_id) if drop_id else None


async def get_drop(
    context: Context, user_id: UUID, drop_id: UUID, role: DropRole | None = None
) -> Drop:
    drop = await find_drop(context, Drop.id == drop_id, build_visibility_filter(user_id, role))
    return require_drop(drop, drop_id)


async def lock_drop(
    context: Context, user_id: UUID, drop_id: UUID, role: DropRole | None = None
) -> Drop:
    visibility_filter = build_visibility_filter(user_id, role)
    drop = await find_and_lock_drop(context, Drop.id == drop_id, visibility_filter)
    return require_drop(drop, drop_id)


def require_drop(drop: Drop | None, drop_id: UUID) -> Drop:
    if drop is None:
        raise NotFoundError(f"drop_id={drop_id} does not exist")
    return drop
