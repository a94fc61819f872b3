"""Each field of each route's valid request is replaced in turn with an invalid value."""

import base64
import json
import math
import re
from urllib.parse import quote
from uuid import UUID

import pytest

from pinpost.middleware import MAX_BODY_BYTES
from tests.support.clients import read_error
from tests.support.large_body import CHUNK, LargeBody
from tests.system.route_cases import ROUTE_CASES

INVALID_JSON_VALUES = {
    "nul": "\x00",
    "unpaired_surrogate": "\ud800",
    "huge_number": 10**400,
    "nan": math.nan,
    "deep_nesting": json.loads("[" * 300 + "]" * 300),
}
INVALID_PARAMETER_VALUES = ["a\x00", "9" * 5000, "9" * 19, "nan"]
BODY_CONTENT_TYPES = {"json": "application/json", "data": "application/x-www-form-urlencoded"}
FORGED_SORT_KEYS = [
    ["2027-03-10T15:30:00", str(UUID(int=0))],
    ["0001-01-01T00:00:00+23:59", str(UUID(int=0))],
    ["9999-12-31T23:59:59-23:59", str(UUID(int=0))],
    [1e300, str(UUID(int=0))],
    ["2027-03-10T15:30:00Z", "\x00"],
    INVALID_JSON_VALUES["deep_nesting"],
]
FORGED_CURSORS = [
    "é",
    *(base64.urlsafe_b64encode(json.dumps(key).encode()).decode() for key in FORGED_SORT_KEYS),
]

JSON_CASES = [case for case in ROUTE_CASES if case.options.get("json")]
# It ignores invalid text, so that one bad entry does not fail a batch.
[IMPORT_CASE] = [case for case in JSON_CASES if case.path.startswith("/contacts/imports")]


def generate_variants(value, replacement):
    """Yield a copy of `value` for each of its leaves, with that leaf replaced."""
    match value:
        case dict():
            for key, item in value.items():
                for variant in generate_variants(item, replacement):
                    yield value | {key: variant}
        case list():
            for index, item in enumerate(value):
                for variant in generate_variants(item, replacement):
                    yield [*value[:index], variant, *value[index + 1 :]]
        case _:
            yield replacement


async def send_json_variants(client, request, replacement):
    """Encode the bodies here, because httpx refuses NaN and unpaired surrogates."""
    bodies = generate_variants(request.pop("json"), replacement)
    request["headers"]["Content-Type"] = "application/json"
    return [await client.request(**request, content=json.dumps(body)) for body in bodies]


@pytest.mark.parametrize("kind", INVALID_JSON_VALUES)
@pytest.mark.parametrize("case", [case for case in JSON_CASES if case is not IMPORT_CASE], ids=str)
async def test_invalid_json_field_is_refused(client, settings, sample, case, kind):
    request = case.build_request(settings, sample)

    for response in await send_json_variants(client, request, INVALID_JSON_VALUES[kind]):
        assert read_error(response) == (422, "invalid_request"), response.request.content


@pytest.mark.parametrize("kind", INVALID_JSON_VALUES)
async def test_invalid_import_field_causes_no_server_error(client, settings, sample, kind):
    request = IMPORT_CASE.build_request(settings, sample)

    responses = await send_json_variants(client, request, INVALID_JSON_VALUES[kind])

    assert {response.status_code for response in responses} <= {200, 422}


@pytest.mark.parametrize("case", [case for case in ROUTE_CASES if "{" in case.path], ids=str)
async def test_invalid_path_parameter_causes_no_server_error(client, settings, sample, case):
    for name in re.findall(r"\{(\w+)\}", case.path):
        for value in INVALID_PARAMETER_VALUES:
            request = case.build_request(settings, sample)
            request["url"] = case.path.format_map(sample | {name: quote(value)})

            response = await client.request(**request)

            assert not response.is_server_error, request


@pytest.mark.parametrize(
    ("case", "location"),
    [
        (case, location)
        for case in ROUTE_CASES
        for location in ("params", "data", "headers")
        if location in case.options
    ],
    ids=str,
)
async def test_invalid_parameter_causes_no_server_error(client, settings, sample, case, location):
    request = case.build_request(settings, sample)
    for value in INVALID_PARAMETER_VALUES:
        for variant in generate_variants(request[location], value):
            response = await client.request(**request | {location: variant})

            assert not response.is_server_error, variant


@pytest.mark.parametrize(
    "case", [case for case in ROUTE_CASES if "cursor" in case.options.get("params", {})], ids=str
)
async def test_forged_cursor_is_refused(client, settings, sample, case):
    request = case.build_request(settings, sample)
    for cursor in FORGED_CURSORS:
        request["params"]["cursor"] = cursor

        assert (await client.request(**request)).is_client_error, cursor


@pytest.mark.parametrize(
    ("case", "content_type"),
    [
        (case, content_type)
        for case in ROUTE_CASES
        for location, content_type in BODY_CONTENT_TYPES.items()
        if location in case.options and "files" not in case.options
    ],
    ids=str,
)
async def test_chunked_body_is_read_only_to_the_limit(client, settings, sample, case, content_type):
    request = case.build_request(settings, sample)
    headers = request["headers"] | {"Content-Type": content_type}
    body = LargeBody()

    response = await client.request(case.method, request["url"], headers=headers, content=body)

    assert read_error(response) == (413, "payload_too_large")
    assert body.read_byte_count == MAX_BODY_BYTES + len(CHUNK)
