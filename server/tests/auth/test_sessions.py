from datetime import timedelta

from tests.support.clients import read_error


async def test_sign_out_revokes_token(sender):
    await sender.delete("/auth/session")

    assert read_error(await sender.get("/me")) == (401, "unauthorized")


async def test_token_expires_with_its_session(sender, settings, clock):
    clock.advance_time(timedelta(days=settings.session_lifetime_days))

    assert read_error(await sender.get("/me")) == (401, "unauthorized")


async def test_malformed_token_is_unauthorized(client):
    response = await client.get("/me", headers={"Authorization": "Bearer a.b.c"})

    assert read_error(response) == (401, "unauthorized")
