"""The routes that providers call. Each adapter verifies its own signature."""

from fastapi import APIRouter, BackgroundTasks, Request

from pinpost.dependencies import RuntimeDependency
from pinpost.wallet.banks.service import remove_bank_links_of_item
from pinpost.wallet.transfers.events import sync_transfer_events

router = APIRouter(prefix="/webhooks", include_in_schema=False)


@router.post("/payments")
async def receive_payments_webhook(
    runtime: RuntimeDependency, request: Request, background_tasks: BackgroundTasks
) -> None:
    await runtime.providers.payments.verify_webhook(await request.body(), request.headers)
    # A sync can outlast the provider's webhook timeout. The periodic job covers a lost one.
    background_tasks.add_task(sync_transfer_events, runtime)


@router.post("/bank-links")
async def receive_bank_link_webhook(runtime: RuntimeDependency, request: Request) -> None:
    bank_linker = runtime.providers.bank_linker
    if item_id := await bank_linker.read_revoked_item_id(await request.body(), request.headers):
        async with runtime.begin_transaction() as context:
            await remove_bank_links_of_item(context, item_id)
