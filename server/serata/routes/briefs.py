from serata.http.access import CREATOR
from serata.http.router import Router
from serata.queries import briefs
from serata.queries.attendee_views import build_attendee_receipt
from serata.schemas.attendees import AttendeeReceipt
from serata.schemas.briefs import AttendeeBrief, BriefCalendar, CalendarQuery, NoticeBody
from serata.services import check_in
from serata.services.attendee_store import lock_attendee
from serata.services.sessions import CurrentUser

router = Router("briefs")


@router.get("/calendar", CREATOR)
def get_calendar(user: CurrentUser, query: CalendarQuery) -> BriefCalendar:
    """List the caller's confirmed experiences, each with its whole brief."""
    return briefs.fetch_calendar(user.id, query.month)


@router.get("/requests/<id:request_id>/brief", CREATOR)
def get_brief(user: CurrentUser, request_id: int) -> AttendeeBrief:
    """Return the brief of a confirmed request."""
    return briefs.fetch_brief(user.id, request_id)


@router.post("/requests/<id:request_id>/check-in", CREATOR)
def record_check_in(user: CurrentUser, request_id: int) -> AttendeeReceipt:
    """Record the arrival by the server's clock."""
    attendee = lock_attendee(request_id, creator_id=user.id)
    check_in.record_check_in(attendee)
    return build_attendee_receipt(attendee)


@router.put("/requests/<id:request_id>/notice", CREATOR)
def send_notice(user: CurrentUser, request_id: int, json: NoticeBody) -> AttendeeReceipt:
    """Send the partner one of three fixed notices."""
    attendee = lock_attendee(request_id, creator_id=user.id)
    check_in.send_notice(attendee, json.notice)
    return build_attendee_receipt(attendee)
