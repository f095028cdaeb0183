from datetime import datetime
from enum import StrEnum, auto

from sqlalchemy import String, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from serata.models.base import Base, CreationTime, IdempotencyKeyColumn, PrimaryKey, UserReference

MAX_SUBJECT_LENGTH = 120
MAX_MESSAGE_LENGTH = 2000


class TicketState(StrEnum):
    OPEN = auto()
    ANSWERED = auto()
    CLOSED = auto()


class Ticket(Base):
    __tablename__ = "tickets"
    __table_args__ = (UniqueConstraint("user_id", "idempotency_key"),)

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserReference]
    idempotency_key: Mapped[IdempotencyKeyColumn]
    state: Mapped[TicketState] = mapped_column(default=TicketState.OPEN, index=True)
    subject: Mapped[str] = mapped_column(String(MAX_SUBJECT_LENGTH))
    body: Mapped[str] = mapped_column(String(MAX_MESSAGE_LENGTH))
    # NULL while the state is `open`.
    answer: Mapped[str | None] = mapped_column(String(MAX_MESSAGE_LENGTH))
    answered_at: Mapped[datetime | None]
    created_at: Mapped[CreationTime]
