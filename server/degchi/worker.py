from datetime import timedelta

from celery import Celery

from degchi.auth.tasks import delete_expired_auth_rows
from degchi.broker import delete_consumed_messages, get_broker_url
from degchi.config import Settings
from degchi.entitlements.stores.base import StoreClients
from degchi.entitlements.tasks import recheck_entitlements
from degchi.exports.tasks import delete_expired_exports
from degchi.jobs import Job, run_job

JOB_INTERVALS: dict[Job, timedelta] = {
    recheck_entitlements: timedelta(minutes=1),
    delete_expired_auth_rows: timedelta(minutes=10),
    delete_expired_exports: timedelta(minutes=10),
    delete_consumed_messages: timedelta(hours=1),
}


def create_celery_app(settings: Settings, store_clients: StoreClients) -> Celery:
    """Build the Celery application, with one periodic task per job, named after its function."""
    app = Celery("degchi", broker=get_broker_url(settings), set_as_current=False)
    app.conf.update(
        broker_transport_options={} if settings.celery_broker_url else {"pool_pre_ping": True},
        broker_connection_max_retries=None,
        beat_scheduler="degchi.broker:ReconnectingScheduler",
        # Remote control needs fanout exchanges, which the SQL broker lacks.
        worker_enable_remote_control=False,
    )

    def register_job(job: Job, interval: timedelta) -> None:
        @app.task(name=job.__name__, shared=False)
        def run_task() -> None:
            run_job(job, settings, store_clients)

        # Expiry keeps runs from accumulating while no worker is up.
        seconds = interval.total_seconds()
        app.add_periodic_task(seconds, run_task.s(), expires=seconds)

    for job, interval in JOB_INTERVALS.items():
        register_job(job, interval)
    return app
