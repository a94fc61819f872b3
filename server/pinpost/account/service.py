from pinpost.account.schemas import ProfileUpdate
from pinpost.realtime.events import EventType, publish_event
from pinpost.runtime import Context
from pinpost.users.models import User
from pinpost.users.service import lock_active_user


async def update_profile(context: Context, user: User, update: ProfileUpdate) -> None:
    await lock_active_user(context, user.id)
    if update.display_name is not None:
        user.display_name = update.display_name
    await publish_event(context, user.id, EventType.PROFILE_CHANGED)
