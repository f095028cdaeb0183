"""Running a request again after MySQL has rolled it back to resolve a deadlock."""

import logging
from collections.abc import Callable
from functools import wraps

from flask import Response, g, request
from pymysql.constants import ER
from sqlalchemy.exc import OperationalError

from serata.database import db

logger = logging.getLogger(__name__)


def retry_on_deadlock(handle_request: Callable[..., Response]) -> Callable[..., Response]:
    """Make `handle_request` run once more after a deadlock.

    No other error is retried: after a lost connection, the transaction may have committed.
    """

    @wraps(handle_request)
    def handle_with_retry(**arguments: object) -> Response:
        try:
            return handle_request(**arguments)
        except OperationalError as error:
            if error.orig is None or error.orig.args[0] != ER.LOCK_DEADLOCK:
                raise
        logger.warning("retrying endpoint=%s after a deadlock", request.endpoint)
        db.session.rollback()
        g.is_retry = True
        return handle_request(**arguments)

    return handle_with_retry


def is_retry() -> bool:
    return "is_retry" in g
