"""The outside services that an entry point passes to the application."""

from dataclasses import dataclass

from pinpost.providers.clock import Clock
from pinpost.providers.identity_verifier import IdentityVerifier
from pinpost.providers.sms import SmsSender
from pinpost.providers.storage import MediaStorage


@dataclass(frozen=True)
class Providers:
    clock: Clock
    identity_verifier: IdentityVerifier
    media_storage: MediaStorage
    sms_sender: SmsSender
