from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from pydantic import Field

from pinpost.providers.payments import FundingMethod
from pinpost.schemas import Schema
from pinpost.wallet.models import TransactionStatus, TransactionType
from pinpost.wallet.transfers.schemas import TransferPublic

MONTH_PATTERN = r"^[0-9]{4}-(0[1-9]|1[0-2])$"


class DailyLimit(Schema):
    limit_cents: int
    remaining_cents: int


class WalletSummary(Schema):
    balance_cents: int = Field(description="Negative after a spent top-up was returned.")
    pending_cents: int = Field(description="Paid top-ups that are not spendable yet.")
    pending_expected_at: datetime | None = Field(description="When all of pendingCents is due.")
    send_limit: DailyLimit | None = Field(description="Null for a verified user, who has none.")
    topup_limit: DailyLimit
    funding_methods: list[FundingMethod]
    legal_name: str | None = Field(description="The name on the latest transfer, to prefill.")
    debit_consent_text: str = Field(description="Show this beside a bank top-up's consent box.")


class RefundReason(StrEnum):
    CANCELLED = auto()
    EXPIRED = auto()
    # By support staff, or because the recipient deleted their account.
    ENDED_EARLY = auto()
    DONATION_UNPAID = auto()


class TransactionGift(Schema):
    counterparty_name: str | None = Field(description="The Drop's other participant.")
    place_name: str | None
    is_donation: bool
    refund_reason: RefundReason | None = Field(description="Set on a gift_refund only.")


class TransactionPublic(Schema):
    id: UUID
    type: TransactionType
    status: TransactionStatus
    amount_cents: int
    ref: str
    created_at: datetime
    settled_at: datetime | None
    drop_id: UUID | None
    gift: TransactionGift | None = Field(description="Set when dropId is.")
    transfer: TransferPublic | None = Field(
        description="The top-up or withdrawal that this transaction records or reverses."
    )
