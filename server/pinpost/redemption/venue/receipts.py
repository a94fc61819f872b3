"""What a venue may see of its past redemptions."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import joinedload

from pinpost.errors import NotFoundError
from pinpost.pagination import ItemList, PageRequest, fetch_page
from pinpost.redemption.venue.models import BillSplit, VenueRedemption
from pinpost.runtime import Context


@dataclass(frozen=True)
class Receipt:
    redemption_id: UUID
    redeem_code: str | None
    split: BillSplit
    created_at: datetime


async def get_receipt(context: Context, place_id: str, redemption_id: UUID) -> Receipt:
    statement = _select_redemptions(place_id).where(VenueRedemption.id == redemption_id)
    redemption = await context.session.scalar(statement)
    if redemption is None:
        raise NotFoundError(f"redemption_id={redemption_id} does not exist")
    return _build_receipt(redemption)


async def list_receipts(
    context: Context, place_id: str, page_request: PageRequest
) -> ItemList[Receipt]:
    return await fetch_page(
        context.session,
        _select_redemptions(place_id),
        page_request,
        sort_columns=(VenueRedemption.created_at, VenueRedemption.id),
        build_item=_build_receipt,
    )


def _select_redemptions(place_id: str) -> Select[VenueRedemption]:
    return (
        select(VenueRedemption)
        .options(joinedload(VenueRedemption.drop, innerjoin=True))
        .where(VenueRedemption.place_id == place_id)
    )


def _build_receipt(redemption: VenueRedemption) -> Receipt:
    return Receipt(
        redemption.id, redemption.drop.redeem_code, redemption.split, redemption.created_at
    )
