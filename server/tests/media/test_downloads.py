import pytest

from tests.support.drops import create_opened_drop, create_sent_drop
from tests.support.media import build_gif, build_media_pages, create_upload, upload_media
from tests.support.replies import create_reply

CONTENT = build_gif()


@pytest.fixture
async def media_id(sender):
    return await upload_media(sender, "gif", CONTENT)


@pytest.fixture
def pages(media_id):
    return build_media_pages(media_id, "gif")


async def get_status_codes(user, media_id):
    """Return the distinct status codes of every way to read the media."""
    requests = [("GET", ""), ("HEAD", ""), ("GET", ".gif"), ("HEAD", ".gif"), ("GET", "/thumbnail")]
    return {
        (await user.request(method, f"/media/{media_id}{suffix}")).status_code
        for method, suffix in requests
    }


async def test_owner_can_read(sender, media_id):
    assert await get_status_codes(sender, media_id) == {200}


async def test_anonymous_client_cannot_read(client, media_id):
    assert await get_status_codes(client, media_id) == {401}


async def test_recipient_can_read_after_opening(sender, recipient, media_id, pages):
    await create_opened_drop(sender, recipient, pages=pages)

    assert await get_status_codes(recipient, media_id) == {200}


async def test_recipient_cannot_read_before_opening(sender, recipient, media_id, pages):
    await create_sent_drop(sender, recipient, pages=pages)

    assert await get_status_codes(recipient, media_id) == {404}


async def test_recipient_of_another_drop_cannot_read(
    sender, recipient, unrelated_user, media_id, pages
):
    await create_opened_drop(sender, recipient, pages=pages)
    await create_opened_drop(sender, unrelated_user)

    assert await get_status_codes(unrelated_user, media_id) == {404}


async def test_reply_media_is_limited_to_participants(sender, recipient, unrelated_user):
    drop = await create_opened_drop(sender, recipient)
    await create_opened_drop(sender, unrelated_user)
    video_id = await upload_media(recipient, "video")

    await create_reply(recipient, drop, kind="video", mediaId=video_id)

    assert await get_status_codes(sender, video_id) == {200}
    assert await get_status_codes(unrelated_user, video_id) == {404}


async def test_unfinished_upload_is_not_served(sender):
    upload = await create_upload(sender, "gif", 100)

    assert await get_status_codes(sender, upload["id"]) == {404}


async def test_audio_has_no_thumbnail(sender):
    audio_id = await upload_media(sender, "audio")

    assert (await sender.get(f"/media/{audio_id}/thumbnail")).status_code == 404


async def test_range_returns_partial_content(sender, media_id):
    response = await sender.get(f"/media/{media_id}", headers={"Range": "bytes=10-19"})

    assert (response.status_code, response.content) == (206, CONTENT[10:20])
    assert response.headers["Content-Range"] == f"bytes 10-19/{len(CONTENT)}"


async def test_range_beyond_end_is_not_satisfiable(sender, media_id):
    response = await sender.get(f"/media/{media_id}", headers={"Range": "bytes=999999-"})

    assert response.status_code == 416


async def test_head_reports_length(sender, media_id):
    response = await sender.head(f"/media/{media_id}")

    assert response.headers["Content-Length"] == str(len(CONTENT))


async def test_extension_does_not_change_content_type(sender, media_id):
    response = await sender.get(f"/media/{media_id}.html")

    assert response.headers["Content-Type"] == "image/gif"
    assert response.headers["X-Content-Type-Options"] == "nosniff"


@pytest.mark.parametrize("suffix", ["", "/thumbnail"])
async def test_caching_is_private_to_the_token(sender, media_id, suffix):
    response = await sender.get(f"/media/{media_id}{suffix}")

    assert response.headers["Cache-Control"].startswith("private")
    assert "Authorization" in response.headers["Vary"]
