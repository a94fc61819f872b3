import pytest

from tests.support.drop_actions import create_charity
from tests.support.ledger import list_violations


@pytest.fixture
async def user(create_user):
    """An unverified user with an empty wallet."""
    return await create_user()


@pytest.fixture
async def charity(runtime):
    return await create_charity(runtime)


@pytest.fixture
async def clean_audit(runtime):
    """Fail the test if it leaves a violation in the ledger."""
    yield
    assert await list_violations(runtime) == []
