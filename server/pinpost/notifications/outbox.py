"""At-least-once delivery of outbox messages."""

import asyncio
import logging
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select, update

from pinpost.drops.models import Drop
from pinpost.drops.queries import select_drop_summaries
from pinpost.errors import RateLimitedError
from pinpost.notifications.models import Channel, MessageStatus, OutboxMessage
from pinpost.notifications.preferences import get_channel
from pinpost.notifications.rendering import render_email, render_sms
from pinpost.notifications.screening import build_rate_limits, is_declined, is_obsolete
from pinpost.notifications.wording import Wording, build_wording
from pinpost.providers.errors import ProviderRejectedError, ProviderUnavailableError
from pinpost.rate_limits import check_rate_limit, record_rate_limit_event
from pinpost.realtime.events import EventType, publish_event
from pinpost.runtime import Context, Runtime

logger = logging.getLogger(__name__)

MAX_CONCURRENT_DELIVERIES = 8
POLL_INTERVAL_SECONDS = 0.25
SEND_TIMEOUT_SECONDS = 30
LEASE_DURATION = timedelta(minutes=2)
FIRST_RETRY_DELAY = timedelta(minutes=1)
MAX_RETRY_DELAY = timedelta(hours=1)
# The attempts span about 24 hours.
MAX_ATTEMPT_COUNT = 30


async def deliver_due_messages(runtime: Runtime) -> None:
    """Deliver until none is due. Messages that become due do not wait for a slow delivery."""
    deliveries: set[asyncio.Task[None]] = set()
    async with asyncio.TaskGroup() as task_group:
        while True:
            free_count = MAX_CONCURRENT_DELIVERIES - len(deliveries)
            for message_id in await _claim_due_messages(runtime, free_count):
                deliveries.add(task_group.create_task(_deliver_or_log(runtime, message_id)))
            if not deliveries:
                return
            _, deliveries = await asyncio.wait(
                deliveries, timeout=POLL_INTERVAL_SECONDS, return_when=asyncio.FIRST_COMPLETED
            )


async def _claim_due_messages(runtime: Runtime, max_count: int) -> list[UUID]:
    async with runtime.begin_transaction() as context:
        statement = (
            select(OutboxMessage)
            .where(
                OutboxMessage.status == MessageStatus.PENDING,
                OutboxMessage.next_attempt_at <= context.now,
            )
            .order_by(OutboxMessage.next_attempt_at)
            .limit(max_count)
            .with_for_update(skip_locked=True)
        )
        messages = (await context.session.scalars(statement)).all()
        for message in messages:
            message.next_attempt_at = context.now + LEASE_DURATION
    return [message.id for message in messages]


async def _deliver_or_log(runtime: Runtime, message_id: UUID) -> None:
    """Log an unexpected exception, which would cancel the other deliveries of the task group."""
    try:
        await _deliver_message(runtime, message_id)
    except Exception:
        logger.exception("message_id=%s will be retried when its lease ends", message_id)


async def _deliver_message(runtime: Runtime, message_id: UUID) -> None:
    async with runtime.begin_transaction() as context:
        message = await context.session.get_one(OutboxMessage, message_id)
        statement = select_drop_summaries().where(Drop.id == message.drop_id)
        drop = (await context.session.scalars(statement)).one()
        wording = await _begin_attempt(context, message, drop)
    if wording is None:
        return

    status = await _attempt_sending(runtime, message, wording)
    retry_delay = min(FIRST_RETRY_DELAY * 2 ** (message.attempt_count - 1), MAX_RETRY_DELAY)
    async with runtime.begin_transaction() as context:
        await context.session.execute(
            update(OutboxMessage)
            # A resend during the attempt resets attempt_count, and must stay pending.
            .filter_by(id=message_id, attempt_count=message.attempt_count)
            .values(status=status, next_attempt_at=context.now + retry_delay)
        )
        if status is MessageStatus.FAILED:
            await _publish_invite_status(context, message, drop)


async def _begin_attempt(context: Context, message: OutboxMessage, drop: Drop) -> Wording | None:
    """Return the wording to send, or None after suppressing or postponing `message`."""
    if is_obsolete(message, drop):
        message.status = MessageStatus.SUPPRESSED
        return None
    if message.attempt_count == 0:
        if delay := await _reserve_quota(context, message, drop):
            message.next_attempt_at = context.now + delay
            return None
        await _publish_invite_status(context, message, drop)
    # The sender can observe the steps up to here, so the addressee's choices apply after them.
    message.attempt_count += 1
    if await is_declined(context, message, drop):
        message.status = MessageStatus.SUPPRESSED
        return None
    return build_wording(message, drop, context.now)


async def _publish_invite_status(context: Context, message: OutboxMessage, drop: Drop) -> None:
    if message.is_invite:
        await publish_event(context, drop.sender_id, EventType.DROP_CHANGED, drop.id)


async def _reserve_quota(context: Context, message: OutboxMessage, drop: Drop) -> timedelta | None:
    """Count `message` against all its rate limits, or return the time until one allows it."""
    keys_by_limit = build_rate_limits(message, drop)
    try:
        for limit, key in keys_by_limit.items():
            await check_rate_limit(context, limit, key)
    except RateLimitedError as error:
        return timedelta(seconds=int(error.details["retry_after_seconds"]))
    for limit, key in keys_by_limit.items():
        record_rate_limit_event(context, limit, key)
    return None


async def _attempt_sending(
    runtime: Runtime, message: OutboxMessage, wording: Wording
) -> MessageStatus:
    try:
        async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
            await _send_message(runtime, message, wording)
    except ProviderRejectedError as error:
        logger.warning("message_id=%s was rejected: %s", message.id, error)
        return MessageStatus.FAILED
    except (ProviderUnavailableError, TimeoutError) as error:
        logger.warning("message_id=%s was not delivered: %r", message.id, error)
        can_retry = message.attempt_count < MAX_ATTEMPT_COUNT
        return MessageStatus.PENDING if can_retry else MessageStatus.FAILED
    return MessageStatus.SENT


async def _send_message(runtime: Runtime, message: OutboxMessage, wording: Wording) -> None:
    if get_channel(message.address) is Channel.EMAIL:
        content = render_email(runtime.settings, message, wording)
        await runtime.providers.email_sender.send_email(message.address, content)
    else:
        text = render_sms(runtime.settings, message, wording)
        await runtime.providers.sms_sender.send_sms(message.address, text)
