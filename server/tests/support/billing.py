def submit_receipt(client, member, receipt, store="apple"):
    body = {"store": store, "receipt": receipt}
    return client.post("/billing/purchases", json=body, headers=member.headers)


def is_premium(client, member):
    return client.get("/me", headers=member.headers).json()["isPremium"]
