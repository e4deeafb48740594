from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace
from datetime import datetime, timedelta
from itertools import permutations

import pytest
from sqlalchemy import select

from aglow.billing.app_store import AppStoreVerifier
from aglow.billing.jobs import delete_expired_unowned_purchases
from aglow.billing.models import Purchase
from aglow.billing.stores import StorePurchaseVerifier
from aglow.core.clock import get_now
from tests.support.app_store import BUNDLE_ID, AppStoreSigner, get_milliseconds
from tests.support.billing import is_premium, submit_receipt


@pytest.fixture
def signer():
    return AppStoreSigner()


@pytest.fixture
def dependencies(dependencies, signer):
    apple = AppStoreVerifier(signer.root.certificate, BUNDLE_ID)
    return replace(dependencies, purchase_verifier=StorePurchaseVerifier(apple, None))


def send_notification(client, signed_payload):
    return client.post("/billing/apple/notifications", json={"signedPayload": signed_payload})


def get_premium_days(client, member):
    premium_until = client.get("/me", headers=member.headers).json()["premiumUntil"]
    return round((datetime.fromisoformat(premium_until) - get_now()) / timedelta(days=1))


def sign_renewal(signer, **claims):
    return signer.sign_transaction(transactionId="2", expiresDate=get_milliseconds(60), **claims)


def sign_refund(signer, **claims):
    refund = signer.sign_transaction(revocationDate=get_milliseconds(0), **claims)
    return signer.sign_notification("REFUND", refund)


@pytest.fixture
def receipt(signer, member):
    """A purchase that `member` made an hour ago."""
    return signer.sign_transaction(
        appAccountToken=str(member.user.id), signedDate=get_milliseconds(-1 / 24)
    )


def test_purchase_grants_premium_until_its_expiry(client, member, receipt):
    assert submit_receipt(client, member, receipt).json()["isPremium"] is True
    assert get_premium_days(client, member) == 30


def test_sandbox_purchase_grants_premium(client, member, signer):
    response = submit_receipt(client, member, signer.sign_transaction(environment="Sandbox"))

    assert response.json()["isPremium"] is True


def test_expired_purchase_is_recorded_and_grants_nothing(client, member, signer):
    receipt = signer.sign_transaction(expiresDate=get_milliseconds(-1))

    response = submit_receipt(client, member, receipt)

    assert response.status_code == 200
    assert response.json()["isPremium"] is False


def test_replay_changes_nothing(client, member, receipt):
    first_user = submit_receipt(client, member, receipt).json()

    assert submit_receipt(client, member, receipt).json() == first_user


def test_renewal_extends_premium(client, member, signer, receipt):
    submit_receipt(client, member, receipt)

    send_notification(client, signer.sign_notification("DID_RENEW", sign_renewal(signer)))

    assert get_premium_days(client, member) == 60


def test_earlier_receipt_does_not_shorten_a_renewal(client, member, signer, receipt):
    submit_receipt(client, member, sign_renewal(signer))

    submit_receipt(client, member, receipt)

    assert get_premium_days(client, member) == 60


def test_notification_alone_grants_premium_to_the_buyer(client, member, signer, receipt):
    send_notification(client, signer.sign_notification("SUBSCRIBED", receipt))

    assert is_premium(client, member)


def test_refund_ends_premium(client, member, signer, receipt):
    submit_receipt(client, member, receipt)

    send_notification(client, sign_refund(signer))

    assert not is_premium(client, member)


def test_receipt_signed_before_a_refund_grants_nothing(client, member, signer, receipt):
    send_notification(client, sign_refund(signer))

    assert submit_receipt(client, member, receipt).json()["isPremium"] is False


def test_refund_of_an_earlier_period_keeps_the_renewal(client, member, signer):
    submit_receipt(client, member, sign_renewal(signer))

    send_notification(client, sign_refund(signer))

    assert get_premium_days(client, member) == 60


@pytest.mark.parametrize("order", list(permutations(range(3))))
def test_notifications_give_one_result_in_any_order_and_repeated(
    client, member, signer, receipt, order
):
    token = str(member.user.id)
    renewal = sign_renewal(signer, appAccountToken=token, signedDate=get_milliseconds(-0.01))
    refund = sign_renewal(signer, appAccountToken=token, revocationDate=get_milliseconds(0))
    notifications = [
        signer.sign_notification("SUBSCRIBED", receipt),
        signer.sign_notification("DID_RENEW", renewal),
        signer.sign_notification("REFUND", refund),
    ]

    for index in order * 2:
        send_notification(client, notifications[index])

    assert get_premium_days(client, member) == 30


def test_reversed_refund_restores_premium(client, member, signer, receipt):
    submit_receipt(client, member, receipt)
    send_notification(client, sign_refund(signer, signedDate=get_milliseconds(-0.01)))

    reversal = signer.sign_notification("REFUND_REVERSED", signer.sign_transaction())
    send_notification(client, reversal)

    assert is_premium(client, member)


def test_grace_period_outlasts_a_newer_receipt(client, member, signer):
    claims = {"appAccountToken": str(member.user.id), "expiresDate": get_milliseconds(-1)}
    lapsed = signer.sign_transaction(signedDate=get_milliseconds(-1), **claims)
    grace_period = {"gracePeriodExpiresDate": get_milliseconds(15)}
    send_notification(client, signer.sign_notification("DID_FAIL_TO_RENEW", lapsed, **grace_period))

    submit_receipt(client, member, signer.sign_transaction(**claims))

    assert get_premium_days(client, member) == 15


def test_notification_without_a_transaction_is_accepted(client, signer):
    notification = signer.sign_payload({"notificationType": "TEST", "data": {}})

    assert send_notification(client, notification).status_code == 200


def test_unverified_notification_changes_nothing(client, member, receipt):
    submit_receipt(client, member, receipt)

    response = send_notification(client, sign_refund(AppStoreSigner()))

    assert response.status_code == 422
    assert is_premium(client, member) is True


def test_receipt_bought_for_another_account_is_refused(client, create_member, receipt):
    response = submit_receipt(client, create_member(), receipt)

    assert response.status_code == 409
    assert response.json()["code"] == "purchase_owned_by_another_account"


def test_renewal_of_a_subscription_that_another_account_holds_is_refused(
    client, create_member, signer
):
    submit_receipt(client, create_member(), signer.sign_transaction())

    assert submit_receipt(client, create_member(), sign_renewal(signer)).status_code == 409


def test_concurrent_claims_have_one_winner(client, create_member, signer):
    members = [create_member() for _ in range(6)]
    receipt = signer.sign_transaction()

    with ThreadPoolExecutor() as pool:
        responses = list(pool.map(lambda member: submit_receipt(client, member, receipt), members))

    assert sorted(response.status_code for response in responses) == [200] + [409] * 5


def test_subscribing_again_for_another_account_grants_that_account(client, create_member, signer):
    lapsed = signer.sign_transaction(expiresDate=get_milliseconds(-9))
    submit_receipt(client, create_member(), lapsed)
    buyer = create_member()

    submit_receipt(client, buyer, sign_renewal(signer, appAccountToken=str(buyer.user.id)))

    assert is_premium(client, buyer)


def test_empty_account_token_means_none(client, member, signer):
    submit_receipt(client, member, signer.sign_transaction(appAccountToken=""))

    assert is_premium(client, member)


def test_deletion_releases_the_purchase_at_once(client, member, create_member, receipt):
    submit_receipt(client, member, receipt)

    client.delete("/me", headers=member.headers)

    assert submit_receipt(client, create_member(), receipt).json()["isPremium"] is True


def test_renewal_follows_the_account_that_restored_the_purchase(
    client, member, create_member, signer, receipt, run_jobs
):
    client.delete("/me", headers=member.headers)
    run_jobs()
    new_member = create_member()
    submit_receipt(client, new_member, receipt)

    renewal = sign_renewal(signer, appAccountToken=str(member.user.id))
    send_notification(client, signer.sign_notification("DID_RENEW", renewal))

    assert get_premium_days(client, new_member) == 60


def test_deletion_does_not_undo_a_refund(client, member, create_member, signer, receipt, run_jobs):
    submit_receipt(client, member, receipt)
    send_notification(client, sign_refund(signer))
    client.delete("/me", headers=member.headers)
    run_jobs()

    assert submit_receipt(client, create_member(), receipt).json()["isPremium"] is False


def test_unowned_purchase_is_kept_only_until_it_expires(client, signer, job_context, session):
    send_notification(client, sign_refund(signer, expiresDate=get_milliseconds(-1)))
    send_notification(client, sign_refund(signer, transactionId="2"))

    delete_expired_unowned_purchases(job_context)

    assert session.scalars(select(Purchase.transaction_id)).all() == ["Production:2"]
