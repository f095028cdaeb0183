from enum import StrEnum, auto

from sqlalchemy import Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from serata.models.base import Base, CreationTime, ExperienceReference, PrimaryKey, UserReference


class InvitationState(StrEnum):
    SENT = auto()
    ACCEPTED = auto()
    DISMISSED = auto()
    EXPIRED = auto()


class Invitation(Base):
    __tablename__ = "invitations"
    __table_args__ = (
        UniqueConstraint("experience_id", "creator_id"),
        Index(None, "creator_id", "state"),
        Index(None, "state", "experience_id"),
    )

    id: Mapped[PrimaryKey]
    experience_id: Mapped[ExperienceReference]
    creator_id: Mapped[UserReference]
    state: Mapped[InvitationState] = mapped_column(default=InvitationState.SENT)
    sent_at: Mapped[CreationTime]
