import logging

from pinpost.errors import ApiError
from pinpost.schemas import Schema

logger = logging.getLogger(__name__)


class FakeMessage(Schema):
    id: int
    address: str
    text: str


class FakeMessageSender:
    """Logs and stores messages. While `error` is set, sending raises it."""

    def __init__(self) -> None:
        self.error: ApiError | None = None
        self._messages: list[FakeMessage] = []

    async def send_sms(self, phone: str, text: str) -> None:
        if self.error:
            raise self.error
        logger.info("Message to %s: %s", phone, text)
        self._messages.append(FakeMessage(id=len(self._messages), address=phone, text=text))

    def list_messages(self, address: str | None = None) -> list[FakeMessage]:
        """Return the messages to `address`, or to anyone if it is None, newest first."""
        return [
            message for message in reversed(self._messages) if address in (None, message.address)
        ]
