import re

import pytest

from pinpost.scheduler import run_all_jobs
from tests.support.cli import run_command
from tests.support.database_snapshot import read_all_rows
from tests.support.drop_actions import create_charity, create_distant_place
from tests.support.drops import create_draft, create_opened_drop, get_drop
from tests.support.payouts import ROUTING_NUMBER
from tests.support.venue import VenueBrowser, create_signed_in_browser, enrol_venue

ACCOUNT_NUMBER = "990011224821"


def read_key(result):
    return re.search(r"Venue key +(\S+)", result.stdout).group(1)


async def can_sign_in(app, key):
    browser = VenueBrowser(app)
    await browser.sign_in(key)
    return browser.heading != "Sign in"


async def set_payout_account(runtime, place, routing_number=ROUTING_NUMBER):
    options = ["--legal-name", "City Harvest Inc", "--routing-number", routing_number]
    stdin = f"{ACCOUNT_NUMBER}\n" * 2
    return await run_command(
        runtime, "venues", "set-payout-account", place.id, *options, stdin=stdin
    )


@pytest.fixture
async def us_place(runtime):
    return await create_distant_place(runtime)


async def test_find_prints_the_ids_of_public_matches(runtime, sender, us_place):
    await create_distant_place(runtime, id="user:joes-pizza", owner_id=sender.user_id)

    _, *rows = (await run_command(runtime, "venues", "find", "joe's pizza")).stdout.splitlines()

    assert [row.split()[0] for row in rows] == [us_place.id]


async def test_enrol_prints_a_working_key(app, runtime, us_place):
    result = await run_command(runtime, "venues", "enrol", us_place.id)

    assert await can_sign_in(app, read_key(result))


async def test_enrol_changes_the_redemption_route(runtime, sender, us_place):
    await run_command(runtime, "venues", "enrol", us_place.id)

    assert (await create_draft(sender, placeId=us_place.id))["place"]["redemptionRoute"] == "venue"


async def test_venue_outside_the_us_must_bill_in_usd(runtime, place):
    result = await run_command(runtime, "venues", "enrol", place.id)

    assert result.exit_code == 1
    assert "country_code=IT" in result.stderr


async def test_charity_outside_the_us_can_be_enrolled(runtime):
    charity = await create_charity(runtime)

    assert (await run_command(runtime, "venues", "enrol", charity.id)).exit_code == 0


async def test_place_added_by_a_user_cannot_be_enrolled(runtime, sender):
    private_place = await create_distant_place(runtime, owner_id=sender.user_id)

    result = await run_command(runtime, "venues", "enrol", private_place.id)

    assert "is not a public place" in result.stderr


async def test_second_enrolment_is_refused_and_keeps_the_key(app, runtime, us_place):
    key = await enrol_venue(runtime, us_place)

    result = await run_command(runtime, "venues", "enrol", us_place.id)

    assert "is already enrolled" in result.stderr
    assert await can_sign_in(app, key)


async def test_rotation_prints_a_working_key(app, runtime, place):
    await enrol_venue(runtime, place)

    result = await run_command(runtime, "venues", "rotate-key", place.id)

    assert await can_sign_in(app, read_key(result))


@pytest.mark.parametrize("command", ["rotate-key", "revoke-key"])
async def test_previous_key_stops_working(app, runtime, place, command):
    key = await enrol_venue(runtime, place)

    await run_command(runtime, "venues", command, place.id)

    assert not await can_sign_in(app, key)


@pytest.mark.parametrize("command", ["rotate-key", "revoke-key"])
async def test_sessions_of_the_previous_key_end(app, runtime, place, command):
    browser = await create_signed_in_browser(app, place)

    await run_command(runtime, "venues", command, place.id)

    await browser.open_page("/venue")
    assert browser.heading == "Sign in"


@pytest.mark.parametrize("command", ["rotate-key", "revoke-key"])
async def test_key_command_requires_enrolment(runtime, place, command):
    assert "is not enrolled" in (await run_command(runtime, "venues", command, place.id)).stderr


async def test_revocation_returns_open_drops_to_check_in(runtime, place, sender, recipient):
    await enrol_venue(runtime, place)
    drop = await create_opened_drop(sender, recipient)

    await run_command(runtime, "venues", "revoke-key", place.id)

    drop = await get_drop(recipient, drop)
    assert (drop["place"]["redemptionRoute"], drop["redeemUrl"]) == ("check_in", None)


async def test_payout_account_receives_an_earlier_donation(runtime, sender, recipient):
    charity = await create_charity(runtime)
    drop = await create_opened_drop(sender, recipient, placeId=charity.id)

    await set_payout_account(runtime, charity)
    await run_all_jobs(runtime)

    assert (await get_drop(sender, drop))["isDonationPaid"] is True


async def test_mistyped_routing_number_names_the_cause(runtime, place):
    result = await set_payout_account(runtime, place, routing_number="123456789")

    assert "wrong check digit" in result.stderr


async def test_key_and_account_number_are_not_stored(runtime, us_place):
    key = read_key(await run_command(runtime, "venues", "enrol", us_place.id))
    await set_payout_account(runtime, us_place)

    stored_text = str(await read_all_rows(runtime))

    assert key not in stored_text
    assert ACCOUNT_NUMBER not in stored_text


async def test_list_has_only_partners(runtime, place, us_place):
    await enrol_venue(runtime, us_place)
    await set_payout_account(runtime, us_place)

    _, row = (await run_command(runtime, "venues", "list")).stdout.splitlines()

    assert " ".join(row.split()) == "test:joes-pizza Joe’s Pizza New York restaurant $0.00 4821 -"
