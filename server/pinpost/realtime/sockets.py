"""One client's WebSocket: authentication, then events until either side ends it."""

import asyncio
from contextlib import suppress
from uuid import UUID

from fastapi import WebSocket, WebSocketDisconnect, status
from pydantic import Field, ValidationError
from sqlalchemy.exc import SQLAlchemyError

from pinpost.auth.models import AuthSession
from pinpost.auth.sessions import decode_session_id
from pinpost.errors import UnauthorizedError
from pinpost.realtime.events import EventType
from pinpost.realtime.hub import EventHub, EventsLostError, Subscription
from pinpost.runtime import Runtime
from pinpost.schemas import RequestSchema

HANDSHAKE_TIMEOUT_SECONDS = 10
SEND_TIMEOUT_SECONDS = 10
EXPIRY_CHECK_INTERVAL_SECONDS = 30
UNAUTHORIZED_CLOSE_CODE = 4401


class TokenMessage(RequestSchema):
    token: str = Field(max_length=1_000)


async def serve_socket(runtime: Runtime, hub: EventHub, websocket: WebSocket) -> None:
    """Close with 4401 if the token is unusable, and with 1013 if the client should reconnect."""
    await websocket.accept()
    close_code = None
    try:
        await _stream_events(runtime, hub, websocket)
    except* (EventsLostError, TimeoutError, SQLAlchemyError):
        close_code = status.WS_1013_TRY_AGAIN_LATER
    except* UnauthorizedError:
        close_code = UNAUTHORIZED_CLOSE_CODE
    except* WebSocketDisconnect:
        close_code = None
    if close_code:
        with suppress(WebSocketDisconnect, TimeoutError):
            await asyncio.wait_for(websocket.close(close_code), SEND_TIMEOUT_SECONDS)


async def _stream_events(runtime: Runtime, hub: EventHub, websocket: WebSocket) -> None:
    async with asyncio.timeout(HANDSHAKE_TIMEOUT_SECONDS):
        session_id = decode_session_id(runtime.settings, await _receive_token(websocket))
        auth_session = await _get_active_session(runtime, session_id)
        await hub.wait_until_listening()

    with hub.subscribe_user(auth_session.user_id) as subscription:
        # A revocation just before the subscription began produced no event for it.
        await _get_active_session(runtime, session_id)
        await websocket.send_json({"type": "ready"})
        async with asyncio.TaskGroup() as tasks:
            tasks.create_task(_forward_events(runtime, auth_session, subscription, websocket))
            tasks.create_task(_raise_on_expiry(runtime, auth_session))
            tasks.create_task(_raise_on_disconnect(websocket))


async def _forward_events(
    runtime: Runtime, auth_session: AuthSession, subscription: Subscription, websocket: WebSocket
) -> None:
    while True:
        event = await subscription.receive_event()
        _check_expiry(runtime, auth_session)
        if event.type is EventType.SESSION_REVOKED:
            await _get_active_session(runtime, auth_session.id)
        else:
            async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
                await websocket.send_text(event.model_dump_json(by_alias=True, exclude={"user_id"}))


async def _raise_on_expiry(runtime: Runtime, auth_session: AuthSession) -> None:
    while True:
        await asyncio.sleep(EXPIRY_CHECK_INTERVAL_SECONDS)
        _check_expiry(runtime, auth_session)


async def _raise_on_disconnect(websocket: WebSocket) -> None:
    while True:
        await _receive_text(websocket)


async def _receive_token(websocket: WebSocket) -> str:
    try:
        return TokenMessage.model_validate_json(await _receive_text(websocket)).token
    except ValidationError:
        raise UnauthorizedError("first message has no token") from None


async def _receive_text(websocket: WebSocket) -> str:
    """Return "" for a binary message, on which WebSocket.receive_text would raise KeyError."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    return message.get("text") or ""


async def _get_active_session(runtime: Runtime, session_id: UUID) -> AuthSession:
    async with runtime.begin_transaction() as context:
        auth_session = await context.session.get(AuthSession, session_id)
    if auth_session is None:
        raise UnauthorizedError("session is revoked")
    _check_expiry(runtime, auth_session)
    return auth_session


def _check_expiry(runtime: Runtime, auth_session: AuthSession) -> None:
    if auth_session.expires_at <= runtime.providers.clock.get_time():
        raise UnauthorizedError("session is expired")
