"""Reminders. Each is a query for due work that starts from an index on a state and a time."""

from collections.abc import Callable
from datetime import datetime, timedelta
from typing import Any

from sqlalchemy import (
    ColumnElement,
    Row,
    Select,
    SQLColumnExpression,
    delete,
    exists,
    func,
    insert,
    or_,
    select,
)

from serata.database import execute_statement
from serata.models.access_request import AccessRequest, AccessRequestState, AttendeeNotice
from serata.models.deliverable import (
    DELIVERY_PERIOD,
    STORED_DELIVERABLE_STATE,
    Deliverable,
    DeliverableState,
)
from serata.models.experience import OPEN_EXPERIENCE_STATES, Experience, ExperienceState
from serata.models.notification import NotificationKind as Kind
from serata.models.notification import SentReminder
from serata.runtime import get_now
from serata.services.notifications import (
    CLEANUP_BATCH_SIZE,
    RETENTION_PERIOD,
    notify_partner,
    notify_users,
)
from serata.services.request_rules import WITHDRAWAL_NOTICE

WITHDRAWAL_LEAD_TIME = timedelta(hours=6)
START_LEAD_TIME = timedelta(hours=2)
DELIVERABLE_LEAD_TIME = timedelta(hours=12)
ATTENDANCE_DELAY = timedelta(hours=12)
# For a request, and for a submitted deliverable.
ANSWER_DELAY = timedelta(hours=48)
PARTNER_REMINDER_INTERVAL = timedelta(days=1)
BATCH_SIZE = 50

AnyRow = Row[*tuple[Any, ...]]
AnySelect = Select[*tuple[Any, ...]]
Reminders = dict[Kind, Callable[[datetime], AnySelect]]
Time = SQLColumnExpression[Any]

_IS_CONFIRMED = AccessRequest.state == AccessRequestState.CONFIRMED
_IS_EXPECTED = AccessRequest.notice.is_distinct_from(AttendeeNotice.CANNOT_ATTEND)
_IS_OPEN = Experience.state.in_(OPEN_EXPERIENCE_STATES)
_REQUESTS: AnySelect = select().join_from(Experience, AccessRequest)


def send_creator_reminders() -> bool:
    return _send_reminders(_CREATOR_REMINDERS, _notify_creator)


def send_partner_reminders() -> bool:
    return _send_reminders(_PARTNER_REMINDERS, _notify_partner)


def delete_old_reminders() -> bool:
    statement = delete(SentReminder).where(SentReminder.sent_at <= get_now() - RETENTION_PERIOD)
    result = execute_statement(statement.with_dialect_options(mysql_limit=CLEANUP_BATCH_SIZE))
    return result.rowcount == CLEANUP_BATCH_SIZE


def _send_reminders(reminders: Reminders, notify: Callable[[Kind, AnyRow], None]) -> bool:
    """Notify one batch of each kind, and return whether more may remain."""
    has_more = False
    for kind, select_due in reminders.items():
        rows = execute_statement(select_due(get_now()).limit(BATCH_SIZE)).all()
        has_more = has_more or len(rows) == BATCH_SIZE
        for row in sorted(rows, key=lambda due: due.subject_id):
            if _claim_reminder(kind, row.subject_id, row.reference_at):
                notify(kind, row)
    return has_more


def _notify_creator(kind: Kind, row: AnyRow) -> None:
    notify_users([row.creator_id], kind, experience_id=row.experience_id, request_id=row.subject_id)


def _notify_partner(kind: Kind, row: AnyRow) -> None:
    notify_partner(row.partner_id, kind, experience_id=row.subject_id)


def _claim_reminder(kind: Kind, subject_id: int, reference_at: datetime) -> bool:
    """Record the reminder, and return `False` if another scheduler already has."""
    statement = insert(SentReminder).values(
        kind=kind, subject_id=subject_id, reference_at=reference_at, sent_at=get_now()
    )
    return execute_statement(statement.prefix_with("IGNORE")).rowcount == 1


def _select_for_creators(kind: Kind, reference_at: Time) -> AnySelect:
    """Select the requests that have had no reminder of `kind` for their `reference_at`."""
    is_sent = exists().where(
        SentReminder.kind == kind,
        SentReminder.subject_id == AccessRequest.id,
        SentReminder.reference_at == reference_at,
    )
    return _REQUESTS.add_columns(
        AccessRequest.id.label("subject_id"),
        reference_at.label("reference_at"),
        AccessRequest.creator_id,
        AccessRequest.experience_id,
    ).where(~is_sent)


def _select_for_partners(kind: Kind, waiting_since: Time, now: datetime) -> AnySelect:
    """Select the experiences with an item that no reminder covers, each at most once a day."""
    is_covered = exists().where(
        SentReminder.kind == kind,
        SentReminder.subject_id == Experience.id,
        or_(
            SentReminder.reference_at >= waiting_since,
            SentReminder.sent_at > now - PARTNER_REMINDER_INTERVAL,
        ),
    )
    return (
        _REQUESTS.add_columns(
            Experience.id.label("subject_id"),
            func.max(waiting_since).label("reference_at"),
            Experience.partner_id,
        )
        .where(~is_covered)
        .group_by(Experience.id)
    )


def _is_within(time: Time, start: datetime, duration: timedelta) -> ColumnElement[bool]:
    return (time > start) & (time <= start + duration)


def _select_withdrawal_reminders(now: datetime) -> AnySelect:
    return _select_for_creators(Kind.WITHDRAWAL_REMINDER, Experience.start_at).where(
        _IS_OPEN,
        _is_within(Experience.start_at, now + WITHDRAWAL_NOTICE, WITHDRAWAL_LEAD_TIME),
        _IS_CONFIRMED,
        # A creator who was confirmed moments ago has just seen the cutoff.
        AccessRequest.confirmed_at <= now - WITHDRAWAL_LEAD_TIME,
        # One who was confirmed before a change may withdraw until the start.
        or_(
            Experience.rescheduled_at.is_(None),
            Experience.rescheduled_at < AccessRequest.confirmed_at,
        ),
    )


def _select_start_reminders(now: datetime) -> AnySelect:
    return _select_for_creators(Kind.START_REMINDER, Experience.start_at).where(
        _IS_OPEN,
        _is_within(Experience.start_at, now, START_LEAD_TIME),
        _IS_CONFIRMED,
        _IS_EXPECTED,
        AccessRequest.check_in_at.is_(None),
    )


def _select_deliverable_reminders(now: datetime) -> AnySelect:
    return (
        _select_for_creators(Kind.DELIVERABLE_REMINDER, Experience.end_at)
        .outerjoin(Deliverable, Deliverable.request_id == AccessRequest.id)
        .where(
            Experience.deliverables_settled_at.is_(None),
            Experience.state.in_([ExperienceState.CLOSED, ExperienceState.COMPLETED]),
            _is_within(Experience.end_at, now - DELIVERY_PERIOD, DELIVERABLE_LEAD_TIME),
            or_(_IS_CONFIRMED & _IS_EXPECTED, AccessRequest.state == AccessRequestState.ATTENDED),
            STORED_DELIVERABLE_STATE == DeliverableState.DUE,
        )
    )


def _select_unanswered_request_reminders(now: datetime) -> AnySelect:
    kind = Kind.UNANSWERED_REQUESTS_REMINDER
    return _select_for_partners(kind, AccessRequest.created_at, now).where(
        _IS_OPEN,
        Experience.start_at > now,
        AccessRequest.state == AccessRequestState.REQUESTED,
        AccessRequest.created_at <= now - ANSWER_DELAY,
    )


def _select_attendance_reminders(now: datetime) -> AnySelect:
    return _select_for_partners(Kind.ATTENDANCE_REMINDER, Experience.end_at, now).where(
        Experience.state == ExperienceState.CLOSED,
        Experience.end_at <= now - ATTENDANCE_DELAY,
        _IS_CONFIRMED,
    )


def _select_rating_reminders(now: datetime) -> AnySelect:
    return (
        _select_for_partners(Kind.RATING_REMINDER, Deliverable.submitted_at, now)
        .join(Deliverable, Deliverable.request_id == AccessRequest.id)
        .where(
            Deliverable.state == DeliverableState.SUBMITTED,
            Deliverable.submitted_at <= now - ANSWER_DELAY,
            AccessRequest.state.in_([AccessRequestState.CONFIRMED, AccessRequestState.ATTENDED]),
        )
    )


_CREATOR_REMINDERS: Reminders = {
    Kind.WITHDRAWAL_REMINDER: _select_withdrawal_reminders,
    Kind.START_REMINDER: _select_start_reminders,
    Kind.DELIVERABLE_REMINDER: _select_deliverable_reminders,
}
_PARTNER_REMINDERS: Reminders = {
    Kind.UNANSWERED_REQUESTS_REMINDER: _select_unanswered_request_reminders,
    Kind.ATTENDANCE_REMINDER: _select_attendance_reminders,
    Kind.RATING_REMINDER: _select_rating_reminders,
}
