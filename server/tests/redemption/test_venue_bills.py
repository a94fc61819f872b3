import asyncio

import pytest

from tests.support.drop_actions import create_distant_place
from tests.support.drops import get_drop
from tests.support.ledger import get_balance_cents, get_place_balance_cents, list_violations
from tests.support.published_events import capture_event_types
from tests.support.venue import create_signed_in_browser


@pytest.mark.parametrize(
    ("bill", "expected_venue_cents", "expected_wallet_cents"),
    [("32.00", 3200, 1300), ("44.99", 4499, 1), ("45.00", 4500, 0), ("60.50", 4500, 0)],
)
async def test_gift_is_split_between_venue_and_recipient(
    runtime, staff, place, recipient, drop, bill, expected_venue_cents, expected_wallet_cents
):
    await staff.redeem_code(drop["redeemCode"], bill)

    assert await get_place_balance_cents(runtime, place) == expected_venue_cents
    assert await get_balance_cents(runtime, recipient) == expected_wallet_cents
    assert (await get_drop(recipient, drop))["walletCreditCents"] == expected_wallet_cents
    assert await list_violations(runtime) == []


async def test_receipt_of_a_smaller_bill_shows_the_remainder(staff, code):
    await staff.redeem_code(code, "32.00")

    assert "Redeemed Nothing more to pay $0.00" in staff.text
    assert "Pinpost pays you $32.00 To the guest’s wallet $13.00" in staff.text


async def test_receipt_of_a_larger_bill_shows_what_is_due(staff, code):
    await staff.redeem_code(code, "60.50")

    assert "Redeemed Still due from the guest $15.50" in staff.text


@pytest.mark.parametrize(
    ("typed_bill", "expected_bill"),
    [("32", "$32.00"), ("32,5", "$32.50"), (" $19.99 ", "$19.99"), ("1,200", "$1,200.00")],
)
async def test_bill_is_accepted_as_typed(staff, code, typed_bill, expected_bill):
    await staff.review_bill(code, typed_bill)

    assert f"Bill {expected_bill}" in staff.text


@pytest.mark.parametrize("typed_bill", ["", "0", "-32", "32.005", "100000.01", '"><b>32'])
async def test_invalid_bill_is_kept_for_correction(staff, code, typed_bill):
    await staff.review_bill(code, typed_bill)

    assert "Enter an amount from $0.01 to $100,000.00" in staff.text
    assert staff.get_field_value("bill") == typed_bill


async def test_review_does_not_redeem(staff, recipient, drop, code):
    await staff.review_bill(code, "32")

    assert (await get_drop(recipient, drop))["status"] == "opened"


async def test_bill_can_be_changed_after_review(runtime, staff, place, code):
    await staff.review_bill(code, "3200")

    await staff.submit_form("Change the bill")
    await staff.submit_form("Continue", bill="32.00")
    await staff.submit_form("Confirm")

    assert await get_place_balance_cents(runtime, place) == 3200


@pytest.mark.parametrize("path", ["/venue/bill", "/venue/review"])
async def test_restored_tab_returns_to_the_code_form(staff, path):
    await staff.open_page(path)

    assert staff.heading == "Redeem a gift"


async def test_confirmation_with_a_negative_bill_redeems_nothing(staff, recipient, drop, code):
    await staff.review_bill(code, "32")

    await staff.submit_form("Confirm", bill_cents=-100)

    assert (await get_drop(recipient, drop))["status"] == "opened"


async def test_double_submit_pays_once_and_shows_one_receipt(runtime, staff, place, code):
    await staff.review_bill(code, "32")
    url, fields = staff.read_form("Confirm")

    responses = await asyncio.gather(*(staff.client.post(url, data=fields) for _ in range(2)))

    assert [response.status_code for response in responses] == [200, 200]
    assert responses[0].url == responses[1].url
    assert await get_place_balance_cents(runtime, place) == 3200


async def test_second_browser_cannot_confirm_the_same_code(staff, browser, venue_key, code):
    await browser.sign_in(venue_key)
    await browser.review_bill(code, "32")
    await staff.redeem_code(code, "32")

    await browser.submit_form("Confirm")

    assert browser.heading == "Already used"


async def test_redemption_publishes_events_to_the_recipient(runtime, staff, recipient, code):
    async with capture_event_types(runtime, recipient) as event_types:
        await staff.redeem_code(code, "32")

    assert sorted(event_types) == ["drop_changed", "wallet_changed"]


async def test_pages_show_no_card_content_or_contact_details(staff, sender, recipient, drop, code):
    await staff.check_code(code)
    html = staff.response.text
    await staff.submit_form("Continue", bill="32")
    html += staff.response.text
    await staff.submit_form("Confirm")
    html += staff.response.text
    await staff.open_page("/venue/redemptions")
    html += staff.response.text

    private_values = ["Rivera", "Maya", "Happy birthday", sender.phone, recipient.phone, drop["id"]]
    assert [value for value in private_values if value in html] == []


async def test_venue_name_stays_text(app, runtime):
    place = await create_distant_place(runtime, name="<i>Fish</i> & Chips")

    browser = await create_signed_in_browser(app, place)

    assert "<i>Fish</i> & Chips" in browser.text
