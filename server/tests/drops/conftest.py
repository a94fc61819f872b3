import pytest


@pytest.fixture
def settings(settings):
    """Settings whose sessions outlive a Drop."""
    return settings.model_copy(update={"session_lifetime_days": 1000})
