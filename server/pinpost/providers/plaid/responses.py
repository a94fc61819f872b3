"""The fields of Plaid's responses and webhooks that the adapters read."""

from datetime import date, datetime
from typing import Any

from pydantic import BaseModel


class EmptyResponse(BaseModel):
    pass


class LinkTokenCreateResponse(BaseModel):
    link_token: str
    hosted_link_url: str


class ItemAddResult(BaseModel):
    public_token: str


class LinkResults(BaseModel):
    item_add_results: list[ItemAddResult] = []


class LinkSession(BaseModel):
    results: LinkResults | None = None


class LinkTokenGetResponse(BaseModel):
    link_sessions: list[LinkSession] = []


class TokenExchangeResponse(BaseModel):
    access_token: str
    item_id: str


class Account(BaseModel):
    account_id: str
    subtype: str | None
    mask: str | None


class Item(BaseModel):
    institution_name: str | None = None


class AccountsResponse(BaseModel):
    accounts: list[Account]
    item: Item


class MigrateAccountResponse(BaseModel):
    access_token: str
    account_id: str


class DecisionRationale(BaseModel):
    code: str | None


class Authorization(BaseModel):
    id: str
    decision: str
    decision_rationale: DecisionRationale | None


class AuthorizationResponse(BaseModel):
    authorization: Authorization


class Transfer(BaseModel):
    id: str
    type: str
    status: str
    created: datetime
    expected_settlement_date: date | None = None
    expected_funds_available_date: date | None = None


class TransferResponse(BaseModel):
    transfer: Transfer


class Failure(BaseModel):
    failure_code: str | None = None


class Event(BaseModel):
    event_id: int
    event_type: str
    transfer_id: str
    transfer_type: str | None = None
    failure_reason: Failure | None = None


class EventSyncResponse(BaseModel):
    transfer_events: list[Event]


class VerificationKeyResponse(BaseModel):
    # A JSON Web Key with the additional field `expired_at`.
    key: dict[str, Any]


class Webhook(BaseModel):
    webhook_code: str
    item_id: str | None = None
