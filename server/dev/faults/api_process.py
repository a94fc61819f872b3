"""The production application, run by Uvicorn as docs/deployment.md describes."""

import asyncio
import os
import signal
import sys
from pathlib import Path

from dev.faults.cluster import HOST, run_program
from pinpost.config import Settings

WORKER_COUNT = 2


def build_environment(settings: Settings, provider_port: int) -> dict[str, str]:
    """Return every variable of the process, so that it inherits no real provider's address."""
    provider_url = f"http://{HOST}:{provider_port}"
    return {
        "DATABASE_URL": settings.database_url,
        "MEDIA_DIRECTORY": str(settings.media_directory),
        "PUBLIC_URL": settings.public_url,
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "VERIFIED_DAILY_TOPUP_LIMIT_CENTS": str(settings.verified_daily_topup_limit_cents),
        "PLAID_URL": provider_url,
        "PLAID_REDIRECT_URI": settings.public_url,
        "SMS_URL": f"{provider_url}/sms",
        "SMS_FROM_NUMBER": "+12025550100",
        # The workload sends no e-mail.
        "SMTP_HOST": HOST,
        "SMTP_PORT": str(provider_port),
        "SMTP_FROM_ADDRESS": "hello@example.com",
        **dict.fromkeys(["PLAID_CLIENT_ID", "SMS_USERNAME", "SMTP_USERNAME"], "pinpost"),
        **dict.fromkeys(["PLAID_SECRET", "SMS_PASSWORD", "SMTP_PASSWORD"], "unchecked"),
    }


class ApiProcess:
    def __init__(self, port: int, environment: dict[str, str], log_path: Path) -> None:
        self._port = port
        self._environment = environment
        self._log_path = log_path

    async def start_server(self) -> None:
        with self._log_path.open("ab") as log_file:
            self._process = await asyncio.create_subprocess_exec(
                *(sys.executable, "-m", "uvicorn"),
                *("--factory", "pinpost.main:create_production_app"),
                f"--host={HOST}",
                f"--port={self._port}",
                f"--workers={WORKER_COUNT}",
                "--timeout-worker-healthcheck=30",
                "--timeout-graceful-shutdown=20",
                "--ws-max-size=4096",
                env=self._environment,
                stdout=log_file,
                stderr=log_file,
            )

    async def stop_server(self) -> None:
        if self._process.returncode is None:
            self._process.terminate()
            await self._process.wait()

    async def kill_oldest_worker(self) -> None:
        # "spawn_main" excludes the resource tracker of multiprocessing, which is also a child.
        process_id = await run_program("pgrep", "-o", "-P", self._process.pid, "-f", "spawn_main")
        os.kill(int(process_id), signal.SIGKILL)
