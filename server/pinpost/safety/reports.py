"""Users' reports of a Drop or a reply, and their review by support staff."""

from collections.abc import Iterable, Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from pinpost.audit_log.service import record_operator_action
from pinpost.drops.models import Drop
from pinpost.drops.queries import lock_drop
from pinpost.errors import ConflictError, NotFoundError
from pinpost.media.models import Media
from pinpost.rate_limits import RateLimit, consume_rate_limit
from pinpost.replies.models import Reply
from pinpost.runtime import Context
from pinpost.safety.models import Report
from pinpost.safety.participants import get_other_participant_id
from pinpost.safety.schemas import ReportCreate

REPORT_RATE_LIMIT = RateLimit("reports_per_user", 20, timedelta(days=1))


async def create_report(context: Context, reporter_id: UUID, content: ReportCreate) -> None:
    """Report the Drop's other participant. Repeating `content.id` has no further effect."""
    drop = await lock_drop(context, reporter_id, content.drop_id)
    reported_user_id = get_other_participant_id(drop, reporter_id)
    if stored_report := await context.session.get(Report, content.id):
        if (stored_report.reporter_id, stored_report.drop_id) != (reporter_id, drop.id):
            raise ConflictError(f"id={content.id} belongs to another report")
        return

    await consume_rate_limit(context, REPORT_RATE_LIMIT, str(reporter_id))
    if content.reply_id:
        reply = await _get_reply(context, drop, reported_user_id, content.reply_id)
        evidence = _build_evidence([reply.text], [reply.media])
    else:
        texts = [block.get("text") for page in drop.pages for block in page.blocks]
        evidence = _build_evidence(texts, drop.media)
    context.session.add(
        Report(
            **content.model_dump(),
            reporter_id=reporter_id,
            reported_user_id=reported_user_id,
            evidence=evidence,
            created_at=context.now,
        )
    )


async def list_reports(context: Context, *, is_resolved: bool, limit: int) -> Sequence[Report]:
    """Return open reports oldest first, or resolved reports newest first."""
    statement = (
        select(Report)
        .where(Report.resolved_at.is_not(None) == is_resolved)
        .order_by(Report.resolved_at.desc(), Report.created_at)
        .limit(limit)
    )
    return (await context.session.scalars(statement)).all()


async def get_report(context: Context, report_id: UUID, *, for_update: bool = False) -> Report:
    report = await context.session.get(Report, report_id, with_for_update=for_update)
    if report is None:
        raise NotFoundError(f"report_id={report_id} does not exist")
    return report


async def resolve_report(context: Context, report_id: UUID, note: str) -> None:
    report = await get_report(context, report_id, for_update=True)
    if report.resolved_at:
        raise ConflictError(f"report_id={report_id} is already resolved")
    report.resolved_at = context.now
    report.resolution = note
    record_operator_action(context, "resolve_report", report_id=report_id, note=note)


async def _get_reply(context: Context, drop: Drop, author_id: UUID, reply_id: UUID) -> Reply:
    reply = await context.session.scalar(
        select(Reply)
        .filter_by(id=reply_id, drop_id=drop.id, author_id=author_id)
        .options(joinedload(Reply.media))
    )
    if reply is None:
        raise NotFoundError(f"reply_id={reply_id} is not a reply by the other participant")
    return reply


def _build_evidence(texts: Iterable[str | None], files: Iterable[Media | None]) -> list[str]:
    return [
        *(f"text: {text}" for text in texts if text),
        *(f"{media.kind}: storage_key={media.storage_key}" for media in files if media),
    ]
