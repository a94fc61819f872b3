from pydantic import Field

from pinpost.places.schemas import PlaceId
from pinpost.schemas import RequestSchema

MAX_TYPED_CODE_LENGTH = 64
MAX_ACCURACY_METERS = 20_000_000


class CheckInRequest(RequestSchema):
    redeem_code: str = Field(max_length=MAX_TYPED_CODE_LENGTH)
    # repr=False keeps the reading out of tracebacks that include local variables.
    lat: float = Field(ge=-90, le=90, repr=False)
    lon: float = Field(ge=-180, le=180, repr=False)
    accuracy_meters: float = Field(ge=0, le=MAX_ACCURACY_METERS)


class MoveRequest(RequestSchema):
    place_id: PlaceId
