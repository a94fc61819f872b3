"""The routers that make up the API."""

from pinpost.account.config_router import router as config_router
from pinpost.account.router import router as account_router
from pinpost.auth.router import router as auth_router
from pinpost.contacts.router import router as contacts_router
from pinpost.drops.router import router as drops_router
from pinpost.health.router import router as health_router
from pinpost.identity.router import router as identity_router
from pinpost.invite_pages.router import router as invite_pages_router
from pinpost.media.router import router as media_router
from pinpost.notifications.router import router as notifications_router
from pinpost.notifications.unsubscribe_router import router as unsubscribe_router
from pinpost.places.router import router as places_router
from pinpost.realtime.router import router as realtime_router
from pinpost.redemption.router import router as redemption_router
from pinpost.redemption.venue.router import router as venue_router
from pinpost.redemption.venue.sign_in_router import router as venue_sign_in_router
from pinpost.replies.router import router as replies_router
from pinpost.safety.router import router as safety_router
from pinpost.statements.router import router as statements_router
from pinpost.tiles.router import router as tiles_router
from pinpost.wallet.banks.router import router as bank_links_router
from pinpost.wallet.router import router as wallet_router
from pinpost.wallet.transfers.router import router as transfers_router
from pinpost.wallet.webhooks import router as webhooks_router

ROUTERS = [
    account_router,
    auth_router,
    bank_links_router,
    config_router,
    contacts_router,
    drops_router,
    health_router,
    identity_router,
    invite_pages_router,
    media_router,
    notifications_router,
    places_router,
    realtime_router,
    redemption_router,
    replies_router,
    safety_router,
    statements_router,
    tiles_router,
    transfers_router,
    unsubscribe_router,
    venue_router,
    venue_sign_in_router,
    wallet_router,
    webhooks_router,
]
