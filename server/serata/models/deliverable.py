from datetime import datetime, timedelta
from enum import StrEnum, auto

from sqlalchemy import (
    BigInteger,
    CheckConstraint,
    ForeignKey,
    Index,
    SmallInteger,
    String,
    UniqueConstraint,
    func,
)
from sqlalchemy.orm import Mapped, mapped_column

from serata.models.base import Base, IdempotencyKeyColumn, PrimaryKey, UploadReference

# dueAt is `Experience.end_at` plus this. It is never stored, so it follows a changed end.
DELIVERY_PERIOD = timedelta(hours=48)
MAX_STORY_COUNT = 4


class DeliverableState(StrEnum):
    DUE = auto()
    SUBMITTED = auto()
    ACCEPTED = auto()
    REJECTED = auto()


class RejectReason(StrEnum):
    MISSING_STORY = auto()
    MISSING_HASHTAG = auto()
    MISSING_DISCLOSURE = auto()
    UNREADABLE_PROOF = auto()
    WRONG_VENUE = auto()
    MISSING_REVIEW = auto()


class Deliverable(Base):
    """An attendee's Stories and review. An attendee without a row has an empty, `due` one."""

    __tablename__ = "deliverables"
    __table_args__ = (
        CheckConstraint(f"story_count BETWEEN 0 AND {MAX_STORY_COUNT}", name="story_count"),
        CheckConstraint("content_rating BETWEEN 1 AND 5", name="content_rating"),
        Index(None, "state", "submitted_at"),
    )

    request_id: Mapped[int] = mapped_column(
        BigInteger, ForeignKey("access_requests.id"), primary_key=True
    )
    state: Mapped[DeliverableState] = mapped_column(default=DeliverableState.DUE)
    story_count: Mapped[int] = mapped_column(SmallInteger, default=0)
    review_url: Mapped[str | None] = mapped_column(String(2000))
    submitted_at: Mapped[datetime | None]
    has_late_resubmission: Mapped[bool] = mapped_column(default=False)
    decided_at: Mapped[datetime | None]
    # NULL in an accepted deliverable that the partner left unreviewed.
    content_rating: Mapped[int | None] = mapped_column(SmallInteger)
    # NULL in a rejected deliverable that was incomplete at dueAt.
    reject_reason: Mapped[RejectReason | None]
    reject_note: Mapped[str | None] = mapped_column(String(500))


class Story(Base):
    """One Story of a deliverable: a screenshot or a link."""

    __tablename__ = "stories"
    __table_args__ = (
        UniqueConstraint("request_id", "content_key"),
        CheckConstraint("(upload_name IS NULL) != (url IS NULL)", name="upload_or_url"),
    )

    id: Mapped[PrimaryKey]
    request_id: Mapped[int] = mapped_column(BigInteger, ForeignKey("deliverables.request_id"))
    upload_name: Mapped[UploadReference | None]
    url: Mapped[str | None] = mapped_column(String(2000))
    # The upload's name, or the link's `compute_story_key`.
    content_key: Mapped[str] = mapped_column(String(64))
    idempotency_key: Mapped[IdempotencyKeyColumn | None]


# For a statement that outer-joins `Deliverable` to `AccessRequest`.
STORED_DELIVERABLE_STATE = func.coalesce(Deliverable.state, DeliverableState.DUE)
