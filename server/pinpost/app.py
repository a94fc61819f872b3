"""The application factory, shared by the production and development entry points."""

import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.staticfiles import StaticFiles
from pydantic.alias_generators import to_camel

from pinpost.config import Settings
from pinpost.error_handlers import ErrorResponse, add_error_handlers
from pinpost.middleware import add_middleware
from pinpost.providers.container import Providers
from pinpost.routes import ROUTERS
from pinpost.runtime import Runtime
from pinpost.scheduler import create_scheduler
from pinpost.web.pages import STATIC_DIRECTORY


@asynccontextmanager
async def run_background_tasks(app: FastAPI) -> AsyncIterator[None]:
    runtime: Runtime = app.state.runtime
    scheduler = create_scheduler(runtime)
    scheduler.start()
    # Otherwise every full garbage collection blocks the worker while it scans the loaded modules.
    gc.freeze()
    yield
    scheduler.shutdown()
    await runtime.engine.dispose()


def create_api() -> FastAPI:
    """Return the routes and handlers without a Runtime, which suffices for the OpenAPI file."""
    app = FastAPI(
        title="Pinpost API",
        version="1.0.0",
        lifespan=run_background_tasks,
        generate_unique_id_function=lambda route: to_camel(route.name),
        responses={"4XX": {"model": ErrorResponse}, 503: {"model": ErrorResponse}},
        # The interactive documentation pages load scripts from a third-party host.
        docs_url=None,
        redoc_url=None,
    )
    add_error_handlers(app)
    add_middleware(app)
    for router in ROUTERS:
        app.include_router(router)
    app.mount("/static", StaticFiles(directory=STATIC_DIRECTORY))
    return app


def create_app(settings: Settings, providers: Providers) -> FastAPI:
    app = create_api()
    app.state.runtime = Runtime(settings, providers)
    return app
