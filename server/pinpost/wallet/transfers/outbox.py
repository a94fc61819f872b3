"""The provider calls of saved transfers.

Each call is idempotent and is repeated until the provider answers. A timeout never fails a
transfer, because the provider may have accepted it.
"""

import logging
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement

from pinpost.providers.errors import ProviderRejectedError, ProviderUnavailableError
from pinpost.providers.payments import BankTransferRequest, FailureReason, TransferDeclinedError
from pinpost.runtime import Runtime
from pinpost.wallet.banks.encryption import decrypt_credentials
from pinpost.wallet.transfers.checkouts import close_checkout
from pinpost.wallet.transfers.lifecycle import (
    complete_transfer,
    fail_transfer,
    mark_transfer_accepted,
)
from pinpost.wallet.transfers.models import Transfer, TransferMethod, TransferStatus
from pinpost.wallet.transfers.queries import lock_transfer, select_transfers

logger = logging.getLogger(__name__)

FIRST_RETRY_DELAY_SECONDS = 60
MAX_RETRY_DELAY_SECONDS = 900


async def process_due_transfers(runtime: Runtime) -> None:
    while transfer := await _claim_due_transfer(runtime):
        await _call_provider(runtime, transfer)


async def process_transfer_if_due(runtime: Runtime, transfer_id: UUID) -> None:
    if transfer := await _claim_due_transfer(runtime, Transfer.id == transfer_id):
        await _call_provider(runtime, transfer)


async def _claim_due_transfer(runtime: Runtime, *filters: ColumnElement[bool]) -> Transfer | None:
    async with runtime.begin_transaction() as context:
        transfer = await context.session.scalar(
            select_transfers()
            .where(Transfer.next_attempt_at <= context.now, *filters)
            .order_by(Transfer.next_attempt_at)
            .limit(1)
            .with_for_update(of=Transfer, key_share=True, skip_locked=True)
        )
        if transfer:
            delay_seconds = min(
                FIRST_RETRY_DELAY_SECONDS * 2**transfer.attempt_count, MAX_RETRY_DELAY_SECONDS
            )
            transfer.next_attempt_at = context.now + timedelta(seconds=delay_seconds)
            transfer.attempt_count += 1
    return transfer


async def _call_provider(runtime: Runtime, transfer: Transfer) -> None:
    try:
        if transfer.method is TransferMethod.CARD:
            await close_checkout(runtime, transfer)
        else:
            await _submit_bank_transfer(runtime, transfer)
    except ProviderUnavailableError as error:
        logger.warning("transfer_id=%s will be retried: %s", transfer.id, error)
    except TransferDeclinedError as error:
        await _record_rejection(runtime, transfer, error.reason)
    except ProviderRejectedError as error:
        logger.warning("transfer_id=%s was rejected: %s", transfer.id, error)
        await _record_rejection(runtime, transfer, FailureReason.DECLINED)


async def _submit_bank_transfer(runtime: Runtime, transfer: Transfer) -> None:
    # Guaranteed by the constraint ck_transfers_bank_fields.
    assert transfer.bank_link is not None
    assert transfer.legal_name is not None
    payments = runtime.providers.payments
    request = BankTransferRequest(
        idempotency_key=str(transfer.id),
        kind=transfer.kind,
        credentials=decrypt_credentials(runtime.settings, transfer.bank_link),
        legal_name=transfer.legal_name,
        amount_cents=transfer.amount_cents,
    )

    # The authorization is the idempotency key of create_transfer, so it is committed first.
    authorization_id = transfer.provider_authorization_id or await payments.authorize_transfer(
        request
    )
    async with runtime.begin_transaction() as context:
        transfer = await lock_transfer(context, transfer)
        if transfer.status is not TransferStatus.PENDING:
            return
        transfer.provider_authorization_id = transfer.provider_authorization_id or authorization_id

    accepted_transfer = await payments.create_transfer(request, transfer.provider_authorization_id)
    async with runtime.begin_transaction() as context:
        transfer = await lock_transfer(context, transfer)
        if transfer.provider_transfer_id:
            return
        transfer.provider_transfer_id = accepted_transfer.provider_transfer_id
        transfer.expected_at = accepted_transfer.expected_at
        await mark_transfer_accepted(context, transfer)
        if accepted_transfer.is_completed:
            await complete_transfer(context, transfer)


async def _record_rejection(runtime: Runtime, transfer: Transfer, reason: FailureReason) -> None:
    async with runtime.begin_transaction() as context:
        transfer = await lock_transfer(context, transfer)
        # Once the provider knows the transfer, only its events decide the outcome.
        if transfer.provider_transfer_id is None:
            await fail_transfer(context, transfer, reason)
