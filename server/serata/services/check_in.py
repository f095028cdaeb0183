"""What a confirmed creator does up to their arrival: notices and the check-in."""

from sqlalchemy import bindparam, update

from serata.database import execute_statement
from serata.errors import ApiError
from serata.models.access_request import AccessRequest, AccessRequestState, AttendeeNotice
from serata.models.notification import NotificationKind
from serata.services.attendee import Attendee
from serata.services.attendee_events import notify_attendee_partner, publish_attendee_change
from serata.services.attendee_store import IS_ATTENDEE_REQUEST, save_request

_RESET_ARRIVALS = (
    update(AccessRequest)
    .where(AccessRequest.experience_id == bindparam("reset_experience_id"), IS_ATTENDEE_REQUEST)
    .values(
        state=AccessRequestState.CONFIRMED,
        notice=None,
        check_in_at=None,
        attendance=None,
        attendance_marked_at=None,
    )
)


class CheckInNotOpenError(ApiError):
    code = "check_in_not_open"


class CheckInClosedError(ApiError):
    code = "check_in_closed"


class NoticeClosedError(ApiError):
    """The creator has checked in or been marked, or the experience has ended."""

    code = "notice_closed"


def record_check_in(attendee: Attendee) -> None:
    """Store the first arrival time. Requires the lock on the experience.

    Raises `CheckInNotOpenError` or `CheckInClosedError` outside the check-in window.
    """
    if attendee.has_arrived:
        return
    if attendee.now < attendee.check_in_opens_at:
        raise CheckInNotOpenError(f"check-in opens at {attendee.check_in_opens_at.isoformat()}")
    if not attendee.can_check_in:
        raise CheckInClosedError(f"check-in closed at end_at={attendee.end_at.isoformat()}")
    attendee.check_in_at = attendee.now
    save_request(attendee)
    publish_attendee_change(attendee)


def send_notice(attendee: Attendee, notice: AttendeeNotice) -> None:
    """Replace the attendee's notice and tell the partner. Requires the lock on the experience."""
    if attendee.notice is notice:
        return
    if not attendee.can_send_notice:
        raise NoticeClosedError(f"request {attendee.request_id} takes no more notices")
    attendee.notice = notice
    save_request(attendee)
    notify_attendee_partner(attendee, NotificationKind.ATTENDEE_NOTICE_RECEIVED, {"notice": notice})


def reset_arrivals(experience_id: int) -> None:
    """Clear the notices, check-ins and attendance that were recorded for a previous `start_at`.

    Requires the lock on the experience.
    """
    execute_statement(_RESET_ARRIVALS, {"reset_experience_id": experience_id})
