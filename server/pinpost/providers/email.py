"""E-mail delivery."""

import smtplib
import ssl
from dataclasses import dataclass
from email.message import EmailMessage
from email.policy import SMTP
from email.utils import formataddr, formatdate, make_msgid
from typing import Annotated, Literal, Protocol

import email_validator
from pydantic import AfterValidator, EmailStr, FilePath, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

from pinpost.config import reject_placeholder
from pinpost.providers.errors import ProviderRejectedError, ProviderUnavailableError
from pinpost.providers.threads import ProviderThreadPool

MIN_PERMANENT_REPLY_CODE = 500
# At the default of 78, a long List-Unsubscribe URL is folded into encoded words, which mail
# clients do not decode. 998 is the limit in RFC 5322.
HEADER_POLICY = SMTP.clone(max_line_length=998)


@dataclass(frozen=True, kw_only=True)
class EmailContent:
    subject: str
    text: str
    html: str
    unsubscribe_url: str | None = None


class EmailSender(Protocol):
    async def send_email(self, email: str, content: EmailContent) -> None:
        """Raise ProviderRejectedError or ProviderUnavailableError unless `content` is accepted."""


class SmtpSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="smtp_")

    host: str
    port: int = 587
    tls_mode: Literal["starttls", "implicit"] = "starttls"
    # Replaces the system's certificate authorities, for a relay with a private one.
    ca_file: FilePath | None = None
    username: str
    password: Annotated[SecretStr, AfterValidator(reject_placeholder)]
    from_address: EmailStr
    timeout_seconds: float = 10


class SmtpEmailSender:
    """Submits each message over its own authenticated TLS connection."""

    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings
        self._tls_context = ssl.create_default_context(cafile=settings.ca_file)
        self._threads = ProviderThreadPool()

    async def send_email(self, email: str, content: EmailContent) -> None:
        message = _build_message(self._settings.from_address, email, content)
        try:
            await self._threads.run_call(lambda: self._connect_and_submit(message))
        except OSError as error:
            # The text of an SMTP error can contain the address, so only its type is reported.
            raise ProviderUnavailableError(f"SMTP server: {type(error).__name__}") from None

    def _connect_and_submit(self, message: EmailMessage) -> None:
        with self._connect() as connection:
            if self._settings.tls_mode == "starttls":
                connection.starttls(context=self._tls_context)
            connection.login(self._settings.username, self._settings.password.get_secret_value())
            _submit_message(connection, message)

    def _connect(self) -> smtplib.SMTP:
        host, port = self._settings.host, self._settings.port
        timeout = self._settings.timeout_seconds
        if self._settings.tls_mode == "implicit":
            return smtplib.SMTP_SSL(host, port, timeout=timeout, context=self._tls_context)
        return smtplib.SMTP(host, port, timeout=timeout)


def _build_message(from_address: str, email: str, content: EmailContent) -> EmailMessage:
    recipient = email_validator.validate_email(email, check_deliverability=False)
    message = EmailMessage()
    message.set_content(content.text, cte="quoted-printable")
    message.add_alternative(content.html, subtype="html", cte="quoted-printable")
    message.policy = HEADER_POLICY
    message["From"] = formataddr(("Pinpost", from_address))
    # The Punycode form needs no SMTPUTF8 support. A non-ASCII local part has none.
    message["To"] = recipient.ascii_email or email
    message["Subject"] = content.subject
    message["Date"] = formatdate(usegmt=True)
    message["Message-ID"] = make_msgid(domain=from_address.rpartition("@")[2])
    message["Auto-Submitted"] = "auto-generated"
    if content.unsubscribe_url:
        message["List-Unsubscribe"] = f"<{content.unsubscribe_url}>"
        message["List-Unsubscribe-Post"] = "List-Unsubscribe=One-Click"
    return message


def _submit_message(connection: smtplib.SMTP, message: EmailMessage) -> None:
    """Send `message`, converting a permanent refusal of it to ProviderRejectedError."""
    try:
        connection.send_message(message)
    except smtplib.SMTPNotSupportedError:
        raise ProviderRejectedError("SMTP server does not accept non-ASCII addresses") from None
    except smtplib.SMTPRecipientsRefused as error:
        [(reply_code, _)] = error.recipients.values()
        _raise_if_permanent(reply_code)
        raise
    except smtplib.SMTPDataError as error:
        _raise_if_permanent(error.smtp_code)
        raise


def _raise_if_permanent(reply_code: int) -> None:
    if reply_code >= MIN_PERMANENT_REPLY_CODE:
        raise ProviderRejectedError(f"SMTP server refused with reply_code={reply_code}") from None
