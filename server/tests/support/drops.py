from uuid import uuid4

from tests.support.clients import read_json
from tests.support.places import DEFAULT_PLACE_FIELDS

UNREGISTERED_PHONE = "+12025550142"


def build_page(*blocks):
    return {"id": str(uuid4()), "blocks": list(blocks)}


def build_text_block(text="Happy birthday!"):
    return {"type": "text", "text": text}


def build_draft(**fields):
    return {
        "revision": 0,
        "recipientName": "Maya",
        "recipientPhone": UNREGISTERED_PHONE,
        "placeId": DEFAULT_PLACE_FIELDS["id"],
        "amountCents": 2500,
        "pages": [build_page(build_text_block())],
    } | fields


async def put_draft(sender, drop_id=None, **fields):
    return await sender.put(f"/drops/{drop_id or uuid4()}", json=build_draft(**fields))


async def create_draft(sender, **fields):
    return read_json(await put_draft(sender, **fields))


async def post_send(sender, draft):
    return await sender.post(f"/drops/{draft['id']}/send", json={"revision": draft["revision"]})


async def create_sent_drop(sender, recipient=None, **fields):
    """Return the sender's view of a new sent Drop."""
    if recipient:
        fields["recipientPhone"] = recipient.phone
    return read_json(await post_send(sender, await create_draft(sender, **fields)))


async def create_opened_drop(sender, recipient, **fields):
    """Return the recipient's view of a new opened Drop."""
    drop = await create_sent_drop(sender, recipient, **fields)
    return read_json(await recipient.post(f"/drops/{drop['id']}/open"))


async def get_drop(user, drop):
    return read_json(await user.get(f"/drops/{drop['id']}"))


async def list_drops(user, role, **params):
    return read_json(await user.get("/drops", params={"role": role, **params}))["items"]
