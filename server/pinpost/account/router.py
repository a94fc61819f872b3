from fastapi import APIRouter

from pinpost.account import deletion, emails, service
from pinpost.account.schemas import (
    DeletionStatus,
    EmailCodeRequest,
    EmailVerificationRequest,
    Profile,
    ProfileUpdate,
)
from pinpost.auth.dependencies import CurrentUser, DetachedUser
from pinpost.dependencies import ClientAddress, ContextDependency, RuntimeDependency

router = APIRouter(prefix="/me", tags=["profile"])


@router.get("")
async def get_profile(user: CurrentUser) -> Profile:
    return Profile.model_validate(user)


@router.patch("")
async def update_profile(
    context: ContextDependency, user: CurrentUser, body: ProfileUpdate
) -> Profile:
    await service.update_profile(context, user, body)
    return Profile.model_validate(user)


@router.post("/email/code", status_code=204)
async def send_email_code(
    runtime: RuntimeDependency,
    user: DetachedUser,
    client_address: ClientAddress,
    body: EmailCodeRequest,
) -> None:
    await emails.send_email_code(runtime, user.id, body.email, client_address)


@router.post("/email/verify", tags=["drops", "notifications"])
async def verify_email_code(
    context: ContextDependency, user: CurrentUser, body: EmailVerificationRequest
) -> Profile:
    """Set the user's e-mail address, and receive the Drops that were waiting for it."""
    user = await emails.verify_email_code(context, user.id, body.email, body.code)
    return Profile.model_validate(user)


@router.delete("/email")
async def remove_email(context: ContextDependency, user: CurrentUser) -> Profile:
    await emails.set_email(context, user, None)
    return Profile.model_validate(user)


@router.get("/deletion", tags=["drops", "wallet"])
async def get_deletion_status(context: ContextDependency, user: CurrentUser) -> DeletionStatus:
    return await deletion.get_deletion_status(context, user.id)


@router.delete("", status_code=204)
async def delete_account(context: ContextDependency, user: CurrentUser) -> None:
    await deletion.delete_account(context, user)
