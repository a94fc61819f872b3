"""Reading untrusted audio and video files, and writing MP4 files that iOS and Android play."""

from collections.abc import Sequence
from fractions import Fraction
from pathlib import Path

import av
from av import AudioStream, VideoStream
from av.container import InputContainer, OutputContainer

INPUT_OPTIONS = {
    # Self-contained formats only: a playlist (HLS, concat, DASH) could read other files or hosts.
    "format_whitelist": "mov,matroska,ogg,aac",
    "protocol_whitelist": "file",
}
# Streams in these codecs are copied. Others are transcoded to H.264 or AAC.
PHONE_CODECS = ("h264", "hevc", "aac")
AAC_SAMPLE_RATE = 48_000
TRANSCODED_MAX_SIDE_PIXELS = 1_280
TRANSCODED_TIME_BASE = Fraction(1, 90_000)


def open_container(path: Path) -> InputContainer:
    return av.open(path, container_options=INPUT_OPTIONS)


def find_audio_stream(container: InputContainer) -> AudioStream | None:
    """Return the first decodable stream. An iPhone's additional spatial track has no decoder."""
    return next((stream for stream in container.streams.audio if stream.codec_context), None)


def write_mp4(
    source: InputContainer, streams: Sequence[AudioStream | VideoStream], output_path: Path
) -> None:
    """Write only `streams`, leaving out the tags and data tracks that can hold a location."""
    with av.open(output_path, "w", format="mp4") as output:
        output_streams = {stream.index: _add_stream(output, stream) for stream in streams}
        for packet in source.demux(streams):
            output_stream = output_streams[packet.stream.index]
            # Each stream ends with an empty packet, which flushes its decoder.
            is_last_packet = packet.size == 0
            if not _is_phone_codec(packet.stream):
                for frame in packet.decode():
                    output.mux(output_stream.encode(frame))
                if is_last_packet:
                    output.mux(output_stream.encode(None))
            elif not is_last_packet:
                packet.stream = output_stream
                output.mux(packet)


def _is_phone_codec(stream: AudioStream | VideoStream) -> bool:
    return stream.codec_context.name in PHONE_CODECS


def _add_stream(
    output: OutputContainer, source_stream: AudioStream | VideoStream
) -> AudioStream | VideoStream:
    if _is_phone_codec(source_stream):
        stream = output.add_stream_from_template(source_stream)
        if source_stream.codec_context.name == "hevc":
            # iOS does not play FFmpeg's default tag, hev1.
            stream.codec_context.codec_tag = "hvc1"
        return stream
    if isinstance(source_stream, VideoStream):
        return _add_h264_stream(output, source_stream)
    layout = "mono" if source_stream.channels == 1 else "stereo"
    return output.add_stream("aac", AAC_SAMPLE_RATE, {"aac_coder": "fast"}, layout=layout)


def _add_h264_stream(output: OutputContainer, source_stream: VideoStream) -> VideoStream:
    size = (source_stream.width, source_stream.height)
    scale = min(1, TRANSCODED_MAX_SIDE_PIXELS / max(size))
    stream = output.add_stream("libx264", options={"preset": "veryfast"})
    # yuv420p requires even dimensions.
    stream.width, stream.height = (max(2, round(side * scale / 2) * 2) for side in size)
    stream.pix_fmt = "yuv420p"
    stream.codec_context.time_base = TRANSCODED_TIME_BASE
    return stream
