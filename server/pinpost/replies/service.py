"""The thread of an opened Drop."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import joinedload

from pinpost.drops.models import Drop
from pinpost.drops.queries import build_visibility_filter, require_drop
from pinpost.errors import ConflictError
from pinpost.media.models import Media, MediaKind
from pinpost.media.service import get_owned_media, require_finished_upload
from pinpost.notifications.models import NotificationEvent
from pinpost.notifications.service import enqueue_notification
from pinpost.pagination import ItemList, PageRequest, fetch_page
from pinpost.realtime.events import EventType, publish_event
from pinpost.replies.errors import DropNotOpenedError
from pinpost.replies.models import Reply
from pinpost.replies.schemas import ReplyCreate, ReplyPublic
from pinpost.runtime import Context
from pinpost.safety.errors import PersonBlockedError
from pinpost.safety.models import UserBlock
from pinpost.safety.participants import get_other_participant_id
from pinpost.safety.queries import build_block_filter, has_blocked


async def list_replies(
    context: Context, user_id: UUID, drop_id: UUID, page_request: PageRequest
) -> ItemList[ReplyPublic]:
    await _get_opened_drop(context, user_id, drop_id)
    is_withheld = build_block_filter(user_id, Reply.author_id).where(
        UserBlock.created_at <= Reply.created_at
    )
    return await fetch_page(
        context.session,
        select(Reply)
        .options(joinedload(Reply.media))
        .where(Reply.drop_id == drop_id, ~is_withheld),
        page_request,
        sort_columns=(Reply.created_at, Reply.id),
        build_item=ReplyPublic.model_validate,
    )


async def create_reply(
    context: Context, author_id: UUID, drop_id: UUID, content: ReplyCreate
) -> Reply:
    """Add a reply. Repeating `content.id` returns the stored reply and has no further effect."""
    drop = await _get_opened_drop(context, author_id, drop_id, for_update=True)
    stored_reply = await context.session.get(Reply, content.id, options=[joinedload(Reply.media)])
    if stored_reply:
        if (stored_reply.drop_id, stored_reply.author_id) != (drop_id, author_id):
            raise ConflictError(f"id={content.id} belongs to another reply")
        return stored_reply

    addressee_id = get_other_participant_id(drop, author_id)
    if await has_blocked(context, author_id, addressee_id):
        raise PersonBlockedError(f"user_id={addressee_id} is blocked by the author")
    reply = Reply(
        id=content.id,
        drop_id=drop_id,
        author_id=author_id,
        kind=content.kind,
        text=content.text,
        media=await _get_finished_media(context, author_id, content),
        created_at=await _get_next_reply_time(context, drop_id),
    )
    context.session.add(reply)
    await context.session.flush()

    await publish_event(context, author_id, EventType.REPLY_CREATED, drop_id)
    if not await has_blocked(context, addressee_id, author_id):
        await _notify_addressee(context, drop, addressee_id)
    return reply


async def mark_replies_read(context: Context, user_id: UUID, drop_id: UUID) -> None:
    drop = await _get_opened_drop(context, user_id, drop_id, for_update=True)
    if user_id == drop.sender_id:
        drop.sender_unread_count = 0
    else:
        drop.recipient_unread_count = 0
    if context.session.is_modified(drop):
        await publish_event(context, user_id, EventType.DROP_CHANGED, drop_id)


async def _notify_addressee(context: Context, drop: Drop, addressee_id: UUID) -> None:
    if addressee_id == drop.sender_id:
        drop.sender_unread_count += 1
    else:
        drop.recipient_unread_count += 1
    await publish_event(context, addressee_id, EventType.REPLY_CREATED, drop.id)
    await enqueue_notification(context, addressee_id, drop, NotificationEvent.REPLY)


async def _get_opened_drop(
    context: Context, user_id: UUID, drop_id: UUID, *, for_update: bool = False
) -> Drop:
    """Return a participant's Drop without its relationships."""
    statement = select(Drop).where(Drop.id == drop_id, build_visibility_filter(user_id))
    if for_update:
        statement = statement.with_for_update()
    drop = require_drop(await context.session.scalar(statement), drop_id)
    if drop.opened_at is None:
        raise DropNotOpenedError(f"drop_id={drop_id} has no thread until it is opened")
    return drop


async def _get_finished_media(
    context: Context, author_id: UUID, content: ReplyCreate
) -> Media | None:
    if content.media_id is None:
        return None
    reference = (content.media_id, MediaKind(content.kind))
    [media] = await get_owned_media(context, author_id, [reference])
    require_finished_upload(media)
    return media


async def _get_next_reply_time(context: Context, drop_id: UUID) -> datetime:
    """Return a time after every stored reply, so that order survives clock skew between workers."""
    latest_time = await context.session.scalar(
        select(func.max(Reply.created_at)).where(Reply.drop_id == drop_id)
    )
    if latest_time is None:
        return context.now
    return max(context.now, latest_time + timedelta(microseconds=1))
