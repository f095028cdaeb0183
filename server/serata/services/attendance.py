"""The partner's record of who came, and the completion of an experience."""

from collections.abc import Sequence
from datetime import date, datetime

from sqlalchemy import select

from serata.database import db, execute_statement, lock_record
from serata.errors import ApiError, NotFoundError
from serata.models.access_request import Attendance
from serata.models.experience import OPEN_EXPERIENCE_STATES, Experience, ExperienceState
from serata.models.notification import NotificationKind
from serata.models.partner import MemberRole
from serata.models.user import User, UserStatus
from serata.runtime import get_now
from serata.services.attendee import ATTENDANCE_PERIOD, CHECK_IN_LEAD_TIME, Attendee
from serata.services.attendee_events import notify_attendee, publish_attendee_change
from serata.services.attendee_store import fetch_stored_attendees, save_attendance
from serata.services.cities import get_city
from serata.services.closing import expire_unanswered_requests
from serata.services.live_updates import Topic, publish_change, publish_partner_change
from serata.services.scoring import update_scores
from serata.services.sessions import CurrentUser

_COMPLETABLE_STATES = (*OPEN_EXPERIENCE_STATES, ExperienceState.CLOSED)


class AttendanceNotOpenError(ApiError):
    code = "attendance_not_open"


class AttendanceFinalError(ApiError):
    """The correction period has ended, or a moderator has decided an appeal."""

    code = "attendance_final"


class AttendanceIncompleteError(ApiError):
    code = "attendance_incomplete"


def is_experience_today(
    city_slug: str, start_at: datetime, end_at: datetime, now: datetime
) -> bool:
    """Return whether the experience starts on the local day of `now`, or check-in is open."""
    is_check_in_open = start_at - CHECK_IN_LEAD_TIME <= now <= end_at
    return is_check_in_open or get_local_date(city_slug, start_at) == get_local_date(city_slug, now)


def require_door_access(
    user: CurrentUser, city_slug: str, start_at: datetime, end_at: datetime
) -> None:
    """Raise `NotFoundError` if `user` is door staff and the experience is not today's."""
    is_door_staff = user.member_role is MemberRole.DOOR_STAFF
    if is_door_staff and not is_experience_today(city_slug, start_at, end_at, get_now()):
        raise NotFoundError("door staff have access only to the day's experiences")


def get_local_date(city_slug: str, time: datetime) -> date:
    return time.astimezone(get_city(city_slug).zone_info).date()


def can_change_presence(attendee: Attendee) -> bool:
    """Return whether the attendee list may mark `attendee` present, or undo that."""
    return attendee.can_mark_present and attendee.experience_state is not ExperienceState.COMPLETED


def mark_present(attendee: Attendee) -> None:
    """Derive `on_time` or `late` from the check-in. Requires the lock on the experience.

    Without a check-in, the arrival is now. After the end it is unknown, and counts as on time.
    """
    if attendee.is_present:
        return
    _require_presence_changeable(attendee)
    estimated_arrival = attendee.now if attendee.now <= attendee.end_at else attendee.start_at
    _change_attendance(
        attendee, attendee.classify_arrival(attendee.check_in_at or estimated_arrival)
    )


def undo_presence(attendee: Attendee) -> None:
    if attendee.is_present:
        _require_presence_changeable(attendee)
        _change_attendance(attendee, None)


def set_attendance(attendee: Attendee, attendance: Attendance) -> None:
    """Store the partner's explicit choice. Requires the lock on the experience."""
    if attendee.attendance is attendance:
        return
    if attendee.now < attendee.start_at:
        raise AttendanceNotOpenError(f"attendance opens at {attendee.start_at.isoformat()}")
    if not attendee.can_set_attendance:
        raise AttendanceFinalError(f"the attendance of request {attendee.request_id} is final")
    _change_attendance(attendee, attendance)


def submit_attendance(experience: Experience) -> None:
    """Complete `experience`. Requires its lock.

    Raises `AttendanceIncompleteError` while an attendee has neither attendance nor a check-in,
    unless they sent the notice `cannot_attend`.
    """
    if experience.state is ExperienceState.COMPLETED:
        return
    if experience.state not in _COMPLETABLE_STATES or get_now() < experience.start_at:
        raise AttendanceNotOpenError(f"experience {experience.id} has not started")
    attendees = fetch_stored_attendees(experience.id)
    is_overdue = get_now() >= experience.end_at + ATTENDANCE_PERIOD
    if not is_overdue and (unmarked_count := _count_unmarked_attendees(attendees)):
        raise AttendanceIncompleteError(
            f"unmarked_count={unmarked_count}", params={"count": unmarked_count}
        )
    _complete_experience(experience, attendees)


def complete_overdue_experiences() -> bool:
    """Complete one experience past `ATTENDANCE_PERIOD`, and return whether more may remain."""
    experience_id = db.session.scalar(
        select(Experience.id)
        .where(
            Experience.state.in_(_COMPLETABLE_STATES),
            # Implied by the next condition, but the index is on start_at.
            Experience.start_at <= get_now() - ATTENDANCE_PERIOD,
            Experience.end_at <= get_now() - ATTENDANCE_PERIOD,
        )
        .limit(1)
    )
    if experience_id is None:
        return False
    submit_attendance(lock_record(Experience, experience_id))
    return True


def _require_presence_changeable(attendee: Attendee) -> None:
    if attendee.now < attendee.check_in_opens_at:
        raise AttendanceNotOpenError(f"presence opens at {attendee.check_in_opens_at.isoformat()}")
    if not can_change_presence(attendee):
        raise AttendanceFinalError(f"the presence of request {attendee.request_id} is final")


def _change_attendance(attendee: Attendee, attendance: Attendance | None) -> None:
    involves_no_show = Attendance.NO_SHOW in (attendee.attendance, attendance)
    save_attendance(attendee, attendance)
    if involves_no_show or attendee.deliverable.is_decided:
        update_scores([attendee.creator_id])
    if attendance is Attendance.NO_SHOW:
        notify_attendee(attendee, NotificationKind.MARKED_NO_SHOW)
    publish_attendee_change(attendee)


def _count_unmarked_attendees(attendees: Sequence[Attendee]) -> int:
    creator_ids = [attendee.creator_id for attendee in attendees if attendee.needs_attendance]
    if not creator_ids:
        return 0
    # The partner's list omits deleted accounts, so they cannot be marked.
    statement = select(User.id).where(User.id.in_(creator_ids), User.status != UserStatus.DELETED)
    return len(execute_statement(statement).all())


def _complete_experience(experience: Experience, attendees: Sequence[Attendee]) -> None:
    derived_attendees = [
        attendee for attendee in attendees if attendee.attendance is None and attendee.check_in_at
    ]
    for attendee in derived_attendees:
        save_attendance(attendee, attendee.check_in_result)
    update_scores(
        [attendee.creator_id for attendee in derived_attendees if attendee.deliverable.is_decided]
    )
    if experience.state in OPEN_EXPERIENCE_STATES:
        expire_unanswered_requests(experience)
    experience.state = ExperienceState.COMPLETED
    publish_change([attendee.creator_id for attendee in attendees], Topic.EXPERIENCES)
    publish_partner_change(experience.partner_id, Topic.EXPERIENCES)
