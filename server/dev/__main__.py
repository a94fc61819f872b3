"""The development entry point: prepares the database and serves the API with fake providers."""

import asyncio
import logging
import signal
import sys
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Annotated

import typer
import uvicorn

from dev.app import create_dev_app
from dev.databases import create_database_if_missing, create_temporary_database
from dev.fakes.clock import FakeClock
from dev.providers import create_fake_providers
from dev.seed.service import seed_database
from dev.settings import API_PORT, DevSettings
from pinpost.database import migrate_database


def serve_api(settings: DevSettings, host: str) -> None:
    create_database_if_missing(settings.database_url)
    migrate_database(settings.database_url)
    asyncio.run(seed_database(settings))
    logging.basicConfig(format="%(message)s")
    logging.getLogger("dev").setLevel(logging.INFO)
    app = create_dev_app(settings, create_fake_providers(settings, FakeClock()))
    uvicorn.run(app, host=host, port=API_PORT, access_log=False, timeout_graceful_shutdown=2)


def run_dev_server(
    temporary: Annotated[
        bool, typer.Option(help="Listen on loopback only, with data that is deleted on exit.")
    ] = False,
) -> None:
    if not temporary:
        # All interfaces, so that a phone on the same network can connect.
        serve_api(DevSettings(), host="0.0.0.0")
        return

    # Uvicorn raises SIGTERM again after its shutdown; SystemExit lets the cleanup below run.
    signal.signal(signal.SIGTERM, lambda *_: sys.exit())
    with (
        create_temporary_database(DevSettings().database_url) as database_url,
        TemporaryDirectory() as media_directory,
    ):
        settings = DevSettings(database_url=database_url, media_directory=Path(media_directory))
        serve_api(settings, host="127.0.0.1")


if __name__ == "__main__":
    typer.run(run_dev_server)
