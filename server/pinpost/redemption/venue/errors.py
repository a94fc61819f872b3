"""Refusals that the venue page renders as HTML. They are not part of the JSON API."""


class SignInRequiredError(Exception):
    """The request has no valid venue session."""


class CsrfTokenError(Exception):
    """The form's CSRF token does not match the browser's cookie."""


class InvalidBillError(Exception):
    """The bill is not an amount in the accepted range."""


class MalformedCodeError(Exception):
    """The typed code does not have the length of a redeem code."""


class UnknownCodeError(Exception):
    """No delivered Drop at this venue has the code."""


class UsedCodeError(Exception):
    """The code's Drop is redeemed."""


class ExpiredCodeError(Exception):
    """The code's Drop has expired or was refunded."""
