from fastapi import APIRouter

from pinpost.auth.dependencies import CurrentUser
from pinpost.contacts import recent
from pinpost.contacts.schemas import RecentRecipient
from pinpost.dependencies import ContextDependency
from pinpost.pagination import ItemList

router = APIRouter(prefix="/contacts", tags=["contacts"])


@router.get("/recent", tags=["drops"])
async def list_recent_recipients(
    context: ContextDependency, user: CurrentUser
) -> ItemList[RecentRecipient]:
    return ItemList(items=await recent.list_recent_recipients(context, user.id), next_cursor=None)
