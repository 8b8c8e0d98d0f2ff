"""Release entry point of the jobs: `celery --app degchi.celery_app worker` and `... beat`."""

from degchi.broker import prepare_broker
from degchi.config import Settings
from degchi.entitlements.stores.factory import create_store_clients
from degchi.worker import create_celery_app

settings = Settings()
app = create_celery_app(settings, create_store_clients(settings))
prepare_broker(app, settings)
