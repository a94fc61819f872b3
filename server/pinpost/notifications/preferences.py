"""A user's preferences, and the unsubscription of an address with or without an account."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from pinpost.notifications.models import (
    Channel,
    MutedNotification,
    NotificationEvent,
    UnsubscribedAddress,
)
from pinpost.notifications.schemas import NotificationPreferences
from pinpost.runtime import Context
from pinpost.users.addresses import AddressKind, get_address_kind, hash_address
from pinpost.users.models import User
from pinpost.users.service import lock_user


def get_channel(address: str) -> Channel:
    return Channel.EMAIL if get_address_kind(address) is AddressKind.EMAIL else Channel.SMS


async def get_preferences(context: Context, user: User) -> NotificationPreferences:
    """Return the preferences in effect: a channel whose address is unsubscribed is all off."""
    is_enabled = {event: dict.fromkeys(Channel, True) for event in NotificationEvent}
    for muted in await context.session.scalars(
        select(MutedNotification).where(MutedNotification.user_id == user.id)
    ):
        is_enabled[muted.event][muted.channel] = False
    for address in user.addresses:
        if await is_unsubscribed(context, address):
            for event in NotificationEvent:
                is_enabled[event][get_channel(address)] = False
    return NotificationPreferences.model_validate(is_enabled)


async def replace_preferences(
    context: Context, user_id: UUID, preferences: NotificationPreferences
) -> None:
    """Store `preferences`, and resubscribe each address whose channel has an event on."""
    user = await lock_user(context, user_id)
    is_enabled = preferences.model_dump()
    await context.session.execute(
        delete(MutedNotification).where(MutedNotification.user_id == user_id)
    )
    context.session.add_all(
        MutedNotification(user_id=user_id, event=event, channel=channel)
        for event in NotificationEvent
        for channel in Channel
        if not is_enabled[event][channel]
    )
    for address in user.addresses:
        if any(is_enabled[event][get_channel(address)] for event in NotificationEvent):
            await resubscribe_address(context, address)


async def is_muted(context: Context, user_id: UUID, event: NotificationEvent, address: str) -> bool:
    primary_key = (user_id, event, get_channel(address))
    return await context.session.get(MutedNotification, primary_key) is not None


async def is_unsubscribed(context: Context, address: str) -> bool:
    address_hash = hash_address(context.settings, address)
    return await context.session.get(UnsubscribedAddress, address_hash) is not None


async def unsubscribe_address(context: Context, address: str) -> None:
    address_hash = hash_address(context.settings, address)
    await context.session.execute(
        insert(UnsubscribedAddress).values(address_hash=address_hash).on_conflict_do_nothing()
    )


async def resubscribe_address(context: Context, address: str) -> None:
    address_hash = hash_address(context.settings, address)
    await context.session.execute(
        delete(UnsubscribedAddress).where(UnsubscribedAddress.address_hash == address_hash)
    )
