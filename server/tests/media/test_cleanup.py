from datetime import timedelta

import pytest

from pinpost.media.cleanup import delete_unreferenced_media
from pinpost.scheduler import run_all_jobs
from tests.support.clients import read_error
from tests.support.drops import create_draft, create_opened_drop, put_draft
from tests.support.media import (
    build_gif,
    build_media_pages,
    create_upload,
    get_upload_status,
    list_stored_files,
    put_chunk,
    upload_media,
)
from tests.support.replies import create_reply


@pytest.fixture
async def media_id(sender):
    return await upload_media(sender)


@pytest.fixture
async def partial_upload(sender):
    upload = await create_upload(sender, "photo", 100)
    await put_chunk(sender, upload, bytes(40), end=40)
    return upload


async def run_jobs_after(runtime, days):
    runtime.providers.clock.advance_time(timedelta(days=days))
    await run_all_jobs(runtime)


async def can_download(user, media_id):
    return (await user.get(f"/media/{media_id}")).is_success


async def test_deleting_draft_deletes_its_media(runtime, settings, sender, media_id):
    draft = await create_draft(sender, pages=build_media_pages(media_id))

    await sender.delete(f"/drops/{draft['id']}")
    await run_all_jobs(runtime)

    assert not await can_download(sender, media_id)
    assert list_stored_files(settings) == []


async def test_deleting_draft_keeps_media_of_another_draft(runtime, sender, media_id):
    draft = await create_draft(sender, pages=build_media_pages(media_id))
    await create_draft(sender, pages=build_media_pages(media_id))

    await sender.delete(f"/drops/{draft['id']}")
    await run_all_jobs(runtime)

    assert await can_download(sender, media_id)


async def test_deleting_draft_keeps_media_that_it_never_used(runtime, sender, media_id):
    draft = await create_draft(sender)

    await sender.delete(f"/drops/{draft['id']}")
    await run_all_jobs(runtime)

    assert await can_download(sender, media_id)


async def test_rolled_back_deletion_keeps_files(runtime, sender, media_id):
    async with runtime.begin_transaction() as context:
        await delete_unreferenced_media(context, sender.user_id)
        await context.session.rollback()
    await run_all_jobs(runtime)

    assert await can_download(sender, media_id)


async def test_deletion_affects_only_the_owner(runtime, sender, unrelated_user, media_id):
    other_media_id = await upload_media(unrelated_user)

    async with runtime.begin_transaction() as context:
        await delete_unreferenced_media(context, sender.user_id)

    assert not await can_download(sender, media_id)
    assert await can_download(unrelated_user, other_media_id)


async def test_deletion_during_upload_leaves_no_file(runtime, settings, sender):
    content = build_gif()
    upload = await create_upload(sender, "gif", len(content))

    async def stream_with_deletion():
        yield content[:100]
        async with runtime.begin_transaction() as context:
            await delete_unreferenced_media(context, sender.user_id)
        yield content[100:]

    response = await put_chunk(sender, upload, stream_with_deletion())

    assert read_error(response) == (404, "not_found")
    assert list_stored_files(settings) == []


async def test_original_file_is_deleted_after_conversion(runtime, settings, media_id):
    await run_all_jobs(runtime)

    assert {path.suffix for path in list_stored_files(settings)} == {"", ".thumbnail"}


async def test_rejected_upload_leaves_no_file(runtime, settings, sender, partial_upload):
    await put_chunk(sender, partial_upload, bytes(60), start=40)
    await run_all_jobs(runtime)

    assert list_stored_files(settings) == []


async def test_abandoned_upload_is_deleted(runtime, settings, partial_upload):
    await run_jobs_after(runtime, days=2)

    assert list_stored_files(settings) == []


async def test_upload_activity_restarts_retention(runtime, sender, partial_upload):
    await run_jobs_after(runtime, days=1)
    await put_chunk(sender, partial_upload, bytes(10), start=40, end=50)
    await run_jobs_after(runtime, days=1)

    assert (await get_upload_status(sender, partial_upload))["offset"] == 50


async def test_unfinished_upload_of_a_draft_is_kept(runtime, sender, partial_upload):
    await create_draft(sender, pages=build_media_pages(partial_upload["id"]))

    await run_jobs_after(runtime, days=60)

    assert (await get_upload_status(sender, partial_upload))["offset"] == 40


@pytest.mark.parametrize(("days", "is_kept"), [(29, True), (30, False)])
async def test_unreferenced_media_is_kept_for_30_days(runtime, sender, media_id, days, is_kept):
    await run_jobs_after(runtime, days)

    assert await can_download(sender, media_id) is is_kept


async def test_removal_from_draft_restarts_retention(runtime, sender, media_id):
    draft = await create_draft(sender, pages=build_media_pages(media_id))
    await run_jobs_after(runtime, days=60)

    (await put_draft(sender, draft["id"], revision=draft["revision"])).raise_for_status()
    await run_jobs_after(runtime, days=1)

    assert await can_download(sender, media_id)


async def test_reply_media_is_kept(runtime, sender, recipient):
    drop = await create_opened_drop(sender, recipient)
    audio_id = await upload_media(recipient, "audio")
    await create_reply(recipient, drop, kind="audio", mediaId=audio_id)

    await run_jobs_after(runtime, days=60)

    assert await can_download(sender, audio_id)
