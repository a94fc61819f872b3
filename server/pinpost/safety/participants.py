from uuid import UUID

from pinpost.drops.models import Drop
from pinpost.replies.errors import DropNotOpenedError


def get_other_participant_id(drop: Drop, user_id: UUID) -> UUID:
    """Raise for the sender of an unopened Drop, whether or not its recipient has an account."""
    if user_id != drop.sender_id:
        return drop.sender_id
    if drop.opened_at is None or drop.recipient_user_id is None:
        raise DropNotOpenedError(f"drop_id={drop.id} has no known recipient until it is opened")
    return drop.recipient_user_id
