"""The append-only record of what support staff changed."""

import getpass
import os
from collections.abc import Sequence
from datetime import date
from uuid import UUID

from pydantic_core import to_jsonable_python
from sqlalchemy import Text, select

from pinpost.audit_log.models import AuditLogEntry
from pinpost.runtime import Context

DetailValue = str | int | UUID | date | None


def record_operator_action(context: Context, action: str, **details: DetailValue) -> None:
    """Add an entry that commits with the change. `details` must contain no key or token."""
    context.session.add(
        AuditLogEntry(
            operator_name=os.environ.get("OPERATOR_NAME") or getpass.getuser(),
            action=action,
            details=to_jsonable_python(details),
            created_at=context.now,
        )
    )


async def list_audit_log_entries(
    context: Context, *, search_text: str, limit: int
) -> Sequence[AuditLogEntry]:
    """Return the newest entries whose operator, action or details contain `search_text`."""
    statement = (
        select(AuditLogEntry)
        .where(
            AuditLogEntry.operator_name.icontains(search_text, autoescape=True)
            | AuditLogEntry.action.icontains(search_text, autoescape=True)
            | AuditLogEntry.details.cast(Text).icontains(search_text, autoescape=True)
        )
        .order_by(AuditLogEntry.id.desc())
        .limit(limit)
    )
    return (await context.session.scalars(statement)).all()
