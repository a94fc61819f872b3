"""Reads the starter dataset for the scripts that check it and draw maps around it."""

import csv

from pydantic import BaseModel

from pinpost.places.importing.service import STARTER_PLACES_PATH
from pinpost.places.models import PlaceCategory


class StarterPlace(BaseModel, extra="forbid"):
    id: str
    name: str
    category: PlaceCategory
    kind: str
    address: str
    city: str
    country_code: str
    lat: float
    lon: float
    coordinate_error_meters: int


def read_starter_places() -> list[StarterPlace]:
    with STARTER_PLACES_PATH.open(encoding="utf-8", newline="") as file:
        return [StarterPlace.model_validate(row) for row in csv.DictReader(file)]
