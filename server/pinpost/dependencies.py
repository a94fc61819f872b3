"""FastAPI dependencies for the Runtime and the request's transaction."""

from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection

from pinpost.runtime import Context, Runtime


async def get_runtime(connection: HTTPConnection) -> Runtime:
    runtime: Runtime = connection.app.state.runtime
    return runtime


RuntimeDependency = Annotated[Runtime, Depends(get_runtime)]


async def begin_request_transaction(runtime: RuntimeDependency) -> AsyncIterator[Context]:
    async with runtime.begin_transaction() as context:
        yield context


# scope="function" commits before the response starts, so a 2xx response implies a commit.
ContextDependency = Annotated[Context, Depends(begin_request_transaction, scope="function")]


async def get_client_address(connection: HTTPConnection) -> str:
    return connection.client.host if connection.client else "unknown"


ClientAddress = Annotated[str, Depends(get_client_address)]
