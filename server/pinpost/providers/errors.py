"""Failures that every provider adapter reports in the same way."""

from pinpost.errors import InvalidRequestError, ServiceUnavailableError


class ProviderUnavailableError(ServiceUnavailableError):
    """The call timed out or failed temporarily. It may have taken effect; a retry may succeed."""

    code = "provider_unavailable"


class ProviderRejectedError(InvalidRequestError):
    """The provider refused the call. It had no effect, and a retry would be refused too."""

    code = "provider_rejected"
