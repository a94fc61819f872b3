"""Movement of money between Pinpost and bank accounts or cards."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from datetime import datetime
from enum import StrEnum, auto
from typing import Protocol

from pinpost.providers.bank_linker import BankCredentials
from pinpost.providers.errors import ProviderRejectedError


class FundingMethod(StrEnum):
    BANK = auto()
    CARD = auto()


class TransferKind(StrEnum):
    TOPUP = auto()
    WITHDRAWAL = auto()
    PLACE_PAYOUT = auto()


class FailureReason(StrEnum):
    DECLINED = auto()
    INSUFFICIENT_FUNDS = auto()
    ACCOUNT_UNAVAILABLE = auto()
    RELINK_REQUIRED = auto()
    DISPUTED = auto()
    ABANDONED = auto()
    CANCELLED = auto()


class TransferEventType(StrEnum):
    PENDING = auto()
    # A top-up became spendable, or a payment reached its payee.
    COMPLETED = auto()
    # The money did not move, or moved back after a COMPLETED event.
    FAILED = auto()
    # A correction of Pinpost's balance at the provider, which support staff must review.
    ADJUSTMENT = auto()
    INFORMATIONAL = auto()


class BankAccountType(StrEnum):
    CHECKING = auto()
    SAVINGS = auto()


class TransferDeclinedError(ProviderRejectedError):
    def __init__(self, reason: FailureReason) -> None:
        super().__init__(f"the provider declined the transfer with reason={reason}")
        self.reason = reason


@dataclass(frozen=True)
class BankAccountNumbers:
    routing_number: str
    account_number: str = field(repr=False)
    account_type: BankAccountType


@dataclass(frozen=True)
class BankTransferRequest:
    idempotency_key: str
    kind: TransferKind
    credentials: BankCredentials
    legal_name: str
    amount_cents: int


@dataclass(frozen=True)
class AcceptedTransfer:
    provider_transfer_id: str
    expected_at: datetime
    is_completed: bool


@dataclass(frozen=True)
class CardCheckout:
    provider_transfer_id: str
    url: str


@dataclass(frozen=True)
class TransferEvent:
    # Increases with each event that the provider publishes.
    id: int
    provider_transfer_id: str
    type: TransferEventType
    failure_reason: FailureReason | None = None


class CardPayments(Protocol):
    """Card charges on a hosted page. Outcomes arrive through `Payments.list_transfer_events`."""

    async def create_checkout(
        self, idempotency_key: str, amount_cents: int, return_url: str
    ) -> CardCheckout:
        """Return a page that takes the card and then redirects to `return_url`."""

    async def close_checkout(self, provider_transfer_id: str) -> None:
        """Make an unpaid checkout unpayable, with a FAILED event. No effect on a paid one."""


class Payments(Protocol):
    """Every method may raise ProviderRejectedError or ProviderUnavailableError."""

    @property
    def cards(self) -> CardPayments | None:
        """None if the provider charges no cards."""

    async def authorize_transfer(self, request: BankTransferRequest) -> str:
        """Return an authorization identifier, or raise TransferDeclinedError. Moves no money."""

    async def create_transfer(
        self, request: BankTransferRequest, authorization_id: str
    ) -> AcceptedTransfer:
        """Start the one transfer of `authorization_id`, or return it if it exists."""

    async def list_transfer_events(self, after_id: int) -> Sequence[TransferEvent]:
        """Return the next batch of events after `after_id`. Empty if there is none."""

    async def register_payout_account(self, numbers: BankAccountNumbers) -> BankCredentials:
        """Exchange account numbers that support staff have verified for credentials."""

    async def verify_webhook(self, body: bytes, headers: Mapping[str, str]) -> None:
        """Raise UnauthorizedError unless the provider signed `body`."""
