"""Sends valid and invalid requests that are generated from openapi.json."""

import json

import hypothesis
import pytest
import schemathesis
from hypothesis import HealthCheck, given, strategies
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance

from dev.export_openapi import OPENAPI_PATH
from tests.support.builders import build_pdf

CONFIG = schemathesis.Config.from_dict({"generation": {"with-security-parameters": False}})
SCHEMA = schemathesis.openapi.from_path(OPENAPI_PATH, config=CONFIG)
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]

schemathesis.openapi.media_type(
    "application/pdf", strategies.just(build_pdf()) | strategies.binary()
)


def assert_valid_responses(device, operation, **fixed_values):
    """Assert that no response is a server error, and that each one matches its schema."""
    cases = [operation.as_strategy(mode, **fixed_values) for mode in schemathesis.GenerationMode]

    @hypothesis.settings(
        max_examples=30, derandomize=True, deadline=None, suppress_health_check=list(HealthCheck)
    )
    @given(strategies.one_of(cases))
    def check_case(case):
        headers = {"Authorization": f"Bearer {device.token}"}
        response = case.call(app=device.application, headers=headers)
        case.validate_response(response, checks=[not_a_server_error, response_schema_conformance])

    check_case()


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
def test_operation_handles_generated_requests(device, operation):
    assert_valid_responses(device, operation)


@pytest.mark.parametrize(
    ("record_type", "record_id", "component_name"),
    [
        ("profile", "profile", "ProfileData"),
        ("beneficiary", "mia", "BeneficiaryData"),
        ("asset", "house", "AssetData"),
        ("document", "will", "DocumentData"),
        ("signed_copy", "first", "SignedCopyData"),
    ],
)
def test_record_type_handles_generated_data(device, record_type, record_id, component_name):
    # OpenAPI cannot tie `data` to the type in the path, so few generated pairs would match.
    document = json.loads(OPENAPI_PATH.read_text())
    body_properties = document["components"]["schemas"]["RecordSave"]["properties"]
    body_properties["data"] = {"$ref": f"#/components/schemas/{component_name}"}
    operation = schemathesis.openapi.from_dict(document, config=CONFIG)["/records/{type}/{id}"][
        "PUT"
    ]

    assert_valid_responses(
        device, operation, path_parameters={"type": record_type, "id": record_id}
    )
