"""What account deletion erases."""

from uuid import UUID

from sqlalchemy import delete, exists, select, update

from pinpost.auth.codes import delete_user_codes
from pinpost.contacts.models import Contact
from pinpost.drops.models import Drop, DropStatus, Page, drop_media
from pinpost.identity.models import IdentityCheck
from pinpost.media.cleanup import delete_unreferenced_media
from pinpost.notifications.models import MutedNotification, OutboxMessage
from pinpost.places.models import Favorite, Place
from pinpost.replies.models import Reply
from pinpost.runtime import Context
from pinpost.safety.models import UserBlock
from pinpost.statements.models import StatementFile
from pinpost.users.addresses import hash_address
from pinpost.users.models import KycStatus, User
from pinpost.wallet.banks.models import BankLink, BankLinkSession
from pinpost.wallet.banks.service import remove_all_bank_links

DELETED_DISPLAY_NAME = "Deleted account"
# A row is deleted if one of these columns references the user.
OWNER_COLUMNS = (
    BankLinkSession.user_id,
    Contact.owner_id,
    Favorite.owner_id,
    IdentityCheck.user_id,
    MutedNotification.user_id,
    OutboxMessage.user_id,
    Reply.author_id,
    StatementFile.user_id,
    UserBlock.blocker_id,
)


async def erase_personal_data(context: Context, user: User) -> None:
    for owner_column in OWNER_COLUMNS:
        await context.session.execute(delete(owner_column.class_).where(owner_column == user.id))
    await _erase_drop_data(context, user.id)
    await delete_unreferenced_media(context, user.id)
    await _delete_unreferenced_places(context, user.id)
    await _erase_bank_links(context, user.id)
    await delete_user_codes(context, user)
    _anonymize_user(context, user)


async def _erase_drop_data(context: Context, user_id: UUID) -> None:
    """Delete the cards that no recipient can see. The ledger references a cancelled Drop's row."""
    cancelled_ids = select(Drop.id).filter_by(sender_id=user_id, status=DropStatus.CANCELLED)
    for statement in (
        delete(Drop).filter_by(sender_id=user_id, status=DropStatus.DRAFT),
        delete(Page).where(Page.drop_id.in_(cancelled_ids)),
        delete(drop_media).where(drop_media.c.drop_id.in_(cancelled_ids)),
        # The unread counts referred to the user's deleted replies.
        update(Drop)
        .filter_by(sender_id=user_id)
        .values(recipient_name=None, recipient_unread_count=0),
        update(Drop).filter_by(recipient_user_id=user_id).values(sender_unread_count=0),
    ):
        await context.session.execute(statement)


async def _delete_unreferenced_places(context: Context, user_id: UUID) -> None:
    await context.session.execute(
        delete(Place).where(
            Place.owner_id == user_id,
            ~exists().where(Drop.sender_id == user_id, Drop.place_id == Place.id),
            ~exists().where(Drop.recipient_user_id == user_id, Drop.moved_place_id == Place.id),
        )
    )


async def _erase_bank_links(context: Context, user_id: UUID) -> None:
    """Transfers reference the rows, and a job still has to revoke their tokens."""
    await remove_all_bank_links(context, user_id)
    await context.session.execute(
        update(BankLink)
        .filter_by(user_id=user_id)
        .values(institution_name="", account_name="", mask=None)
    )


def _anonymize_user(context: Context, user: User) -> None:
    if user.phone:
        user.deleted_phone_hash = hash_address(context.settings, user.phone)
    user.phone = user.email = user.kyc_reason = None
    user.display_name = DELETED_DISPLAY_NAME
    user.kyc_status = KycStatus.NONE
    user.deleted_at = context.now
