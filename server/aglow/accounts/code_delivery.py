"""Jobs that mail codes. A code is drawn as it is sent, so only its hash is ever stored."""

import hmac
import secrets
import smtplib
from datetime import timedelta
from uuid import UUID

import structlog
from sqlalchemy import Select, select

from aglow.accounts.field_types import CODE_LENGTH
from aglow.accounts.models import CodePurpose, EmailCode, User
from aglow.core.clock import get_now
from aglow.core.settings import Settings
from aglow.runtime.job_context import JobContext

logger = structlog.get_logger()

CODE_LIFETIME_MINUTES = 10
CODE_DELIVERY_TIMEOUT = timedelta(hours=1)

MAIL_SUBJECTS = {
    CodePurpose.SIGN_IN: "Your Aglow code",
    CodePurpose.DELETE_ACCOUNT: "Your code to delete your Aglow account",
}
MAIL_ACTIONS = {
    CodePurpose.SIGN_IN: "Enter it in the app to choose a new password.",
    CodePurpose.DELETE_ACCOUNT: "Enter it on the page to delete your account and all your data.",
}
MAIL_BODY = """\
Your Aglow code is {code}

{action}
It works once, for {minutes} minutes. Please don't share it: we'll never ask you for it.

If you didn't ask for a code, you can ignore this email. Nothing has changed.
"""


def hash_code(settings: Settings, code_id: UUID, code: str) -> str:
    """Keyed, since an unkeyed hash of six digits is trivially reversed."""
    key = settings.secret_key.get_secret_value().encode()
    return hmac.new(key, f"email_code:{code_id}:{code}".encode(), "sha256").hexdigest()


def select_unsent_codes() -> Select[EmailCode]:
    return select(EmailCode).where(EmailCode.code_hash.is_(None), EmailCode.expires_at > get_now())


def deliver_code(context: JobContext, code_id: UUID) -> bool:
    """Mail the code unless another job has. Return False if the mail server is unavailable."""
    with context.begin_transaction() as session:
        query = select_unsent_codes().where(EmailCode.id == code_id)
        email_code = session.scalar(query.with_for_update(skip_locked=True))
        if email_code is None:
            return True
        recipient = session.get_one(User, email_code.user_id).email
        if recipient is None:
            return True
        code = f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}d}"
        purpose = CodePurpose(email_code.purpose)
        body = MAIL_BODY.format(
            code=code, action=MAIL_ACTIONS[purpose], minutes=CODE_LIFETIME_MINUTES
        )
        try:
            context.dependencies.mailer.send(recipient, MAIL_SUBJECTS[purpose], body)
        except OSError as error:
            # The exception's text can hold the recipient, so only its type is logged.
            logger.warning("code_mail_failed", code_id=str(code_id), error=type(error).__name__)
            return isinstance(error, smtplib.SMTPRecipientsRefused | smtplib.SMTPNotSupportedError)
        email_code.code_hash = hash_code(context.dependencies.settings, code_id, code)
        email_code.expires_at = get_now() + timedelta(minutes=CODE_LIFETIME_MINUTES)
        return True


def send_email_code(context: JobContext, code_id: str) -> None:
    deliver_code(context, UUID(code_id))


def send_unsent_email_codes(context: JobContext) -> None:
    """Recover from a lost message or a failed delivery, at the cost of one timeout at most."""
    with context.begin_transaction() as session:
        unsent_codes = session.scalars(select_unsent_codes().order_by(EmailCode.created_at)).all()
    for email_code in unsent_codes:
        if not deliver_code(context, email_code.id):
            return
