import asyncio
from datetime import UTC, datetime, timedelta
from unittest.mock import AsyncMock

import pytest
from PIL import ExifTags, Image

from dev.fakes.identity_verifier import REJECTION_REASON, REVIEW_DURATION
from pinpost.identity.review import apply_verifier_decisions
from pinpost.providers.errors import ProviderUnavailableError
from tests.support.cli import run_command
from tests.support.clients import read_error, read_json
from tests.support.identity import (
    build_photo,
    get_kyc_state,
    post_identity_check,
    submit_identity_check,
)


async def finish_review(client):
    response = await client.post("/dev/clock", json={"advanceSeconds": REVIEW_DURATION.seconds})
    assert response.is_success


async def test_check_is_pending_until_the_review_ends(applicant, runtime):
    await submit_identity_check(applicant)
    await apply_verifier_decisions(runtime)

    assert await get_kyc_state(applicant) == ("pending", None)


@pytest.mark.parametrize(
    ("legal_name", "expected"),
    [
        ("Maya Rossi", ("verified", None)),
        ("Maya Rejected", ("rejected", REJECTION_REASON)),
        ("Maya Pending", ("pending", None)),
    ],
)
async def test_verifier_decision_reaches_the_profile(applicant, client, legal_name, expected):
    await submit_identity_check(applicant, legalName=legal_name)
    await finish_review(client)

    assert await get_kyc_state(applicant) == expected


async def test_concurrent_workers_apply_one_decision(applicant, runtime, clock):
    await submit_identity_check(applicant)
    clock.advance_time(REVIEW_DURATION)

    await asyncio.gather(*(apply_verifier_decisions(runtime) for _ in range(4)))

    assert await get_kyc_state(applicant) == ("verified", None)


async def test_dev_route_decides_at_once(applicant, client):
    await submit_identity_check(applicant)

    await client.post(
        "/dev/identity-decisions", json={"phone": applicant.phone, "rejectionReason": "Expired"}
    )

    assert await get_kyc_state(applicant) == ("rejected", "Expired")


async def test_resubmission_after_rejection_clears_the_reason(applicant, client):
    await submit_identity_check(applicant, legalName="Maya Rejected")
    await finish_review(client)

    await submit_identity_check(applicant)

    assert await get_kyc_state(applicant) == ("pending", None)


async def test_applicant_reads_their_latest_check(applicant, client):
    await submit_identity_check(applicant, legalName="Maya Rejected")
    await finish_review(client)
    latest_check = await submit_identity_check(applicant)

    assert read_json(await applicant.get("/me/identity-check")) == latest_check


async def test_user_without_a_check_reads_none(applicant, unrelated_user):
    await submit_identity_check(applicant)

    assert read_error(await unrelated_user.get("/me/identity-check")) == (404, "not_found")


async def test_concurrent_submissions_create_one_check(applicant):
    responses = await asyncio.gather(*(post_identity_check(applicant) for _ in range(3)))

    errors = [read_error(response) for response in responses if response.is_error]
    assert errors == [(409, "identity_check_pending")] * 2


async def test_verified_user_cannot_submit(sender):
    assert read_error(await post_identity_check(sender)) == (409, "identity_already_verified")


async def test_submission_requires_sign_in(client):
    assert read_error(await post_identity_check(client)) == (401, "unauthorized")


@pytest.mark.parametrize(
    ("date_of_birth", "today", "expected"),
    [
        ("2009-03-10", "2027-03-10", (200, None)),
        ("2009-03-11", "2027-03-10", (422, "underage_applicant")),
        ("2012-02-29", "2030-02-28", (422, "underage_applicant")),
        ("2012-02-29", "2030-03-01", (200, None)),
    ],
)
async def test_applicant_must_be_eighteen(applicant, clock, date_of_birth, today, expected):
    clock.set_time(datetime.fromisoformat(today).replace(tzinfo=UTC))

    assert read_error(await post_identity_check(applicant, dateOfBirth=date_of_birth)) == expected


@pytest.mark.parametrize(
    "fields",
    [
        {"legalName": " "},
        {"legalName": "M" * 121},
        {"address": "\x00"},
        {"dateOfBirth": "04/12/1990"},
        {"dateOfBirth": "0990-04-12"},
    ],
)
async def test_invalid_field_is_named(applicant, fields):
    response = await post_identity_check(applicant, **fields)

    assert read_error(response) == (422, "invalid_request")
    assert next(iter(fields)) in response.json()["message"]


async def test_address_lines_are_joined(applicant):
    check = await submit_identity_check(applicant, address="12 Example St,\r\n\r\n Apt 4\nNaples ")

    assert check["address"] == "12 Example St, Apt 4, Naples"


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
async def test_photo_format_is_accepted(applicant, image_format):
    check = await submit_identity_check(applicant, build_photo(image_format))

    assert check["status"] == "pending"


async def test_photo_may_exceed_the_json_body_limit(applicant):
    check = await submit_identity_check(applicant, build_photo() + bytes(5_000_000))

    assert check["status"] == "pending"


@pytest.mark.parametrize(
    "photo",
    [b"", b"<svg></svg>", build_photo()[:-1000], build_photo("TIFF")],
    ids=["empty", "text", "truncated", "tiff"],
)
async def test_unreadable_photo_is_refused(applicant, photo):
    response = await post_identity_check(applicant, photo)

    assert read_error(response) == (422, "invalid_document_photo")
    assert await get_kyc_state(applicant) == ("none", None)


async def test_photo_with_too_many_pixels_is_refused(applicant):
    response = await post_identity_check(applicant, build_photo(size=(8_000, 7_501)))

    assert read_error(response) == (413, "payload_too_large")


async def test_photo_with_too_many_bytes_is_refused(applicant):
    response = await post_identity_check(applicant, bytes(27_000_000))

    assert read_error(response) == (413, "payload_too_large")


async def test_verifier_outage_leaves_no_pending_check(applicant, providers):
    providers.identity_verifier.submit_application = AsyncMock(
        side_effect=ProviderUnavailableError("timeout")
    )

    assert read_error(await post_identity_check(applicant)) == (503, "provider_unavailable")
    assert await get_kyc_state(applicant) == ("none", None)


async def test_account_deleted_during_submission_stores_no_check(applicant, providers, runtime):
    async def delete_account(_application):
        await applicant.delete("/me")

    providers.identity_verifier.submit_application = delete_account

    assert read_error(await post_identity_check(applicant)) == (401, "unauthorized")
    assert "No identity check" in (await run_command(runtime, "identity", "list")).output


async def test_submissions_are_limited_per_hour(applicant, clock):
    for _ in range(10):
        await post_identity_check(applicant, b"not an image")

    assert read_error(await post_identity_check(applicant)) == (429, "rate_limited")
    clock.advance_time(timedelta(hours=1))
    assert (await post_identity_check(applicant)).is_success


async def test_photo_with_corrupt_metadata_is_refused(applicant):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.Base.Make] = "Example"
    # Renumbers the text tag Make (0x010F) as ImageWidth (0x0100), which must be an integer.
    corrupt_exif = exif.tobytes().replace(b"\x01\x0f", b"\x01\x00")

    response = await post_identity_check(applicant, build_photo(exif=corrupt_exif))

    assert read_error(response) == (422, "invalid_document_photo")
