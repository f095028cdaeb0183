"""The database session, and the statements that every feature shares."""

from collections.abc import Mapping
from datetime import date, datetime
from functools import cache
from typing import Any, TypeVar

from flask_sqlalchemy import SQLAlchemy
from pymysql.constants import FIELD_TYPE
from pymysql.converters import conversions
from sqlalchemy import URL, CursorResult, Executable, Select, bindparam, inspect, make_url, select

from serata.errors import NotFoundError
from serata.models.base import Base

ModelT = TypeVar("ModelT", bound=Base)

# PyMySQL's own decoders parse each value with a regular expression, 20 times as slowly.
_TIME_DECODERS = {FIELD_TYPE.DATETIME: datetime.fromisoformat, FIELD_TYPE.DATE: date.fromisoformat}

db = SQLAlchemy(
    metadata=Base.metadata,
    session_options={"expire_on_commit": False},
    engine_options={
        "isolation_level": "READ COMMITTED",
        "connect_args": {"conv": {**conversions, **_TIME_DECODERS}},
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
    return _require_record(model, primary_key, lock=False)


def lock_record(model: type[ModelT], primary_key: object) -> ModelT:
    """Lock the `model` row until the commit, and return it with its current values.

    Callers follow the lock order in docs/architecture.md. Raises `NotFoundError` if there is no
    row with `primary_key`.
    """
    return _require_record(model, primary_key, lock=True)


def find_record(
    model: type[ModelT], unique_key: Mapping[str, object], *, lock: bool = False
) -> ModelT | None:
    """Return the `model` row with the column values `unique_key`. `lock` also reloads the row."""
    statement = _build_record_statement(model, tuple(unique_key), lock)
    record: ModelT | None = db.session.scalar(statement, dict(unique_key))
    return record


def _require_record(model: type[ModelT], primary_key: object, *, lock: bool) -> ModelT:
    [key_column] = inspect(model).primary_key
    record = find_record(model, {key_column.name: primary_key}, lock=lock)
    if record is None:
        raise NotFoundError(f"{model.__name__} {primary_key} does not exist")
    return record


@cache
def _build_record_statement(
    model: type[Base], column_names: tuple[str, ...], lock: bool
) -> Select[Any]:
    # Building a statement and its cache key costs about as much as running it.
    statement = select(model).filter_by(**{name: bindparam(name) for name in column_names})
    if not lock:
        return statement
    # Without populate_existing the session would keep values that it read before the lock.
    return statement.with_for_update().execution_options(populate_existing=True)
