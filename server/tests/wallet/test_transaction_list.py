from datetime import UTC, datetime

import pytest
from sqlalchemy import event

from dev.fakes.outcomes import RETURN_DELAY, Outcome
from tests.support.cli import run_command
from tests.support.clients import read_error, read_json
from tests.support.drop_actions import (
    DROP_LIFETIME,
    create_distant_place,
    post_cancel,
    post_check_in,
    post_move,
)
from tests.support.drops import create_opened_drop, create_sent_drop
from tests.support.wallet import (
    advance_clock,
    create_bank_topup,
    create_card_topup,
    list_ledger_entries,
    list_transactions,
)

pytestmark = pytest.mark.usefixtures("clean_audit")


async def count_list_statements(runtime, user):
    statements = []
    listener = (
        runtime.engine.sync_engine,
        "before_cursor_execute",
        lambda *arguments: statements.append(arguments),
    )
    event.listen(*listener)
    await list_transactions(user)
    event.remove(*listener)
    return len(statements)


async def test_hold_names_the_drop_the_recipient_and_the_place(sender):
    drop = await create_sent_drop(sender)

    [hold] = await list_transactions(sender, type="gift_hold")

    assert hold["dropId"] == drop["id"]
    assert hold["gift"] == {
        "counterpartyName": "Maya",
        "placeName": "Da Michele",
        "isDonation": False,
        "refundReason": None,
    }


async def test_hold_does_not_reveal_the_recipients_account_name(sender, recipient):
    await create_sent_drop(sender, recipient, recipientName=None)

    [hold] = await list_transactions(sender, type="gift_hold")

    assert hold["gift"]["counterpartyName"] == recipient.phone


async def test_donation_is_marked(sender, charity):
    await create_sent_drop(sender, placeId=charity.id)

    [hold] = await list_transactions(sender, type="gift_hold")

    assert hold["gift"]["isDonation"]


async def test_moving_and_redeeming_leave_the_senders_list_unchanged(
    sender, recipient, runtime, place
):
    distant_place = await create_distant_place(runtime)
    drop = await create_opened_drop(sender, recipient, placeId=distant_place.id)
    earlier_transactions = await list_transactions(sender)

    read_json(await post_move(recipient, drop, place))
    read_json(await post_check_in(recipient, drop))

    assert await list_transactions(sender) == earlier_transactions


async def test_payout_names_the_sender_and_the_moved_place(sender, recipient, runtime, place):
    distant_place = await create_distant_place(runtime)
    drop = await create_opened_drop(sender, recipient, placeId=distant_place.id)
    await post_move(recipient, drop, place)
    await post_check_in(recipient, drop)

    [payout] = await list_transactions(recipient)

    assert payout["gift"]["counterpartyName"] == "Sam Rivera"
    assert payout["gift"]["placeName"] == "Da Michele"


async def get_refund_reason(user):
    [refund] = await list_transactions(user, type="gift_refund")
    return refund["gift"]["refundReason"]


async def test_refund_reason_of_a_cancelled_drop(sender):
    await post_cancel(sender, await create_sent_drop(sender))

    assert await get_refund_reason(sender) == "cancelled"


async def test_refund_reason_of_an_expired_drop(sender, client):
    await create_sent_drop(sender)
    await advance_clock(client, DROP_LIFETIME)

    assert await get_refund_reason(sender) == "expired"


async def test_refund_reason_after_the_recipient_deletes_their_account(sender, recipient):
    await create_sent_drop(sender, recipient)
    (await recipient.delete("/me")).raise_for_status()

    assert await get_refund_reason(sender) == "ended_early"


async def test_refund_reason_of_an_unpaid_donation(sender, recipient, charity, runtime):
    drop = await create_opened_drop(sender, recipient, placeId=charity.id)
    await run_command(runtime, "drops", "refund", drop["id"], "--reason", "Charity closed")

    assert await get_refund_reason(sender) == "donation_unpaid"


async def test_reversal_names_the_returned_topup_and_its_bank(user, client):
    await create_bank_topup(user, Outcome.RETURNED)
    await advance_clock(client, RETURN_DELAY)

    [reversal] = await list_transactions(user, type="reversal")

    transfer = reversal["transfer"]
    assert (transfer["kind"], transfer["failureReason"]) == ("topup", "account_unavailable")
    assert transfer["bankLink"]["institutionName"] == "Riverside Savings"


async def test_type_filter_can_be_repeated(sender):
    await post_cancel(sender, await create_sent_drop(sender))

    transactions = await list_transactions(sender, type=["topup", "gift_refund"])

    assert [item["type"] for item in transactions] == ["gift_refund", "topup"]


async def test_month_filter_is_a_half_open_utc_interval(user, clock):
    clock.set_time(datetime(2027, 3, 31, 23, 59, 59, 999_999, tzinfo=UTC))
    await create_card_topup(user, amountCents=300)
    clock.set_time(datetime(2027, 4, 1, tzinfo=UTC))
    await create_card_topup(user, amountCents=400)

    assert await list_ledger_entries(user, month="2027-03") == [("topup", "settled", 300)]
    assert await list_ledger_entries(user, month="2027-04") == [("topup", "settled", 400)]


@pytest.mark.parametrize("params", [{"month": "2027-13"}, {"month": "March"}, {"type": "fee"}])
async def test_invalid_filter_is_refused(user, params):
    response = await user.get("/wallet/transactions", params=params)

    assert read_error(response) == (422, "invalid_request")


async def test_cursor_continues_the_list(sender):
    for _ in range(2):
        await create_sent_drop(sender)

    first_page = read_json(await sender.get("/wallet/transactions", params={"limit": 2}))
    remaining_items = await list_transactions(sender, cursor=first_page["nextCursor"])

    assert first_page["items"] + remaining_items == await list_transactions(sender)


async def test_list_excludes_other_users_transactions(sender, unrelated_user):
    assert await list_transactions(unrelated_user) == []


async def test_statement_count_does_not_grow_with_the_list(sender, runtime):
    await create_sent_drop(sender, amountCents=500)
    expected_count = await count_list_statements(runtime, sender)

    for _ in range(4):
        await create_sent_drop(sender, amountCents=500)
        await create_bank_topup(sender)

    assert await count_list_statements(runtime, sender) == expected_count
