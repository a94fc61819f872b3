"""Adding funds from a linked bank or a card."""

from uuid import UUID

from pinpost.providers.payments import FundingMethod, TransferKind
from pinpost.runtime import Runtime
from pinpost.users.service import lock_active_user
from pinpost.wallet.banks.service import lock_active_bank_link
from pinpost.wallet.limits import enforce_topup_limit
from pinpost.wallet.transfers.checkouts import close_checkout, create_checkout
from pinpost.wallet.transfers.events import sync_transfer_events
from pinpost.wallet.transfers.lifecycle import start_topup
from pinpost.wallet.transfers.models import Transfer, TransferMethod, TransferStatus
from pinpost.wallet.transfers.outbox import process_transfer_if_due
from pinpost.wallet.transfers.queries import fetch_transfer, is_repeated_request
from pinpost.wallet.transfers.schemas import BankTopupRequest, TopupRequest

DEBIT_CONSENT_TEXT = (
    "I authorize Pinpost to debit this amount once from the bank account I selected, on or after"
    " today, and to correct a debit made in error. It can’t be cancelled once I confirm."
)


def list_funding_methods(runtime: Runtime) -> list[FundingMethod]:
    if runtime.providers.payments.cards is None:
        return [FundingMethod.BANK]
    return [FundingMethod.BANK, FundingMethod.CARD]


async def create_topup(
    runtime: Runtime, user_id: UUID, request: TopupRequest, client_address: str
) -> Transfer:
    """Save the top-up, call the provider, and return the resulting state."""
    transfer = Transfer(
        id=request.id,
        user_id=user_id,
        kind=TransferKind.TOPUP,
        method=TransferMethod(request.method),
        amount_cents=request.amount_cents,
    )
    if isinstance(request, BankTopupRequest):
        transfer.bank_link_id = request.bank_link_id
        transfer.legal_name = request.legal_name
        transfer.consent_text = DEBIT_CONSENT_TEXT
        transfer.consent_client_address = client_address
        await _save_topup(runtime, user_id, transfer)
        await process_transfer_if_due(runtime, transfer.id)
    else:
        # If saving fails, no client learns the page's URL, so the page cannot be paid.
        checkout = await create_checkout(runtime, request)
        transfer.provider_transfer_id = checkout.provider_transfer_id
        transfer.hosted_url = checkout.url
        await _save_topup(runtime, user_id, transfer)
    return await fetch_transfer(runtime, user_id, TransferKind.TOPUP, transfer.id)


async def get_topup(runtime: Runtime, user_id: UUID, topup_id: UUID) -> Transfer:
    """Return the top-up, including a card payment whose webhook has not arrived yet."""
    transfer = await fetch_transfer(runtime, user_id, TransferKind.TOPUP, topup_id)
    if transfer.status is not TransferStatus.AWAITING_PAYMENT:
        return transfer
    await sync_transfer_events(runtime)
    return await fetch_transfer(runtime, user_id, TransferKind.TOPUP, topup_id)


async def complete_topup(runtime: Runtime, user_id: UUID, topup_id: UUID) -> Transfer:
    """Close the top-up's card page, if it is open, and return the outcome."""
    transfer = await fetch_transfer(runtime, user_id, TransferKind.TOPUP, topup_id)
    if transfer.status is not TransferStatus.AWAITING_PAYMENT:
        return transfer
    await close_checkout(runtime, transfer)
    return await fetch_transfer(runtime, user_id, TransferKind.TOPUP, topup_id)


async def _save_topup(runtime: Runtime, user_id: UUID, transfer: Transfer) -> None:
    async with runtime.begin_transaction() as context:
        user = await lock_active_user(context, user_id)
        if await is_repeated_request(context, transfer):
            return
        await enforce_topup_limit(context, user, transfer.amount_cents)
        if transfer.bank_link_id:
            await lock_active_bank_link(context, user_id, transfer.bank_link_id)
        await start_topup(context, transfer)
