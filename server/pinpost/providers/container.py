"""The outside services that an entry point passes to the application."""

from dataclasses import dataclass

from pinpost.providers.bank_linker import BankLinker
from pinpost.providers.clock import Clock
from pinpost.providers.email import EmailSender
from pinpost.providers.identity_verifier import IdentityVerifier
from pinpost.providers.payments import Payments
from pinpost.providers.sms import SmsSender
from pinpost.providers.storage import MediaStorage


@dataclass(frozen=True)
class Providers:
    bank_linker: BankLinker
    clock: Clock
    email_sender: EmailSender
    identity_verifier: IdentityVerifier
    media_storage: MediaStorage
    payments: Payments
    sms_sender: SmsSender
