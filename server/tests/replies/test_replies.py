import asyncio
from uuid import uuid4

import pytest

from tests.support.clients import read_error
from tests.support.drops import create_opened_drop, create_sent_drop, get_drop
from tests.support.media import build_audio, create_upload, upload_media
from tests.support.replies import create_reply, get_reply_page, post_reply


@pytest.fixture
async def drop(sender, recipient):
    return await create_opened_drop(sender, recipient)


async def get_unread_count(user, drop):
    return (await get_drop(user, drop))["unreadReplyCount"]


async def get_thread_errors(user, drop):
    """Return the distinct errors of the three thread routes."""
    return {
        read_error(await user.get(f"/drops/{drop['id']}/replies")),
        read_error(await post_reply(user, drop)),
        read_error(await user.post(f"/drops/{drop['id']}/replies/read")),
    }


async def test_text_reply_reaches_sender(sender, recipient, drop):
    await create_reply(recipient, drop, text="Grazie! 🍕")

    [reply] = (await get_reply_page(sender, drop))["items"]

    assert (reply["text"], reply["authorId"]) == ("Grazie! 🍕", str(recipient.user_id))


async def test_audio_reply_embeds_its_media(sender, recipient, drop):
    audio_id = await upload_media(recipient, "audio", build_audio(20))

    reply = await create_reply(recipient, drop, kind="audio", mediaId=audio_id)

    assert (reply["mediaId"], reply["media"]["durationS"]) == (audio_id, 20)
    assert (await get_reply_page(sender, drop))["items"] == [reply]


async def test_replies_are_paged_newest_first(sender, drop):
    for text in "abcde":
        await create_reply(sender, drop, text=text)

    first_page = await get_reply_page(sender, drop, limit=3)
    last_page = await get_reply_page(sender, drop, limit=3, cursor=first_page["nextCursor"])

    assert [reply["text"] for reply in first_page["items"] + last_page["items"]] == list("edcba")
    assert last_page["nextCursor"] is None


async def test_concurrent_retries_create_one_reply(sender, recipient, drop):
    reply_id = str(uuid4())

    replies = await asyncio.gather(*(create_reply(recipient, drop, id=reply_id) for _ in range(3)))

    assert (await get_reply_page(sender, drop))["items"] * 3 == replies
    assert await get_unread_count(sender, drop) == 1


async def test_id_of_another_reply_is_a_conflict(sender, recipient, unrelated_user, drop):
    reply = await create_reply(recipient, drop)
    other_drop = await create_opened_drop(sender, unrelated_user)

    assert read_error(await post_reply(unrelated_user, other_drop, id=reply["id"])) == (
        409,
        "conflict",
    )


async def test_replies_are_unread_for_the_other_participant(sender, recipient, drop):
    await asyncio.gather(*(create_reply(user, drop) for user in (recipient, recipient, sender)))

    assert await get_unread_count(sender, drop) == 2
    assert await get_unread_count(recipient, drop) == 1


async def test_marking_read_clears_only_own_count(sender, recipient, drop):
    await create_reply(recipient, drop)
    await create_reply(sender, drop)

    await sender.post(f"/drops/{drop['id']}/replies/read")

    assert await get_unread_count(sender, drop) == 0
    assert await get_unread_count(recipient, drop) == 1


async def test_unopened_drop_has_no_thread(sender, recipient):
    drop = await create_sent_drop(sender, recipient)

    assert await get_thread_errors(sender, drop) == {(409, "drop_not_opened")}
    assert await get_thread_errors(recipient, drop) == {(409, "drop_not_opened")}


async def test_unrelated_user_cannot_use_thread(unrelated_user, drop):
    assert await get_thread_errors(unrelated_user, drop) == {(404, "not_found")}


async def test_media_of_another_user_is_rejected(sender, recipient, drop):
    audio_id = await upload_media(sender, "audio")

    response = await post_reply(recipient, drop, kind="audio", mediaId=audio_id)

    assert read_error(response) == (404, "not_found")


async def test_media_of_another_kind_is_rejected(recipient, drop):
    photo_id = await upload_media(recipient, "photo")

    response = await post_reply(recipient, drop, kind="video", mediaId=photo_id)

    assert read_error(response) == (422, "invalid_request")


async def test_unfinished_media_is_rejected(recipient, drop):
    upload = await create_upload(recipient, "audio", 100)

    response = await post_reply(recipient, drop, kind="audio", mediaId=upload["id"])

    assert read_error(response) == (409, "media_not_ready")


async def test_text_limit_counts_code_points(recipient, drop):
    assert (await create_reply(recipient, drop, text="🍕" * 1000))["text"] == "🍕" * 1000


@pytest.mark.parametrize(
    "fields",
    [
        {"kind": "text"},
        {"kind": "text", "text": " \n"},
        {"kind": "text", "text": "a" * 1001},
        {"kind": "text", "text": "a\x00"},
        {"kind": "text", "text": "Thanks", "mediaId": str(uuid4())},
        {"kind": "audio"},
        {"kind": "audio", "text": "Thanks", "mediaId": str(uuid4())},
    ],
)
async def test_invalid_content_is_rejected(recipient, drop, fields):
    assert read_error(await post_reply(recipient, drop, **fields)) == (422, "invalid_request")
