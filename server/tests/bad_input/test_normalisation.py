"""Unicode normalisation is quadratic, so no field may reach it with a long text."""

import unicodedata

import pytest

from tests.support.openapi import create_valid_value, list_fields, list_operations, replace_field

# As long as the body limit allows, once escaped.
COMBINING_MARKS = "\u0301" * 20_000 + "\u0316" * 20_000
MAX_NORMALISED_LENGTH = 10_000


@pytest.fixture
def long_inputs(monkeypatch):
    """The lengths of the over-long texts that were passed to `unicodedata.normalize`."""
    lengths = []
    normalise = unicodedata.normalize

    def record_long_input(form, text):
        if len(text) > MAX_NORMALISED_LENGTH:
            lengths.append(len(text))
            return ""
        return normalise(form, text)

    monkeypatch.setattr(unicodedata, "normalize", record_long_input)
    return lengths


def test_no_field_of_any_operation_normalises_a_long_text(
    client, member, known_values, reset_rate_limits, long_inputs
):
    unchecked_fields = []
    for operation in list_operations():
        for location, schema in list_fields(operation.schema):
            if location[0] == "body" and schema.get("type") == "string":
                reset_rate_limits()
                values = create_valid_value(operation.schema, known_values)
                values = replace_field(values, location, COMBINING_MARKS)
                operation.send(client, member.headers, values)
                if long_inputs:
                    unchecked_fields.append((str(operation), location))
                    long_inputs.clear()

    assert unchecked_fields == []


@pytest.mark.parametrize("path", ["/delete-account", "/delete-account/confirm"])
def test_no_form_normalises_a_long_text(client, long_inputs, path):
    text = COMBINING_MARKS[:20_000]

    response = client.post(path, data={"email": text, "code": text})

    assert response.status_code == 422
    assert long_inputs == []


def test_email_of_combining_marks_is_too_long(client):
    response = client.post("/auth/code", json={"email": "\u0301" * 1000 + "\u0316" * 1000})

    assert response.json()["fieldErrors"] == {"email": "too_long"}
