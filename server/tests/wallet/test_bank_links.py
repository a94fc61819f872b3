import asyncio

import pytest
from sqlalchemy import text

from dev.fakes.outcomes import Outcome
from pinpost.config import Settings
from pinpost.providers.errors import ProviderUnavailableError
from pinpost.scheduler import run_all_jobs
from pinpost.wallet.banks.jobs import REVOCATION_RETRY_DELAY
from tests.support.clients import read_error, read_json
from tests.support.wallet import (
    RETRY_DELAY,
    RETURN_URL,
    advance_clock,
    create_bank_topup,
    link_bank,
    list_bank_links,
    post_card_topup,
    post_link_completion,
    post_link_session,
    submit_hosted_page,
)

pytestmark = pytest.mark.usefixtures("clean_audit")


async def test_linked_bank_is_listed_without_its_credentials(user):
    bank_link = await link_bank(user)

    assert await list_bank_links(user) == [
        {
            "id": bank_link["id"],
            "status": "active",
            "institutionName": "Harbor Bank",
            "accountName": "Checking",
            "mask": "4821",
        }
    ]


async def test_abandoned_page_links_nothing(user):
    assert await link_bank(user, Outcome.ABANDONED) is None


async def test_hosted_page_redirects_to_the_return_url(user):
    link_session = read_json(await post_link_session(user))

    response = await submit_hosted_page(user, link_session, Outcome.SUCCESS)

    assert response.headers["Location"] == RETURN_URL


async def test_concurrent_completions_store_one_link(user):
    link_session = read_json(await post_link_session(user))
    await submit_hosted_page(user, link_session, Outcome.SUCCESS)

    responses = await asyncio.gather(*(post_link_completion(user, link_session) for _ in range(5)))

    [bank_link] = await list_bank_links(user)
    assert [read_json(response)["bankLink"] for response in responses] == [bank_link] * 5


async def test_linking_an_account_again_replaces_its_link(user):
    await link_bank(user)

    new_link = await link_bank(user)

    assert await list_bank_links(user) == [new_link]


async def test_tokens_are_encrypted_at_rest(user, runtime, providers):
    await link_bank(user)
    [link_token] = providers.bank_linker.sessions

    async with runtime.begin_transaction() as context:
        link_row = await context.session.scalar(text("SELECT t::text FROM bank_links t"))
        session_row = await context.session.scalar(text("SELECT t::text FROM bank_link_sessions t"))

    assert f"access-{link_token}" not in link_row
    assert link_token not in session_row


async def test_another_user_cannot_complete_a_session(user, unrelated_user):
    link_session = read_json(await post_link_session(user))
    await submit_hosted_page(user, link_session, Outcome.SUCCESS)

    assert read_error(await post_link_completion(unrelated_user, link_session)) == (
        404,
        "not_found",
    )


async def test_another_user_cannot_remove_a_link(user, unrelated_user):
    bank_link = await link_bank(user)

    response = await unrelated_user.delete(f"/wallet/bank-links/{bank_link['id']}")

    assert read_error(response) == (404, "not_found")


async def test_removal_revokes_the_token_at_the_provider_once(user, runtime, providers):
    bank_link = await link_bank(user)
    [link_token] = providers.bank_linker.sessions

    await user.delete(f"/wallet/bank-links/{bank_link['id']}")
    await asyncio.gather(run_all_jobs(runtime), run_all_jobs(runtime))

    assert await list_bank_links(user) == []
    assert providers.bank_linker.revoked_access_tokens == [f"access-{link_token}"]


async def test_revocation_is_retried_after_an_outage(user, runtime, providers, client):
    bank_link = await link_bank(user)
    providers.bank_linker.revocation_error = ProviderUnavailableError("timeout")
    await user.delete(f"/wallet/bank-links/{bank_link['id']}")
    await run_all_jobs(runtime)

    providers.bank_linker.revocation_error = None
    await advance_clock(client, REVOCATION_RETRY_DELAY)

    assert len(providers.bank_linker.revoked_access_tokens) == 1


async def test_revocation_waits_for_an_unanswered_transfer(user, providers, client):
    providers.payments.error_after_acceptance = ProviderUnavailableError("timeout")
    topup = await create_bank_topup(user)

    await user.delete(f"/wallet/bank-links/{topup['bankLink']['id']}")
    await advance_clock(client, RETRY_DELAY)

    assert providers.bank_linker.revoked_access_tokens == []


async def test_revocation_webhook_removes_the_link(user, client, providers):
    await link_bank(user)
    [link_token] = providers.bank_linker.sessions

    await client.post("/webhooks/bank-links", json={"item_id": f"item-{link_token}"})

    assert await list_bank_links(user) == []


@pytest.mark.parametrize(
    "return_url",
    ["pinpost://wallet", "exp://192.0.2.1:8081/--/wallet", "http://localhost:8081/wallet"],
)
async def test_development_accepts_every_client_return_url(user, return_url):
    assert (await post_link_session(user, return_url)).status_code == 200


@pytest.mark.parametrize(
    "return_url",
    [
        "https://example.com/?pinpost://",
        "//example.com",
        "http://localhost:8081/",
        "exp://example.com",
        "pinpost://a\r\nSet-Cookie: a=b",
    ],
)
async def test_production_refuses_a_return_url_outside_the_app(user, settings, return_url):
    settings.return_url_pattern = Settings.model_fields["return_url_pattern"].default

    assert read_error(await post_link_session(user, return_url)) == (422, "invalid_request")
    assert read_error(await post_card_topup(user, returnUrl=return_url)) == (422, "invalid_request")
