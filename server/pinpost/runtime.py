"""The two objects that service functions take as their first parameter."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, async_sessionmaker

from pinpost.config import Settings
from pinpost.database import create_engine
from pinpost.providers.container import Providers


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

    @asynccontextmanager
    async def begin_transaction(self) -> AsyncIterator[Context]:
        """Yield a Context that commits on normal exit and rolls back on an exception."""
        async with self._create_session() as session:
            yield Context(session, self.settings, self.providers.clock.get_time())
            await session.commit()
