from serata.http.access import PARTNER_MANAGER, PARTNER_STAFF
from serata.http.router import Router
from serata.queries import attendees
from serata.queries.attendee_views import build_attendee_receipt
from serata.schemas.attendees import (
    AttendanceBody,
    AttendanceSheet,
    AttendeeList,
    AttendeeReceipt,
    DoorExperienceList,
)
from serata.services import attendance
from serata.services.attendee import Attendee
from serata.services.attendee_store import lock_attendee
from serata.services.experience_access import lock_partner_experience
from serata.services.sessions import CurrentUser

router = Router("attendance")


@router.get("/partner/door", PARTNER_STAFF)
def list_door_experiences(user: CurrentUser) -> DoorExperienceList:
    """List the day's experiences, whose attendee lists door staff may open."""
    return attendees.fetch_door_experiences(user.partner_id)


@router.get("/partner/experiences/<id:experience_id>/attendees", PARTNER_STAFF)
def list_attendees(user: CurrentUser, experience_id: int) -> AttendeeList:
    """Return the attendees, by name."""
    return attendees.fetch_attendee_list(user, experience_id)


@router.put("/requests/<id:request_id>/presence", PARTNER_STAFF)
def mark_present(user: CurrentUser, request_id: int) -> AttendeeReceipt:
    """Mark an attendee present, on time or late according to their arrival."""
    attendee = _lock_door_attendee(user, request_id)
    attendance.mark_present(attendee)
    return build_attendee_receipt(attendee)


@router.delete("/requests/<id:request_id>/presence", PARTNER_STAFF)
def undo_presence(user: CurrentUser, request_id: int) -> AttendeeReceipt:
    """Return a present attendee to unmarked."""
    attendee = _lock_door_attendee(user, request_id)
    attendance.undo_presence(attendee)
    return build_attendee_receipt(attendee)


@router.put("/requests/<id:request_id>/attendance", PARTNER_MANAGER)
def set_attendance(user: CurrentUser, request_id: int, json: AttendanceBody) -> AttendeeReceipt:
    """Set or correct an attendance."""
    attendee = lock_attendee(request_id, partner_id=user.partner_id)
    attendance.set_attendance(attendee, json.attendance)
    return build_attendee_receipt(attendee)


@router.get("/partner/experiences/<id:experience_id>/attendance", PARTNER_MANAGER)
def get_attendance_sheet(user: CurrentUser, experience_id: int) -> AttendanceSheet:
    """List each attendee with their attendance and submitted deliverable."""
    return attendees.fetch_attendance_sheet(user.partner_id, experience_id)


@router.post("/partner/experiences/<id:experience_id>/attendance", PARTNER_MANAGER)
def submit_attendance(user: CurrentUser, experience_id: int) -> None:
    """Complete the experience. Unmarked attendees get the attendance of their check-in."""
    attendance.submit_attendance(lock_partner_experience(user.partner_id, experience_id))


def _lock_door_attendee(user: CurrentUser, request_id: int) -> Attendee:
    attendee = lock_attendee(request_id, partner_id=user.partner_id)
    attendance.require_door_access(user, attendee.city_slug, attendee.start_at, attendee.end_at)
    return attendee
