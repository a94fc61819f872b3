from datetime import UTC, datetime

import pytest

from dev.fakes.clock import FakeClock
from dev.providers import create_fake_providers
from dev.settings import DevSettings
from pinpost.runtime import Runtime
from tests.support.clients import BASE_URL
from tests.support.clock import START_TIME
from tests.support.database import delete_all_rows
from tests.system.sample_data import CLOSED_MONTH, Snapshot, create_sample_data


@pytest.fixture
def settings(settings):
    """Settings that enable every route."""
    return settings.model_copy(
        update={"apple_team_id": "TEAM123456", "android_certificate_fingerprints": "AB:CD"}
    )


@pytest.fixture(scope="session")
async def stored_sample(shared_app, database_url, cleanup_connection, tmp_path_factory):
    delete_all_rows(cleanup_connection)
    media_directory = tmp_path_factory.mktemp("sample_media")
    settings = DevSettings(
        database_url=database_url, media_directory=media_directory, public_url=BASE_URL
    )
    clock = FakeClock(frozen_at=datetime.strptime(CLOSED_MONTH, "%Y-%m").replace(tzinfo=UTC))
    providers = create_fake_providers(settings, clock)
    shared_app.state.runtime = Runtime(settings, providers, shared_app.state.runtime.engine)
    values = await create_sample_data(shared_app, end_time=START_TIME)
    return values, Snapshot(cleanup_connection, media_directory)


@pytest.fixture
def sample(stored_sample, settings):
    """Populate the database, and return the sample's tokens and identifiers by name."""
    values, snapshot = stored_sample
    snapshot.restore_data(settings.media_directory)
    return values
