"""What each participant may see of a Drop."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import select

from pinpost.drops.card_schemas import CardPage
from pinpost.drops.models import Drop, DropStatus
from pinpost.drops.queries import build_visibility_filter, select_drop_summaries
from pinpost.drops.redeem_codes import build_redeem_url
from pinpost.drops.schemas import DropDetail, DropRole, DropSummary
from pinpost.media.schemas import MediaPublic
from pinpost.notifications.invites import build_invite_url, get_invite_status
from pinpost.pagination import ItemList, PageRequest, fetch_page
from pinpost.places.models import RedemptionRoute
from pinpost.places.schemas import PlacePublic
from pinpost.runtime import Context
from pinpost.wallet.models import TransactionType, WalletTransaction
from pinpost.wallet.payouts.donations import is_donation_paid


def build_drop_summary(drop: Drop, viewer_id: UUID) -> DropSummary:
    is_sender = drop.sender_id == viewer_id
    place = drop.place if is_sender else drop.gift.place
    return DropSummary(
        id=drop.id,
        role=DropRole.SENDER if is_sender else DropRole.RECIPIENT,
        status=drop.status,
        revision=drop.revision,
        sender_id=drop.sender_id,
        sender_name=drop.sender.display_name,
        recipient_user_id=None if is_sender and not drop.opened_at else drop.recipient_user_id,
        recipient_name=drop.recipient_name if is_sender else None,
        recipient_phone=drop.recipient_phone,
        recipient_email=drop.recipient_email,
        place_id=place.id if place else None,
        place=PlacePublic.model_validate(place) if place else None,
        amount_cents=drop.amount_cents,
        currency=drop.currency,
        template_id=drop.template_id,
        unread_reply_count=drop.sender_unread_count if is_sender else drop.recipient_unread_count,
        created_at=drop.created_at,
        updated_at=drop.updated_at,
        deliver_at=drop.deliver_at,
        deliver_time_zone=drop.deliver_time_zone,
        sent_at=drop.sent_at,
        opened_at=drop.opened_at,
        moved_at=_truncate_to_date(drop.moved_at) if is_sender else drop.moved_at,
        redeemed_at=_truncate_to_date(drop.redeemed_at) if is_sender else drop.redeemed_at,
        refunded_at=drop.refunded_at,
        expires_at=drop.expires_at,
    )


async def build_drop_detail(context: Context, drop: Drop, viewer_id: UUID) -> DropDetail:
    is_sender = drop.sender_id == viewer_id
    can_read_card = is_sender or drop.opened_at is not None
    redeem_code = drop.redeem_code if can_read_card and not is_sender else None
    redeem_url = None
    if redeem_code and drop.gift.place.redemption_route is RedemptionRoute.VENUE:
        redeem_url = build_redeem_url(context.settings, redeem_code)

    return DropDetail(
        **dict(build_drop_summary(drop, viewer_id)),
        pages=[CardPage.model_validate(page) for page in drop.pages] if can_read_card else [],
        media=[MediaPublic.model_validate(media) for media in drop.media] if can_read_card else [],
        redeem_code=redeem_code,
        redeem_url=redeem_url,
        wallet_credit_cents=None if is_sender else await get_wallet_credit_cents(context, drop),
        is_donation_paid=await is_donation_paid(context, drop) if drop.is_donated else None,
        invite_status=await get_invite_status(context, drop.id) if is_sender else None,
        invite_url=build_invite_url(context.settings, drop.id),
    )


async def list_drops(
    context: Context,
    user_id: UUID,
    role: DropRole,
    statuses: Sequence[DropStatus] | None,
    page_request: PageRequest,
) -> ItemList[DropSummary]:
    statement = select_drop_summaries().where(build_visibility_filter(user_id, role))
    if statuses:
        statement = statement.where(Drop.status.in_(statuses))
    return await fetch_page(
        context.session,
        statement,
        page_request,
        sort_columns=(Drop.updated_at, Drop.id),
        build_item=lambda drop: build_drop_summary(drop, user_id),
    )


def _truncate_to_date(time: datetime | None) -> datetime | None:
    return time.replace(hour=0, minute=0, second=0, microsecond=0) if time else None


async def get_wallet_credit_cents(context: Context, drop: Drop) -> int | None:
    if drop.status is not DropStatus.REDEEMED:
        return None
    statement = select(WalletTransaction.amount_cents).where(
        WalletTransaction.drop_id == drop.id,
        WalletTransaction.type == TransactionType.REDEMPTION_PAYOUT,
        WalletTransaction.user_id.is_not(None),
    )
    return await context.session.scalar(statement) or 0
