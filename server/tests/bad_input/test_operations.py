"""No input makes an operation of the OpenAPI document fail. A new route is covered by default."""

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from tests.support.odd_values import CONTENT_TYPES, MALFORMED_BODIES, ODD_TEXTS, ODD_VALUES
from tests.support.openapi import (
    create_field_strategy,
    create_valid_value,
    encode_text,
    list_fields,
    list_operations,
    replace_field,
)

OPERATIONS = list_operations()
OPERATIONS_WITH_FIELDS = [operation for operation in OPERATIONS if list_fields(operation.schema)]
# The known values name a taken email, a code that was never mailed and an unsigned payload.
EXPECTED_REFUSALS = {
    "/auth/signup": "email_taken",
    "/me/email": "invalid_code",
    "/auth/code/verify": "invalid_code",
    "/billing/apple/notifications": "invalid_receipt",
}


def check_response(response):
    assert response.status_code < 500
    if response.is_client_error:
        assert {"code", "message"} <= response.json().keys()


@pytest.fixture
def send_with_field(client, member, known_values, reset_rate_limits):
    """Send a valid request in which the field at `location` is replaced by `value`."""

    def send_with_field(operation, location, value):
        reset_rate_limits()
        values = create_valid_value(operation.schema, known_values)
        return operation.send(client, member.headers, replace_field(values, location, value))

    return send_with_field


@pytest.mark.parametrize("operation", OPERATIONS_WITH_FIELDS, ids=str)
def test_unchanged_request_reaches_its_route(client, member, known_values, operation):
    values = create_valid_value(operation.schema, known_values)

    response = operation.send(client, member.headers, values)

    error_code = None if response.is_success else response.json()["code"]
    assert error_code == EXPECTED_REFUSALS.get(operation.path)


@pytest.mark.parametrize("operation", OPERATIONS_WITH_FIELDS, ids=str)
def test_each_odd_value_in_each_field(send_with_field, operation):
    for location, _ in list_fields(operation.schema):
        for value in ODD_VALUES:
            check_response(send_with_field(operation, location, value))


@pytest.mark.parametrize("operation", OPERATIONS_WITH_FIELDS, ids=str)
@settings(
    derandomize=True,
    deadline=None,
    max_examples=60,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
@given(data=st.data())
def test_generated_value_in_any_field(send_with_field, operation, data):
    location, schema = data.draw(st.sampled_from(list_fields(operation.schema)))

    check_response(send_with_field(operation, location, data.draw(create_field_strategy(schema))))


@pytest.mark.parametrize("operation", [item for item in OPERATIONS if item.media_type], ids=str)
def test_malformed_body(client, member, known_values, reset_rate_limits, operation):
    path = operation.path.format_map(known_values)
    content_types = CONTENT_TYPES if operation.path in ("/chat", "/scans") else ["application/json"]
    for content_type in content_types:
        reset_rate_limits()
        headers = member.headers | {"Content-Type": content_type}
        for body in MALFORMED_BODIES:
            check_response(client.request(operation.method, path, headers=headers, content=body))


@pytest.mark.parametrize("header", ["Authorization", "X-Request-ID", "Accept-Encoding", "Range"])
def test_odd_header(client, header):
    for text in ODD_TEXTS:
        for path in ("/me", "/static/pages.css"):
            response = client.get(path, headers={header: b"Bearer " + encode_text(text)})

            assert response.status_code < 500
