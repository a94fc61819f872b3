from uuid import UUID

from sqlalchemy import Select, exists, select
from sqlalchemy.orm import joinedload

from pinpost.errors import NotFoundError
from pinpost.providers.payments import TransferKind
from pinpost.runtime import Context, Runtime
from pinpost.wallet.errors import TransferConflictError
from pinpost.wallet.ledger import Owner, lock_owner
from pinpost.wallet.transfers.models import UNFINISHED_STATUSES, Transfer

IDENTIFYING_FIELDS = ("user_id", "kind", "method", "amount_cents", "bank_link_id")


def select_transfers() -> Select[Transfer]:
    return select(Transfer).options(joinedload(Transfer.bank_link))


def get_owner(transfer: Transfer) -> Owner:
    return Owner(user_id=transfer.user_id, place_id=transfer.place_id)


async def fetch_transfer(
    runtime: Runtime, user_id: UUID, kind: TransferKind, transfer_id: UUID
) -> Transfer:
    async with runtime.begin_transaction() as context:
        transfer = await context.session.scalar(
            select_transfers().filter_by(id=transfer_id, user_id=user_id, kind=kind)
        )
    if transfer is None:
        raise NotFoundError(f"{kind}_id={transfer_id} does not exist")
    return transfer


async def lock_transfer(context: Context, transfer: Transfer) -> Transfer:
    """Lock the owner and then the row of `transfer`, and return its current state."""
    await lock_owner(context, get_owner(transfer))
    return await context.session.get_one(
        Transfer, transfer.id, with_for_update={"key_share": True}, populate_existing=True
    )


async def is_repeated_request(context: Context, transfer: Transfer) -> bool:
    """Return whether the unsaved `transfer` exists. Raise if its `id` names a different one."""
    stored_transfer = await context.session.get(Transfer, transfer.id)
    if stored_transfer is None:
        return False
    if any(
        getattr(stored_transfer, name) != getattr(transfer, name) for name in IDENTIFYING_FIELDS
    ):
        raise TransferConflictError(f"id={transfer.id} belongs to a different transfer")
    return True


async def has_pending_transfers(context: Context, user_id: UUID) -> bool:
    """Return whether a top-up or withdrawal of the user has no outcome yet."""
    statement = exists().where(
        Transfer.user_id == user_id, Transfer.status.in_(UNFINISHED_STATUSES)
    )
    return bool(await context.session.scalar(select(statement)))
