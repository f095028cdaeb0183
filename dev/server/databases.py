"""Creating and emptying the databases of development and tests."""

import os

from flask import Flask
from flask_migrate import upgrade
from sqlalchemy import URL, NullPool, create_engine, delete, select, text
from sqlalchemy.exc import OperationalError

from serata.database import build_engine_url, db
from serata.http.rate_limits import limiter
from serata.models.city import City
from serata.models.user import User

DEFAULT_DATABASE_URL = "mysql://root@127.0.0.1:3306/serata_dev"
LAUNCH_COUNTRY_CODE = "RO"


def get_database_url(database_name: str | None = None) -> URL:
    """Return DATABASE_URL, or the database `database_name` on the same MySQL server."""
    url = build_engine_url(os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL))
    return url.set(database=database_name)


def is_disposable(url: URL) -> bool:
    return (url.database or "").endswith(("_dev", "_test"))


def create_database(url: URL) -> None:
    _execute_on_server(url, "CREATE DATABASE IF NOT EXISTS {database}")


def drop_database(url: URL) -> None:
    if not is_disposable(url):
        raise SystemExit(f"database={url.database!r} must end in _dev or _test to be dropped")
    _execute_on_server(url, "DROP DATABASE IF EXISTS {database}")


def migrate_database(app: Flask, revision: str = "head") -> None:
    with app.app_context():
        upgrade(revision=revision)


def has_users(app: Flask) -> bool:
    with app.app_context():
        return db.session.scalar(select(User.id).limit(1)) is not None


def delete_all_records(app: Flask) -> None:
    """Return the database to the state in which the migrations leave it."""
    with app.app_context(), db.engine.begin() as connection:
        for table in reversed(db.metadata.sorted_tables):
            if table is not City.__table__:
                connection.execute(delete(table))
        connection.execute(delete(City).where(City.country_code != LAUNCH_COUNTRY_CODE))
    app.extensions.pop("city_cache", None)
    # The counters are keyed by user id, and would outlive their users.
    limiter.reset()


def _execute_on_server(url: URL, template: str) -> None:
    engine = create_engine(url.set(database=""), poolclass=NullPool)
    database = engine.dialect.identifier_preparer.quote_identifier(url.database or "")
    try:
        with engine.connect() as connection:
            connection.execute(text(template.format(database=database)))
    except OperationalError as error:
        raise SystemExit(
            f"Cannot use MySQL at {url.host}:{url.port or 3306} as {url.username!r} "
            f"({error.orig}). Start MySQL 8.4, or set "
            "DATABASE_URL=mysql://USER:PASSWORD@HOST:PORT/serata_dev."
        ) from None
