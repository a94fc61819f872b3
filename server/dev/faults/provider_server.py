"""An HTTP stand-in for Plaid Transfer and the SMS gateway. Its state outlives the API's workers."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import UTC, datetime
from enum import StrEnum, auto
from uuid import uuid4

import uvicorn
from fastapi import FastAPI, Request, Response
from starlette.middleware.base import RequestResponseEndpoint

from dev.faults.cluster import HOST
from dev.seed.client import Json
from pinpost.money import parse_amount_cents

# Longer than the adapters' default timeouts.
STALL_SECONDS = 12


class ProviderFault(StrEnum):
    # The call has no effect.
    ERROR = auto()
    # The call takes effect, but its response comes too late.
    TIMEOUT = auto()


class ProviderServer:
    def __init__(self) -> None:
        self.fault: ProviderFault | None = None
        self._authorizations: dict[str, Json] = {}
        # By authorization identifier, in order of creation.
        self._transfers: dict[str, Json] = {}

    def list_transfer_amounts(self) -> list[int]:
        """Return the cents that each transfer moved into Pinpost, or out of it if negative."""
        return [
            parse_amount_cents(transfer["amount"]) * (1 if transfer["type"] == "debit" else -1)
            for transfer in self._transfers.values()
        ]

    def create_app(self) -> FastAPI:
        app = FastAPI()
        app.middleware("http")(self._inject_fault)
        app.post("/transfer/authorization/create")(self._authorize_transfer)
        app.post("/transfer/create")(self._create_transfer)
        app.post("/transfer/event/sync")(self._list_events)
        app.post("/sms")(lambda: None)
        return app

    async def _inject_fault(self, request: Request, call_next: RequestResponseEndpoint) -> Response:
        if self.fault is ProviderFault.ERROR:
            return Response(status_code=500)
        response = await call_next(request)
        if self.fault is ProviderFault.TIMEOUT:
            await asyncio.sleep(STALL_SECONDS)
        return response

    async def _authorize_transfer(self, body: Json) -> Json:
        """Ignore the idempotency key, so that only Pinpost's own records prevent a duplicate."""
        authorization = {"id": uuid4().hex, "decision": "approved", "decision_rationale": None}
        self._authorizations[str(authorization["id"])] = body
        return {"authorization": authorization, "request_id": ""}

    async def _create_transfer(self, body: Json) -> Json:
        authorization_id = body["authorization_id"]
        authorization = self._authorizations[authorization_id]
        transfer = {
            "id": authorization_id,
            "type": authorization["type"],
            "amount": authorization["amount"],
            "status": "pending",
            "created": datetime.now(UTC),
        }
        return {
            "transfer": self._transfers.setdefault(authorization_id, transfer),
            "request_id": "",
        }

    async def _list_events(self, body: Json) -> Json:
        """Report one event per transfer, which completes it."""
        transfers = list(self._transfers.values())[body["after_id"] :][: body["count"]]
        events = [
            {
                "event_id": event_id,
                "event_type": "funds_available" if transfer["type"] == "debit" else "settled",
                "transfer_id": transfer["id"],
                "transfer_type": transfer["type"],
            }
            for event_id, transfer in enumerate(transfers, start=body["after_id"] + 1)
        ]
        return {"transfer_events": events, "has_more": False, "request_id": ""}


@asynccontextmanager
async def run_provider_server(port: int) -> AsyncIterator[ProviderServer]:
    provider_server = ProviderServer()
    server = uvicorn.Server(
        uvicorn.Config(provider_server.create_app(), HOST, port, log_config=None)
    )
    serve_task = asyncio.create_task(server.serve())
    try:
        yield provider_server
    finally:
        server.should_exit = True
        await serve_task
