from datetime import datetime
from enum import StrEnum, auto

from sqlalchemy import JSON, BigInteger, Index
from sqlalchemy.orm import Mapped, mapped_column

from serata.models.base import Base, CreationTime, PrimaryKey, UserReference


class NotificationKind(StrEnum):
    """A comment names the keys that a kind has in `Notification.params`."""

    APPLICATION_APPROVED = auto()
    APPLICATION_REJECTED = auto()  # reason
    PROFILE_CHANGE_APPROVED = auto()
    PROFILE_CHANGE_REJECTED = auto()  # reason
    ACCOUNT_SUSPENDED = auto()  # reason
    ACCOUNT_REINSTATED = auto()  # reason
    PASSWORD_CHANGED = auto()
    TICKET_ANSWERED = auto()  # subject

    INVITATION_RECEIVED = auto()
    REQUEST_CONFIRMED = auto()
    REQUEST_PROMOTED = auto()
    REQUEST_DECLINED = auto()
    REQUEST_REOPENED = auto()
    REQUEST_EXPIRED = auto()
    REQUEST_RELEASED = auto()
    EXPERIENCE_RESCHEDULED = auto()
    EXPERIENCE_RELOCATED = auto()
    EXPERIENCE_CANCELLED = auto()
    EXCLUDED_FROM_EXPERIENCE = auto()  # reason
    SCHEDULE_CONFLICT = auto()
    WITHDRAWAL_REMINDER = auto()
    START_REMINDER = auto()
    DELIVERABLE_REMINDER = auto()
    DELIVERABLE_ACCEPTED = auto()
    DELIVERABLE_REJECTED = auto()
    DELIVERABLE_MISSED = auto()
    MARKED_NO_SHOW = auto()
    APPEAL_DECIDED = auto()  # outcome (upheld, corrected or removed), reason
    POST_HIDDEN = auto()
    POST_RESTORED = auto()
    POST_REMOVED = auto()  # reason

    REQUEST_RECEIVED = auto()
    REQUEST_WITHDRAWN = auto()
    ATTENDEE_NOTICE_RECEIVED = auto()  # notice (attending, running_late or cannot_attend)
    DELIVERABLE_SUBMITTED = auto()
    UNANSWERED_REQUESTS_REMINDER = auto()
    ATTENDANCE_REMINDER = auto()
    RATING_REMINDER = auto()
    EXPERIENCE_REMOVED = auto()  # reason
    STAFF_JOINED = auto()
    OWNERSHIP_RECEIVED = auto()


class Notification(Base):
    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "user_id", "id"),
        Index(None, "user_id", "read_at"),
        Index(None, "kind", "email_due_at"),
    )

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserReference]
    kind: Mapped[NotificationKind]
    # No foreign keys: each would take a shared lock on its row, outside the lock order.
    experience_id: Mapped[int | None] = mapped_column(BigInteger)
    request_id: Mapped[int | None] = mapped_column(BigInteger)
    ticket_id: Mapped[int | None] = mapped_column(BigInteger)
    # Never another member's personal data, which erasure would not find here.
    params: Mapped[dict[str, str] | None] = mapped_column(JSON(none_as_null=True))
    created_at: Mapped[CreationTime]
    read_at: Mapped[datetime | None]
    # NULL for a kind that is not emailed, and once the email is queued or skipped.
    email_due_at: Mapped[datetime | None]


class DigestKind(StrEnum):
    INVITATIONS = auto()
    REQUESTS = auto()
    MODERATION = auto()


class DigestSchedule(Base):
    """When a user may next be sent a digest."""

    __tablename__ = "digest_schedules"

    user_id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    kind: Mapped[DigestKind] = mapped_column(primary_key=True)
    next_allowed_at: Mapped[datetime]


class SentReminder(Base):
    """Keeps a reminder from being sent twice."""

    __tablename__ = "sent_reminders"

    kind: Mapped[NotificationKind] = mapped_column(primary_key=True)
    # The request for a creator's reminder, and the experience for a partner's.
    subject_id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    # The time to which the reminder refers. A new start time therefore gets a new reminder.
    reference_at: Mapped[datetime] = mapped_column(primary_key=True)
    sent_at: Mapped[datetime] = mapped_column(index=True)
