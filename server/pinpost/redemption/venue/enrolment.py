"""Partner status and venue keys. A place is a partner for as long as it has a key."""

from collections.abc import Sequence

from sqlalchemy import delete, select

from pinpost.config import Settings
from pinpost.drops.redeem_codes import format_code, generate_code, normalize_code
from pinpost.errors import ConflictError, InvalidRequestError, NotFoundError
from pinpost.hashing import compute_keyed_hash
from pinpost.places.models import Place, PlaceCategory
from pinpost.redemption.venue.models import VenueKey
from pinpost.runtime import Context

# 72 bits of entropy, so sign-in needs no rate limit.
VENUE_KEY_LENGTH = 16


async def enrol_place(context: Context, place_id: str, *, bills_in_usd: bool = False) -> str:
    """Make the place a partner and return its key, of which only a hash is stored."""
    place = await _lock_public_place(context, place_id)
    if place.is_partner:
        raise ConflictError(f"place_id={place_id} is already enrolled")
    has_bills = place.category is not PlaceCategory.CHARITY
    if has_bills and place.country_code != "US" and not bills_in_usd:
        raise InvalidRequestError(
            f"place_id={place_id} has country_code={place.country_code} and bills_in_usd is not"
            " set; the venue page reads every bill as US dollars"
        )
    place.is_partner = True
    return _create_key(context, place_id)


async def rotate_venue_key(context: Context, place_id: str) -> str:
    """Return a new key. The previous key and its sessions stop working."""
    await _delete_key(context, place_id)
    return _create_key(context, place_id)


async def revoke_venue_key(context: Context, place_id: str) -> None:
    """End the partnership, so that no recipient is shown a QR code that staff cannot redeem."""
    place = await _delete_key(context, place_id)
    place.is_partner = False


async def list_partners(context: Context) -> Sequence[Place]:
    statement = select(Place).join(VenueKey).order_by(Place.name, Place.id)
    return (await context.session.scalars(statement)).all()


def hash_venue_key(settings: Settings, typed_key: str) -> str:
    return compute_keyed_hash(settings, "venue_key", normalize_code(typed_key))


def _create_key(context: Context, place_id: str) -> str:
    key = format_code(generate_code(VENUE_KEY_LENGTH), separator="-")
    key_hash = hash_venue_key(context.settings, key)
    context.session.add(VenueKey(key_hash=key_hash, place_id=place_id, created_at=context.now))
    return key


async def _delete_key(context: Context, place_id: str) -> Place:
    place = await _lock_public_place(context, place_id)
    if not place.is_partner:
        raise ConflictError(f"place_id={place_id} is not enrolled")
    await context.session.execute(delete(VenueKey).where(VenueKey.place_id == place_id))
    return place


async def _lock_public_place(context: Context, place_id: str) -> Place:
    place = await context.session.get(Place, place_id, with_for_update={"key_share": True})
    if place is None or place.owner_id:
        raise NotFoundError(f"place_id={place_id} is not a public place")
    return place
