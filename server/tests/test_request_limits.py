import json

import pytest

from pinpost.middleware import MAX_BODY_BYTES
from tests.support.clients import read_error
from tests.support.large_body import CHUNK, LargeBody

JSON_HEADERS = {"Content-Type": "application/json"}


@pytest.mark.parametrize(("size", "expected"), [(MAX_BODY_BYTES, 204), (MAX_BODY_BYTES + 1, 413)])
async def test_body_limit_is_inclusive(client, size, expected):
    body = json.dumps({"phone": "+12025550142"}).ljust(size)

    response = await client.post("/auth/code", content=body, headers=JSON_HEADERS)

    assert response.status_code == expected


async def test_body_with_excessive_content_length_is_not_read(client):
    body = LargeBody()
    headers = JSON_HEADERS | {"Content-Length": str(body.size_bytes)}

    response = await client.post("/auth/code", content=body, headers=headers)

    assert read_error(response) == (413, "payload_too_large")
    assert body.read_byte_count == 0


async def test_chunked_body_is_read_only_to_the_limit(client):
    body = LargeBody()

    response = await client.post("/auth/code", content=body, headers=JSON_HEADERS)

    assert read_error(response) == (413, "payload_too_large")
    assert body.read_byte_count == MAX_BODY_BYTES + len(CHUNK)


@pytest.mark.parametrize("depth", [300, 800, 100_000])
@pytest.mark.parametrize(("opener", "closer"), [("[", "]"), ('{"a":', "}")])
async def test_deeply_nested_json_is_refused(client, depth, opener, closer):
    body = '{"phone":' + opener * depth + "1" + closer * depth + "}"

    response = await client.post("/auth/code", content=body, headers=JSON_HEADERS)

    assert response.is_client_error
    assert response.json()["code"] == "invalid_request"
