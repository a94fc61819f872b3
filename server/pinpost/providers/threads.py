"""Threads for an adapter whose library blocks."""

import asyncio
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from typing import TypeVar

ResultT = TypeVar("ResultT")

MAX_CONCURRENT_CALLS = 16


class ProviderThreadPool:
    """Separate from asyncio's default pool, so that a stalled provider delays no upload or tile."""

    def __init__(self) -> None:
        self._executor = ThreadPoolExecutor(MAX_CONCURRENT_CALLS)

    async def run_call(self, call_provider: Callable[[], ResultT]) -> ResultT:
        return await asyncio.wrap_future(self._executor.submit(call_provider))
