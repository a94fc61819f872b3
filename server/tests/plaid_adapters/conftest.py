import pytest

from pinpost.providers.plaid.bank_linker import PlaidBankLinker
from pinpost.providers.plaid.payments import PlaidPayments
from tests.support.clients import BASE_URL
from tests.support.plaid import PlaidStandIn, create_plaid_client


@pytest.fixture
def plaid(httpserver):
    return PlaidStandIn(httpserver)


@pytest.fixture
def plaid_client(httpserver):
    return create_plaid_client(httpserver.url_for("/"))


@pytest.fixture
def payments(plaid_client, clock):
    return PlaidPayments(plaid_client, clock)


@pytest.fixture
def bank_linker(plaid_client, clock):
    return PlaidBankLinker(plaid_client, clock, f"{BASE_URL}/webhooks/bank-links")
