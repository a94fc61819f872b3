"""The Content-Range header and the streamed body of an upload request."""

import asyncio
import re
from collections.abc import AsyncIterator
from dataclasses import dataclass

from starlette.requests import ClientDisconnect, Request

from pinpost.errors import InvalidRequestError, PayloadTooLargeError
from pinpost.media.errors import UploadInterruptedError

CONTENT_RANGE_PATTERN = re.compile(r"bytes (\d+)-(\d+)/(\d+)", re.IGNORECASE)
INACTIVITY_TIMEOUT_SECONDS = 30


@dataclass(frozen=True)
class ContentRange:
    start: int
    length: int
    total: int


def parse_content_range(header: str) -> ContentRange:
    if match := CONTENT_RANGE_PATTERN.fullmatch(header):
        first, last, total = map(int, match.groups())
        if first <= last < total:
            return ContentRange(start=first, length=last - first + 1, total=total)
    raise InvalidRequestError(
        "Content-Range must be 'bytes FIRST-LAST/TOTAL' with FIRST <= LAST < TOTAL"
    )


async def stream_body(request: Request, max_bytes: int) -> AsyncIterator[bytes]:
    """Yield the body as it arrives. Raise if it exceeds `max_bytes`, stalls or is cut off."""
    _check_body_size(int(request.headers.get("Content-Length", 0)), max_bytes)
    stream = request.stream()
    received_bytes = 0
    while data := await _read_next(stream):
        received_bytes += len(data)
        _check_body_size(received_bytes, max_bytes)
        yield data


async def _read_next(stream: AsyncIterator[bytes]) -> bytes:
    try:
        async with asyncio.timeout(INACTIVITY_TIMEOUT_SECONDS):
            return await anext(stream, b"")
    except (TimeoutError, ClientDisconnect):
        raise UploadInterruptedError(
            f"client disconnected or was inactive for {INACTIVITY_TIMEOUT_SECONDS} s;"
            " received bytes are kept"
        ) from None


def _check_body_size(body_bytes: int, max_bytes: int) -> None:
    if body_bytes > max_bytes:
        raise PayloadTooLargeError(f"body exceeds the {max_bytes} bytes of its Content-Range")
