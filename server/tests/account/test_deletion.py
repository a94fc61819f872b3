import asyncio
from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import Text, func, select

from dev.fakes.outcomes import Outcome
from pinpost.database import Base
from pinpost.scheduler import run_all_jobs
from tests.support.accounts import (
    EMAIL,
    block_person,
    create_contact,
    delete_account,
    set_preference,
    sign_in,
    verify_email,
)
from tests.support.cli import run_command
from tests.support.clients import read_error, read_json
from tests.support.drop_actions import DROP_LIFETIME, post_cancel, post_check_in, post_open
from tests.support.drops import (
    create_draft,
    create_opened_drop,
    create_sent_drop,
    get_drop,
    list_drops,
)
from tests.support.identity import submit_identity_check
from tests.support.ledger import get_balance_cents
from tests.support.media import build_media_pages, list_stored_files, upload_media
from tests.support.replies import create_reply
from tests.support.wallet import advance_clock, create_bank_topup, link_bank


@pytest.fixture
async def user(create_user, place):
    """A user whose balance is the amount of one Drop."""
    return await create_user("Lena Okafor", balance_cents=2500)


async def get_deletion_status(user):
    return read_json(await user.get("/me/deletion"))


async def find_tables_containing(runtime, text):
    async with runtime.begin_transaction() as context:
        return {
            table.name
            for table in Base.metadata.sorted_tables
            if await context.session.scalar(
                select(func.count()).where(table.table_valued().cast(Text).contains(text))
            )
        }


async def test_balance_blocks_deletion(user):
    assert (await get_deletion_status(user))["blockers"] == ["balance"]


async def test_pending_transfer_blocks_deletion(recipient):
    await create_bank_topup(recipient, Outcome.PENDING)

    assert (await get_deletion_status(recipient))["blockers"] == ["pending_transfer"]


async def test_scheduled_drop_blocks_deletion(user, clock):
    await create_sent_drop(user, deliverAt=(clock.get_time() + timedelta(days=1)).isoformat())

    assert (await get_deletion_status(user))["blockers"] == ["scheduled_drop"]


async def test_unredeemed_gift_is_counted_and_does_not_block(sender, recipient):
    await create_sent_drop(sender, recipient)

    status = await get_deletion_status(recipient)

    assert (status["blockers"], status["unredeemedGiftCount"]) == ([], 1)


async def test_blocked_deletion_changes_nothing(sender, user):
    drop = await create_sent_drop(sender, user)

    assert read_error(await user.delete("/me")) == (409, "deletion_blocked")
    assert (await get_drop(user, drop))["status"] == "sent"


async def test_deletion_revokes_the_token(recipient):
    await delete_account(recipient)

    assert read_error(await recipient.get("/me")) == (401, "unauthorized")


async def test_unredeemed_received_gifts_are_refunded(runtime, sender, recipient):
    await create_sent_drop(sender, recipient)
    await create_opened_drop(sender, recipient)

    await delete_account(recipient)

    assert await get_balance_cents(runtime, sender) == 10_000


async def test_deletion_racing_a_check_in_strands_no_money(runtime, sender, recipient):
    drop = await create_opened_drop(sender, recipient)

    deletion, _ = await asyncio.gather(recipient.delete("/me"), post_check_in(recipient, drop))

    balances = [await get_balance_cents(runtime, owner) for owner in (sender, recipient)]
    assert balances == ([10_000, 0] if deletion.is_success else [7500, 2500])


async def test_delivered_gift_stays_redeemable(runtime, user, recipient):
    drop = await create_sent_drop(user, recipient)
    await delete_account(user)

    await post_check_in(recipient, read_json(await post_open(recipient, drop)))

    assert await get_balance_cents(runtime, recipient) == 2500


async def test_delivered_card_keeps_its_media(runtime, user, recipient):
    media_id = await upload_media(user)
    await create_opened_drop(user, recipient, pages=build_media_pages(media_id))

    await delete_account(user)
    await run_all_jobs(runtime)

    assert (await recipient.get(f"/media/{media_id}")).status_code == 200


async def test_files_that_no_recipient_can_see_are_deleted(runtime, settings, user):
    await upload_media(user)
    await create_draft(user, pages=build_media_pages(await upload_media(user)))
    pages = build_media_pages(await upload_media(user))
    await post_cancel(user, await create_sent_drop(user, pages=pages))
    await create_sent_drop(user)

    await delete_account(user)
    await run_all_jobs(runtime)

    assert list_stored_files(settings) == []


async def test_only_payment_records_reference_a_deleted_user(runtime, place, user, recipient):
    drop = await create_opened_drop(user, recipient)
    await create_reply(user, drop)
    await block_person(user, drop)
    await create_contact(user)
    await set_preference(user, "reply", sms=False)
    await submit_identity_check(user)
    await link_bank(user)
    (await user.put(f"/favorites/{place.id}")).raise_for_status()
    new_place = {"id": str(uuid4()), "name": "Home", "category": "restaurant", "lat": 41, "lon": 14}
    read_json(await user.post("/places", json=new_place))

    await delete_account(user)

    table_names = await find_tables_containing(runtime, str(user.user_id))
    assert table_names == {"users", "drops", "wallet_transactions", "transfers", "bank_links"}


async def test_names_and_addresses_are_in_no_table(runtime, providers, user, recipient):
    await verify_email(user, providers)
    await create_opened_drop(user, recipient, recipientName="Little sister")
    bank_link = await link_bank(user)

    await delete_account(user)

    for text in ("Lena Okafor", user.phone, EMAIL, "Little sister", bank_link["institutionName"]):
        assert await find_tables_containing(runtime, text) == set()


async def test_same_number_starts_an_empty_account(app, client, sender, recipient):
    await create_sent_drop(sender, recipient)
    await delete_account(recipient)

    new_user = await sign_in(app, client, recipient.phone)

    assert await list_drops(new_user, "recipient") == []


async def test_later_refund_is_listed_for_support_staff(runtime, client, user):
    await create_sent_drop(user)
    await delete_account(user)
    await advance_clock(client, DROP_LIFETIME)

    result = await run_command(runtime, "payouts", "list")

    assert str(user.user_id) in result.output
    assert "$25.00" in result.output


async def test_support_staff_find_a_deleted_account_by_its_number(runtime, recipient):
    await delete_account(recipient)

    result = await run_command(runtime, "users", "show", recipient.phone)

    assert str(recipient.user_id) in result.output
