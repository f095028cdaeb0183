from serata.http import rate_limits
from serata.http.access import ANY_USER, MODERATOR
from serata.http.router import Router
from serata.queries.tickets import (
    fetch_own_ticket,
    fetch_own_tickets,
    fetch_queued_ticket,
    fetch_queued_tickets,
)
from serata.schemas.pagination import PageQuery
from serata.schemas.tickets import (
    QueuedTicket,
    QueuedTicketPage,
    TicketAnswerBody,
    TicketBody,
    TicketClosureBody,
    TicketPage,
    TicketQueueQuery,
    TicketView,
)
from serata.services import tickets
from serata.services.sessions import CurrentUser

router = Router("tickets")


@router.get("/tickets", ANY_USER)
def list_tickets(user: CurrentUser, query: PageQuery) -> TicketPage:
    """List the caller's tickets, newest first."""
    return fetch_own_tickets(user.id, query)


@router.post("/tickets", ANY_USER)
@rate_limits.limit_tickets
def create_ticket(user: CurrentUser, json: TicketBody) -> TicketView:
    """Send a question to the moderators."""
    return fetch_own_ticket(user.id, tickets.create_ticket(user.id, json))


@router.get("/tickets/<id:ticket_id>", ANY_USER)
def get_ticket(user: CurrentUser, ticket_id: int) -> TicketView:
    """Return one of the caller's tickets, with its answer."""
    return fetch_own_ticket(user.id, ticket_id)


@router.get("/moderation/tickets", MODERATOR)
def list_queued_tickets(query: TicketQueueQuery) -> QueuedTicketPage:
    """List every member's tickets in one state."""
    return fetch_queued_tickets(query)


@router.get("/moderation/tickets/<id:ticket_id>", MODERATOR)
def get_queued_ticket(ticket_id: int) -> QueuedTicket:
    """Return a ticket with its author."""
    return fetch_queued_ticket(ticket_id)


@router.post("/moderation/tickets/<id:ticket_id>/answer", MODERATOR)
def answer_ticket(user: CurrentUser, ticket_id: int, json: TicketAnswerBody) -> None:
    """Answer an open ticket."""
    tickets.answer_ticket(user.id, ticket_id, json.answer)


@router.post("/moderation/tickets/<id:ticket_id>/close", MODERATOR)
def close_ticket(user: CurrentUser, ticket_id: int, json: TicketClosureBody) -> None:
    """Close a ticket."""
    tickets.close_ticket(user.id, ticket_id, json.reason)
