from uuid import UUID

from pydantic import Field

from pinpost.drops.schemas import DropRole
from pinpost.schemas import RequestSchema, Schema
from pinpost.users.addresses import AddressKind


class ChannelPreferences(RequestSchema):
    sms: bool
    email: bool = Field(description="Takes effect once the user has a verified e-mail address.")


class NotificationPreferences(RequestSchema):
    received: ChannelPreferences
    opened: ChannelPreferences
    reply: ChannelPreferences
    expiring: ChannelPreferences
    refunded: ChannelPreferences


class Invite(Schema):
    role: DropRole | None = Field(description="Null unless the caller can already see the Drop.")
    sender_name: str
    address_kind: AddressKind
    masked_address: str


class DraftCopyRequest(RequestSchema):
    id: UUID = Field(description="The identifier of the new draft.")
