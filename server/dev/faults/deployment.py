"""A whole deployment on loopback, with data that is deleted on exit."""

from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, asynccontextmanager
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory

import httpx

from dev.databases import create_database_if_missing
from dev.fakes.clock import FakeClock
from dev.faults.api_process import ApiProcess, build_environment
from dev.faults.cluster import HOST, Cluster, run_cluster
from dev.faults.provider_server import ProviderServer, run_provider_server
from dev.faults.transport import RetryingTransport
from dev.faults.workload import OPENING_BALANCE_CENTS, Workload
from dev.providers import create_fake_providers
from dev.settings import DevSettings
from pinpost.database import migrate_database
from pinpost.places.importing.service import load_bundled_places
from pinpost.runtime import Runtime

PORT_COUNT = 3
# That of the app.
REQUEST_TIMEOUT_SECONDS = 15


@dataclass(frozen=True)
class Deployment:
    api: ApiProcess
    cluster: Cluster
    provider_server: ProviderServer
    # For direct access to the database. It runs no job.
    runtime: Runtime
    transport: RetryingTransport
    workload: Workload


@asynccontextmanager
async def run_deployment(
    first_port: int, operation_count: int, log_path: Path
) -> AsyncIterator[Deployment]:
    api_port, database_port, provider_port = range(first_port, first_port + PORT_COUNT)
    async with AsyncExitStack() as stack:
        cluster = await stack.enter_async_context(run_cluster(database_port))
        provider_server = await stack.enter_async_context(run_provider_server(provider_port))
        settings = DevSettings(
            database_url=cluster.database_url,
            media_directory=Path(stack.enter_context(TemporaryDirectory())) / "media",
            public_url=f"http://{HOST}:{api_port}",
            verified_daily_topup_limit_cents=OPENING_BALANCE_CENTS,
        )
        create_database_if_missing(settings.database_url)
        migrate_database(settings.database_url)
        runtime = Runtime(settings, create_fake_providers(settings, FakeClock()))
        stack.push_async_callback(runtime.engine.dispose)
        await load_bundled_places(runtime)

        transport = RetryingTransport()
        http_client = httpx.AsyncClient(
            transport=transport, base_url=settings.public_url, timeout=REQUEST_TIMEOUT_SECONDS
        )
        stack.push_async_callback(http_client.aclose)
        workload = Workload(operation_count)
        async with runtime.begin_transaction() as context:
            await workload.create_users(context, http_client)

        api = ApiProcess(api_port, build_environment(settings, provider_port), log_path)
        await api.start_server()
        stack.push_async_callback(api.stop_server)
        await http_client.get("/health/ready")
        transport.retry_count = 0
        yield Deployment(api, cluster, provider_server, runtime, transport, workload)
