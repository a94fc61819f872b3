from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from pydantic import Field, HttpUrl

from pinpost.auth.schemas import SixDigitCode
from pinpost.schemas import RequestSchema, Schema
from pinpost.users.fields import Email, PersonName
from pinpost.users.models import KycStatus


class Profile(Schema):
    id: UUID
    phone: str
    email: str | None
    display_name: str
    kyc_status: KycStatus
    kyc_reason: str | None
    created_at: datetime


class ProfileUpdate(RequestSchema):
    display_name: PersonName | None = None


class EmailCodeRequest(RequestSchema):
    email: Email


class EmailVerificationRequest(RequestSchema):
    email: Email
    code: SixDigitCode


class DeletionBlocker(StrEnum):
    BALANCE = auto()
    PENDING_TRANSFER = auto()
    SCHEDULED_DROP = auto()


class DeletionStatus(Schema):
    blockers: list[DeletionBlocker] = Field(description="Empty if the account can be deleted.")
    balance_cents: int = Field(description="Blocks deletion if it is positive or negative.")
    scheduled_drop_count: int
    unredeemed_gift_count: int = Field(description="Received gifts that deletion would refund.")


class AppConfig(Schema):
    """The operator's links. A field that is not configured is null."""

    terms_url: HttpUrl | None
    privacy_url: HttpUrl | None
    help_url: HttpUrl | None
    support_email: str | None
