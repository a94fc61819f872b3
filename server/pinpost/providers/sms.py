"""SMS delivery."""

from typing import Annotated, Protocol

import httpx
from pydantic import AfterValidator, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

from pinpost.config import reject_placeholder
from pinpost.providers.errors import ProviderRejectedError, ProviderUnavailableError


class SmsSender(Protocol):
    async def send_sms(self, phone: str, text: str) -> None:
        """Raise ProviderRejectedError or ProviderUnavailableError unless `text` is accepted."""


class SmsSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="sms_")

    url: str
    username: str
    password: Annotated[SecretStr, AfterValidator(reject_placeholder)]
    from_number: str
    timeout_seconds: float = 10


class HttpSmsSender:
    """Posts to a gateway that accepts the Twilio-compatible form fields To, From and Body."""

    def __init__(self, settings: SmsSettings) -> None:
        self._settings = settings
        self._client = httpx.AsyncClient(
            auth=(settings.username, settings.password.get_secret_value()),
            timeout=settings.timeout_seconds,
        )

    async def send_sms(self, phone: str, text: str) -> None:
        form = {"To": phone, "From": self._settings.from_number, "Body": text}
        try:
            response = await self._client.post(self._settings.url, data=form)
        except httpx.TransportError as error:
            raise ProviderUnavailableError(f"SMS gateway: {type(error).__name__}") from error
        if response.status_code == httpx.codes.BAD_REQUEST:
            raise ProviderRejectedError("SMS gateway rejected the message with status_code=400")
        if not response.is_success:
            raise ProviderUnavailableError(f"SMS gateway: status_code={response.status_code}")
