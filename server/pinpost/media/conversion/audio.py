"""Voice messages."""

from array import array
from collections.abc import Sequence
from itertools import pairwise
from pathlib import Path

from av import AudioResampler

from pinpost.media.conversion.containers import find_audio_stream, open_container, write_mp4
from pinpost.media.conversion.properties import MediaProperties, check_duration, round_duration
from pinpost.media.errors import MediaUnsupportedError
from pinpost.media.models import MediaKind

ANALYSIS_SAMPLE_RATE = 8_000
WAVEFORM_PEAK_COUNT = 48
# About -36 dBFS. Quieter recordings are not scaled up, so that background noise looks silent.
MIN_REFERENCE_AMPLITUDE = 500


def convert_audio(source_path: Path, output_path: Path) -> MediaProperties:
    samples = decode_samples(MediaKind.AUDIO, source_path)
    with open_container(source_path) as source:
        stream = find_audio_stream(source)
        if stream is None or not samples:
            raise MediaUnsupportedError(MediaKind.AUDIO)
        write_mp4(source, [stream], output_path)
    return MediaProperties(
        "audio/mp4",
        duration_s=round_duration(len(samples) / ANALYSIS_SAMPLE_RATE),
        waveform=compute_waveform(samples),
    )


def decode_samples(kind: MediaKind, path: Path) -> Sequence[int]:
    """Return 16-bit mono samples, whose count gives the duration whatever the header states.

    Raises MediaTooLongError as soon as they exceed the limit of `kind`.
    """
    samples = array("h")
    resampler = AudioResampler("s16", "mono", ANALYSIS_SAMPLE_RATE)
    with open_container(path) as source:
        stream = find_audio_stream(source)
        if stream is None:
            return samples
        for source_frame in source.decode(stream):
            for frame in resampler.resample(source_frame):
                # A plane is padded beyond its last sample.
                samples.frombytes(bytes(frame.planes[0])[: frame.samples * samples.itemsize])
            check_duration(kind, len(samples) / ANALYSIS_SAMPLE_RATE)
    return samples


def compute_waveform(samples: Sequence[int]) -> list[int]:
    """Return the peaks of equal intervals, from 0 to 100 relative to the highest."""
    bounds = [
        len(samples) * index // WAVEFORM_PEAK_COUNT for index in range(WAVEFORM_PEAK_COUNT + 1)
    ]
    peaks = [max(map(abs, samples[start:end]), default=0) for start, end in pairwise(bounds)]
    reference_amplitude = max(*peaks, MIN_REFERENCE_AMPLITUDE)
    return [round(100 * peak / reference_amplitude) for peak in peaks]
