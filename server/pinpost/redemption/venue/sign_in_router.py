import secrets

from fastapi import APIRouter, Request, Response

from pinpost.dependencies import ContextDependency
from pinpost.redemption.venue import sessions
from pinpost.redemption.venue.dependencies import (
    CSRF_CHECK,
    CookieToken,
    FormText,
    compute_csrf_token,
    set_token_cookie,
)
from pinpost.redemption.venue.rendering import (
    VenuePageRoute,
    build_redirect,
    render_venue_page,
    sanitize_code,
)

router = APIRouter(prefix="/venue", route_class=VenuePageRoute, include_in_schema=False)


@router.get("/sign-in")
async def show_sign_in_form(
    request: Request, context: ContextDependency, cookie_token: CookieToken, code: str = ""
) -> Response:
    if await sessions.find_session_venue(context, cookie_token):
        return build_redirect("/venue", code)
    token = cookie_token or secrets.token_urlsafe()
    csrf_token = compute_csrf_token(context.settings, token)
    response = render_venue_page(
        request, "sign_in", csrf_token=csrf_token, code=sanitize_code(code)
    )
    set_token_cookie(response, context.settings, token)
    return response


@router.post("/sign-in", dependencies=[CSRF_CHECK])
async def sign_in_venue(
    request: Request,
    context: ContextDependency,
    key: FormText,
    code: FormText,
    csrf_token: FormText,
) -> Response:
    token = await sessions.create_venue_session(context, key)
    if token is None:
        return render_venue_page(
            request,
            "sign_in",
            status_code=403,
            csrf_token=csrf_token,
            code=sanitize_code(code),
            rejected_key=key,
        )
    response = build_redirect("/venue", code)
    set_token_cookie(response, context.settings, token)
    return response


@router.post("/sign-out", dependencies=[CSRF_CHECK])
async def sign_out_venue(context: ContextDependency, cookie_token: CookieToken) -> Response:
    await sessions.delete_venue_session(context, cookie_token)
    return build_redirect("/venue/sign-in")
