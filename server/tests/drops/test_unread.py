from uuid import uuid4

from tests.support.clients import read_json
from tests.support.drops import create_opened_drop, create_sent_drop


async def get_unread_counts(user):
    return read_json(await user.get("/drops/unread"))


async def test_unopened_drop_is_unread_for_its_recipient(sender, recipient):
    await create_sent_drop(sender, recipient)

    assert await get_unread_counts(recipient) == {"sender": 0, "recipient": 1}


async def test_opened_drop_is_read(sender, recipient):
    await create_opened_drop(sender, recipient)

    assert await get_unread_counts(recipient) == {"sender": 0, "recipient": 0}


async def test_reply_makes_the_drop_unread_for_its_sender(sender, recipient):
    drop = await create_opened_drop(sender, recipient)
    reply = {"id": str(uuid4()), "kind": "text", "text": "Thank you!"}

    await recipient.post(f"/drops/{drop['id']}/replies", json=reply)

    assert await get_unread_counts(sender) == {"sender": 1, "recipient": 0}
