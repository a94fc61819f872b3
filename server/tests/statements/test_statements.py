import asyncio
from dataclasses import replace
from datetime import UTC, datetime, timedelta
from io import BytesIO

import pytest
from pypdf import PdfReader

from dev.fakes.outcomes import Outcome
from pinpost.statements.service import CLOSING_DELAY
from pinpost.wallet.ledger import Owner, post_transaction
from pinpost.wallet.models import TransactionStatus, TransactionType, WalletTransaction
from tests.support.clients import read_error, read_json
from tests.support.drops import create_opened_drop, create_sent_drop
from tests.support.wallet import advance_clock, create_bank_withdrawal, create_card_topup

# The clock starts on 10 March 2027.
APRIL_START = datetime(2027, 4, 1, tzinfo=UTC)
MARCH_END = APRIL_START - timedelta(microseconds=1)


async def post_topups(runtime, user, settled_at, *amounts_cents):
    async with runtime.begin_transaction() as context:
        for amount_cents in amounts_cents:
            await post_transaction(
                replace(context, now=settled_at),
                Owner(user_id=user.user_id),
                TransactionType.TOPUP,
                amount_cents,
                ref="test",
            )


async def insert_march_topup(runtime, user, **fields):
    async with runtime.begin_transaction() as context:
        context.session.add(
            WalletTransaction(
                user_id=user.user_id,
                type=TransactionType.TOPUP,
                ref="test",
                created_at=MARCH_END,
                **fields,
            )
        )


async def list_statements(user):
    return read_json(await user.get("/wallet/statements"))["items"]


async def download_pdf(user, month):
    response = await user.get(f"/wallet/statements/{month}")
    assert response.headers["Content-Type"] == "application/pdf", response.text
    return response.content


async def download_text(user, month):
    pages = PdfReader(BytesIO(await download_pdf(user, month))).pages
    return " ".join(word for page in pages for word in page.extract_text().split())


async def test_new_user_has_no_statements(unrelated_user):
    assert await list_statements(unrelated_user) == []


async def test_list_carries_the_balance_into_a_month_without_activity(sender, clock):
    await create_sent_drop(sender, amountCents=2_500)
    clock.set_time(APRIL_START + CLOSING_DELAY)

    assert await list_statements(sender) == [
        {
            "month": "2027-04",
            "openingBalanceCents": 7_500,
            "closingBalanceCents": 7_500,
            "transactionCount": 0,
            "isPartial": True,
        },
        {
            "month": "2027-03",
            "openingBalanceCents": 0,
            "closingBalanceCents": 7_500,
            "transactionCount": 2,
            "isPartial": False,
        },
    ]


async def test_list_omits_months_without_activity_or_balance(sender, runtime, clock):
    await create_sent_drop(sender, amountCents=10_000)
    clock.set_time(datetime(2028, 1, 5, tzinfo=UTC))
    await post_topups(runtime, sender, clock.get_time(), 500)

    assert [item["month"] for item in await list_statements(sender)] == ["2028-01", "2027-03"]


async def test_statement_lists_transactions_between_the_balances(sender, clock):
    clock.set_time(APRIL_START + CLOSING_DELAY)
    drop = await create_sent_drop(sender, amountCents=2_500)
    clock.advance_time(timedelta(days=1))
    await sender.post(f"/drops/{drop['id']}/cancel")
    clock.advance_time(timedelta(days=30))

    assert (
        "Apr 1 Opening balance $100.00 "
        "Apr 1 Gift to Maya Da Michele -$25.00 $75.00 "
        "Apr 2 Refund of gift to Maya Cancelled · Da Michele +$25.00 $100.00 "
        "Apr 30 Closing balance $100.00"
    ) in await download_text(sender, "2027-04")


async def test_card_topup_names_its_method(unrelated_user):
    await create_card_topup(unrelated_user, amountCents=4_000)

    assert "Top-up Card +$40.00" in await download_text(unrelated_user, "2027-03")


async def test_returned_withdrawal_names_its_bank_account(sender, client):
    withdrawal = await create_bank_withdrawal(sender, Outcome.DECLINED, amountCents=4_000)
    await advance_clock(client, timedelta(days=1))

    text = await download_text(sender, "2027-03")

    account = "{institutionName} · {accountName} ending in {mask}".format(**withdrawal["bankLink"])
    assert f"Withdrawal {account} -$40.00 $60.00" in text
    assert f"Returned withdrawal {account} +$40.00 $100.00" in text


async def test_redeemed_gift_names_its_sender(sender, recipient, place):
    drop = await create_opened_drop(sender, recipient, amountCents=2_500)
    reading = {"lat": place.lat, "lon": place.lon, "accuracyMeters": 10}
    await recipient.post(
        f"/drops/{drop['id']}/check-in", json={"redeemCode": drop["redeemCode"], **reading}
    )

    assert "Gift from Sam Rivera Da Michele +$25.00" in await download_text(recipient, "2027-03")


async def test_current_month_includes_new_transactions(sender):
    await download_pdf(sender, "2027-03")
    await create_sent_drop(sender, amountCents=2_500)

    text = await download_text(sender, "2027-03")

    assert "MONEY IN $100.00 MONEY OUT $25.00 BALANCE SO FAR $75.00" in text


async def test_month_that_awaits_closing_ends_on_its_last_day(sender, clock):
    clock.set_time(APRIL_START)

    assert "Mar 31 Balance so far" in await download_text(sender, "2027-03")


async def test_months_are_half_open(unrelated_user, runtime, clock):
    await post_topups(runtime, unrelated_user, MARCH_END, 1_111)
    await post_topups(runtime, unrelated_user, APRIL_START, 2_222)
    clock.set_time(APRIL_START + CLOSING_DELAY)

    statements = await list_statements(unrelated_user)

    assert [item["closingBalanceCents"] for item in statements] == [3_333, 1_111]
    assert "MONEY IN $11.11" in await download_text(unrelated_user, "2027-03")
    assert "MONEY IN $22.22" in await download_text(unrelated_user, "2027-04")


async def test_topup_is_in_the_month_of_its_settlement(unrelated_user, runtime, clock):
    await insert_march_topup(
        runtime,
        unrelated_user,
        amount_cents=777,
        status=TransactionStatus.SETTLED,
        settled_at=APRIL_START,
    )
    clock.set_time(APRIL_START + CLOSING_DELAY)

    assert "$7.77" not in await download_text(unrelated_user, "2027-03")
    assert "Apr 1 Top-up +$7.77" in await download_text(unrelated_user, "2027-04")


@pytest.mark.parametrize("status", [TransactionStatus.PENDING, TransactionStatus.FAILED])
async def test_unsettled_topup_is_omitted(unrelated_user, runtime, status):
    await insert_march_topup(runtime, unrelated_user, amount_cents=777, status=status)

    assert "$7.77" not in await download_text(unrelated_user, "2027-03")


async def test_statement_omits_other_users_transactions(sender, unrelated_user):
    assert "$100.00" not in await download_text(unrelated_user, "2027-03")


async def test_long_statement_has_every_transaction(unrelated_user, runtime, clock):
    await post_topups(runtime, unrelated_user, clock.get_time(), *range(110, 170))

    text = await download_text(unrelated_user, "2027-03")

    assert all(text.count(f"+$1.{cents}") == 1 for cents in range(10, 70))
    assert "Page 4 of 4" in text


async def test_month_is_not_closed_while_its_last_requests_can_commit(sender, clock):
    clock.set_time(APRIL_START)

    assert [item["isPartial"] for item in await list_statements(sender)] == [True, True]


async def test_closed_statement_survives_a_rename(sender, clock):
    clock.set_time(APRIL_START + CLOSING_DELAY)
    original_pdf = await download_pdf(sender, "2027-03")

    await sender.patch("/me", json={"displayName": "Samira Rivera"})

    assert await download_pdf(sender, "2027-03") == original_pdf


async def test_concurrent_first_downloads_are_identical(sender, clock):
    clock.set_time(APRIL_START + CLOSING_DELAY)

    pdfs = await asyncio.gather(*(download_pdf(sender, "2027-03") for _ in range(3)))

    assert len(set(pdfs)) == 1


async def test_transaction_that_commits_after_midnight_is_included(sender, runtime, clock):
    clock.set_time(APRIL_START + CLOSING_DELAY)
    await download_pdf(sender, "2027-03")

    await post_topups(runtime, sender, MARCH_END, 500)

    assert "Closing balance $105.00" in await download_text(sender, "2027-03")


@pytest.mark.parametrize(
    "name",
    [
        "Zoë Müller",
        "Nguyễn",
        "Дмитрий",
        "Ελένη",
        "王小明",
        "さくら",
        "김민준",
        "مريم",
        "שרה",
        "สมชาย",
        "कमल",
        "🎉",
        "{nb}",
    ],
)
async def test_name_is_printed_in_its_script(sender, name):
    await create_sent_drop(sender, recipientName=name)

    assert name in await download_text(sender, "2027-03")


async def test_character_without_a_font_is_replaced(sender):
    await create_sent_drop(sender, recipientName="Maya𓀀")

    assert "Maya\ufffd" in await download_text(sender, "2027-03")


async def test_long_name_is_truncated(sender):
    await create_sent_drop(sender, recipientName="W" * 60)

    assert "W… Da Michele" in await download_text(sender, "2027-03")


@pytest.mark.parametrize("month", ["0000-01", "2027-02", "2027-04", "9999-12"])
async def test_month_outside_the_account_lifetime_is_not_found(sender, month):
    assert read_error(await sender.get(f"/wallet/statements/{month}")) == (404, "not_found")


@pytest.mark.parametrize("month", ["2027-13", "2027-3", "march"])
async def test_malformed_month_is_refused(sender, month):
    assert read_error(await sender.get(f"/wallet/statements/{month}")) == (422, "invalid_request")


async def test_statement_requires_sign_in(client):
    assert read_error(await client.get("/wallet/statements/2027-03")) == (401, "unauthorized")
