import re


def read_latest_code(providers, address):
    return re.search(r"\d{6}", providers.sms_sender.list_messages(address)[0].text).group()


async def request_code(client, providers, phone):
    (await client.post("/auth/code", json={"phone": phone})).raise_for_status()
    return read_latest_code(providers, phone)


async def post_code(client, phone, code):
    return await client.post("/auth/verify", json={"phone": phone, "code": code})


def build_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"
