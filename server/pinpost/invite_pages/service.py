from uuid import UUID

from sqlalchemy import select

from pinpost.drops.models import Drop
from pinpost.drops.status import RECIPIENT_VISIBLE_STATUSES
from pinpost.runtime import Context
from pinpost.users.models import User


async def find_sender_name(context: Context, drop_id: UUID) -> str | None:
    """Return the one fact that an invite link reveals, or None if the Drop is not delivered."""
    return await context.session.scalar(
        select(User.display_name)
        .join(Drop, Drop.sender_id == User.id)
        .where(Drop.id == drop_id, Drop.status.in_(RECIPIENT_VISIBLE_STATUSES))
    )
