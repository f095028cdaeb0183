"""Events that tell signed-in apps what to refetch, collected until the transaction commits."""

from collections.abc import Iterable
from enum import StrEnum, auto

from sqlalchemy import select

from serata.database import db, execute_statement
from serata.models.partner import PartnerMember
from serata.models.user import User, UserRole


class Topic(StrEnum):
    ACCOUNT = auto()
    INVITATIONS = auto()
    # Anything about an experience or its requests: states, waitlist, arrivals, proof, ratings.
    EXPERIENCES = auto()
    TICKETS = auto()
    MODERATION = auto()
    ACTIVITY = auto()


def publish_change(user_ids: Iterable[int], topic: Topic) -> None:
    """Tell `user_ids` after the commit that `topic` changed. A notification implies this."""
    changes: set[tuple[int, Topic]] = db.session.info.setdefault("changes", set())
    changes.update((user_id, topic) for user_id in user_ids)


def publish_partner_change(partner_id: int, topic: Topic) -> None:
    statement = select(PartnerMember.user_id).where(PartnerMember.partner_id == partner_id)
    publish_change(execute_statement(statement).scalars(), topic)


def publish_moderation_change() -> None:
    statement = select(User.id).where(User.role == UserRole.MODERATOR)
    publish_change(execute_statement(statement).scalars(), Topic.MODERATION)
