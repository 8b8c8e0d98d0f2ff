import pytest

from dev.router import create_dev_router
from tests.auth.requests import EMAIL, get_with_token, post_code_request


def test_the_release_app_has_no_dev_routes(client):
    assert client.post("/dev/sessions", json={}).status_code == 404


class TestDevRoutes:
    @pytest.fixture(autouse=True)
    def include_dev_router(self, app, fake_stores, mail_catcher):
        app.include_router(create_dev_router(fake_stores, mail_catcher))

    def test_caught_mail_is_listed_by_recipient(self, client):
        post_code_request(client, EMAIL)
        post_code_request(client, "ravi@example.com")

        mails = client.get("/dev/mail", params={"to": EMAIL.upper()}).json()

        assert [mail["to"] for mail in mails] == [EMAIL]

    @pytest.mark.parametrize(("has_plus", "expected_plan"), [(True, "plus"), (False, "free")])
    def test_a_test_login_has_the_requested_plan(self, client, has_plus, expected_plan):
        session = client.post("/dev/sessions", json={"hasPlus": has_plus}).json()

        assert get_with_token(client, session["accessToken"]).json()["plan"] == expected_plan

    @pytest.mark.parametrize("store", ["apple", "google"])
    def test_a_changed_purchase_shows_in_the_next_read(self, client, free_user, store):
        order = {"accountId": str(free_user.id), "store": store}
        receipt = client.post("/dev/purchases", json=order).json()
        client.post("/entitlement/verify", json=receipt, headers=free_user.headers)

        client.put("/dev/purchases", json={"token": receipt["token"], "state": "expired"})

        assert get_with_token(client, free_user.access_token).json()["status"] == "expired"
