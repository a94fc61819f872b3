"""The hosted page of a card top-up."""

from pinpost.providers.payments import CardCheckout, CardPayments
from pinpost.runtime import Runtime
from pinpost.wallet.errors import FundingMethodUnsupportedError
from pinpost.wallet.return_urls import validate_return_url
from pinpost.wallet.transfers.events import sync_transfer_events
from pinpost.wallet.transfers.models import Transfer
from pinpost.wallet.transfers.schemas import CardTopupRequest


async def create_checkout(runtime: Runtime, request: CardTopupRequest) -> CardCheckout:
    cards = _get_card_payments(runtime)
    validate_return_url(runtime.settings, request.return_url)
    # With the amount, so that a refused request's page is never reused for a different amount.
    idempotency_key = f"{request.id}-{request.amount_cents}"
    return await cards.create_checkout(idempotency_key, request.amount_cents, request.return_url)


async def close_checkout(runtime: Runtime, transfer: Transfer) -> None:
    """Apply the page's outcome. An unpaid top-up fails, which frees its share of the limit."""
    assert transfer.provider_transfer_id, f"transfer_id={transfer.id} has no checkout"
    await _get_card_payments(runtime).close_checkout(transfer.provider_transfer_id)
    await sync_transfer_events(runtime)


def _get_card_payments(runtime: Runtime) -> CardPayments:
    cards = runtime.providers.payments.cards
    if cards is None:
        raise FundingMethodUnsupportedError("the payments provider does not support method=card")
    return cards
