"""Reading untrusted audio and video files, and writing MP4 files that iOS and Android play."""

from collections.abc import Iterator, Sequence
from fractions import Fraction
from pathlib import Path
from typing import Any

import av
from av import AudioStream, Packet, VideoStream
from av.container import InputContainer, OutputContainer
from av.stream import Stream

from pinpost.media.conversion.properties import fit_size
from pinpost.media.limits import MAX_PIXELS

INPUT_OPTIONS = {
    # Self-contained formats only: a playlist (HLS, concat, DASH) could read other files or hosts.
    "format_whitelist": "mov,matroska,ogg,aac",
    "protocol_whitelist": "file",
}
# Bounds a decoder's memory when frames are larger than the header states.
DECODER_OPTIONS = {"max_pixels": str(MAX_PIXELS)}
# Streams in these codecs are copied. Others are transcoded to H.264 or AAC.
PHONE_CODECS = ("h264", "hevc", "aac")
AAC_SAMPLE_RATE = 48_000
TRANSCODED_MAX_SIDE_PIXELS = 1_280
TRANSCODED_TIME_BASE = Fraction(1, 90_000)


def open_container(path: Path) -> InputContainer:
    return av.open(path, container_options=INPUT_OPTIONS, options=DECODER_OPTIONS)


def find_audio_stream(container: InputContainer) -> AudioStream | None:
    """Return the first decodable stream. An iPhone's additional spatial track has no decoder."""
    return next((stream for stream in container.streams.audio if stream.cctx), None)


def write_mp4(
    source: InputContainer,
    streams: Sequence[AudioStream | VideoStream],
    output_path: Path,
    rotation_degrees: int = 0,
) -> None:
    """Write only `streams`, leaving out the tags and data tracks that can hold a location.

    A copied video stream keeps its own display matrix; a transcoded one gets `rotation_degrees`.
    """
    with av.open(output_path, "w", format="mp4") as output:
        output_streams = {
            stream.index: _add_stream(output, stream, rotation_degrees) for stream in streams
        }
        last_dts_by_index: dict[int, int] = {}
        for source_packet in source.demux(*streams):
            index = source_packet.stream_index
            for packet in _convert_packet(source_packet, output_streams[index]):
                if packet.dts is not None and packet.pts is not None:
                    # Recorders sometimes repeat a timestamp, which the MP4 muxer rejects.
                    if index in last_dts_by_index:
                        packet.dts = max(packet.dts, last_dts_by_index[index] + 1)
                        packet.pts = max(packet.pts, packet.dts)
                    last_dts_by_index[index] = packet.dts
                output.mux(packet)


def _convert_packet(
    packet: "Packet[Any]", output_stream: AudioStream | VideoStream
) -> "Iterator[Packet[Any]]":
    # Each stream ends with an empty packet, which flushes its decoder.
    is_last_packet = packet.size == 0
    if not _is_phone_codec(packet.stream):
        for frame in packet.decode():
            yield from output_stream.encode(frame)
        if is_last_packet:
            yield from output_stream.encode(None)
    elif not is_last_packet:
        packet.stream = output_stream
        yield packet


def _is_phone_codec(stream: Stream | None) -> bool:
    return isinstance(stream, AudioStream | VideoStream) and stream.cctx.name in PHONE_CODECS


def _add_stream(
    output: OutputContainer, source_stream: AudioStream | VideoStream, rotation_degrees: int
) -> AudioStream | VideoStream:
    if _is_phone_codec(source_stream):
        stream = output.add_stream_from_template(source_stream)
        if source_stream.cctx.name == "hevc":
            # iOS does not play FFmpeg's default tag, hev1.
            stream.cctx.codec_tag = "hvc1"
        return stream
    if isinstance(source_stream, VideoStream):
        return _add_h264_stream(output, source_stream, rotation_degrees)
    layout = "mono" if source_stream.cctx.channels == 1 else "stereo"
    return output.add_stream("aac", AAC_SAMPLE_RATE, {"aac_coder": "fast"}, layout=layout)


def _add_h264_stream(
    output: OutputContainer, source_stream: VideoStream, rotation_degrees: int
) -> VideoStream:
    stream = output.add_stream("libx264", options={"preset": "veryfast"})
    # yuv420p requires even dimensions.
    stream.cctx.width, stream.cctx.height = fit_size(
        source_stream.cctx.width, source_stream.cctx.height, TRANSCODED_MAX_SIDE_PIXELS, multiple=2
    )
    stream.cctx.pix_fmt = "yuv420p"
    stream.cctx.time_base = TRANSCODED_TIME_BASE
    stream.set_display_rotation(rotation_degrees)
    return stream
