"""ASGI middleware for request logs and the request body limit."""

import logging
import time
from uuid import uuid4

from fastapi import FastAPI
from starlette.datastructures import Headers, MutableHeaders
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from pinpost.error_handlers import build_error_response
from pinpost.errors import InternalError, PayloadTooLargeError
from pinpost.logs import current_request_id

logger = logging.getLogger(__name__)

# A route that accepts more sets its own `max_body_size`.
MAX_BODY_BYTES = 1024 * 1024


class RequestLogMiddleware:
    """Gives each request an identifier and a log line, and answers an exception with 500."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        request_id = uuid4().hex
        # Not reset: each request has its own task, in which Uvicorn later logs any exception.
        current_request_id.set(request_id)
        start_time = time.perf_counter()
        status_code = None

        async def send_with_request_id(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                MutableHeaders(scope=message)["X-Request-ID"] = request_id
            await send(message)

        try:
            await self.app(scope, receive, send_with_request_id)
        except Exception:
            if status_code is None:
                error = InternalError(f"request_id={request_id} raised an unexpected exception")
                await build_error_response(error)(scope, receive, send_with_request_id)
            raise
        finally:
            fields = {
                "method": scope["method"],
                # The route's template, because a path can hold a token or map coordinates.
                "route": getattr(scope.get("route"), "path", None),
                "status_code": status_code,
                "duration_ms": round((time.perf_counter() - start_time) * 1000, 1),
            }
            logger.info("request finished", extra=fields)


class BodyLimitMiddleware:
    """Starlette's body limit, with the API's error body in place of its plain-text response."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = RequestBodyLimitMiddleware(app, MAX_BODY_BYTES)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_refused = False

        async def send_unless_refused(message: Message) -> None:
            nonlocal is_refused
            if message["type"] == "http.response.start" and message["status"] == 413:
                is_refused = Headers(scope=message)["Content-Type"].startswith("text/plain")
            if not is_refused:
                await send(message)

        await self.app(scope, receive, send_unless_refused)
        if is_refused:
            error = PayloadTooLargeError("Content-Length exceeds this route's body size limit")
            await build_error_response(error)(scope, receive, send)


def add_middleware(app: FastAPI) -> None:
    app.add_middleware(BodyLimitMiddleware)
    # Added last, so it runs first and also logs the requests that the body limit refuses.
    app.add_middleware(RequestLogMiddleware)
