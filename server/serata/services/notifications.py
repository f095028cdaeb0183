"""Writing notifications, inside the transaction that causes them."""

from collections.abc import Collection
from datetime import timedelta

from sqlalchemy import JSON, bindparam, delete, insert, literal_column, select, text, update

from serata.database import execute_statement
from serata.models.notification import DigestSchedule, Notification, NotificationKind
from serata.models.outgoing_email import OutgoingEmail
from serata.models.partner import MemberRole
from serata.runtime import get_now
from serata.services.live_updates import Topic, list_partner_members, publish_change
from serata.services.notification_policy import EMAIL_DELAY_BY_KIND

RETENTION_PERIOD = timedelta(days=90)
CLEANUP_BATCH_SIZE = 1000

_SHARED_COLUMNS = Notification.__table__.c[
    "kind", "experience_id", "request_id", "ticket_id", "params", "created_at", "email_due_at"
]
_RECIPIENTS = text("JSON_TABLE(:user_ids, '$[*]' COLUMNS (id BIGINT PATH '$')) AS recipients")
# The shared values are sent once, whatever the number of users.
_INSERT_NOTIFICATIONS = insert(Notification).from_select(
    [Notification.user_id, *_SHARED_COLUMNS],
    select(
        literal_column("recipients.id"),
        *(bindparam(column.name, type_=column.type) for column in _SHARED_COLUMNS),
    ).select_from(_RECIPIENTS.bindparams(bindparam("user_ids", type_=JSON))),
)


def notify_users(
    user_ids: Collection[int],
    kind: NotificationKind,
    *,
    experience_id: int | None = None,
    request_id: int | None = None,
    ticket_id: int | None = None,
    params: dict[str, str] | None = None,
) -> None:
    """Write one notification for each of `user_ids`, in one statement.

    Toggles are applied when the alert or the email is built, so the write does not read them.
    """
    if not user_ids:
        return
    now = get_now()
    email_delay = EMAIL_DELAY_BY_KIND.get(kind)
    values = {
        "kind": kind,
        "experience_id": experience_id,
        "request_id": request_id,
        "ticket_id": ticket_id,
        "params": params,
        "created_at": now,
        "email_due_at": None if email_delay is None else now + email_delay,
    }
    execute_statement(_INSERT_NOTIFICATIONS, {"user_ids": list(user_ids), **values})
    publish_change(user_ids, Topic.ACTIVITY)
    publish_change(user_ids, _get_topic(kind, experience_id))


def notify_partner(
    partner_id: int,
    kind: NotificationKind,
    *,
    experience_id: int | None = None,
    request_id: int | None = None,
    params: dict[str, str] | None = None,
) -> None:
    """Notify the owner and the managers of `partner_id`, and publish the change to all members."""
    members = list_partner_members(partner_id)
    user_ids = [member.user_id for member in members if member.role != MemberRole.DOOR_STAFF]
    notify_users(user_ids, kind, experience_id=experience_id, request_id=request_id, params=params)
    publish_change((member.user_id for member in members), _get_topic(kind, experience_id))


def mark_notifications_read(user_id: int, last_id: int) -> None:
    """Mark those up to `last_id`, so that one which the user has yet to see stays unread."""
    execute_statement(
        update(Notification)
        .where(
            Notification.user_id == user_id,
            Notification.read_at.is_(None),
            Notification.id <= last_id,
        )
        .values(read_at=get_now())
    )


def erase_notification_data(user_id: int) -> None:
    for model in (DigestSchedule, Notification, OutgoingEmail):
        execute_statement(delete(model).where(model.user_id == user_id))


def delete_old_notifications() -> bool:
    """Delete one batch of notifications past `RETENTION_PERIOD`; return whether more may remain."""
    # Ids follow creation, so the start of the primary key replaces an index on created_at.
    oldest = select(Notification.id, Notification.created_at).order_by(Notification.id)
    rows = execute_statement(oldest.limit(CLEANUP_BATCH_SIZE))
    cutoff = get_now() - RETENTION_PERIOD
    expired_ids = [row.id for row in rows if row.created_at <= cutoff]
    execute_statement(delete(Notification).where(Notification.id.in_(expired_ids)))
    return len(expired_ids) == CLEANUP_BATCH_SIZE


def _get_topic(kind: NotificationKind, experience_id: int | None) -> Topic:
    if kind is NotificationKind.INVITATION_RECEIVED:
        return Topic.INVITATIONS
    if kind is NotificationKind.TICKET_ANSWERED:
        return Topic.TICKETS
    return Topic.EXPERIENCES if experience_id else Topic.ACCOUNT
