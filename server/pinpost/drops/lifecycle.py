"""The transitions after Send. Functions that take a Drop require the caller to have locked it."""

from uuid import UUID

from pinpost.drops.drafts import erase_card
from pinpost.drops.errors import InvalidDropStatusError
from pinpost.drops.events import publish_change_to_participants, publish_change_to_recipient
from pinpost.drops.models import Drop, DropStatus
from pinpost.drops.queries import lock_drop
from pinpost.drops.schemas import DropRole
from pinpost.drops.status import (
    REDEEMABLE_STATUSES,
    change_status,
    mark_donation_refunded,
    require_status,
)
from pinpost.notifications.models import NotificationEvent
from pinpost.notifications.service import enqueue_notification
from pinpost.places.models import PlaceCategory
from pinpost.runtime import Context
from pinpost.wallet.gifts import pay_out_gift, refund_gift
from pinpost.wallet.ledger import Owner
from pinpost.wallet.payouts.donations import refund_donation


async def open_drop(context: Context, recipient_id: UUID, drop_id: UUID) -> Drop:
    """Reveal the card and pay a charity. An expired Drop's card opens without a status change."""
    drop = await lock_drop(context, recipient_id, drop_id, DropRole.RECIPIENT)
    if drop.opened_at:
        return drop
    drop.opened_at = context.now
    if is_due_to_expire(context, drop):
        await expire_drop(context, drop)
    if drop.status is DropStatus.SENT:
        change_status(drop, DropStatus.OPENED)
        if drop.gift.place.category is PlaceCategory.CHARITY:
            await redeem_drop(context, drop, place_share_cents=drop.gift.amount_cents)
        await enqueue_notification(context, drop.sender_id, drop, NotificationEvent.OPENED)
    await publish_change_to_participants(context, drop)
    return drop


async def cancel_drop(context: Context, sender_id: UUID, drop_id: UUID) -> Drop:
    drop = await lock_drop(context, sender_id, drop_id, DropRole.SENDER)
    if drop.status is DropStatus.CANCELLED:
        return drop
    has_hold = drop.status is not DropStatus.DRAFT
    change_status(drop, DropStatus.CANCELLED)
    if has_hold:
        await _refund_sender(context, drop)
    else:
        # A cancelled draft cannot be deleted, so its media would otherwise be stored forever.
        await erase_card(context, drop)
    return drop


async def expire_drop(context: Context, drop: Drop) -> None:
    change_status(drop, DropStatus.EXPIRED)
    await _refund_sender(context, drop)
    await enqueue_notification(context, drop.sender_id, drop, NotificationEvent.REFUNDED)


async def expire_unpaid_donation(context: Context, drop: Drop) -> None:
    """Refund the sender. `redeemed_at` remains, as the ledger's credit to the charity does."""
    await refund_donation(context, drop)
    mark_donation_refunded(drop)
    drop.refunded_at = context.now
    await publish_change_to_participants(context, drop)
    await enqueue_notification(context, drop.sender_id, drop, NotificationEvent.REFUNDED)


async def redeem_drop(context: Context, drop: Drop, *, place_share_cents: int) -> None:
    """Credit `place_share_cents` to the place and the remainder to the recipient.

    The sender gets no event, because its timing would reveal where the recipient is.
    """
    require_redeemable(context, drop)
    change_status(drop, DropStatus.REDEEMED)
    drop.redeemed_at = context.now
    shares = {
        Owner(place_id=drop.gift.place.id): place_share_cents,
        Owner(user_id=drop.recipient_user_id): drop.gift.amount_cents - place_share_cents,
    }
    for payee, share_cents in shares.items():
        if share_cents:
            await pay_out_gift(context, drop.id, payee, share_cents)
    await publish_change_to_recipient(context, drop)


def require_redeemable(context: Context, drop: Drop) -> None:
    require_status(drop, *REDEEMABLE_STATUSES)
    if is_due_to_expire(context, drop):
        raise InvalidDropStatusError(f"drop_id={drop.id} has expired", status=DropStatus.EXPIRED)


def is_due_to_expire(context: Context, drop: Drop) -> bool:
    """Return whether `drop` is past `expires_at` and the expiry job has not reached it yet."""
    is_past_expiry = drop.expires_at is not None and drop.expires_at <= context.now
    return is_past_expiry and drop.status in REDEEMABLE_STATUSES


async def _refund_sender(context: Context, drop: Drop) -> None:
    drop.refunded_at = context.now
    await refund_gift(context, drop.id, drop.sender_id, drop.gift.amount_cents)
    await publish_change_to_participants(context, drop)
