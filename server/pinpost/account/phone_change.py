"""Moving an account to a new phone number, which only support staff can do."""

from uuid import UUID

from pinpost.auth.sessions import revoke_all_sessions
from pinpost.errors import ConflictError
from pinpost.runtime import Context
from pinpost.users.service import find_user_by_address, is_phone_suspended, lock_address, lock_user


async def change_phone(context: Context, user_id: UUID, new_phone: str) -> None:
    """Assign `new_phone` and end every session, since the previous device may be lost."""
    user = await lock_user(context, user_id)
    await lock_address(context, new_phone)
    if user.deleted_at:
        raise ConflictError(f"user_id={user_id} is deleted")
    if owner := await find_user_by_address(context, new_phone):
        raise ConflictError(f"new_phone={new_phone} belongs to user_id={owner.id}")
    if await is_phone_suspended(context, new_phone):
        raise ConflictError(f"new_phone={new_phone} belonged to a suspended account")

    user.phone = new_phone
    await revoke_all_sessions(context, user_id)
