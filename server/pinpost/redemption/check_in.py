"""Redemption by one location reading, which is neither stored nor logged."""

from uuid import UUID

from pinpost.drops.lifecycle import redeem_drop, require_redeemable
from pinpost.drops.models import Drop, DropStatus
from pinpost.drops.queries import lock_drop
from pinpost.drops.redeem_codes import normalize_code
from pinpost.drops.schemas import DropRole
from pinpost.places.geometry import Point, compute_distance_meters
from pinpost.places.models import Place
from pinpost.redemption.errors import (
    LocationImpreciseError,
    RedeemCodeIncorrectError,
    TooFarFromPlaceError,
)
from pinpost.redemption.schemas import CheckInRequest
from pinpost.runtime import Context

CHECK_IN_RADIUS_METERS = 300
MAX_COUNTED_ACCURACY_METERS = 200


async def check_in_drop(
    context: Context, recipient_id: UUID, drop_id: UUID, request: CheckInRequest
) -> Drop:
    """Credit the whole gift to the recipient. Repeating the call has no further effect."""
    drop = await lock_drop(context, recipient_id, drop_id, DropRole.RECIPIENT)
    if normalize_code(request.redeem_code) != drop.redeem_code:
        raise RedeemCodeIncorrectError(f"redeem_code does not belong to drop_id={drop_id}")
    if drop.status is DropStatus.REDEEMED:
        return drop
    require_redeemable(context, drop)
    _require_reading_at_place(request, drop.gift.place)
    await redeem_drop(context, drop, place_share_cents=0)
    return drop


def _require_reading_at_place(reading: CheckInRequest, place: Place) -> None:
    distance_meters = round(
        compute_distance_meters(Point(reading.lat, reading.lon), Point(place.lat, place.lon))
    )
    accuracy_meters = round(reading.accuracy_meters)
    excess_meters = distance_meters - CHECK_IN_RADIUS_METERS - place.coordinate_error_meters
    if excess_meters > accuracy_meters:
        raise TooFarFromPlaceError(
            f"the reading is outside the check-in radius of place_id={place.id}",
            distance_meters=distance_meters,
        )
    # The recipient may be at the place, but only by more accuracy than is counted.
    if excess_meters > MAX_COUNTED_ACCURACY_METERS:
        raise LocationImpreciseError(
            f"accuracy_meters={accuracy_meters} exceeds {MAX_COUNTED_ACCURACY_METERS}",
            accuracy_meters=accuracy_meters,
        )
