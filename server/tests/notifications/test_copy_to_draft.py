import asyncio
from datetime import timedelta
from uuid import uuid4

from tests.support.clients import read_error, read_json
from tests.support.drops import create_draft, create_opened_drop, create_sent_drop, get_drop
from tests.support.ledger import get_balance_cents
from tests.support.media import build_media_pages, upload_media


async def post_copy(user, drop, draft_id=None):
    return await user.post(f"/drops/{drop['id']}/copy", json={"id": str(draft_id or uuid4())})


async def test_copy_has_the_same_card_and_gift(sender):
    drop = await create_sent_drop(sender, pages=build_media_pages(await upload_media(sender)))

    draft = read_json(await post_copy(sender, drop))

    for field in ("pages", "media", "placeId", "amountCents", "recipientName"):
        assert draft[field] == drop[field]


async def test_copy_is_a_draft_without_the_address(sender):
    draft = read_json(await post_copy(sender, await create_sent_drop(sender)))

    assert (draft["status"], draft["recipientPhone"]) == ("draft", None)


async def test_copy_of_a_scheduled_drop_keeps_its_time(sender, clock):
    deliver_at = clock.get_time() + timedelta(days=1)
    drop = await create_sent_drop(sender, deliverAt=deliver_at.isoformat())

    assert read_json(await post_copy(sender, drop))["deliverAt"] == drop["deliverAt"]


async def test_concurrent_repeats_give_one_draft_and_one_refund(runtime, sender):
    drop, draft_id = await create_sent_drop(sender), uuid4()

    first, second = await asyncio.gather(*(post_copy(sender, drop, draft_id) for _ in range(2)))

    assert read_json(first) == read_json(second)
    assert await get_balance_cents(runtime, sender) == 10_000


async def test_id_of_an_existing_draft_is_refused(sender):
    drop, draft = await create_sent_drop(sender), await create_draft(sender)

    assert read_error(await post_copy(sender, drop, draft["id"])) == (409, "conflict")


async def test_failed_copy_does_not_cancel(sender, unrelated_user):
    drop, draft = await create_sent_drop(sender), await create_draft(unrelated_user)

    assert read_error(await post_copy(sender, drop, draft["id"])) == (404, "not_found")
    assert (await get_drop(sender, drop))["status"] == "sent"


async def test_opened_drop_cannot_be_copied(sender, recipient):
    drop = await create_opened_drop(sender, recipient)

    assert read_error(await post_copy(sender, drop)) == (409, "invalid_drop_status")


async def test_recipient_cannot_copy(sender, recipient):
    drop = await create_sent_drop(sender, recipient)

    assert read_error(await post_copy(recipient, drop)) == (404, "not_found")
