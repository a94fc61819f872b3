import asyncio

import pytest

from tests.support.clients import read_error, read_json
from tests.support.drop_actions import post_cancel
from tests.support.drops import create_draft, create_sent_drop, post_send
from tests.support.media import (
    build_gif,
    build_media_pages,
    build_upload,
    create_upload,
    get_upload_status,
    put_chunk,
    upload_media,
)

CONTENT = build_gif()
DONE_STATUS = {"offset": len(CONTENT), "uploadState": "done"}
MAX_VIDEO_BYTES = 250_000_000


@pytest.fixture
async def upload(sender):
    return await create_upload(sender, "gif", len(CONTENT))


async def test_new_upload_starts_at_offset_zero(sender):
    status = await get_upload_status(sender, build_upload("photo", 100))

    assert status == {"offset": 0, "uploadState": "uploading"}


async def test_chunks_are_joined_in_order(sender, upload):
    await put_chunk(sender, upload, CONTENT[:100], end=100)
    response = await put_chunk(sender, upload, CONTENT[100:], start=100)

    assert read_json(response) == DONE_STATUS
    assert (await sender.get(f"/media/{upload['id']}")).content == CONTENT


async def test_repeated_post_returns_stored_offset(sender, upload):
    await put_chunk(sender, upload, CONTENT[:100], end=100)

    assert await get_upload_status(sender, upload) == {"offset": 100, "uploadState": "uploading"}


async def test_repeated_post_with_other_size_is_a_conflict(sender, upload):
    response = await sender.post("/media", json=upload | {"bytes": 5})

    assert read_error(response) == (409, "conflict")


@pytest.mark.parametrize("start", [0, 99, 101])
async def test_wrong_start_returns_stored_offset(sender, upload, start):
    await put_chunk(sender, upload, CONTENT[:100], end=100)

    response = await put_chunk(sender, upload, CONTENT[start:], start=start)

    assert read_error(response) == (409, "upload_offset_mismatch")
    assert response.json()["details"] == {"offset": 100}


async def test_finished_upload_cannot_be_overwritten(sender, upload):
    await put_chunk(sender, upload, CONTENT)

    response = await put_chunk(sender, upload, bytes(len(CONTENT)))

    assert read_json(response) == DONE_STATUS
    assert (await sender.get(f"/media/{upload['id']}")).content == CONTENT


@pytest.mark.parametrize(
    "header", ["", "0-9/{total}", "bytes 9-0/{total}", "bytes 0-{total}/{total}", "bytes 0-9/10"]
)
async def test_invalid_content_range_is_rejected(sender, upload, header):
    headers = {"Content-Range": header.format(total=len(CONTENT))}

    response = await sender.put(f"/media/{upload['id']}", content=CONTENT[:10], headers=headers)

    assert read_error(response) == (422, "invalid_request")


@pytest.mark.parametrize("has_content_length", [True, False])
async def test_body_longer_than_range_is_not_stored(sender, upload, has_content_length):
    async def stream_content():
        yield CONTENT

    body = CONTENT if has_content_length else stream_content()
    response = await put_chunk(sender, upload, body, end=100)

    assert read_error(response) == (413, "payload_too_large")
    assert (await get_upload_status(sender, upload))["offset"] == 0


async def test_other_user_cannot_query_upload(unrelated_user, upload):
    assert read_error(await unrelated_user.post("/media", json=upload)) == (404, "not_found")


async def test_other_user_cannot_write_to_upload(unrelated_user, upload):
    assert read_error(await put_chunk(unrelated_user, upload, CONTENT)) == (404, "not_found")


async def test_draft_with_unfinished_upload_cannot_be_sent(sender, upload):
    draft = await create_draft(sender, pages=build_media_pages(upload["id"], "gif"))

    assert read_error(await post_send(sender, draft)) == (409, "media_not_ready")


async def test_chunk_may_exceed_json_body_limit(sender):
    upload = await create_upload(sender, "video", 4_000_000)

    response = await put_chunk(sender, upload, bytes(3_000_000), end=3_000_000)

    assert read_json(response)["offset"] == 3_000_000


@pytest.mark.parametrize(
    ("kind", "max_megabytes"),
    [("photo", 25), ("drawing", 25), ("gif", 20), ("audio", 20), ("video", 250)],
)
async def test_size_above_limit_is_rejected_before_upload(sender, kind, max_megabytes):
    max_bytes = max_megabytes * 1_000_000

    response = await sender.post("/media", json=build_upload(kind, max_bytes + 1))

    assert read_error(response) == (413, "media_too_large")
    assert response.json()["details"] == {"maxBytes": max_bytes}


async def test_concurrent_uploads_cannot_exceed_quota(sender):
    responses = await asyncio.gather(
        *(sender.post("/media", json=build_upload("video", MAX_VIDEO_BYTES)) for _ in range(10))
    )

    errors = [read_error(response) for response in responses if response.is_error]
    assert errors == [(413, "media_quota_exceeded")] * 2


async def create_drop_cancelled_before_delivery(sender, **fields):
    drop = await create_sent_drop(sender, deliverAt="2027-04-01T09:00:00Z", **fields)
    await post_cancel(sender, drop)


@pytest.mark.parametrize(
    ("create_drop", "expected_status"),
    [(create_draft, 413), (create_sent_drop, 200), (create_drop_cancelled_before_delivery, 200)],
)
async def test_quota_counts_media_until_it_is_sent(sender, create_drop, expected_status):
    await create_drop(sender, pages=build_media_pages(await upload_media(sender)))
    for _ in range(7):
        await create_upload(sender, "video", MAX_VIDEO_BYTES)

    response = await sender.post("/media", json=build_upload("video", MAX_VIDEO_BYTES))

    assert response.status_code == expected_status
