from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated, Self
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator, Field, model_validator

from pinpost.drops.card_schemas import MAX_PAGE_COUNT, AssetId, CardPage
from pinpost.drops.models import DropStatus
from pinpost.media.schemas import MediaPublic
from pinpost.notifications.models import InviteStatus
from pinpost.places.schemas import PlaceId, PlacePublic
from pinpost.schemas import RequestSchema, RequestTime, Schema
from pinpost.users.fields import Email, PersonName, Phone

MIN_AMOUNT_CENTS = 500
MAX_AMOUNT_CENTS = 50_000
TIME_ZONE_NAMES = frozenset(available_timezones())


def validate_time_zone(name: str) -> str:
    if name not in TIME_ZONE_NAMES:
        raise ValueError("is not an IANA time zone name")
    return name


AmountCents = Annotated[int, Field(strict=True, ge=MIN_AMOUNT_CENTS, le=MAX_AMOUNT_CENTS)]
Revision = Annotated[int, Field(strict=True, ge=0, lt=2**31)]
TimeZoneName = Annotated[str, Field(max_length=64), AfterValidator(validate_time_zone)]


class DropRole(StrEnum):
    SENDER = auto()
    RECIPIENT = auto()


class DraftContent(RequestSchema):
    recipient_name: PersonName | None = None
    recipient_phone: Phone | None = None
    recipient_email: Email | None = None
    place_id: PlaceId | None = None
    amount_cents: AmountCents | None = None
    deliver_at: RequestTime | None = None
    deliver_time_zone: TimeZoneName | None = None
    template_id: AssetId | None = None
    pages: list[CardPage] = Field(max_length=MAX_PAGE_COUNT)

    @model_validator(mode="after")
    def validate_one_recipient_address(self) -> Self:
        if self.recipient_phone and self.recipient_email:
            raise ValueError("recipientPhone and recipientEmail cannot both be set")
        return self

    @model_validator(mode="after")
    def validate_unique_page_ids(self) -> Self:
        if len({page.id for page in self.pages}) < len(self.pages):
            raise ValueError("two pages have the same id")
        return self


class DraftUpdate(DraftContent):
    revision: Revision = Field(description="The revision that was edited; 0 for a new draft.")


class SendRequest(RequestSchema):
    revision: Revision = Field(description="The revision that the sender reviewed.")


class RescheduleRequest(RequestSchema):
    deliver_at: RequestTime
    deliver_time_zone: TimeZoneName


class DropSummary(Schema):
    id: UUID
    role: DropRole
    status: DropStatus
    revision: int
    sender_id: UUID
    sender_name: str
    recipient_user_id: UUID | None = Field(description="For the sender, null until opened.")
    recipient_name: str | None = Field(description="The sender's label; null for the recipient.")
    recipient_phone: str | None
    recipient_email: str | None
    place_id: str | None
    place: PlacePublic | None = Field(description="For the sender, always the original place.")
    amount_cents: int | None
    currency: str
    template_id: str | None
    unread_reply_count: int
    created_at: datetime
    updated_at: datetime
    deliver_at: datetime | None
    deliver_time_zone: str | None
    sent_at: datetime | None
    opened_at: datetime | None
    moved_at: datetime | None = Field(description="For the sender, truncated to the UTC date.")
    redeemed_at: datetime | None = Field(description="For the sender, truncated to the UTC date.")
    refunded_at: datetime | None
    expires_at: datetime | None


class DropDetail(DropSummary):
    pages: list[CardPage] = Field(description="For the recipient, empty until opened.")
    media: list[MediaPublic]
    redeem_code: str | None = Field(description="For the recipient only, once opened.")
    redeem_url: str | None = Field(
        description="The content of the QR code. Set with redeemCode, at partner venues only."
    )
    wallet_credit_cents: int | None = Field(
        description="For the recipient only, once redeemed: the part that went to their wallet."
    )
    is_donation_paid: bool | None = Field(
        description="Whether the charity has been paid. Null unless the Drop was donated."
    )
    invite_status: InviteStatus | None = Field(description="For the sender only.")
    invite_url: str


class UnreadCounts(Schema):
    """For each role, the number of Drops that are unopened or have an unread reply."""

    sender: int
    recipient: int
