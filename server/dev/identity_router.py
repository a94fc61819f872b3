"""The route with which end-to-end tests decide an identity check without waiting."""

from fastapi import APIRouter

from dev.dependencies import LOOPBACK_ONLY
from pinpost.dependencies import ContextDependency
from pinpost.errors import NotFoundError
from pinpost.identity.review import apply_decision
from pinpost.identity.submission import get_latest_check
from pinpost.providers.identity_verifier import IdentityDecision
from pinpost.schemas import RequestSchema
from pinpost.users.fields import Phone
from pinpost.users.service import find_user_by_address

router = APIRouter(prefix="/dev", include_in_schema=False, dependencies=LOOPBACK_ONLY)


class IdentityDecisionRequest(RequestSchema):
    phone: Phone
    # None verifies the applicant.
    rejection_reason: str | None = None


@router.post("/identity-decisions", status_code=204)
async def decide_identity_check(context: ContextDependency, body: IdentityDecisionRequest) -> None:
    user = await find_user_by_address(context, body.phone)
    if user is None:
        raise NotFoundError(f"phone={body.phone} has no account")
    check = await get_latest_check(context, user)
    await apply_decision(context, IdentityDecision(check.id, body.rejection_reason))
