import asyncio
import resource
from contextlib import asynccontextmanager, contextmanager
from random import Random
from unittest.mock import patch

import pytest
from PIL import Image

from tests.support.clients import read_error, read_json
from tests.support.media import (
    build_gif,
    create_upload,
    encode_image,
    get_upload_status,
    put_chunk,
)
from tests.support.servers import run_worker, wait_until

pytestmark = pytest.mark.usefixtures("clean_audit")

CONTENT = build_gif()
HALF_SIZE = len(CONTENT) // 2


@pytest.fixture
async def upload(sender):
    return await create_upload(sender, "gif", len(CONTENT))


@pytest.fixture
async def network_client(settings, providers, sender):
    """The sender's client of a second worker, which has one pooled connection."""
    worker_settings = settings.model_copy(update={"database_pool_size": 1})
    async with (
        run_worker(worker_settings, providers) as worker,
        worker.create_client(sender) as client,
    ):
        yield client


@pytest.fixture(scope="module")
def large_png():
    """A PNG of about 1.5 MB."""
    noise = Image.frombytes("RGB", (700, 700), Random(0).randbytes(700 * 700 * 3))
    return encode_image(noise, "PNG")


async def stream_first_half():
    yield CONTENT[:HALF_SIZE]
    await asyncio.Event().wait()


@asynccontextmanager
async def stall_upload(client, upload):
    """Keep a request open with half of its body stored, and disconnect it on exit."""

    async def is_half_stored():
        return (await get_upload_status(client, upload))["offset"] == HALF_SIZE

    request = asyncio.create_task(put_chunk(client, upload, stream_first_half()))
    try:
        await wait_until(is_half_stored)
        yield
    finally:
        request.cancel()


@contextmanager
def limit_file_size(max_bytes):
    """Make the kernel fail writes beyond `max_bytes`, as it does on a full disk."""
    soft_limit, hard_limit = resource.getrlimit(resource.RLIMIT_FSIZE)
    resource.setrlimit(resource.RLIMIT_FSIZE, (max_bytes, hard_limit))
    try:
        yield
    finally:
        resource.setrlimit(resource.RLIMIT_FSIZE, (soft_limit, hard_limit))


async def test_upload_cut_halfway_resumes_on_another_worker(sender, network_client, upload):
    async def put_second_half():
        return (await put_chunk(sender, upload, CONTENT[HALF_SIZE:], start=HALF_SIZE)).is_success

    async with stall_upload(network_client, upload):
        pass
    await wait_until(put_second_half)

    assert (await sender.get(f"/media/{upload['id']}")).content == CONTENT


async def test_second_writer_is_rejected(sender, network_client, upload):
    async with stall_upload(network_client, upload):
        response = await put_chunk(sender, upload, CONTENT[HALF_SIZE:], start=HALF_SIZE)

    assert read_error(response) == (409, "upload_in_progress")
    assert response.json()["details"] == {"offset": HALF_SIZE}


async def test_streaming_upload_holds_no_pooled_connection(network_client, upload):
    async with stall_upload(network_client, upload):
        assert (await network_client.get("/me")).status_code == 200


async def test_inactive_upload_times_out_and_keeps_its_bytes(sender, upload):
    with patch("pinpost.media.chunks.INACTIVITY_TIMEOUT_SECONDS", 0.2):
        response = await put_chunk(sender, upload, stream_first_half())

    assert read_error(response) == (408, "upload_interrupted")
    assert (await get_upload_status(sender, upload))["offset"] == HALF_SIZE


async def test_upload_resumes_after_full_disk(sender, large_png):
    upload = await create_upload(sender, "photo", len(large_png))

    with limit_file_size(1_000_000):
        full_response = await put_chunk(sender, upload, large_png)
    resumed_response = await put_chunk(sender, upload, large_png[1_000_000:], start=1_000_000)

    assert read_error(full_response) == (503, "storage_full")
    assert read_json(resumed_response)["uploadState"] == "done"


async def test_conversion_is_repeated_after_full_disk(sender, large_png):
    upload = await create_upload(sender, "photo", len(large_png))
    await crash_before_final_commit(sender, upload, large_png)

    with limit_file_size(1_000_000):
        response = await sender.post("/media", json=upload)

    assert read_error(response) == (503, "storage_full")
    assert (await get_upload_status(sender, upload))["uploadState"] == "done"


async def test_repeated_post_finishes_crashed_finalization(sender, upload):
    await crash_before_final_commit(sender, upload, CONTENT)

    status = await get_upload_status(sender, upload)

    assert status == {"offset": len(CONTENT), "uploadState": "done"}
    assert (await sender.get(f"/media/{upload['id']}")).content == CONTENT


class SimulatedCrash(BaseException):
    """Bypasses the application's `except Exception` handlers, as a killed process does."""


async def crash_before_final_commit(user, upload, content):
    with (
        patch("pinpost.media.uploads.enqueue_file_deletions", side_effect=SimulatedCrash),
        pytest.raises(SimulatedCrash),
    ):
        await put_chunk(user, upload, content)
