"""Loading an experience for its partner. Another partner's experience is a `NotFoundError`."""

from collections.abc import Sequence

from sqlalchemy import bindparam, select

from serata.database import db, execute_statement, get_record, lock_record
from serata.errors import NotFoundError
from serata.models.access_request import (
    ATTENDEE_REQUEST_STATES,
    UNANSWERED_REQUEST_STATES,
    AccessRequest,
)
from serata.models.experience import OPEN_EXPERIENCE_STATES, Experience
from serata.runtime import get_now

_OPEN_REQUESTER_IDS = select(AccessRequest.creator_id).where(
    AccessRequest.experience_id == bindparam("experience_id"),
    AccessRequest.state.in_([*UNANSWERED_REQUEST_STATES, *ATTENDEE_REQUEST_STATES]),
)


def get_partner_experience(partner_id: int, experience_id: int) -> Experience:
    return _require_owner(partner_id, get_record(Experience, experience_id))


def lock_partner_experience(partner_id: int, experience_id: int) -> Experience:
    return _require_owner(partner_id, lock_record(Experience, experience_id))


def lock_upcoming_experiences(partner_id: int) -> Sequence[Experience]:
    """Lock the open experiences of `partner_id`, by id."""
    now = get_now()
    # A locking scan would also wait for an uncommitted publish, which may await the owner's lock.
    experience_ids = db.session.scalars(
        select(Experience.id)
        .where(
            Experience.partner_id == partner_id,
            Experience.state.in_(OPEN_EXPERIENCE_STATES),
            Experience.start_at > now,
        )
        .order_by(Experience.id)
    ).all()
    experiences = [lock_record(Experience, experience_id) for experience_id in experience_ids]
    return [experience for experience in experiences if experience.is_open(now)]


def list_open_requester_ids(experience_id: int) -> Sequence[int]:
    """Return the creators whose request is requested, waitlisted or holds a spot."""
    return execute_statement(_OPEN_REQUESTER_IDS, {"experience_id": experience_id}).scalars().all()


def _require_owner(partner_id: int, experience: Experience) -> Experience:
    if experience.partner_id != partner_id:
        raise NotFoundError(f"Experience {experience.id} does not exist")
    return experience
