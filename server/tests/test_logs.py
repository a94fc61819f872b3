import json
import logging

import pytest
from sqlalchemy.exc import IntegrityError

from pinpost.users.models import User
from tests.support.drops import create_opened_drop

pytestmark = pytest.mark.usefixtures("capture_json_logs")


async def test_log_line_describes_the_request(sender, caplog):
    response = await sender.get("/me")

    entry = json.loads(caplog.text)
    assert entry["request_id"] == response.headers["X-Request-ID"]
    assert (entry["method"], entry["route"], entry["status_code"]) == ("GET", "/me", 200)


async def test_each_request_has_its_own_id(client):
    responses = [await client.get("/health/live") for _ in range(2)]

    assert len({response.headers["X-Request-ID"] for response in responses}) == 2


@pytest.mark.parametrize("url", ["/drops?lat=40.8497", "/drops/lat=40.8497", "/lat=40.8497"])
async def test_logs_omit_the_path_and_query_string(sender, caplog, url):
    await sender.get(url)

    assert "request finished" in caplog.text
    assert "lat=40.8497" not in caplog.text


async def test_logs_omit_tokens_codes_and_card_text(sender, recipient, caplog):
    drop = await create_opened_drop(sender, recipient)

    assert "/drops/{drop_id}/open" in caplog.text
    for private_text in (sender.token, recipient.phone, drop["redeemCode"], "Happy birthday"):
        assert private_text not in caplog.text


async def test_traceback_omits_the_data_that_an_exception_quotes(runtime, sender, caplog):
    with pytest.raises(IntegrityError, match=sender.phone.removeprefix("+")) as failure:
        async with runtime.begin_transaction() as context:
            context.session.add(User(phone=sender.phone, created_at=context.now))

    logging.getLogger("pinpost").error("Exception", exc_info=failure.value)

    assert "Caused by psycopg.errors.UniqueViolation" in json.loads(caplog.text)["traceback"]
    assert sender.phone not in caplog.text
