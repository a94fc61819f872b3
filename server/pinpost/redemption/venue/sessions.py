"""Sessions of venue staff. The browser holds a random token and the database holds its hash."""

import secrets
from datetime import timedelta

from sqlalchemy import delete, select

from pinpost.hashing import compute_keyed_hash
from pinpost.places.models import Place
from pinpost.redemption.venue.enrolment import hash_venue_key
from pinpost.redemption.venue.models import VenueKey, VenueSession
from pinpost.runtime import Context, Runtime

SESSION_LIFETIME = timedelta(days=90)


async def create_venue_session(context: Context, typed_key: str) -> str | None:
    """Return the token of a new session, or None if no venue has `typed_key`."""
    key = await context.session.get(
        VenueKey, hash_venue_key(context.settings, typed_key), with_for_update={"read": True}
    )
    if key is None:
        return None
    token = secrets.token_urlsafe()
    context.session.add(
        VenueSession(
            token_hash=_hash_token(context, token),
            key_hash=key.key_hash,
            expires_at=context.now + SESSION_LIFETIME,
        )
    )
    return token


async def find_session_venue(context: Context, token: str) -> Place | None:
    return await context.session.scalar(
        select(Place)
        .join(VenueKey)
        .join(VenueSession)
        .where(
            VenueSession.token_hash == _hash_token(context, token),
            VenueSession.expires_at > context.now,
        )
    )


async def delete_venue_session(context: Context, token: str) -> None:
    await context.session.execute(
        delete(VenueSession).where(VenueSession.token_hash == _hash_token(context, token))
    )


async def delete_expired_venue_sessions(runtime: Runtime) -> None:
    async with runtime.begin_transaction() as context:
        statement = delete(VenueSession).where(VenueSession.expires_at <= context.now)
        await context.session.execute(statement)


def _hash_token(context: Context, token: str) -> str:
    return compute_keyed_hash(context.settings, "venue_session", token)
