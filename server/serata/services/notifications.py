"""Writing notifications, inside the transaction that causes them."""

from collections.abc import Collection

from sqlalchemy import insert, select

from serata.database import db, execute_statement
from serata.models.notification import Notification, NotificationKind
from serata.models.partner import MemberRole, PartnerMember
from serata.runtime import get_now
from serata.services.live_updates import Topic, publish_change


def notify_users(
    user_ids: Collection[int],
    kind: NotificationKind,
    *,
    experience_id: int | None = None,
    request_id: int | None = None,
    ticket_id: int | None = None,
    params: dict[str, str] | None = None,
) -> None:
    """Write one notification for each of `user_ids`, in one statement."""
    if not user_ids:
        return
    values = {
        "kind": kind,
        "experience_id": experience_id,
        "request_id": request_id,
        "ticket_id": ticket_id,
        "params": params,
        "created_at": get_now(),
    }
    rows = [{"user_id": user_id, **values} for user_id in user_ids]
    db.session.connection().execute(insert(Notification), rows)
    publish_change(user_ids, Topic.ACTIVITY)


def notify_partner(
    partner_id: int,
    kind: NotificationKind,
    *,
    experience_id: int | None = None,
    request_id: int | None = None,
    params: dict[str, str] | None = None,
) -> None:
    """Notify the owner and the managers of `partner_id`."""
    statement = select(PartnerMember.user_id).where(
        PartnerMember.partner_id == partner_id, PartnerMember.role != MemberRole.DOOR_STAFF
    )
    user_ids = execute_statement(statement).scalars().all()
    notify_users(user_ids, kind, experience_id=experience_id, request_id=request_id, params=params)
