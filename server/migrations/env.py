"""Alembic's environment, which `flask db` runs inside an application context."""

from typing import Literal

from alembic import context
from alembic.autogenerate.api import AutogenContext

from serata.database import db
from serata.models.base import UtcDateTime


def render_item(kind: str, item: object, autogen_context: AutogenContext) -> str | Literal[False]:
    """Render `UtcDateTime` as its MySQL type, so that a migration imports no application code."""
    if kind == "type" and isinstance(item, UtcDateTime):
        autogen_context.imports.add("from sqlalchemy.dialects import mysql")
        return "mysql.DATETIME(fsp=6)"
    return False


with db.engine.connect() as connection:
    context.configure(connection=connection, target_metadata=db.metadata, render_item=render_item)
    with context.begin_transaction():
        context.run_migrations()
