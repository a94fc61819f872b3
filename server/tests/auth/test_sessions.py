from datetime import timedelta

from tests.support.auth import post_code, request_code
from tests.support.clients import read_error, read_json


async def test_sign_out_revokes_token(sender):
    await sender.delete("/auth/session")

    assert read_error(await sender.get("/me")) == (401, "unauthorized")


async def test_token_expires_with_its_session(sender, settings, clock):
    clock.advance_time(timedelta(days=settings.session_lifetime_days))

    assert read_error(await sender.get("/me")) == (401, "unauthorized")


async def test_malformed_token_is_unauthorized(client):
    response = await client.get("/me", headers={"Authorization": "Bearer a.b.c"})

    assert read_error(response) == (401, "unauthorized")


async def test_signing_out_of_all_devices_revokes_other_tokens(client, providers, sender):
    code = await request_code(client, providers, sender.phone)
    other_token = read_json(await post_code(client, sender.phone, code))["token"]

    await sender.delete("/auth/sessions")

    response = await client.get("/me", headers={"Authorization": f"Bearer {other_token}"})
    assert read_error(response) == (401, "unauthorized")


async def test_signing_out_of_all_devices_leaves_other_users_signed_in(sender, unrelated_user):
    await sender.delete("/auth/sessions")

    assert (await unrelated_user.get("/me")).status_code == 200
