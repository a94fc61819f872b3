"""The retries of a client on an unreliable network."""

import asyncio
import random
from contextlib import suppress

import httpx

RETRY_DELAY_SECONDS = 0.25
RETRY_TIMEOUT_SECONDS = 180
MAX_DISCONNECT_DELAY_SECONDS = 0.5


class RetryingTransport(httpx.AsyncHTTPTransport):
    """Repeats a request after a network error or a 503."""

    retry_count = 0
    # While it is set, the response to each request's first attempt never reaches the caller.
    loses_responses = False

    async def handle_async_request(self, request: httpx.Request) -> httpx.Response:
        if self.loses_responses:
            # The disconnect precedes or follows the commit, so some retries overlap the attempt.
            with suppress(TimeoutError, httpx.TransportError):
                delay_seconds = random.uniform(0, MAX_DISCONNECT_DELAY_SECONDS)
                await asyncio.wait_for(self._send_once(request), delay_seconds)
            self.retry_count += 1
        async with asyncio.timeout(RETRY_TIMEOUT_SECONDS):
            while True:
                with suppress(httpx.TransportError):
                    response = await self._send_once(request)
                    if response.status_code != httpx.codes.SERVICE_UNAVAILABLE:
                        return response
                self.retry_count += 1
                await asyncio.sleep(RETRY_DELAY_SECONDS)

    async def _send_once(self, request: httpx.Request) -> httpx.Response:
        response = await super().handle_async_request(request)
        await response.aread()
        return response
