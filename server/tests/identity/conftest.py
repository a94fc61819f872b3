import pytest


@pytest.fixture
async def applicant(create_user):
    return await create_user("Maya Rossi")
