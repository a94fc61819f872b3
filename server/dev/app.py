"""The application with fake providers and the /dev routes."""

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.fakes.hosted_urls import RequestOriginMiddleware
from dev.hosted_pages import router as hosted_pages_router
from dev.identity_router import router as identity_router
from dev.providers import FakeProviders
from dev.router import router as dev_router
from dev.venue_router import router as venue_router
from pinpost.app import create_app
from pinpost.config import Settings

# The browser preview is served by Metro, on another port of this machine.
BROWSER_PREVIEW_ORIGINS = r"http://(localhost|127\.0\.0\.1)(:\d+)?"


def create_dev_app(settings: Settings, providers: FakeProviders) -> FastAPI:
    app = create_app(settings, providers)
    app.include_router(dev_router)
    app.include_router(hosted_pages_router)
    app.include_router(identity_router)
    app.include_router(venue_router)
    app.add_middleware(RequestOriginMiddleware)
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=BROWSER_PREVIEW_ORIGINS,
        allow_methods=["*"],
        allow_headers=["*"],
    )
    return app
