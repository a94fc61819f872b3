"""Decisions on identity checks, by support staff or by the IdentityVerifier."""

from collections.abc import Sequence
from contextlib import suppress
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import undefer

from pinpost.audit_log.service import record_operator_action
from pinpost.errors import ConflictError, NotFoundError
from pinpost.identity.models import IdentityCheck
from pinpost.providers.identity_verifier import IdentityDecision
from pinpost.realtime.events import EventType, publish_event
from pinpost.runtime import Context, Runtime
from pinpost.users.models import KycStatus
from pinpost.users.service import lock_user


async def list_checks(context: Context, status: KycStatus) -> Sequence[IdentityCheck]:
    """Return the checks that have `status`, oldest first."""
    statement = (
        select(IdentityCheck)
        .where(IdentityCheck.status == status)
        .order_by(IdentityCheck.submitted_at)
    )
    return (await context.session.scalars(statement)).all()


async def get_check(context: Context, check_id: UUID) -> IdentityCheck:
    """Return the check's current row, with its document photo."""
    check = await context.session.get(
        IdentityCheck,
        check_id,
        options=[undefer(IdentityCheck.document_jpeg)],
        populate_existing=True,
    )
    if check is None:
        raise NotFoundError(f"check_id={check_id} does not exist")
    return check


async def apply_decision(context: Context, decision: IdentityDecision) -> IdentityCheck:
    user = await lock_user(context, (await get_check(context, decision.check_id)).user_id)
    # Read again: the user's lock guards their checks, and its last holder may have decided.
    check = await get_check(context, decision.check_id)
    if check.status != KycStatus.PENDING:
        raise ConflictError(f"check_id={check.id} is already {check.status}")

    status = KycStatus.VERIFIED if decision.rejection_reason is None else KycStatus.REJECTED
    check.status = user.kyc_status = status
    check.rejection_reason = user.kyc_reason = decision.rejection_reason
    check.decided_at = context.now
    check.document_jpeg = None
    await publish_event(context, user.id, EventType.PROFILE_CHANGED)
    # The wallet's daily limits depend on the status.
    await publish_event(context, user.id, EventType.WALLET_CHANGED)
    return check


async def apply_operator_decision(context: Context, decision: IdentityDecision) -> IdentityCheck:
    check = await apply_decision(context, decision)
    action = "approve_identity" if check.status == KycStatus.VERIFIED else "reject_identity"
    record_operator_action(
        context, action, check_id=check.id, user_id=check.user_id, reason=check.rejection_reason
    )
    return check


async def apply_verifier_decisions(runtime: Runtime) -> None:
    async with runtime.begin_transaction() as context:
        statement = select(IdentityCheck.id).where(IdentityCheck.status == KycStatus.PENDING)
        check_ids = (await context.session.scalars(statement)).all()
    if not check_ids:
        return

    for decision in await runtime.providers.identity_verifier.fetch_decisions(check_ids):
        # Another worker, support staff or an account deletion may have come first.
        with suppress(ConflictError, NotFoundError):
            async with runtime.begin_transaction() as context:
                await apply_decision(context, decision)
