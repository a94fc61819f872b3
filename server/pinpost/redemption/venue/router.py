"""The signed-in venue pages: code, bill, review and receipt, and the two lists."""

from typing import Annotated
from uuid import UUID, uuid4

from fastapi import APIRouter, Form, Request, Response

from pinpost.dependencies import ContextDependency
from pinpost.pagination import PageRequestDependency
from pinpost.places.models import PlaceCategory
from pinpost.redemption.venue import bills, receipts
from pinpost.redemption.venue.dependencies import CSRF_CHECK, CurrentVenue, FormText
from pinpost.redemption.venue.errors import InvalidBillError
from pinpost.redemption.venue.models import BillSplit
from pinpost.redemption.venue.rendering import (
    VenuePageRoute,
    build_redirect,
    render_venue_page,
    sanitize_code,
)
from pinpost.wallet.ledger import Owner, get_balance_cents
from pinpost.wallet.payouts.accounts import find_payout_account
from pinpost.wallet.payouts.places import list_place_payouts

router = APIRouter(prefix="/venue", route_class=VenuePageRoute, include_in_schema=False)


@router.get("")
async def show_code_form(request: Request, venue: CurrentVenue, code: str = "") -> Response:
    """Fill in `code` without looking it up, because a lookup counts against the rate limit."""
    if venue.category is PlaceCategory.CHARITY:
        return build_redirect("/venue/payouts")
    return render_venue_page(request, "code", code=sanitize_code(code))


@router.post("/bill", dependencies=[CSRF_CHECK])
async def show_bill_form(
    request: Request,
    context: ContextDependency,
    venue: CurrentVenue,
    code: FormText,
    bill: FormText,
) -> Response:
    drop = await bills.get_redeemable_drop(context, venue.id, code)
    return render_venue_page(request, "bill", drop=drop, bill=bill, is_bill_invalid=False)


@router.post("/review", dependencies=[CSRF_CHECK])
async def review_bill(
    request: Request,
    context: ContextDependency,
    venue: CurrentVenue,
    code: FormText,
    bill: FormText,
) -> Response:
    drop = await bills.get_redeemable_drop(context, venue.id, code)
    try:
        split = BillSplit(drop.gift.amount_cents, bills.parse_bill_cents(bill))
    except InvalidBillError:
        return render_venue_page(
            request, "bill", status_code=422, drop=drop, bill=bill, is_bill_invalid=True
        )
    return render_venue_page(
        request, "review", code=drop.redeem_code, bill=bill, split=split, submission_id=uuid4()
    )


@router.get("/bill")
@router.get("/review")
async def restart_redemption() -> Response:
    """Handle a restored browser tab, which requests its address without the form's fields."""
    return build_redirect("/venue")


@router.post("/redemptions", dependencies=[CSRF_CHECK])
async def confirm_redemption(
    context: ContextDependency,
    venue: CurrentVenue,
    code: FormText,
    bill_cents: Annotated[int, Form(ge=1, le=bills.MAX_BILL_CENTS)],
    submission_id: Annotated[UUID, Form()],
) -> Response:
    redemption = await bills.redeem_code(
        context, venue.id, code, bill_cents=bill_cents, submission_id=submission_id
    )
    return build_redirect(f"/venue/redemptions/{redemption.id}")


@router.get("/redemptions/{redemption_id}")
async def show_receipt(
    request: Request, context: ContextDependency, venue: CurrentVenue, redemption_id: UUID
) -> Response:
    receipt = await receipts.get_receipt(context, venue.id, redemption_id)
    return render_venue_page(request, "receipt", receipt=receipt)


@router.get("/redemptions")
async def show_redemptions(
    request: Request,
    context: ContextDependency,
    venue: CurrentVenue,
    page_request: PageRequestDependency,
) -> Response:
    page = await receipts.list_receipts(context, venue.id, page_request)
    return render_venue_page(request, "redemptions", page=page)


@router.get("/payouts")
async def show_payouts(
    request: Request,
    context: ContextDependency,
    venue: CurrentVenue,
    page_request: PageRequestDependency,
) -> Response:
    return render_venue_page(
        request,
        "payouts",
        page=await list_place_payouts(context, venue.id, page_request),
        balance_cents=await get_balance_cents(context, Owner(place_id=venue.id)),
        account=await find_payout_account(context, venue.id),
    )
