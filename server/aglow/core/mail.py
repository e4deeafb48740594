"""Outgoing plain-text mail. `send` blocks, so only jobs call it."""

import smtplib
import ssl
from contextlib import closing, suppress
from dataclasses import dataclass, field
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from typing import Protocol

FIRST_PERMANENT_REPLY_CODE = 500


class MailRefusedError(OSError):
    """The relay refuses this recipient or message for good, so a retry cannot succeed."""


class Mailer(Protocol):
    def send(self, recipient: str, subject: str, body: str) -> None:
        """Raises OSError. Unless it is a MailRefusedError, the mail may have been delivered."""


def is_permanent_refusal(error: smtplib.SMTPException) -> bool:
    """A refused login or sender is not, because the operator can correct it."""
    if isinstance(error, smtplib.SMTPRecipientsRefused):
        return all(code >= FIRST_PERMANENT_REPLY_CODE for code, _ in error.recipients.values())
    if isinstance(error, smtplib.SMTPDataError):
        return error.smtp_code >= FIRST_PERMANENT_REPLY_CODE
    # The address needs SMTPUTF8, which the relay lacks.
    return isinstance(error, smtplib.SMTPNotSupportedError)


@dataclass(frozen=True)
class SmtpMailer:
    host: str
    port: int
    sender: str
    use_starttls: bool = True
    username: str | None = None
    password: str = field(default="", repr=False)
    timeout_seconds: float = 30

    def send(self, recipient: str, subject: str, body: str) -> None:
        message = self._create_message(recipient, subject, body)
        connection = smtplib.SMTP(self.host, self.port, timeout=self.timeout_seconds)
        with closing(connection):
            if self.use_starttls:
                connection.starttls(context=ssl.create_default_context())
            if self.username:
                connection.login(self.username, self.password)
            try:
                connection.send_message(message)
            except smtplib.SMTPException as error:
                if is_permanent_refusal(error):
                    raise MailRefusedError from error
                raise
            # The relay has accepted the mail, whatever it answers to QUIT.
            with suppress(OSError):
                connection.quit()

    def _create_message(self, recipient: str, subject: str, body: str) -> EmailMessage:
        message = EmailMessage()
        message["From"] = self.sender
        message["To"] = recipient
        message["Subject"] = subject
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=parseaddr(self.sender)[1].rpartition("@")[2])
        message.set_content(body)
        return message
