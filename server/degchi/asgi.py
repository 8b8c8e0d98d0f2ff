"""Release entry point of the API: `uvicorn degchi.asgi:app`."""

from degchi.config import Settings
from degchi.entitlements.stores.factory import create_store_clients
from degchi.main import create_app

settings = Settings()
app = create_app(settings, create_store_clients(settings))
