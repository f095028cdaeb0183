from datetime import datetime

from sqlalchemy import JSON, BigInteger, Index, String
from sqlalchemy.orm import Mapped, mapped_column

from serata.models.base import Base, CreationTime, PrimaryKey
from serata.models.user import Language


class OutgoingEmail(Base):
    """A message in the outbox. The row is deleted once it is sent, refused or expired."""

    __tablename__ = "outgoing_emails"
    __table_args__ = (Index(None, "is_bulk", "next_attempt_at"),)

    id: Mapped[PrimaryKey]
    # For erasure. No foreign key, which would take a shared lock outside the lock order.
    user_id: Mapped[int | None] = mapped_column(BigInteger, index=True)
    # The message is dropped if this request is withdrawn, released or cancelled meanwhile.
    attendee_request_id: Mapped[int | None] = mapped_column(BigInteger)
    recipient: Mapped[str] = mapped_column(String(254))
    language: Mapped[Language]
    # A serialized `EmailContent`.
    content: Mapped[dict[str, object]] = mapped_column(JSON)
    # Bulk mail is sent last, so that a morning's digests do not delay a code.
    is_bulk: Mapped[bool]
    attempt_count: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[CreationTime]
    next_attempt_at: Mapped[datetime]
    expires_at: Mapped[datetime]
