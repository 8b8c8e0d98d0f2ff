from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import update

from degchi.entitlements.dependencies import PlusUser
from degchi.entitlements.models import Entitlement, EntitlementStatus
from tests.responses import get_error


@pytest.fixture
def call_plus_route(app, client):
    @app.get("/plus-only")
    async def get_user_id(user: PlusUser) -> str:
        return str(user.id)

    return lambda user: client.get("/plus-only", headers=user.headers)


def update_entitlement(database, **values):
    database.execute(update(Entitlement).values(**values))
    database.commit()


def test_a_plus_user_is_admitted(call_plus_route, plus_user):
    assert call_plus_route(plus_user).json() == str(plus_user.id)


def test_a_free_user_is_refused(call_plus_route, free_user):
    assert get_error(call_plus_route(free_user)) == (403, "plus_required")


def test_a_pending_purchase_is_refused(call_plus_route, database, plus_user):
    update_entitlement(database, status=EntitlementStatus.PENDING)

    assert get_error(call_plus_route(plus_user)) == (403, "plus_required")


@pytest.mark.parametrize(("minutes_overdue", "expected_status"), [(1, 200), (16, 403)])
def test_plus_outlasts_valid_until_only_while_the_renewal_check_is_due(
    call_plus_route, database, plus_user, minutes_overdue, expected_status
):
    update_entitlement(database, valid_until=datetime.now(UTC) - timedelta(minutes=minutes_overdue))

    assert call_plus_route(plus_user).status_code == expected_status
