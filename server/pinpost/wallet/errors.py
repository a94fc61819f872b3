from pinpost.errors import ConflictError, ForbiddenError, InvalidRequestError


class IdentityRequiredError(ForbiddenError):
    code = "identity_required"


class InsufficientBalanceError(ConflictError):
    code = "insufficient_balance"


class NegativeBalanceError(ConflictError):
    code = "negative_balance"


class TopupLimitExceededError(ForbiddenError):
    code = "topup_limit_exceeded"


class FundingMethodUnsupportedError(InvalidRequestError):
    code = "funding_method_unsupported"


class TransferConflictError(ConflictError):
    """The identifier or reference already belongs to a different transfer."""

    code = "transfer_conflict"


class BankLinkRevokedError(ConflictError):
    code = "bank_link_revoked"
