"""The production entry point: `uvicorn --factory pinpost.main:create_production_app`."""

from fastapi import FastAPI

from pinpost.app import create_app
from pinpost.config import Settings, load_settings
from pinpost.logs import configure_logging
from pinpost.providers.clock import SystemClock
from pinpost.providers.container import Providers
from pinpost.providers.email import SmtpEmailSender, SmtpSettings
from pinpost.providers.identity_verifier import ManualIdentityVerifier
from pinpost.providers.plaid.bank_linker import PlaidBankLinker
from pinpost.providers.plaid.client import PlaidClient, PlaidSettings
from pinpost.providers.plaid.payments import PlaidPayments
from pinpost.providers.sms import HttpSmsSender, SmsSettings
from pinpost.providers.storage import DiskMediaStorage


def create_production_providers(settings: Settings) -> Providers:
    clock = SystemClock()
    plaid_client = PlaidClient(load_settings(PlaidSettings))
    bank_link_webhook_url = f"{settings.public_url}/webhooks/bank-links"
    return Providers(
        bank_linker=PlaidBankLinker(plaid_client, clock, bank_link_webhook_url),
        clock=clock,
        email_sender=SmtpEmailSender(load_settings(SmtpSettings)),
        identity_verifier=ManualIdentityVerifier(),
        media_storage=DiskMediaStorage(settings.media_directory),
        payments=PlaidPayments(plaid_client, clock),
        sms_sender=HttpSmsSender(load_settings(SmsSettings)),
    )


def create_production_app() -> FastAPI:
    configure_logging()
    settings = load_settings(Settings)
    return create_app(settings, create_production_providers(settings))
