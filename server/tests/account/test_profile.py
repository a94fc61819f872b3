import pytest

from tests.support.clients import read_error, read_json


async def test_profile_describes_the_signed_in_user(sender):
    profile = read_json(await sender.get("/me"))

    assert (profile["phone"], profile["displayName"]) == (sender.phone, "Sam Rivera")


async def test_display_name_is_stored_normalized(sender):
    await sender.patch("/me", json={"displayName": " Zoë\n Park "})

    assert read_json(await sender.get("/me"))["displayName"] == "Zoë Park"


@pytest.mark.parametrize("name", ["", " \u200b", "x" * 61])
async def test_invalid_display_name_is_refused(sender, name):
    response = await sender.patch("/me", json={"displayName": name})

    assert read_error(response) == (422, "invalid_request")


async def test_verified_fields_cannot_be_patched(recipient):
    profile = read_json(await recipient.get("/me"))

    await recipient.patch("/me", json={"email": "a@example.com", "kycStatus": "verified"})

    assert read_json(await recipient.get("/me")) == profile


async def test_app_config_is_public_and_has_only_the_links(client, settings):
    settings.terms_url = "https://example.com/terms"
    settings.privacy_url = "https://example.com/privacy"
    settings.help_url = None
    settings.support_email = "help@example.com"

    assert read_json(await client.get("/config")) == {
        "termsUrl": "https://example.com/terms",
        "privacyUrl": "https://example.com/privacy",
        "helpUrl": None,
        "supportEmail": "help@example.com",
    }
