from uuid import UUID

from pinpost.errors import NotFoundError
from pinpost.places.models import Place
from pinpost.runtime import Context


async def get_visible_place(context: Context, user_id: UUID, place_id: str) -> Place:
    """Return the place if it is public or `user_id` added it."""
    place = await context.session.get(Place, place_id)
    if place is None or place.owner_id not in (None, user_id):
        raise NotFoundError(f"place_id={place_id} does not exist")
    return place
