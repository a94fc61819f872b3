from uuid import UUID

from sqlalchemy import exists, func, select
from sqlalchemy.dialects.postgresql import insert

from pinpost.errors import UnauthorizedError
from pinpost.runtime import Context
from pinpost.users.addresses import hash_address
from pinpost.users.models import User


async def lock_user(context: Context, user_id: UUID) -> User:
    """Lock and reload the user. FOR NO KEY UPDATE leaves foreign key checks unblocked."""
    return await context.session.get_one(
        User, user_id, with_for_update={"key_share": True}, populate_existing=True
    )


async def lock_active_user(context: Context, user_id: UUID) -> User:
    """Lock the user, and raise if their account was deleted after the request authenticated."""
    user = await lock_user(context, user_id)
    if user.deleted_at:
        raise UnauthorizedError(f"user_id={user_id} is deleted")
    return user


async def lock_address(context: Context, address: str) -> None:
    """Serialize delivery to `address` with its verification, so that neither misses the other."""
    await context.session.execute(
        select(func.pg_advisory_xact_lock(func.hashtextextended(address, 0)))
    )


async def find_user_by_address(context: Context, address: str) -> User | None:
    """Return the user whose phone number or verified e-mail address is `address`."""
    return await context.session.scalar(
        select(User).where((User.phone == address) | (User.email == address))
    )


async def find_deleted_user(context: Context, phone: str) -> User | None:
    """Return the most recently deleted user who had `phone`."""
    return await context.session.scalar(
        select(User)
        .where(User.deleted_phone_hash == hash_address(context.settings, phone))
        .order_by(User.deleted_at.desc())
        .limit(1)
    )


async def is_phone_suspended(context: Context, phone: str) -> bool:
    """Include deleted accounts, so that deleting one before its suspension does not evade it."""
    phone_hash = hash_address(context.settings, phone)
    is_suspended = exists().where(
        (User.phone == phone) | (User.deleted_phone_hash == phone_hash),
        User.suspended_at.is_not(None),
    )
    return bool(await context.session.scalar(select(is_suspended)))


async def get_or_create_user(context: Context, phone: str) -> User:
    await context.session.execute(
        insert(User).values(phone=phone, created_at=context.now).on_conflict_do_nothing()
    )
    return (await context.session.scalars(select(User).where(User.phone == phone))).one()
