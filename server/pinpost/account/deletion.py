"""Account deletion. The user row and the ledger remain, without the data that names a person."""

from uuid import UUID

from sqlalchemy import ColumnElement, func, select

from pinpost.account.erasure import erase_personal_data
from pinpost.account.errors import DeletionBlockedError
from pinpost.account.schemas import DeletionBlocker, DeletionStatus
from pinpost.auth.sessions import revoke_all_sessions
from pinpost.drops.lifecycle import expire_drop
from pinpost.drops.models import Drop, DropStatus
from pinpost.drops.queries import find_and_lock_drop
from pinpost.drops.status import REDEEMABLE_STATUSES
from pinpost.runtime import Context
from pinpost.users.models import User
from pinpost.users.service import lock_address, lock_user
from pinpost.wallet.ledger import Owner, get_balance_cents
from pinpost.wallet.transfers.queries import has_pending_transfers


async def get_deletion_status(context: Context, user_id: UUID) -> DeletionStatus:
    balance_cents = await get_balance_cents(context, Owner(user_id=user_id))
    scheduled_drop_count = await _count_drops(
        context, (Drop.sender_id == user_id) & (Drop.status == DropStatus.SCHEDULED)
    )
    is_blocking = {
        DeletionBlocker.BALANCE: balance_cents != 0,
        DeletionBlocker.PENDING_TRANSFER: await has_pending_transfers(context, user_id),
        DeletionBlocker.SCHEDULED_DROP: scheduled_drop_count > 0,
    }
    return DeletionStatus(
        blockers=[blocker for blocker in DeletionBlocker if is_blocking[blocker]],
        balance_cents=balance_cents,
        scheduled_drop_count=scheduled_drop_count,
        unredeemed_gift_count=await _count_drops(context, _build_unredeemed_filter(user_id)),
    )


async def delete_account(context: Context, user: User) -> None:
    await _lock_account(context, user)
    status = await get_deletion_status(context, user.id)
    if status.blockers:
        raise DeletionBlockedError(f"blockers={','.join(status.blockers)}")
    while drop := await find_and_lock_drop(context, _build_unredeemed_filter(user.id)):
        await expire_drop(context, drop)
    await erase_personal_data(context, user)
    await revoke_all_sessions(context, user.id)


async def _lock_account(context: Context, user: User) -> None:
    """Exclude concurrent deliveries, redemptions and transfers until the commit."""
    for address in user.addresses:
        await lock_address(context, address)
    await context.session.execute(
        select(Drop.id)
        .where((Drop.sender_id == user.id) | (Drop.recipient_user_id == user.id))
        .order_by(Drop.id)
        .with_for_update()
    )
    await lock_user(context, user.id)


def _build_unredeemed_filter(recipient_id: UUID) -> ColumnElement[bool]:
    return (Drop.recipient_user_id == recipient_id) & Drop.status.in_(REDEEMABLE_STATUSES)


async def _count_drops(context: Context, drop_filter: ColumnElement[bool]) -> int:
    return (await context.session.scalars(select(func.count()).where(drop_filter))).one()
