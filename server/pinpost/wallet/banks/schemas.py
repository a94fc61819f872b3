from uuid import UUID

from pydantic import Field

from pinpost.schemas import RequestSchema, Schema
from pinpost.wallet.banks.models import BankLinkStatus
from pinpost.wallet.return_urls import ReturnUrl


class BankLinkPublic(Schema):
    id: UUID
    status: BankLinkStatus
    institution_name: str
    account_name: str = Field(examples=["Checking"])
    mask: str | None = Field(examples=["4821"])


class BankLinkRequest(RequestSchema):
    return_url: ReturnUrl


class BankLinkSessionPublic(Schema):
    id: UUID
    hosted_url: str


class BankLinkResult(Schema):
    bank_link: BankLinkPublic | None = Field(description="Null if the user linked no account.")
