"""Bearer tokens. A token names a session row, so deleting the row revokes it."""

from datetime import timedelta
from uuid import UUID, uuid4

import jwt
from sqlalchemy import delete, select

from pinpost.auth.models import AuthSession
from pinpost.config import Settings
from pinpost.errors import UnauthorizedError
from pinpost.realtime.events import EventType, publish_event
from pinpost.runtime import Context, Runtime
from pinpost.users.models import User

TOKEN_ALGORITHM = "HS256"


def create_session_token(context: Context, user_id: UUID) -> str:
    lifetime = timedelta(days=context.settings.session_lifetime_days)
    auth_session = AuthSession(id=uuid4(), user_id=user_id, expires_at=context.now + lifetime)
    context.session.add(auth_session)
    claims = {"sid": str(auth_session.id)}
    return jwt.encode(claims, _load_signing_key(context.settings), TOKEN_ALGORITHM)


def decode_session_id(settings: Settings, token: str) -> UUID:
    try:
        claims = jwt.decode(token, _load_signing_key(settings), [TOKEN_ALGORITHM])
    except jwt.InvalidTokenError:
        raise UnauthorizedError("bearer token is invalid") from None
    return UUID(claims["sid"])


async def get_session_user(context: Context, session_id: UUID) -> User:
    user = await context.session.scalar(
        select(User)
        .join(AuthSession)
        .where(AuthSession.id == session_id, AuthSession.expires_at > context.now)
        # A sign-in that races with a suspension or a deletion leaves a session row behind.
        .where(User.suspended_at.is_(None), User.deleted_at.is_(None))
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


def _load_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(settings.secret_key.get_secret_value(), TOKEN_ALGORITHM)
