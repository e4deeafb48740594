"""Jobs that mail codes.

A relay can deliver a mail and fail to confirm it. A code is therefore valid before it is sent,
and every attempt sends the same code.
"""

import hmac
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, exists, select
from sqlalchemy.orm import Session

from aglow.accounts.field_types import CODE_LENGTH
from aglow.accounts.models import CodePurpose, EmailCode
from aglow.core.backoff import get_next_attempt_time
from aglow.core.clock import get_now
from aglow.core.jobs import QueueName, use_queue
from aglow.core.mail import MailRefusedError
from aglow.core.settings import Settings
from aglow.runtime.job_context import JobContext
from aglow.runtime.transactions import publish_after_commit

CODE_LIFETIME_MINUTES = 10
CODE_DELIVERY_TIMEOUT = timedelta(hours=1)
# No other job sends the code for this long, in case the worker dies during an attempt.
ATTEMPT_TIMEOUT = timedelta(seconds=90)

MAIL_SUBJECTS = {
    CodePurpose.SIGN_IN: "Your Aglow code",
    CodePurpose.CONFIRM_EMAIL: "Confirm your email for Aglow",
    CodePurpose.DELETE_ACCOUNT: "Your code to delete your Aglow account",
}
MAIL_ACTIONS = {
    CodePurpose.SIGN_IN: "Enter it in the app to choose a new password.",
    CodePurpose.CONFIRM_EMAIL: "Enter it in the app to confirm that this address is yours.",
    CodePurpose.DELETE_ACCOUNT: "Enter it on the page to delete your account and all your data.",
}
MAIL_BODY = """\
Your Aglow code is {code}

{action}
It works once, for {minutes} minutes. Please don't share it: we'll never ask you for it.

If you didn't ask for a code, you can ignore this email. Nothing has changed.
"""


@dataclass(frozen=True)
class CodeMail:
    recipient: str
    subject: str
    body: str


def derive_code(settings: Settings, code_id: UUID) -> str:
    """Unpredictable without SECRET_KEY, and the same for every attempt without being stored."""
    key = settings.secret_key.get_secret_value().encode()
    digest = hmac.digest(key, f"email_code_digits:{code_id}".encode(), "sha256")
    return f"{int.from_bytes(digest) % 10**CODE_LENGTH:0{CODE_LENGTH}d}"


def hash_code(settings: Settings, code_id: UUID, code: str) -> str:
    """Keyed, since an unkeyed hash of six digits is trivially reversed."""
    key = settings.secret_key.get_secret_value().encode()
    return hmac.new(key, f"email_code:{code_id}:{code}".encode(), "sha256").hexdigest()


def is_delivery_due() -> ColumnElement[bool]:
    return and_(EmailCode.next_attempt_at <= get_now(), EmailCode.expires_at > get_now())


def is_replaced(session: Session, email_code: EmailCode) -> bool:
    has_newer_code = exists().where(
        EmailCode.user_id == email_code.user_id,
        EmailCode.purpose == email_code.purpose,
        EmailCode.created_at > email_code.created_at,
    )
    return bool(session.scalar(select(has_newer_code)))


def start_attempt(session: Session, settings: Settings, code_id: UUID) -> CodeMail | None:
    """Make the code valid and return its mail, or return None if there is nothing to send."""
    query = select(EmailCode).where(EmailCode.id == code_id, is_delivery_due())
    email_code = session.scalar(query.with_for_update(skip_locked=True))
    if email_code is None:
        return None
    if is_replaced(session, email_code):
        email_code.next_attempt_at = None
        return None
    code = derive_code(settings, code_id)
    email_code.code_hash = hash_code(settings, code_id, code)
    email_code.next_attempt_at = get_now() + ATTEMPT_TIMEOUT
    purpose = CodePurpose(email_code.purpose)
    body = MAIL_BODY.format(code=code, action=MAIL_ACTIONS[purpose], minutes=CODE_LIFETIME_MINUTES)
    return CodeMail(email_code.recipient, MAIL_SUBJECTS[purpose], body)


def finish_attempt(context: JobContext, code_id: UUID, *, should_retry: bool) -> None:
    with context.begin_transaction() as session:
        email_code = session.get(EmailCode, code_id, with_for_update=True)
        # The member can use the code before the relay confirms its mail.
        if email_code is None or email_code.expires_at <= get_now():
            return
        if should_retry:
            email_code.next_attempt_at = get_next_attempt_time(email_code.created_at)
        else:
            email_code.next_attempt_at = None
            email_code.expires_at = get_now() + timedelta(minutes=CODE_LIFETIME_MINUTES)


@use_queue(QueueName.MAIL)
def send_email_code(context: JobContext, code_id: str) -> None:
    """Raises on a failed delivery, so that the job's metric counts it."""
    with context.begin_transaction() as session:
        mail = start_attempt(session, context.dependencies.settings, UUID(code_id))
    if mail is None:
        return
    try:
        context.dependencies.mailer.send(mail.recipient, mail.subject, mail.body)
    except OSError as error:
        finish_attempt(context, UUID(code_id), should_retry=not isinstance(error, MailRefusedError))
        raise
    finish_attempt(context, UUID(code_id), should_retry=False)


def send_unsent_email_codes(context: JobContext) -> None:
    """Queue each code whose message was lost or whose retry is due."""
    with context.begin_transaction() as session:
        for code_id in session.scalars(select(EmailCode.id).where(is_delivery_due())):
            publish_after_commit(session, send_email_code, str(code_id))
