"""Linking a bank account on the provider's hosted page."""

from datetime import timedelta
from uuid import UUID

from pinpost.errors import NotFoundError
from pinpost.providers.bank_linker import BankAccount
from pinpost.rate_limits import RateLimit, consume_rate_limit
from pinpost.runtime import Context, Runtime
from pinpost.users.service import lock_active_user
from pinpost.wallet.banks.encryption import decrypt_token, encrypt_token
from pinpost.wallet.banks.models import BankLink, BankLinkSession
from pinpost.wallet.banks.schemas import BankLinkSessionPublic
from pinpost.wallet.banks.service import add_bank_link, list_bank_links, remove_bank_link
from pinpost.wallet.return_urls import validate_return_url

LINK_SESSIONS_PER_USER = RateLimit("bank_link_sessions_per_user", 20, timedelta(hours=1))


async def start_bank_link(
    runtime: Runtime, user_id: UUID, return_url: str
) -> BankLinkSessionPublic:
    validate_return_url(runtime.settings, return_url)
    async with runtime.begin_transaction() as context:
        await consume_rate_limit(context, LINK_SESSIONS_PER_USER, str(user_id))

    hosted_link = await runtime.providers.bank_linker.create_hosted_link(user_id, return_url)
    async with runtime.begin_transaction() as context:
        link_session = BankLinkSession(
            user_id=user_id,
            encrypted_link_token=encrypt_token(context.settings, hosted_link.link_token),
            created_at=context.now,
        )
        context.session.add(link_session)
    return BankLinkSessionPublic(id=link_session.id, hosted_url=hosted_link.url)


async def complete_bank_link(
    runtime: Runtime, user_id: UUID, link_session_id: UUID
) -> BankLink | None:
    """Store the account that the user chose, if any. A repeat returns the same link."""
    async with runtime.begin_transaction() as context:
        link_session = await _get_link_session(context, user_id, link_session_id)
        if link_session.bank_link_id:
            return await context.session.get_one(BankLink, link_session.bank_link_id)

    link_token = decrypt_token(runtime.settings, link_session.encrypted_link_token)
    account = await runtime.providers.bank_linker.fetch_linked_account(link_token)
    if account is None:
        return None

    async with runtime.begin_transaction() as context:
        await lock_active_user(context, user_id)
        link_session = await _get_link_session(context, user_id, link_session_id)
        if link_session.bank_link_id is None:
            await _remove_earlier_links(context, user_id, account)
            link_session.bank_link_id = (await add_bank_link(context, user_id, account)).id
        return await context.session.get_one(BankLink, link_session.bank_link_id)


async def _get_link_session(
    context: Context, user_id: UUID, link_session_id: UUID
) -> BankLinkSession:
    link_session = await context.session.get(BankLinkSession, link_session_id)
    if link_session is None or link_session.user_id != user_id:
        raise NotFoundError(f"link_session_id={link_session_id} does not exist")
    return link_session


async def _remove_earlier_links(context: Context, user_id: UUID, account: BankAccount) -> None:
    """Remove the links that `account` replaces. Provider identifiers differ on every link."""
    label = (account.institution_name, account.account_name, account.mask)
    for bank_link in await list_bank_links(context, user_id):
        if (bank_link.institution_name, bank_link.account_name, bank_link.mask) == label:
            await remove_bank_link(context, user_id, bank_link.id)
