import asyncio
import socket
import ssl
from contextlib import AsyncExitStack
from datetime import UTC, datetime, timedelta
from email import message_from_bytes, policy
from ipaddress import ip_address

import pytest
from aiosmtpd.smtp import SMTP, AuthResult
from cryptography import x509
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

from pinpost.providers.email import EmailContent, SmtpEmailSender, SmtpSettings
from pinpost.providers.errors import ProviderRejectedError, ProviderUnavailableError

HOST = "127.0.0.1"
PASSWORD = "4c7e1b9f"
CONTENT = EmailContent(
    subject="Zoë sent you a gift",
    text="Hello, Zoë",
    html="<p>Hello, Zoë</p>",
    unsubscribe_url=f"https://pinpost.example.com/u/{'0' * 64}",
)


class RecordingHandler:
    def __init__(self):
        self.recipient_reply = self.data_reply = "250 OK"
        self.envelopes = []
        self.passwords = []

    def authenticate(self, server, session, envelope, mechanism, credentials):
        self.passwords.append(credentials.password.decode())
        return AuthResult(success=self.passwords[-1] == PASSWORD, handled=False)

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802
        envelope.rcpt_tos.append(address)
        return self.recipient_reply

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.envelopes.append(envelope)
        return self.data_reply


@pytest.fixture
def certificate_path(tmp_path):
    """A PEM file with a self-signed certificate for HOST and its key."""
    key = ec.generate_private_key(ec.SECP256R1())
    name = x509.Name.from_rfc4514_string("CN=Test relay")
    now = datetime.now(UTC)
    certificate = (
        x509.CertificateBuilder(name, name, key.public_key(), x509.random_serial_number())
        .not_valid_before(now - timedelta(days=1))
        .not_valid_after(now + timedelta(days=1))
        .add_extension(x509.SubjectAlternativeName([x509.IPAddress(ip_address(HOST))]), False)
        .sign(key, hashes.SHA256())
    )
    path = tmp_path / "relay.pem"
    key_pem = key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption())
    path.write_bytes(certificate.public_bytes(Encoding.PEM) + key_pem)
    return path


@pytest.fixture
def handler():
    return RecordingHandler()


@pytest.fixture
async def start_relay(certificate_path, handler):
    """Return a function that starts an SMTP server and returns settings that trust it."""
    tls_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    tls_context.load_cert_chain(certificate_path)

    async def start_server(tls_mode="starttls"):
        server = await asyncio.get_running_loop().create_server(
            lambda: SMTP(
                handler,
                hostname="relay.example.com",
                tls_context=tls_context if tls_mode == "starttls" else None,
                authenticator=handler.authenticate,
                auth_require_tls=False,
            ),
            HOST,
            0,
            ssl=tls_context if tls_mode == "implicit" else None,
        )
        await exit_stack.enter_async_context(server)
        return build_settings(
            server.sockets[0], ca_file=certificate_path, tls_mode=tls_mode or "starttls"
        )

    async with AsyncExitStack() as exit_stack:
        yield start_server


def build_settings(server_socket, **fields):
    return SmtpSettings(
        host=HOST,
        port=server_socket.getsockname()[1],
        username="pinpost",
        password=PASSWORD,
        from_address="hello@example.com",
        **fields,
    )


async def send_email(smtp_settings, email="maya@example.com", **changed_fields):
    sender = SmtpEmailSender(SmtpSettings(**dict(smtp_settings) | changed_fields))
    await sender.send_email(email, CONTENT)


@pytest.mark.parametrize("tls_mode", ["starttls", "implicit"])
async def test_message_arrives_with_text_and_html(start_relay, handler, tls_mode):
    await send_email(await start_relay(tls_mode))

    message = message_from_bytes(handler.envelopes[0].content, policy=policy.default)
    assert (message["From"], message["Subject"]) == ("Pinpost <hello@example.com>", CONTENT.subject)
    assert message.get_body(["plain"]).get_content().strip() == CONTENT.text
    assert message.get_body(["html"]).get_content().strip() == CONTENT.html


async def test_long_unsubscribe_url_is_not_encoded(start_relay, handler):
    await send_email(await start_relay())

    lines = handler.envelopes[0].content.decode("ascii").splitlines()
    assert f"List-Unsubscribe: <{CONTENT.unsubscribe_url}>" in lines
    assert "List-Unsubscribe-Post: List-Unsubscribe=One-Click" in lines


async def test_international_domain_is_sent_as_punycode(start_relay, handler):
    await send_email(await start_relay(), "maya@bücher.example.com")

    assert handler.envelopes[0].rcpt_tos == ["maya@xn--bcher-kva.example.com"]


async def test_non_ascii_local_part_is_rejected_without_smtputf8(start_relay):
    with pytest.raises(ProviderRejectedError):
        await send_email(await start_relay(), "zoë@example.com")


async def test_untrusted_certificate_is_refused(start_relay):
    with pytest.raises(ProviderUnavailableError, match="SSLCertVerificationError"):
        await send_email(await start_relay(), ca_file=None)


async def test_server_without_tls_never_receives_the_password(start_relay, handler):
    with pytest.raises(ProviderUnavailableError):
        await send_email(await start_relay(tls_mode=None))

    assert handler.passwords == []


async def test_wrong_password_is_retryable(start_relay):
    with pytest.raises(ProviderUnavailableError, match="SMTPAuthenticationError"):
        await send_email(await start_relay(), password="incorrect")


@pytest.mark.parametrize("reply_name", ["recipient_reply", "data_reply"])
@pytest.mark.parametrize(
    ("reply", "expected_error"),
    [("550 Refused", ProviderRejectedError), ("451 Try later", ProviderUnavailableError)],
)
async def test_only_a_5xx_reply_is_permanent(
    start_relay, handler, reply_name, reply, expected_error
):
    setattr(handler, reply_name, reply)

    with pytest.raises(expected_error):
        await send_email(await start_relay())


async def test_unresponsive_server_times_out():
    with socket.create_server((HOST, 0)) as server, pytest.raises(ProviderUnavailableError):
        await send_email(build_settings(server, timeout_seconds=0.05))
