"""Events that tell signed-in apps what to refetch, collected until the transaction commits."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass, field
from enum import StrEnum, auto

from flask import current_app
from sqlalchemy import Row, bindparam, event, select
from sqlalchemy.orm import Session, SessionTransaction

from serata.database import db, execute_statement
from serata.models.partner import MemberRole, PartnerMember
from serata.socket_managers import DISCONNECT_EVENT

CHANGE_EVENT = "change"
MODERATORS_ROOM = "moderators"
_PENDING_EVENTS_KEY = "pending_events"

_PARTNER_MEMBERS = select(PartnerMember.user_id, PartnerMember.role).where(
    PartnerMember.partner_id == bindparam("partner_id")
)


class Topic(StrEnum):
    ACCOUNT = auto()
    INVITATIONS = auto()
    # Anything about an experience or its requests: states, waitlist, check-ins and deliverables.
    EXPERIENCES = auto()
    TICKETS = auto()
    MODERATION = auto()
    ACTIVITY = auto()


@dataclass
class _PendingEvents:
    topics_by_room: dict[str, set[Topic]] = field(default_factory=dict)
    disconnected_user_ids: set[int] = field(default_factory=set)


def publish_change(user_ids: Iterable[int], topic: Topic) -> None:
    """Tell `user_ids` after the commit that `topic` changed. A notification implies this."""
    _publish_to_rooms(map(get_user_room, user_ids), topic)


def publish_partner_change(partner_id: int, topic: Topic) -> None:
    publish_change((member.user_id for member in list_partner_members(partner_id)), topic)


def publish_moderation_change() -> None:
    _publish_to_rooms([MODERATORS_ROOM], Topic.MODERATION)


def disconnect_user(user_id: int) -> None:
    """Close every socket of `user_id` after the commit. A valid session reconnects."""
    _get_pending_events().disconnected_user_ids.add(user_id)


def list_partner_members(partner_id: int) -> Sequence[Row[int, MemberRole]]:
    return execute_statement(_PARTNER_MEMBERS, {"partner_id": partner_id}).all()


def fetch_owner_id(partner_id: int) -> int | None:
    members = list_partner_members(partner_id)
    return next((member.user_id for member in members if member.role is MemberRole.OWNER), None)


def get_user_room(user_id: int) -> str:
    return f"user:{user_id}"


def _publish_to_rooms(rooms: Iterable[str], topic: Topic) -> None:
    topics_by_room = _get_pending_events().topics_by_room
    for room in rooms:
        topics_by_room.setdefault(room, set()).add(topic)


def _get_pending_events() -> _PendingEvents:
    pending: _PendingEvents = db.session.info.setdefault(_PENDING_EVENTS_KEY, _PendingEvents())
    return pending


@event.listens_for(db.session, "after_commit")
def _emit_pending_events(session: Session) -> None:
    # This hook also runs when a savepoint is released.
    if session.in_nested_transaction() or _PENDING_EVENTS_KEY not in session.info:
        return
    pending: _PendingEvents = session.info.pop(_PENDING_EVENTS_KEY)
    # Users with the same topics share one message, so a matching batch publishes once.
    rooms_by_topics = defaultdict(list)
    for room, topics in pending.topics_by_room.items():
        rooms_by_topics[frozenset(topics)].append(room)
    socketio = current_app.extensions["socketio"]
    for shared_topics, rooms in rooms_by_topics.items():
        socketio.emit(CHANGE_EVENT, {"topics": sorted(shared_topics)}, to=rooms)
    for user_id in pending.disconnected_user_ids:
        socketio.emit(DISCONNECT_EVENT, to=get_user_room(user_id))


@event.listens_for(db.session, "after_transaction_end")
def _discard_pending_events(session: Session, transaction: SessionTransaction) -> None:
    if transaction.parent is None:
        session.info.pop(_PENDING_EVENTS_KEY, None)
