"""Injects faults into a temporary deployment: `python -m dev.faults [NAME...]`."""

import asyncio
import shutil
import socket
import time
from pathlib import Path
from tempfile import mkdtemp
from typing import Annotated

import typer

from dev.faults.checks import check_recovery
from dev.faults.cluster import HOST
from dev.faults.deployment import PORT_COUNT, run_deployment
from dev.faults.scenarios import SCENARIOS, Scenario
from pinpost.cli.output import print_message

REQUIRED_PROGRAMS = ("initdb", "pg_ctl", "pg_dump", "pg_restore", "pgrep", "rsync")


async def run_scenario(scenario: Scenario, first_port: int, log_path: Path) -> str:
    """Return a summary, or raise if a request is refused or a check fails."""
    async with run_deployment(first_port, scenario.operation_count, log_path) as deployment:
        async with asyncio.TaskGroup() as tasks:
            tasks.create_task(scenario.inject_fault(deployment))
            tasks.create_task(deployment.workload.run_clients())
        start_time = time.monotonic()
        await check_recovery(deployment)
        return (
            f"{deployment.workload.acknowledged_count:,} operations,"
            f" {deployment.transport.retry_count:,} client retries,"
            f" settled {time.monotonic() - start_time:.0f} s after the last operation"
        )


def run_scenarios(
    names: Annotated[
        list[str] | None, typer.Argument(help=f"Default: all of {', '.join(SCENARIOS)}.")
    ] = None,
    first_port: Annotated[
        int, typer.Option(help=f"The first of {PORT_COUNT} free loopback ports.")
    ] = 8290,
) -> None:
    if unknown_names := set(names or []) - SCENARIOS.keys():
        raise typer.BadParameter(f"{sorted(unknown_names)} is not among {list(SCENARIOS)}")
    if missing_programs := [name for name in REQUIRED_PROGRAMS if not shutil.which(name)]:
        raise SystemExit(f"PATH lacks {', '.join(missing_programs)}.")
    for port in range(first_port, first_port + PORT_COUNT):
        # Raises if the port is in use, so that no request reaches another program.
        socket.create_server((HOST, port)).close()

    log_directory = Path(mkdtemp(prefix="pinpost-faults-"))
    print_message(f"The server's logs are in {log_directory}", stderr=True)
    for name in names or SCENARIOS:
        log_path = log_directory / f"{name}.log"
        summary = asyncio.run(run_scenario(SCENARIOS[name], first_port, log_path))
        print_message(f"{name} passed: {summary}")


if __name__ == "__main__":
    typer.run(run_scenarios)
