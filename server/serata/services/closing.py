"""Closing an experience at its start, so that no request is left without an answer."""

from sqlalchemy import bindparam, select, update

from serata.database import db, execute_statement, lock_record
from serata.models.access_request import (
    UNANSWERED_REQUEST_STATES,
    AccessRequest,
    AccessRequestState,
    DeclineCause,
)
from serata.models.experience import OPEN_EXPERIENCE_STATES, Experience, ExperienceState
from serata.models.notification import NotificationKind
from serata.runtime import get_now
from serata.services.live_updates import Topic, publish_partner_change
from serata.services.notifications import notify_users
from serata.services.request_states import list_unanswered_creator_ids

_STARTED_EXPERIENCE_ID = (
    select(Experience.id)
    .where(Experience.state.in_(OPEN_EXPERIENCE_STATES), Experience.start_at <= bindparam("now"))
    .limit(1)
)


def close_started_experiences() -> bool:
    """Close one experience that has started, and decline its unanswered requests."""
    now = get_now()
    experience_id = execute_statement(_STARTED_EXPERIENCE_ID, {"now": now}).scalar()
    if experience_id is None:
        return False
    experience = lock_record(Experience, experience_id)
    if experience.state in OPEN_EXPERIENCE_STATES and experience.start_at <= now:
        experience.state = ExperienceState.CLOSED
        expire_unanswered_requests(experience)
    return True


def expire_unanswered_requests(experience: Experience) -> None:
    """Decline the `requested` and `waitlisted` requests. Requires a row lock on `experience`."""
    creator_ids = list_unanswered_creator_ids(experience.id)
    requests = update(AccessRequest).where(AccessRequest.experience_id == experience.id)
    if experience.remaining_capacity > 0:
        # Ignoring a request counts towards the partner's answer time.
        ignored_requests = requests.where(
            AccessRequest.state == AccessRequestState.REQUESTED, AccessRequest.answered_at.is_(None)
        )
        db.session.execute(ignored_requests.values(answered_at=experience.start_at))
    db.session.execute(
        requests.where(AccessRequest.state.in_(UNANSWERED_REQUEST_STATES)).values(
            state=AccessRequestState.DECLINED,
            decline_cause=DeclineCause.EXPIRED,
            waitlist_position=None,
        )
    )
    experience.waitlist_count = 0
    notify_users(creator_ids, NotificationKind.REQUEST_EXPIRED, experience_id=experience.id)
    publish_partner_change(experience.partner_id, Topic.EXPERIENCES)
