"""Builds the app from the environment, with the system clock and SMTP."""

import logging
from collections.abc import Callable
from concurrent.futures import Executor

from flask import Flask
from pydantic import ValidationError

from serata.app import create_app
from serata.config import ProductionSettings
from serata.runtime import Runtime, SocketAsyncMode, get_system_time
from serata.smtp_mailer import SmtpMailer

# Bounds a worker's memory, as each decode can take over 100 MB.
MAX_CONCURRENT_DECODES = 1
MAX_CONCURRENT_PASSWORD_HASHES = 2


def create_production_app(
    create_executor: Callable[[int], Executor], socket_async_mode: SocketAsyncMode = "threading"
) -> Flask:
    settings = _load_settings()
    logging.basicConfig(format="%(message)s")
    logging.getLogger("serata").setLevel(logging.INFO)
    return create_app(
        Runtime(
            settings=settings,
            clock=get_system_time,
            mailer=SmtpMailer(settings),
            image_executor=create_executor(MAX_CONCURRENT_DECODES),
            password_executor=create_executor(MAX_CONCURRENT_PASSWORD_HASHES),
            socket_async_mode=socket_async_mode,
        )
    )


def _load_settings() -> ProductionSettings:
    try:
        return ProductionSettings()
    except ValidationError as error:
        # Pydantic's own message would print the values of the other settings, secrets included.
        problems = (f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors())
        raise SystemExit(f"Invalid environment. {'; '.join(problems)}") from None
