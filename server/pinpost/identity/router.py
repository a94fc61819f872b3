from typing import Annotated

from fastapi import APIRouter, Form

from pinpost.auth.dependencies import CurrentUser, DetachedUser
from pinpost.dependencies import ContextDependency, RuntimeDependency
from pinpost.identity import submission
from pinpost.identity.document_photos import MAX_PHOTO_BYTES
from pinpost.identity.schemas import IdentityCheckForm, IdentityCheckSummary

# The text fields and the multipart boundaries.
MAX_FORM_OVERHEAD_BYTES = 16 * 1024

# The tag is the profile's, because a check changes Profile.kycStatus and Profile.kycReason.
router = APIRouter(prefix="/me/identity-check", tags=["profile"])


@router.post("", max_body_size=MAX_PHOTO_BYTES + MAX_FORM_OVERHEAD_BYTES)
async def submit_identity_check(
    runtime: RuntimeDependency,
    user: DetachedUser,
    form: Annotated[IdentityCheckForm, Form(media_type="multipart/form-data")],
) -> IdentityCheckSummary:
    return IdentityCheckSummary.model_validate(await submission.submit_check(runtime, user, form))


@router.get("")
async def get_identity_check(context: ContextDependency, user: CurrentUser) -> IdentityCheckSummary:
    """Return the latest check, whose fields prefill a resubmission. 404 if there is none."""
    return IdentityCheckSummary.model_validate(await submission.get_latest_check(context, user))
