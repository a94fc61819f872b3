"""Bearer tokens. A token names a session row, so deleting the row revokes it."""

from datetime import timedelta
from functools import cache
from uuid import UUID, uuid4

import jwt
from pydantic import SecretStr
from sqlalchemy import bindparam, delete, select

from pinpost.auth.models import AuthSession
from pinpost.config import Settings
from pinpost.errors import UnauthorizedError
from pinpost.realtime.events import EventType, publish_event
from pinpost.runtime import Context, Runtime
from pinpost.users.models import User

TOKEN_ALGORITHM = "HS256"

# Built once, because nearly every request runs it.
SELECT_SESSION_USER = (
    select(User)
    .join(AuthSession)
    .where(AuthSession.id == bindparam("session_id"), AuthSession.expires_at > bindparam("now"))
    # A sign-in that races with a suspension or a deletion leaves a session row behind.
    .where(User.suspended_at.is_(None), User.deleted_at.is_(None))
)


def create_session_token(context: Context, user_id: UUID) -> str:
    lifetime = timedelta(days=context.settings.session_lifetime_days)
    auth_session = AuthSession(id=uuid4(), user_id=user_id, expires_at=context.now + lifetime)
    context.session.add(auth_session)
    claims = {"sid": str(auth_session.id)}
    return jwt.encode(claims, _load_signing_key(context.settings.secret_key), TOKEN_ALGORITHM)


def decode_session_id(settings: Settings, token: str) -> UUID:
    try:
        claims = jwt.decode(token, _load_signing_key(settings.secret_key), [TOKEN_ALGORITHM])
    except jwt.InvalidTokenError:
        raise UnauthorizedError("bearer token is invalid") from None
    return UUID(claims["sid"])


async def get_session_user(context: Context, session_id: UUID) -> User:
    user = await context.session.scalar(
        SELECT_SESSION_USER, {"session_id": session_id, "now": context.now}
    )
    if user is None:
        raise UnauthorizedError("session is revoked or expired")
    return user


async def revoke_session(context: Context, session_id: UUID) -> None:
    user_id = await context.session.scalar(
        delete(AuthSession).where(AuthSession.id == session_id).returning(AuthSession.user_id)
    )
    if user_id:
        await publish_event(context, user_id, EventType.SESSION_REVOKED)


async def revoke_all_sessions(context: Context, user_id: UUID) -> None:
    await context.session.execute(delete(AuthSession).where(AuthSession.user_id == user_id))
    await publish_event(context, user_id, EventType.SESSION_REVOKED)


async def delete_expired_sessions(runtime: Runtime) -> None:
    async with runtime.begin_transaction() as context:
        await context.session.execute(
            delete(AuthSession).where(AuthSession.expires_at <= context.now)
        )


@cache
def _load_signing_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret_key.get_secret_value(), TOKEN_ALGORITHM)
