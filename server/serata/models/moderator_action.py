from enum import StrEnum, auto

from sqlalchemy import BigInteger, String
from sqlalchemy.orm import Mapped, mapped_column

from serata.models.base import Base, CreationTime, PrimaryKey, UserReference


class ModeratorActionKind(StrEnum):
    APPROVE_APPLICATION = auto()
    REJECT_APPLICATION = auto()
    APPROVE_PROFILE_CHANGE = auto()
    REJECT_PROFILE_CHANGE = auto()
    SUSPEND_USER = auto()
    REINSTATE_USER = auto()
    RESTORE_POST = auto()
    REMOVE_POST = auto()
    RESTORE_EXPERIENCE = auto()
    REMOVE_EXPERIENCE = auto()
    ANSWER_TICKET = auto()
    CLOSE_TICKET = auto()
    INVITE_CREATOR = auto()
    EXCLUDE_CREATOR = auto()
    RUN_MATCHING = auto()
    UPHOLD_RATING = auto()
    CORRECT_RATING = auto()
    REMOVE_RATING = auto()


class ModeratorAction(Base):
    """An entry in the log of moderators' actions."""

    __tablename__ = "moderator_actions"

    id: Mapped[PrimaryKey]
    moderator_id: Mapped[UserReference]
    kind: Mapped[ModeratorActionKind]
    affected_user_id: Mapped[UserReference | None]
    experience_id: Mapped[int | None] = mapped_column(BigInteger)
    reason: Mapped[str | None] = mapped_column(String(500))
    created_at: Mapped[CreationTime]
