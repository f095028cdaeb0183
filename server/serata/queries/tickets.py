from typing import Any

from sqlalchemy import bindparam, select

from serata.database import execute_statement
from serata.errors import NotFoundError
from serata.models.ticket import Ticket, TicketState
from serata.models.user import User
from serata.queries.members import MEMBER_SUMMARY, build_member_summary
from serata.queries.pagination import AnyRow, PagedStatement
from serata.schemas.pagination import PageQuery
from serata.schemas.tickets import (
    QueuedTicket,
    QueuedTicketPage,
    TicketPage,
    TicketQueueQuery,
    TicketView,
)

_TICKET_COLUMNS = (
    Ticket.id,
    Ticket.state,
    Ticket.subject,
    Ticket.body,
    Ticket.answer,
    Ticket.answered_at,
    Ticket.created_at,
)
_HAS_TICKET_ID = Ticket.id == bindparam("ticket_id")

_OWN_TICKETS = select(*_TICKET_COLUMNS).where(Ticket.user_id == bindparam("user_id"))
_OWN_TICKET = _OWN_TICKETS.where(_HAS_TICKET_ID)
_OWN_TICKET_PAGES = PagedStatement(_OWN_TICKETS, Ticket.id, descending=True)

_QUEUED_TICKETS = MEMBER_SUMMARY.add_columns(*_TICKET_COLUMNS, User.language).join(
    Ticket, Ticket.user_id == User.id
)
_QUEUED_TICKET = _QUEUED_TICKETS.where(_HAS_TICKET_ID)
# Open tickets are listed oldest first, and the others newest first.
_QUEUE_PAGES_BY_STATE = {
    state: PagedStatement(
        _QUEUED_TICKETS.where(Ticket.state == state),
        Ticket.id,
        descending=state is not TicketState.OPEN,
    )
    for state in TicketState
}


def fetch_own_tickets(user_id: int, query: PageQuery) -> TicketPage:
    rows, next_cursor = _OWN_TICKET_PAGES.fetch_page(query, user_id=user_id)
    items = [TicketView(**_build_ticket_fields(row)) for row in rows]
    return TicketPage(items=items, next_cursor=next_cursor)


def fetch_own_ticket(user_id: int, ticket_id: int) -> TicketView:
    row = execute_statement(_OWN_TICKET, {"user_id": user_id, "ticket_id": ticket_id}).first()
    if row is None:
        raise NotFoundError(f"user {user_id} has no ticket {ticket_id}")
    return TicketView(**_build_ticket_fields(row))


def fetch_queued_tickets(query: TicketQueueQuery) -> QueuedTicketPage:
    rows, next_cursor = _QUEUE_PAGES_BY_STATE[query.state].fetch_page(query)
    items = [_build_queued_ticket(row) for row in rows]
    return QueuedTicketPage(items=items, next_cursor=next_cursor)


def fetch_queued_ticket(ticket_id: int) -> QueuedTicket:
    row = execute_statement(_QUEUED_TICKET, {"ticket_id": ticket_id}).first()
    if row is None:
        raise NotFoundError(f"ticket {ticket_id} does not exist")
    return _build_queued_ticket(row)


def _build_ticket_fields(row: AnyRow) -> dict[str, Any]:
    return {name: getattr(row, name) for name in TicketView.model_fields}


def _build_queued_ticket(row: AnyRow) -> QueuedTicket:
    return QueuedTicket(
        **_build_ticket_fields(row), author=build_member_summary(row), author_language=row.language
    )
