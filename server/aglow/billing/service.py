"""Records verified purchases and derives `User.premium_until` from them.

The functions are synchronous because jobs share them; routes call them through `run_sync`.
"""

from uuid import UUID

from sqlalchemy import delete, func, select, update
from sqlalchemy.orm import Session

from aglow.accounts.change_events import announce_change
from aglow.accounts.deletion_models import DeletionRequest
from aglow.accounts.locking import lock_user
from aglow.accounts.models import User
from aglow.billing.models import Purchase
from aglow.core.errors import ApiError
from aglow.core.purchase_verifier import VerifiedPurchase


def lock_live_user(session: Session, user_id: UUID) -> User | None:
    """Lock and return the user, or return None if it is deleted or awaits deletion."""
    user = lock_user(session, user_id)
    request_id = session.scalar(select(DeletionRequest.id).filter_by(user_id=user_id))
    return user if request_id is None else None


def lock_owner(session: Session, verified: VerifiedPurchase) -> User | None:
    """Return the live account that `verified` belongs to, if there is one.

    The account token outranks the subscription's previous holder, because Apple keeps the
    subscription id when the same Apple Account subscribes again for another user.
    """
    held_purchases = session.scalars(
        select(Purchase)
        .filter_by(store=verified.store, subscription_id=verified.subscription_id)
        .where(Purchase.user_id.is_not(None))
        .order_by(Purchase.expires_at.desc())
    ).all()
    candidate_ids = [
        *(row.user_id for row in held_purchases if row.transaction_id == verified.transaction_id),
        verified.account_token,
        *(row.user_id for row in held_purchases),
    ]
    for user_id in candidate_ids:
        if user_id is not None and (user := lock_live_user(session, user_id)):
            return user
    return None


def save_purchase(session: Session, verified: VerifiedPurchase, owner: User | None) -> None:
    """Store `verified`, unless a statement at least as new is already stored."""
    key = (verified.store, verified.transaction_id)
    purchase = session.get(Purchase, key, populate_existing=True)
    is_newest = purchase is None or verified.reported_at > purchase.reported_at
    if purchase is None:
        purchase = Purchase(store=verified.store, transaction_id=verified.transaction_id)
        session.add(purchase)
    purchase.user_id = owner.id if owner else None
    # Only notifications state a grace period, so a newer receipt must not clear it.
    purchase.grace_period_ends_at = verified.grace_period_ends_at or purchase.grace_period_ends_at
    if is_newest:
        purchase.subscription_id = verified.subscription_id
        purchase.product_id = verified.product_id
        purchase.expires_at = verified.expires_at
        purchase.is_revoked = verified.is_revoked
        purchase.reported_at = verified.reported_at
        purchase.next_check_at = verified.next_check_at


def update_premium(session: Session, user: User) -> None:
    access_ends_at = func.greatest(Purchase.expires_at, Purchase.grace_period_ends_at)
    user.premium_until = session.scalar(
        select(func.max(access_ends_at)).where(Purchase.user_id == user.id, ~Purchase.is_revoked)
    )
    newest_first = Purchase.expires_at.desc().nulls_last()
    query = select(Purchase.is_revoked).filter_by(user_id=user.id).order_by(newest_first).limit(1)
    user.is_premium_refunded = bool(session.scalar(query))


def record_purchase(
    session: Session, verified: VerifiedPurchase, claimant_id: UUID | None = None
) -> None:
    """Record `verified` for its owner. `claimant_id` becomes the owner if there is none."""
    # Serialises claims on one subscription, including the first, which has no row to lock.
    session.execute(select(func.pg_advisory_xact_lock(func.hashtext(verified.subscription_id))))
    owner = lock_owner(session, verified)
    if claimant_id is not None:
        if owner is not None and owner.id != claimant_id:
            raise ApiError(409, "purchase_owned_by_another_account", "another user holds receipt")
        owner = owner or lock_live_user(session, claimant_id)
    save_purchase(session, verified, owner)
    if owner is not None:
        previous_end = owner.premium_until
        update_premium(session, owner)
        if claimant_id is None and owner.premium_until != previous_end:
            announce_change(session, owner.id)


def release_purchases(session: Session, user_id: UUID) -> None:
    """Detach the purchases of `user_id`, so that another account can restore them.

    A refund stays, without its user, or the receipt signed before it would be accepted again.
    """
    session.execute(delete(Purchase).filter_by(user_id=user_id, is_revoked=False))
    session.execute(update(Purchase).filter_by(user_id=user_id).values(user_id=None))
