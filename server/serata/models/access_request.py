from datetime import datetime
from enum import StrEnum, auto

from sqlalchemy import CheckConstraint, Index, UniqueConstraint
from sqlalchemy.orm import Mapped

from serata.models.base import Base, CreationTime, ExperienceReference, PrimaryKey, UserReference


class AccessRequestState(StrEnum):
    REQUESTED = auto()
    WAITLISTED = auto()
    CONFIRMED = auto()
    DECLINED = auto()
    WITHDRAWN = auto()
    ATTENDED = auto()
    NO_SHOW = auto()


class Attendance(StrEnum):
    ON_TIME = auto()
    LATE = auto()
    NO_SHOW = auto()


UNANSWERED_REQUEST_STATES = (AccessRequestState.REQUESTED, AccessRequestState.WAITLISTED)
# The states that `Experience.confirmed_count` counts.
ATTENDEE_REQUEST_STATES = (
    AccessRequestState.CONFIRMED,
    AccessRequestState.ATTENDED,
    AccessRequestState.NO_SHOW,
)


class AccessRequest(Base):
    __tablename__ = "access_requests"
    __table_args__ = (
        UniqueConstraint("creator_id", "experience_id"),
        CheckConstraint(
            "(state = 'waitlisted') = (waitlist_position IS NOT NULL)", name="waitlist_position"
        ),
        Index(None, "experience_id", "state", "waitlist_position"),
    )

    id: Mapped[PrimaryKey]
    experience_id: Mapped[ExperienceReference]
    creator_id: Mapped[UserReference]
    state: Mapped[AccessRequestState]
    waitlist_position: Mapped[int | None]
    created_at: Mapped[CreationTime]
    # The partner's first confirm or decline.
    answered_at: Mapped[datetime | None]
    confirmed_at: Mapped[datetime | None]
    check_in_at: Mapped[datetime | None]
    attendance: Mapped[Attendance | None]
