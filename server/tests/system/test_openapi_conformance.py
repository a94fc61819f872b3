"""Requests generated from the OpenAPI document, mixed with values of a valid request."""

import os
from random import Random

import hypothesis
import pytest
import requests
import schemathesis
from hypothesis import strategies
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)
from starlette.routing import compile_path

from pinpost.app import create_api
from tests.support.clients import BASE_URL
from tests.system.route_case import remove_parameter_names
from tests.system.route_cases import ROUTE_CASES

SEED = int(os.environ.get("OPENAPI_TEST_SEED", "1"))
EXAMPLES_PER_OPERATION = int(os.environ.get("OPENAPI_TEST_EXAMPLES", "15"))
VALID_VALUE_PROBABILITY = 0.7
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

SCHEMA = schemathesis.openapi.from_dict(
    create_api().openapi(),
    config=schemathesis.Config.from_dict({"generation": {"with-security-parameters": False}}),
)
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]


def generate_cases(operation):
    """Collect the cases first, because Hypothesis is synchronous."""
    modes = [schemathesis.GenerationMode.POSITIVE]
    if operation.body or operation.query:
        modes.append(schemathesis.GenerationMode.NEGATIVE)
    cases = []

    @hypothesis.seed(SEED)
    @hypothesis.settings(
        max_examples=EXAMPLES_PER_OPERATION,
        deadline=None,
        database=None,
        suppress_health_check=list(hypothesis.HealthCheck),
    )
    @hypothesis.given(strategies.one_of(operation.as_strategy(mode) for mode in modes))
    def collect_case(case):
        cases.append(case)

    collect_case()
    return cases


def find_route_case(operation):
    route = remove_parameter_names(operation.label)
    return next(case for case in ROUTE_CASES if remove_parameter_names(str(case)) == route)


def insert_valid_values(case, valid_request, random):
    """Replace some values, since a generated identifier or phone number is refused at once."""
    path_pattern, _, _ = compile_path(case.path)
    for generated_values, valid_values in [
        (case.path_parameters, path_pattern.match(valid_request["url"]).groupdict()),
        (case.query, valid_request.get("params", {})),
        (case.body, valid_request.get("json", {})),
    ]:
        for name, value in valid_values.items():
            if isinstance(generated_values, dict) and random.random() < VALID_VALUE_PROBABILITY:
                generated_values[name] = value


async def send_case(client, case, headers):
    request = requests.Request(**case.as_transport_kwargs(BASE_URL, headers)).prepare()
    return await client.request(
        request.method, request.url, headers=request.headers, content=request.body
    )


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
async def test_generated_requests_get_documented_responses(client, settings, sample, operation):
    valid_request = find_route_case(operation).build_request(settings, sample)
    random = Random(SEED)

    for case in generate_cases(operation):
        insert_valid_values(case, valid_request, random)
        response = await send_case(client, case, valid_request["headers"])

        case.validate_response(response, checks=CHECKS)
