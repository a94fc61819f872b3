from pinpost.wallet import ledger
from pinpost.wallet.audit.service import audit_ledger


async def get_balance_cents(runtime, user):
    async with runtime.begin_transaction() as context:
        return await ledger.get_balance_cents(context, ledger.Owner(user_id=user.user_id))


async def get_place_balance_cents(runtime, place):
    async with runtime.begin_transaction() as context:
        return await ledger.get_balance_cents(context, ledger.Owner(place_id=place.id))


async def list_violations(runtime):
    async with runtime.begin_transaction() as context:
        return await audit_ledger(context)
