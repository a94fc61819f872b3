"""Turns a complete upload into the files that are served."""

import asyncio
import errno
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from functools import partial

from av import FFmpegError

from pinpost.media.conversion.audio import convert_audio
from pinpost.media.conversion.images import convert_image
from pinpost.media.conversion.properties import MediaProperties
from pinpost.media.conversion.video import convert_video
from pinpost.media.errors import MediaUnsupportedError
from pinpost.media.models import Media, MediaKind
from pinpost.providers.storage import OUT_OF_SPACE_ERRNOS, MediaStorage

# What Pillow and PyAV raise for malformed input.
DECODER_ERRORS = (FFmpegError, OSError, ValueError, SyntaxError, EOFError)
# Faults of this machine, which must leave the upload open to a retry.
SYSTEM_ERRNOS = OUT_OF_SPACE_ERRNOS | {errno.EMFILE, errno.ENFILE, errno.EACCES, errno.EROFS}

# A separate, small pool bounds decoder memory and leaves the default pool to file access.
CONVERSION_EXECUTOR = ThreadPoolExecutor(max_workers=3, thread_name_prefix="media-conversion")


async def convert_upload(storage: MediaStorage, media: Media) -> MediaProperties:
    """Write the served file and its thumbnail, or raise ContentRejectedError."""
    source_path = storage.get_path(media.upload_key)
    async with storage.create_file(media.storage_key) as output_path:
        if media.kind is MediaKind.AUDIO:
            return await _run_converter(
                media.kind, partial(convert_audio, source_path, output_path)
            )
        async with storage.create_file(media.thumbnail_key) as thumbnail_path:
            paths = (source_path, output_path, thumbnail_path)
            if media.kind is MediaKind.VIDEO:
                return await _run_converter(media.kind, partial(convert_video, *paths))
            return await _run_converter(media.kind, partial(convert_image, media.kind, *paths))


async def _run_converter(
    kind: MediaKind, convert: Callable[[], MediaProperties]
) -> MediaProperties:
    try:
        return await asyncio.get_running_loop().run_in_executor(CONVERSION_EXECUTOR, convert)
    except DECODER_ERRORS as error:
        if isinstance(error, OSError) and error.errno in SYSTEM_ERRNOS:
            raise
        raise MediaUnsupportedError(kind) from error
