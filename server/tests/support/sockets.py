import asyncio
import json
from contextlib import asynccontextmanager

import pytest
from websockets import ConnectionClosed
from websockets.asyncio.client import connect

from tests.support.servers import TIMEOUT_SECONDS


def open_socket(worker):
    return connect(f"ws://{worker.address}/events", proxy=None)


@asynccontextmanager
async def open_ready_socket(worker, token):
    async with open_socket(worker) as socket:
        await socket.send(json.dumps({"token": token}))
        assert await receive_message(socket) == {"type": "ready"}
        yield socket


async def receive_message(socket):
    return json.loads(await asyncio.wait_for(socket.recv(), TIMEOUT_SECONDS))


async def receive_close_code(socket):
    with pytest.raises(ConnectionClosed):
        await receive_message(socket)
    return socket.close_code
