from typing import Annotated

from fastapi import APIRouter, Path, Response

from pinpost.auth.dependencies import CurrentUser, DetachedUser
from pinpost.dependencies import ContextDependency, RuntimeDependency
from pinpost.pagination import ItemList
from pinpost.schemas import describe_binary_body
from pinpost.statements import service
from pinpost.statements.months import Month
from pinpost.statements.schemas import StatementSummary
from pinpost.wallet.schemas import MONTH_PATTERN

PDF_MEDIA_TYPE = "application/pdf"

router = APIRouter(prefix="/wallet/statements", tags=["wallet"])


@router.get("")
async def list_statements(
    context: ContextDependency, user: CurrentUser
) -> ItemList[StatementSummary]:
    return ItemList(items=await service.list_statements(context, user), next_cursor=None)


@router.get(
    "/{month}",
    response_class=Response,
    responses={200: describe_binary_body(PDF_MEDIA_TYPE)},
)
async def download_statement(
    runtime: RuntimeDependency,
    user: DetachedUser,
    month: Annotated[str, Path(pattern=MONTH_PATTERN)],
) -> Response:
    pdf = await service.get_statement_pdf(runtime, user, Month.from_string(month))
    headers = {
        "Content-Disposition": f'attachment; filename="pinpost-statement-{month}.pdf"',
        "Cache-Control": "no-store",
    }
    return Response(pdf, headers=headers, media_type=PDF_MEDIA_TYPE)
