"""The two objects that service functions take as their first parameter."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import datetime

import sqlalchemy.exc
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, async_sessionmaker

from pinpost.config import Settings
from pinpost.database import create_engine
from pinpost.providers.container import Providers

CONNECTION_WAIT_TIMEOUT_SECONDS = 30


@dataclass(frozen=True)
class Context:
    """One database transaction. It has no providers, so none is called under a row lock."""

    session: AsyncSession
    settings: Settings
    now: datetime


class Runtime:
    """Process-wide resources, for work that calls a provider between transactions."""

    def __init__(
        self, settings: Settings, providers: Providers, engine: AsyncEngine | None = None
    ) -> None:
        self.settings = settings
        self.providers = providers
        self.engine = engine or create_engine(settings)
        self._create_session = async_sessionmaker(self.engine, expire_on_commit=False)
        self._connection_semaphore = asyncio.Semaphore(settings.database_pool_size)

    @asynccontextmanager
    async def begin_transaction(self) -> AsyncIterator[Context]:
        """Yield a Context that commits on normal exit and rolls back on an exception."""
        async with self._reserve_connection(), self._create_session() as session:
            yield Context(session, self.settings, self.providers.clock.get_time())
            await session.commit()

    @asynccontextmanager
    async def _reserve_connection(self) -> AsyncIterator[None]:
        """Wait in order of arrival. The pool alone lets new requests overtake waiting ones."""
        try:
            async with asyncio.timeout(CONNECTION_WAIT_TIMEOUT_SECONDS):
                await self._connection_semaphore.acquire()
        except TimeoutError:
            raise sqlalchemy.exc.TimeoutError(
                f"no connection became free within {CONNECTION_WAIT_TIMEOUT_SECONDS} s"
            ) from None
        try:
            yield
        finally:
            self._connection_semaphore.release()
