"""Stored bank links. Removal takes effect at once; a job then revokes the token."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, select, update

from pinpost.errors import NotFoundError
from pinpost.providers.bank_linker import BankAccount
from pinpost.runtime import Context
from pinpost.wallet.banks.encryption import encrypt_token
from pinpost.wallet.banks.models import BankLink, BankLinkStatus
from pinpost.wallet.errors import BankLinkRevokedError
from pinpost.wallet.ledger import Owner, publish_wallet_change


async def add_bank_link(context: Context, user_id: UUID | None, account: BankAccount) -> BankLink:
    bank_link = BankLink(
        user_id=user_id,
        institution_name=account.institution_name,
        account_name=account.account_name,
        mask=account.mask,
        provider_item_id=account.item_id,
        provider_account_id=account.credentials.account_id,
        encrypted_access_token=encrypt_token(context.settings, account.credentials.access_token),
        created_at=context.now,
    )
    context.session.add(bank_link)
    await context.session.flush()
    await publish_wallet_change(context, Owner(user_id=user_id))
    return bank_link


async def list_bank_links(context: Context, user_id: UUID) -> Sequence[BankLink]:
    bank_links = await context.session.scalars(
        select(BankLink)
        .where(BankLink.user_id == user_id, BankLink.status == BankLinkStatus.ACTIVE)
        .order_by(BankLink.created_at.desc(), BankLink.id)
    )
    return bank_links.all()


async def lock_active_bank_link(context: Context, user_id: UUID, bank_link_id: UUID) -> BankLink:
    """Return the link, which cannot be removed until the caller commits its transfer."""
    bank_link = await _lock_bank_link(context, user_id, bank_link_id)
    if bank_link.status is BankLinkStatus.REVOKED:
        raise BankLinkRevokedError(f"bank_link_id={bank_link_id} has status=revoked")
    return bank_link


async def remove_bank_link(context: Context, user_id: UUID | None, bank_link_id: UUID) -> None:
    await _lock_bank_link(context, user_id, bank_link_id)
    await _remove_bank_links(context, BankLink.id == bank_link_id)


async def remove_all_bank_links(context: Context, user_id: UUID) -> None:
    await _remove_bank_links(context, BankLink.user_id == user_id)


async def remove_bank_links_of_item(context: Context, item_id: str) -> None:
    await _remove_bank_links(context, BankLink.provider_item_id == item_id)


async def _lock_bank_link(context: Context, user_id: UUID | None, bank_link_id: UUID) -> BankLink:
    bank_link = await context.session.scalar(
        select(BankLink)
        .where(BankLink.id == bank_link_id, BankLink.user_id == user_id)
        .with_for_update(key_share=True)
    )
    if bank_link is None:
        raise NotFoundError(f"bank_link_id={bank_link_id} does not exist")
    return bank_link


async def _remove_bank_links(context: Context, link_filter: ColumnElement[bool]) -> None:
    user_ids = await context.session.scalars(
        update(BankLink)
        .where(link_filter, BankLink.status == BankLinkStatus.ACTIVE)
        .values(status=BankLinkStatus.REVOKED, next_revocation_at=context.now)
        .returning(BankLink.user_id)
    )
    for user_id in set(user_ids):
        await publish_wallet_change(context, Owner(user_id=user_id))
