"""Verification of a user's e-mail address.

Codes, lockouts and rate limits belong to the requesting user and never to the address alone, so
typing someone else's address cannot keep its owner from verifying it.
"""

from datetime import timedelta
from uuid import UUID

from pinpost.auth.codes import (
    build_email_subject,
    consume_code,
    consume_code_request_limits,
    issue_code,
)
from pinpost.drops.delivery import link_waiting_drops
from pinpost.notifications.rendering import render_code_email
from pinpost.rate_limits import RateLimit, consume_rate_limit
from pinpost.realtime.events import EventType, publish_event
from pinpost.runtime import Context, Runtime
from pinpost.users.models import User
from pinpost.users.service import find_user_by_address, lock_active_user, lock_address

EMAIL_CODE_RATE_LIMIT = RateLimit("email_codes_per_user", 10, timedelta(days=1))


async def send_email_code(runtime: Runtime, user_id: UUID, email: str, client_address: str) -> None:
    subject = build_email_subject(user_id, email)
    async with runtime.begin_transaction() as context:
        code = await issue_code(context, subject)
        await consume_rate_limit(context, EMAIL_CODE_RATE_LIMIT, str(user_id))
        await consume_code_request_limits(context, subject, client_address)
    await runtime.providers.email_sender.send_email(email, render_code_email(code))


async def verify_email_code(context: Context, user_id: UUID, email: str, code: str) -> User:
    """Assign `email` to the user. An account that verified it earlier loses it."""
    await consume_code(context, build_email_subject(user_id, email), code)
    user = await lock_active_user(context, user_id)
    await lock_address(context, email)
    if previous_owner := await find_user_by_address(context, email):
        await set_email(context, previous_owner, None)
    await set_email(context, user, email)
    await link_waiting_drops(context, user_id, email)
    return user


async def set_email(context: Context, user: User, email: str | None) -> None:
    user.email = email
    await context.session.flush()
    await publish_event(context, user.id, EventType.PROFILE_CHANGED)
