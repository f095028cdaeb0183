from datetime import datetime
from enum import StrEnum, auto

from sqlalchemy import BigInteger, ForeignKey, Index, String
from sqlalchemy.orm import Mapped, mapped_column

from serata.models.base import Base, CreationTime


class AppealState(StrEnum):
    OPEN = auto()
    UPHELD = auto()
    CORRECTED = auto()
    REMOVED = auto()


class Appeal(Base):
    """A creator's one appeal against the rating of a request."""

    __tablename__ = "appeals"
    __table_args__ = (Index(None, "state", "created_at"),)

    request_id: Mapped[int] = mapped_column(
        BigInteger, ForeignKey("access_requests.id"), primary_key=True
    )
    state: Mapped[AppealState] = mapped_column(default=AppealState.OPEN)
    # Only the creator and moderators read this.
    message: Mapped[str] = mapped_column(String(1000))
    created_at: Mapped[CreationTime]
    decision_reason: Mapped[str | None] = mapped_column(String(500))
    decided_at: Mapped[datetime | None]
