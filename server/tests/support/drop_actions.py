"""Requests that act on a sent Drop."""

from datetime import timedelta

from pinpost.drops.models import Drop
from pinpost.places.models import PlaceCategory
from pinpost.scheduler import run_all_jobs
from tests.support.places import DEFAULT_PLACE_FIELDS, create_place

DROP_LIFETIME = timedelta(days=365)
METERS_PER_DEGREE_OF_LATITUDE = 111_194.93


async def create_charity(runtime):
    return await create_place(
        runtime, id="test:city-harvest", name="City Harvest", category=PlaceCategory.CHARITY
    )


async def create_distant_place(runtime, **fields):
    distant_fields = {
        "id": "test:joes-pizza",
        "name": "Joe’s Pizza",
        "address": "7 Carmine St",
        "city": "New York",
        "country_code": "US",
        "time_zone": "America/New_York",
        "lat": 40.7306,
        "lon": -74.0021,
    }
    return await create_place(runtime, **distant_fields | fields)


async def read_redeem_code(runtime, drop):
    """Return the stored code, which the API reveals only after the Drop is opened."""
    async with runtime.begin_transaction() as context:
        return (await context.session.get_one(Drop, drop["id"])).redeem_code


async def post_open(user, drop):
    return await user.post(f"/drops/{drop['id']}/open")


async def post_cancel(user, drop):
    return await user.post(f"/drops/{drop['id']}/cancel")


async def post_move(user, drop, place):
    return await user.post(f"/drops/{drop['id']}/move", json={"placeId": place.id})


async def post_check_in(user, drop, *, distance_meters=0, **fields):
    """Check in `distance_meters` north of the default place."""
    body = {
        "redeemCode": drop["redeemCode"],
        "lat": DEFAULT_PLACE_FIELDS["lat"] + distance_meters / METERS_PER_DEGREE_OF_LATITUDE,
        "lon": DEFAULT_PLACE_FIELDS["lon"],
        "accuracyMeters": 0,
    }
    return await user.post(f"/drops/{drop['id']}/check-in", json=body | fields)


async def collect_new_messages(runtime, phone):
    """Run the jobs and return the texts that they sent to `phone`."""
    sms_sender = runtime.providers.sms_sender
    previous_count = len(sms_sender.list_messages(phone))
    await run_all_jobs(runtime)
    return [message.text for message in reversed(sms_sender.list_messages(phone))][previous_count:]
