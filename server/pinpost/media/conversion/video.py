"""Videos and their posters."""

from pathlib import Path

from av import AudioStream, VideoFrame, VideoStream
from av.container import InputContainer

from pinpost.media.conversion.audio import ANALYSIS_SAMPLE_RATE, decode_samples
from pinpost.media.conversion.containers import (
    DECODER_OPTIONS,
    find_audio_stream,
    open_container,
    write_mp4,
)
from pinpost.media.conversion.images import save_thumbnail
from pinpost.media.conversion.properties import (
    MediaProperties,
    check_duration,
    check_pixel_count,
    round_duration,
)
from pinpost.media.errors import MediaUnsupportedError
from pinpost.media.models import MediaKind

# A phone's slow-motion rate. It bounds the frame count of a file with false timestamps.
MAX_FRAMES_PER_SECOND = 240


def convert_video(source_path: Path, output_path: Path, thumbnail_path: Path) -> MediaProperties:
    video_seconds = _measure_video_seconds(source_path)
    audio_seconds = len(decode_samples(MediaKind.VIDEO, source_path)) / ANALYSIS_SAMPLE_RATE
    rotation_degrees = _decode_first_frame(source_path).rotation

    with open_container(source_path) as source:
        streams: list[AudioStream | VideoStream] = [_get_video_stream(source)]
        if audio_stream := find_audio_stream(source):
            streams.append(audio_stream)
        write_mp4(source, streams, output_path, rotation_degrees)

    frame = _decode_first_frame(output_path)
    poster = frame.to_image().rotate(frame.rotation, expand=True)
    duration_s = round_duration(max(video_seconds, audio_seconds))
    save_thumbnail(poster, thumbnail_path)
    return MediaProperties("video/mp4", poster.width, poster.height, duration_s)


def _get_video_stream(container: InputContainer) -> VideoStream:
    stream = next(iter(container.streams.video), None)
    if stream is None or not stream.cctx or not stream.cctx.width:
        raise MediaUnsupportedError(MediaKind.VIDEO)
    check_pixel_count(MediaKind.VIDEO, stream.cctx.width, stream.cctx.height)
    stream.cctx.options = dict(DECODER_OPTIONS)
    return stream


def _measure_video_seconds(path: Path) -> float:
    """Return the span of the packets, since the header's duration may be absent or false.

    Raises MediaTooLongError as soon as it exceeds the limit.
    """
    seconds = 0.0
    with open_container(path) as source:
        stream = _get_video_stream(source)
        for packet_index, packet in enumerate(source.demux(stream)):
            # An edit list marks the packets outside a trimmed video's range as discarded.
            if packet.pts is not None and not packet.is_discard:
                end_pts = packet.pts + (packet.duration or 0) - (stream.start_time or 0)
                seconds = max(seconds, float(end_pts * packet.time_base))
            check_duration(MediaKind.VIDEO, max(seconds, packet_index / MAX_FRAMES_PER_SECOND))
    return seconds


def _decode_first_frame(path: Path) -> VideoFrame:
    with open_container(path) as source:
        frame = next(source.decode(_get_video_stream(source)), None)
    if frame is None:
        raise MediaUnsupportedError(MediaKind.VIDEO)
    return frame
