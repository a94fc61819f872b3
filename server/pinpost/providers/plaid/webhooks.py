"""Verification of the Plaid-Verification header."""

import asyncio
import hashlib
import hmac
from collections.abc import Mapping
from datetime import datetime, timedelta

import jwt
from plaid.model.webhook_verification_key_get_request import WebhookVerificationKeyGetRequest

from pinpost.errors import UnauthorizedError
from pinpost.providers.clock import Clock
from pinpost.providers.plaid.client import PlaidClient, PlaidRejectedError
from pinpost.providers.plaid.responses import VerificationKeyResponse

ALGORITHM = "ES256"
MAX_TOKEN_AGE_SECONDS = 300
KEY_CACHE_LIFETIME = timedelta(minutes=10)


class WebhookVerifier:
    def __init__(self, client: PlaidClient, clock: Clock) -> None:
        self._client = client
        self._clock = clock
        self._cached_keys: dict[str, tuple[jwt.PyJWK, datetime]] = {}
        self._fetch_lock = asyncio.Lock()

    async def verify_signature(self, body: bytes, headers: Mapping[str, str]) -> None:
        """Raise UnauthorizedError unless Plaid signed `body` within MAX_TOKEN_AGE_SECONDS."""
        token = headers.get("plaid-verification", "")
        try:
            header = jwt.get_unverified_header(token)
            if header.get("alg") != ALGORITHM or "kid" not in header:
                raise UnauthorizedError(f"Plaid-Verification needs alg={ALGORITHM} and a kid")
            claims = jwt.decode(
                token,
                await self._get_key(header["kid"]),
                algorithms=[ALGORITHM],
                # `iat` is compared with the injected clock below.
                options={"require": ["iat", "request_body_sha256"], "verify_iat": False},
            )
        except (jwt.InvalidTokenError, PlaidRejectedError):
            raise UnauthorizedError("Plaid-Verification is not a token signed by Plaid") from None

        if self._clock.get_time().timestamp() - claims["iat"] > MAX_TOKEN_AGE_SECONDS:
            raise UnauthorizedError(f"Plaid-Verification is older than {MAX_TOKEN_AGE_SECONDS} s")
        if not hmac.compare_digest(claims["request_body_sha256"], hashlib.sha256(body).hexdigest()):
            raise UnauthorizedError("request_body_sha256 does not match the request body")

    async def _get_key(self, key_id: str) -> jwt.PyJWK:
        now = self._clock.get_time()
        if key_id in self._cached_keys:
            key, fetched_at = self._cached_keys[key_id]
            if now - fetched_at < KEY_CACHE_LIFETIME:
                return key

        request = WebhookVerificationKeyGetRequest(key_id=key_id)
        # Anyone can send an unknown `key_id`, so fetches must not occupy the threads of transfers.
        async with self._fetch_lock:
            response = await self._client.call_api(
                "webhook_verification_key_get", request, VerificationKeyResponse
            )
        if response.key["expired_at"] is not None:
            raise UnauthorizedError("Plaid-Verification is signed with an expired key")
        key = jwt.PyJWK(response.key)
        self._cached_keys[key_id] = (key, now)
        return key
