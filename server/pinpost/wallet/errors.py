from pinpost.errors import ConflictError, ForbiddenError


class IdentityRequiredError(ForbiddenError):
    code = "identity_required"


class InsufficientBalanceError(ConflictError):
    code = "insufficient_balance"


class NegativeBalanceError(ConflictError):
    code = "negative_balance"
