"""Fills a new development database with two test logins and their history."""

import httpx
from sqlalchemy import exists, select

from dev.app import create_dev_app
from dev.fakes.clock import FakeClock
from dev.providers import create_fake_providers
from dev.seed import history
from dev.seed.client import SeedUser
from dev.users import create_funded_user
from pinpost.auth.sessions import create_session_token
from pinpost.config import Settings
from pinpost.places.importing.service import load_bundled_places
from pinpost.redemption.venue.enrolment import enrol_place
from pinpost.runtime import Runtime
from pinpost.scheduler import run_all_jobs
from pinpost.users.models import KycStatus, User

SAM_PHONE = "+12025550101"
MAYA_PHONE = "+12025550102"


async def seed_database(settings: Settings) -> None:
    """Load the bundled places, then create the test logins if the database has no user."""
    clock = FakeClock()
    app = create_dev_app(settings, create_fake_providers(settings, clock))
    runtime: Runtime = app.state.runtime
    await load_bundled_places(runtime)
    async with runtime.begin_transaction() as context:
        has_users = await context.session.scalar(select(exists(User.id)))

    if not has_users:
        transport = httpx.ASGITransport(app)
        async with httpx.AsyncClient(transport=transport, base_url=settings.public_url) as client:
            await _seed_users(runtime, clock, client)
        await run_all_jobs(runtime)
    await runtime.engine.dispose()


async def _seed_users(runtime: Runtime, clock: FakeClock, client: httpx.AsyncClient) -> None:
    async def create_user(
        name: str, phone: str, balance_cents: int, kyc_status: KycStatus = KycStatus.VERIFIED
    ) -> SeedUser:
        async with runtime.begin_transaction() as context:
            user = await create_funded_user(
                context,
                display_name=name,
                phone=phone,
                balance_cents=balance_cents,
                kyc_status=kyc_status,
            )
            return SeedUser(client, name, phone, create_session_token(context, user.id))

    clock.advance_time(-history.HISTORY_DURATION)
    sam = await create_user("Sam Rivera", SAM_PHONE, 25_000)
    maya = await create_user("Maya Rossi", MAYA_PHONE, 4000, KycStatus.NONE)
    lena = await create_user("Lena Weber", "+12025550103", 10_000)
    jon = await create_user("Jon Okafor", "+12025550104", 10_000)
    async with runtime.begin_transaction() as context:
        await enrol_place(context, history.PARTNER_VENUE_ID)

    await sam.link_bank()
    await history.seed_past_drops(clock, sam, maya, lena, jon)
    await history.seed_upcoming_drops(clock, sam, lena, jon)
    await history.seed_contacts_and_favorites(clock, sam, [maya, lena, jon])
    await history.seed_contacts_and_favorites(clock, maya, [sam, lena])
