"""A request authenticates, and the account's deletion commits before the request writes."""

import pytest
from sqlalchemy import update

from pinpost.auth import dependencies
from pinpost.auth.sessions import get_session_user
from pinpost.users.models import User
from tests.support.clients import read_error
from tests.system.route_cases import ROUTE_CASES

# These would leave money or personal data in the deleted account.
REQUEST_LINES = {
    "PATCH /me",
    "POST /me/email/verify",
    "PUT /contacts/{contact_id}",
    "POST /contacts/imports/{import_id}",
    "POST /drops/{draft_id}/send",
    "POST /media",
    "POST /places",
    "PUT /favorites/{own_place_id}",
    "POST /wallet/topups",
    "POST /wallet/withdrawals",
}


@pytest.mark.parametrize(
    "case", [case for case in ROUTE_CASES if str(case) in REQUEST_LINES], ids=str
)
async def test_write_after_deletion_is_unauthorized(runtime, client, sample, monkeypatch, case):
    async def authenticate_then_delete(context, session_id):
        user = await get_session_user(context, session_id)
        async with runtime.begin_transaction() as deletion_context:
            await deletion_context.session.execute(
                update(User).filter_by(id=user.id).values(deleted_at=context.now)
            )
        return user

    monkeypatch.setattr(dependencies, "get_session_user", authenticate_then_delete)

    response = await client.request(**case.build_request(runtime.settings, sample))

    assert read_error(response) == (401, "unauthorized")
