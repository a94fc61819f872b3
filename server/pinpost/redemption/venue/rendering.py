"""HTML responses of the venue page, including those for refusals."""

from collections.abc import Callable, Coroutine
from datetime import datetime
from typing import Any
from urllib.parse import urlencode
from zoneinfo import ZoneInfo

from fastapi import Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import RedirectResponse
from fastapi.routing import APIRoute

from pinpost.drops.redeem_codes import format_code, normalize_code
from pinpost.errors import InvalidRequestError, NotFoundError, RateLimitedError
from pinpost.redemption.schemas import MAX_TYPED_CODE_LENGTH
from pinpost.redemption.venue import errors
from pinpost.redemption.venue.bills import MAX_BILL_CENTS
from pinpost.web.pages import create_template_environment, render_page

# The status code and the template of each refusal.
ERROR_PAGES: dict[type[Exception], tuple[int, str]] = {
    errors.MalformedCodeError: (422, "code_malformed"),
    errors.UnknownCodeError: (404, "code_unknown"),
    errors.UsedCodeError: (409, "code_used"),
    errors.ExpiredCodeError: (409, "code_expired"),
    errors.CsrfTokenError: (403, "form_expired"),
    RateLimitedError: (429, "rate_limited"),
    NotFoundError: (404, "not_found"),
    InvalidRequestError: (404, "not_found"),
    RequestValidationError: (404, "not_found"),
}


def format_local_date(time: datetime, time_zone: str) -> str:
    local_time = time.astimezone(ZoneInfo(time_zone))
    return f"{local_time:%b} {local_time.day}, {local_time.year}"


def format_local_time(time: datetime, time_zone: str) -> str:
    local_time = time.astimezone(ZoneInfo(time_zone))
    return f"{local_time:%I:%M}\N{NO-BREAK SPACE}{local_time:%p}".removeprefix("0")


ENVIRONMENT = create_template_environment()
ENVIRONMENT.globals["MAX_BILL_CENTS"] = MAX_BILL_CENTS
ENVIRONMENT.filters.update(
    format_code=format_code,
    format_local_date=format_local_date,
    format_local_time=format_local_time,
)


def sanitize_code(typed_code: str) -> str:
    """Return `typed_code` in a form that can be put back in a page or an address."""
    return normalize_code(typed_code)[:MAX_TYPED_CODE_LENGTH]


def render_venue_page(
    request: Request, name: str, *, status_code: int = 200, **variables: object
) -> Response:
    return render_page(
        f"venue/{name}.html",
        getattr(request.state, "page_variables", {}) | variables,
        status_code=status_code,
        environment=ENVIRONMENT,
    )


def build_redirect(path: str, typed_code: str = "") -> Response:
    code = sanitize_code(typed_code)
    return RedirectResponse(f"{path}?{urlencode({'code': code})}" if code else path, 303)


async def read_typed_code(request: Request) -> str:
    fields = await request.form() if request.method == "POST" else request.query_params
    return sanitize_code(str(fields.get("code", "")))


class VenuePageRoute(APIRoute):
    """Answers a refusal with a page that keeps the typed code, in place of the JSON error body."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_page_request(request: Request) -> Response:
            try:
                return await handle_request(request)
            except errors.SignInRequiredError:
                return build_redirect("/venue/sign-in", await read_typed_code(request))
            except tuple(ERROR_PAGES) as error:
                error_class = next(key for key in ERROR_PAGES if isinstance(error, key))
                status_code, name = ERROR_PAGES[error_class]
                code = await read_typed_code(request)
                return render_venue_page(
                    request, f"errors/{name}", status_code=status_code, code=code, error=error
                )

        return handle_page_request
