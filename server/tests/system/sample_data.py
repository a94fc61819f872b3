"""A row in every table, created through the API once and restored for each test."""

import shutil
from uuid import UUID, uuid4

from dev.fakes.outcomes import Outcome
from pinpost.audit_log.service import record_operator_action
from pinpost.database import Base
from pinpost.pagination import encode_cursor
from pinpost.redemption.venue.dependencies import COOKIE_NAME
from pinpost.users.models import KycStatus
from tests.support import accounts, wallet
from tests.support.auth import request_code
from tests.support.clients import create_user_client, read_json
from tests.support.drops import create_draft, create_opened_drop, create_sent_drop
from tests.support.identity import submit_identity_check
from tests.support.media import build_media_pages, create_upload, upload_media
from tests.support.places import create_place
from tests.support.replies import create_reply
from tests.support.venue import VenueBrowser, enrol_venue, start_payout

DELIVERY_TIME = "2027-04-01T09:00:00Z"
CLOSED_MONTH = "2027-02"


class Snapshot:
    """A copy of the rows, in temporary tables of `connection`, and of the media files."""

    def __init__(self, connection, media_directory):
        self._connection = connection
        self._media_directory = media_directory
        self._execute_for_each_table("CREATE TEMPORARY TABLE snapshot_{0} AS TABLE {0}")

    def restore_data(self, media_directory):
        self._execute_for_each_table("INSERT INTO {0} TABLE snapshot_{0}")
        shutil.copytree(self._media_directory, media_directory)

    def _execute_for_each_table(self, template):
        statements = [template.format(table.name) for table in Base.metadata.sorted_tables]
        self._connection.execute(";".join(statements))


async def create_sample_data(app, end_time):
    """Return tokens and identifiers by name. The clock moves from CLOSED_MONTH to `end_time`."""
    runtime = app.state.runtime
    place = await create_place(runtime)
    sender, recipient, unrelated_user = [
        await create_user_client(app, name, balance_cents=cents, kyc_status=KycStatus.VERIFIED)
        for name, cents in [("Sam Rivera", 50_000), ("Maya Rossi", 0), ("Noor Haddad", 0)]
    ]
    runtime.providers.clock.set_time(end_time)
    return {
        "sender_token": sender.token,
        "recipient_token": recipient.token,
        "unrelated_user_token": unrelated_user.token,
        "sender_id": str(sender.user_id),
        "recipient_phone": recipient.phone,
        "place_id": place.id,
        "new_id": str(uuid4()),
        "cursor": encode_cursor((end_time.replace(year=2100), UUID(int=0))),
        "month": CLOSED_MONTH,
        "extension": "jpg",
        **dict.fromkeys(["zoom", "tile_x", "tile_y"], "0"),
        **await create_drops(sender, recipient),
        **await create_transfers(sender),
        **await create_venue_redemption(app, place, sender, recipient),
        **await create_account_records(app, sender, recipient),
        "upload_id": (await create_upload(sender, "gif", byte_count=100))["id"],
        "unused_media_id": await upload_media(sender),
    }


async def create_drops(sender, recipient):
    sent_media_id, opened_media_id = await upload_media(sender), await upload_media(sender)
    draft = await create_draft(sender, recipientPhone=recipient.phone)
    scheduled = await create_sent_drop(sender, recipient, deliverAt=DELIVERY_TIME)
    sent = await create_sent_drop(sender, recipient, pages=build_media_pages(sent_media_id))
    opened = await create_opened_drop(sender, recipient, pages=build_media_pages(opened_media_id))
    return {
        "draft_id": draft["id"],
        "scheduled_id": scheduled["id"],
        "sent_id": sent["id"],
        "sent_media_id": sent_media_id,
        "opened_id": opened["id"],
        "opened_media_id": opened_media_id,
        "redeem_code": opened["redeemCode"],
        "reply_id": (await create_reply(recipient, opened))["id"],
    }


async def create_transfers(user):
    bank_link = await wallet.link_bank(user, Outcome.PENDING)
    return {
        "bank_link_id": bank_link["id"],
        "link_session_id": read_json(await wallet.post_link_session(user))["id"],
        "topup_id": read_json(await wallet.post_bank_topup(user, bank_link))["id"],
    }


async def create_venue_redemption(app, place, sender, recipient):
    """Redeem a whole gift, and run the jobs, which pay the venue and send the invites."""
    drop = await create_opened_drop(sender, recipient)
    venue_key = await enrol_venue(app.state.runtime, place)
    browser = VenueBrowser(app)
    await browser.sign_in(venue_key)
    await browser.redeem_code(drop["redeemCode"], "30")
    await start_payout(app.state.runtime, place)
    return {
        "venue_key": venue_key,
        "venue_token": browser.client.cookies[COOKIE_NAME],
        "redemption_id": browser.response.url.path.rpartition("/")[2],
    }


async def create_account_records(app, sender, recipient):
    runtime = app.state.runtime
    [*_, invite] = runtime.providers.sms_sender.list_messages(recipient.phone)
    unsubscribe_url = accounts.read_unsubscribe_url(invite.text)
    applicant = await create_user_client(app)
    await submit_identity_check(applicant)
    drop = await create_opened_drop(sender, applicant)
    await accounts.block_person(sender, drop)
    report = {"id": str(uuid4()), "dropId": drop["id"], "reason": "spam"}
    await accounts.set_preference(sender, "opened", sms=False)
    own_place = await create_place(runtime, id="user:cafe", owner_id=sender.user_id)
    import_id = str(uuid4())
    for response in (
        await recipient.post(unsubscribe_url),
        await sender.post("/reports", json=report),
        await sender.put(f"/favorites/{own_place.id}"),
        await sender.get(f"/wallet/statements/{CLOSED_MONTH}"),
        await sender.post(
            f"/contacts/imports/{import_id}", json={"entries": [{"phone": recipient.phone}]}
        ),
    ):
        response.raise_for_status()
    async with runtime.begin_transaction() as context:
        record_operator_action(context, "create_sample_data")
    return {
        "blocked_user_id": str(applicant.user_id),
        "contact_id": (await accounts.create_contact(sender, birthday={"month": 5, "day": 4}))[
            "id"
        ],
        "import_id": import_id,
        "own_place_id": own_place.id,
        "unsubscribe_token": unsubscribe_url.rpartition("/")[2],
        "email_code": await accounts.request_email_code(sender, runtime.providers),
        "sign_in_code": await request_code(recipient, runtime.providers, recipient.phone),
    }
