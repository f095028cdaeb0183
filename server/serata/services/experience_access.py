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
from serata.models.experience import Experience
from serata.runtime import get_now
from serata.services.match_rule import IS_OPEN

_UPCOMING_IDS = select(Experience.id).where(
    Experience.partner_id == bindparam("partner_id"), IS_OPEN
)
_LOCK_EXPERIENCES = (
    select(Experience)
    .where(Experience.id.in_(bindparam("ids")))
    .order_by(Experience.id)
    .with_hint(Experience, "FORCE INDEX (PRIMARY)")
    .with_for_update()
    .execution_options(populate_existing=True)
)
OPEN_REQUESTER_IDS = select(AccessRequest.creator_id).where(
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
    result = execute_statement(_UPCOMING_IDS, {"partner_id": partner_id, "now": now})
    experiences = db.session.scalars(_LOCK_EXPERIENCES, {"ids": result.scalars().all()})
    return [experience for experience in experiences if experience.is_open(now)]


def list_open_requester_ids(experience_id: int) -> Sequence[int]:
    """Return the creators whose request is requested, waitlisted or holds a spot."""
    return execute_statement(OPEN_REQUESTER_IDS, {"experience_id": experience_id}).scalars().all()


def _require_owner(partner_id: int, experience: Experience) -> Experience:
    if experience.partner_id != partner_id:
        raise NotFoundError(f"Experience {experience.id} does not exist")
    return experience
