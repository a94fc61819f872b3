import pytest

from pinpost.redemption.venue.dependencies import COOKIE_NAME
from pinpost.redemption.venue.sessions import SESSION_LIFETIME, delete_expired_venue_sessions
from tests.support.database_snapshot import read_all_rows
from tests.support.drop_actions import create_charity
from tests.support.drops import get_drop
from tests.support.venue import create_signed_in_browser

FORM_PATHS = ["sign-in", "sign-out", "bill", "review", "redemptions"]


@pytest.mark.parametrize("path", ["/venue", "/venue/redemptions", "/venue/payouts"])
async def test_page_requires_sign_in(browser, path):
    await browser.open_page(path)

    assert browser.heading == "Sign in"


async def test_key_is_accepted_in_lower_case_with_spaces(browser, venue_key):
    await browser.sign_in(f" {venue_key.lower().replace('-', ' ')} ")

    assert "Da Michele Redeem a gift" in browser.text


async def test_incorrect_key_is_rejected_and_kept_for_correction(browser, venue_key):
    await browser.sign_in(venue_key[:-1])

    assert "That key doesn’t work" in browser.text
    assert browser.get_field_value("key") == venue_key[:-1]


async def test_scanned_code_survives_a_failed_sign_in(browser, venue_key, recipient, drop):
    await browser.open_page((await get_drop(recipient, drop))["redeemUrl"])
    await browser.submit_form("Sign in", key="incorrect")
    await browser.submit_form("Sign in", key=venue_key)

    await browser.submit_form("Check code")

    assert "Gift value $45.00" in browser.text


async def test_code_survives_a_session_that_expires_during_redemption(clock, staff, code):
    await staff.review_bill(code, "32")
    clock.advance_time(SESSION_LIFETIME)

    await staff.submit_form("Confirm")

    assert (staff.heading, staff.get_field_value("code")) == ("Sign in", code)


async def test_sign_in_page_redirects_a_signed_in_browser(staff):
    await staff.open_page("/venue/sign-in")

    assert staff.heading == "Redeem a gift"


async def test_charity_signs_in_to_its_payouts(app, runtime):
    browser = await create_signed_in_browser(app, await create_charity(runtime))

    assert browser.heading == "Your payouts"


async def test_sign_out_invalidates_a_copy_of_the_cookie(staff, browser):
    browser.client.cookies = staff.client.cookies

    await staff.submit_form("Sign out")

    await browser.open_page("/venue")
    assert browser.heading == "Sign in"


async def test_sign_in_replaces_the_cookie(browser, venue_key):
    await browser.open_page("/venue")
    previous_token = browser.client.cookies[COOKIE_NAME]

    await browser.submit_form("Sign in", key=venue_key)

    assert browser.client.cookies[COOKIE_NAME] != previous_token


async def test_cookie_is_restricted(browser, venue_key):
    await browser.sign_in(venue_key)

    attributes = set(browser.response.history[0].headers["Set-Cookie"].split("; "))
    assert attributes >= {"HttpOnly", "Secure", "SameSite=lax", "Path=/venue"}


async def test_key_and_token_are_not_stored(runtime, staff, venue_key):
    stored_text = str(await read_all_rows(runtime))

    assert venue_key.replace("-", "") not in stored_text.replace("-", "")
    assert staff.client.cookies[COOKIE_NAME] not in stored_text


async def test_job_deletes_only_expired_sessions(runtime, clock, staff, browser, venue_key):
    clock.advance_time(SESSION_LIFETIME)
    await browser.sign_in(venue_key)

    await delete_expired_venue_sessions(runtime)

    [session] = (await read_all_rows(runtime))["venue_sessions"]
    assert session.expires_at > clock.get_time()


@pytest.mark.parametrize("path", FORM_PATHS)
async def test_form_requires_a_csrf_token(staff, path):
    response = await staff.client.post(f"/venue/{path}", data={"code": "K7QM4XTD"})

    assert response.status_code == 403
    assert "That page was out of date" in response.text


async def test_another_browsers_csrf_token_redeems_nothing(staff, browser, recipient, drop, code):
    await browser.open_page("/venue")
    await staff.review_bill(code, "32")

    await staff.submit_form("Confirm", csrf_token=browser.get_field_value("csrf_token"))

    assert staff.response.status_code == 403
    assert (await get_drop(recipient, drop))["status"] == "opened"


async def test_dev_route_returns_a_working_key_for_a_partner(client, browser, place, venue_key):
    response = await client.post("/dev/venues", json={"placeId": place.id})

    await browser.sign_in(response.json()["key"])

    assert browser.heading == "Redeem a gift"
