"""The dependencies that an entry point hands to `create_app`, and their accessors."""

from collections.abc import Callable
from concurrent.futures import Executor
from dataclasses import dataclass
from datetime import UTC, datetime
from email.message import EmailMessage
from typing import Literal, Protocol

from flask import current_app

from serata.config import Settings

SocketAsyncMode = Literal["gevent", "threading"]


class Mailer(Protocol):
    def send_message(self, message: EmailMessage) -> None: ...


@dataclass(frozen=True)
class Runtime:
    settings: Settings
    clock: Callable[[], datetime]
    mailer: Mailer
    # CPU-bound work runs on native threads, so that it does not stall a gevent worker.
    # Separate pools keep a burst of uploads from delaying sign-in.
    image_executor: Executor
    password_executor: Executor
    socket_async_mode: SocketAsyncMode = "threading"


def get_system_time() -> datetime:
    return datetime.now(UTC)


def get_runtime() -> Runtime:
    runtime: Runtime = current_app.extensions["runtime"]
    return runtime


def get_settings() -> Settings:
    return get_runtime().settings


def get_now() -> datetime:
    """Return the current time in UTC. No other code reads a clock, SQL included."""
    return get_runtime().clock()
