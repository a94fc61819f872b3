import asyncio
import logging

import pytest

from tests.support.clients import read_error, read_json
from tests.support.database_snapshot import read_all_rows
from tests.support.drop_actions import create_distant_place, post_check_in
from tests.support.drops import create_opened_drop
from tests.support.ledger import get_balance_cents
from tests.support.places import create_place


async def test_check_in_credits_the_gift_to_the_recipient(runtime, sender, recipient, drop):
    redeemed_drop = read_json(await post_check_in(recipient, drop))

    assert (redeemed_drop["status"], redeemed_drop["walletCreditCents"]) == ("redeemed", 4500)
    assert await get_balance_cents(runtime, recipient) == 4500
    assert await get_balance_cents(runtime, sender) == 5500


async def test_concurrent_check_ins_credit_once(runtime, recipient, drop):
    responses = await asyncio.gather(post_check_in(recipient, drop), post_check_in(recipient, drop))

    assert [response.status_code for response in responses] == [200, 200]
    assert await get_balance_cents(runtime, recipient) == 4500


async def test_retry_succeeds_after_leaving_the_place(recipient, drop):
    redeemed_drop = read_json(await post_check_in(recipient, drop))

    assert read_json(await post_check_in(recipient, drop, distance_meters=5000)) == redeemed_drop


@pytest.mark.parametrize(
    ("distance_meters", "accuracy_meters", "expected_result"),
    [
        (300, 0, (200, None)),
        (301, 0, (409, "too_far_from_place")),
        (350, 50, (200, None)),
        (351, 50, (409, "too_far_from_place")),
        (501, 200, (409, "too_far_from_place")),
        (500, 3000, (200, None)),
        (501, 3000, (409, "location_imprecise")),
        (3301, 3000, (409, "too_far_from_place")),
    ],
)
async def test_radius_counts_accuracy_up_to_200_meters(
    recipient, drop, distance_meters, accuracy_meters, expected_result
):
    response = await post_check_in(
        recipient, drop, distance_meters=distance_meters, accuracyMeters=accuracy_meters
    )

    assert read_error(response) == expected_result


async def test_radius_includes_the_coordinate_error(runtime, sender, recipient):
    place = await create_place(runtime, id="test:approximate", coordinate_error_meters=1000)
    drop = await create_opened_drop(sender, recipient, placeId=place.id)

    assert (await post_check_in(recipient, drop, distance_meters=1301)).status_code == 409
    assert (await post_check_in(recipient, drop, distance_meters=1300)).status_code == 200


@pytest.mark.parametrize("distance_meters", [2400, 1_000_000])
async def test_rejection_reports_the_distance(recipient, drop, distance_meters):
    response = await post_check_in(recipient, drop, distance_meters=distance_meters)

    assert response.json()["details"] == {"distanceMeters": distance_meters}


async def test_check_in_succeeds_across_the_antimeridian(runtime, sender, recipient):
    place = await create_distant_place(runtime, lat=-16.8, lon=179.9995)
    drop = await create_opened_drop(sender, recipient, placeId=place.id)

    assert (await post_check_in(recipient, drop, lat=-16.8, lon=-179.9995)).status_code == 200


async def test_check_in_succeeds_at_a_partner_venue(runtime, sender, recipient):
    place = await create_place(runtime, id="test:partner", is_partner=True)
    drop = await create_opened_drop(sender, recipient, placeId=place.id, amountCents=4500)

    await post_check_in(recipient, drop)

    assert await get_balance_cents(runtime, recipient) == 4500


async def test_code_is_accepted_in_lower_case_with_separators(recipient, drop):
    typed_code = f" {drop['redeemCode'][:4]} - {drop['redeemCode'][4:]}".lower()

    assert (await post_check_in(recipient, drop, redeemCode=typed_code)).status_code == 200


@pytest.mark.parametrize("code", ["00000000", ""])
async def test_incorrect_code_is_rejected(recipient, drop, code):
    response = await post_check_in(recipient, drop, redeemCode=code)

    assert read_error(response) == (422, "redeem_code_incorrect")


async def test_only_the_recipient_can_check_in(sender, unrelated_user, drop):
    assert read_error(await post_check_in(sender, drop)) == (404, "not_found")
    assert read_error(await post_check_in(unrelated_user, drop)) == (404, "not_found")


@pytest.mark.parametrize(
    "fields",
    [{"lat": 91}, {"lon": -181}, {"lat": "NaN"}, {"accuracyMeters": -1}, {"accuracyMeters": "NaN"}],
)
async def test_invalid_reading_is_rejected(recipient, drop, fields):
    assert read_error(await post_check_in(recipient, drop, **fields)) == (422, "invalid_request")


async def test_reading_is_not_stored(runtime, recipient, drop):
    read_json(await post_check_in(recipient, drop, lat=40.850123))

    assert "40.85" not in str(await read_all_rows(runtime))


async def test_reading_is_not_logged(recipient, drop, caplog):
    caplog.set_level(logging.DEBUG)

    await post_check_in(recipient, drop, lat=40.859123)
    await post_check_in(recipient, drop, lat=40.850123)

    assert "40.85" not in caplog.text
