"""The outside services that an entry point passes to the application."""

from dataclasses import dataclass

from pinpost.providers.clock import Clock
from pinpost.providers.sms import SmsSender
from pinpost.providers.storage import MediaStorage


@dataclass(frozen=True)
class Providers:
    clock: Clock
    media_storage: MediaStorage
    sms_sender: SmsSender
