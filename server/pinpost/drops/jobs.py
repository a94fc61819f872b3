"""Time-driven transitions. Each Drop has its own transaction, and workers skip locked rows."""

import logging
from collections.abc import Awaitable, Callable

from sqlalchemy import ColumnElement, select

from pinpost.drops.delivery import deliver_drop
from pinpost.drops.lifecycle import expire_drop
from pinpost.drops.models import Drop, DropStatus
from pinpost.drops.queries import find_and_lock_drop
from pinpost.drops.reminders import build_reminder_due_filter, remind_recipient
from pinpost.drops.status import REDEEMABLE_STATUSES
from pinpost.runtime import Context, Runtime

logger = logging.getLogger(__name__)


async def deliver_due_drops(runtime: Runtime) -> None:
    now = runtime.providers.clock.get_time()
    due_filter = (Drop.status == DropStatus.SCHEDULED) & (Drop.deliver_at <= now)
    await process_due_drops(runtime, due_filter, deliver_drop)


async def expire_due_drops(runtime: Runtime) -> None:
    now = runtime.providers.clock.get_time()
    due_filter = Drop.status.in_(REDEEMABLE_STATUSES) & (Drop.expires_at <= now)
    await process_due_drops(runtime, due_filter, expire_drop)


async def send_expiry_reminders(runtime: Runtime) -> None:
    due_filter = build_reminder_due_filter(runtime.providers.clock.get_time())
    await process_due_drops(runtime, due_filter, remind_recipient)


async def process_due_drops(
    runtime: Runtime,
    due_filter: ColumnElement[bool],
    process_drop: Callable[[Context, Drop], Awaitable[None]],
) -> None:
    """Call `process_drop` on each matching Drop. One that raises is retried on the next run."""
    async with runtime.begin_transaction() as context:
        drop_ids = (await context.session.scalars(select(Drop.id).where(due_filter))).all()

    for drop_id in drop_ids:
        try:
            async with runtime.begin_transaction() as context:
                drop = await find_and_lock_drop(
                    context, Drop.id == drop_id, due_filter, skip_locked=True
                )
                if drop:
                    await process_drop(context, drop)
        except Exception:
            logger.exception("%s failed for drop_id=%s", process_drop.__name__, drop_id)
