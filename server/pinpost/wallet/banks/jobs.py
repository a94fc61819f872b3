"""Revocation of removed bank links at the provider, and cleanup of link sessions."""

import logging
from datetime import timedelta

from sqlalchemy import delete, exists, select, update

from pinpost.providers.errors import ProviderRejectedError, ProviderUnavailableError
from pinpost.runtime import Runtime
from pinpost.wallet.banks.encryption import decrypt_credentials
from pinpost.wallet.banks.models import BankLink, BankLinkSession
from pinpost.wallet.transfers.models import Transfer

logger = logging.getLogger(__name__)

REVOCATION_RETRY_DELAY = timedelta(minutes=10)
LINK_SESSION_LIFETIME = timedelta(days=1)


async def revoke_removed_bank_links(runtime: Runtime) -> None:
    while bank_link := await _claim_removed_bank_link(runtime):
        credentials = decrypt_credentials(runtime.settings, bank_link)
        try:
            await runtime.providers.bank_linker.revoke_access(credentials)
        except (ProviderRejectedError, ProviderUnavailableError) as error:
            logger.warning("bank_link_id=%s was not revoked: %s", bank_link.id, error)
            continue
        async with runtime.begin_transaction() as context:
            await context.session.execute(
                update(BankLink)
                .where(BankLink.id == bank_link.id)
                .values(encrypted_access_token=None, next_revocation_at=None)
            )


async def delete_stale_link_sessions(runtime: Runtime) -> None:
    async with runtime.begin_transaction() as context:
        cutoff = context.now - LINK_SESSION_LIFETIME
        await context.session.execute(
            delete(BankLinkSession).where(BankLinkSession.created_at <= cutoff)
        )


async def _claim_removed_bank_link(runtime: Runtime) -> BankLink | None:
    has_unsubmitted_transfer = exists().where(
        Transfer.bank_link_id == BankLink.id, Transfer.next_attempt_at.is_not(None)
    )
    async with runtime.begin_transaction() as context:
        bank_link = await context.session.scalar(
            select(BankLink)
            .where(BankLink.next_revocation_at <= context.now, ~has_unsubmitted_transfer)
            .limit(1)
            .with_for_update(skip_locked=True)
        )
        if bank_link:
            bank_link.next_revocation_at = context.now + REVOCATION_RETRY_DELAY
    return bank_link
