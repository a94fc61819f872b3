from typing import Annotated

from pydantic import Field

from pinpost.places.models import PlaceCategory, RedemptionRoute
from pinpost.schemas import Schema

PlaceId = Annotated[str, Field(min_length=1, max_length=200)]


class PlacePublic(Schema):
    id: str
    name: str
    category: PlaceCategory
    kind: str
    address: str
    city: str
    country_code: str
    time_zone: str
    lat: float
    lon: float
    coordinate_error_meters: int
    redemption_route: RedemptionRoute
