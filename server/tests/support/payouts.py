from dev.fakes.outcomes import ACCOUNT_MASKS, Outcome
from pinpost.pagination import PageRequest
from pinpost.wallet.payouts.accounts import set_place_payout_account
from pinpost.wallet.payouts.places import list_place_payouts

ROUTING_NUMBER = "123456780"


async def set_payout_account(runtime, place, outcome=Outcome.SUCCESS, **fields):
    """Give `place` an account whose payouts have `outcome`."""
    default_fields = {
        "legal_name": f"{place.name} Inc.",
        "routing_number": ROUTING_NUMBER,
        "account_number": f"990000{ACCOUNT_MASKS[outcome]}",
    }
    return await set_place_payout_account(runtime, place.id, **default_fields | fields)


async def list_payouts(runtime, place):
    """Return the status and amount of each payout, newest first."""
    async with runtime.begin_transaction() as context:
        page = await list_place_payouts(context, place.id, PageRequest())
    return [(payout.status, payout.amount_cents) for payout in page.items]
