"""Schemathesis sends valid and invalid requests generated from the committed `openapi.json`."""

import asyncio
from pathlib import Path

import pytest
import schemathesis
from hypothesis import given
from hypothesis import settings as hypothesis_settings
from schemathesis import GenerationMode
from schemathesis.checks import (
    content_type_conformance,
    not_a_server_error,
    response_schema_conformance,
    status_code_conformance,
)

from tests.support.http_server import serve_on_loopback

SCHEMA = schemathesis.openapi.from_path(Path(__file__).parent.parent / "openapi.json")
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
async def test_replies_conform_to_the_schema(app, premium_session, operation):
    headers = {"Authorization": f"Bearer {premium_session['accessToken']}"}
    cases = operation.as_strategy(GenerationMode.POSITIVE) | operation.as_strategy(
        GenerationMode.NEGATIVE
    )

    @hypothesis_settings(max_examples=25)
    @given(case=cases)
    def check_case(base_url, case):
        case.call_and_validate(base_url=base_url, headers=headers, checks=CHECKS, timeout=120)

    async with serve_on_loopback(app) as address:
        await asyncio.to_thread(check_case, f"http://{address}")
