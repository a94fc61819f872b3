import pytest

from tests.support.drop_actions import create_charity


@pytest.fixture
async def user(create_user):
    """An unverified user with an empty wallet."""
    return await create_user()


@pytest.fixture
async def charity(runtime):
    return await create_charity(runtime)
