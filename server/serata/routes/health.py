from sqlalchemy import select

from serata.database import execute_statement
from serata.http.access import PUBLIC
from serata.http.router import Router

router = Router("health")


@router.get("/health", PUBLIC)
def check_health() -> None:
    """Answer while the process is running."""


@router.get("/ready", PUBLIC)
def check_readiness() -> None:
    """Answer 204 if the database is reachable, and 503 otherwise."""
    execute_statement(select(1))
