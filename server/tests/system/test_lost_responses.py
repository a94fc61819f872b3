"""A client that loses a response after the commit sends the same request again."""

import asyncio

import pytest

from tests.support.database_snapshot import read_all_rows
from tests.system.route_case import ALLOWED, read_outcome
from tests.system.route_cases import ROUTE_CASES

pytestmark = pytest.mark.usefixtures("clean_audit")

# A repeat of one of these is refused, or starts a new session. None moves money.
SINGLE_USE_PATHS = {
    "/auth/code",
    "/auth/verify",
    "/drops/{sent_id}/resend",
    "/me/email/code",
    "/me/email/verify",
    "/me/identity-check",
    "/media/{upload_id}",
    "/venue/sign-in",
    "/venue/sign-out",
    "/wallet/bank-link-sessions",
}
IDEMPOTENT_CASES = [
    case
    for case in ROUTE_CASES
    if case.method in ("POST", "PUT", "PATCH") and case.path not in SINGLE_USE_PATHS
]


@pytest.mark.parametrize("case", IDEMPOTENT_CASES, ids=str)
async def test_repeated_request_has_no_further_effect(runtime, client, sample, case):
    request = case.build_request(runtime.settings, sample)
    await client.request(**request)
    expected_rows = await read_all_rows(runtime)

    response = await client.request(**request)

    assert read_outcome(response) == ALLOWED
    assert await read_all_rows(runtime) == expected_rows


@pytest.mark.parametrize("case", IDEMPOTENT_CASES, ids=str)
async def test_retry_that_overlaps_its_request_succeeds(settings, client, sample, case):
    request = case.build_request(settings, sample)

    responses = await asyncio.gather(client.request(**request), client.request(**request))

    assert [read_outcome(response) for response in responses] == [ALLOWED, ALLOWED]
