import gc

import kombu.pools
import pytest
from sqlalchemy import func, select, text, update

from degchi.auth.models import DeviceSession
from degchi.broker import delete_consumed_messages, prepare_broker
from degchi.jobs import run_job
from degchi.worker import JOB_INTERVALS, create_celery_app
from tests.processes import run_python_process, wait_until


@pytest.fixture
def celery_app(settings):
    with create_celery_app(settings, store_clients={}) as app:
        prepare_broker(app, settings)
        yield app
    kombu.pools.reset()
    # kombu never closes its sessions; collect them while their database still exists.
    gc.collect()


def test_every_job_is_scheduled(celery_app):
    scheduled_tasks = {entry["task"] for entry in celery_app.conf.beat_schedule.values()}

    assert scheduled_tasks == {job.__name__ for job in JOB_INTERVALS}


@pytest.mark.usefixtures("free_user")
def test_a_real_worker_runs_a_queued_job(celery_app, settings, database):
    database.execute(update(DeviceSession).values(expires_at=text("'2020-01-01'")))
    database.commit()
    session_count = select(func.count()).select_from(DeviceSession)

    celery_app.send_task("delete_expired_auth_rows")
    arguments = ["-m", "celery", "--app", "degchi.celery_app", "worker", "--pool=solo"]
    with run_python_process(arguments, settings):
        wait_until(lambda: database.scalar(session_count) == 0)


def test_only_consumed_messages_are_deleted(celery_app, settings, database):
    celery_app.send_task("delete_expired_auth_rows")
    database.execute(text("UPDATE kombu_message SET visible = false"))
    database.commit()
    celery_app.send_task("delete_expired_auth_rows")

    run_job(delete_consumed_messages, settings, {})

    assert database.scalars(text("SELECT visible FROM kombu_message")).all() == [True]
