import asyncio

import httpx
import psycopg
import pytest

from pinpost.app import create_api, create_app
from pinpost.database import CONNECTION_TIMEOUTS
from tests.support.clients import BASE_URL, read_error
from tests.support.servers import TIMEOUT_SECONDS, create_unresponsive_server


@pytest.fixture
async def set_database_availability(settings, runtime):
    """Return a function that allows or refuses connections to the test database."""
    database_name = runtime.engine.url.database
    with psycopg.connect(settings.database_url, dbname="postgres", autocommit=True) as connection:

        async def set_availability(is_available):
            connection.execute(f"ALTER DATABASE {database_name} ALLOW_CONNECTIONS {is_available}")
            await runtime.engine.dispose()

        yield set_availability
        await set_availability(True)


async def test_database_outage_gives_service_unavailable(sender, set_database_availability):
    await set_database_availability(False)

    assert read_error(await sender.get("/me")) == (503, "service_unavailable")


async def test_server_recovers_after_a_database_outage(sender, set_database_availability):
    await set_database_availability(False)
    await sender.get("/me")
    await set_database_availability(True)

    assert (await sender.get("/me")).status_code == 200


async def test_unresponsive_database_gives_service_unavailable(settings, providers, monkeypatch):
    monkeypatch.setitem(CONNECTION_TIMEOUTS, "connect_timeout", 2)
    with create_unresponsive_server() as port:
        settings.database_url = f"postgresql://127.0.0.1:{port}/pinpost"
        transport = httpx.ASGITransport(create_app(settings, providers))
        client = httpx.AsyncClient(transport=transport, base_url=BASE_URL)

        response = await asyncio.wait_for(client.get("/health/ready"), TIMEOUT_SECONDS)

    assert read_error(response) == (503, "service_unavailable")


async def test_unexpected_exception_gives_the_error_body():
    app = create_api()

    @app.get("/failure")
    async def raise_error():
        raise RuntimeError("internal detail")

    transport = httpx.ASGITransport(app, raise_app_exceptions=False)
    response = await httpx.AsyncClient(transport=transport, base_url=BASE_URL).get("/failure")

    assert response.status_code == 500
    assert response.json() == {
        "code": "internal_error",
        "message": f"request_id={response.headers['X-Request-ID']} raised an unexpected exception",
    }
