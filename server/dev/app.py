"""Development entry points: the real API and jobs, with fake stores and the mail catcher."""

import os
from pathlib import Path

from celery import Celery
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from degchi.broker import prepare_broker
from degchi.config import Settings
from degchi.main import create_app
from degchi.worker import create_celery_app
from dev.fake_stores.stores import FakeStores
from dev.mail_catcher import MailCatcher
from dev.restore_router import router as restore_router
from dev.router import create_dev_router
from dev.settings import get_state_directory, load_dev_settings

MAIL_DIRECTORY_VARIABLE = "DEV_MAIL_DIRECTORY"
PREVIEW_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1|\[::1\])(:\d+)?"


def _create_fake_stores(settings: Settings) -> FakeStores:
    return FakeStores(settings, get_state_directory() / "purchases")


def create_dev_app() -> FastAPI:
    settings = load_dev_settings()
    stores = _create_fake_stores(settings)
    app = create_app(settings, stores.clients)
    mail_catcher = MailCatcher(Path(os.environ[MAIL_DIRECTORY_VARIABLE]))
    app.include_router(create_dev_router(stores, mail_catcher))
    app.include_router(restore_router)
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=PREVIEW_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After", "Content-Disposition"],
    )
    return app


def create_dev_celery_app() -> Celery:
    settings = load_dev_settings()
    app = create_celery_app(settings, _create_fake_stores(settings).clients)
    prepare_broker(app, settings)
    return app
