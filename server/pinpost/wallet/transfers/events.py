"""Provider events. Each is stored first and applied once it matches a transfer."""

import logging
from collections.abc import Sequence
from dataclasses import asdict

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert

from pinpost.errors import NotFoundError
from pinpost.providers.payments import FailureReason, TransferEvent, TransferEventType
from pinpost.runtime import Context, Runtime
from pinpost.wallet.transfers.lifecycle import (
    complete_transfer,
    fail_transfer,
    mark_transfer_accepted,
)
from pinpost.wallet.transfers.models import ProviderEvent, Transfer
from pinpost.wallet.transfers.queries import lock_transfer

logger = logging.getLogger(__name__)


async def sync_transfer_events(runtime: Runtime) -> None:
    payments = runtime.providers.payments
    while events := await payments.list_transfer_events(await _get_last_event_id(runtime)):
        await _store_events(runtime, events)
    for event, transfer in await _list_matched_events(runtime):
        async with runtime.begin_transaction() as context:
            await _apply_event(context, event, transfer)


async def dismiss_event(context: Context, event_id: int) -> None:
    """Mark an unapplied event as reviewed by support staff. It has no ledger effect."""
    event = await context.session.get(ProviderEvent, event_id, with_for_update=True)
    if event is None or event.processed_at:
        raise NotFoundError(f"event_id={event_id} is not an unprocessed event")
    event.processed_at = context.now


async def _get_last_event_id(runtime: Runtime) -> int:
    async with runtime.begin_transaction() as context:
        return int(await context.session.scalar(select(func.max(ProviderEvent.id))) or 0)


async def _store_events(runtime: Runtime, events: Sequence[TransferEvent]) -> None:
    async with runtime.begin_transaction() as context:
        rows = []
        for event in events:
            if event.type is TransferEventType.ADJUSTMENT:
                logger.error("event_id=%s is an adjustment that needs review", event.id)
            processed_at = context.now if event.type is TransferEventType.INFORMATIONAL else None
            rows.append(asdict(event) | {"received_at": context.now, "processed_at": processed_at})
        await context.session.execute(insert(ProviderEvent).values(rows).on_conflict_do_nothing())


async def _list_matched_events(runtime: Runtime) -> Sequence[tuple[ProviderEvent, Transfer]]:
    async with runtime.begin_transaction() as context:
        result = await context.session.execute(
            select(ProviderEvent, Transfer)
            .join(Transfer, Transfer.provider_transfer_id == ProviderEvent.provider_transfer_id)
            .where(
                ProviderEvent.processed_at.is_(None),
                ProviderEvent.type != TransferEventType.ADJUSTMENT,
            )
            .order_by(ProviderEvent.id)
        )
        return result.all()


async def _apply_event(context: Context, event: ProviderEvent, transfer: Transfer) -> None:
    transfer = await lock_transfer(context, transfer)
    event = await context.session.get_one(ProviderEvent, event.id)
    if event.processed_at:
        return
    event.processed_at = context.now
    match event.type:
        case TransferEventType.PENDING:
            await mark_transfer_accepted(context, transfer)
        case TransferEventType.COMPLETED:
            await complete_transfer(context, transfer)
        case TransferEventType.FAILED:
            await fail_transfer(context, transfer, event.failure_reason or FailureReason.DECLINED)
