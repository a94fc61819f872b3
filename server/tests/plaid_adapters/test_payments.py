import socket
from dataclasses import replace
from datetime import UTC, datetime

import pytest

from pinpost.providers.errors import ProviderRejectedError, ProviderUnavailableError
from pinpost.providers.payments import (
    BankAccountNumbers,
    BankAccountType,
    BankTransferRequest,
    TransferDeclinedError,
    TransferKind,
)
from tests.support.plaid import CREDENTIALS, build_authorization, build_event, build_plaid_transfer
from tests.support.wallet import RETRY_DELAY, advance_clock, create_bank_topup, list_ledger_entries

AUTHORIZATION_PATH = "/transfer/authorization/create"
REQUEST = BankTransferRequest("key-1", TransferKind.TOPUP, CREDENTIALS, "Zoë Rivera", 1990)


def add_events(plaid, *events):
    plaid.add_response("/transfer/event/sync", transfer_events=events, has_more=False)


@pytest.mark.parametrize(
    ("kind", "transfer_type", "ach_class"),
    [
        (TransferKind.TOPUP, "debit", "web"),
        (TransferKind.WITHDRAWAL, "credit", "ppd"),
        (TransferKind.PLACE_PAYOUT, "credit", "ccd"),
    ],
)
async def test_authorization_request(plaid, payments, kind, transfer_type, ach_class):
    plaid.add_response(AUTHORIZATION_PATH, authorization=build_authorization())

    await payments.authorize_transfer(replace(REQUEST, kind=kind))

    assert plaid.list_request_bodies(AUTHORIZATION_PATH) == [
        {
            "access_token": "access-token-1",
            "account_id": "account-1",
            "type": transfer_type,
            "network": "ach",
            "amount": "19.90",
            "ach_class": ach_class,
            "user": {"legal_name": "Zoë Rivera"},
            "idempotency_key": "key-1",
        }
    ]


async def test_approval_without_a_risk_assessment_is_accepted(plaid, payments):
    plaid.add_response(
        AUTHORIZATION_PATH, authorization=build_authorization(code="MIGRATED_ACCOUNT_ITEM")
    )

    assert await payments.authorize_transfer(REQUEST) == "authorization-1"


@pytest.mark.parametrize(
    ("kind", "decision", "code", "reason"),
    [
        (TransferKind.TOPUP, "declined", "NSF", "insufficient_funds"),
        (TransferKind.WITHDRAWAL, "declined", "NSF", "declined"),
        (TransferKind.TOPUP, "declined", "A_FUTURE_CODE", "declined"),
        (TransferKind.TOPUP, "user_action_required", None, "relink_required"),
    ],
)
async def test_decline_reason(plaid, payments, kind, decision, code, reason):
    plaid.add_response(AUTHORIZATION_PATH, authorization=build_authorization(decision, code))

    with pytest.raises(TransferDeclinedError) as raised:
        await payments.authorize_transfer(replace(REQUEST, kind=kind))

    assert raised.value.reason == reason


@pytest.mark.parametrize(
    ("fields", "expected_at"),
    [
        ({"type": "debit"}, datetime(2027, 3, 16, 21, tzinfo=UTC)),
        ({"type": "credit"}, datetime(2027, 3, 11, 22, tzinfo=UTC)),
        ({"expected_funds_available_date": None}, datetime(2027, 3, 17, 15, 30, tzinfo=UTC)),
    ],
)
async def test_expected_time(plaid, payments, fields, expected_at):
    plaid.add_response("/transfer/create", transfer=build_plaid_transfer(**fields))

    transfer = await payments.create_transfer(REQUEST, "authorization-1")

    assert transfer.expected_at == expected_at


async def test_rejected_retry_finds_the_earlier_transfer(plaid, payments):
    plaid.add_error("/transfer/create", 400, "ITEM_ERROR", "ITEM_NOT_FOUND")
    plaid.add_response("/transfer/get", transfer=build_plaid_transfer())

    transfer = await payments.create_transfer(REQUEST, "authorization-1")

    assert transfer.provider_transfer_id == "transfer-1"


async def test_rejection_is_raised_if_no_transfer_exists(plaid, payments):
    plaid.add_error("/transfer/create", 400, "ITEM_ERROR", "ITEM_NOT_FOUND")
    plaid.add_error("/transfer/get", 404, "INVALID_REQUEST", "NOT_FOUND")

    with pytest.raises(ProviderRejectedError):
        await payments.create_transfer(REQUEST, "authorization-1")


@pytest.mark.parametrize(
    "error",
    [
        (500, "API_ERROR", "INTERNAL_SERVER_ERROR"),
        (429, "RATE_LIMIT_EXCEEDED", "RATE_LIMIT"),
        (400, "INSTITUTION_ERROR", "INSTITUTION_DOWN"),
        (400, "INVALID_INPUT", "INVALID_API_KEYS"),
    ],
)
async def test_error_that_leaves_the_outcome_unknown_is_retryable(plaid, payments, error):
    plaid.add_error("/transfer/create", *error)
    plaid.add_error("/transfer/get", *error)

    with pytest.raises(ProviderUnavailableError):
        await payments.create_transfer(REQUEST, "authorization-1")


async def test_gateway_error_page_is_retryable(httpserver, payments):
    httpserver.expect_request("/transfer/create").respond_with_data("<h1>Bad gateway</h1>", 502)

    with pytest.raises(ProviderUnavailableError, match="status_code=502"):
        await payments.create_transfer(REQUEST, "authorization-1")


async def test_timeout_is_retryable(plaid_client, payments):
    with socket.create_server(("127.0.0.1", 0)) as unresponsive_server:
        plaid_client.settings.url = f"http://127.0.0.1:{unresponsive_server.getsockname()[1]}"
        plaid_client.settings.timeout_seconds = 0.05

        with pytest.raises(ProviderUnavailableError):
            await payments.create_transfer(REQUEST, "authorization-1")


@pytest.mark.parametrize(
    ("plaid_event", "expected"),
    [
        (build_event("posted"), ("pending", None)),
        (build_event("settled"), ("pending", None)),
        (build_event("settled", transfer_type="credit"), ("completed", None)),
        (build_event("funds_available"), ("completed", None)),
        (build_event("failed"), ("failed", "declined")),
        (build_event("cancelled"), ("failed", "cancelled")),
        (build_event("returned", failure_reason={"failure_code": "R10"}), ("failed", "disputed")),
        (build_event("adjustment"), ("adjustment", None)),
        (build_event("sweep.returned", transfer_id=""), ("informational", None)),
        (build_event("a_future_type"), ("informational", None)),
    ],
)
async def test_event_conversion(plaid, payments, plaid_event, expected):
    add_events(plaid, plaid_event)

    [event] = await payments.list_transfer_events(0)

    assert (event.type, event.failure_reason) == expected


async def test_payout_account_numbers_are_exchanged_for_credentials(plaid, payments):
    plaid.add_response(
        "/transfer/migrate_account", access_token="access-token-1", account_id="account-1"
    )
    numbers = BankAccountNumbers("123456780", "9900004821", BankAccountType.CHECKING)

    assert await payments.register_payout_account(numbers) == CREDENTIALS


async def test_topup_reuses_its_authorization_after_a_server_error(
    plaid, payments, runtime, client, unrelated_user
):
    runtime.providers = replace(runtime.providers, payments=payments)
    plaid.add_response(AUTHORIZATION_PATH, authorization=build_authorization())
    plaid.add_error("/transfer/create", 500, "API_ERROR", "INTERNAL_SERVER_ERROR")
    plaid.add_response("/transfer/create", transfer=build_plaid_transfer())
    add_events(plaid, build_event("funds_available"))
    add_events(plaid)

    await create_bank_topup(unrelated_user)
    await advance_clock(client, RETRY_DELAY)

    bodies = plaid.list_request_bodies("/transfer/create")
    assert [body["authorization_id"] for body in bodies] == ["authorization-1"] * 2
    assert await list_ledger_entries(unrelated_user) == [("topup", "settled", 4000)]


async def test_sync_continues_after_the_highest_unsigned_event_id(plaid, payments, runtime, client):
    runtime.providers = replace(runtime.providers, payments=payments)
    add_events(plaid, build_event("swept", event_id=2**64 - 1), build_event("swept", event_id=7))
    add_events(plaid)

    await advance_clock(client, RETRY_DELAY)

    bodies = plaid.list_request_bodies("/transfer/event/sync")
    assert [body["after_id"] for body in bodies] == [0, 2**64 - 1]
