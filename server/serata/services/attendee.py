"""A confirmed request at one instant, with every rule that depends on the clock.

Reads and writes share these rules, so what a response allows is what a write accepts.
"""

import math
from collections.abc import Iterable
from dataclasses import dataclass, replace
from datetime import datetime, timedelta

from serata.models.access_request import Attendance, AttendeeNotice
from serata.models.appeal import AppealState
from serata.models.deliverable import DELIVERY_PERIOD, DeliverableState, RejectReason
from serata.models.experience import ExperienceState
from serata.services.score_formula import MISSED_CONTENT_RATING, Points, compute_points

CHECK_IN_LEAD_TIME = timedelta(minutes=60)
RESUBMISSION_PERIOD = timedelta(hours=24)
REVIEW_PERIOD = timedelta(days=7)
ATTENDANCE_PERIOD = timedelta(days=7)
APPEAL_PERIOD = timedelta(days=14)


@dataclass(frozen=True, slots=True)
class DeliverableValues:
    """The columns of a `Deliverable`. The defaults stand for a row that does not exist yet."""

    state: DeliverableState = DeliverableState.DUE
    story_count: int = 0
    review_url: str | None = None
    submitted_at: datetime | None = None
    has_late_resubmission: bool = False
    decided_at: datetime | None = None
    content_rating: int | None = None
    reject_reason: RejectReason | None = None
    reject_note: str | None = None

    @property
    def is_decided(self) -> bool:
        return self.state in (DeliverableState.ACCEPTED, DeliverableState.REJECTED)

    @property
    def is_missed(self) -> bool:
        return self.state is DeliverableState.REJECTED and self.reject_reason is None


@dataclass(slots=True)
class Attendee:
    request_id: int
    creator_id: int
    check_in_at: datetime | None
    attendance: Attendance | None
    attendance_marked_at: datetime | None
    notice: AttendeeNotice | None
    appeal_state: AppealState | None
    experience_id: int
    partner_id: int
    experience_state: ExperienceState
    city_slug: str
    start_at: datetime
    end_at: datetime
    arrival_window_min: int
    stories_required: int
    review_required: bool
    deliverable: DeliverableValues
    now: datetime

    @property
    def check_in_opens_at(self) -> datetime:
        return self.start_at - CHECK_IN_LEAD_TIME

    @property
    def arrival_ends_at(self) -> datetime:
        return self.start_at + timedelta(minutes=self.arrival_window_min)

    @property
    def due_at(self) -> datetime:
        return self.end_at + DELIVERY_PERIOD

    @property
    def is_present(self) -> bool:
        return self.attendance in (Attendance.ON_TIME, Attendance.LATE)

    @property
    def has_arrived(self) -> bool:
        return self.check_in_at is not None or self.is_present

    @property
    def is_absent(self) -> bool:
        """Whether the attendee is a no-show, or said that they cannot come and has not."""
        has_declined = self.notice is AttendeeNotice.CANNOT_ATTEND and not self.has_arrived
        return has_declined or self.attendance is Attendance.NO_SHOW

    @property
    def can_check_in(self) -> bool:
        return not self.has_arrived and self.check_in_opens_at <= self.now <= self.end_at

    @property
    def can_send_notice(self) -> bool:
        return self.check_in_at is None and self.attendance is None and self.now <= self.end_at

    @property
    def check_in_result(self) -> Attendance | None:
        return self.classify_arrival(self.check_in_at) if self.check_in_at else None

    @property
    def can_mark_present(self) -> bool:
        is_in_period = self.check_in_opens_at <= self.now < self.end_at + ATTENDANCE_PERIOD
        return is_in_period and self.appeal_state in (None, AppealState.OPEN)

    @property
    def can_set_attendance(self) -> bool:
        return self.can_mark_present and self.now >= self.start_at

    @property
    def needs_attendance(self) -> bool:
        """Whether the partner must choose an attendance before completing the experience."""
        return not (self.has_arrived or self.is_absent)

    @property
    def is_deliverable_open(self) -> bool:
        return self.check_in_at is not None or self.now >= self.start_at

    @property
    def is_deliverable_complete(self) -> bool:
        has_review = self.deliverable.review_url is not None or not self.review_required
        return has_review and self.deliverable.story_count >= self.stories_required

    @property
    def edit_deadline(self) -> datetime:
        """`due_at`, or 24 hours after a partner's rejection if that is later and still unused."""
        deliverable = self.deliverable
        if deliverable.reject_reason and deliverable.decided_at:
            extended_deadline = deliverable.decided_at + RESUBMISSION_PERIOD
            if not deliverable.has_late_resubmission:
                return max(self.due_at, extended_deadline)
        return self.due_at

    @property
    def can_edit_deliverable(self) -> bool:
        # An appeal freezes a rejected deliverable, because it is the moderator's evidence.
        is_editable = self.deliverable.state is DeliverableState.DUE or (
            self.deliverable.state is DeliverableState.REJECTED and self.appeal_state is None
        )
        return is_editable and self.is_deliverable_open and self.now < self.edit_deadline

    @property
    def can_review_deliverable(self) -> bool:
        return (
            self.deliverable.state is DeliverableState.SUBMITTED
            and self.attendance is not Attendance.NO_SHOW
            and self.now >= self.start_at
        )

    @property
    def points(self) -> Points:
        return compute_points(self.attendance, self.deliverable.content_rating)

    @property
    def is_rated(self) -> bool:
        return self.points.rated_count > 0

    @property
    def appeal_deadline(self) -> datetime | None:
        """14 days after the last change of the rating, or None while there is no rating."""
        if not self.is_rated or self.attendance_marked_at is None:
            return None
        rated_at = self.attendance_marked_at
        if self.is_present and self.deliverable.decided_at:
            rated_at = max(rated_at, self.deliverable.decided_at)
        return rated_at + APPEAL_PERIOD

    @property
    def can_appeal(self) -> bool:
        deadline = self.appeal_deadline
        return self.appeal_state is None and deadline is not None and self.now < deadline

    def classify_arrival(self, arrived_at: datetime) -> Attendance:
        return Attendance.ON_TIME if arrived_at <= self.arrival_ends_at else Attendance.LATE

    def apply_deadlines(self) -> None:
        """Advance `deliverable` past the deadlines before `now`, whether or not a job has run."""
        if self.deliverable.state is DeliverableState.DUE and self.now >= self.due_at:
            self.deliverable = self._settle_deliverable()
        submitted_at = self.deliverable.submitted_at
        if self.deliverable.state is DeliverableState.SUBMITTED and submitted_at:
            review_deadline = submitted_at + REVIEW_PERIOD
            if self.now >= review_deadline:
                self.deliverable = replace(
                    self.deliverable, state=DeliverableState.ACCEPTED, decided_at=review_deadline
                )

    def list_change_times(self) -> list[datetime]:
        """Return the instants at which a rule of this class gives another answer."""
        submitted_at = self.deliverable.submitted_at
        times = [
            self.check_in_opens_at,
            self.start_at,
            self.end_at,
            self.due_at,
            self.edit_deadline,
            self.end_at + ATTENDANCE_PERIOD,
            self.appeal_deadline,
            submitted_at and submitted_at + REVIEW_PERIOD,
        ]
        return [time for time in times if time]

    def _settle_deliverable(self) -> DeliverableValues:
        if self.is_deliverable_complete:
            return replace(
                self.deliverable, state=DeliverableState.SUBMITTED, submitted_at=self.due_at
            )
        return replace(
            self.deliverable,
            state=DeliverableState.REJECTED,
            content_rating=MISSED_CONTENT_RATING,
            decided_at=self.due_at,
        )


def compute_refresh_seconds(attendees: Iterable[Attendee]) -> int | None:
    """Return the whole seconds until just after the next change for any of `attendees`."""
    delays = (
        (time - attendee.now).total_seconds()
        for attendee in attendees
        for time in attendee.list_change_times()
    )
    return min((math.floor(delay) + 1 for delay in delays if delay >= 0), default=None)
