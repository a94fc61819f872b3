"""Periodic jobs. Every worker runs every job, so each job must be safe to run concurrently."""

from collections.abc import Awaitable, Callable
from datetime import UTC, datetime, timedelta

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from pinpost.auth.codes import delete_stale_codes
from pinpost.auth.sessions import delete_expired_sessions
from pinpost.drops.jobs import deliver_due_drops, expire_due_drops, send_expiry_reminders
from pinpost.identity.review import apply_verifier_decisions
from pinpost.media.cleanup import delete_abandoned_media, delete_enqueued_files
from pinpost.notifications.outbox import deliver_due_messages
from pinpost.rate_limits import delete_expired_rate_limit_events
from pinpost.redemption.venue.sessions import delete_expired_venue_sessions
from pinpost.runtime import Runtime
from pinpost.wallet.banks.jobs import delete_stale_link_sessions, revoke_removed_bank_links
from pinpost.wallet.payouts.places import queue_place_payouts
from pinpost.wallet.transfers.events import sync_transfer_events
from pinpost.wallet.transfers.outbox import process_due_transfers

Job = Callable[[Runtime], Awaitable[None]]

# Jobs that enqueue work precede the jobs that process it; run_all_jobs relies on this order.
JOB_INTERVALS: dict[Job, timedelta] = {
    deliver_due_drops: timedelta(seconds=15),
    expire_due_drops: timedelta(minutes=1),
    apply_verifier_decisions: timedelta(seconds=2),
    send_expiry_reminders: timedelta(minutes=10),
    queue_place_payouts: timedelta(hours=1),
    process_due_transfers: timedelta(seconds=10),
    sync_transfer_events: timedelta(minutes=1),
    revoke_removed_bank_links: timedelta(seconds=10),
    deliver_due_messages: timedelta(seconds=1),
    delete_abandoned_media: timedelta(hours=1),
    delete_enqueued_files: timedelta(seconds=5),
    delete_stale_link_sessions: timedelta(hours=1),
    delete_stale_codes: timedelta(hours=1),
    delete_expired_sessions: timedelta(hours=1),
    delete_expired_venue_sessions: timedelta(hours=1),
    delete_expired_rate_limit_events: timedelta(hours=1),
}


def create_scheduler(runtime: Runtime) -> AsyncIOScheduler:
    scheduler = AsyncIOScheduler(
        timezone=UTC, job_defaults={"coalesce": True, "misfire_grace_time": None}
    )
    for job, interval in JOB_INTERVALS.items():
        scheduler.add_job(
            job,
            "interval",
            args=[runtime],
            seconds=interval.total_seconds(),
            next_run_time=datetime.now(UTC),
        )
    return scheduler


async def run_all_jobs(runtime: Runtime) -> None:
    for job in JOB_INTERVALS:
        await job(runtime)
