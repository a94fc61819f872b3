"""Saving and deleting drafts."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from pinpost.drops.card_schemas import CardPage
from pinpost.drops.errors import RevisionConflictError
from pinpost.drops.models import Drop, DropStatus, Page
from pinpost.drops.queries import lock_drop
from pinpost.drops.schemas import DraftContent, DraftUpdate, DropRole
from pinpost.drops.status import require_status
from pinpost.media.cleanup import delete_unreferenced_media
from pinpost.media.models import MediaKind
from pinpost.media.service import get_owned_media
from pinpost.places.service import get_visible_place
from pinpost.runtime import Context


async def save_draft(context: Context, sender_id: UUID, drop_id: UUID, update: DraftUpdate) -> Drop:
    """Create or replace a draft. Repeating a request returns the same revision."""
    await context.session.execute(
        insert(Drop)
        .values(id=drop_id, sender_id=sender_id, created_at=context.now, updated_at=context.now)
        .on_conflict_do_nothing()
    )
    drop = await lock_drop(context, sender_id, drop_id, DropRole.SENDER)
    require_status(drop, DropStatus.DRAFT)
    if drop.revision > 0 and _has_same_content(drop, update):
        return drop
    require_revision(drop, update.revision)

    await _replace_content(context, drop, update)
    drop.revision += 1
    drop.updated_at = context.now
    await context.session.flush()
    return drop


async def delete_draft(context: Context, sender_id: UUID, drop_id: UUID) -> None:
    drop = await lock_drop(context, sender_id, drop_id, DropRole.SENDER)
    require_status(drop, DropStatus.DRAFT)
    await erase_card(context, drop)
    await context.session.delete(drop)


async def erase_card(context: Context, drop: Drop) -> None:
    """Delete the pages of `drop`, and its media that nothing else uses."""
    media_ids = [media.id for media in drop.media]
    drop.pages = []
    drop.media = []
    await delete_unreferenced_media(context, drop.sender_id, media_ids)


def require_revision(drop: Drop, expected_revision: int) -> None:
    if drop.revision != expected_revision:
        raise RevisionConflictError(
            f"revision={expected_revision} is stale; the stored revision is {drop.revision}",
            revision=drop.revision,
        )


def replace_pages(drop: Drop, pages: Sequence[CardPage]) -> None:
    drop.pages = [
        Page(
            index=index,
            id=page.id,
            paper_color=page.paper_color,
            artwork_id=page.artwork_id,
            blocks=[block.model_dump(mode="json", exclude_none=True) for block in page.blocks],
        )
        for index, page in enumerate(pages)
    ]


def _has_same_content(drop: Drop, update: DraftUpdate) -> bool:
    return DraftContent.model_validate(drop).model_dump() == update.model_dump(exclude={"revision"})


async def _replace_content(context: Context, drop: Drop, content: DraftContent) -> None:
    media_references = [
        (block.media_id, MediaKind(block.type))
        for page in content.pages
        for block in page.blocks
        if block.media_id
    ]
    referenced_media = await get_owned_media(context, drop.sender_id, media_references)
    for removed_media in set(drop.media) - set(referenced_media):
        removed_media.last_used_at = context.now
    drop.media = referenced_media
    drop.place = (
        await get_visible_place(context, drop.sender_id, content.place_id)
        if content.place_id
        else None
    )
    drop.recipient_name = content.recipient_name
    drop.recipient_phone = content.recipient_phone
    drop.recipient_email = content.recipient_email
    drop.amount_cents = content.amount_cents
    drop.deliver_at = content.deliver_at
    drop.deliver_time_zone = content.deliver_time_zone
    drop.template_id = content.template_id
    replace_pages(drop, content.pages)
