def post_receipt(client, user, receipt):
    return client.post("/entitlement/verify", json=receipt, headers=user.headers)


def get_entitlement(client, user):
    return client.get("/entitlement", headers=user.headers).raise_for_status().json()


def post_purchase(client, user, fake_stores, purchase):
    receipt = {"store": purchase.store, "token": fake_stores.create_receipt_token(purchase)}
    return post_receipt(client, user, receipt)
