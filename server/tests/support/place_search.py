from sqlalchemy import select

from pinpost.places.models import Place
from tests.support.cli import run_command
from tests.support.clients import read_json

NAPLES = {"lat": 40.8497, "lon": 14.2633}
ROME = {"lat": 41.8933, "lon": 12.4829}
NEW_YORK = {"lat": 40.7223, "lon": -73.9874}
TOKYO = {"lat": 35.6654, "lon": 139.7707}


async def search_names(client, q, **parameters):
    body = read_json(await client.get("/places", params={"q": q, **parameters}))
    return [place["name"] for place in body["items"]]


async def run_import(runtime, path, *options):
    return await run_command(runtime, "places", "import", path, *options)


async def list_stored_places(runtime, *fields):
    """Return a tuple of `fields` for each place, ordered by id."""
    async with runtime.begin_transaction() as context:
        columns = [getattr(Place, field) for field in fields]
        return (await context.session.execute(select(*columns).order_by(Place.id))).all()
