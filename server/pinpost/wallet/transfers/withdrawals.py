"""Withdrawing to a linked bank, or requesting a payment from support staff."""

from uuid import UUID

from pinpost.providers.payments import TransferKind
from pinpost.runtime import Context, Runtime
from pinpost.users.models import KycStatus
from pinpost.users.service import lock_active_user
from pinpost.wallet.banks.service import lock_active_bank_link
from pinpost.wallet.errors import IdentityRequiredError
from pinpost.wallet.transfers.lifecycle import start_outgoing_transfer
from pinpost.wallet.transfers.models import Transfer, TransferMethod
from pinpost.wallet.transfers.outbox import process_transfer_if_due
from pinpost.wallet.transfers.queries import fetch_transfer, is_repeated_request
from pinpost.wallet.transfers.schemas import BankWithdrawalRequest, WithdrawalRequest


async def create_withdrawal(
    runtime: Runtime, user_id: UUID, request: WithdrawalRequest
) -> Transfer:
    """Debit the balance, call the provider unless the method is manual, and return the state."""
    async with runtime.begin_transaction() as context:
        await _save_withdrawal(context, user_id, request)
    await process_transfer_if_due(runtime, request.id)
    return await fetch_transfer(runtime, user_id, TransferKind.WITHDRAWAL, request.id)


async def _save_withdrawal(context: Context, user_id: UUID, request: WithdrawalRequest) -> None:
    transfer = Transfer(
        id=request.id,
        user_id=user_id,
        kind=TransferKind.WITHDRAWAL,
        method=TransferMethod(request.method),
        amount_cents=request.amount_cents,
        bank_link_id=request.bank_link_id if isinstance(request, BankWithdrawalRequest) else None,
        legal_name=request.legal_name,
    )
    user = await lock_active_user(context, user_id)
    if await is_repeated_request(context, transfer):
        return
    if user.kyc_status is not KycStatus.VERIFIED:
        raise IdentityRequiredError(
            f"a withdrawal is not allowed with kyc_status={user.kyc_status}"
        )
    if transfer.bank_link_id:
        await lock_active_bank_link(context, user_id, transfer.bank_link_id)
    await start_outgoing_transfer(context, transfer)
