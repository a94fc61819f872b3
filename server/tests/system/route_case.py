"""A valid request to one route, and the outcome that each role must get."""

import re
from typing import NamedTuple

from pinpost.redemption.venue.dependencies import COOKIE_NAME, compute_csrf_token

# An outcome is one of these two, or the status code of a refusal.
ALLOWED = "allowed"
SIGN_IN_REDIRECT = "sign_in_redirect"


class Outcomes(NamedTuple):
    anonymous: int | str = 401
    unrelated_user: int | str = 404
    sender: int | str = 404
    recipient: int | str = 404
    venue: int | str = 401


ROLES = Outcomes._fields


class RouteCase:
    """`options` are those of httpx. "{name}" in any string stands for a value of the sample."""

    def __init__(self, request_line, outcomes, **options):
        self.method, self.path = request_line.split()
        self.outcomes = outcomes
        self.options = options

    def __str__(self):
        return f"{self.method} {self.path}"

    @property
    def allowed_role(self):
        """The role whose request gets furthest."""
        roles = ("sender", "recipient", "venue")
        return next((role for role in roles if getattr(self.outcomes, role) == ALLOWED), "sender")

    def build_request(self, settings, sample, role=None):
        """Return httpx arguments that offer the role's token as bearer token and as cookie."""
        token = sample.get(f"{role or self.allowed_role}_token", "")
        values = sample | {"csrf_token": compute_csrf_token(settings, token)}
        template = {"method": self.method, "url": self.path, "headers": {}} | self.options
        request = fill_placeholders(template, values)
        if token:
            request["headers"]["Authorization"] = f"Bearer {token}"
            request["headers"]["Cookie"] = f"{COOKIE_NAME}={token}"
        return request


def fill_placeholders(template, values):
    match template:
        case str():
            return template.format_map(values)
        case list():
            return [fill_placeholders(item, values) for item in template]
        case dict():
            return {key: fill_placeholders(item, values) for key, item in template.items()}
    return template


def remove_parameter_names(request_line):
    return re.sub(r"\{\w+\}", "{}", request_line)


def read_outcome(response):
    if response.headers.get("Location", "").startswith("/venue/sign-in"):
        return SIGN_IN_REDIRECT
    return response.status_code if response.is_error else ALLOWED
