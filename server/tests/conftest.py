"""Fixtures of the tests that use MySQL. Each run builds its own database with the migrations."""

import os

import pytest

from dev.server import databases
from dev.server.fakes import FakeClock, FakeMailer
from tests.support.apps import open_test_app
from tests.support.client import ApiClient
from tests.support.factories import NOW

pytest.register_assert_rewrite("tests.support.invariants")


@pytest.fixture(scope="session")
def session_clock():
    return FakeClock()


@pytest.fixture(scope="session")
def session_mailer():
    return FakeMailer()


@pytest.fixture(scope="session")
def session_app(session_clock, session_mailer, tmp_path_factory):
    with open_test_app(
        databases.get_database_url(f"serata_{os.getpid()}_test"),
        clock=session_clock,
        mailer=session_mailer,
        upload_directory=tmp_path_factory.mktemp("uploads"),
    ) as app:
        yield app


@pytest.fixture
def app(session_app, session_clock, session_mailer):
    """The app on an empty database at `NOW`, with an application context for the factories."""
    session_clock.set_time(NOW)
    session_mailer.messages.clear()
    with session_app.app_context():
        yield session_app
    databases.delete_all_records(session_app)


@pytest.fixture
def clock(app, session_clock):
    return session_clock


@pytest.fixture
def mailer(app, session_mailer):
    return session_mailer


@pytest.fixture
def client(app):
    """A client without a token. `client.sign_in(user)` returns one that has a token."""
    return ApiClient(app)
