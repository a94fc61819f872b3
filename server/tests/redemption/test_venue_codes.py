import asyncio
from datetime import timedelta

import pytest

from pinpost.redemption.overrides import refund_drop
from pinpost.redemption.venue.bills import UNKNOWN_CODES_PER_VENUE
from tests.support.database_snapshot import read_all_rows
from tests.support.drop_actions import (
    DROP_LIFETIME,
    create_distant_place,
    post_cancel,
    post_check_in,
    post_move,
    read_redeem_code,
)
from tests.support.drops import create_sent_drop, get_drop
from tests.support.venue import create_signed_in_browser

UNKNOWN_CODE = "00000000"
UNKNOWN_CODE_TEXT = "We don’t know that code"


async def exhaust_guesses(browser):
    for _ in range(UNKNOWN_CODES_PER_VENUE.max_count):
        await browser.check_code(UNKNOWN_CODE)


async def test_place_that_is_no_partner_has_no_redeem_url(drop):
    assert drop["redeemUrl"] is None


async def test_sender_gets_no_redeem_url(venue_key, sender, drop):
    assert (await get_drop(sender, drop))["redeemUrl"] is None


async def test_unopened_drop_has_no_redeem_url(venue_key, sender, recipient):
    drop = await create_sent_drop(sender, recipient)

    assert (await get_drop(recipient, drop))["redeemUrl"] is None


@pytest.mark.parametrize("separator", ["", " ", "-", " \u2013 ", "\u200b"])
async def test_code_is_accepted_in_lower_case_with_separators(staff, code, separator):
    await staff.check_code(f" {code[:4]}{separator}{code[4:]} ".lower())

    assert "Gift value $45.00" in staff.text


async def test_get_changes_nothing(runtime, staff, code):
    expected_rows = await read_all_rows(runtime)

    await staff.open_page(f"/venue?code={code}")
    await staff.open_page(f"/venue?code={UNKNOWN_CODE}")
    await staff.open_page(f"/venue/redemptions?code={code}&bill_cents=3200")

    assert await read_all_rows(runtime) == expected_rows


async def test_get_does_not_reveal_whether_a_code_exists(staff, code):
    await staff.open_page(f"/venue?code={UNKNOWN_CODE}")
    expected_text = staff.text

    await staff.open_page(f"/venue?code={code}")

    assert staff.text == expected_text


async def test_unknown_code_is_kept_for_correction(staff):
    await staff.check_code(UNKNOWN_CODE)

    assert UNKNOWN_CODE_TEXT in staff.text
    assert staff.get_field_value("code") == "0000 0000"


@pytest.mark.parametrize("typed_code", ["", "K7QM 4XT", "\0", "K" * 500], ids=len)
async def test_code_of_the_wrong_length_names_the_cause(staff, typed_code):
    await staff.check_code(typed_code)

    assert "A code has 8 letters and numbers" in staff.text


async def test_another_venues_code_looks_unknown(app, runtime, code):
    other_staff = await create_signed_in_browser(app, await create_distant_place(runtime))
    await other_staff.check_code(UNKNOWN_CODE)
    expected_answer = (other_staff.response.status_code, other_staff.text)

    await other_staff.check_code(code)

    assert (other_staff.response.status_code, other_staff.text) == expected_answer


async def test_moved_code_is_known_only_at_the_new_venue(
    app, runtime, staff, recipient, drop, code
):
    new_place = await create_distant_place(runtime)
    new_staff = await create_signed_in_browser(app, new_place)
    await post_move(recipient, drop, new_place)

    await staff.check_code(code)
    await new_staff.check_code(code)

    assert UNKNOWN_CODE_TEXT in staff.text
    assert "Gift value $45.00" in new_staff.text


async def test_cancelled_code_is_unknown(runtime, staff, sender, recipient):
    drop = await create_sent_drop(sender, recipient)
    await post_cancel(sender, drop)

    await staff.check_code(await read_redeem_code(runtime, drop))

    assert UNKNOWN_CODE_TEXT in staff.text


async def test_code_of_a_recipient_without_an_account_is_unknown(runtime, staff, sender):
    await staff.check_code(await read_redeem_code(runtime, await create_sent_drop(sender)))

    assert UNKNOWN_CODE_TEXT in staff.text


async def test_code_is_used_after_a_check_in(staff, recipient, drop, code):
    await post_check_in(recipient, drop)

    await staff.check_code(code)

    assert "Already used Ask the guest to pay as usual" in staff.text


async def test_code_used_at_the_venue_shows_the_earlier_payment(staff, code):
    await staff.redeem_code(code, "32")

    await staff.check_code(code)

    assert staff.heading == "Already used"
    assert "paid $32.00 on Mar 10, 2027 at 4:30 PM" in staff.text


async def test_overdue_code_is_expired_before_the_job_runs(clock, browser, venue_key, code):
    clock.advance_time(DROP_LIFETIME)
    await browser.sign_in(venue_key)

    await browser.check_code(code)

    assert browser.heading == "Expired"


async def test_code_refunded_during_review_is_expired(runtime, staff, drop, code):
    await staff.review_bill(code, "32")
    async with runtime.begin_transaction() as context:
        await refund_drop(context, drop["id"])

    await staff.submit_form("Confirm")

    assert staff.heading == "Expired"


async def test_rate_limit_also_hides_a_valid_code(staff, code):
    await exhaust_guesses(staff)

    await staff.check_code(code)

    assert staff.response.status_code == 429
    assert "Try again in 10 min" in staff.text


async def test_rate_limit_ends_after_its_window(clock, staff, code):
    await exhaust_guesses(staff)
    clock.advance_time(timedelta(minutes=10))

    await staff.check_code(code)

    assert staff.heading == "Good to use"


async def test_rate_limit_is_per_venue(app, runtime, staff, code):
    await exhaust_guesses(await create_signed_in_browser(app, await create_distant_place(runtime)))

    await staff.check_code(code)

    assert staff.heading == "Good to use"


async def test_valid_codes_are_not_rate_limited(staff, code):
    for _ in range(UNKNOWN_CODES_PER_VENUE.max_count + 1):
        await staff.check_code(code)

    assert staff.heading == "Good to use"


@pytest.mark.parametrize("path", ["/venue/bill", "/venue/review", "/venue/redemptions"])
async def test_concurrent_guesses_are_limited_at_every_step(staff, code, path):
    await staff.review_bill(code, "32")
    _, fields = staff.read_form("Confirm")

    responses = await asyncio.gather(
        *(staff.client.post(path, data=fields | {"code": UNKNOWN_CODE}) for _ in range(12))
    )

    assert sorted(response.status_code for response in responses) == [404] * 10 + [429] * 2
