"""Keeps purchases current for a store that is polled instead of sending notifications."""

from datetime import timedelta

import structlog
from sqlalchemy import delete, update

from aglow.billing.models import Purchase
from aglow.billing.service import record_purchase
from aglow.core.clock import get_now
from aglow.core.jobs import QueueName, use_queue
from aglow.core.purchase_verifier import InvalidReceiptError
from aglow.runtime.job_context import JobContext
from aglow.runtime.transactions import publish_after_commit

logger = structlog.get_logger()

RETRY_INTERVAL = timedelta(minutes=5)


@use_queue(QueueName.BILLING)
def check_purchase(context: JobContext, store: str, transaction_id: str) -> None:
    """Verify a purchase again, record the result, then acknowledge it if the store asks."""
    with context.begin_transaction() as session:
        purchase = session.get(Purchase, (store, transaction_id))
    if purchase is None or purchase.user_id is None:
        return
    verifier = context.dependencies.purchase_verifier
    try:
        verified = verifier.verify_receipt(store, transaction_id, purchase.user_id)
    except InvalidReceiptError:
        # Play forgets a purchase token 60 days after it expires.
        logger.warning("purchase_unknown_to_store", user_id=str(purchase.user_id))
        if purchase.expires_at is None or purchase.expires_at < get_now():
            with context.begin_transaction() as session:
                session.execute(
                    delete(Purchase).filter_by(store=store, transaction_id=transaction_id)
                )
        return
    with context.begin_transaction() as session:
        record_purchase(session, verified)
    if verified.needs_acknowledgement:
        verifier.acknowledge_purchase(verified)


def publish_due_purchase_checks(context: JobContext) -> None:
    """Queue each due check. One that fails becomes due again after RETRY_INTERVAL."""
    with context.begin_transaction() as session:
        due_purchases = session.execute(
            update(Purchase)
            .where(Purchase.next_check_at <= get_now(), Purchase.user_id.is_not(None))
            .values(next_check_at=get_now() + RETRY_INTERVAL)
            .returning(Purchase.store, Purchase.transaction_id)
        ).all()
        for store, transaction_id in due_purchases:
            publish_after_commit(session, check_purchase, store, transaction_id)


def delete_expired_unowned_purchases(context: JobContext) -> None:
    with context.begin_transaction() as session:
        session.execute(
            delete(Purchase).where(Purchase.user_id.is_(None), Purchase.expires_at < get_now())
        )
