import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import APIRouter, FastAPI, WebSocket

from pinpost.dependencies import RuntimeDependency
from pinpost.realtime.hub import EventHub
from pinpost.realtime.sockets import serve_socket


@asynccontextmanager
async def run_event_hub(app: FastAPI) -> AsyncIterator[None]:
    app.state.event_hub = EventHub(app.state.runtime.settings.database_url)
    async with asyncio.TaskGroup() as tasks:
        listener = tasks.create_task(app.state.event_hub.run_listener())
        yield
        listener.cancel()


router = APIRouter(lifespan=run_event_hub)


@router.websocket("/events")
async def stream_events(runtime: RuntimeDependency, websocket: WebSocket) -> None:
    await serve_socket(runtime, websocket.app.state.event_hub, websocket)
