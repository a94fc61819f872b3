from typing import Annotated

from fastapi import APIRouter, Query

from pinpost.auth.dependencies import CurrentUser
from pinpost.dependencies import ContextDependency, RuntimeDependency
from pinpost.pagination import ItemList, PageRequestDependency
from pinpost.wallet import history, summary
from pinpost.wallet.models import TransactionType
from pinpost.wallet.schemas import MONTH_PATTERN, TransactionPublic, WalletSummary
from pinpost.wallet.transfers.topups import list_funding_methods

router = APIRouter(prefix="/wallet", tags=["wallet"])


@router.get("")
async def get_wallet(
    runtime: RuntimeDependency, context: ContextDependency, user: CurrentUser
) -> WalletSummary:
    return await summary.build_wallet_summary(context, user, list_funding_methods(runtime))


@router.get("/transactions")
async def list_transactions(
    context: ContextDependency,
    user: CurrentUser,
    page_request: PageRequestDependency,
    types: Annotated[
        list[TransactionType] | None, Query(alias="type", max_length=len(TransactionType))
    ] = None,
    month: Annotated[str | None, Query(pattern=MONTH_PATTERN)] = None,
) -> ItemList[TransactionPublic]:
    return await history.list_transactions(context, user.id, page_request, types=types, month=month)
