import pytest
from PIL import Image

from tests.support.clients import read_error
from tests.support.media import (
    CONTENT_BUILDERS,
    build_audio,
    build_jpeg,
    build_video,
    create_upload,
    encode_image,
    list_stored_files,
    put_chunk,
)

UNSUPPORTED = (422, "media_unsupported")


async def put_file(user, kind, content):
    return await put_chunk(user, await create_upload(user, kind, len(content)), content)


@pytest.mark.parametrize("kind", CONTENT_BUILDERS)
async def test_html_is_unsupported(sender, kind):
    response = await put_file(sender, kind, b"<!doctype html><h1>Hello</h1>")

    assert read_error(response) == UNSUPPORTED


@pytest.mark.parametrize(
    ("declared_kind", "actual_kind"),
    [("gif", "photo"), ("photo", "video"), ("video", "audio"), ("video", "gif"), ("audio", "gif")],
)
async def test_content_of_another_kind_is_unsupported(sender, declared_kind, actual_kind):
    response = await put_file(sender, declared_kind, CONTENT_BUILDERS[actual_kind]())

    assert read_error(response) == UNSUPPORTED


async def test_truncated_photo_is_unsupported(sender):
    content = build_jpeg((1600, 1200))

    assert read_error(await put_file(sender, "photo", content[: len(content) // 2])) == UNSUPPORTED


async def test_playlist_cannot_read_another_file(sender, settings):
    playlist = b"ffconcat version 1.0\nfile other.mp4\n"
    upload = await create_upload(sender, "video", len(playlist))
    await put_chunk(sender, upload, playlist[:1], end=1)
    [upload_path] = list_stored_files(settings)
    upload_path.with_name("other.mp4").write_bytes(build_video())

    response = await put_chunk(sender, upload, playlist[1:], start=1)

    assert read_error(response) == UNSUPPORTED


@pytest.mark.parametrize("options", [{}, {"container_format": "webm", "codec": "libvpx"}])
async def test_video_of_61_seconds_is_too_long(sender, options):
    response = await put_file(sender, "video", build_video(61, audio_codec=None, **options))

    assert read_error(response) == (422, "media_too_long")
    assert response.json()["details"] == {"maxSeconds": 60}


async def test_audio_of_121_seconds_is_too_long(sender):
    response = await put_file(sender, "audio", build_audio(121, silent_seconds=120))

    assert read_error(response) == (422, "media_too_long")
    assert response.json()["details"] == {"maxSeconds": 120}


@pytest.mark.parametrize("size", [(10_000, 6_001), (14_000, 14_000)])
async def test_photo_above_60_megapixels_is_rejected(sender, size):
    response = await put_file(sender, "photo", encode_image(Image.new("1", size), "PNG"))

    assert read_error(response) == (422, "media_too_many_pixels")


async def test_repeated_post_reports_cause_of_failure(sender):
    content = build_video(61, audio_codec=None)
    upload = await create_upload(sender, "video", len(content))
    put_response = await put_chunk(sender, upload, content)

    post_response = await sender.post("/media", json=upload)

    assert read_error(post_response) == (422, "media_too_long")
    assert post_response.json() == put_response.json()
