import json

from degchi.main import create_app
from dev.database import SERVER_DIRECTORY
from dev.settings import load_dev_settings

OPENAPI_PATH = SERVER_DIRECTORY / "openapi.json"


def render_openapi() -> str:
    """Return the release API's OpenAPI document. It needs no server and no database."""
    app = create_app(load_dev_settings(), store_clients={})
    return json.dumps(app.openapi(), indent=2) + "\n"
