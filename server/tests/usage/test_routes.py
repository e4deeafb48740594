def test_usage_refuses_an_anonymous_caller(client):
    response = client.get("/me/usage")

    assert (response.status_code, response.json()["code"]) == (401, "unauthorized")


def test_new_member_has_the_free_quotas(client, member):
    usage = client.get("/me/usage", headers=member.headers).json()

    assert (usage["scansLeft"], usage["nextScanAt"], usage["chatMessagesLeft"]) == (1, None, 10)
