"""The real adapters, with a provider that accepts connections and never answers."""

import asyncio
from dataclasses import replace

import pytest

from pinpost.providers.email import EmailContent, SmtpEmailSender, SmtpSettings
from pinpost.providers.sms import HttpSmsSender, SmsSettings
from tests.support.accounts import EMAIL
from tests.support.clients import read_error, read_json
from tests.support.drops import UNREGISTERED_PHONE
from tests.support.plaid import create_plaid_client, use_plaid_adapters
from tests.support.servers import TIMEOUT_SECONDS, create_unresponsive_server
from tests.support.wallet import RETURN_URL, link_bank, post_bank_topup, post_bank_withdrawal

pytestmark = pytest.mark.usefixtures("clean_audit")

# The largest size of asyncio's default thread pool.
MAX_DEFAULT_THREAD_COUNT = 32
CREDENTIALS = {"username": "pinpost", "password": "4c7e1b9f"}


def use_real_adapters(runtime, port, timeout_seconds):
    url = f"http://127.0.0.1:{port}"
    options = CREDENTIALS | {"timeout_seconds": timeout_seconds}
    use_plaid_adapters(runtime, create_plaid_client(url, timeout_seconds=timeout_seconds))
    runtime.providers = replace(
        runtime.providers,
        email_sender=SmtpEmailSender(
            SmtpSettings(host="127.0.0.1", port=port, from_address=EMAIL, **options)
        ),
        sms_sender=HttpSmsSender(SmsSettings(url=url, from_number="+12025550100", **options)),
    )


@pytest.fixture
def provider_timeouts(runtime):
    with create_unresponsive_server() as port:
        use_real_adapters(runtime, port, timeout_seconds=0.05)
        yield


@pytest.fixture
async def bank_link(sender):
    return await link_bank(sender)


@pytest.mark.parametrize(
    ("path", "body"),
    [
        ("/auth/code", {"phone": UNREGISTERED_PHONE}),
        ("/me/email/code", {"email": EMAIL}),
        ("/wallet/bank-link-sessions", {"returnUrl": RETURN_URL}),
    ],
)
async def test_timeout_gives_provider_unavailable(sender, provider_timeouts, path, body):
    assert read_error(await sender.post(path, json=body)) == (503, "provider_unavailable")


@pytest.mark.parametrize("post_transfer", [post_bank_topup, post_bank_withdrawal])
async def test_timeout_leaves_a_transfer_pending(
    sender, bank_link, provider_timeouts, post_transfer
):
    assert read_json(await post_transfer(sender, bank_link))["status"] == "pending"


async def call_plaid(providers):
    await providers.payments.list_transfer_events(after_id=0)


async def call_smtp(providers):
    await providers.email_sender.send_email(EMAIL, EmailContent(subject="", text="", html=""))


@pytest.mark.parametrize("call_provider", [call_plaid, call_smtp])
async def test_stalled_calls_do_not_delay_other_requests(runtime, client, call_provider):
    with create_unresponsive_server() as port:
        use_real_adapters(runtime, port, timeout_seconds=2 * TIMEOUT_SECONDS)
        calls = [call_provider(runtime.providers) for _ in range(MAX_DEFAULT_THREAD_COUNT)]
        stalled_calls = asyncio.gather(*calls, return_exceptions=True)

        response = await asyncio.wait_for(client.get("/tiles/0/0/0.png"), TIMEOUT_SECONDS)
    await stalled_calls

    assert response.status_code == 200
