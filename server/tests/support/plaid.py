"""A local stand-in for Plaid's HTTP API."""

from dataclasses import replace

from pinpost.providers.bank_linker import BankCredentials
from pinpost.providers.plaid.bank_linker import PlaidBankLinker
from pinpost.providers.plaid.client import PlaidClient, PlaidSettings
from pinpost.providers.plaid.payments import PlaidPayments
from tests.support.clients import BASE_URL

CREDENTIALS = BankCredentials("access-token-1", "account-1")


class PlaidStandIn:
    def __init__(self, httpserver):
        self._httpserver = httpserver

    def add_response(self, path, status=200, **fields):
        """Answer the next request to `path`."""
        handler = self._httpserver.expect_oneshot_request(path, method="POST")
        handler.respond_with_json({"request_id": "request-1"} | fields, status)

    def add_error(self, path, status, error_type, error_code):
        self.add_response(
            path,
            status,
            error_type=error_type,
            error_code=error_code,
            error_message="",
            display_message=None,
        )

    def list_request_bodies(self, path):
        return [request.json for request, _ in self._httpserver.log if request.path == path]


def create_plaid_client(url, **settings):
    return PlaidClient(
        PlaidSettings(
            url=url.rstrip("/"),
            client_id="client-1",
            secret="secret-1",
            redirect_uri=f"{BASE_URL}/plaid",
            **settings,
        )
    )


def use_plaid_adapters(runtime, plaid_client):
    clock = runtime.providers.clock
    runtime.providers = replace(
        runtime.providers,
        bank_linker=PlaidBankLinker(plaid_client, clock, webhook_url=""),
        payments=PlaidPayments(plaid_client, clock),
    )


def build_authorization(decision="approved", code=None):
    rationale = {"code": code, "description": ""} if code else None
    return {"id": "authorization-1", "decision": decision, "decision_rationale": rationale}


def build_plaid_transfer(**fields):
    return {
        "id": "transfer-1",
        "type": "debit",
        "status": "pending",
        "created": "2027-03-10T15:30:00Z",
        "expected_settlement_date": "2027-03-11",
        "expected_funds_available_date": "2027-03-16",
    } | fields


def build_event(event_type, **fields):
    return {
        "event_id": 1,
        "event_type": event_type,
        "transfer_id": "transfer-1",
        "transfer_type": "debit",
        "failure_reason": None,
    } | fields
