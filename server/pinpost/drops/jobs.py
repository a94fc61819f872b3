"""Time-driven transitions. Each Drop has its own transaction, and workers skip locked rows."""

from collections.abc import Awaitable, Callable

from sqlalchemy import ColumnElement

from pinpost.drops.delivery import deliver_drop
from pinpost.drops.lifecycle import expire_drop
from pinpost.drops.models import Drop, DropStatus
from pinpost.drops.queries import find_and_lock_drop
from pinpost.drops.status import REDEEMABLE_STATUSES
from pinpost.runtime import Context, Runtime


async def deliver_due_drops(runtime: Runtime) -> None:
    now = runtime.providers.clock.get_time()
    due_filter = (Drop.status == DropStatus.SCHEDULED) & (Drop.deliver_at <= now)
    await process_due_drops(runtime, due_filter, deliver_drop)


async def expire_due_drops(runtime: Runtime) -> None:
    now = runtime.providers.clock.get_time()
    due_filter = Drop.status.in_(REDEEMABLE_STATUSES) & (Drop.expires_at <= now)
    await process_due_drops(runtime, due_filter, expire_drop)


async def process_due_drops(
    runtime: Runtime,
    due_filter: ColumnElement[bool],
    process_drop: Callable[[Context, Drop], Awaitable[None]],
) -> None:
    """Call `process_drop`, which must make `due_filter` false, on each matching Drop."""
    while True:
        async with runtime.begin_transaction() as context:
            drop = await find_and_lock_drop(context, due_filter, skip_locked=True)
            if drop is None:
                return
            await process_drop(context, drop)
