from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from pinpost.auth.sessions import decode_session_id, get_session_user
from pinpost.dependencies import ContextDependency, RuntimeDependency
from pinpost.errors import UnauthorizedError
from pinpost.users.models import User

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def get_session_id(runtime: RuntimeDependency, bearer: BearerCredentials) -> UUID:
    if bearer is None:
        raise UnauthorizedError("Authorization header has no bearer token")
    return decode_session_id(runtime.settings, bearer.credentials)


SessionId = Annotated[UUID, Depends(get_session_id)]


async def get_current_user(context: ContextDependency, session_id: SessionId) -> User:
    return await get_session_user(context, session_id)


async def get_detached_user(runtime: RuntimeDependency, session_id: SessionId) -> User:
    async with runtime.begin_transaction() as context:
        return await get_session_user(context, session_id)


# For routes that take a Context: the user belongs to the request's transaction.
CurrentUser = Annotated[User, Depends(get_current_user)]
# For routes that take the Runtime: the request holds no connection while it waits on a provider.
DetachedUser = Annotated[User, Depends(get_detached_user)]
