from datetime import timedelta

from tests.support.clients import read_json
from tests.support.drops import create_draft, create_sent_drop


async def list_recent_recipients(user):
    return read_json(await user.get("/contacts/recent"))["items"]


async def test_lists_the_last_eight_recipients_newest_first(sender, clock):
    phones = [f"+1202555011{index}" for index in range(9)]
    for phone in phones:
        clock.advance_time(timedelta(minutes=1))
        await create_sent_drop(sender, recipientPhone=phone, amountCents=500)

    recipients = await list_recent_recipients(sender)

    assert [recipient["phone"] for recipient in recipients] == list(reversed(phones[1:]))


async def test_repeat_recipient_appears_once_with_the_latest_gift(sender, clock, place):
    await create_sent_drop(sender, amountCents=500)
    clock.advance_time(timedelta(minutes=1))
    await create_sent_drop(sender, amountCents=700)

    [recipient] = await list_recent_recipients(sender)

    assert (recipient["lastPlace"]["id"], recipient["lastAmountCents"]) == (place.id, 700)


async def test_drafts_and_cancelled_drops_are_not_recent(sender):
    await create_draft(sender)
    drop = await create_sent_drop(sender)
    await sender.post(f"/drops/{drop['id']}/cancel")

    assert await list_recent_recipients(sender) == []


async def test_another_users_recipients_are_not_listed(sender, unrelated_user):
    await create_sent_drop(sender)

    assert await list_recent_recipients(unrelated_user) == []
