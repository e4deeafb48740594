import asyncio
from concurrent.futures import ThreadPoolExecutor

from fastapi import APIRouter
from starlette.concurrency import run_in_threadpool

from aglow.accounts.authentication import CurrentUser
from aglow.accounts.schemas import UserResponse
from aglow.billing.jobs import check_purchase
from aglow.billing.schemas import AppStoreNotificationRequest, PurchaseRequest
from aglow.billing.service import record_purchase
from aglow.runtime.api_context import Context, DatabaseSession
from aglow.runtime.rate_limits import enforce_rate_limit
from aglow.runtime.transactions import publish_after_commit, release_connection

PURCHASES_PER_MINUTE = 60
# A pool of its own, so that a stalled store cannot use up the threads of other routes.
VERIFICATION_POOL = ThreadPoolExecutor(16, "purchase")

router = APIRouter(prefix="/billing", tags=["billing"])


@router.post("/purchases")
async def submit_purchase(
    body: PurchaseRequest, user: CurrentUser, context: Context, session: DatabaseSession
) -> UserResponse:
    """Record a purchase. A pending, expired or refunded one succeeds and grants nothing."""
    await release_connection(session)
    await enforce_rate_limit(context, "purchase", str(user.id), PURCHASES_PER_MINUTE, 60)
    verifier = context.dependencies.purchase_verifier
    verified = await asyncio.get_running_loop().run_in_executor(
        VERIFICATION_POOL, verifier.verify_receipt, body.store, body.receipt, user.id
    )
    await session.run_sync(record_purchase, verified, user.id)
    if verified.needs_acknowledgement:
        publish_after_commit(session, check_purchase, verified.store, verified.transaction_id)
    return UserResponse.model_validate(user)


@router.post("/apple/notifications")
async def receive_app_store_notification(
    body: AppStoreNotificationRequest, context: Context, session: DatabaseSession
) -> None:
    """App Store Server Notifications, version 2. Apple's signature authenticates the caller."""
    verifier = context.dependencies.purchase_verifier
    verified = await run_in_threadpool(verifier.verify_notification, body.signed_payload)
    if verified is not None:
        await session.run_sync(record_purchase, verified)
