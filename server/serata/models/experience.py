from datetime import date, datetime
from enum import StrEnum, auto
from zoneinfo import ZoneInfo

from sqlalchemy import (
    JSON,
    BigInteger,
    CheckConstraint,
    ForeignKey,
    Index,
    SmallInteger,
    String,
    UniqueConstraint,
)
from sqlalchemy.orm import Mapped, mapped_column

from serata.models.base import (
    Base,
    CityReference,
    CreationTime,
    IdempotencyKeyColumn,
    PrimaryKey,
    UploadReference,
)


class ExperienceType(StrEnum):
    DINING = auto()
    SPA = auto()
    NIGHTLIFE = auto()
    FASHION = auto()
    WELLNESS = auto()
    EVENTS = auto()


class ExperienceState(StrEnum):
    DRAFT = auto()
    PUBLISHED = auto()
    FULL = auto()
    CLOSED = auto()
    COMPLETED = auto()
    CANCELLED = auto()


OPEN_EXPERIENCE_STATES = (ExperienceState.PUBLISHED, ExperienceState.FULL)
# The columns that the editor writes.
CONTENT_COLUMN_NAMES = (
    "title",
    "type",
    "description",
    "city_slug",
    "address_text",
    "cover_name",
    "start_at",
    "end_at",
    "local_start_date",
    "local_start_minute",
    "capacity",
    "included",
    "rules",
    "companion_allowed",
    "stories_required",
    "review_required",
    "hashtags",
    "arrival_window_min",
)


class Experience(Base):
    """A partner's offer. Every column has a value in a draft too, but its text may be empty."""

    __tablename__ = "experiences"
    __table_args__ = (
        UniqueConstraint("partner_id", "idempotency_key"),
        CheckConstraint("confirmed_count BETWEEN 0 AND capacity", name="confirmed_count"),
        CheckConstraint("end_at > start_at", name="end_after_start"),
        Index(None, "city_slug", "start_at"),
        Index(None, "partner_id", "start_at"),
        Index(None, "state", "start_at"),
        # In the feed's order, with every column that the match rule reads.
        Index(
            "ix_experiences_feed",
            "start_at",
            "id",
            "state",
            "city_slug",
            "type",
            "local_start_date",
            "local_start_minute",
        ),
        Index(None, "deliverables_settled_at", "state", "end_at"),
    )

    id: Mapped[PrimaryKey]
    partner_id: Mapped[int] = mapped_column(BigInteger, ForeignKey("partners.id"))
    idempotency_key: Mapped[IdempotencyKeyColumn]
    state: Mapped[ExperienceState] = mapped_column(default=ExperienceState.DRAFT)
    title: Mapped[str] = mapped_column(String(80))
    type: Mapped[ExperienceType]
    description: Mapped[str] = mapped_column(String(2000))
    city_slug: Mapped[CityReference]
    # NULL stands for the partner's address or cover.
    address_text: Mapped[str | None] = mapped_column(String(200))
    cover_name: Mapped[UploadReference | None]

    start_at: Mapped[datetime]
    end_at: Mapped[datetime]
    # start_at in the city's time zone, which SQL cannot compute. `set_schedule` writes them.
    local_start_date: Mapped[date]
    local_start_minute: Mapped[int] = mapped_column(SmallInteger)

    capacity: Mapped[int] = mapped_column(SmallInteger)
    confirmed_count: Mapped[int] = mapped_column(SmallInteger, default=0)
    waitlist_count: Mapped[int] = mapped_column(default=0)

    included: Mapped[str] = mapped_column(String(500))
    rules: Mapped[str] = mapped_column(String(1000))
    companion_allowed: Mapped[bool]
    stories_required: Mapped[int] = mapped_column(SmallInteger)
    review_required: Mapped[bool]
    # Without the city's disclosure hashtag, which is put first when the brief is read.
    hashtags: Mapped[list[str]] = mapped_column(JSON)
    arrival_window_min: Mapped[int] = mapped_column(SmallInteger)

    created_at: Mapped[CreationTime]
    published_at: Mapped[datetime | None]
    # The last change of time or address after publication.
    rescheduled_at: Mapped[datetime | None]
    # Set on publication and by edits that change who matches; cleared by the matching job.
    matching_due_at: Mapped[datetime | None] = mapped_column(index=True)
    # Set by the job that submits or rejects the deliverables that are still due at dueAt.
    deliverables_settled_at: Mapped[datetime | None]

    @property
    def remaining_capacity(self) -> int:
        return self.capacity - self.confirmed_count

    def is_open(self, now: datetime) -> bool:
        """Return whether requests can be made and answered at `now`."""
        return self.state in OPEN_EXPERIENCE_STATES and now < self.start_at

    def get_content(self) -> dict[str, object]:
        return {name: getattr(self, name) for name in CONTENT_COLUMN_NAMES}

    def copy_content(self, source: "Experience") -> None:
        for name, value in source.get_content().items():
            setattr(self, name, value)

    def set_schedule(self, start_at: datetime, end_at: datetime, time_zone: ZoneInfo) -> None:
        local_start = start_at.astimezone(time_zone)
        self.start_at = start_at
        self.end_at = end_at
        self.local_start_date = local_start.date()
        self.local_start_minute = local_start.hour * 60 + local_start.minute

    def update_open_state(self) -> None:
        """Set `state` to `full` or `published` after `capacity` or `confirmed_count` changed."""
        if self.state in OPEN_EXPERIENCE_STATES:
            is_full = self.remaining_capacity == 0
            self.state = ExperienceState.FULL if is_full else ExperienceState.PUBLISHED


def get_current_state(state: ExperienceState, start_at: datetime, now: datetime) -> ExperienceState:
    """Return the stored `state`, or `closed` if the closing job has yet to store that."""
    if state in OPEN_EXPERIENCE_STATES and now >= start_at:
        return ExperienceState.CLOSED
    return state
