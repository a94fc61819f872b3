from fastapi import APIRouter

from pinpost.auth import service, sessions
from pinpost.auth.dependencies import CurrentUser, SessionId
from pinpost.auth.schemas import SignInCodeRequest, SignInRequest, SignInResult
from pinpost.dependencies import ClientAddress, ContextDependency, RuntimeDependency

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/code", status_code=204)
async def send_sign_in_code(
    runtime: RuntimeDependency, client_address: ClientAddress, body: SignInCodeRequest
) -> None:
    await service.send_sign_in_code(runtime, body.phone, client_address)


@router.post("/verify")
async def verify_sign_in_code(context: ContextDependency, body: SignInRequest) -> SignInResult:
    return await service.verify_sign_in_code(context, body.phone, body.code)


@router.delete("/session", status_code=204)
async def revoke_session(context: ContextDependency, session_id: SessionId) -> None:
    await sessions.revoke_session(context, session_id)


@router.delete("/sessions", status_code=204)
async def revoke_all_sessions(context: ContextDependency, user: CurrentUser) -> None:
    """Sign out of every device, this one included."""
    await sessions.revoke_all_sessions(context, user.id)
