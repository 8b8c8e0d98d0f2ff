import gc

import kombu.pools
import pytest
from celery.beat import Service
from pydantic import SecretStr
from sqlalchemy import func, make_url, select, text, update

from degchi.auth.models import DeviceSession
from degchi.broker import delete_consumed_messages, prepare_broker
from degchi.jobs import run_job
from degchi.worker import JOB_INTERVALS, create_celery_app
from tests.outages import stop_database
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


def test_beat_publishes_again_after_a_database_outage(celery_app, database_url):
    scheduler = Service(celery_app, scheduler_cls=celery_app.conf.beat_scheduler).get_scheduler()
    entry = scheduler.schedule["recheck_entitlements()"]
    scheduler.apply_entry(entry, scheduler.producer)
    with stop_database(database_url):
        scheduler.apply_entry(entry, scheduler.producer)
    celery_app.control.purge()

    scheduler.apply_entry(entry, scheduler.producer)

    assert celery_app.control.purge() == 1


def test_only_consumed_messages_are_deleted(celery_app, settings, database):
    celery_app.send_task("delete_expired_auth_rows")
    database.execute(text("UPDATE kombu_message SET visible = false"))
    database.commit()
    celery_app.send_task("delete_expired_auth_rows")

    run_job(delete_consumed_messages, settings, {})

    assert database.scalars(text("SELECT visible FROM kombu_message")).all() == [True]


def test_the_broker_keeps_the_password_and_options_of_the_database_url(settings):
    settings.database_url = SecretStr(
        "postgresql://degchi:p%40ss@db.example.com/degchi?sslmode=require"
    )

    broker = create_celery_app(settings, store_clients={}).connection_for_write()

    url = make_url(broker.hostname)
    assert (url.password, url.query) == ("p@ss", {"sslmode": "require"})
