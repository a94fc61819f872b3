import json

import pytest
from fastapi.routing import APIWebSocketRoute, iter_route_contexts

from pinpost.app import create_api
from tests.support.plaid import create_plaid_client, use_plaid_adapters
from tests.support.servers import run_worker
from tests.support.sockets import open_socket, receive_close_code, receive_message
from tests.system.route_case import ROLES, read_outcome, remove_parameter_names
from tests.system.route_cases import ANY_USER, ROUTE_CASES, SIGNED_WEBHOOK

OWN_DATA_CASES = [
    case for case in ROUTE_CASES if case.method == "GET" and case.outcomes == ANY_USER
]
PRIVATE_VALUE_NAMES = {
    "bank_link_id",
    "blocked_user_id",
    "contact_id",
    "own_place_id",
    "recipient_phone",
    "sender_id",
    "sent_id",
    "topup_id",
}


@pytest.fixture
def read_own_data(client, settings, sample):
    async def read_responses(role):
        requests = [case.build_request(settings, sample, role) for case in OWN_DATA_CASES]
        return "\n".join([(await client.request(**request)).text for request in requests])

    return read_responses


@pytest.mark.parametrize("role", ROLES)
@pytest.mark.parametrize("case", ROUTE_CASES, ids=str)
async def test_route_gives_the_outcome_of_the_role(runtime, client, sample, httpserver, case, role):
    if case.outcomes == SIGNED_WEBHOOK:
        # The fakes accept unsigned webhooks.
        use_plaid_adapters(runtime, create_plaid_client(httpserver.url_for("/")))

    response = await client.request(**case.build_request(runtime.settings, sample, role))

    assert read_outcome(response) == getattr(case.outcomes, role), response.text


def test_every_http_route_has_a_case():
    routes = iter_route_contexts(create_api().routes)
    request_lines = [f"{method} {route.path}" for route in routes for method in route.methods or ()]

    assert {remove_parameter_names(str(case)) for case in ROUTE_CASES} == {
        remove_parameter_names(request_line) for request_line in request_lines
    }


def test_events_is_the_only_socket_route():
    routes = iter_route_contexts(create_api().routes)

    paths = [route.path for route in routes if isinstance(route.original_route, APIWebSocketRoute)]

    assert paths == ["/events"]


@pytest.mark.parametrize("role", ["unrelated_user", "sender", "recipient"])
async def test_socket_accepts_a_user(settings, providers, sample, role):
    async with run_worker(settings, providers) as worker, open_socket(worker) as socket:
        await socket.send(json.dumps({"token": sample[f"{role}_token"]}))

        assert await receive_message(socket) == {"type": "ready"}


@pytest.mark.parametrize("role", ["anonymous", "venue"])
async def test_socket_refuses_other_roles(settings, providers, sample, role):
    async with run_worker(settings, providers) as worker, open_socket(worker) as socket:
        await socket.send(json.dumps({"token": sample.get(f"{role}_token", "")}))

        assert await receive_close_code(socket) == 4401


@pytest.mark.parametrize(
    ("role", "expected_names"), [("sender", PRIVATE_VALUE_NAMES), ("unrelated_user", set())]
)
async def test_lists_hold_only_the_callers_data(read_own_data, sample, role, expected_names):
    text = await read_own_data(role)

    assert {name for name in PRIVATE_VALUE_NAMES if sample[name] in text} == expected_names


@pytest.mark.parametrize(
    "case",
    [case for case in ROUTE_CASES if case.method == "DELETE" and case.outcomes == ANY_USER],
    ids=str,
)
async def test_deletion_affects_only_the_caller(client, settings, sample, read_own_data, case):
    expected_text = await read_own_data("sender")

    await client.request(**case.build_request(settings, sample, "unrelated_user"))

    assert await read_own_data("sender") == expected_text
