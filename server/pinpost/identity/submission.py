"""The applicant's side of an identity check."""

import asyncio
from datetime import date, timedelta
from uuid import UUID, uuid4

from sqlalchemy import select

from pinpost.errors import NotFoundError
from pinpost.identity.document_photos import convert_document_photo
from pinpost.identity.errors import (
    IdentityAlreadyVerifiedError,
    IdentityCheckPendingError,
    UnderageApplicantError,
)
from pinpost.identity.models import IdentityCheck
from pinpost.identity.schemas import IdentityCheckForm
from pinpost.providers.identity_verifier import IdentityApplication
from pinpost.rate_limits import RateLimit, consume_rate_limit
from pinpost.realtime.events import EventType, publish_event
from pinpost.runtime import Context, Runtime
from pinpost.users.models import KycStatus, User
from pinpost.users.service import lock_active_user

MIN_AGE_YEARS = 18
SUBMISSION_LIMIT = RateLimit("identity_submissions", 10, timedelta(hours=1))


async def submit_check(runtime: Runtime, user: User, form: IdentityCheckForm) -> IdentityCheck:
    async with runtime.begin_transaction() as context:
        _require_submittable_status(user)
        _require_adult(form.date_of_birth, today=context.now.date())
        await consume_rate_limit(context, SUBMISSION_LIMIT, str(user.id))

    application = IdentityApplication(
        check_id=uuid4(),
        legal_name=form.legal_name,
        date_of_birth=form.date_of_birth,
        address=form.address,
        document_jpeg=await asyncio.to_thread(convert_document_photo, form.document_photo.file),
    )
    await runtime.providers.identity_verifier.submit_application(application)

    async with runtime.begin_transaction() as context:
        return await _store_application(context, user.id, application)


async def get_latest_check(context: Context, user: User) -> IdentityCheck:
    check = await context.session.scalar(
        select(IdentityCheck)
        .where(IdentityCheck.user_id == user.id)
        .order_by(IdentityCheck.submitted_at.desc())
        .limit(1)
    )
    if check is None:
        raise NotFoundError(f"user_id={user.id} has submitted no identity check")
    return check


async def _store_application(
    context: Context, user_id: UUID, application: IdentityApplication
) -> IdentityCheck:
    user = await lock_active_user(context, user_id)
    # A concurrent request may have changed the account during the provider call.
    _require_submittable_status(user)
    user.kyc_status = KycStatus.PENDING
    user.kyc_reason = None
    check = IdentityCheck(
        id=application.check_id,
        user_id=user.id,
        status=KycStatus.PENDING,
        legal_name=application.legal_name,
        date_of_birth=application.date_of_birth,
        address=application.address,
        document_jpeg=application.document_jpeg,
        submitted_at=context.now,
    )
    context.session.add(check)
    await publish_event(context, user.id, EventType.PROFILE_CHANGED)
    return check


def _require_submittable_status(user: User) -> None:
    if user.kyc_status == KycStatus.PENDING:
        raise IdentityCheckPendingError(f"user_id={user.id} already has a pending identity check")
    if user.kyc_status == KycStatus.VERIFIED:
        raise IdentityAlreadyVerifiedError(f"user_id={user.id} is already verified")


def _require_adult(date_of_birth: date, *, today: date) -> None:
    age_years = today.year - date_of_birth.year
    if (today.month, today.day) < (date_of_birth.month, date_of_birth.day):
        age_years -= 1
    if age_years < MIN_AGE_YEARS:
        raise UnderageApplicantError(
            f"dateOfBirth must be at least {MIN_AGE_YEARS} years before {today}",
            min_age_years=MIN_AGE_YEARS,
        )
