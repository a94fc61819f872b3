"""Creation of users with a balance, for the seed and for tests."""

import secrets
from dataclasses import replace
from uuid import UUID

from pinpost.providers.payments import TransferKind
from pinpost.runtime import Context
from pinpost.users.models import KycStatus, User
from pinpost.users.service import find_user_by_address, get_or_create_user, lock_address
from pinpost.wallet.limits import LIMIT_WINDOW
from pinpost.wallet.transfers.lifecycle import complete_transfer, start_topup
from pinpost.wallet.transfers.models import Transfer, TransferMethod

# Excludes 202, which the seed and the tests use for fixed numbers.
AREA_CODES = (*range(213, 220), *range(301, 306), *range(313, 322), *range(404, 411))


async def generate_unused_phone(context: Context) -> str:
    """Return a fictional 555-01xx number that has no account."""
    while True:
        phone = f"+1{secrets.choice(AREA_CODES)}55501{secrets.randbelow(100):02d}"
        await lock_address(context, phone)
        if await find_user_by_address(context, phone) is None:
            return phone


async def create_funded_user(
    context: Context,
    *,
    display_name: str,
    balance_cents: int,
    kyc_status: KycStatus,
    phone: str | None = None,
) -> User:
    user = await get_or_create_user(context, phone or await generate_unused_phone(context))
    user.display_name = display_name
    user.kyc_status = kyc_status
    if balance_cents:
        # Backdated, so that the opening balance does not count against the daily top-up limit.
        earlier_context = replace(context, now=context.now - LIMIT_WINDOW)
        await add_settled_topup(earlier_context, user.id, balance_cents)
    return user


async def add_settled_topup(context: Context, user_id: UUID, amount_cents: int) -> None:
    """Record a completed card top-up without a provider call or a limit check."""
    transfer = Transfer(
        user_id=user_id,
        kind=TransferKind.TOPUP,
        method=TransferMethod.CARD,
        amount_cents=amount_cents,
    )
    await start_topup(context, transfer)
    await complete_transfer(context, transfer)
