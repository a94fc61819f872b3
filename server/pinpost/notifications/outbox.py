"""At-least-once delivery of outbox messages."""

import logging
from datetime import timedelta

from sqlalchemy import select, update

from pinpost.notifications.models import MessageStatus, OutboxMessage
from pinpost.providers.errors import ProviderRejectedError, ProviderUnavailableError
from pinpost.runtime import Runtime

logger = logging.getLogger(__name__)

FIRST_RETRY_DELAY = timedelta(minutes=1)
MAX_ATTEMPT_COUNT = 8


async def deliver_due_messages(runtime: Runtime) -> None:
    while message := await _claim_due_message(runtime):
        status = await _send_message(runtime, message)
        async with runtime.begin_transaction() as context:
            await context.session.execute(
                update(OutboxMessage).where(OutboxMessage.id == message.id).values(status=status)
            )


async def _claim_due_message(runtime: Runtime) -> OutboxMessage | None:
    async with runtime.begin_transaction() as context:
        message = await context.session.scalar(
            select(OutboxMessage)
            .where(
                OutboxMessage.status == MessageStatus.PENDING,
                OutboxMessage.next_attempt_at <= context.now,
            )
            .order_by(OutboxMessage.next_attempt_at)
            .limit(1)
            .with_for_update(skip_locked=True)
        )
        if message:
            message.next_attempt_at = context.now + FIRST_RETRY_DELAY * 2**message.attempt_count
            message.attempt_count += 1
    return message


async def _send_message(runtime: Runtime, message: OutboxMessage) -> MessageStatus:
    try:
        await runtime.providers.sms_sender.send_sms(message.address, message.text)
    except ProviderRejectedError as error:
        logger.warning("message_id=%s was rejected: %s", message.id, error)
        return MessageStatus.FAILED
    except ProviderUnavailableError as error:
        logger.warning("message_id=%s was not delivered: %s", message.id, error)
        can_retry = message.attempt_count < MAX_ATTEMPT_COUNT
        return MessageStatus.PENDING if can_retry else MessageStatus.FAILED
    return MessageStatus.SENT
