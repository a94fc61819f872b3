"""The public side of an invite link: its web page, and the files that let it open the app."""

from urllib.parse import urlsplit
from uuid import UUID

from fastapi import APIRouter
from fastapi.responses import HTMLResponse, JSONResponse

from pinpost.dependencies import ContextDependency, RuntimeDependency
from pinpost.errors import NotFoundError
from pinpost.invite_pages.service import find_sender_name
from pinpost.web.pages import render_page

APP_SCHEME = "pinpost"
# Message apps include the end of a sentence in a link.
TRAILING_PUNCTUATION = ".,!?)"

router = APIRouter(include_in_schema=False)


def parse_drop_id(text: str) -> UUID | None:
    try:
        return UUID(text.rstrip(TRAILING_PUNCTUATION))
    except ValueError:
        return None


@router.get("/d/{drop_id}")
async def show_invite_page(context: ContextDependency, drop_id: str) -> HTMLResponse:
    parsed_id = parse_drop_id(drop_id)
    variables = {
        "sender_name": await find_sender_name(context, parsed_id) if parsed_id else None,
        "app_url": f"{APP_SCHEME}://d/{parsed_id}" if parsed_id else f"{APP_SCHEME}://",
        "app_store_url": context.settings.app_store_url,
        "play_store_url": context.settings.play_store_url,
    }
    return render_page("invite/invite.html", variables)


@router.get("/.well-known/apple-app-site-association")
async def get_apple_app_site_association(runtime: RuntimeDependency) -> JSONResponse:
    settings = runtime.settings
    if not settings.apple_team_id:
        raise NotFoundError("APPLE_TEAM_ID is not set")
    paths = ["/d/*"]
    if settings.plaid_redirect_uri:
        paths.append(urlsplit(settings.plaid_redirect_uri).path)
    details = {
        "appIDs": [f"{settings.apple_team_id}.{settings.mobile_app_id}"],
        "components": [{"/": path} for path in paths],
    }
    return JSONResponse({"applinks": {"details": [details]}})


@router.get("/.well-known/assetlinks.json")
async def get_android_asset_links(runtime: RuntimeDependency) -> JSONResponse:
    settings = runtime.settings
    fingerprints = settings.android_certificate_fingerprints.upper().replace(",", " ").split()
    if not fingerprints:
        raise NotFoundError("ANDROID_CERTIFICATE_FINGERPRINTS is not set")
    target = {
        "namespace": "android_app",
        "package_name": settings.mobile_app_id,
        "sha256_cert_fingerprints": fingerprints,
    }
    return JSONResponse(
        [{"relation": ["delegate_permission/common.handle_all_urls"], "target": target}]
    )
