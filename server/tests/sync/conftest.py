import pytest

from tests.sync.ops import SyncClient


@pytest.fixture
def phone(client, plus_user):
    return SyncClient(client, plus_user)


@pytest.fixture
def other_users_phone(client, create_user):
    return SyncClient(client, create_user(has_plus=True))
