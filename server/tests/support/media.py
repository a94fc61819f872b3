"""Builders of real media files, and calls of the upload API."""

import math
from array import array
from functools import cache
from io import BytesIO
from uuid import uuid4

import av
from PIL import Image

from tests.support.clients import read_json
from tests.support.drops import build_page

SAMPLE_RATE = 8_000
VIDEO_FRAME_RATE = 4
VIDEO_LOCATION = "+40.8497+014.2633/"
CONTAINER_OPTIONS = {"webm": {"live": "1"}, "mov": {"movflags": "use_metadata_tags"}}


def create_picture(size=(64, 48)):
    """Return an image whose left half is red and whose right half is blue."""
    picture = Image.new("RGB", size, "blue")
    picture.paste("red", (0, 0, size[0] // 2, size[1]))
    return picture


def encode_image(image, image_format, **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def build_jpeg(size=(64, 48), **options):
    return encode_image(create_picture(size), "JPEG", **options)


def build_png(**options):
    return encode_image(Image.new("RGBA", (64, 48)), "PNG", **options)


def build_gif():
    first, *others = (Image.new("RGB", (64, 48), color) for color in ("red", "green", "blue"))
    return encode_image(first, "GIF", save_all=True, append_images=others, duration=100, loop=0)


@cache
def build_audio(seconds=2, *, silent_seconds=0, container_format="mp4", codec="aac"):
    """Return a tone that starts after `silent_seconds`. WebM output has no duration header."""
    output = BytesIO()
    with open_output(output, container_format) as container:
        stream = container.add_stream(codec, SAMPLE_RATE, layout="mono")
        write_tone(container, stream, seconds, silent_seconds)
    return output.getvalue()


@cache
def build_video(
    seconds=2, *, rotation=0, container_format="mp4", codec="libx264", audio_codec="aac"
):
    """Return a 64x48 video tagged with VIDEO_LOCATION. `rotation` is counterclockwise."""
    output = BytesIO()
    with open_output(output, container_format) as container:
        container.metadata["location"] = VIDEO_LOCATION
        stream = container.add_stream(codec, VIDEO_FRAME_RATE, width=64, height=48)
        if rotation:
            stream.set_display_rotation(rotation)
        if audio_codec:
            audio_stream = container.add_stream(audio_codec, SAMPLE_RATE, layout="mono")
            write_tone(container, audio_stream, seconds)
        for _ in range(round(seconds * VIDEO_FRAME_RATE)):
            container.mux(stream.encode(av.VideoFrame.from_image(create_picture())))
        container.mux(stream.encode(None))
    return output.getvalue()


def open_output(output, container_format):
    options = CONTAINER_OPTIONS.get(container_format, {})
    return av.open(output, "w", container_format, container_options=options)


def write_tone(container, stream, seconds, silent_seconds=0):
    samples = array("h", [0] * round(seconds * SAMPLE_RATE))
    for index in range(silent_seconds * SAMPLE_RATE, len(samples)):
        samples[index] = round(10_000 * math.sin(math.tau * 440 * index / SAMPLE_RATE))
    frame = av.AudioFrame("s16", "mono", len(samples))
    frame.planes[0].update(samples.tobytes())
    frame.sample_rate = SAMPLE_RATE
    frame.pts = 0
    container.mux(stream.encode(frame) + stream.encode(None))


CONTENT_BUILDERS = {
    "photo": build_jpeg,
    "drawing": build_png,
    "gif": build_gif,
    "audio": build_audio,
    "video": build_video,
}


def build_upload(kind, byte_count):
    content_type = "application/octet-stream"
    return {"id": str(uuid4()), "kind": kind, "contentType": content_type, "bytes": byte_count}


async def create_upload(user, kind, byte_count):
    """Start an upload and return its request body."""
    upload = build_upload(kind, byte_count)
    await get_upload_status(user, upload)
    return upload


async def get_upload_status(user, upload):
    return read_json(await user.post("/media", json=upload))


async def put_chunk(user, upload, content, start=0, end=None):
    """Send `content` as the range from `start` up to `end`, by default the end of the file."""
    total = upload["bytes"]
    headers = {"Content-Range": f"bytes {start}-{(end or total) - 1}/{total}"}
    return await user.put(f"/media/{upload['id']}", content=content, headers=headers)


async def upload_media(user, kind="photo", content=None):
    """Upload `content`, by default a small valid file, and return the media id."""
    content = content or CONTENT_BUILDERS[kind]()
    upload = await create_upload(user, kind, len(content))
    assert read_json(await put_chunk(user, upload, content))["uploadState"] == "done"
    return upload["id"]


def build_media_pages(media_id, kind="photo"):
    return [build_page({"type": kind, "mediaId": media_id})]


def list_stored_files(settings):
    return [path for path in settings.media_directory.rglob("*") if path.is_file()]
