from pinpost.errors import InvalidRequestError, RateLimitedError


class CodeIncorrectError(InvalidRequestError):
    code = "code_incorrect"


class CodeExpiredError(InvalidRequestError):
    code = "code_expired"


class CodeLockedError(RateLimitedError):
    code = "code_locked"
