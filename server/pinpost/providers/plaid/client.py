"""An async wrapper around plaid-python that reports failures as provider errors."""

from functools import cached_property
from typing import Annotated, Any, TypeVar

import plaid
import urllib3
from pydantic import AfterValidator, BaseModel, SecretStr, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict

from pinpost.config import reject_placeholder
from pinpost.errors import ApiError
from pinpost.providers.errors import ProviderRejectedError, ProviderUnavailableError
from pinpost.providers.threads import ProviderThreadPool

ResponseT = TypeVar("ResponseT", bound=BaseModel)

RETRYABLE_ERROR_TYPES = {"API_ERROR", "INSTITUTION_ERROR", "RATE_LIMIT_EXCEEDED"}
# These describe our configuration, so they say nothing about the request's subject.
CONFIGURATION_ERROR_CODES = {"INVALID_API_KEYS", "INVALID_PRODUCT", "UNAUTHORIZED_ENVIRONMENT"}


class PlaidSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="plaid_")

    url: str
    client_id: str
    secret: Annotated[SecretStr, AfterValidator(reject_placeholder)]
    # The HTTPS app link to which a bank's own app returns the user.
    redirect_uri: str
    # A bank transfer makes two calls, which must fit in the app's 15 s request timeout.
    timeout_seconds: float = 7


class PlaidErrorBody(BaseModel):
    error_type: str
    error_code: str
    request_id: str | None = None


class PlaidRejectedError(ProviderRejectedError):
    def __init__(self, body: PlaidErrorBody) -> None:
        super().__init__(f"Plaid: {body}")
        self.error_code = body.error_code


class PlaidClient:
    def __init__(self, settings: PlaidSettings) -> None:
        self.settings = settings
        self._threads = ProviderThreadPool()

    async def call_api(
        self, operation: str, request: object, response_class: type[ResponseT]
    ) -> ResponseT:
        """Call the PlaidApi method named `operation` in a thread."""
        try:
            response = await self._threads.run_call(lambda: self._send_request(operation, request))
        except plaid.ApiException as error:
            raise _convert_error(error) from None
        except urllib3.exceptions.HTTPError as error:
            raise ProviderUnavailableError(f"Plaid: {type(error).__name__}") from error
        return response_class.model_validate(response)

    def _send_request(self, operation: str, request: object) -> object:
        # `response_class` validates only the fields in use, so Plaid may add enum values.
        response = getattr(self._api, operation)(
            request, _request_timeout=self.settings.timeout_seconds, _check_return_type=False
        )
        return response.to_dict()

    @cached_property
    def _api(self) -> Any:
        # Deferred: it imports every Plaid model, which would delay each CLI command.
        from plaid.api.plaid_api import PlaidApi

        api_key = {
            "clientId": self.settings.client_id,
            "secret": self.settings.secret.get_secret_value(),
            "plaidVersion": "2020-09-14",
        }
        configuration = plaid.Configuration(host=self.settings.url, api_key=api_key)
        # Callers retry. Retries in urllib3 would multiply `timeout_seconds`.
        configuration.retries = 0
        return PlaidApi(plaid.ApiClient(configuration))


def _convert_error(error: plaid.ApiException) -> ApiError:
    try:
        body = PlaidErrorBody.model_validate_json(error.body)
    except ValidationError:
        return ProviderUnavailableError(f"Plaid: status_code={error.status}")
    if (
        error.status >= 500
        or body.error_type in RETRYABLE_ERROR_TYPES
        or body.error_code in CONFIGURATION_ERROR_CODES
    ):
        return ProviderUnavailableError(f"Plaid: {body}")
    return PlaidRejectedError(body)
