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

from degchi.accounts.models import User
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
def test_replies_match_the_schema(app, settings, database, create_user, path, method):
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
        user = create_user(has_plus=True)
        # A generated epoch never matches, which would stop every push before its ops are read.
        if isinstance(case.body, dict) and "epoch" in case.body:
            case.body["epoch"] = str(database.get_one(User, user.id).sync_epoch)
        case.call_and_validate(headers=user.headers, checks=CHECKS)

    check_reply()
