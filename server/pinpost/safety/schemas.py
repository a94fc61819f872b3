from datetime import datetime
from uuid import UUID

from pydantic import Field

from pinpost.safety.models import ReportReason
from pinpost.schemas import RequestSchema, Schema


class BlockRequest(RequestSchema):
    drop_id: UUID = Field(description="A Drop whose other participant is to be blocked.")


class BlockedPerson(Schema):
    user_id: UUID
    name: str
    created_at: datetime


class ReportCreate(RequestSchema):
    id: UUID
    drop_id: UUID
    reply_id: UUID | None = Field(default=None, description="Null to report the Drop itself.")
    reason: ReportReason
    details: str | None = Field(default=None, max_length=1_000)
