from uuid import UUID, uuid4

import pytest


@pytest.mark.parametrize(
    ("method", "path"),
    [("POST", "/chat"), ("GET", "/chat"), ("POST", f"/chat/{UUID(int=1)}/report")],
)
def test_routes_require_a_token(client, method, path):
    assert client.request(method, path, json={}).status_code == 401


def test_response_is_the_coach_reply(send_message, member):
    reply = send_message(member).json()

    assert reply["text"] == "Reply 1"
    assert reply["category"] == "answer"
    assert reply["exerciseId"] == "exercise"
    assert reply["suggestions"] == ["How often?"]


def test_history_holds_the_message_and_its_reply(send_message, list_messages, member):
    send_message(member, "  Is <b>SPF</b> 30 enough? 🌞\n")

    items = list_messages(member)["items"]

    assert [(item["role"], item["text"]) for item in items] == [
        ("coach", "Reply 1"),
        ("user", "Is <b>SPF</b> 30 enough? 🌞"),
    ]


def test_history_continues_from_the_cursor(send_message, list_messages, member):
    send_message(member, "first toner")
    send_message(member, "second toner")

    cursor = list_messages(member, limit=2)["nextCursor"]
    page = list_messages(member, limit=2, cursor=cursor)

    assert [item["text"] for item in page["items"]] == ["Reply 1", "first toner"]
    assert page["nextCursor"] is None


def test_history_excludes_other_members(send_message, list_messages, member, create_member):
    send_message(member)

    assert list_messages(create_member())["items"] == []


def test_repeated_id_returns_the_first_response(send_message, member):
    message_id = str(uuid4())

    first_response = send_message(member, id=message_id).json()

    assert send_message(member, id=message_id).json() == first_response


def test_id_of_another_members_message_is_not_found(send_message, member, create_member):
    message_id = str(uuid4())
    send_message(member, id=message_id)

    assert send_message(create_member(), id=message_id).status_code == 404


def test_id_of_a_reply_is_not_found(send_message, member):
    reply_id = send_message(member).json()["id"]

    assert send_message(member, id=reply_id).status_code == 404


@pytest.mark.parametrize(
    ("text", "error_code"),
    [
        ("", "too_short"),
        (" \n\t", "too_short"),
        ("\u200b \ufeff", "too_short"),
        ("a" * 1001, "too_long"),
        ("a\x00b", "invalid"),
        (7, "invalid"),
    ],
)
def test_invalid_text_gets_a_field_error(send_message, member, text, error_code):
    response = send_message(member, text)

    assert response.status_code == 422
    assert response.json()["fieldErrors"] == {"text": error_code}


def test_lone_surrogate_gets_a_field_error(client, member):
    headers = member.headers | {"Content-Type": "application/json"}

    response = client.post("/chat", content=r'{"text": "a\ud83d"}', headers=headers)

    assert response.json()["fieldErrors"] == {"text": "invalid"}


def test_length_counts_code_points(send_message, member):
    assert send_message(member, "🌞" * 1000).status_code == 200


def test_no_connection_is_held_while_the_coach_answers(client, send_message, member, coach):
    pool = client.app.state.context.create_session.kw["bind"].pool
    connection_counts = []
    coach.on_reply = lambda: connection_counts.append(pool.checkedout())

    send_message(member)

    assert connection_counts == [0]


def test_account_deleted_during_the_reply_stores_nothing(client, send_message, member, coach):
    coach.on_reply = lambda: client.delete("/me", headers=member.headers)

    assert send_message(member).status_code == 401


def test_report_is_stored_on_the_reply(client, send_message, list_messages, member):
    reply_id = send_message(member).json()["id"]

    client.post(f"/chat/{reply_id}/report", json={"reason": "incorrect"}, headers=member.headers)

    assert list_messages(member)["items"][0]["reportedAt"] is not None


def test_report_of_another_members_reply_is_not_found(client, send_message, member, create_member):
    reply_id = send_message(member).json()["id"]

    response = client.post(
        f"/chat/{reply_id}/report", json={"reason": "unkind"}, headers=create_member().headers
    )

    assert response.status_code == 404
