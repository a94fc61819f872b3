"""Sliding-window rate limits, counted in PostgreSQL so that all workers share them."""

import math
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import BigInteger, Index, delete, func, select
from sqlalchemy.orm import Mapped, mapped_column

from pinpost.database import Base
from pinpost.errors import RateLimitedError
from pinpost.hashing import compute_keyed_hash
from pinpost.runtime import Context, Runtime


class RateLimitEvent(Base):
    __tablename__ = "rate_limit_events"
    __table_args__ = (Index(None, "key_hash", "expires_at"),)

    id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    key_hash: Mapped[str]
    expires_at: Mapped[datetime]


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_count: int
    window: timedelta


async def check_rate_limit(context: Context, limit: RateLimit, key: str) -> None:
    """Raise RateLimitedError if `key` has reached `limit`. Locks `key` until the commit."""
    key_hash = compute_keyed_hash(context.settings, limit.name, key)
    await context.session.execute(
        select(func.pg_advisory_xact_lock(func.hashtextextended(key_hash, 0)))
    )
    blocked_until = await context.session.scalar(
        select(RateLimitEvent.expires_at)
        .where(RateLimitEvent.key_hash == key_hash, RateLimitEvent.expires_at > context.now)
        .order_by(RateLimitEvent.expires_at.desc())
        .offset(limit.max_count - 1)
        .limit(1)
    )
    if blocked_until:
        raise RateLimitedError(
            f"{limit.name} allows {limit.max_count} per {limit.window.total_seconds():.0f} s",
            retry_after_seconds=math.ceil((blocked_until - context.now).total_seconds()),
        )


def record_rate_limit_event(context: Context, limit: RateLimit, key: str) -> None:
    key_hash = compute_keyed_hash(context.settings, limit.name, key)
    context.session.add(RateLimitEvent(key_hash=key_hash, expires_at=context.now + limit.window))


async def consume_rate_limit(context: Context, limit: RateLimit, key: str) -> None:
    await check_rate_limit(context, limit, key)
    record_rate_limit_event(context, limit, key)


async def delete_expired_rate_limit_events(runtime: Runtime) -> None:
    async with runtime.begin_transaction() as context:
        await context.session.execute(
            delete(RateLimitEvent).where(RateLimitEvent.expires_at <= context.now)
        )
