from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, func, select

from pinpost.places.errors import TooManyFavoritesError
from pinpost.places.models import Favorite, Place
from pinpost.places.service import get_visible_place
from pinpost.runtime import Context
from pinpost.users.service import lock_active_user

# The list is one page, because the app stores all of it for offline use.
MAX_FAVORITE_COUNT = 500


async def list_favorites(context: Context, user_id: UUID) -> Sequence[Place]:
    places = await context.session.scalars(
        select(Place)
        .join(Favorite)
        .where(Favorite.owner_id == user_id)
        .order_by(Favorite.created_at.desc(), Place.id)
    )
    return places.all()


async def add_favorite(context: Context, user_id: UUID, place_id: str) -> None:
    await get_visible_place(context, user_id, place_id)
    await lock_active_user(context, user_id)
    if await context.session.get(Favorite, (user_id, place_id)):
        return
    result = await context.session.execute(select(func.count()).where(Favorite.owner_id == user_id))
    if result.scalar_one() >= MAX_FAVORITE_COUNT:
        raise TooManyFavoritesError(
            f"a user can have {MAX_FAVORITE_COUNT} favorites", max_count=MAX_FAVORITE_COUNT
        )
    context.session.add(Favorite(owner_id=user_id, place_id=place_id, created_at=context.now))


async def remove_favorite(context: Context, user_id: UUID, place_id: str) -> None:
    await context.session.execute(
        delete(Favorite).where(Favorite.owner_id == user_id, Favorite.place_id == place_id)
    )
