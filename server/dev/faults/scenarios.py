"""The faults. Each function runs beside the workload."""

import asyncio
import hashlib
import shutil
from collections.abc import Callable, Coroutine
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import NamedTuple

from dev.databases import connect_to_server, create_database_if_missing
from dev.faults.checks import require_equal
from dev.faults.cluster import run_program
from dev.faults.deployment import Deployment
from dev.faults.provider_server import ProviderFault
from dev.seed.client import SeedUser
from dev.seed.sample_media import draw_seascape
from pinpost.database import migrate_database

OUTAGE_SECONDS = 5


class Scenario(NamedTuple):
    inject_fault: Callable[[Deployment], Coroutine[None, None, None]]
    operation_count: int = 1_000


async def kill_workers(deployment: Deployment) -> None:
    for fraction in (0.2, 0.4, 0.6, 0.8):
        await deployment.workload.wait_for_progress(fraction)
        await deployment.api.kill_oldest_worker()


async def restart_database(deployment: Deployment) -> None:
    for fraction, mode in [(0.3, "fast"), (0.6, "immediate")]:
        await deployment.workload.wait_for_progress(fraction)
        await deployment.cluster.stop_server(mode)
        await asyncio.sleep(OUTAGE_SECONDS)
        await deployment.cluster.start_server()


async def lose_responses(deployment: Deployment) -> None:
    deployment.transport.loses_responses = True


async def disrupt_providers(deployment: Deployment) -> None:
    for fraction, fault in [(0.2, ProviderFault.TIMEOUT), (0.6, ProviderFault.ERROR)]:
        await deployment.workload.wait_for_progress(fraction)
        deployment.provider_server.fault = fault
        await deployment.workload.wait_for_progress(fraction + 0.2)
        deployment.provider_server.fault = None


async def restore_backup(deployment: Deployment) -> None:
    """Follow docs/deployment.md, and destroy the database and the media in between."""
    settings = deployment.runtime.settings
    [user, *_] = deployment.workload.users
    media_id = await user.upload_media("photo", draw_seascape())
    expected_hash = await _fetch_media_hash(user, media_id)
    await deployment.workload.finished.wait()

    with TemporaryDirectory() as backup_directory:
        dump_path = Path(backup_directory, "pinpost.dump")
        live_media, backup_media = f"{settings.media_directory}/", f"{backup_directory}/media/"
        database_option = f"--dbname={settings.database_url}"
        await run_program("rsync", "-a", live_media, backup_media)
        await run_program("pg_dump", "--format=custom", f"--file={dump_path}", database_option)
        await run_program("rsync", "-a", live_media, backup_media)

        await deployment.api.stop_server()
        shutil.rmtree(settings.media_directory)
        with connect_to_server(settings.database_url) as connection:
            connection.execute("DROP DATABASE pinpost (FORCE)")

        create_database_if_missing(settings.database_url)
        await run_program(
            "pg_restore", "--single-transaction", "--no-owner", database_option, dump_path
        )
        await run_program("rsync", "-a", backup_media, live_media)
    migrate_database(settings.database_url)
    await deployment.api.start_server()
    require_equal("media hash", await _fetch_media_hash(user, media_id), expected_hash)


async def _fetch_media_hash(user: SeedUser, media_id: str) -> str:
    return hashlib.sha256(await user.download_media(media_id)).hexdigest()


SCENARIOS = {
    "kill_workers": Scenario(kill_workers, operation_count=10_000),
    "restart_database": Scenario(restart_database),
    "lose_responses": Scenario(lose_responses),
    "disrupt_providers": Scenario(disrupt_providers),
    "restore_backup": Scenario(restore_backup),
}
