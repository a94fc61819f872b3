"""A transfer's statuses and their ledger effects. The caller holds the owner's lock.

A transition that does not apply to the current status has no effect, so duplicated and reordered
provider events give the same balance.
"""

from datetime import timedelta

from sqlalchemy import text, update

from pinpost.providers.payments import FailureReason, TransferKind
from pinpost.runtime import Context
from pinpost.wallet.ledger import post_transaction, publish_wallet_change, require_balance
from pinpost.wallet.models import TransactionStatus, TransactionType, WalletTransaction
from pinpost.wallet.payouts.models import PayoutAccount
from pinpost.wallet.transfers.models import (
    FAILED_STATUSES,
    UNFINISHED_STATUSES,
    Transfer,
    TransferMethod,
    TransferStatus,
)
from pinpost.wallet.transfers.queries import get_owner

# The outbox closes a card page that is still unpaid after this time.
CHECKOUT_LIFETIME = timedelta(minutes=30)


async def start_topup(context: Context, transfer: Transfer) -> None:
    """Save `transfer` with a pending transaction, which cannot be spent."""
    await _save_transfer(context, transfer)
    context.session.add(
        WalletTransaction(
            user_id=transfer.user_id,
            transfer_id=transfer.id,
            type=TransactionType.TOPUP,
            amount_cents=transfer.amount_cents,
            status=TransactionStatus.PENDING,
            ref=str(transfer.id),
            created_at=context.now,
        )
    )
    await publish_wallet_change(context, get_owner(transfer))


async def start_outgoing_transfer(context: Context, transfer: Transfer) -> None:
    """Save `transfer` and debit its owner at once."""
    await require_balance(context, get_owner(transfer), transfer.amount_cents)
    await _save_transfer(context, transfer)
    await _post_for_transfer(context, transfer, TransactionType.WITHDRAWAL, -transfer.amount_cents)


async def mark_transfer_accepted(context: Context, transfer: Transfer) -> None:
    """Record that the provider is processing `transfer`, so that it needs no further call."""
    if transfer.status in UNFINISHED_STATUSES:
        await _change_status(context, transfer, TransferStatus.PENDING)


async def complete_transfer(context: Context, transfer: Transfer) -> None:
    if transfer.status not in UNFINISHED_STATUSES:
        return
    transfer.completed_at = context.now
    await _change_status(context, transfer, TransferStatus.COMPLETED)
    if transfer.kind is TransferKind.TOPUP:
        await _resolve_pending_transaction(context, transfer, TransactionStatus.SETTLED)


async def fail_transfer(context: Context, transfer: Transfer, reason: FailureReason) -> None:
    if transfer.status in FAILED_STATUSES:
        return
    was_completed = transfer.status is TransferStatus.COMPLETED
    transfer.failure_reason = reason
    new_status = TransferStatus.RETURNED if was_completed else TransferStatus.FAILED
    await _change_status(context, transfer, new_status)

    if transfer.kind is not TransferKind.TOPUP:
        await _post_for_transfer(context, transfer, TransactionType.REVERSAL, transfer.amount_cents)
    elif was_completed:
        await _post_for_transfer(
            context, transfer, TransactionType.REVERSAL, -transfer.amount_cents
        )
    else:
        await _resolve_pending_transaction(context, transfer, TransactionStatus.FAILED)

    if transfer.kind is TransferKind.PLACE_PAYOUT:
        # Otherwise the payout job would send the restored balance to the same account again.
        await context.session.execute(
            update(PayoutAccount)
            .where(PayoutAccount.bank_link_id == transfer.bank_link_id)
            .values(suspension_reason=reason)
        )


async def _save_transfer(context: Context, transfer: Transfer) -> None:
    transfer.created_at = context.now
    if transfer.method is TransferMethod.BANK:
        transfer.next_attempt_at = context.now
    elif transfer.method is TransferMethod.CARD:
        transfer.status = TransferStatus.AWAITING_PAYMENT
        transfer.next_attempt_at = context.now + CHECKOUT_LIFETIME
    context.session.add(transfer)
    await context.session.flush()


async def _change_status(context: Context, transfer: Transfer, status: TransferStatus) -> None:
    transfer.status = status
    transfer.next_attempt_at = None
    transfer.hosted_url = None
    if status is not TransferStatus.PENDING:
        transfer.expected_at = None
    await publish_wallet_change(context, get_owner(transfer))


async def _resolve_pending_transaction(
    context: Context, transfer: Transfer, status: TransactionStatus
) -> None:
    # Not the provider's timestamp, which could lie in a month whose statement is closed.
    settled_at = context.now if status is TransactionStatus.SETTLED else None
    await context.session.execute(
        update(WalletTransaction)
        .where(WalletTransaction.transfer_id == transfer.id)
        .values(status=status, settled_at=settled_at, sequence_number=text("DEFAULT"))
    )


async def _post_for_transfer(
    context: Context, transfer: Transfer, transaction_type: TransactionType, amount_cents: int
) -> None:
    await post_transaction(
        context,
        get_owner(transfer),
        transaction_type,
        amount_cents,
        ref=str(transfer.id),
        transfer_id=transfer.id,
    )
