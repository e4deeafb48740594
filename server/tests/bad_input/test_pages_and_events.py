"""The inputs that the OpenAPI document does not describe: HTML forms, files and the WebSocket."""

import json
from urllib.parse import quote, urlencode

import pytest
from starlette.websockets import WebSocketDisconnect

from tests.support.accounts import EMAIL
from tests.support.odd_values import CONTENT_TYPES, MALFORMED_BODIES, ODD_TEXTS, ODD_VALUES
from tests.support.openapi import encode_text

FORM_PATHS = ["/delete-account", "/delete-account/confirm"]
FORM_HEADERS = {"Content-Type": "application/x-www-form-urlencoded"}


@pytest.mark.parametrize("path", FORM_PATHS)
@pytest.mark.parametrize("field_name", ["email", "code"])
def test_odd_text_in_a_form_gets_a_page(client, reset_rate_limits, path, field_name):
    for text in ODD_TEXTS:
        reset_rate_limits()
        form = {"email": EMAIL, "code": "123456", field_name: encode_text(text)}

        response = client.post(path, headers=FORM_HEADERS, content=urlencode(form))

        assert response.status_code in (200, 422)
        assert response.headers["Content-Type"].startswith("text/html")


@pytest.mark.parametrize("path", FORM_PATHS)
def test_malformed_form(client, path):
    for content_type in CONTENT_TYPES:
        for body in MALFORMED_BODIES:
            response = client.post(path, headers={"Content-Type": content_type}, content=body)

            assert response.is_client_error


def test_odd_file_name_is_not_found(client):
    for text in filter(None, ODD_TEXTS):
        assert client.get(f"/static/{quote(encode_text(text), '')}").status_code == 404


def test_odd_first_message_closes_the_websocket(client):
    frames = [
        *({"text": json.dumps({"accessToken": value})} for value in ODD_VALUES),
        *({"text": body.decode(errors="replace")} for body in MALFORMED_BODIES),
        {"bytes": b"\xff"},
    ]
    for frame in frames:
        with client.websocket_connect("/events") as websocket:
            websocket.send({"type": "websocket.receive", **frame})

            with pytest.raises(WebSocketDisconnect) as disconnect:
                websocket.receive_json()

        assert disconnect.value.code == 1008
