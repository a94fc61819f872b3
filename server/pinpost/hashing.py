"""Keyed hashes derived from SECRET_KEY."""

import hashlib
import hmac

from pinpost.config import Settings


def compute_keyed_hash(settings: Settings, purpose: str, value: str) -> str:
    """Return the HMAC-SHA256 of `value`. `purpose` separates the uses of the one key."""
    key = settings.secret_key.get_secret_value().encode()
    return hmac.new(key, f"{purpose}:{value}".encode(), hashlib.sha256).hexdigest()
