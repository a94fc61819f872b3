"""What users can do when an invite does not lead to its Drop."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import update

from pinpost.drops.drafts import save_draft
from pinpost.drops.lifecycle import cancel_drop
from pinpost.drops.models import Drop, DropStatus
from pinpost.drops.queries import find_drop, lock_drop, require_drop
from pinpost.drops.schemas import DraftUpdate, DropRole
from pinpost.drops.status import RECIPIENT_VISIBLE_STATUSES, require_status
from pinpost.errors import ConflictError
from pinpost.notifications.invites import build_invite_filter
from pinpost.notifications.models import MessageStatus, OutboxMessage
from pinpost.notifications.schemas import Invite
from pinpost.notifications.screening import build_invite_rate_limits
from pinpost.rate_limits import RateLimit, check_rate_limit, consume_rate_limit
from pinpost.runtime import Context
from pinpost.users.addresses import get_address_kind, mask_address

RESEND_RATE_LIMIT = RateLimit("invite_resends", 1, timedelta(minutes=10))


async def get_invite(context: Context, user_id: UUID, drop_id: UUID) -> Invite:
    """Describe a delivered Drop. An expired one is hidden from those who could not claim it."""
    is_participant = (Drop.sender_id == user_id) | (Drop.recipient_user_id == user_id)
    drop = await find_drop(
        context,
        Drop.id == drop_id,
        Drop.status.in_(RECIPIENT_VISIBLE_STATUSES),
        is_participant | (Drop.status != DropStatus.EXPIRED),
    )
    drop = require_drop(drop, drop_id)
    roles = {drop.sender_id: DropRole.SENDER, drop.recipient_user_id: DropRole.RECIPIENT}
    return Invite(
        role=roles.get(user_id),
        sender_name=drop.sender.display_name,
        address_kind=get_address_kind(drop.gift.recipient_address),
        masked_address=mask_address(drop.gift.recipient_address),
    )


async def resend_invite(context: Context, sender_id: UUID, drop_id: UUID) -> Drop:
    drop = await lock_drop(context, sender_id, drop_id, DropRole.SENDER)
    require_status(drop, DropStatus.SENT)
    for limit, key in build_invite_rate_limits(drop).items():
        await check_rate_limit(context, limit, key)
    await consume_rate_limit(context, RESEND_RATE_LIMIT, str(drop_id))
    await context.session.execute(
        update(OutboxMessage)
        .where(build_invite_filter(drop_id))
        .values(status=MessageStatus.PENDING, attempt_count=0, next_attempt_at=context.now)
    )
    return drop


async def copy_drop_to_draft(
    context: Context, sender_id: UUID, drop_id: UUID, draft_id: UUID
) -> Drop:
    """Cancel a Drop and return a copy without its address. A repeat returns the same copy."""
    drop = await lock_drop(context, sender_id, drop_id, DropRole.SENDER)
    existing_copy = await find_drop(context, Drop.id == draft_id, Drop.sender_id == sender_id)
    if existing_copy:
        if drop.status is not DropStatus.CANCELLED or draft_id == drop_id:
            raise ConflictError(f"id={draft_id} already identifies a Drop")
        return existing_copy

    require_status(drop, DropStatus.SCHEDULED, DropStatus.SENT, DropStatus.CANCELLED)
    content = DraftUpdate.model_validate(drop)
    content.revision = 0
    content.recipient_phone = content.recipient_email = None
    if drop.sent_at or (drop.deliver_at and drop.deliver_at <= context.now):
        content.deliver_at = content.deliver_time_zone = None
    await cancel_drop(context, sender_id, drop_id)
    return await save_draft(context, sender_id, draft_id, content)
