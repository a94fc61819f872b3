"""The outside services that an entry point passes to the application."""

from dataclasses import dataclass

from pinpost.providers.clock import Clock
from pinpost.providers.sms import SmsSender


@dataclass(frozen=True)
class Providers:
    clock: Clock
    sms_sender: SmsSender
