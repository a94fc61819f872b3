from fastapi import APIRouter

from pinpost.account import service
from pinpost.account.schemas import Profile, ProfileUpdate
from pinpost.auth.dependencies import CurrentUser
from pinpost.dependencies import ContextDependency

router = APIRouter(prefix="/me", tags=["profile"])


@router.get("")
async def get_profile(user: CurrentUser) -> Profile:
    return Profile.model_validate(user)


@router.patch("")
async def update_profile(
    context: ContextDependency, user: CurrentUser, body: ProfileUpdate
) -> Profile:
    await service.update_profile(context, user, body)
    return Profile.model_validate(user)
