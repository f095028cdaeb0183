"""State transitions of a request, which keep its experience's counts and waitlist consistent."""

from sqlalchemy import ColumnElement, and_, bindparam, func, select, update
from sqlalchemy.orm import load_only
from sqlalchemy.types import JSON

from serata.database import db, execute_statement
from serata.errors import ApiError
from serata.models.access_request import (
    UNANSWERED_REQUEST_STATES,
    AccessRequest,
    AccessRequestState,
    DeclineCause,
)
from serata.models.experience import Experience, ExperienceState
from serata.models.partner import PartnerMember
from serata.runtime import get_now
from serata.services.live_updates import Topic, publish_change


class RequestStateChangedError(ApiError):
    """The request is not in a state that the action applies to."""

    code = "request_state_changed"


class AlreadyCheckedInError(ApiError):
    code = "already_checked_in"


# Saves a write the round trip of `publish_partner_change`.
PARTNER_MEMBER_IDS: ColumnElement[list[int]] = (
    select(func.json_arrayagg(PartnerMember.user_id, type_=JSON))
    .where(PartnerMember.partner_id == Experience.partner_id)
    .scalar_subquery()
    .label("partner_member_ids")
)
IS_CREATOR_REQUEST = and_(
    AccessRequest.experience_id == Experience.id,
    AccessRequest.creator_id == bindparam("creator_id"),
)

_LOCK_EXPERIENCE_AND_REQUEST = (
    select(Experience, AccessRequest)
    .outerjoin(AccessRequest, IS_CREATOR_REQUEST)
    .where(Experience.id == bindparam("experience_id"))
    # What requests are decided on. Each further column lengthens the time under the lock.
    .options(
        load_only(
            Experience.partner_id,
            Experience.state,
            Experience.start_at,
            Experience.end_at,
            Experience.rescheduled_at,
            Experience.capacity,
            Experience.confirmed_count,
            Experience.waitlist_count,
        )
    )
    .with_for_update()
    .execution_options(populate_existing=True)
)
_UNANSWERED_CREATOR_IDS = select(AccessRequest.creator_id).where(
    AccessRequest.experience_id == bindparam("experience_id"),
    AccessRequest.state.in_(UNANSWERED_REQUEST_STATES),
)
_ADVANCE_WAITLIST = (
    update(AccessRequest)
    .where(
        AccessRequest.experience_id == bindparam("waitlist_experience_id"),
        AccessRequest.state == AccessRequestState.WAITLISTED,
        AccessRequest.waitlist_position > bindparam("vacated_position"),
    )
    .values(waitlist_position=AccessRequest.waitlist_position - 1)
)


def lock_experience_and_request(
    experience_id: int, creator_id: int
) -> tuple[Experience, AccessRequest | None]:
    """Lock and reload an existing experience, then the creator's request for it if there is one."""
    parameters = {"experience_id": experience_id, "creator_id": creator_id}
    experience, request = db.session.execute(_LOCK_EXPERIENCE_AND_REQUEST, parameters).one()
    return experience, request


def check_request_state(request: AccessRequest, *expected_states: AccessRequestState) -> None:
    if request.state not in expected_states:
        raise RequestStateChangedError(
            f"request {request.id} has state={request.state}; "
            f"expected {' or '.join(expected_states)}"
        )


def check_not_checked_in(request: AccessRequest) -> None:
    if request.check_in_at:
        raise AlreadyCheckedInError(f"request {request.id} has check_in_at={request.check_in_at}")


def get_entry_state(remaining_capacity: int, waitlist_count: int) -> AccessRequestState:
    """Return the state of a new request. It never passes those on the waitlist."""
    if remaining_capacity == 0 or waitlist_count > 0:
        return AccessRequestState.WAITLISTED
    return AccessRequestState.REQUESTED


def enqueue_request(experience: Experience, request: AccessRequest) -> None:
    """Put a new, withdrawn or declined `request` last. Requires a row lock on `experience`."""
    request.state = get_entry_state(experience.remaining_capacity, experience.waitlist_count)
    request.decline_cause = None
    request.confirmed_at = None
    if request.state is AccessRequestState.WAITLISTED:
        experience.waitlist_count += 1
        request.waitlist_position = experience.waitlist_count


def transition_request(
    experience: Experience,
    request: AccessRequest,
    state: AccessRequestState,
    decline_cause: DeclineCause | None = None,
) -> None:
    """Move an open `request` to `confirmed`, `declined` or `withdrawn`.

    Requires a row lock on `experience`.
    """
    was_full = experience.state is ExperienceState.FULL
    vacated_position = request.waitlist_position
    if request.state is AccessRequestState.CONFIRMED:
        experience.confirmed_count -= 1
        request.notice = None
        request.check_in_at = None
    if state is AccessRequestState.CONFIRMED:
        experience.confirmed_count += 1
        request.confirmed_at = get_now()
    experience.update_open_state()
    request.state = state
    request.decline_cause = decline_cause
    request.waitlist_position = None

    if vacated_position:
        experience.waitlist_count -= 1
        execute_statement(
            _ADVANCE_WAITLIST,
            {"waitlist_experience_id": experience.id, "vacated_position": vacated_position},
        )
    publish_change([request.creator_id], Topic.EXPERIENCES)
    if vacated_position or was_full != (experience.state is ExperienceState.FULL):
        publish_change(list_unanswered_creator_ids(experience.id), Topic.EXPERIENCES)


def list_unanswered_creator_ids(experience_id: int) -> list[int]:
    result = execute_statement(_UNANSWERED_CREATOR_IDS, {"experience_id": experience_id})
    return list(result.scalars())
