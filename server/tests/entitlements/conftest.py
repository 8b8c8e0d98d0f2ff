import pytest

from tests.entitlements.requests import post_purchase


@pytest.fixture
def purchases(fake_stores):
    return fake_stores.purchases


@pytest.fixture
def verify_purchase(client, fake_stores):
    """`verify_purchase(user, purchase)` posts the receipt of a fake purchase."""
    return lambda user, purchase: post_purchase(client, user, fake_stores, purchase)
