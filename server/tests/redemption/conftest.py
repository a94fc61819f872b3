import pytest

from tests.support.drops import create_opened_drop
from tests.support.venue import VenueBrowser, enrol_venue


@pytest.fixture
async def drop(sender, recipient):
    """The recipient's view of an opened Drop of 45.00."""
    return await create_opened_drop(sender, recipient, amountCents=4500)


@pytest.fixture
def code(drop):
    return drop["redeemCode"]


@pytest.fixture
async def venue_key(runtime, place):
    return await enrol_venue(runtime, place)


@pytest.fixture
def browser(app):
    """A browser that is not signed in."""
    return VenueBrowser(app)


@pytest.fixture
async def staff(app, venue_key):
    """A browser that is signed in at the default place."""
    browser = VenueBrowser(app)
    await browser.sign_in(venue_key)
    return browser
