"""A user's copy of their data."""

from typing import Any

from pydantic.alias_generators import to_camel
from pydantic_core import to_jsonable_python
from sqlalchemy import BigInteger, Select, bindparam, select

from serata.database import execute_statement
from serata.models.notification import Notification
from serata.models.ticket import Ticket
from serata.queries.account import fetch_me
from serata.runtime import get_now
from serata.schemas.account import AccountExport
from serata.services.sessions import CurrentUser

_USER_ID = bindparam("user_id", type_=BigInteger)
_STATEMENTS: dict[str, Select[*tuple[Any, ...]]] = {
    "tickets": select(Ticket).where(Ticket.user_id == _USER_ID),
    "notifications": select(Notification).where(Notification.user_id == _USER_ID),
}


def fetch_account_export(user: CurrentUser) -> AccountExport:
    records = {
        category: [
            {to_camel(name): to_jsonable_python(value) for name, value in row.items()}
            for row in execute_statement(statement, {"user_id": user.id}).mappings()
        ]
        for category, statement in _STATEMENTS.items()
    }
    return AccountExport(exported_at=get_now(), account=fetch_me(user.id), records=records)
