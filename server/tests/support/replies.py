from uuid import uuid4

from tests.support.clients import read_json


async def post_reply(author, drop, **fields):
    content = {} if "kind" in fields else {"kind": "text", "text": "Thank you!"}
    body = {"id": str(uuid4())} | content | fields
    return await author.post(f"/drops/{drop['id']}/replies", json=body)


async def create_reply(author, drop, **fields):
    return read_json(await post_reply(author, drop, **fields))


async def get_reply_page(user, drop, **params):
    return read_json(await user.get(f"/drops/{drop['id']}/replies", params=params))
