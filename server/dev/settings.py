"""Settings for a developer's machine."""

import os
from pathlib import Path

from pydantic import SecretStr

from pinpost.config import Settings

API_PORT = int(os.environ.get("API_PORT", "8000"))


class DevSettings(Settings):
    database_url: str = "postgresql://localhost/pinpost"
    secret_key: SecretStr = SecretStr("development-only-key-0123456789abcdef")
    public_url: str = f"http://localhost:{API_PORT}"
    media_directory: Path = Path(__file__).parent.parent / ".media"
    support_email: str | None = "support@example.com"
    # POST /dev/clock can advance the clock by years.
    session_lifetime_days: int = 36_500
    code_requests_per_client_per_hour: int = 1_000_000
    # Also Expo Go and the browser preview.
    return_url_pattern: str = r"(pinpost|exps?)://\S*|http://(localhost|127\.0\.0\.1):\d+(/\S*)?"
