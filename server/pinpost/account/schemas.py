from datetime import datetime
from uuid import UUID

from pinpost.schemas import RequestSchema, Schema
from pinpost.users.fields import PersonName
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
