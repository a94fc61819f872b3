from pinpost.errors import ForbiddenError, InvalidRequestError, RateLimitedError


class CodeIncorrectError(InvalidRequestError):
    code = "code_incorrect"


class CodeExpiredError(InvalidRequestError):
    code = "code_expired"


class CodeLockedError(RateLimitedError):
    code = "code_locked"


class AccountSuspendedError(ForbiddenError):
    code = "account_suspended"
