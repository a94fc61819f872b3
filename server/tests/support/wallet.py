from datetime import timedelta
from uuid import uuid4

from dev.fakes.outcomes import Outcome
from pinpost.wallet.transfers.outbox import MAX_RETRY_DELAY_SECONDS
from tests.support.clients import read_json

RETURN_URL = "pinpost://wallet"
RETRY_DELAY = timedelta(seconds=MAX_RETRY_DELAY_SECONDS)


async def get_wallet(user):
    return read_json(await user.get("/wallet"))


async def list_transactions(user, **params):
    return read_json(await user.get("/wallet/transactions", params=params))["items"]


async def list_ledger_entries(user, **params):
    """Return the sorted (type, status, amount) of the user's transactions."""
    transactions = await list_transactions(user, **params)
    return sorted((item["type"], item["status"], item["amountCents"]) for item in transactions)


async def post_link_session(user, return_url=RETURN_URL):
    return await user.post("/wallet/bank-link-sessions", json={"returnUrl": return_url})


async def submit_hosted_page(user, resource, outcome):
    """Choose `outcome` on the fake page of a link session or a card top-up."""
    return await user.post(resource["hostedUrl"], data={"outcome": outcome})


async def post_link_completion(user, link_session):
    return await user.post(f"/wallet/bank-link-sessions/{link_session['id']}/complete")


async def link_bank(user, outcome=Outcome.SUCCESS):
    """Return a new bank link whose transfers have `outcome`."""
    link_session = read_json(await post_link_session(user))
    await submit_hosted_page(user, link_session, outcome)
    return read_json(await post_link_completion(user, link_session))["bankLink"]


async def list_bank_links(user):
    return read_json(await user.get("/wallet/bank-links"))["items"]


def build_transfer(method, **fields):
    return {"id": str(uuid4()), "method": method, "amountCents": 4000} | fields


def build_bank_transfer(bank_link):
    return build_transfer("bank", bankLinkId=bank_link["id"], legalName="Samuel Rivera")


async def post_bank_topup(user, bank_link, **fields):
    body = build_bank_transfer(bank_link) | {"hasDebitConsent": True} | fields
    return await user.post("/wallet/topups", json=body)


async def post_card_topup(user, **fields):
    body = build_transfer("card", returnUrl=RETURN_URL) | fields
    return await user.post("/wallet/topups", json=body)


async def create_bank_topup(user, outcome=Outcome.SUCCESS, **fields):
    return read_json(await post_bank_topup(user, await link_bank(user, outcome), **fields))


async def create_card_topup(user, outcome=Outcome.SUCCESS, **fields):
    topup = read_json(await post_card_topup(user, **fields))
    await submit_hosted_page(user, topup, outcome)
    return await complete_topup(user, topup)


async def complete_topup(user, topup):
    return read_json(await user.post(f"/wallet/topups/{topup['id']}/complete"))


async def get_topup(user, topup):
    return read_json(await user.get(f"/wallet/topups/{topup['id']}"))


async def post_bank_withdrawal(user, bank_link, **fields):
    return await user.post("/wallet/withdrawals", json=build_bank_transfer(bank_link) | fields)


async def create_bank_withdrawal(user, outcome=Outcome.SUCCESS, **fields):
    return read_json(await post_bank_withdrawal(user, await link_bank(user, outcome), **fields))


async def post_manual_withdrawal(user, **fields):
    body = build_transfer("manual", legalName="Samuel Rivera") | fields
    return await user.post("/wallet/withdrawals", json=body)


async def advance_clock(client, duration):
    """Advance the clock by `duration` and run every job."""
    response = await client.post("/dev/clock", json={"advanceSeconds": duration.total_seconds()})
    response.raise_for_status()
