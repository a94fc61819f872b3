import math
from datetime import timedelta
from uuid import UUID

from pinpost.errors import NotFoundError
from pinpost.places.cities import City, get_city_index
from pinpost.places.errors import UnknownCityError
from pinpost.places.models import USER_PLACE_NAMESPACE, Place, PlaceCategory
from pinpost.places.schemas import PlaceCreate, SearchQuery
from pinpost.rate_limits import RateLimit, consume_rate_limit
from pinpost.runtime import Context
from pinpost.users.service import lock_active_user

PLACE_CREATION_LIMIT = RateLimit("place_creation", max_count=20, window=timedelta(hours=1))
CITY_RESULT_LIMIT = 20
DEFAULT_CITY_NAMES = (
    "new york city",
    "los angeles",
    "chicago",
    "san francisco",
    "london",
    "paris",
    "tokyo",
    "toronto",
    "mexico city",
    "rome",
    "berlin",
    "barcelona",
    "sydney",
    "singapore",
    "seoul",
    "mumbai",
    "dubai",
    "istanbul",
    "sao paulo",
    "cape town",
)


async def get_visible_place(context: Context, user_id: UUID, place_id: str) -> Place:
    """Return the place if it is public or `user_id` added it."""
    place = await context.session.get(Place, place_id)
    if place is None or place.owner_id not in (None, user_id):
        raise NotFoundError(f"place_id={place_id} does not exist")
    return place


async def search_cities(query: SearchQuery) -> list[City]:
    city_index = await get_city_index()
    if query.q.strip():
        return city_index.search_by_prefix(query.q, CITY_RESULT_LIMIT)
    if query.point:
        return city_index.list_nearest(query.point, CITY_RESULT_LIMIT)
    return [city for name in DEFAULT_CITY_NAMES if (city := city_index.find_by_name(name))]


async def resolve_city(body: PlaceCreate) -> City:
    city_index = await get_city_index()
    if body.point:
        return city_index.find_enclosing([body.point], [""])[0]
    if body.city_id and (city := city_index.find_by_id(body.city_id)):
        return city
    raise UnknownCityError(f"cityId={body.city_id} is not in the city list")


async def create_place(context: Context, user_id: UUID, body: PlaceCreate) -> Place:
    """Add a place that only `user_id` can find. A repeated `body.id` returns the stored place."""
    place_id = f"{USER_PLACE_NAMESPACE}:{body.id}"
    city = await resolve_city(body)
    await lock_active_user(context, user_id)
    if await context.session.get(Place, place_id):
        return await get_visible_place(context, user_id, place_id)

    await consume_rate_limit(context, PLACE_CREATION_LIMIT, str(user_id))
    point = body.point or city.point
    error_meters = math.ceil(body.accuracy_meters) if body.point else city.radius_meters
    place = Place(
        id=place_id,
        name=body.name,
        category=PlaceCategory(body.category),
        kind="",
        address=body.address,
        city=city.name,
        country_code=city.country_code,
        time_zone=city.time_zone,
        lat=point.lat,
        lon=point.lon,
        coordinate_error_meters=error_meters,
        is_partner=False,
        owner_id=user_id,
    )
    context.session.add(place)
    return place
