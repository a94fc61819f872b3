"""Settings, read from environment variables of the same name in upper case."""

from pathlib import Path
from typing import TypeVar

from pydantic import EmailStr, HttpUrl, SecretStr, ValidationError, field_validator
from pydantic_settings import BaseSettings

from pinpost.tiles.archive import ArchivePath

SettingsT = TypeVar("SettingsT", bound=BaseSettings)

MIN_SECRET_KEY_LENGTH = 32
MIN_SECRET_KEY_DISTINCT_CHARACTERS = 10
PLACEHOLDER_FRAGMENTS = ("changeme", "changethis", "placeholder", "example", "replaceme", "your")


def reject_placeholder(secret: SecretStr) -> SecretStr:
    """Return `secret`, unless it is empty or contains one of PLACEHOLDER_FRAGMENTS."""
    characters = "".join(filter(str.isalnum, secret.get_secret_value())).lower()
    if not characters or any(fragment in characters for fragment in PLACEHOLDER_FRAGMENTS):
        raise ValueError("is empty or a placeholder")
    return secret


class Settings(BaseSettings):
    database_url: str
    database_pool_size: int = 20
    secret_key: SecretStr
    public_url: str
    media_directory: Path
    mbtiles_path: ArchivePath | None = None

    terms_url: HttpUrl | None = None
    privacy_url: HttpUrl | None = None
    help_url: HttpUrl | None = None
    support_email: EmailStr | None = None

    session_lifetime_days: int = 180
    code_requests_per_client_per_hour: int = 30

    unverified_daily_limit_cents: int = 5_000
    verified_daily_topup_limit_cents: int = 200_000
    drop_lifetime_days: int = 365
    # The addresses to which a provider's hosted page may redirect.
    return_url_pattern: str = r"pinpost://\S*"

    app_store_url: str | None = None
    play_store_url: str | None = None
    # The iOS bundle identifier and the Android package name.
    mobile_app_id: str = "app.pinpost.mobile"
    apple_team_id: str | None = None
    # Comma-separated SHA-256 fingerprints of the Android signing certificates.
    android_certificate_fingerprints: str = ""
    # Also read by the Plaid adapter. iOS opens the app at this address's path.
    plaid_redirect_uri: str | None = None

    @field_validator("secret_key")
    @classmethod
    def validate_secret_key(cls, secret_key: SecretStr) -> SecretStr:
        value = reject_placeholder(secret_key).get_secret_value()
        if (
            len(value) < MIN_SECRET_KEY_LENGTH
            or len(set(value)) < MIN_SECRET_KEY_DISTINCT_CHARACTERS
        ):
            raise ValueError(f"must be at least {MIN_SECRET_KEY_LENGTH} random characters")
        return secret_key

    @field_validator("public_url")
    @classmethod
    def strip_trailing_slash(cls, public_url: str) -> str:
        return public_url.rstrip("/")


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read `settings_class` from the environment, or exit naming each invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        prefix = settings_class.model_config.get("env_prefix", "")
        problems = [
            f"{prefix}{problem['loc'][0]}".upper() + f": {problem['msg']}"
            for problem in error.errors()
        ]
        raise SystemExit("Invalid settings. " + "; ".join(problems)) from None
