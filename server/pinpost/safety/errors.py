from pinpost.errors import ConflictError


class PersonBlockedError(ConflictError):
    """Raised to the blocker only. The blocked user gets no error."""

    code = "person_blocked"
