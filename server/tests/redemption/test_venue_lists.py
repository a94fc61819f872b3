from datetime import timedelta

import pytest

from dev.fakes.outcomes import RETURN_DELAY, Outcome
from pinpost.scheduler import run_all_jobs
from tests.support.drop_actions import create_distant_place
from tests.support.drops import create_opened_drop
from tests.support.venue import create_signed_in_browser, start_payout


@pytest.fixture
async def other_staff(app, runtime):
    return await create_signed_in_browser(app, await create_distant_place(runtime))


async def test_history_shows_the_covered_amount_at_the_venues_local_time(staff, code):
    await staff.redeem_code(code, "60")

    await staff.open_page("/venue/redemptions")

    assert f"{code[:4]} {code[4:]} Mar 10, 2027, 4:30 PM $45.00" in staff.text


async def test_history_links_to_older_redemptions(clock, staff, sender, recipient, code):
    await staff.redeem_code(code, "11")
    clock.advance_time(timedelta(minutes=1))
    await staff.redeem_code((await create_opened_drop(sender, recipient))["redeemCode"], "22")
    await staff.open_page("/venue/redemptions?limit=1")

    older_link = staff.document.find("a", string="Show older")
    await staff.open_page(staff.response.url.join(older_link["href"]))

    assert "$11.00" in staff.text
    assert "$22.00" not in staff.text


async def test_history_omits_another_venues_redemptions(staff, other_staff, code):
    await staff.redeem_code(code, "32")

    await other_staff.open_page("/venue/redemptions")

    assert "No gifts redeemed yet" in other_staff.text


async def test_another_venues_receipt_is_not_found(staff, other_staff, code):
    await staff.redeem_code(code, "32")

    await other_staff.open_page(staff.response.url)

    assert other_staff.heading == "Page not found"


@pytest.mark.parametrize("url", ["/venue/redemptions/abc", "/venue/payouts?cursor=abc"])
async def test_malformed_address_gets_an_html_page(staff, url):
    await staff.open_page(url)

    assert (staff.response.status_code, staff.heading) == (404, "Page not found")


async def test_payouts_show_what_is_owed_without_an_account(staff, code):
    await staff.redeem_code(code, "32")

    await staff.open_page("/venue/payouts")

    assert "Next payout $32.00 Pinpost support arranges your payouts" in staff.text


@pytest.mark.parametrize(
    ("outcome", "expected_status"),
    [
        (Outcome.SUCCESS, "Paid"),
        (Outcome.PENDING, "On its way"),
        (Outcome.DECLINED, "Didn’t go through"),
    ],
)
async def test_payout_shows_its_status(runtime, staff, place, code, outcome, expected_status):
    await staff.redeem_code(code, "32")
    await start_payout(runtime, place, outcome)

    await staff.open_page("/venue/payouts")

    assert f"{expected_status} Mar 10, 2027 $32.00" in staff.text


async def test_returned_payout_is_owed_again(runtime, clock, staff, place, code):
    await staff.redeem_code(code, "32")
    await start_payout(runtime, place, Outcome.RETURNED)
    clock.advance_time(RETURN_DELAY)
    await run_all_jobs(runtime)

    await staff.open_page("/venue/payouts")

    assert "Next payout $32.00 Payouts are paused" in staff.text
    assert "Returned by bank" in staff.text
