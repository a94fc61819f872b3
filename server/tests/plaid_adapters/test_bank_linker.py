from uuid import uuid4

import pytest

from pinpost.providers.bank_linker import BankAccount, HostedLink
from pinpost.providers.errors import ProviderRejectedError
from tests.support.plaid import CREDENTIALS

FINISHED_SESSION = {
    "link_session_id": "session-2",
    "results": {"item_add_results": [{"public_token": "public-token-1"}]},
}
EXITED_SESSION = {"link_session_id": "session-1"}


def add_link_token(plaid, **fields):
    plaid.add_response(
        "/link/token/get",
        link_token="link-token-1",
        created_at=None,
        expiration=None,
        metadata={},
        **fields,
    )


def add_linked_item(plaid, accounts, item):
    add_link_token(plaid, link_sessions=[EXITED_SESSION, FINISHED_SESSION])
    plaid.add_response(
        "/item/public_token/exchange", access_token="access-token-1", item_id="item-1"
    )
    plaid.add_response("/accounts/get", accounts=accounts, item=item)


def build_account(**fields):
    return {"account_id": "account-1", "subtype": "checking", "mask": "4821"} | fields


async def test_hosted_link_is_created_in_mobile_mode(plaid, bank_linker):
    user_id = uuid4()
    plaid.add_response(
        "/link/token/create",
        link_token="link-token-1",
        expiration="2027-03-10T16:00:00Z",
        hosted_link_url="https://link.example.com/1",
    )

    hosted_link = await bank_linker.create_hosted_link(user_id, "pinpost://wallet")

    assert hosted_link == HostedLink("link-token-1", "https://link.example.com/1")
    assert plaid.list_request_bodies("/link/token/create") == [
        {
            "client_name": "Pinpost",
            "language": "en",
            "country_codes": ["US"],
            "user": {"client_user_id": str(user_id)},
            "products": ["transfer"],
            "webhook": "https://pinpost.example.com/webhooks/bank-links",
            "redirect_uri": "https://pinpost.example.com/plaid",
            "hosted_link": {"is_mobile_app": True, "completion_redirect_uri": "pinpost://wallet"},
        }
    ]


async def test_finished_session_gives_its_account(plaid, bank_linker):
    add_linked_item(plaid, [build_account()], {"institution_name": "Harbor Bank"})

    account = await bank_linker.fetch_linked_account("link-token-1")

    assert account == BankAccount(CREDENTIALS, "Harbor Bank", "Checking", "4821", "item-1")


async def test_mask_and_institution_name_are_optional(plaid, bank_linker):
    add_linked_item(plaid, [build_account(mask=None)], {})

    account = await bank_linker.fetch_linked_account("link-token-1")

    assert (account.institution_name, account.mask) == ("Bank", None)


async def test_item_without_a_usable_account_is_removed(plaid, bank_linker):
    add_linked_item(plaid, [build_account(subtype="a future subtype")], {})
    plaid.add_response("/item/remove")

    with pytest.raises(ProviderRejectedError):
        await bank_linker.fetch_linked_account("link-token-1")

    assert plaid.list_request_bodies("/item/remove") == [{"access_token": "access-token-1"}]


@pytest.mark.parametrize(
    "fields",
    [
        {},
        {"link_sessions": [EXITED_SESSION]},
        {"link_sessions": [EXITED_SESSION | {"results": None}]},
    ],
)
async def test_unfinished_session_gives_no_account(plaid, bank_linker, fields):
    add_link_token(plaid, **fields)

    assert await bank_linker.fetch_linked_account("link-token-1") is None


async def test_revoking_a_removed_item_succeeds(plaid, bank_linker):
    plaid.add_error("/item/remove", 400, "ITEM_ERROR", "ITEM_NOT_FOUND")

    await bank_linker.revoke_access(CREDENTIALS)

    assert plaid.list_request_bodies("/item/remove") == [{"access_token": "access-token-1"}]


async def test_request_has_the_api_keys_and_version(plaid, bank_linker, httpserver):
    plaid.add_response("/item/remove")

    await bank_linker.revoke_access(CREDENTIALS)

    [(request, _)] = httpserver.log
    assert request.headers["PLAID-CLIENT-ID"] == "client-1"
    assert request.headers["PLAID-SECRET"] == "secret-1"
    assert request.headers["Plaid-Version"] == "2020-09-14"
