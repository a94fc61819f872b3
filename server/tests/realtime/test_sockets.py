import asyncio
import json
from datetime import timedelta
from unittest.mock import patch

import pytest
from fastapi import WebSocket
from sqlalchemy import text

from pinpost.auth.sessions import create_session_token
from pinpost.realtime.events import EventType, publish_event
from tests.support.drops import create_opened_drop, create_sent_drop
from tests.support.replies import create_reply
from tests.support.servers import run_worker
from tests.support.sockets import (
    open_ready_socket,
    open_socket,
    receive_close_code,
    receive_message,
)

PROFILE_CHANGED = {"type": "profile_changed", "dropId": None}


@pytest.fixture
async def worker(settings, providers):
    """A worker with one pooled connection."""
    worker_settings = settings.model_copy(update={"database_pool_size": 1})
    async with run_worker(worker_settings, providers) as worker:
        yield worker


async def commit_event(runtime, user, event_type=EventType.PROFILE_CHANGED):
    async with runtime.begin_transaction() as context:
        await publish_event(context, user.user_id, event_type)


async def test_reply_reaches_sockets_on_both_workers(settings, providers, sender, recipient):
    drop = await create_opened_drop(sender, recipient)
    expected_event = {"type": "reply_created", "dropId": drop["id"]}
    async with (
        run_worker(settings, providers) as first_worker,
        run_worker(settings, providers) as second_worker,
        open_ready_socket(first_worker, sender.token) as sender_socket,
        open_ready_socket(second_worker, recipient.token) as recipient_socket,
        second_worker.create_client(recipient) as recipient_client,
    ):
        await create_reply(recipient_client, drop)

        assert await receive_message(sender_socket) == expected_event
        assert await receive_message(recipient_socket) == expected_event


async def test_opening_notifies_sender(worker, sender, recipient):
    drop = await create_sent_drop(sender, recipient)
    async with open_ready_socket(worker, sender.token) as socket:
        await recipient.post(f"/drops/{drop['id']}/open")

        assert await receive_message(socket) == {"type": "drop_changed", "dropId": drop["id"]}


async def test_events_of_other_users_are_not_delivered(runtime, worker, sender, unrelated_user):
    async with open_ready_socket(worker, unrelated_user.token) as socket:
        await commit_event(runtime, sender, EventType.WALLET_CHANGED)
        await commit_event(runtime, unrelated_user)

        assert await receive_message(socket) == PROFILE_CHANGED


async def test_open_socket_holds_no_pooled_connection(worker, sender):
    async with open_ready_socket(worker, sender.token), worker.create_client(sender) as client:
        assert (await client.get("/me")).status_code == 200


@pytest.mark.parametrize("message", ['{"token": "invalid"}', "{}", "not json", b"\xff"])
async def test_invalid_first_message_is_unauthorized(worker, message):
    async with open_socket(worker) as socket:
        await socket.send(message)

        assert await receive_close_code(socket) == 4401


async def test_socket_without_first_message_times_out(worker):
    with patch("pinpost.realtime.sockets.HANDSHAKE_TIMEOUT_SECONDS", 0.05):
        async with open_socket(worker) as socket:
            assert await receive_close_code(socket) == 1013


async def test_revoked_token_is_unauthorized(worker, sender):
    await sender.delete("/auth/session")
    async with open_socket(worker) as socket:
        await socket.send(json.dumps({"token": sender.token}))

        assert await receive_close_code(socket) == 4401


async def test_sign_out_closes_socket(worker, sender):
    async with open_ready_socket(worker, sender.token) as socket:
        await sender.delete("/auth/session")

        assert await receive_close_code(socket) == 4401


async def test_sign_out_keeps_socket_of_another_session(runtime, worker, sender):
    async with runtime.begin_transaction() as context:
        other_token = create_session_token(context, sender.user_id)
    async with open_ready_socket(worker, other_token) as socket:
        await sender.delete("/auth/session")
        await commit_event(runtime, sender)

        assert await receive_message(socket) == PROFILE_CHANGED


async def test_expired_session_receives_no_event(runtime, settings, clock, worker, sender):
    async with open_ready_socket(worker, sender.token) as socket:
        clock.advance_time(timedelta(days=settings.session_lifetime_days))
        await commit_event(runtime, sender)

        assert await receive_close_code(socket) == 4401


async def test_expiry_closes_idle_socket(settings, clock, worker, sender):
    with patch("pinpost.realtime.sockets.EXPIRY_CHECK_INTERVAL_SECONDS", 0.05):
        async with open_ready_socket(worker, sender.token) as socket:
            clock.advance_time(timedelta(days=settings.session_lifetime_days))

            assert await receive_close_code(socket) == 4401


async def test_listener_recovers_from_lost_connection(runtime, worker, sender):
    terminate_listener = text(
        "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
        " WHERE datname = current_database() AND application_name = 'pinpost_events'"
    )
    async with open_ready_socket(worker, sender.token) as socket:
        async with runtime.begin_transaction() as context:
            await context.session.execute(terminate_listener)

        assert await receive_close_code(socket) == 1013

    async with open_ready_socket(worker, sender.token) as socket:
        await commit_event(runtime, sender)

        assert await receive_message(socket) == PROFILE_CHANGED


async def test_blocked_socket_does_not_delay_others(runtime, worker, sender, recipient):
    send_text = WebSocket.send_text

    async def block_wallet_events(websocket, message):
        if "wallet_changed" in message:
            await asyncio.Event().wait()
        await send_text(websocket, message)

    async with (
        open_ready_socket(worker, sender.token),
        open_ready_socket(worker, recipient.token) as socket,
    ):
        with (
            patch.object(WebSocket, "send_text", block_wallet_events),
            patch("pinpost.realtime.sockets.SEND_TIMEOUT_SECONDS", None),
        ):
            await commit_event(runtime, sender, EventType.WALLET_CHANGED)
            await commit_event(runtime, recipient)

            assert await receive_message(socket) == PROFILE_CHANGED
