"""Real Uvicorn servers on loopback, for behaviour that an in-process transport cannot show."""

import asyncio
import itertools
import os
import socket
from contextlib import asynccontextmanager, contextmanager

import httpx
import uvicorn

from dev.app import create_dev_app

# Port 0 lets the system choose. TEST_PORTS restricts the servers to a comma-separated list.
PORTS = itertools.cycle(map(int, os.environ.get("TEST_PORTS", "0").split(",")))
TIMEOUT_SECONDS = 15


class Worker(uvicorn.Server):
    """One application instance, with its own connection pool and event listener."""

    def __init__(self, settings, providers):
        app = create_dev_app(settings, providers)
        super().__init__(uvicorn.Config(app, host="127.0.0.1", port=next(PORTS), log_config=None))

    @property
    def address(self):
        host, port = self.servers[0].sockets[0].getsockname()
        return f"{host}:{port}"

    def create_client(self, user):
        return httpx.AsyncClient(
            base_url=f"http://{self.address}",
            headers=user.headers,
            timeout=TIMEOUT_SECONDS,
            trust_env=False,
        )

    async def has_started(self):
        return self.started


@asynccontextmanager
async def run_worker(settings, providers):
    worker = Worker(settings, providers)
    serve_task = asyncio.create_task(worker.serve())
    try:
        await wait_until(worker.has_started)
        yield worker
    finally:
        worker.should_exit = True
        await serve_task


@contextmanager
def create_unresponsive_server():
    """Yield a loopback port that accepts connections and never answers."""
    with socket.create_server(("127.0.0.1", next(PORTS))) as server:
        yield server.getsockname()[1]


async def wait_until(check_condition):
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while True:
            if await check_condition():
                return
            await asyncio.sleep(0.01)
