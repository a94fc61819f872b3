"""Payments on Plaid Transfer, which moves money over ACH and charges no cards."""

from collections.abc import Mapping, Sequence
from datetime import UTC, datetime, time, timedelta
from decimal import Decimal
from zoneinfo import ZoneInfo

from plaid.model.ach_class import ACHClass
from plaid.model.transfer_authorization_create_request import TransferAuthorizationCreateRequest
from plaid.model.transfer_authorization_idempotency_key import TransferAuthorizationIdempotencyKey
from plaid.model.transfer_authorization_user_in_request import TransferAuthorizationUserInRequest
from plaid.model.transfer_create_request import TransferCreateRequest
from plaid.model.transfer_event_sync_request import TransferEventSyncRequest
from plaid.model.transfer_get_request import TransferGetRequest
from plaid.model.transfer_migrate_account_request import TransferMigrateAccountRequest
from plaid.model.transfer_network import TransferNetwork
from plaid.model.transfer_type import TransferType

from pinpost.providers.bank_linker import BankCredentials
from pinpost.providers.clock import Clock
from pinpost.providers.payments import (
    AcceptedTransfer,
    BankAccountNumbers,
    BankTransferRequest,
    FailureReason,
    TransferDeclinedError,
    TransferEvent,
    TransferEventType,
    TransferKind,
)
from pinpost.providers.plaid import responses
from pinpost.providers.plaid.client import PlaidClient, PlaidRejectedError
from pinpost.providers.plaid.webhooks import WebhookVerifier

ACH_CLASSES = {
    TransferKind.TOPUP: "web",
    TransferKind.WITHDRAWAL: "ppd",
    TransferKind.PLACE_PAYOUT: "ccd",
}
FAILURE_REASONS_BY_RETURN_CODE = {
    **dict.fromkeys(["R01", "R09"], FailureReason.INSUFFICIENT_FUNDS),
    **dict.fromkeys(["R02", "R03", "R04", "R16", "R20"], FailureReason.ACCOUNT_UNAVAILABLE),
    **dict.fromkeys(["R05", "R07", "R08", "R10", "R11", "R29"], FailureReason.DISPUTED),
}
EVENT_BATCH_SIZE = 500
END_OF_BANKING_DAY = time(17, tzinfo=ZoneInfo("America/New_York"))
# Used when Plaid gives no expected date.
DEFAULT_TRANSFER_DURATION = timedelta(days=7)


class PlaidPayments:
    cards = None

    def __init__(self, client: PlaidClient, clock: Clock) -> None:
        self._client = client
        self._webhook_verifier = WebhookVerifier(client, clock)

    async def authorize_transfer(self, request: BankTransferRequest) -> str:
        is_debit = request.kind is TransferKind.TOPUP
        plaid_request = TransferAuthorizationCreateRequest(
            access_token=request.credentials.access_token,
            account_id=request.credentials.account_id,
            type=TransferType("debit" if is_debit else "credit"),
            network=TransferNetwork("ach"),
            amount=f"{Decimal(request.amount_cents) / 100:.2f}",
            ach_class=ACHClass(ACH_CLASSES[request.kind]),
            user=TransferAuthorizationUserInRequest(legal_name=request.legal_name),
            idempotency_key=TransferAuthorizationIdempotencyKey(request.idempotency_key),
        )
        response = await self._client.call_api(
            "transfer_authorization_create", plaid_request, responses.AuthorizationResponse
        )
        if response.authorization.decision != "approved":
            raise TransferDeclinedError(_get_decline_reason(response.authorization, is_debit))
        return response.authorization.id

    async def create_transfer(
        self, request: BankTransferRequest, authorization_id: str
    ) -> AcceptedTransfer:
        plaid_request = TransferCreateRequest(
            access_token=request.credentials.access_token,
            account_id=request.credentials.account_id,
            authorization_id=authorization_id,
            description="Pinpost",
        )
        try:
            response = await self._client.call_api(
                "transfer_create", plaid_request, responses.TransferResponse
            )
        except PlaidRejectedError:
            # An earlier attempt may have created the transfer before the authorization expired
            # or the user revoked access. This call is rejected too if none exists.
            response = await self._client.call_api(
                "transfer_get",
                TransferGetRequest(authorization_id=authorization_id),
                responses.TransferResponse,
            )
        transfer = response.transfer
        event_type = _convert_event_type(transfer.status, transfer.type)
        return AcceptedTransfer(
            provider_transfer_id=transfer.id,
            expected_at=_get_expected_time(transfer),
            is_completed=event_type is TransferEventType.COMPLETED,
        )

    async def list_transfer_events(self, after_id: int) -> Sequence[TransferEvent]:
        request = TransferEventSyncRequest(after_id=after_id, count=EVENT_BATCH_SIZE)
        response = await self._client.call_api(
            "transfer_event_sync", request, responses.EventSyncResponse
        )
        return [_convert_event(event) for event in response.transfer_events]

    async def register_payout_account(self, numbers: BankAccountNumbers) -> BankCredentials:
        request = TransferMigrateAccountRequest(
            account_number=numbers.account_number,
            routing_number=numbers.routing_number,
            account_type=numbers.account_type.value,
        )
        response = await self._client.call_api(
            "transfer_migrate_account", request, responses.MigrateAccountResponse
        )
        return BankCredentials(response.access_token, response.account_id)

    async def verify_webhook(self, body: bytes, headers: Mapping[str, str]) -> None:
        await self._webhook_verifier.verify_signature(body, headers)


def _get_decline_reason(authorization: responses.Authorization, is_debit: bool) -> FailureReason:
    if authorization.decision == "user_action_required":
        return FailureReason.RELINK_REQUIRED
    rationale = authorization.decision_rationale
    # For a credit, NSF describes Pinpost's balance at Plaid, not the payee's.
    if is_debit and rationale and rationale.code == "NSF":
        return FailureReason.INSUFFICIENT_FUNDS
    return FailureReason.DECLINED


def _get_expected_time(transfer: responses.Transfer) -> datetime:
    expected_date = (
        transfer.expected_funds_available_date
        if transfer.type == "debit"
        else transfer.expected_settlement_date
    )
    if expected_date is None:
        return transfer.created + DEFAULT_TRANSFER_DURATION
    return datetime.combine(expected_date, END_OF_BANKING_DAY).astimezone(UTC)


def _convert_event_type(event_type: str, transfer_type: str | None) -> TransferEventType:
    """Convert an `event_type`, or a transfer's `status`, which has the same values."""
    match event_type:
        case "funds_available":
            return TransferEventType.COMPLETED
        # A settled debit is still held by Plaid.
        case "settled" if transfer_type == "credit":
            return TransferEventType.COMPLETED
        case "pending" | "posted" | "settled":
            return TransferEventType.PENDING
        case "failed" | "cancelled" | "returned":
            return TransferEventType.FAILED
        case "adjustment":
            return TransferEventType.ADJUSTMENT
        case _:
            return TransferEventType.INFORMATIONAL


def _convert_event(event: responses.Event) -> TransferEvent:
    event_type = _convert_event_type(event.event_type, event.transfer_type)
    failure_reason = _get_failure_reason(event) if event_type is TransferEventType.FAILED else None
    return TransferEvent(event.event_id, event.transfer_id, event_type, failure_reason)


def _get_failure_reason(event: responses.Event) -> FailureReason:
    if event.event_type == "cancelled":
        return FailureReason.CANCELLED
    return_code = event.failure_reason.failure_code if event.failure_reason else None
    return FAILURE_REASONS_BY_RETURN_CODE.get(return_code or "", FailureReason.DECLINED)
