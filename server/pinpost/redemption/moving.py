"""Moving an unredeemed Drop to another place."""

from uuid import UUID

from pinpost.drops.events import publish_change_to_recipient
from pinpost.drops.lifecycle import require_redeemable
from pinpost.drops.models import Drop, DropStatus
from pinpost.drops.queries import lock_drop
from pinpost.drops.schemas import DropRole
from pinpost.drops.status import require_status
from pinpost.places.models import PlaceCategory
from pinpost.places.service import get_visible_place
from pinpost.redemption.errors import CannotMoveToCharityError
from pinpost.runtime import Context


async def move_drop(context: Context, recipient_id: UUID, drop_id: UUID, place_id: str) -> Drop:
    """Make `place_id` the place where the Drop is redeemed. The sender gets no event."""
    drop = await lock_drop(context, recipient_id, drop_id, DropRole.RECIPIENT)
    require_redeemable(context, drop)
    # A donation is redeemed when it is opened, so this also prevents diverting one.
    require_status(drop, DropStatus.OPENED)
    if place_id == drop.gift.place.id:
        return drop

    if place_id == drop.place_id:
        drop.moved_place = None
    else:
        drop.moved_place = await get_visible_place(context, recipient_id, place_id)
    if drop.gift.place.category is PlaceCategory.CHARITY:
        raise CannotMoveToCharityError(f"place_id={place_id} is a charity")
    drop.moved_at = context.now
    await publish_change_to_recipient(context, drop)
    return drop
