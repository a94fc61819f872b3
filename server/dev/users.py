"""Creation of users with a balance, for the seed and for tests."""

import secrets
from dataclasses import replace

from pinpost.runtime import Context
from pinpost.users.models import KycStatus, User
from pinpost.users.service import find_user_by_address, get_or_create_user, lock_address
from pinpost.wallet.ledger import Owner, post_transaction
from pinpost.wallet.limits import LIMIT_WINDOW
from pinpost.wallet.models import TransactionType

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
        owner = Owner(user_id=user.id)
        await post_transaction(
            earlier_context, owner, TransactionType.TOPUP, balance_cents, ref="opening-balance"
        )
    return user
