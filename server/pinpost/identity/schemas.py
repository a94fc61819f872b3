from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from fastapi import UploadFile
from pydantic import AfterValidator, Field

from pinpost.schemas import RequestSchema, Schema
from pinpost.users.fields import normalize_name
from pinpost.users.models import KycStatus


def normalize_address(address: str) -> str:
    """Return `address` on one line, with a comma in place of each line break."""
    lines = (line.strip().rstrip(",") for line in address.splitlines())
    return normalize_name(", ".join(filter(None, lines)))


class IdentityCheckForm(RequestSchema):
    legal_name: Annotated[str, Field(max_length=120), AfterValidator(normalize_name)]
    date_of_birth: Annotated[date, Field(ge=date(1900, 1, 1))]
    address: Annotated[str, Field(max_length=300), AfterValidator(normalize_address)]
    document_photo: UploadFile


class IdentityCheckSummary(Schema):
    id: UUID
    status: KycStatus
    legal_name: str
    date_of_birth: date
    address: str
    rejection_reason: str | None
    submitted_at: datetime
    decided_at: datetime | None
