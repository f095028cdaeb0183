"""Loading, locking and saving an `Attendee`."""

from dataclasses import asdict, fields
from datetime import datetime
from typing import Any

from sqlalchemy import Row, Select, SQLColumnExpression, bindparam, select, update
from sqlalchemy.dialects.mysql import insert

from serata.database import execute_statement
from serata.errors import NotFoundError
from serata.models.access_request import (
    ATTENDEE_REQUEST_STATES,
    AccessRequest,
    AccessRequestState,
    Attendance,
)
from serata.models.appeal import Appeal
from serata.models.deliverable import Deliverable
from serata.models.experience import Experience, ExperienceState
from serata.runtime import get_now
from serata.services.attendee import Attendee, DeliverableValues

# In the order of the fields of `Attendee` and `DeliverableValues`.
_ATTENDEE_COLUMNS = (
    AccessRequest.id.label("request_id"),
    AccessRequest.creator_id,
    AccessRequest.check_in_at,
    AccessRequest.attendance,
    AccessRequest.attendance_marked_at,
    AccessRequest.notice,
    Appeal.state.label("appeal_state"),
    AccessRequest.experience_id,
    Experience.partner_id,
    Experience.state.label("experience_state"),
    Experience.city_slug,
    Experience.start_at,
    Experience.end_at,
    Experience.arrival_window_min,
    Experience.stories_required,
    Experience.review_required,
)
_DELIVERABLE_COLUMNS = [Deliverable.__table__.c[field.name] for field in fields(DeliverableValues)]
_DELIVERABLE_INDEX = len(_ATTENDEE_COLUMNS)
_COLUMN_COUNT = _DELIVERABLE_INDEX + len(_DELIVERABLE_COLUMNS)


IS_ATTENDEE_REQUEST = AccessRequest.state.in_(ATTENDEE_REQUEST_STATES)


def select_attendee_columns(*extra_columns: SQLColumnExpression[Any]) -> Select[*tuple[Any, ...]]:
    """Return the columns that `build_attendee` reads and `extra_columns`, without joins."""
    return select(*_ATTENDEE_COLUMNS, *_DELIVERABLE_COLUMNS, *extra_columns)


def select_attendees(*extra_columns: SQLColumnExpression[Any]) -> Select[*tuple[Any, ...]]:
    """Return a statement for the attendees of experiences that are not cancelled."""
    return (
        select_attendee_columns(*extra_columns)
        .join_from(AccessRequest, Experience)
        .outerjoin(Deliverable, Deliverable.request_id == AccessRequest.id)
        .outerjoin(Appeal, Appeal.request_id == AccessRequest.id)
        .where(IS_ATTENDEE_REQUEST, Experience.state != ExperienceState.CANCELLED)
    )


# FOR UPDATE does not reach into the subquery, so only the experience is locked.
_LOCK_EXPERIENCE = (
    select(Experience.id)
    .where(
        Experience.id
        == select(AccessRequest.experience_id)
        .where(AccessRequest.id == bindparam("request_id"))
        .scalar_subquery()
    )
    .with_for_update()
)
_ATTENDEE = select_attendees().where(AccessRequest.id == bindparam("request_id"))
_EXPERIENCE_ATTENDEES = select_attendees().where(Experience.id == bindparam("experience_id"))
_UPDATE_REQUEST = update(AccessRequest).where(AccessRequest.id == bindparam("request_id"))
_INSERT_DELIVERABLE = insert(Deliverable)
_UPSERT_DELIVERABLE = _INSERT_DELIVERABLE.on_duplicate_key_update(
    {column.name: _INSERT_DELIVERABLE.inserted[column.name] for column in _DELIVERABLE_COLUMNS}
)
_REQUEST_STATES = {
    None: AccessRequestState.CONFIRMED,
    Attendance.ON_TIME: AccessRequestState.ATTENDED,
    Attendance.LATE: AccessRequestState.ATTENDED,
    Attendance.NO_SHOW: AccessRequestState.NO_SHOW,
}


def build_stored_attendee(row: Row[*tuple[Any, ...]], now: datetime) -> Attendee:
    """Return the attendee in a row of `select_attendees`, without applying its deadlines."""
    deliverable_values = row[_DELIVERABLE_INDEX:_COLUMN_COUNT]
    deliverable = DeliverableValues(*deliverable_values) if row.state else DeliverableValues()
    values: tuple[Any, ...] = (*row[:_DELIVERABLE_INDEX], deliverable, now)
    return Attendee(*values)


def build_attendee(row: Row[*tuple[Any, ...]], now: datetime) -> Attendee:
    attendee = build_stored_attendee(row, now)
    attendee.apply_deadlines()
    return attendee


def fetch_stored_attendees(experience_id: int) -> list[Attendee]:
    now = get_now()
    rows = execute_statement(_EXPERIENCE_ATTENDEES, {"experience_id": experience_id})
    return [build_stored_attendee(row, now) for row in rows]


def lock_attendee(
    request_id: int, *, creator_id: int | None = None, partner_id: int | None = None
) -> Attendee:
    """Lock the experience of `request_id`, and return the attendee as read under that lock.

    Raises `NotFoundError` unless the request is confirmed and belongs to whichever of
    `creator_id` and `partner_id` is given.
    """
    execute_statement(_LOCK_EXPERIENCE, {"request_id": request_id})
    row = execute_statement(_ATTENDEE, {"request_id": request_id}).first()
    if row and creator_id in (None, row.creator_id) and partner_id in (None, row.partner_id):
        return build_attendee(row, get_now())
    raise NotFoundError(f"the caller has no confirmed request with request_id={request_id}")


def save_request(attendee: Attendee) -> None:
    """Store the request's columns. Requires the lock on the experience."""
    values = {
        "request_id": attendee.request_id,
        "state": _REQUEST_STATES[attendee.attendance],
        "check_in_at": attendee.check_in_at,
        "attendance": attendee.attendance,
        "attendance_marked_at": attendee.attendance_marked_at,
        "notice": attendee.notice,
    }
    execute_statement(_UPDATE_REQUEST, values)


def save_attendance(attendee: Attendee, attendance: Attendance | None) -> None:
    attendee.attendance = attendance
    attendee.attendance_marked_at = attendee.now if attendance else None
    save_request(attendee)


def save_deliverable(attendee: Attendee, deliverable: DeliverableValues) -> None:
    """Store `deliverable` as that of `attendee`. Requires the lock on the experience."""
    attendee.deliverable = deliverable
    execute_statement(
        _UPSERT_DELIVERABLE, {"request_id": attendee.request_id, **asdict(deliverable)}
    )
