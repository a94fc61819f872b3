"""Refusals that the venue page renders as HTML. They are not part of the JSON API."""

from pinpost.redemption.venue.models import VenueRedemption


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
    """The code's Drop is redeemed. `redemption` is None after a check-in or a release."""

    def __init__(self, message: str, redemption: VenueRedemption | None) -> None:
        super().__init__(message)
        self.redemption = redemption


class ExpiredCodeError(Exception):
    """The code's Drop has expired or was refunded."""
