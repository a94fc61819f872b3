from ipaddress import ip_address
from typing import Annotated, cast

from fastapi import Depends

from dev.providers import FakeProviders
from pinpost.dependencies import ClientAddress, RuntimeDependency
from pinpost.errors import ForbiddenError


async def get_fake_providers(runtime: RuntimeDependency) -> FakeProviders:
    return cast(FakeProviders, runtime.providers)


async def require_loopback_client(client_address: ClientAddress) -> None:
    if not ip_address(client_address).is_loopback:
        raise ForbiddenError(f"client_address={client_address} is not a loopback address")


FakeProvidersDependency = Annotated[FakeProviders, Depends(get_fake_providers)]
LOOPBACK_ONLY = [Depends(require_loopback_client)]
