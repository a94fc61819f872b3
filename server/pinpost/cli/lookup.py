"""Finding a user or a Drop by whichever identifier support staff were given."""

from uuid import UUID

from pinpost.drops.models import Drop
from pinpost.drops.queries import find_drop
from pinpost.drops.redeem_codes import normalize_code
from pinpost.errors import InvalidRequestError, NotFoundError
from pinpost.runtime import Context
from pinpost.users.fields import normalize_email, normalize_phone
from pinpost.users.models import User
from pinpost.users.service import find_deleted_user, find_user_by_address


async def look_up_user(context: Context, identifier: str) -> User:
    """Return the user whose id, phone number or verified e-mail address is `identifier`."""
    if user_id := _parse_uuid(identifier):
        user = await context.session.get(User, user_id)
    else:
        address = _parse_address(identifier)
        user = await find_user_by_address(context, address)
        user = user or await find_deleted_user(context, address)
    if user is None:
        raise NotFoundError(f"no user matches identifier={identifier!r}")
    return user


async def look_up_drop(context: Context, identifier: str) -> Drop:
    """Return the Drop whose id, invite link or redeem code is `identifier`."""
    if drop_id := _parse_uuid(identifier.rpartition("/")[2]):
        drop = await find_drop(context, Drop.id == drop_id)
    else:
        drop = await find_drop(context, Drop.redeem_code == normalize_code(identifier))
    if drop is None:
        raise NotFoundError(f"no Drop matches identifier={identifier!r}")
    return drop


def parse_phone(text: str) -> str:
    try:
        return normalize_phone(text)
    except ValueError as error:
        raise InvalidRequestError(f"{text!r} {error}") from None


def _parse_address(text: str) -> str:
    try:
        return normalize_email(text) if "@" in text else parse_phone(text)
    except ValueError as error:
        raise InvalidRequestError(f"{text!r} is not an e-mail address: {error}") from None


def _parse_uuid(text: str) -> UUID | None:
    try:
        return UUID(text.strip())
    except ValueError:
        return None
