"""The API with its real purchase verifiers on the store mocks, for integration/billing.test.ts.

Run with `python -m tests.support.store_server`. It prints its port, and stops when its standard
input closes. The `/mock` routes act as the stores.
"""

import logging
import socket
import sys
import threading
from dataclasses import replace
from typing import Any
from uuid import uuid4

import respx
import uvicorn
from fastapi import APIRouter
from sqlalchemy import delete

from aglow.accounts import passwords
from aglow.app import create_app
from aglow.billing.app_store import AppStoreVerifier
from aglow.billing.google_play import GooglePlayVerifier, ServiceAccount
from aglow.billing.jobs import check_purchase
from aglow.billing.models import Purchase
from aglow.billing.stores import StorePurchaseVerifier
from aglow.core.logs import configure_logging
from aglow.runtime.job_context import create_job_context
from dev.database import drop_database, prepare_database, replace_database_name
from dev.dependencies import create_dev_dependencies
from dev.settings import DevSettings
from tests.support.app_store import BUNDLE_ID, AppStoreSigner
from tests.support.google_play import (
    PACKAGE_NAME,
    PURCHASE_TOKEN,
    MockPlayApi,
    create_service_account_key,
)


def create_mock_router(signer, play, job_context):
    router = APIRouter(prefix="/mock")

    @router.post("/reset")
    def forget_purchases():
        play.is_acknowledged = False
        with job_context.begin_transaction() as session:
            session.execute(delete(Purchase))

    @router.post("/apple/transaction")
    def sign_transaction(claims: dict[str, Any]):
        return signer.sign_transaction(**claims)

    @router.post("/apple/notification")
    def sign_notification(body: dict[str, Any]):
        return signer.sign_notification(body["type"], body["receipt"], **body["renewalInfo"])

    @router.post("/play/subscription")
    def change_subscription(body: dict[str, Any]):
        play.account_id = body["accountId"]
        play.set_subscription(body["state"], body["daysLeft"])
        return PURCHASE_TOKEN

    @router.post("/play/check")
    def run_purchase_check():
        """Run the job that a worker would, and return whether Play has the acknowledgement."""
        check_purchase(job_context, "google", PURCHASE_TOKEN)
        return play.is_acknowledged

    return router


def create_store_app(settings, router):
    signer = AppStoreSigner()
    verifier = StorePurchaseVerifier(
        AppStoreVerifier(signer.root.certificate, BUNDLE_ID),
        GooglePlayVerifier(ServiceAccount(**create_service_account_key()), PACKAGE_NAME),
    )
    dependencies = replace(create_dev_dependencies(settings), purchase_verifier=verifier)
    job_context = create_job_context(dependencies)
    app = create_app(dependencies)
    app.include_router(create_mock_router(signer, MockPlayApi(router), job_context))
    return app, job_context.redis


def serve_until_input_closes(app):
    listener = socket.create_server(("127.0.0.1", 0))
    server = uvicorn.Server(uvicorn.Config(app, log_config=None))
    thread = threading.Thread(target=server.run, args=([listener],))
    thread.start()
    print(f"port {listener.getsockname()[1]}", flush=True)
    sys.stdin.read()
    server.should_exit = True
    thread.join()


def main():
    configure_logging(logging.WARNING)
    passwords.BCRYPT_ROUNDS = 4
    name = f"aglow_test_{uuid4().hex}"
    database_url = replace_database_name(DevSettings().database_url, name)
    prepare_database(database_url)
    try:
        with respx.mock(assert_all_called=False) as router:
            settings = DevSettings(database_url=database_url, redis_key_prefix=name)
            app, redis = create_store_app(settings, router)
            serve_until_input_closes(app)
        for key in redis.scan_iter(f"{name}:*"):
            redis.delete(key)
    finally:
        drop_database(database_url)


if __name__ == "__main__":
    main()
