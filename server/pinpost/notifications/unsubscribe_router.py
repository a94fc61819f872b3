"""The page behind each message's unsubscribe link. It needs no account."""

from uuid import UUID

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from pinpost.dependencies import ContextDependency
from pinpost.notifications import preferences
from pinpost.notifications.models import OutboxMessage
from pinpost.runtime import Context
from pinpost.users.addresses import mask_address
from pinpost.web.pages import render_page

router = APIRouter(prefix="/u/{token}", include_in_schema=False)


@router.get("")
async def show_unsubscribe_page(context: ContextDependency, token: str) -> HTMLResponse:
    """Change nothing, because mail scanners and link previews fetch every link."""
    return await _render_subscription(context, token, await _find_address(context, token))


@router.post("")
async def unsubscribe_address(context: ContextDependency, token: str) -> HTMLResponse:
    """Serve the page's form and a mail client's one-click request (RFC 8058)."""
    if address := await _find_address(context, token):
        await preferences.unsubscribe_address(context, address)
    return await _render_subscription(context, token, address)


@router.post("/undo")
async def resubscribe_address(context: ContextDependency, token: str) -> HTMLResponse:
    if address := await _find_address(context, token):
        await preferences.resubscribe_address(context, address)
    return await _render_subscription(context, token, address, was_resubscribed=True)


async def _find_address(context: Context, token: str) -> str | None:
    try:
        message_id = UUID(token)
    except ValueError:
        return None
    message = await context.session.get(OutboxMessage, message_id)
    return message.address if message else None


async def _render_subscription(
    context: Context, token: str, address: str | None, *, was_resubscribed: bool = False
) -> HTMLResponse:
    if address is None:
        return render_page("unsubscribe/not_found.html", status_code=404)
    variables = {
        "token": token,
        "channel": preferences.get_channel(address),
        "masked_address": mask_address(address),
        "is_unsubscribed": await preferences.is_unsubscribed(context, address),
        "was_resubscribed": was_resubscribed,
    }
    return render_page("unsubscribe/subscription.html", variables)
