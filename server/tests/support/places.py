from pinpost.places.models import Place, PlaceCategory

DEFAULT_PLACE_FIELDS = {
    "id": "test:da-michele",
    "name": "Da Michele",
    "category": PlaceCategory.RESTAURANT,
    "kind": "pizza",
    "address": "Via Cesare Sersale 1",
    "city": "Naples",
    "country_code": "IT",
    "time_zone": "Europe/Rome",
    "lat": 40.8497,
    "lon": 14.2633,
    "coordinate_error_meters": 0,
}


async def create_place(runtime, **fields):
    place = Place(**DEFAULT_PLACE_FIELDS | fields)
    async with runtime.begin_transaction() as context:
        context.session.add(place)
    return place
