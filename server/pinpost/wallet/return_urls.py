"""The addresses to which a hosted page may redirect."""

import re
from typing import Annotated

from pydantic import Field

from pinpost.config import Settings
from pinpost.errors import InvalidRequestError

ReturnUrl = Annotated[
    str, Field(max_length=500, description="The app link that the hosted page redirects to.")
]


def validate_return_url(settings: Settings, return_url: str) -> None:
    if not re.fullmatch(settings.return_url_pattern, return_url):
        raise InvalidRequestError("returnUrl does not match RETURN_URL_PATTERN")
