"""Routes for the fake inbox and the end-to-end tests."""

from datetime import UTC, datetime, timedelta
from uuid import UUID

from fastapi import APIRouter
from pydantic import Field

from dev.dependencies import LOOPBACK_ONLY, FakeProvidersDependency
from dev.fakes.messages import FakeMessage
from dev.users import create_funded_user
from pinpost.auth.sessions import create_session_token
from pinpost.dependencies import ContextDependency, RuntimeDependency
from pinpost.pagination import ItemList
from pinpost.scheduler import run_all_jobs
from pinpost.schemas import RequestSchema, Schema
from pinpost.users.models import KycStatus

router = APIRouter(prefix="/dev", include_in_schema=False)


class DevUserRequest(RequestSchema):
    display_name: str = "Sam Rivera"
    balance_cents: int = Field(default=0, ge=0, le=1_000_000_000)
    kyc_status: KycStatus = KycStatus.NONE


class DevUser(Schema):
    id: UUID
    token: str
    phone: str | None


class ClockRequest(RequestSchema):
    advance_seconds: int = Field(ge=0, le=1_000_000_000)


@router.get("/messages")
async def list_messages(
    providers: FakeProvidersDependency, address: str | None = None
) -> ItemList[FakeMessage]:
    return ItemList(items=providers.sms_sender.list_messages(address), next_cursor=None)


@router.post("/users", dependencies=LOOPBACK_ONLY)
async def create_user(context: ContextDependency, body: DevUserRequest) -> DevUser:
    user = await create_funded_user(context, **dict(body))
    return DevUser(id=user.id, token=create_session_token(context, user.id), phone=user.phone)


@router.post("/clock", status_code=204, dependencies=LOOPBACK_ONLY)
async def advance_clock(
    runtime: RuntimeDependency, providers: FakeProvidersDependency, body: ClockRequest
) -> None:
    providers.clock.advance_time(timedelta(seconds=body.advance_seconds))
    await run_all_jobs(runtime)


@router.delete("/clock", status_code=204, dependencies=LOOPBACK_ONLY)
async def reset_clock(providers: FakeProvidersDependency) -> None:
    providers.clock.set_time(datetime.now(UTC))
