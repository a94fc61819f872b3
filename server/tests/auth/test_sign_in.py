import asyncio
from datetime import timedelta

import httpx
import pytest

from tests.support.auth import build_wrong_code, post_code, request_code
from tests.support.clients import BASE_URL, read_error, read_json

PHONE = "+12025550142"


@pytest.fixture
async def code(client, providers):
    return await request_code(client, providers, PHONE)


async def post_wrong_codes(client, code, count):
    requests = [post_code(client, PHONE, build_wrong_code(code)) for _ in range(count)]
    return await asyncio.gather(*requests)


async def test_correct_code_returns_token_for_that_phone(client, code):
    token = read_json(await post_code(client, PHONE, code))["token"]

    response = await client.get("/me", headers={"Authorization": f"Bearer {token}"})

    assert read_json(response)["phone"] == PHONE


async def test_first_sign_in_is_new_user(client, code):
    assert read_json(await post_code(client, PHONE, code))["isNewUser"] is True


async def test_user_with_display_name_is_not_new(client, create_user, code):
    await create_user(phone=PHONE)

    assert read_json(await post_code(client, PHONE, code))["isNewUser"] is False


@pytest.mark.parametrize(
    "typed_phone",
    ["+1 202.555.0142", "+1 (202) 555-0142", "\u202a+1\u00a0202\u2011555\u20110142\u202c"],
)
async def test_phone_spellings_are_one_number(client, code, typed_phone):
    assert (await post_code(client, typed_phone, code)).status_code == 200


async def test_code_keeps_leading_zero(client, providers, monkeypatch):
    monkeypatch.setattr("secrets.randbelow", lambda _: 12345)
    await request_code(client, providers, PHONE)

    assert (await post_code(client, PHONE, "012345")).status_code == 200


async def test_wrong_code_is_rejected(client, code):
    response = await post_code(client, PHONE, build_wrong_code(code))

    assert response.json() == {"code": "code_incorrect", "message": "Code incorrect"}


async def test_code_is_single_use(client, code):
    await post_code(client, PHONE, code)

    assert read_error(await post_code(client, PHONE, code)) == (422, "code_incorrect")


async def test_code_expires_after_ten_minutes(client, clock, code):
    clock.advance_time(timedelta(minutes=10))

    assert read_error(await post_code(client, PHONE, code)) == (422, "code_expired")


async def test_five_concurrent_failures_lock_out_the_correct_code(client, code):
    await post_wrong_codes(client, code, 5)

    response = await post_code(client, PHONE, code)

    assert read_error(response) == (429, "code_locked")
    assert response.json()["details"] == {"retryAfterSeconds": 600}


async def test_lockout_ends_after_ten_minutes(client, providers, clock, code):
    await post_wrong_codes(client, code, 5)
    clock.advance_time(timedelta(minutes=10))

    new_code = await request_code(client, providers, PHONE)

    assert (await post_code(client, PHONE, new_code)).status_code == 200


async def test_resend_keeps_failure_count(client, providers, clock, code):
    await post_wrong_codes(client, code, 4)
    clock.advance_time(timedelta(seconds=30))
    new_code = await request_code(client, providers, PHONE)

    [response] = await post_wrong_codes(client, new_code, 1)

    assert read_error(response) == (429, "code_locked")


async def test_second_request_within_thirty_seconds_is_rate_limited(client, code):
    response = await client.post("/auth/code", json={"phone": PHONE})

    assert read_error(response) == (429, "rate_limited")


async def test_sixth_request_in_an_hour_is_rate_limited(client, providers, clock):
    for _ in range(5):
        await request_code(client, providers, PHONE)
        clock.advance_time(timedelta(minutes=1))

    response = await client.post("/auth/code", json={"phone": PHONE})

    assert response.json()["details"] == {"retryAfterSeconds": 55 * 60}


async def test_requests_are_limited_per_client_address(client, settings, code):
    settings.code_requests_per_client_per_hour = 1

    response = await client.post("/auth/code", json={"phone": "+12025550143"})

    assert read_error(response) == (429, "rate_limited")


@pytest.mark.parametrize(
    ("client_addresses", "expected_status"),
    [
        (["2001:db8:0:1::1", "2001:db8:0:1::2"], 429),
        (["2001:db8:0:1::1", "2001:db8:0:2::1"], 204),
        (["::ffff:192.0.2.1", "::ffff:192.0.2.2"], 204),
    ],
)
async def test_ipv6_network_counts_as_one_client(app, settings, client_addresses, expected_status):
    settings.code_requests_per_client_per_hour = 1

    for client_address, phone in zip(client_addresses, [PHONE, "+12025550143"], strict=True):
        transport = httpx.ASGITransport(app, client=(client_address, 0))
        client = httpx.AsyncClient(transport=transport, base_url=BASE_URL)
        response = await client.post("/auth/code", json={"phone": phone})

    assert response.status_code == expected_status
