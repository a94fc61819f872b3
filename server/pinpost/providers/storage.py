"""Storage of media files."""

import asyncio
import errno
import fcntl
import os
from collections.abc import AsyncIterable, AsyncIterator
from contextlib import AbstractAsyncContextManager, asynccontextmanager, suppress
from pathlib import Path
from typing import Protocol

import aiofiles
import aiofiles.os

from pinpost.errors import ServiceUnavailableError

OUT_OF_SPACE_ERRNOS = frozenset({errno.ENOSPC, errno.EDQUOT, errno.EFBIG})


class StorageFullError(ServiceUnavailableError):
    code = "storage_full"


class FileLockedError(Exception):
    """Another request holds the file's lock."""


class MediaStorage(Protocol):
    """Files named by keys. A method that writes raises StorageFullError when space runs out."""

    def get_path(self, key: str) -> Path:
        """Return a path from which this process can read the file."""

    async def get_size(self, key: str) -> int:
        """Return the file's size in bytes, or 0 if it does not exist."""

    def lock_file(self, key: str) -> AbstractAsyncContextManager[None]:
        """Hold a lock that excludes all workers, or raise FileLockedError. A crash releases it."""

    async def append_chunks(self, key: str, chunks: AsyncIterable[bytes]) -> None:
        """Append `chunks` durably. After an exception the file ends with a prefix of them."""

    def create_file(self, key: str) -> AbstractAsyncContextManager[Path]:
        """Yield a path to write. The file is durable on exit, or deleted after an exception."""

    async def delete_file(self, key: str) -> None:
        """Delete the file if it exists."""


class DiskMediaStorage:
    """Stores files under a directory that all workers share."""

    def __init__(self, root_directory: Path) -> None:
        self._root_directory = root_directory.absolute()

    def get_path(self, key: str) -> Path:
        return self._root_directory / key[:2] / key

    async def get_size(self, key: str) -> int:
        try:
            return await aiofiles.os.path.getsize(self.get_path(key))
        except FileNotFoundError:
            return 0

    @asynccontextmanager
    async def lock_file(self, key: str) -> AsyncIterator[None]:
        async with self._prepare_write(key) as path, aiofiles.open(path, "ab") as file:
            try:
                fcntl.flock(file.fileno(), fcntl.LOCK_EX | fcntl.LOCK_NB)
            except BlockingIOError:
                raise FileLockedError(key) from None
            yield

    async def append_chunks(self, key: str, chunks: AsyncIterable[bytes]) -> None:
        async with self._prepare_write(key) as path:
            async with aiofiles.open(path, "ab", buffering=0) as file:
                async for chunk in chunks:
                    # An unbuffered write may be partial.
                    while chunk:
                        chunk = chunk[await file.write(chunk) :]
                await asyncio.to_thread(os.fsync, file.fileno())
            await asyncio.to_thread(_sync_paths, path.parent)

    @asynccontextmanager
    async def create_file(self, key: str) -> AsyncIterator[Path]:
        async with self._prepare_write(key) as path:
            try:
                yield path
                await asyncio.to_thread(_sync_paths, path, path.parent)
            except Exception:
                await self.delete_file(key)
                raise

    async def delete_file(self, key: str) -> None:
        with suppress(FileNotFoundError):
            await aiofiles.os.remove(self.get_path(key))

    @asynccontextmanager
    async def _prepare_write(self, key: str) -> AsyncIterator[Path]:
        """Create the file's directory, and convert out-of-space errors to StorageFullError."""
        path = self.get_path(key)
        try:
            await aiofiles.os.makedirs(path.parent, exist_ok=True)
            yield path
        except OSError as error:
            if error.errno in OUT_OF_SPACE_ERRNOS:
                raise StorageFullError("media storage is full; stored bytes are kept") from error
            raise


def _sync_paths(*paths: Path) -> None:
    for path in paths:
        descriptor = os.open(path, os.O_RDONLY)
        try:
            os.fsync(descriptor)
        finally:
            os.close(descriptor)
