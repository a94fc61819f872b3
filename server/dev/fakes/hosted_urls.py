"""Addresses of the fake hosted pages. A phone cannot reach PUBLIC_URL's default, localhost."""

from contextvars import ContextVar

from fastapi import Request
from starlette.types import ASGIApp, Receive, Scope, Send

from pinpost.config import Settings

_request_origin: ContextVar[str] = ContextVar("request_origin")


class RequestOriginMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "http":
            _request_origin.set(str(Request(scope).base_url).rstrip("/"))
        await self._app(scope, receive, send)


def build_hosted_url(settings: Settings, path: str) -> str:
    """Return `path` on the origin through which the current client reached the API."""
    return _request_origin.get(settings.public_url) + path
