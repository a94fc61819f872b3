"""Requests that change a user's addresses, preferences, contacts and blocks."""

import re
from uuid import uuid4

from pinpost.auth.sessions import decode_session_id, get_session_user
from tests.support.auth import post_code, read_latest_code, request_code
from tests.support.clients import UserClient, read_json
from tests.support.drops import create_sent_drop

EMAIL = "test@example.com"


async def sign_in(app, client, phone):
    """Sign in through the API and return a client for that user."""
    runtime = app.state.runtime
    code = await request_code(client, runtime.providers, phone)
    token = read_json(await post_code(client, phone, code))["token"]
    async with runtime.begin_transaction() as context:
        user = await get_session_user(context, decode_session_id(runtime.settings, token))
    return UserClient(app, user, token)


async def request_email_code(user, providers, email=EMAIL):
    (await user.post("/me/email/code", json={"email": email})).raise_for_status()
    return read_latest_code(providers, email)


async def post_email_code(user, code, email=EMAIL):
    return await user.post("/me/email/verify", json={"email": email, "code": code})


async def verify_email(user, providers, email=EMAIL):
    code = await request_email_code(user, providers, email)
    return read_json(await post_email_code(user, code, email))


async def create_email_drop(sender, email=EMAIL):
    return await create_sent_drop(sender, recipientPhone=None, recipientEmail=email)


async def get_preferences(user):
    return read_json(await user.get("/me/notifications"))


async def set_preference(user, event, **channels):
    preferences = await get_preferences(user)
    preferences[event] |= channels
    read_json(await user.put("/me/notifications", json=preferences))


def read_unsubscribe_url(text):
    return re.search(r"https://\S+/u/\w+", text).group()


async def put_contact(user, contact_id=None, **fields):
    return await user.put(f"/contacts/{contact_id or uuid4()}", json={"name": "Maya"} | fields)


async def create_contact(user, **fields):
    return read_json(await put_contact(user, **fields))


async def list_contacts(user):
    return read_json(await user.get("/contacts"))["items"]


async def post_block(user, drop):
    return await user.post("/blocks", json={"dropId": drop["id"]})


async def block_person(user, drop):
    return read_json(await post_block(user, drop))


async def delete_account(user):
    (await user.delete("/me")).raise_for_status()
