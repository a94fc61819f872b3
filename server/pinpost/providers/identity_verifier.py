"""The service that decides identity checks."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from typing import Protocol
from uuid import UUID


@dataclass(frozen=True, repr=False)
class IdentityApplication:
    check_id: UUID
    legal_name: str
    date_of_birth: date
    address: str
    document_jpeg: bytes


@dataclass(frozen=True)
class IdentityDecision:
    check_id: UUID
    # The applicant reads this text. None means that the identity is verified.
    rejection_reason: str | None


class IdentityVerifier(Protocol):
    async def submit_application(self, application: IdentityApplication) -> None:
        """Start the review of `application`."""

    async def fetch_decisions(self, check_ids: Sequence[UUID]) -> list[IdentityDecision]:
        """Return a decision for each of `check_ids` whose review has ended."""


class ManualIdentityVerifier:
    """Leaves every check pending, for support staff to decide with `pinpost identity`."""

    async def submit_application(self, application: IdentityApplication) -> None:
        """Send nothing: support staff read the application from the database."""

    async def fetch_decisions(self, check_ids: Sequence[UUID]) -> list[IdentityDecision]:
        return []
