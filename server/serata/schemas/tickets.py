from datetime import datetime
from typing import Annotated

from pydantic import Field

from serata.models.ticket import MAX_MESSAGE_LENGTH, MAX_SUBJECT_LENGTH, TicketState
from serata.models.user import Language
from serata.schemas.base import RequestModel, ResponseModel
from serata.schemas.fields import (
    MULTI_LINE,
    SINGLE_LINE,
    IdempotencyKey,
    ModeratorReason,
    RecordId,
)
from serata.schemas.members import MemberSummary
from serata.schemas.pagination import Page, PageQuery

TicketMessage = Annotated[str, Field(min_length=1, max_length=MAX_MESSAGE_LENGTH), MULTI_LINE]


class TicketBody(RequestModel):
    idempotency_key: IdempotencyKey
    subject: Annotated[str, Field(min_length=1, max_length=MAX_SUBJECT_LENGTH), SINGLE_LINE]
    body: TicketMessage


class TicketAnswerBody(RequestModel):
    answer: TicketMessage


class TicketClosureBody(RequestModel):
    # Required for an unanswered ticket, whose author receives it as the answer.
    reason: ModeratorReason | None = None


class TicketQueueQuery(PageQuery):
    state: TicketState = TicketState.OPEN


class TicketView(ResponseModel):
    id: RecordId
    state: TicketState
    subject: str
    body: str
    answer: str | None
    answered_at: datetime | None
    created_at: datetime


class TicketPage(Page):
    items: list[TicketView]


class QueuedTicket(TicketView):
    author: MemberSummary
    author_language: Language


class QueuedTicketPage(Page):
    items: list[QueuedTicket]
