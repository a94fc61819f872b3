import base64
import socket

import pytest

from pinpost.providers.errors import ProviderRejectedError, ProviderUnavailableError
from pinpost.providers.sms import HttpSmsSender, SmsSettings

PHONE = "+12025550142"
FROM_NUMBER = "+12025550100"


async def send_sms(url, text="Hello", **fields):
    settings = SmsSettings(
        url=url, username="account", password="token", from_number=FROM_NUMBER, **fields
    )
    await HttpSmsSender(settings).send_sms(PHONE, text)


@pytest.fixture
async def gateway_request(httpserver):
    httpserver.expect_request("/messages", method="POST").respond_with_json({}, status=201)
    await send_sms(httpserver.url_for("/messages"), "Zoë&To=+1")
    [(request, _)] = httpserver.log
    return request


def test_message_is_posted_as_form_fields(gateway_request):
    assert gateway_request.form.to_dict() == {"To": PHONE, "From": FROM_NUMBER, "Body": "Zoë&To=+1"}


def test_request_has_basic_credentials(gateway_request):
    credentials = base64.b64encode(b"account:token").decode()

    assert gateway_request.headers["Authorization"] == f"Basic {credentials}"


@pytest.mark.parametrize(
    ("status_code", "expected_error"),
    [
        (400, ProviderRejectedError),
        (401, ProviderUnavailableError),
        (429, ProviderUnavailableError),
        (503, ProviderUnavailableError),
    ],
)
async def test_only_a_refused_message_is_permanent(httpserver, status_code, expected_error):
    httpserver.expect_request("/messages").respond_with_json({}, status=status_code)

    with pytest.raises(expected_error):
        await send_sms(httpserver.url_for("/messages"))


async def test_unresponsive_gateway_times_out():
    with socket.create_server(("127.0.0.1", 0)) as server:
        url = f"http://127.0.0.1:{server.getsockname()[1]}"

        with pytest.raises(ProviderUnavailableError, match="Timeout"):
            await send_sms(url, timeout_seconds=0.05)
