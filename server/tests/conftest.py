import gc
import logging
from functools import partial

import httpx
import psycopg
import pytest

from dev.app import create_dev_app
from dev.databases import create_temporary_database
from dev.fakes.clock import FakeClock
from dev.providers import create_fake_providers
from dev.settings import DevSettings
from pinpost.database import migrate_database
from pinpost.logs import LogFormatter
from pinpost.runtime import Runtime
from pinpost.users.models import KycStatus
from tests.support.clients import BASE_URL, create_user_client
from tests.support.clock import START_TIME
from tests.support.database import delete_all_rows
from tests.support.ledger import list_violations
from tests.support.places import create_place


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database(DevSettings().database_url) as url:
        migrate_database(url)
        with psycopg.connect(url) as connection:
            name = connection.info.dbname
            connection.execute(f"ALTER DATABASE {name} SET synchronous_commit = off")
        yield url


@pytest.fixture(scope="session")
def cleanup_connection(database_url):
    with psycopg.connect(database_url, autocommit=True) as connection:
        yield connection


@pytest.fixture(scope="session")
async def shared_app(database_url):
    """One application and engine: routes, connections and compiled SQL are slow to create."""
    settings = DevSettings(database_url=database_url)
    app = create_dev_app(settings, create_fake_providers(settings, FakeClock()))
    # Excludes the imported modules and the collected tests from every later garbage collection.
    gc.freeze()
    yield app
    await app.state.runtime.engine.dispose()


@pytest.fixture
def settings(database_url, cleanup_connection, tmp_path):
    """Settings with an empty database. Tests commit for real, so that they can race."""
    delete_all_rows(cleanup_connection)
    return DevSettings(
        database_url=database_url, media_directory=tmp_path / "media", public_url=BASE_URL
    )


@pytest.fixture
def clock():
    return FakeClock(frozen_at=START_TIME)


@pytest.fixture
def providers(settings, clock):
    return create_fake_providers(settings, clock)


@pytest.fixture
def app(shared_app, settings, providers):
    """The shared application with this test's settings and providers. Add no routes to it."""
    shared_app.state.runtime = Runtime(settings, providers, shared_app.state.runtime.engine)
    return shared_app


@pytest.fixture
def runtime(app):
    return app.state.runtime


@pytest.fixture
def client(app):
    """A client without a bearer token."""
    return httpx.AsyncClient(transport=httpx.ASGITransport(app), base_url=BASE_URL)


@pytest.fixture
def create_user(app):
    return partial(create_user_client, app)


@pytest.fixture
async def place(runtime):
    return await create_place(runtime)


@pytest.fixture
async def sender(create_user, place):
    """A verified user with a balance of 100.00."""
    return await create_user("Sam Rivera", balance_cents=10_000, kyc_status=KycStatus.VERIFIED)


@pytest.fixture
async def recipient(create_user):
    return await create_user("Maya Rossi")


@pytest.fixture
async def unrelated_user(create_user):
    return await create_user("Noor Haddad")


@pytest.fixture
async def clean_audit(runtime):
    """Fail the test if it leaves a violation in the ledger."""
    yield
    assert await list_violations(runtime) == []


@pytest.fixture
def capture_json_logs(caplog):
    original_formatter = caplog.handler.formatter
    caplog.handler.setFormatter(LogFormatter())
    caplog.set_level(logging.INFO, logger="pinpost")
    yield
    caplog.handler.setFormatter(original_formatter)
