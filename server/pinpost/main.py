"""The production entry point: `uvicorn --factory pinpost.main:create_production_app`."""

from fastapi import FastAPI

from pinpost.app import create_app
from pinpost.config import Settings, load_settings
from pinpost.logs import configure_logging
from pinpost.providers.clock import SystemClock
from pinpost.providers.container import Providers
from pinpost.providers.identity_verifier import ManualIdentityVerifier
from pinpost.providers.sms import HttpSmsSender, SmsSettings
from pinpost.providers.storage import DiskMediaStorage


def create_production_providers(settings: Settings) -> Providers:
    return Providers(
        clock=SystemClock(),
        identity_verifier=ManualIdentityVerifier(),
        media_storage=DiskMediaStorage(settings.media_directory),
        sms_sender=HttpSmsSender(load_settings(SmsSettings)),
    )


def create_production_app() -> FastAPI:
    configure_logging()
    settings = load_settings(Settings)
    return create_app(settings, create_production_providers(settings))
