import pytest
from sqlalchemy import func, select

from degchi.auth.models import DeviceSession, OneTimeCode
from degchi.auth.tasks import delete_expired_auth_rows
from degchi.jobs import run_job
from degchi.rate_limits import RateLimitCounter


@pytest.mark.parametrize(
    ("elapsed_time", "expected_models"),
    [
        ({"minutes": 0}, [OneTimeCode, RateLimitCounter, DeviceSession]),
        ({"minutes": 10}, [RateLimitCounter, DeviceSession]),
        ({"hours": 1}, [DeviceSession]),
        ({"days": 180}, []),
    ],
)
def test_only_expired_rows_are_deleted(
    settings, database, free_user, request_code, advance_time, elapsed_time, expected_models
):
    request_code(free_user.email)
    advance_time(**elapsed_time)

    run_job(delete_expired_auth_rows, settings, {})

    remaining_models = [
        model
        for model in (OneTimeCode, RateLimitCounter, DeviceSession)
        if database.scalar(select(func.count()).select_from(model))
    ]
    assert remaining_models == expected_models
