"""Builds the app with development settings."""

from concurrent.futures import ThreadPoolExecutor
from pathlib import Path

from flask import Flask
from pydantic import SecretStr
from sqlalchemy import URL

from dev.server.fakes import FakeClock
from serata.app import create_app
from serata.config import Settings
from serata.runtime import Mailer, Runtime

DATA_DIRECTORY = Path(__file__).parent.parent / ".data"


def create_dev_app(
    database_url: URL, *, clock: FakeClock, mailer: Mailer, upload_directory: Path, public_url: str
) -> Flask:
    settings = Settings(
        database_url=SecretStr(database_url.render_as_string(hide_password=False)),
        secret_key=SecretStr("a secret for development and tests only"),
        upload_directory=upload_directory,
        public_url=public_url,
        redis_url=None,
        operator_name="Serata Demo SRL",
        operator_email="hello@example.com",
        mail_sender="Serata <hello@example.com>",
        smtp_host="localhost",
    )
    return create_app(
        Runtime(
            settings=settings,
            clock=clock.get_time,
            mailer=mailer,
            image_executor=ThreadPoolExecutor(2),
            password_executor=ThreadPoolExecutor(2),
        )
    )
