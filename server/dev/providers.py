"""The fake providers, shared by the development server and the tests."""

from dataclasses import dataclass

from dev.fakes.bank_linker import FakeBankLinker
from dev.fakes.clock import FakeClock
from dev.fakes.identity_verifier import FakeIdentityVerifier
from dev.fakes.messages import FakeMessageSender
from dev.fakes.payments import FakePayments
from pinpost.config import Settings
from pinpost.providers.container import Providers
from pinpost.providers.storage import DiskMediaStorage


@dataclass(frozen=True)
class FakeProviders(Providers):
    bank_linker: FakeBankLinker
    clock: FakeClock
    payments: FakePayments
    sms_sender: FakeMessageSender


def create_fake_providers(settings: Settings, clock: FakeClock) -> FakeProviders:
    message_sender = FakeMessageSender()
    return FakeProviders(
        bank_linker=FakeBankLinker(settings),
        clock=clock,
        email_sender=message_sender,
        identity_verifier=FakeIdentityVerifier(clock),
        media_storage=DiskMediaStorage(settings.media_directory),
        payments=FakePayments(settings, clock),
        sms_sender=message_sender,
    )
