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


class DeclineCause(StrEnum):
    PARTNER = auto()
    # The partner revoked a confirmation.
    RELEASED = auto()
    # The experience started while the request was unanswered.
    EXPIRED = auto()
    # A moderator excluded the creator from the experience.
    EXCLUDED = auto()


REVERSIBLE_DECLINE_CAUSES = (DeclineCause.PARTNER, DeclineCause.RELEASED)


class AttendeeNotice(StrEnum):
    ATTENDING = auto()
    RUNNING_LATE = auto()
    CANNOT_ATTEND = auto()


UNANSWERED_REQUEST_STATES = (AccessRequestState.REQUESTED, AccessRequestState.WAITLISTED)
OPEN_REQUEST_STATES = (*UNANSWERED_REQUEST_STATES, AccessRequestState.CONFIRMED)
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
    # 1..n without gaps in each experience.
    waitlist_position: Mapped[int | None]
    decline_cause: Mapped[DeclineCause | None]
    # A creator who asks again after a withdrawal gets a new time.
    created_at: Mapped[CreationTime]
    # When the request first left `requested` by an answer, or expired with remaining capacity.
    answered_at: Mapped[datetime | None]
    confirmed_at: Mapped[datetime | None]
    check_in_at: Mapped[datetime | None]
    attendance: Mapped[Attendance | None]
    attendance_marked_at: Mapped[datetime | None]
    notice: Mapped[AttendeeNotice | None]
