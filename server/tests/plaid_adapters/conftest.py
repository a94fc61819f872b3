import pytest

from pinpost.providers.plaid.bank_linker import PlaidBankLinker
from pinpost.providers.plaid.client import PlaidClient, PlaidSettings
from pinpost.providers.plaid.payments import PlaidPayments
from tests.support.clients import BASE_URL
from tests.support.plaid import PlaidStandIn


@pytest.fixture
def plaid(httpserver):
    return PlaidStandIn(httpserver)


@pytest.fixture
def plaid_client(httpserver):
    return PlaidClient(
        PlaidSettings(
            url=httpserver.url_for("/").rstrip("/"),
            client_id="client-1",
            secret="secret-1",
            redirect_uri=f"{BASE_URL}/plaid",
        )
    )


@pytest.fixture
def payments(plaid_client, clock):
    return PlaidPayments(plaid_client, clock)


@pytest.fixture
def bank_linker(plaid_client, clock):
    return PlaidBankLinker(plaid_client, clock, f"{BASE_URL}/webhooks/bank-links")
