"""Help tickets: one question, one answer."""

from sqlalchemy import select
from sqlalchemy.dialects.mysql import insert

from serata.database import db, execute_statement, lock_record
from serata.errors import FieldViolation, ValidationFailedError
from serata.models.moderator_action import ModeratorActionKind
from serata.models.notification import NotificationKind
from serata.models.ticket import Ticket, TicketState
from serata.runtime import get_now
from serata.schemas.tickets import TicketBody
from serata.services.live_updates import Topic, publish_change, publish_moderation_change
from serata.services.moderator_log import AlreadyHandledError, record_moderator_action
from serata.services.notifications import notify_users


def create_ticket(user_id: int, body: TicketBody) -> int:
    """Open a ticket and return its id, or the id of the one with the same `idempotency_key`."""
    unique_key = {"user_id": user_id, "idempotency_key": body.idempotency_key}
    execute_statement(
        insert(Ticket)
        .values(**unique_key, subject=body.subject, body=body.body)
        .on_duplicate_key_update(id=Ticket.id)
    )
    publish_moderation_change()
    return db.session.scalars(select(Ticket.id).filter_by(**unique_key)).one()


def answer_ticket(moderator_id: int, ticket_id: int, answer: str) -> None:
    """Answer an open ticket. Raises `AlreadyHandledError` if it has a different answer."""
    ticket = lock_record(Ticket, ticket_id)
    if ticket.answer == answer:
        return
    _send_answer(ticket, answer)
    record_moderator_action(
        moderator_id, ModeratorActionKind.ANSWER_TICKET, affected_user_id=ticket.user_id
    )


def close_ticket(moderator_id: int, ticket_id: int, reason: str | None) -> None:
    """Close an answered ticket, or an open one with `reason` as its answer.

    Raises `AlreadyHandledError` if the ticket is closed, or has an answer and `reason` is given.
    """
    ticket = lock_record(Ticket, ticket_id)
    if ticket.state is TicketState.CLOSED:
        raise AlreadyHandledError(f"ticket {ticket_id} has state={ticket.state}")
    if reason is not None:
        _send_answer(ticket, reason)
    if ticket.state is TicketState.OPEN:
        raise ValidationFailedError([FieldViolation("reason", "required", {})])
    ticket.state = TicketState.CLOSED
    publish_change([ticket.user_id], Topic.TICKETS)
    record_moderator_action(
        moderator_id,
        ModeratorActionKind.CLOSE_TICKET,
        affected_user_id=ticket.user_id,
        reason=reason,
    )


def _send_answer(ticket: Ticket, answer: str) -> None:
    if ticket.state is not TicketState.OPEN:
        raise AlreadyHandledError(f"ticket {ticket.id} has state={ticket.state}")
    ticket.state = TicketState.ANSWERED
    ticket.answer = answer
    ticket.answered_at = get_now()
    notify_users(
        [ticket.user_id],
        NotificationKind.TICKET_ANSWERED,
        ticket_id=ticket.id,
        params={"subject": ticket.subject},
    )
    publish_change([ticket.user_id], Topic.TICKETS)
