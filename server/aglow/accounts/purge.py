from sqlalchemy import delete

from aglow.accounts.codes import LIMIT_WINDOW
from aglow.accounts.models import EmailCode, LoginSession
from aglow.core.clock import get_now
from aglow.runtime.job_context import JobContext


def purge_expired_credentials(context: JobContext) -> None:
    """Delete expired sessions, and the codes that no longer count towards a daily limit."""
    with context.begin_transaction() as session:
        session.execute(delete(LoginSession).where(LoginSession.expires_at < get_now()))
        session.execute(delete(EmailCode).where(EmailCode.expires_at < get_now() - LIMIT_WINDOW))
