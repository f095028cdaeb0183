"""The database session, and the statements that every feature shares."""

from collections.abc import Mapping
from typing import Any, TypeVar

from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import URL, CursorResult, Executable, make_url

from serata.errors import NotFoundError
from serata.models.base import Base

ModelT = TypeVar("ModelT", bound=Base)

db = SQLAlchemy(
    metadata=Base.metadata,
    session_options={"expire_on_commit": False},
    engine_options={
        "isolation_level": "READ COMMITTED",
        "pool_size": 20,
        "max_overflow": 10,
        "pool_pre_ping": True,
        # The session ends each transaction itself; a second ROLLBACK only costs a round trip.
        "pool_reset_on_return": None,
        # Bound values hold personal data, and exceptions are logged.
        "hide_parameters": True,
    },
)


def build_engine_url(database_url: str) -> URL:
    """Return `database_url` with the PyMySQL driver and the utf8mb4 character set."""
    url = make_url(database_url).set(drivername="mysql+pymysql")
    return url.update_query_dict({"charset": "utf8mb4"})


def execute_statement(
    statement: Executable, parameters: Mapping[str, object] | None = None
) -> CursorResult[*tuple[Any, ...]]:
    """Run `statement` in the session's transaction, without the ORM's autoflush and loading."""
    return db.session.connection().execute(statement, parameters)


def get_record(model: type[ModelT], primary_key: object) -> ModelT:
    """Return the `model` row with `primary_key`. Raises `NotFoundError` if there is none."""
    record = db.session.get(model, primary_key)
    if record is None:
        raise NotFoundError(f"{model.__name__} {primary_key} does not exist")
    return record


def lock_record(model: type[ModelT], primary_key: object) -> ModelT:
    """Lock the `model` row until the commit, and return it with its current values.

    Callers follow the lock order in docs/architecture.md. Raises `NotFoundError` if there is no
    row with `primary_key`.
    """
    # Without populate_existing the session would keep values that it read before the lock.
    record = db.session.get(model, primary_key, with_for_update=True, populate_existing=True)
    if record is None:
        raise NotFoundError(f"{model.__name__} {primary_key} does not exist")
    return record
