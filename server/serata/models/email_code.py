from datetime import datetime
from enum import StrEnum, auto

from sqlalchemy import String
from sqlalchemy.orm import Mapped, mapped_column

from serata.models.base import Base, UserReference


class EmailCodePurpose(StrEnum):
    EMAIL_CONFIRMATION = auto()
    PASSWORD_RESET = auto()


class EmailCode(Base):
    """The latest code emailed to a user for one purpose. Writes hold the lock on the user."""

    __tablename__ = "email_codes"

    user_id: Mapped[UserReference] = mapped_column(primary_key=True)
    purpose: Mapped[EmailCodePurpose] = mapped_column(primary_key=True)
    # NULL once the code has been used or revoked.
    code_hash: Mapped[str | None] = mapped_column(String(64))
    sent_at: Mapped[datetime]
    # These two outlive the code, so that a new code grants no further guesses.
    wrong_guess_count: Mapped[int]
    first_wrong_guess_at: Mapped[datetime | None]
