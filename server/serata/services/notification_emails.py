"""Queues the email of each notification that is sent by itself."""

from datetime import datetime

from sqlalchemy import and_, bindparam

from serata.database import execute_statement
from serata.models.access_request import AccessRequest, AccessRequestState
from serata.models.deliverable import DELIVERY_PERIOD
from serata.models.effective_columns import ADDRESS_TEXT
from serata.models.notification import Notification
from serata.models.notification import NotificationKind as Kind
from serata.runtime import get_now
from serata.schemas.email import EmailContent
from serata.services.calendar_files import build_calendar_file
from serata.services.mail import queue_email
from serata.services.notification_email_texts import EMAIL_TEXTS
from serata.services.notification_policy import CATEGORY_BY_KIND, INDIVIDUAL_EMAIL_KINDS
from serata.services.pending_emails import (
    PENDING_EMAILS,
    PendingEmail,
    build_experience_card,
    format_local_time,
    set_email_due_at,
)
from serata.services.request_rules import WITHDRAWAL_NOTICE
from serata.services.unsubscribe import build_unsubscribe_url

BATCH_SIZE = 50

_CONFIRMATION_KINDS = (Kind.REQUEST_CONFIRMED, Kind.REQUEST_PROMOTED)
_CALENDAR_KINDS = (*_CONFIRMATION_KINDS, Kind.EXPERIENCE_RESCHEDULED, Kind.EXPERIENCE_RELOCATED)
_ADDRESS_KINDS = (*_CALENDAR_KINDS, Kind.WITHDRAWAL_REMINDER, Kind.START_REMINDER)
# These are dropped if the creator is no longer an attendee when they can be sent.
_ATTENDEE_KINDS = (
    *_CONFIRMATION_KINDS,
    Kind.WITHDRAWAL_REMINDER,
    Kind.START_REMINDER,
    Kind.DELIVERABLE_REMINDER,
)

_DUE_EMAILS = (
    PENDING_EMAILS.add_columns(
        ADDRESS_TEXT,
        AccessRequest.id.label("request_id"),
        AccessRequest.state.label("request_state"),
    )
    .outerjoin(
        AccessRequest,
        and_(
            AccessRequest.creator_id == Notification.user_id,
            AccessRequest.experience_id == Notification.experience_id,
        ),
    )
    .where(
        Notification.kind.in_(INDIVIDUAL_EMAIL_KINDS),
        Notification.email_due_at <= bindparam("now"),
    )
    .limit(BATCH_SIZE)
    .with_for_update(of=Notification, skip_locked=True)
)


def queue_notification_emails() -> bool:
    """Move one batch of due notifications to the outbox, and return whether more may remain."""
    batch = execute_statement(_DUE_EMAILS, {"now": get_now()}).all()
    if not batch:
        return False
    for pending in sorted(batch, key=lambda row: row.id):
        if pending.is_deliverable:
            queue_email(
                pending.email,
                pending.language,
                _build_content(pending),
                user_id=pending.user_id,
                attendee_request_id=pending.request_id if pending.kind in _ATTENDEE_KINDS else None,
                expires_at=_get_deadline(pending),
            )
    set_email_due_at([pending.id for pending in batch], None)
    return len(batch) == BATCH_SIZE


def _build_content(pending: PendingEmail) -> EmailContent:
    language, params = pending.language, pending.params or {}
    deadline = _get_deadline(pending)
    values = {
        "partner": pending.partner_name,
        "deadline": deadline and format_local_time(deadline, pending.city_slug, language),
    }
    heading, paragraph = EMAIL_TEXTS[pending.kind]
    content = EmailContent(
        subject=heading.format(language),
        paragraphs=[paragraph.format(language, **values)],
        quote=params.get("reason") or params.get("subject"),
    )
    if pending.experience_id:
        content.heading, content.subject = content.subject, f"{content.subject} · {pending.title}"
        # The street address is for confirmed creators.
        is_confirmed = pending.request_state is AccessRequestState.CONFIRMED
        address = [pending.address_text] if is_confirmed and pending.kind in _ADDRESS_KINDS else []
        content.cards = [build_experience_card(pending, *address)]
        if is_confirmed and pending.kind in _CALENDAR_KINDS:
            content.calendar_file = build_calendar_file(pending)
    if category := CATEGORY_BY_KIND.get(pending.kind):
        content.unsubscribe_url = build_unsubscribe_url(pending.user_id, category)
    return content


def _get_deadline(pending: PendingEmail) -> datetime | None:
    """Return the time about which a creator's reminder warns. It is of no use afterwards."""
    deadline: datetime | None = None
    match pending.kind:
        case Kind.WITHDRAWAL_REMINDER:
            deadline = pending.start_at - WITHDRAWAL_NOTICE
        case Kind.START_REMINDER:
            deadline = pending.start_at
        case Kind.DELIVERABLE_REMINDER:
            deadline = pending.end_at + DELIVERY_PERIOD
    return deadline
