EMAIL = "asha@example.com"


def post_code_request(client, email=EMAIL):
    return client.post("/auth/code", json={"email": email})


def post_verification(client, code, email=EMAIL):
    return client.post("/auth/verify", json={"email": email, "code": code})


def post_refresh(client, refresh_token):
    return client.post("/auth/refresh", json={"refreshToken": refresh_token})


def get_with_token(client, access_token):
    return client.get("/entitlement", headers={"Authorization": f"Bearer {access_token}"})


def create_wrong_code(code, offset=1):
    return f"{(int(code) + offset) % 1_000_000:06d}"
