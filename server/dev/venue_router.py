"""The test venue login, for the end-to-end tests."""

from fastapi import APIRouter

from dev.dependencies import LOOPBACK_ONLY
from pinpost.dependencies import ContextDependency
from pinpost.errors import ConflictError
from pinpost.places.schemas import PlaceId
from pinpost.redemption.venue.enrolment import enrol_place, rotate_venue_key
from pinpost.schemas import RequestSchema, Schema

router = APIRouter(prefix="/dev", include_in_schema=False, dependencies=LOOPBACK_ONLY)


class DevVenueRequest(RequestSchema):
    place_id: PlaceId


class DevVenue(Schema):
    key: str


@router.post("/venues")
async def create_venue_key(context: ContextDependency, body: DevVenueRequest) -> DevVenue:
    """Enrol the place, or rotate its key if it is already a partner."""
    try:
        key = await enrol_place(context, body.place_id, bills_in_usd=True)
    except ConflictError:
        key = await rotate_venue_key(context, body.place_id)
    return DevVenue(key=key)
