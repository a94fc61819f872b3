from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Body

from pinpost.auth.dependencies import DetachedUser
from pinpost.dependencies import ClientAddress, RuntimeDependency
from pinpost.wallet.transfers import topups, withdrawals
from pinpost.wallet.transfers.schemas import TopupRequest, TransferPublic, WithdrawalRequest

router = APIRouter(prefix="/wallet", tags=["wallet"])


@router.post("/topups")
async def create_topup(
    runtime: RuntimeDependency,
    user: DetachedUser,
    client_address: ClientAddress,
    body: Annotated[TopupRequest, Body(discriminator="method")],
) -> TransferPublic:
    """A declined top-up is a 200 response with status `failed`; another attempt needs a new `id`.

    For a card, open `hostedUrl` in the in-app browser, then call completeTopup however it closes.
    """
    transfer = await topups.create_topup(runtime, user.id, body, client_address)
    return TransferPublic.model_validate(transfer)


@router.get("/topups/{topup_id}")
async def get_topup(
    runtime: RuntimeDependency, user: DetachedUser, topup_id: UUID
) -> TransferPublic:
    return TransferPublic.model_validate(await topups.get_topup(runtime, user.id, topup_id))


@router.post("/topups/{topup_id}/complete")
async def complete_topup(
    runtime: RuntimeDependency, user: DetachedUser, topup_id: UUID
) -> TransferPublic:
    """Return the card page's outcome. If unpaid, it fails as `abandoned` and frees the limit."""
    return TransferPublic.model_validate(await topups.complete_topup(runtime, user.id, topup_id))


@router.post("/withdrawals")
async def create_withdrawal(
    runtime: RuntimeDependency,
    user: DetachedUser,
    body: Annotated[WithdrawalRequest, Body(discriminator="method")],
) -> TransferPublic:
    """A declined withdrawal is a 200 response with status `failed`, and the balance is restored."""
    transfer = await withdrawals.create_withdrawal(runtime, user.id, body)
    return TransferPublic.model_validate(transfer)
