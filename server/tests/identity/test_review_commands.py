import json
from dataclasses import replace
from datetime import timedelta
from uuid import uuid4

import psycopg
import pytest
from PIL import ExifTags, Image

from pinpost.identity.review import apply_verifier_decisions
from pinpost.providers.identity_verifier import ManualIdentityVerifier
from pinpost.realtime.events import EVENT_CHANNEL
from tests.support.cli import run_command
from tests.support.identity import build_photo, get_kyc_state, submit_identity_check


@pytest.fixture(autouse=True)
def use_manual_verifier(runtime):
    runtime.providers = replace(runtime.providers, identity_verifier=ManualIdentityVerifier())


@pytest.fixture
async def check_id(applicant):
    return (await submit_identity_check(applicant))["id"]


async def test_check_waits_for_support_staff(runtime, clock, check_id):
    clock.advance_time(timedelta(days=30))
    await apply_verifier_decisions(runtime)

    assert check_id in (await run_command(runtime, "identity", "list")).output


async def test_list_omits_decided_checks(runtime, check_id):
    await run_command(runtime, "identity", "approve", check_id)

    result = await run_command(runtime, "identity", "list")

    assert result.output == "No identity check has status pending.\n"


async def test_approve_verifies_the_applicant(runtime, applicant, check_id):
    await run_command(runtime, "identity", "approve", check_id)

    assert await get_kyc_state(applicant) == ("verified", None)


async def test_reject_gives_the_applicant_the_reason(runtime, applicant, check_id):
    await run_command(runtime, "identity", "reject", check_id, "--reason", "The ID has expired.")

    assert await get_kyc_state(applicant) == ("rejected", "The ID has expired.")


async def test_reject_requires_a_reason(runtime, applicant, check_id):
    result = await run_command(runtime, "identity", "reject", check_id, "--reason", " ")

    assert result.exit_code == 2
    assert await get_kyc_state(applicant) == ("pending", None)


async def test_decision_is_final(runtime, applicant, check_id):
    await run_command(runtime, "identity", "approve", check_id)

    result = await run_command(runtime, "identity", "reject", check_id, "--reason", "Expired")

    assert "is already verified" in result.output
    assert await get_kyc_state(applicant) == ("verified", None)


async def test_decision_is_in_the_audit_log(runtime, check_id):
    await run_command(runtime, "identity", "approve", check_id)

    result = await run_command(runtime, "audit-log", "list", "--search", check_id)

    assert "approve_identity" in result.output


async def test_decision_publishes_a_profile_event(runtime, settings, applicant, check_id):
    with psycopg.connect(settings.database_url, autocommit=True) as connection:
        connection.execute(f"LISTEN {EVENT_CHANNEL}")
        await run_command(runtime, "identity", "approve", check_id)
        notification, *_ = connection.notifies(timeout=5, stop_after=1)

    event = json.loads(notification.payload)
    assert (event["userId"], event["type"]) == (str(applicant.user_id), "profile_changed")


async def test_decision_deletes_the_photo(runtime, check_id, tmp_path):
    photo_path = tmp_path / "document.jpg"
    await run_command(runtime, "identity", "approve", check_id)

    result = await run_command(runtime, "identity", "show", check_id, "--save-photo", photo_path)

    assert "deleted" in result.stdout
    assert not photo_path.exists()


async def test_media_route_does_not_serve_the_photo(applicant, check_id):
    assert (await applicant.get(f"/media/{check_id}")).status_code == 404


async def test_saved_photo_is_upright_and_has_no_metadata(runtime, applicant, tmp_path):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.Base.GPSInfo] = {ExifTags.GPS.GPSLatitude: (40.0, 50.0, 59.0)}
    check = await submit_identity_check(applicant, build_photo(size=(640, 400), exif=exif))
    photo_path = tmp_path / "document.jpg"

    await run_command(runtime, "identity", "show", check["id"], "--save-photo", photo_path)

    with Image.open(photo_path) as photo:
        assert (photo.size, dict(photo.getexif())) == ((400, 640), {})


async def test_saving_the_photo_overwrites_no_file(runtime, check_id, tmp_path):
    notes_path = tmp_path / "notes.txt"
    notes_path.write_text("notes")

    result = await run_command(runtime, "identity", "show", check_id, "--save-photo", notes_path)

    assert (result.exit_code, notes_path.read_text()) == (2, "notes")


async def test_show_prints_markup_as_text(runtime, applicant):
    check = await submit_identity_check(applicant, legalName="[red]Maya[/red] \x1b[2J")

    result = await run_command(runtime, "identity", "show", check["id"])

    assert "[red]Maya[/red] [2J" in result.output


async def test_unknown_check_is_reported(runtime):
    result = await run_command(runtime, "identity", "show", uuid4())

    assert result.exit_code == 1
    assert "does not exist" in result.output
