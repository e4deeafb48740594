from dataclasses import replace
from datetime import timedelta

import httpx
import pytest
import respx
import time_machine
from sqlalchemy import select

from aglow.billing.google_play import GooglePlayVerifier, ServiceAccount
from aglow.billing.jobs import publish_due_purchase_checks
from aglow.billing.models import Purchase
from aglow.billing.stores import StorePurchaseVerifier
from aglow.core.clock import get_now
from aglow.core.purchase_verifier import StoreUnavailableError
from tests.support.billing import submit_receipt
from tests.support.google_play import (
    PACKAGE_NAME,
    PURCHASE_TOKEN,
    MockPlayApi,
    create_service_account_key,
)


@pytest.fixture(autouse=True)
def play():
    with respx.mock(assert_all_called=False) as router:
        yield MockPlayApi(router)


@pytest.fixture
def dependencies(dependencies):
    google = GooglePlayVerifier(ServiceAccount(**create_service_account_key()), PACKAGE_NAME)
    return replace(dependencies, purchase_verifier=StorePurchaseVerifier(None, google))


@pytest.fixture
def is_premium_after(job_context, run_jobs, session, member):
    """Advance the clock, run the periodic check, and return the member's state."""

    def is_premium_after(**duration):
        with time_machine.travel(get_now() + timedelta(**duration)):
            publish_due_purchase_checks(job_context)
            run_jobs()
            session.refresh(member.user)
            return member.user.is_premium

    return is_premium_after


def submit_token(client, member, purchase_token=PURCHASE_TOKEN):
    return submit_receipt(client, member, purchase_token, "google")


@pytest.mark.parametrize(
    ("state", "days_left", "expected_is_premium"),
    [
        ("ACTIVE", 30, True),
        ("IN_GRACE_PERIOD", 3, True),
        ("CANCELED", 10, True),
        ("CANCELED", -1, False),
        ("PENDING", None, False),
        ("PENDING", 30, False),
        ("ON_HOLD", -1, False),
        ("PAUSED", 30, False),
        ("EXPIRED", -1, False),
    ],
)
def test_subscription_state_decides_premium(
    client, member, play, state, days_left, expected_is_premium
):
    play.set_subscription(state, days_left)

    assert submit_token(client, member).json()["isPremium"] is expected_is_premium


def test_purchase_is_acknowledged_once(client, member, play, run_jobs):
    for _ in range(2):
        submit_token(client, member)
        run_jobs()

    assert play.acknowledge_route.call_count == 1


def test_pending_purchase_is_not_acknowledged(client, member, play, run_jobs):
    play.set_subscription("PENDING")

    submit_token(client, member)
    run_jobs()

    assert not play.is_acknowledged


def test_failed_acknowledgement_is_retried(client, member, play, run_jobs, is_premium_after):
    play.acknowledge_route.side_effect = httpx.ConnectTimeout
    submit_token(client, member)
    with pytest.raises(StoreUnavailableError):
        run_jobs()
    play.acknowledge_route.side_effect = play.acknowledge_subscription

    is_premium_after(minutes=1)

    assert play.is_acknowledged


def test_pending_payment_grants_premium_once_it_clears(client, member, play, is_premium_after):
    play.set_subscription("PENDING")
    submit_token(client, member)

    play.set_subscription("ACTIVE", days_left=30)

    assert is_premium_after(hours=7)


def test_renewal_is_found_at_expiry(client, member, play, is_premium_after):
    play.is_acknowledged = True
    play.set_subscription("ACTIVE", days_left=1 / 24)
    submit_token(client, member)

    play.set_subscription("ACTIVE", days_left=30)

    assert is_premium_after(hours=1)


def test_refund_ends_premium_before_the_period_ends(client, member, play, is_premium_after):
    play.is_acknowledged = True
    submit_token(client, member)

    play.set_subscription("EXPIRED", days_left=0)

    assert not is_premium_after(hours=7)


@pytest.mark.parametrize(("state", "days_left", "hours"), [("ACTIVE", 30, 1), ("EXPIRED", -1, 99)])
def test_purchase_that_is_not_due_is_not_queried(
    client, member, play, is_premium_after, state, days_left, hours
):
    play.is_acknowledged = True
    play.set_subscription(state, days_left)
    submit_token(client, member)

    is_premium_after(hours=hours)

    assert play.query_route.call_count == 1


def test_lapsed_token_that_play_forgot_is_removed(client, member, play, session, is_premium_after):
    play.set_subscription("ON_HOLD", days_left=-1)
    submit_token(client, member)
    play.query_route.mock(return_value=httpx.Response(410))

    is_premium_after(days=61)

    assert session.scalars(select(Purchase)).all() == []


def test_purchase_bought_for_another_account_is_refused(client, member, create_member, play):
    play.account_id = member.user.id

    assert submit_token(client, create_member()).status_code == 409


def test_new_account_restores_the_purchase_of_a_deleted_one(client, member, create_member, play):
    play.account_id = member.user.id
    submit_token(client, member)

    client.delete("/me", headers=member.headers)

    assert submit_token(client, create_member()).json()["isPremium"] is True


def test_other_product_is_refused(client, member, play):
    play.set_subscription("ACTIVE", days_left=30, product_id="coins")

    assert submit_token(client, member).json()["code"] == "invalid_receipt"


def test_unknown_token_is_refused(client, member):
    assert submit_token(client, member, "unknown").json()["code"] == "invalid_receipt"


@pytest.mark.parametrize("purchase_token", ["..", "a/b", "a?b=c", "a" * 2001])
def test_malformed_token_is_refused_without_a_request(client, member, play, purchase_token):
    response = submit_token(client, member, purchase_token)

    assert response.status_code == 422
    assert play.token_route.called is False


@pytest.mark.parametrize("failure", [httpx.Response(500), httpx.Response(401), httpx.ReadTimeout])
def test_play_outage_is_a_retryable_error(client, member, play, failure):
    play.query_route.side_effect = [failure]

    response = submit_token(client, member)

    assert response.status_code == 503
    assert response.json()["code"] == "store_unavailable"


def test_access_token_is_reused(client, member, play):
    submit_token(client, member)
    submit_token(client, member)

    assert play.token_route.call_count == 1
