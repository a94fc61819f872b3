"""The base exceptions. Each package declares its own subclasses in its errors module."""

from typing import ClassVar


class ApiError(Exception):
    """A refusal that the client receives as `{code, message, details}`."""

    status_code: ClassVar[int]
    code: ClassVar[str]

    def __init__(self, message: str, **details: int | str) -> None:
        super().__init__(message)
        self.message = message
        self.details = details


class UnauthorizedError(ApiError):
    status_code = 401
    code = "unauthorized"


class ForbiddenError(ApiError):
    status_code = 403
    code = "forbidden"


class NotFoundError(ApiError):
    status_code = 404
    code = "not_found"


class ConflictError(ApiError):
    status_code = 409
    code = "conflict"


class PayloadTooLargeError(ApiError):
    status_code = 413
    code = "payload_too_large"


class InvalidRequestError(ApiError):
    status_code = 422
    code = "invalid_request"


class RateLimitedError(ApiError):
    status_code = 429
    code = "rate_limited"


class InternalError(ApiError):
    status_code = 500
    code = "internal_error"


class ServiceUnavailableError(ApiError):
    status_code = 503
    code = "service_unavailable"


def collect_error_codes(error_class: type[ApiError] = ApiError) -> set[str]:
    """Return the codes of all imported subclasses of `error_class`."""
    codes: set[str] = set()
    for subclass in error_class.__subclasses__():
        codes |= {subclass.code} | collect_error_codes(subclass)
    return codes
