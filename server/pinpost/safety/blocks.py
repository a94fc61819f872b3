"""Blocking. New Drops and replies from a blocked user are withheld until they are unblocked."""

from uuid import UUID

from sqlalchemy import delete, exists, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import aliased

from pinpost.drops.delivery import link_waiting_drops
from pinpost.drops.queries import get_drop
from pinpost.pagination import ItemList, PageRequest, fetch_page
from pinpost.runtime import Context
from pinpost.safety.models import UserBlock
from pinpost.safety.participants import get_other_participant_id
from pinpost.safety.schemas import BlockedPerson
from pinpost.users.models import User
from pinpost.users.service import find_deleted_user


async def block_person(context: Context, blocker_id: UUID, drop_id: UUID) -> UserBlock:
    """Block the other participant of `drop_id`. A repeat returns the stored block."""
    drop = await get_drop(context, blocker_id, drop_id)
    user = await context.session.get_one(User, get_other_participant_id(drop, blocker_id))
    key = {"blocker_id": blocker_id, "user_id": user.id}
    await context.session.execute(
        insert(UserBlock)
        .values(**key, name=user.display_name, created_at=context.now)
        .on_conflict_do_nothing()
    )
    return (await context.session.scalars(select(UserBlock).filter_by(**key))).one()


async def unblock_person(context: Context, blocker: User, user_id: UUID) -> None:
    await context.session.execute(
        delete(UserBlock).filter_by(blocker_id=blocker.id, user_id=user_id)
    )
    for address in blocker.addresses:
        await link_waiting_drops(context, blocker.id, address)


async def list_blocked_people(
    context: Context, blocker_id: UUID, page_request: PageRequest
) -> ItemList[BlockedPerson]:
    return await fetch_page(
        context.session,
        select(UserBlock).where(UserBlock.blocker_id == blocker_id),
        page_request,
        sort_columns=(UserBlock.created_at, UserBlock.id),
        build_item=BlockedPerson.model_validate,
    )


async def transfer_blocks_from_deleted_account(context: Context, user_id: UUID, phone: str) -> None:
    """Keep `user_id` blocked by those who blocked the last deleted account with `phone`."""
    deleted_user = await find_deleted_user(context, phone)
    if deleted_user is None:
        return
    newer_block = aliased(UserBlock)
    is_already_blocked = exists().where(
        newer_block.blocker_id == UserBlock.blocker_id, newer_block.user_id == user_id
    )
    await context.session.execute(
        update(UserBlock)
        .where(UserBlock.user_id == deleted_user.id, ~is_already_blocked)
        .values(user_id=user_id)
    )
