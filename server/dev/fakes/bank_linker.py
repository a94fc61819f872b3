import json
from collections.abc import Mapping
from dataclasses import dataclass
from uuid import UUID, uuid4

from dev.fakes.hosted_urls import build_hosted_url
from dev.fakes.outcomes import ACCOUNT_MASKS, BANK_NAMES, Outcome
from pinpost.config import Settings
from pinpost.errors import ApiError
from pinpost.providers.bank_linker import BankAccount, BankCredentials, HostedLink


@dataclass
class FakeLinkSession:
    return_url: str
    outcome: Outcome = Outcome.ABANDONED


class FakeBankLinker:
    """Links the bank chosen on the fake hosted page. Its webhooks are unsigned."""

    def __init__(self, settings: Settings) -> None:
        self.sessions: dict[str, FakeLinkSession] = {}
        self.revoked_access_tokens: list[str] = []
        # While it is set, revoke_access raises it.
        self.revocation_error: ApiError | None = None
        self._settings = settings

    async def create_hosted_link(self, user_id: UUID, return_url: str) -> HostedLink:
        link_token = uuid4().hex
        self.sessions[link_token] = FakeLinkSession(return_url)
        return HostedLink(link_token, build_hosted_url(self._settings, f"/dev/bank/{link_token}"))

    async def fetch_linked_account(self, link_token: str) -> BankAccount | None:
        session = self.sessions.get(link_token)
        if session is None or session.outcome is Outcome.ABANDONED:
            return None
        mask = ACCOUNT_MASKS[session.outcome]
        return BankAccount(
            credentials=BankCredentials(f"access-{link_token}", f"account-{mask}"),
            institution_name=BANK_NAMES[session.outcome],
            account_name="Checking",
            mask=mask,
            item_id=f"item-{link_token}",
        )

    async def revoke_access(self, credentials: BankCredentials) -> None:
        if self.revocation_error:
            raise self.revocation_error
        self.revoked_access_tokens.append(credentials.access_token)

    async def read_revoked_item_id(self, body: bytes, headers: Mapping[str, str]) -> str | None:
        item_id: str | None = json.loads(body).get("item_id")
        return item_id
