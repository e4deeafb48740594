from email import message_from_bytes

import pytest

from aglow.core.mail import MailRefusedError, SmtpMailer
from dev.processes import HOST
from tests.support.tcp import serve_tcp

END_OF_DATA = b"."


def send_through_relay(replies, timeout_seconds=30):
    """Return the message as received. `replies` maps a command to its reply, or None for none."""
    replies = {b"DATA": b"354 go on"} | replies
    data_lines = []

    def answer_commands(handler):
        handler.wfile.write(b"220 ready\r\n")
        is_in_data = False
        for line in handler.rfile:
            if is_in_data and line.strip() != END_OF_DATA:
                data_lines.append(line)
                continue
            command = line.split()[0].upper()
            is_in_data = command == b"DATA"
            if reply := replies.get(command, b"250 ok"):
                handler.wfile.write(reply + b"\r\n")

    with serve_tcp(answer_commands) as port:
        mailer = SmtpMailer(
            HOST, port, "Aglow <hello@example.com>", False, timeout_seconds=timeout_seconds
        )
        mailer.send("maya@example.com", "Subject", "Body")
    return message_from_bytes(b"".join(data_lines))


def test_message_id_is_in_the_domain_of_the_sender():
    assert send_through_relay({})["Message-ID"].endswith("@example.com>")


@pytest.mark.parametrize("command", [b"RCPT", END_OF_DATA])
def test_permanent_reply_is_a_refusal(command):
    with pytest.raises(MailRefusedError):
        send_through_relay({command: b"554 refused"})


@pytest.mark.parametrize(
    ("command", "reply"),
    [(b"RCPT", b"450 later"), (END_OF_DATA, b"451 later"), (b"MAIL", b"553 unknown sender")],
)
def test_temporary_or_correctable_failure_can_be_retried(command, reply):
    with pytest.raises(OSError) as failure:
        send_through_relay({command: reply})

    assert not isinstance(failure.value, MailRefusedError)


def test_missing_confirmation_can_be_retried():
    with pytest.raises(OSError) as failure:
        send_through_relay({END_OF_DATA: None}, timeout_seconds=0.2)

    assert not isinstance(failure.value, MailRefusedError)


def test_accepted_mail_succeeds_whatever_the_reply_to_quit():
    assert send_through_relay({b"QUIT": b"421 closing"})["To"] == "maya@example.com"
