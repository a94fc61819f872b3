import logging

from pinpost.errors import ApiError
from pinpost.providers.email import EmailContent
from pinpost.schemas import Schema

logger = logging.getLogger(__name__)


class FakeMessage(Schema):
    id: int
    address: str
    text: str
    subject: str | None
    html: str | None


class FakeMessageSender:
    """Logs and stores SMS and e-mail in one inbox. While `error` is set, sending raises it."""

    def __init__(self) -> None:
        self.error: ApiError | None = None
        self._messages: list[FakeMessage] = []

    async def send_sms(self, phone: str, text: str) -> None:
        self._store_message(phone, text)

    async def send_email(self, email: str, content: EmailContent) -> None:
        self._store_message(email, content.text, content.subject, content.html)

    def list_messages(self, address: str | None = None) -> list[FakeMessage]:
        """Return the messages to `address`, or to anyone if it is None, newest first."""
        return [
            message for message in reversed(self._messages) if address in (None, message.address)
        ]

    def _store_message(
        self, address: str, text: str, subject: str | None = None, html: str | None = None
    ) -> None:
        if self.error:
            raise self.error
        logger.info("Message to %s: %s", address, text)
        message_id = len(self._messages)
        self._messages.append(
            FakeMessage(id=message_id, address=address, text=text, subject=subject, html=html)
        )
