from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, false
from sqlalchemy.orm import Mapped, mapped_column

from pinpost.database import Base


class PlaceCategory(StrEnum):
    RESTAURANT = auto()
    ACTIVITY = auto()
    CHARITY = auto()


class RedemptionRoute(StrEnum):
    VENUE = auto()
    CHECK_IN = auto()
    DONATION = auto()


class Place(Base):
    __tablename__ = "places"

    id: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str]
    category: Mapped[PlaceCategory]
    # The cuisine or type of venue, such as "pizza" or "museum". May be empty.
    kind: Mapped[str]
    address: Mapped[str]
    city: Mapped[str]
    country_code: Mapped[str]
    time_zone: Mapped[str]
    lat: Mapped[float]
    lon: Mapped[float]
    coordinate_error_meters: Mapped[int]
    is_partner: Mapped[bool] = mapped_column(server_default=false())
    # The user who added the place. Null for a public place.
    owner_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))

    @property
    def redemption_route(self) -> RedemptionRoute:
        if self.category is PlaceCategory.CHARITY:
            return RedemptionRoute.DONATION
        return RedemptionRoute.VENUE if self.is_partner else RedemptionRoute.CHECK_IN
