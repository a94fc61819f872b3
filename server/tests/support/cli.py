import asyncio

from typer.testing import CliRunner

from pinpost.cli.main import app
from pinpost.runtime import Runtime


async def run_command(runtime, *arguments, stdin=None):
    """Run `pinpost ARGUMENTS` in a thread, because a command starts its own event loop."""
    return await asyncio.to_thread(
        CliRunner().invoke,
        app,
        [str(argument) for argument in arguments],
        input=stdin,
        obj=Runtime(runtime.settings, runtime.providers),
    )
