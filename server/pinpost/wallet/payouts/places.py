"""Automatic payouts to places. The transfer outbox makes the provider calls."""

from sqlalchemy import func, select

from pinpost.pagination import ItemList, PageRequest, fetch_page
from pinpost.providers.payments import TransferKind
from pinpost.runtime import Context, Runtime
from pinpost.wallet.ledger import Owner, get_balance_cents, lock_owner
from pinpost.wallet.models import WalletTransaction
from pinpost.wallet.payouts.models import PayoutAccount
from pinpost.wallet.transfers.lifecycle import start_outgoing_transfer
from pinpost.wallet.transfers.models import Transfer, TransferMethod
from pinpost.wallet.transfers.queries import select_transfers
from pinpost.wallet.transfers.schemas import MAX_TRANSFER_CENTS, TransferPublic


async def queue_place_payouts(runtime: Runtime) -> None:
    """Start a transfer of the balance of each place whose payout account is not suspended."""
    async with runtime.begin_transaction() as context:
        place_ids = await context.session.scalars(
            select(PayoutAccount.place_id)
            .join(WalletTransaction, WalletTransaction.place_id == PayoutAccount.place_id)
            .where(PayoutAccount.suspension_reason.is_(None))
            .group_by(PayoutAccount.place_id)
            .having(func.sum(WalletTransaction.amount_cents) > 0)
        )
    for place_id in place_ids:
        async with runtime.begin_transaction() as context:
            await _queue_place_payout(context, place_id)


async def list_place_payouts(
    context: Context, place_id: str, page_request: PageRequest
) -> ItemList[TransferPublic]:
    """List the place's automatic and manual payouts, newest first."""
    return await fetch_page(
        context.session,
        select_transfers().where(Transfer.place_id == place_id),
        page_request,
        sort_columns=(Transfer.created_at, Transfer.id),
        build_item=TransferPublic.model_validate,
    )


async def _queue_place_payout(context: Context, place_id: str) -> None:
    owner = Owner(place_id=place_id)
    await lock_owner(context, owner)
    account = await context.session.get_one(PayoutAccount, place_id)
    balance_cents = await get_balance_cents(context, owner)
    if account.suspension_reason or balance_cents <= 0:
        return
    transfer = Transfer(
        place_id=place_id,
        kind=TransferKind.PLACE_PAYOUT,
        method=TransferMethod.BANK,
        amount_cents=min(balance_cents, MAX_TRANSFER_CENTS),
        bank_link_id=account.bank_link_id,
        legal_name=account.legal_name,
    )
    await start_outgoing_transfer(context, transfer)
