import asyncio
import hashlib
import json
from dataclasses import replace
from datetime import timedelta
from unittest.mock import AsyncMock

import jwt
import pytest
from cryptography.hazmat.primitives.asymmetric import ec
from jwt.algorithms import ECAlgorithm

from pinpost.errors import UnauthorizedError
from tests.support.clients import read_error

KEY_PATH = "/webhook_verification_key/get"
PRIVATE_KEY = ec.generate_private_key(ec.SECP256R1())
BODY = b'{"webhook_type": "TRANSFER", "webhook_code": "TRANSFER_EVENTS_UPDATE"}'


def add_verification_key(plaid, expired_at=None):
    key = ECAlgorithm.to_jwk(PRIVATE_KEY.public_key(), as_dict=True)
    plaid.add_response(
        KEY_PATH, key=key | {"alg": "ES256", "kid": "key-1", "expired_at": expired_at}
    )


def sign_body(clock, body=BODY, key=PRIVATE_KEY):
    claims = {"iat": clock.get_time(), "request_body_sha256": hashlib.sha256(body).hexdigest()}
    token = jwt.encode(claims, jwt.Key.load(key, "ES256"), "ES256", headers={"kid": "key-1"})
    return {"plaid-verification": token}


async def test_signed_webhook_starts_an_event_sync(plaid, payments, runtime, client, clock):
    runtime.providers = replace(runtime.providers, payments=payments)
    add_verification_key(plaid)
    plaid.add_response("/transfer/event/sync", transfer_events=[], has_more=False)

    response = await client.post("/webhooks/payments", content=BODY, headers=sign_body(clock))

    assert response.status_code == 200
    assert plaid.list_request_bodies("/transfer/event/sync") == [{"after_id": 0, "count": 500}]


@pytest.mark.parametrize("path", ["/webhooks/payments", "/webhooks/bank-links"])
async def test_unsigned_webhook_is_refused(payments, bank_linker, runtime, client, path):
    runtime.providers = replace(runtime.providers, payments=payments, bank_linker=bank_linker)

    assert read_error(await client.post(path, content=BODY)) == (401, "unauthorized")


async def test_changed_body_is_refused(plaid, payments, clock):
    add_verification_key(plaid)

    with pytest.raises(UnauthorizedError, match="request_body_sha256"):
        await payments.verify_webhook(BODY + b" ", sign_body(clock))


async def test_signature_of_another_key_is_refused(plaid, payments, clock):
    add_verification_key(plaid)
    headers = sign_body(clock, key=ec.generate_private_key(ec.SECP256R1()))

    with pytest.raises(UnauthorizedError, match="signed by Plaid"):
        await payments.verify_webhook(BODY, headers)


async def test_other_algorithm_is_refused(payments):
    token = jwt.encode({}, jwt.Key.load(b"k" * 32, "HS256"), "HS256", headers={"kid": "key-1"})

    with pytest.raises(UnauthorizedError, match="alg=ES256"):
        await payments.verify_webhook(BODY, {"plaid-verification": token})


async def test_token_older_than_five_minutes_is_refused(plaid, payments, clock):
    add_verification_key(plaid)
    headers = sign_body(clock)
    clock.advance_time(timedelta(seconds=301))

    with pytest.raises(UnauthorizedError, match="older than"):
        await payments.verify_webhook(BODY, headers)


async def test_expired_key_is_refused(plaid, payments, clock):
    add_verification_key(plaid, expired_at=1_700_000_000)

    with pytest.raises(UnauthorizedError, match="expired key"):
        await payments.verify_webhook(BODY, sign_body(clock))


async def test_unknown_key_is_refused(plaid, payments, clock):
    plaid.add_error(KEY_PATH, 400, "INVALID_INPUT", "INVALID_WEBHOOK_VERIFICATION_KEY_ID")

    with pytest.raises(UnauthorizedError, match="signed by Plaid"):
        await payments.verify_webhook(BODY, sign_body(clock))


async def test_key_is_cached(plaid, payments, clock):
    add_verification_key(plaid)

    for _ in range(2):
        await payments.verify_webhook(BODY, sign_body(clock))

    assert plaid.list_request_bodies(KEY_PATH) == [{"key_id": "key-1"}]


@pytest.mark.parametrize(
    ("webhook_code", "expected_item_id"),
    [
        ("USER_PERMISSION_REVOKED", "item-1"),
        ("USER_ACCOUNT_REVOKED", "item-1"),
        ("WEBHOOK_UPDATE_ACKNOWLEDGED", None),
    ],
)
async def test_only_a_revocation_names_an_item(
    plaid, bank_linker, clock, webhook_code, expected_item_id
):
    add_verification_key(plaid)
    body = json.dumps({"webhook_code": webhook_code, "item_id": "item-1"}).encode()

    assert await bank_linker.read_revoked_item_id(body, sign_body(clock, body)) == expected_item_id


async def test_keys_are_fetched_one_at_a_time(plaid_client, payments, clock):
    async def stall_call(*_arguments):
        await asyncio.Event().wait()

    plaid_client.call_api = AsyncMock(side_effect=stall_call)
    verifications = [payments.verify_webhook(BODY, sign_body(clock)) for _ in range(3)]

    with pytest.raises(TimeoutError):
        await asyncio.wait_for(asyncio.gather(*verifications), 0.05)

    assert plaid_client.call_api.call_count == 1
