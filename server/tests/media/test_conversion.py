import struct
from io import BytesIO

import av
import pytest
from PIL import ExifTags, Image, ImageCms, TiffTags

from tests.support.drops import create_draft
from tests.support.media import (
    VIDEO_LOCATION,
    build_audio,
    build_jpeg,
    build_media_pages,
    build_png,
    build_video,
    create_picture,
    encode_image,
    upload_media,
)

WEBM_AUDIO = {"container_format": "webm", "codec": "libopus"}
WEBM_VIDEO = {"container_format": "webm", "codec": "libvpx", "audio_codec": "libopus"}
RED = pytest.approx((255, 0, 0), abs=30)


async def upload_and_describe(user, kind, content=None):
    pages = build_media_pages(await upload_media(user, kind, content), kind)
    return (await create_draft(user, pages=pages))["media"][0]


async def upload_and_download(user, kind, content=None, suffix=""):
    response = await user.get(f"/media/{await upload_media(user, kind, content)}{suffix}")
    return BytesIO(response.raise_for_status().content)


@pytest.mark.parametrize(
    ("kind", "expected"),
    [
        ("photo", ("image/jpeg", 64, 48, None)),
        ("drawing", ("image/png", 64, 48, None)),
        ("gif", ("image/gif", 64, 48, None)),
        ("video", ("video/mp4", 64, 48, 2)),
        ("audio", ("audio/mp4", None, None, 2)),
    ],
)
async def test_properties_are_measured_from_content(sender, kind, expected):
    media = await upload_and_describe(sender, kind)

    assert (media["contentType"], media["width"], media["height"], media["durationS"]) == expected


@pytest.mark.parametrize("build_image", [build_jpeg, build_png])
async def test_photo_loses_location_metadata(sender, build_image):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSAreaInformation: b"Naples"}
    content = build_image(exif=exif, xmp=b"<city>Naples</city>", comment="Naples")

    stored = await upload_and_download(sender, "photo", content)

    assert b"Naples" in content
    assert b"Naples" not in stored.getvalue()


@pytest.mark.parametrize("suffix", ["", "/thumbnail"])
async def test_photo_is_stored_upright(sender, suffix):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    image = Image.open(await upload_and_download(sender, "photo", build_jpeg(exif=exif), suffix))

    assert image.size == (48, 64)
    assert image.getpixel((40, 8)) == RED


@pytest.mark.parametrize(
    ("empty_tag", "expected_size"),
    [(ExifTags.Base.YCbCrPositioning, (48, 64)), (ExifTags.Base.Orientation, (64, 48))],
)
async def test_photo_with_empty_exif_tag_is_accepted(sender, empty_tag, expected_size):
    exif = Image.Exif()
    exif.update({ExifTags.Base.Orientation: 6, ExifTags.Base.YCbCrPositioning: 1})
    entry, empty_entry = (struct.pack(">HHI", empty_tag, TiffTags.SHORT, count) for count in (1, 0))
    content = build_jpeg(exif=exif.tobytes().replace(entry, empty_entry))

    assert empty_entry in content
    assert Image.open(await upload_and_download(sender, "photo", content)).size == expected_size


async def test_photo_keeps_color_profile(sender):
    profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()

    stored = await upload_and_download(sender, "photo", build_jpeg(icc_profile=profile))

    assert Image.open(stored).info["icc_profile"] == profile


async def test_multi_picture_photo_is_stored_as_jpeg(sender):
    content = encode_image(create_picture(), "MPO", save_all=True, append_images=[create_picture()])

    assert (await upload_and_describe(sender, "photo", content))["contentType"] == "image/jpeg"


@pytest.mark.parametrize("suffix", ["", "/thumbnail"])
async def test_drawing_keeps_transparency(sender, suffix):
    image = Image.open(await upload_and_download(sender, "drawing", suffix=suffix))

    assert image.getchannel("A").getextrema() == (0, 0)


async def test_gif_stays_animated(sender):
    assert Image.open(await upload_and_download(sender, "gif")).n_frames == 3


@pytest.mark.parametrize(
    ("size", "expected_size"), [((1600, 1200), (640, 480)), ((5000, 1), (640, 1))]
)
async def test_thumbnail_is_reduced(sender, size, expected_size):
    thumbnail = await upload_and_download(sender, "photo", build_jpeg(size), "/thumbnail")

    assert Image.open(thumbnail).size == expected_size


async def test_thumbnail_of_16_bit_photo_keeps_brightness(sender):
    content = encode_image(Image.new("I;16", (64, 48), 0x8000), "PNG")

    thumbnail = await upload_and_download(sender, "photo", content, "/thumbnail")

    assert Image.open(thumbnail).getpixel((0, 0)) == pytest.approx((128, 128, 128), abs=3)


@pytest.mark.parametrize("container_format", ["mp4", "mov"])
async def test_video_loses_location_metadata(sender, container_format):
    content = build_video(container_format=container_format)

    stored = await upload_and_download(sender, "video", content)

    assert av.open(BytesIO(content)).metadata["location"] == VIDEO_LOCATION
    assert "location" not in av.open(stored).metadata
    assert VIDEO_LOCATION.encode() not in stored.getvalue()


@pytest.mark.parametrize("codec", ["libx264", "mpeg4"])
async def test_video_keeps_rotation(sender, codec):
    stored = await upload_and_download(sender, "video", build_video(rotation=-90, codec=codec))

    assert next(av.open(stored).decode(video=0)).rotation == -90


async def test_rotated_video_reports_displayed_size(sender):
    media = await upload_and_describe(sender, "video", build_video(rotation=-90))

    assert (media["width"], media["height"]) == (48, 64)


async def test_video_poster_is_upright(sender):
    poster = await upload_and_download(sender, "video", build_video(rotation=-90), "/thumbnail")

    assert Image.open(poster).getpixel((40, 8)) == RED


async def test_hevc_video_gets_the_tag_that_ios_requires(sender):
    stored = await upload_and_download(sender, "video", build_video(codec="libx265"))

    assert av.open(stored).streams.video[0].cctx.codec_tag == "hvc1"


async def test_browser_video_is_transcoded_for_phones(sender):
    stored = av.open(await upload_and_download(sender, "video", build_video(**WEBM_VIDEO)))

    assert [stream.cctx.name for stream in stored.streams] == ["h264", "aac"]
    assert len(list(stored.decode(video=0))) == 8


async def test_video_with_repeated_timestamps_keeps_every_frame(sender):
    content = BytesIO()
    with (
        av.open(BytesIO(build_video(**WEBM_VIDEO))) as source,
        av.open(content, "w", "webm") as output,
    ):
        stream = output.add_stream_from_template(source.streams.video[0])
        for packet in source.demux(video=0):
            if packet.size:
                packet.pts = packet.dts = packet.pts // 500 * 500
                packet.stream = stream
                output.mux(packet)

    stored = await upload_and_download(sender, "video", content.getvalue())

    assert av.open(stored).streams.video[0].frames == 8


@pytest.mark.parametrize(
    "options",
    [WEBM_AUDIO, {"container_format": "ogg", "codec": "libopus"}, {"container_format": "adts"}],
)
async def test_audio_is_stored_as_aac_in_mp4(sender, options):
    stored = av.open(await upload_and_download(sender, "audio", build_audio(3, **options)))

    assert "mp4" in stored.format.name
    assert stored.streams.audio[0].cctx.name == "aac"
    assert round(stored.duration / av.time_base) == 3


async def test_duration_is_measured_without_a_header(sender):
    content = build_audio(3, **WEBM_AUDIO)

    media = await upload_and_describe(sender, "audio", content)

    assert av.open(BytesIO(content)).duration is None
    assert media["durationS"] == 3


async def test_encoder_padding_beyond_duration_limit_is_accepted(sender):
    media = await upload_and_describe(sender, "video", build_video(60.25, audio_codec=None))

    assert media["durationS"] == 60


async def test_waveform_follows_the_signal(sender):
    content = build_audio(4, silent_seconds=2)

    waveform = (await upload_and_describe(sender, "audio", content))["waveform"]

    assert len(waveform) == 48
    assert max(waveform[:20]) == 0
    assert 60 < min(waveform[26:46]) <= max(waveform) == 100


async def test_silence_has_flat_waveform(sender):
    media = await upload_and_describe(sender, "audio", build_audio(2, silent_seconds=2))

    assert media["waveform"] == [0] * 48
