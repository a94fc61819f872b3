from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import BigInteger, Connection, ForeignKey, Index, Text, event, false, text
from sqlalchemy.dialects.postgresql import ARRAY, TSVECTOR, insert
from sqlalchemy.orm import Mapped, Mapper, mapped_column

from pinpost.database import Base
from pinpost.places.geometry import Point, compute_grid_cells
from pinpost.places.text import extract_index_terms

USER_PLACE_NAMESPACE = "user"


class PlaceCategory(StrEnum):
    RESTAURANT = auto()
    ACTIVITY = auto()
    CHARITY = auto()


CATEGORIES_BY_LABEL = {category.value: category for category in PlaceCategory} | {
    "restaurants": PlaceCategory.RESTAURANT,
    "activities": PlaceCategory.ACTIVITY,
    "charities": PlaceCategory.CHARITY,
}


class RedemptionRoute(StrEnum):
    VENUE = auto()
    CHECK_IN = auto()
    DONATION = auto()


class Place(Base):
    __tablename__ = "places"
    __table_args__ = (
        Index(None, "search_terms", "grid_cells", postgresql_using="gin"),
        Index(None, "owner_id", postgresql_where=text("owner_id IS NOT NULL")),
    )

    id: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str]
    # Other names to search by, such as the English one. Never displayed.
    alternate_names: Mapped[str] = mapped_column(server_default="")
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
    # Derived columns, written by `index_place` and by the importer.
    search_terms: Mapped[str] = mapped_column(TSVECTOR, server_default="", deferred=True)
    grid_cells: Mapped[list[int]] = mapped_column(
        ARRAY(BigInteger), server_default="{}", deferred=True
    )

    @property
    def point(self) -> Point:
        return Point(self.lat, self.lon)

    @property
    def redemption_route(self) -> RedemptionRoute:
        if self.category is PlaceCategory.CHARITY:
            return RedemptionRoute.DONATION
        return RedemptionRoute.VENUE if self.is_partner else RedemptionRoute.CHECK_IN


class SearchTerm(Base):
    """Every term of `Place.search_terms`, for prefix completion and typo correction."""

    __tablename__ = "search_terms"

    term: Mapped[str] = mapped_column(Text(collation="C"), primary_key=True)
    # Approximate: it only chooses the search plan.
    place_count: Mapped[int] = mapped_column(BigInteger, server_default="1")


class Favorite(Base):
    __tablename__ = "favorites"

    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    place_id: Mapped[str] = mapped_column(ForeignKey("places.id"), primary_key=True)
    created_at: Mapped[datetime]


SEARCHED_FIELDS = ("name", "alternate_names", "kind", "city", "category")


def extract_place_terms(place: object) -> set[str]:
    """Return the search terms of any object that has SEARCHED_FIELDS."""
    values = [getattr(place, field) or "" for field in SEARCHED_FIELDS]
    return extract_index_terms(" ".join(values))


@event.listens_for(Place, "before_insert")
@event.listens_for(Place, "before_update")
def index_place(_mapper: Mapper[Place], connection: Connection, place: Place) -> None:
    """Make a place that is written through the ORM searchable."""
    terms = sorted(extract_place_terms(place))
    place.search_terms = " ".join(terms)
    place.grid_cells = compute_grid_cells([place.point])[0].tolist()
    connection.execute(
        insert(SearchTerm).on_conflict_do_nothing(), [{"term": term} for term in terms]
    )
