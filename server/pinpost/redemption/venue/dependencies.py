"""The venue page's cookie, its CSRF token and the signed-in venue."""

import hmac
from typing import Annotated

from fastapi import Cookie, Depends, Form, Request, Response

from pinpost.config import Settings
from pinpost.dependencies import ContextDependency, RuntimeDependency
from pinpost.hashing import compute_keyed_hash
from pinpost.places.models import Place
from pinpost.redemption.venue.errors import CsrfTokenError, SignInRequiredError
from pinpost.redemption.venue.sessions import SESSION_LIFETIME, find_session_venue

COOKIE_NAME = "pinpost_venue"

# Before sign-in the cookie holds a random value, to which the sign-in form's CSRF token is bound.
CookieToken = Annotated[str, Cookie(alias=COOKIE_NAME, default_factory=str)]
FormText = Annotated[str, Form(default_factory=str)]


def set_token_cookie(response: Response, settings: Settings, token: str) -> None:
    response.set_cookie(
        COOKIE_NAME,
        token,
        max_age=int(SESSION_LIFETIME.total_seconds()),
        path="/venue",
        secure=settings.public_url.startswith("https://"),
        httponly=True,
        # "strict" can omit the cookie when a camera app opens the QR code's address.
        samesite="lax",
    )


def compute_csrf_token(settings: Settings, cookie_token: str) -> str:
    return compute_keyed_hash(settings, "venue_csrf", cookie_token)


async def verify_csrf_token(
    runtime: RuntimeDependency, cookie_token: CookieToken, csrf_token: FormText
) -> None:
    expected_token = compute_csrf_token(runtime.settings, cookie_token)
    if not cookie_token or not hmac.compare_digest(csrf_token.encode(), expected_token.encode()):
        raise CsrfTokenError(f"csrf_token does not match the {COOKIE_NAME} cookie")


async def get_current_venue(
    request: Request, context: ContextDependency, cookie_token: CookieToken
) -> Place:
    """Return the venue, and store on `request.state` what every signed-in page renders."""
    venue = await find_session_venue(context, cookie_token)
    if venue is None:
        raise SignInRequiredError(f"the {COOKIE_NAME} cookie names no session")
    request.state.page_variables = {
        "venue": venue,
        "csrf_token": compute_csrf_token(context.settings, cookie_token),
    }
    return venue


CSRF_CHECK = Depends(verify_csrf_token)
CurrentVenue = Annotated[Place, Depends(get_current_venue)]
