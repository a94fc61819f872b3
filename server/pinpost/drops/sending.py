"""Send: validates a draft, holds its money, and delivers or schedules it."""

from uuid import UUID

from pinpost.drops.card_schemas import CardPage
from pinpost.drops.delivery import deliver_drop, schedule_drop
from pinpost.drops.drafts import replace_pages, require_revision
from pinpost.drops.errors import EmptyCardError, SelfRecipientError
from pinpost.drops.models import Drop, DropStatus
from pinpost.drops.queries import lock_drop
from pinpost.drops.redeem_codes import generate_redeem_code
from pinpost.drops.schemas import DropRole
from pinpost.drops.status import require_status
from pinpost.media.service import require_finished_upload
from pinpost.places.models import PlaceCategory
from pinpost.runtime import Context
from pinpost.wallet.gifts import hold_gift


async def send_drop(context: Context, sender_id: UUID, drop_id: UUID, revision: int) -> Drop:
    """Send `revision` of a draft. Repeating the call has no further effect."""
    drop = await lock_drop(context, sender_id, drop_id, DropRole.SENDER)
    require_revision(drop, revision)
    if drop.status not in (DropStatus.DRAFT, DropStatus.CANCELLED):
        return drop
    require_status(drop, DropStatus.DRAFT)

    gift = drop.gift
    _remove_unfilled_blocks(drop)
    _validate_for_sending(drop)
    await hold_gift(context, drop.id, sender_id, gift.amount_cents)
    if gift.place.category is not PlaceCategory.CHARITY:
        drop.redeem_code = await generate_redeem_code(context)

    if drop.deliver_at:
        await schedule_drop(context, drop, drop.deliver_at)
    else:
        await deliver_drop(context, drop)
    return drop


def _remove_unfilled_blocks(drop: Drop) -> None:
    """Remove prompts, unfilled blocks, and the pages that this leaves empty."""
    pages = [CardPage.model_validate(page) for page in drop.pages]
    for page in pages:
        page.blocks = [
            block.model_copy(update={"prompt": None}) for block in page.blocks if block.is_filled
        ]
    replace_pages(drop, [page for page in pages if page.blocks])


def _validate_for_sending(drop: Drop) -> None:
    if drop.gift.recipient_address in (drop.sender.phone, drop.sender.email):
        raise SelfRecipientError("the recipient address belongs to the sender")
    if not drop.pages:
        raise EmptyCardError(f"drop_id={drop.id} has no page with a filled block")
    for media in drop.media:
        require_finished_upload(media)
