"""Linking of bank accounts through a provider's hosted page."""

from collections.abc import Mapping
from dataclasses import dataclass, field
from typing import Protocol
from uuid import UUID


@dataclass(frozen=True)
class BankCredentials:
    access_token: str = field(repr=False)
    account_id: str


@dataclass(frozen=True)
class BankAccount:
    credentials: BankCredentials
    institution_name: str
    # Such as "Checking".
    account_name: str
    mask: str | None
    # The identifier by which the provider's webhooks name the connection.
    item_id: str | None = None


@dataclass(frozen=True)
class HostedLink:
    link_token: str
    url: str


class BankLinker(Protocol):
    """Every method may raise ProviderRejectedError or ProviderUnavailableError."""

    async def create_hosted_link(self, user_id: UUID, return_url: str) -> HostedLink:
        """Return a page that redirects to `return_url` when the user finishes or exits."""

    async def fetch_linked_account(self, link_token: str) -> BankAccount | None:
        """Return the account that the user chose, or None if they have chosen none."""

    async def revoke_access(self, credentials: BankCredentials) -> None:
        """Invalidate `credentials` at the provider. Succeeds if they are already invalid."""

    async def read_revoked_item_id(self, body: bytes, headers: Mapping[str, str]) -> str | None:
        """Return the item that a webhook reports as revoked, if any.

        Raise UnauthorizedError unless the provider signed `body`.
        """
