"""A PostgreSQL cluster that exists for one scenario, so that it can be crashed."""

import asyncio
import os
import shutil
import subprocess
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory

HOST = "127.0.0.1"
# PostgreSQL refuses to run as root, which is the default user in a container.
SYSTEM_USER = "nobody" if os.geteuid() == 0 else None


async def run_program(*arguments: object, cwd: Path | None = None, user: str | None = None) -> str:
    """Return the standard output, or raise if the exit code is not 0."""
    command = [str(argument) for argument in arguments]
    return await asyncio.to_thread(
        lambda: subprocess.check_output(command, text=True, cwd=cwd, user=user)
    )


@dataclass(frozen=True)
class Cluster:
    data_directory: Path
    port: int

    @property
    def database_url(self) -> str:
        return f"postgresql://pinpost@{HOST}:{self.port}/pinpost"

    async def start_server(self) -> None:
        options = f"-h {HOST} -p {self.port} -c unix_socket_directories=''"
        await self.run_tool("pg_ctl", "start", "--log=server.log", f"--options={options}")

    async def stop_server(self, mode: str) -> None:
        """`mode` is "fast" for a clean shutdown, or "immediate" for a crash."""
        await self.run_tool("pg_ctl", "stop", f"--mode={mode}")

    async def run_tool(self, *arguments: str) -> None:
        await run_program(
            *arguments, f"--pgdata={self.data_directory}", cwd=self.data_directory, user=SYSTEM_USER
        )


@asynccontextmanager
async def run_cluster(port: int) -> AsyncIterator[Cluster]:
    with TemporaryDirectory() as data_directory:
        if SYSTEM_USER:
            shutil.chown(data_directory, SYSTEM_USER)
        cluster = Cluster(Path(data_directory), port)
        await cluster.run_tool("initdb", "--username=pinpost", "--auth=trust", "--no-sync")
        await cluster.start_server()
        try:
            yield cluster
        finally:
            await cluster.stop_server("immediate")
