import re

import pytest

from tests.support.accounts import EMAIL
from tests.support.place_search import NAPLES
from tests.system.route_cases import BLOCKS, REPLY, ROUTE_CASES

PRIVATE_NAME_SUFFIXES = ("_token", "_code", "_key", "_phone")
PRIVATE_TEXTS = [EMAIL, BLOCKS[0]["text"], REPLY["text"], *map(str, NAPLES.values())]
# Their random digits could match a code or a coordinate.
GENERATED_FIELDS = re.compile(r'"(timestamp|request_id)": "[^"]*"')


@pytest.mark.usefixtures("capture_json_logs")
@pytest.mark.parametrize("case", ROUTE_CASES, ids=str)
async def test_logs_hold_no_private_value(client, settings, sample, caplog, case):
    secrets = [value for name, value in sample.items() if name.endswith(PRIVATE_NAME_SUFFIXES)]

    response = await client.request(**case.build_request(settings, sample))

    assert response.headers["X-Request-ID"] in caplog.text
    log_text = GENERATED_FIELDS.sub("", caplog.text)
    assert [text for text in [*secrets, *PRIVATE_TEXTS] if text in log_text] == []
