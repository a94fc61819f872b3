"""Runs a command's async service call."""

import asyncio
from collections.abc import Awaitable, Callable
from typing import TypeVar

import typer

from pinpost.cli.output import print_message
from pinpost.config import Settings, load_settings
from pinpost.errors import ApiError
from pinpost.main import create_production_providers
from pinpost.runtime import Context, Runtime

ResultT = TypeVar("ResultT")


def get_runtime(command_context: typer.Context) -> Runtime:
    """Return the Runtime that the entry point passed as `obj`, or else the production one."""
    if isinstance(command_context.obj, Runtime):
        return command_context.obj
    settings = load_settings(Settings)
    return Runtime(settings, create_production_providers(settings))


def run_with_runtime(
    command_context: typer.Context, operation: Callable[[Runtime], Awaitable[ResultT]]
) -> ResultT:
    """Return the result of `operation`. An ApiError is printed and gives exit code 1."""
    runtime = get_runtime(command_context)

    async def run_operation() -> ResultT:
        try:
            return await operation(runtime)
        finally:
            await runtime.engine.dispose()

    try:
        return asyncio.run(run_operation())
    except ApiError as error:
        print_message(f"Error: {error.message}", stderr=True)
        raise typer.Exit(1) from None


def run_in_transaction(
    command_context: typer.Context, operation: Callable[[Context], Awaitable[ResultT]]
) -> ResultT:
    async def run_operation(runtime: Runtime) -> ResultT:
        async with runtime.begin_transaction() as context:
            return await operation(context)

    return run_with_runtime(command_context, run_operation)
