"""Single-use 6-digit codes with a lockout."""

import hmac
import math
import secrets
from contextlib import suppress
from datetime import timedelta
from ipaddress import IPv6Address, IPv6Network
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from pinpost.auth.errors import CodeExpiredError, CodeIncorrectError, CodeLockedError
from pinpost.auth.models import VerificationCode
from pinpost.hashing import compute_keyed_hash
from pinpost.rate_limits import RateLimit, consume_rate_limit
from pinpost.runtime import Context, Runtime
from pinpost.users.models import User

CODE_LIFETIME = timedelta(minutes=10)
LOCKOUT_DURATION = timedelta(minutes=10)
FAILURE_COUNT_RETENTION = timedelta(days=1)
MAX_FAILURE_COUNT = 5
ADDRESS_RATE_LIMITS = (
    RateLimit("code_resend", 1, timedelta(seconds=30)),
    RateLimit("code_requests_per_address", 5, timedelta(hours=1)),
)


async def consume_code_request_limits(context: Context, address: str, client_address: str) -> None:
    for limit in ADDRESS_RATE_LIMITS:
        await consume_rate_limit(context, limit, address)
    max_count = context.settings.code_requests_per_client_per_hour
    client_limit = RateLimit("code_requests_per_client", max_count, timedelta(hours=1))
    await consume_rate_limit(context, client_limit, _get_client_network(client_address))


async def issue_code(context: Context, subject: str) -> str:
    """Replace the code of `subject` and return the new one. The failure count is kept."""
    record = await _lock_record(context, subject)
    _raise_if_locked_out(context, record)
    code = f"{secrets.randbelow(1_000_000):06d}"
    record.code_hash = _hash_code(context, subject, code)
    record.expires_at = context.now + CODE_LIFETIME
    return code


async def consume_code(context: Context, subject: str, code: str) -> None:
    """Invalidate the code of `subject` if `code` matches it; otherwise raise."""
    record = await _lock_record(context, subject)
    _raise_if_locked_out(context, record)
    if not hmac.compare_digest(record.code_hash or "", _hash_code(context, subject, code)):
        await _commit_failure(context, record)
        _raise_if_locked_out(context, record)
        raise CodeIncorrectError("Code incorrect")
    if record.expires_at <= context.now:
        raise CodeExpiredError(f"code expired at {record.expires_at.isoformat()}")
    record.code_hash = None
    record.failure_count = 0


def build_email_subject(user_id: UUID, email: str) -> str:
    return f"{user_id}:{email}"


async def delete_user_codes(context: Context, user: User) -> None:
    is_email_code = VerificationCode.subject.startswith(build_email_subject(user.id, email=""))
    await context.session.execute(
        delete(VerificationCode).where(is_email_code | (VerificationCode.subject == user.phone))
    )


async def delete_stale_codes(runtime: Runtime) -> None:
    async with runtime.begin_transaction() as context:
        cutoff = context.now - FAILURE_COUNT_RETENTION
        await context.session.execute(
            delete(VerificationCode).where(VerificationCode.expires_at < cutoff)
        )


def _get_client_network(client_address: str) -> str:
    """Return the /64 network of an IPv6 address, since one client can use any address in it."""
    with suppress(ValueError):
        if IPv6Address(client_address).ipv4_mapped is None:
            return str(IPv6Network((client_address, 64), strict=False))
    return client_address


async def _lock_record(context: Context, subject: str) -> VerificationCode:
    """Insert or lock the row of `subject`. The no-op update takes the row lock."""
    statement = (
        insert(VerificationCode)
        .values(subject=subject, expires_at=context.now)
        .on_conflict_do_update(index_elements=["subject"], set_={"subject": subject})
        .returning(VerificationCode)
    )
    return (await context.session.scalars(statement)).one()


async def _commit_failure(context: Context, record: VerificationCode) -> None:
    """Commit here, because the error that follows rolls the request's transaction back."""
    record.failure_count += 1
    if record.failure_count >= MAX_FAILURE_COUNT:
        record.failure_count = 0
        record.code_hash = None
        record.expires_at = context.now
        record.locked_until = context.now + LOCKOUT_DURATION
    await context.session.commit()


def _raise_if_locked_out(context: Context, record: VerificationCode) -> None:
    if record.locked_until and record.locked_until > context.now:
        remaining_seconds = math.ceil((record.locked_until - context.now).total_seconds())
        raise CodeLockedError("Code incorrect", retry_after_seconds=remaining_seconds)


def _hash_code(context: Context, subject: str, code: str) -> str:
    return compute_keyed_hash(context.settings, "verification_code", f"{subject}:{code}")
