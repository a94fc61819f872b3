"""What must hold once a fault has ended."""

import asyncio
import json
from collections import Counter
from contextlib import AsyncExitStack
from typing import Any

from sqlalchemy import exists, func, select
from websockets.asyncio.client import ClientConnection, connect

from dev.faults.deployment import Deployment
from pinpost.users.models import User
from pinpost.wallet.audit.service import audit_ledger
from pinpost.wallet.models import TransactionStatus, WalletTransaction
from pinpost.wallet.transfers.models import UNFINISHED_STATUSES, Transfer

# Covers the transfer outbox's first three retries and the event sync that follows them.
RECOVERY_TIMEOUT_SECONDS = 600
# Enough that each worker is very likely to get one.
SOCKET_COUNT = 16


class CheckFailedError(Exception):
    pass


def require_equal(subject: str, actual: object, expected: object) -> None:
    if actual != expected:
        raise CheckFailedError(f"{subject}: expected {expected}, got {actual}")


async def check_recovery(deployment: Deployment) -> None:
    async with asyncio.timeout(RECOVERY_TIMEOUT_SECONDS):
        await _wait_for_transfers(deployment)
        await _check_ledger(deployment)
        await _check_live_updates(deployment)
    _require_same_counts(
        "provider transfers",
        Counter(deployment.provider_server.list_transfer_amounts()),
        Counter(deployment.workload.expected_transfers),
    )


async def _wait_for_transfers(deployment: Deployment) -> None:
    has_unfinished_transfer = select(exists().where(Transfer.status.in_(UNFINISHED_STATUSES)))
    while True:
        async with deployment.runtime.begin_transaction() as context:
            if not await context.session.scalar(has_unfinished_transfer):
                return
        await asyncio.sleep(1)


async def _check_ledger(deployment: Deployment) -> None:
    statement = (
        select(
            func.coalesce(WalletTransaction.place_id, User.phone), WalletTransaction.amount_cents
        )
        .outerjoin_from(WalletTransaction, User)
        .where(WalletTransaction.status == TransactionStatus.SETTLED)
    )
    async with deployment.runtime.begin_transaction() as context:
        entries = Counter(map(tuple, await context.session.execute(statement)))
        require_equal("audit violations", await audit_ledger(context), [])
    _require_same_counts("ledger entries", entries, deployment.workload.expected_entries)


async def _check_live_updates(deployment: Deployment) -> None:
    [user, *_] = deployment.workload.users
    url = str(user.http_client.base_url.copy_with(scheme="ws", path="/events"))
    async with AsyncExitStack() as stack:
        sockets = await asyncio.gather(
            *(stack.enter_async_context(connect(url, proxy=None)) for _ in range(SOCKET_COUNT))
        )
        for socket in sockets:
            await socket.send(json.dumps({"token": user.token}))
            await _require_event(socket, "ready")
        await user.call_api("PATCH", "/me", {})
        for socket in sockets:
            await _require_event(socket, "profile_changed")


async def _require_event(socket: ClientConnection, expected_type: str) -> None:
    require_equal("event type", json.loads(await socket.recv())["type"], expected_type)


def _require_same_counts(subject: str, actual: Counter[Any], expected: Counter[Any]) -> None:
    require_equal(f"missing {subject}", list(expected - actual), [])
    require_equal(f"surplus {subject}", list(actual - expected), [])
