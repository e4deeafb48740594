def is_reported_deleted(client, member):
    response = client.post("/auth/account-status", json={"userId": str(member.user.id)})
    return response.json()["isDeleted"]


def test_live_account_is_not_deleted(client, member):
    assert not is_reported_deleted(client, member)


def test_account_is_deleted_as_soon_as_that_is_requested(client, member):
    client.delete("/me", headers=member.headers)

    assert is_reported_deleted(client, member)


def test_erased_account_is_deleted(client, member, run_jobs):
    client.delete("/me", headers=member.headers)
    run_jobs()

    assert is_reported_deleted(client, member)
