from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import AfterValidator, Field, field_validator, model_validator

from pinpost.places.geometry import Point
from pinpost.places.models import PlaceCategory, RedemptionRoute
from pinpost.schemas import RequestSchema, Schema
from pinpost.users.fields import normalize_name

MAX_NAME_LENGTH = 200
MAX_ADDRESS_LENGTH = 300
MAX_COORDINATE_ERROR_METERS = 50_000

PlaceId = Annotated[str, Field(min_length=1, max_length=200)]
Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]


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


class CityPublic(Schema):
    id: int
    name: str
    region: str = Field(description="The state's abbreviation in the United States, else empty.")
    country_code: str
    country_name: str
    time_zone: str
    lat: float
    lon: float
    radius_meters: int


class OptionalCoordinates(RequestSchema):
    lat: Latitude | None = None
    lon: Longitude | None = None

    @model_validator(mode="after")
    def validate_coordinate_pair(self) -> Self:
        if (self.lat is None) != (self.lon is None):
            raise ValueError("lat and lon must be given together")
        return self

    @property
    def point(self) -> Point | None:
        return None if self.lat is None or self.lon is None else Point(self.lat, self.lon)


class SearchQuery(OptionalCoordinates):
    q: str = Field(default="", max_length=MAX_NAME_LENGTH)


class PlaceQuery(SearchQuery):
    category: PlaceCategory | None = None


class PlaceCreate(OptionalCoordinates):
    """Located either by `lat`, `lon` and `accuracyMeters`, or by `cityId`."""

    id: UUID
    name: Annotated[str, Field(max_length=MAX_NAME_LENGTH), AfterValidator(normalize_name)]
    category: Literal["restaurant", "activity"]
    address: str = Field(default="", max_length=MAX_ADDRESS_LENGTH)
    accuracy_meters: float = Field(default=0, ge=0, le=MAX_COORDINATE_ERROR_METERS)
    city_id: int | None = Field(default=None, ge=1, lt=2**31)

    @field_validator("address")
    @classmethod
    def normalize_address(cls, address: str) -> str:
        return normalize_name(address) if address.strip() else ""

    @model_validator(mode="after")
    def validate_location(self) -> Self:
        if (self.point is None) == (self.city_id is None):
            raise ValueError("give either lat and lon, or cityId")
        return self
