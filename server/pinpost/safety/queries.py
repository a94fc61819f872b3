"""Block checks for the packages that deliver Drops, replies and messages."""

from uuid import UUID

from sqlalchemy import Exists, SQLColumnExpression, exists, select

from pinpost.runtime import Context
from pinpost.safety.models import UserBlock


def build_block_filter(blocker_id: UUID, user_id: UUID | SQLColumnExpression[UUID]) -> Exists:
    return exists().where(UserBlock.blocker_id == blocker_id, UserBlock.user_id == user_id)


async def has_blocked(context: Context, blocker_id: UUID, user_id: UUID) -> bool:
    return bool(await context.session.scalar(select(build_block_filter(blocker_id, user_id))))
