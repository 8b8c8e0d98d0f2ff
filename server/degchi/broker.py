"""Celery's broker: by default, two tables in the application's own database."""

from celery import Celery
from celery.beat import ScheduleEntry, Scheduler
from kombu import Producer, Queue
from sqlalchemy import NullPool, create_engine, func, select, text

from degchi.config import Settings
from degchi.database import parse_database_url
from degchi.jobs import JobContext

PREPARATION_LOCK_NAME = "degchi-broker-preparation"


def get_broker_url(settings: Settings) -> str:
    if settings.celery_broker_url:
        return settings.celery_broker_url.get_secret_value()
    database_url = parse_database_url(settings.database_url.get_secret_value())
    return f"sqla+{database_url.render_as_string(hide_password=False)}"


def prepare_broker(app: Celery, settings: Settings) -> None:
    """Create the broker's tables and queue under a lock; worker and beat otherwise race to."""
    database_url = parse_database_url(settings.database_url.get_secret_value())
    with create_engine(database_url, poolclass=NullPool).begin() as connection:
        connection.execute(select(func.pg_advisory_xact_lock(func.hashtext(PREPARATION_LOCK_NAME))))
        with app.connection_for_write() as broker:
            Queue(app.conf.task_default_queue, channel=broker.default_channel).declare()


class ReconnectingScheduler(Scheduler):
    """Publishes each task on a new connection, and keeps its schedule in memory.

    Beat's own cached producer stays disconnected after one failed publish to the SQL broker.
    """

    def apply_entry(self, entry: ScheduleEntry, producer: Producer | None = None) -> None:
        with self.app.connection_for_write() as connection:
            super().apply_entry(entry, Producer(connection))


async def delete_consumed_messages(context: JobContext) -> None:
    """The SQL broker only hides a consumed message."""
    if context.settings.celery_broker_url:
        return
    async with context.session_factory.begin() as session:
        await session.execute(text("DELETE FROM kombu_message WHERE NOT visible"))
