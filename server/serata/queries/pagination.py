"""Keyset pagination, whose cost does not grow with the depth of the page."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from types import GenericAlias
from typing import Any

from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, Row, Select, SQLColumnExpression, and_, bindparam, or_

from serata.database import execute_statement
from serata.errors import FieldViolation, ValidationFailedError
from serata.schemas.pagination import PageQuery

AnyRow = Row[*tuple[Any, ...]]


class PagedStatement:
    """A SELECT that is built once, at import, and read a page at a time.

    `sort_columns` must be selected by `statement`, never NULL, and unique together.
    """

    def __init__(
        self,
        statement: Select[*tuple[Any, ...]],
        *sort_columns: SQLColumnExpression[Any],
        descending: bool = False,
    ) -> None:
        self._sort_columns = list(statement.with_only_columns(*sort_columns).selected_columns)
        value_types = tuple(column.type.python_type for column in self._sort_columns)
        cursor_type: Any = GenericAlias(tuple, value_types)
        self._cursor_adapter: TypeAdapter[tuple[Any, ...]] = TypeAdapter(cursor_type)
        ordering = [column.desc() if descending else column for column in self._sort_columns]
        self._first_page = statement.order_by(*ordering).limit(bindparam("row_limit"))
        self._later_page = self._first_page.where(
            _build_cursor_predicate(self._sort_columns, descending=descending)
        )

    def fetch_page(
        self, query: PageQuery, **parameters: object
    ) -> tuple[Sequence[AnyRow], str | None]:
        """Return the page's rows and the next page's cursor. `parameters` fill bind parameters."""
        statement = self._first_page
        parameters["row_limit"] = query.limit + 1
        if query.cursor:
            statement = self._later_page
            for index, value in enumerate(self._decode_cursor(query.cursor)):
                parameters[f"cursor_{index}"] = value
        rows = execute_statement(statement, parameters).all()
        if len(rows) <= query.limit:
            return rows, None
        return rows[: query.limit], self._encode_cursor(rows[query.limit - 1])

    def _encode_cursor(self, row: AnyRow) -> str:
        values = tuple(row._mapping[column] for column in self._sort_columns)
        return urlsafe_b64encode(self._cursor_adapter.dump_json(values)).decode()

    def _decode_cursor(self, cursor: str) -> tuple[Any, ...]:
        try:
            return self._cursor_adapter.validate_json(urlsafe_b64decode(cursor))
        except ValueError as error:
            raise ValidationFailedError([FieldViolation("cursor", "invalid", {})]) from error


def _build_cursor_predicate(
    columns: Sequence[ColumnElement[Any]], *, descending: bool, index: int = 0
) -> ColumnElement[bool]:
    # MySQL scans the index from its start for `(a, b) > (x, y)`, but seeks for this form.
    column = columns[index]
    value = bindparam(f"cursor_{index}", type_=column.type)
    is_after = column < value if descending else column > value
    if index == len(columns) - 1:
        return is_after
    tie_break = _build_cursor_predicate(columns, descending=descending, index=index + 1)
    return or_(is_after, and_(column == value, tie_break))
