import pytest

from pinpost.places.models import PlaceCategory
from tests.support.ledger import list_violations
from tests.support.places import create_place


@pytest.fixture
async def user(create_user):
    """An unverified user with an empty wallet."""
    return await create_user()


@pytest.fixture
async def charity(runtime):
    return await create_place(
        runtime, id="test:city-harvest", name="City Harvest", category=PlaceCategory.CHARITY
    )


@pytest.fixture
async def clean_audit(runtime):
    """Fail the test if it leaves a violation in the ledger."""
    yield
    assert await list_violations(runtime) == []
