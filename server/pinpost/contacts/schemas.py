from datetime import datetime

from pinpost.places.schemas import PlacePublic
from pinpost.schemas import Schema


class RecentRecipient(Schema):
    """A recipient address with the place and amount of the latest Drop sent to it."""

    name: str | None
    phone: str | None
    email: str | None
    last_place: PlacePublic
    last_amount_cents: int
    last_sent_at: datetime
