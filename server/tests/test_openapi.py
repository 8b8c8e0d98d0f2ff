"""Sends generated valid and invalid requests to every operation of openapi.json."""

import json

import hypothesis
import pytest
import schemathesis
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from dev.openapi import OPENAPI_PATH

DOCUMENT = json.loads(OPENAPI_PATH.read_text())
OPERATIONS = [(path, method) for path, methods in DOCUMENT["paths"].items() for method in methods]
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
EXAMPLE_COUNT = 25


def test_the_committed_document_is_current(app):
    assert app.openapi() == DOCUMENT


@pytest.mark.usefixtures("mail_catcher")
@pytest.mark.parametrize(("path", "method"), OPERATIONS)
def test_replies_match_the_schema(app, settings, create_user, path, method):
    settings.code_requests_per_email_per_hour = EXAMPLE_COUNT
    operation = schemathesis.openapi.from_asgi("/openapi.json", app)[path][method]
    cases = hypothesis.strategies.one_of(
        operation.as_strategy(generation_mode=mode) for mode in GenerationMode
    )

    @hypothesis.seed(1)
    @hypothesis.settings(
        max_examples=EXAMPLE_COUNT,
        database=None,
        deadline=None,
        suppress_health_check=list(hypothesis.HealthCheck),
    )
    @hypothesis.given(cases)
    def check_reply(case):
        # A new user each time, because one operation deletes the account.
        case.call_and_validate(headers=create_user(has_plus=True).headers, checks=CHECKS)

    check_reply()
