from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from pinpost.providers.clock import Clock
from pinpost.providers.identity_verifier import IdentityApplication, IdentityDecision

REVIEW_DURATION = timedelta(seconds=4)
REJECTION_REASON = "The photo is too blurry to read. Please take it again in good light."


class FakeIdentityVerifier:
    """Verifies an applicant after REVIEW_DURATION.

    A legal name that contains "reject" is rejected, and one that contains "pending" stays pending.
    """

    def __init__(self, clock: Clock) -> None:
        self._clock = clock
        self._due_times: dict[IdentityDecision, datetime] = {}

    async def submit_application(self, application: IdentityApplication) -> None:
        legal_name = application.legal_name.lower()
        if "pending" in legal_name:
            return
        rejection_reason = REJECTION_REASON if "reject" in legal_name else None
        decision = IdentityDecision(application.check_id, rejection_reason)
        self._due_times[decision] = self._clock.get_time() + REVIEW_DURATION

    async def fetch_decisions(self, check_ids: Sequence[UUID]) -> list[IdentityDecision]:
        return [
            decision
            for decision, due_time in self._due_times.items()
            if decision.check_id in check_ids and due_time <= self._clock.get_time()
        ]
