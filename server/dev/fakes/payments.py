from collections.abc import Mapping, Sequence
from dataclasses import dataclass, replace
from datetime import datetime
from uuid import uuid4

from dev.fakes.hosted_urls import build_hosted_url
from dev.fakes.outcomes import OUTCOME_EVENTS, SETTLEMENT_DELAY, Outcome, get_account_outcome
from pinpost.config import Settings
from pinpost.providers.bank_linker import BankCredentials
from pinpost.providers.clock import Clock
from pinpost.providers.payments import (
    AcceptedTransfer,
    BankAccountNumbers,
    BankTransferRequest,
    CardCheckout,
    FailureReason,
    TransferDeclinedError,
    TransferEvent,
    TransferEventType,
)

EVENT_BATCH_SIZE = 500


class FakeEventFeed:
    """Publishes each scheduled event once the clock reaches its time."""

    def __init__(self, clock: Clock) -> None:
        self._clock = clock
        self._scheduled_events: list[tuple[datetime, TransferEvent]] = []
        self._published_events: list[TransferEvent] = []
        self._last_event_id = 0

    def schedule_event(
        self,
        provider_transfer_id: str,
        event_type: TransferEventType,
        failure_reason: FailureReason | None = None,
        *,
        due_at: datetime | None = None,
    ) -> None:
        event = TransferEvent(0, provider_transfer_id, event_type, failure_reason)
        self._scheduled_events.append((due_at or self._clock.get_time(), event))
        self._scheduled_events.sort(key=lambda entry: entry[0])

    def schedule_outcome(self, provider_transfer_id: str, outcome: Outcome) -> None:
        for delay, event_type, failure_reason in OUTCOME_EVENTS[outcome]:
            due_at = self._clock.get_time() + delay
            self.schedule_event(provider_transfer_id, event_type, failure_reason, due_at=due_at)

    def list_events(self, after_id: int) -> list[TransferEvent]:
        while self._scheduled_events and self._scheduled_events[0][0] <= self._clock.get_time():
            _, event = self._scheduled_events.pop(0)
            # `after_id` is higher if an earlier process published events.
            self._last_event_id = max(self._last_event_id, after_id) + 1
            self._published_events.append(replace(event, id=self._last_event_id))
        return [event for event in self._published_events if event.id > after_id][:EVENT_BATCH_SIZE]


@dataclass
class FakeCheckout:
    amount_cents: int
    return_url: str
    outcome: Outcome | None = None


class FakeCardPayments:
    def __init__(self, settings: Settings, events: FakeEventFeed) -> None:
        self.checkouts: dict[str, FakeCheckout] = {}
        # While it is set, create_checkout raises it.
        self.error: Exception | None = None
        self._settings = settings
        self._events = events

    async def create_checkout(
        self, idempotency_key: str, amount_cents: int, return_url: str
    ) -> CardCheckout:
        if self.error:
            raise self.error
        self.checkouts.setdefault(idempotency_key, FakeCheckout(amount_cents, return_url))
        url = build_hosted_url(self._settings, f"/dev/card/{idempotency_key}")
        return CardCheckout(idempotency_key, url)

    async def close_checkout(self, provider_transfer_id: str) -> None:
        if provider_transfer_id in self.checkouts:
            self.finish_checkout(provider_transfer_id, Outcome.ABANDONED)
        else:
            # An earlier process created it.
            self._events.schedule_outcome(provider_transfer_id, Outcome.ABANDONED)

    def finish_checkout(self, provider_transfer_id: str, outcome: Outcome) -> None:
        """Give the checkout `outcome`, unless it already has one."""
        checkout = self.checkouts[provider_transfer_id]
        if checkout.outcome is None:
            checkout.outcome = outcome
            self._events.schedule_outcome(provider_transfer_id, outcome)


class FakePayments:
    """Names each transfer by its idempotency key. Its webhooks are unsigned."""

    def __init__(self, settings: Settings, clock: Clock) -> None:
        self.events = FakeEventFeed(clock)
        self.cards = FakeCardPayments(settings, self.events)
        self.transfers: dict[str, BankTransferRequest] = {}
        # While one is set, create_transfer raises it before or after it starts the transfer.
        self.error_before_acceptance: Exception | None = None
        self.error_after_acceptance: Exception | None = None
        self._clock = clock

    async def authorize_transfer(self, request: BankTransferRequest) -> str:
        if get_account_outcome(request.credentials.account_id) is Outcome.DECLINED:
            raise TransferDeclinedError(FailureReason.DECLINED)
        # Always new, as at a provider that no longer remembers the idempotency key.
        return f"authorization-{uuid4().hex}"

    async def create_transfer(
        self, request: BankTransferRequest, authorization_id: str
    ) -> AcceptedTransfer:
        if self.error_before_acceptance:
            raise self.error_before_acceptance
        outcome = get_account_outcome(request.credentials.account_id)
        if authorization_id not in self.transfers:
            self.transfers[authorization_id] = request
            self.events.schedule_outcome(request.idempotency_key, outcome)
        if self.error_after_acceptance:
            raise self.error_after_acceptance
        return AcceptedTransfer(
            provider_transfer_id=request.idempotency_key,
            expected_at=self._clock.get_time() + SETTLEMENT_DELAY,
            is_completed=outcome is not Outcome.PENDING,
        )

    async def list_transfer_events(self, after_id: int) -> Sequence[TransferEvent]:
        return self.events.list_events(after_id)

    async def register_payout_account(self, numbers: BankAccountNumbers) -> BankCredentials:
        return BankCredentials(f"access-{uuid4().hex}", f"account-{numbers.account_number[-4:]}")

    async def verify_webhook(self, body: bytes, headers: Mapping[str, str]) -> None:
        pass
