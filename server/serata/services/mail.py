"""The outbox: mail is stored in the transaction that causes it, and sent after the commit."""

import logging
from datetime import datetime, timedelta
from smtplib import SMTPRecipientsRefused

from sqlalchemy import insert, select

from serata.database import db, execute_statement
from serata.models.access_request import ATTENDEE_REQUEST_STATES, AccessRequest
from serata.models.experience import Experience, ExperienceState
from serata.models.outgoing_email import OutgoingEmail
from serata.models.user import Language
from serata.runtime import get_now, get_runtime
from serata.schemas.email import EmailContent
from serata.services.mail_rendering import render_message

logger = logging.getLogger(__name__)

DEFAULT_LIFETIME = timedelta(days=3)
FIRST_RETRY_DELAY = timedelta(seconds=5)
MAX_RETRY_DELAY = timedelta(minutes=10)
FIRST_PERMANENT_REPLY_CODE = 500

_INSERT_EMAIL = insert(OutgoingEmail)


def queue_email(
    recipient: str,
    language: Language,
    content: EmailContent,
    *,
    user_id: int | None,
    attendee_request_id: int | None = None,
    expires_at: datetime | None = None,
    is_bulk: bool = False,
) -> None:
    """Send `content` to the address `recipient` if the current transaction commits.

    The erasure of `user_id` deletes the message. It is dropped if still unsent at `expires_at`, or
    once the creator of `attendee_request_id` is no longer expected.
    """
    now = get_now()
    values = {
        "user_id": user_id,
        "attendee_request_id": attendee_request_id,
        "recipient": recipient,
        "language": language,
        "content": content.model_dump(exclude_defaults=True),
        "is_bulk": is_bulk,
        "next_attempt_at": now,
        "expires_at": expires_at or now + DEFAULT_LIFETIME,
    }
    execute_statement(_INSERT_EMAIL, values)


def send_queued_emails() -> bool:
    """Send the next due message, and return whether to go on to another.

    One message per transaction, so that a crash repeats at most one.
    """
    now = get_now()
    email = db.session.scalar(
        select(OutgoingEmail)
        .where(OutgoingEmail.next_attempt_at <= now)
        .order_by(OutgoingEmail.is_bulk, OutgoingEmail.next_attempt_at, OutgoingEmail.id)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    if email is None:
        return False
    if email.expires_at <= now or _is_attendance_cancelled(email):
        logger.info("email %d is obsolete after attempt_count=%d", email.id, email.attempt_count)
        db.session.delete(email)
        return True
    try:
        get_runtime().mailer.send_message(render_message(email))
    # Any failure postpones the message, or it would block those behind it.
    except Exception as error:
        # The error's text may contain the recipient's address.
        logger.warning("email %d was not sent: %s", email.id, type(error).__name__)
        if not _is_permanent_refusal(error):
            email.next_attempt_at = now + _compute_retry_delay(email.attempt_count)
            email.attempt_count += 1
            return False
    db.session.delete(email)
    return True


def _is_attendance_cancelled(email: OutgoingEmail) -> bool:
    if email.attendee_request_id is None:
        return False
    attendee = (
        select(AccessRequest.id)
        .join(Experience)
        .where(
            AccessRequest.id == email.attendee_request_id,
            AccessRequest.state.in_(ATTENDEE_REQUEST_STATES),
            Experience.state != ExperienceState.CANCELLED,
        )
    )
    return db.session.scalar(attendee) is None


def _is_permanent_refusal(error: Exception) -> bool:
    return isinstance(error, SMTPRecipientsRefused) and all(
        code >= FIRST_PERMANENT_REPLY_CODE for code, _text in error.recipients.values()
    )


def _compute_retry_delay(attempt_count: int) -> timedelta:
    seconds = FIRST_RETRY_DELAY.seconds * 2**attempt_count
    return timedelta(seconds=min(seconds, MAX_RETRY_DELAY.seconds))
