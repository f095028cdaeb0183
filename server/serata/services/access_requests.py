"""What a creator does with a request: make it, and withdraw it."""

from sqlalchemy import and_, bindparam, func, insert, select, update
from sqlalchemy.exc import IntegrityError

from serata.database import db, execute_statement
from serata.errors import ApiError, NotFoundError
from serata.models.access_request import OPEN_REQUEST_STATES, AccessRequest, AccessRequestState
from serata.models.creator import CreatorProfile
from serata.models.experience import Experience
from serata.models.invitation import Invitation, InvitationState
from serata.models.notification import NotificationKind
from serata.models.user import User, UserStatus
from serata.runtime import get_now
from serata.services.live_updates import Topic, publish_change, publish_partner_change
from serata.services.match_rule import IS_CREATOR_INVITATION, IS_OPEN, IS_VISIBLE
from serata.services.notifications import notify_partner
from serata.services.request_locks import lock_creator_request
from serata.services.request_rules import check_experience_is_open, get_withdrawal_deadline
from serata.services.request_states import (
    IS_CREATOR_REQUEST,
    PARTNER_MEMBER_IDS,
    check_not_checked_in,
    check_request_state,
    enqueue_request,
    lock_experience_and_request,
    transition_request,
)


class WithdrawalClosedError(ApiError):
    code = "withdrawal_closed"


_VISIBLE_EXPERIENCE = (
    select(
        Invitation.id.label("invitation_id"),
        Invitation.state,
        PARTNER_MEMBER_IDS,
        and_(Experience.waitlist_count > 0, AccessRequest.id.is_(None)).label("is_new_to_waitlist"),
    )
    .select_from(Experience)
    .join(CreatorProfile, CreatorProfile.user_id == bindparam("creator_id"))
    .join(User, User.id == CreatorProfile.user_id)
    .outerjoin(Invitation, IS_CREATOR_INVITATION)
    .outerjoin(AccessRequest, IS_CREATOR_REQUEST)
    .where(Experience.id == bindparam("experience_id"), IS_VISIBLE)
    # The shared lock makes a deletion or suspension wait for the request, and then withdraw it.
    .where(User.status == UserStatus.VERIFIED)
    .with_for_update(read=True, of=User)
)
_ACCEPT_INVITATION = (
    update(Invitation)
    .where(Invitation.id == bindparam("invitation_id"))
    .values(state=InvitationState.ACCEPTED)
)
# Locks the experience, and returns the new count as `lastrowid`.
_RESIZE_WAITLIST = (
    update(Experience)
    .where(Experience.id == bindparam("experience_id"), Experience.waitlist_count > 0, IS_OPEN)
    .values(waitlist_count=func.last_insert_id(Experience.waitlist_count + bindparam("change")))
)
_INSERT_REQUEST = insert(AccessRequest)
_OPEN_REQUEST_EXPERIENCE_IDS = (
    select(Experience.id)
    .join(AccessRequest, IS_CREATOR_REQUEST)
    .where(AccessRequest.state.in_(OPEN_REQUEST_STATES), IS_OPEN)
    .order_by(Experience.id)
)


def request_access(creator_id: int, experience_id: int) -> AccessRequest:
    """Create the creator's request or renew a withdrawn one. Any other is returned unchanged.

    Raises `NotFoundError` if the creator cannot see the experience, and `ExperienceClosedError`.
    """
    parameters = {"creator_id": creator_id, "experience_id": experience_id, "now": get_now()}
    visible = execute_statement(_VISIBLE_EXPERIENCE, parameters).first()
    if visible is None:
        raise NotFoundError(f"experience {experience_id} does not exist")
    # Everything that can precede the lock does, because a whole waitlist contends for it.
    if visible.state in (InvitationState.SENT, InvitationState.DISMISSED):
        execute_statement(_ACCEPT_INVITATION, {"invitation_id": visible.invitation_id})
        publish_change([creator_id], Topic.INVITATIONS)
    publish_change([creator_id, *visible.partner_member_ids], Topic.EXPERIENCES)

    if visible.is_new_to_waitlist and (entry := _append_to_waitlist(creator_id, experience_id)):
        return entry
    experience, request = lock_experience_and_request(experience_id, creator_id)
    if request and request.state is not AccessRequestState.WITHDRAWN:
        return request
    check_experience_is_open(experience)
    request = request or AccessRequest(experience_id=experience_id, creator_id=creator_id)
    request.created_at = get_now()
    request.answered_at = None
    enqueue_request(experience, request)
    db.session.add(request)
    db.session.flush()
    if request.state is AccessRequestState.REQUESTED:
        _notify_partner(experience, request, NotificationKind.REQUEST_RECEIVED)
    return request


def withdraw_request(creator_id: int, request_id: int) -> AccessRequest:
    """Withdraw an open request. Raises `WithdrawalClosedError` after a confirmed one's deadline."""
    experience, request = lock_creator_request(creator_id, request_id)
    if request.state is AccessRequestState.WITHDRAWN:
        return request
    check_experience_is_open(experience)
    check_request_state(request, *OPEN_REQUEST_STATES)
    deadline = get_withdrawal_deadline(
        experience.start_at, experience.rescheduled_at, request.confirmed_at
    )
    if request.state is AccessRequestState.CONFIRMED and get_now() > deadline:
        raise WithdrawalClosedError(f"request {request_id} had deadline={deadline.isoformat()}")
    check_not_checked_in(request)
    _store_withdrawal(experience, request)
    return request


def withdraw_open_requests(creator_id: int) -> None:
    """Withdraw the creator's requests for upcoming experiences, regardless of the deadline.

    Locks those experiences, by id.
    """
    parameters = {"creator_id": creator_id, "now": get_now()}
    experience_ids = execute_statement(_OPEN_REQUEST_EXPERIENCE_IDS, parameters).scalars().all()
    locked_pairs = [
        lock_experience_and_request(experience_id, creator_id) for experience_id in experience_ids
    ]
    for experience, request in locked_pairs:
        if request and request.state in OPEN_REQUEST_STATES:
            # Any other withdrawal notifies the partner, which publishes the change.
            if request.state is AccessRequestState.WAITLISTED:
                publish_partner_change(experience.partner_id, Topic.EXPERIENCES)
            _store_withdrawal(experience, request)


def _append_to_waitlist(creator_id: int, experience_id: int) -> AccessRequest | None:
    """Add a first request to an existing waitlist, with one statement between lock and commit.

    Returns None, with nothing changed, if the waitlist has ended or the request exists by now.
    """
    parameters = {"experience_id": experience_id, "now": get_now()}
    resize = execute_statement(_RESIZE_WAITLIST, {**parameters, "change": 1})
    if resize.rowcount == 0:
        return None
    values = {
        "experience_id": experience_id,
        "creator_id": creator_id,
        "state": AccessRequestState.WAITLISTED,
        "waitlist_position": resize.lastrowid,
        "created_at": get_now(),
    }
    try:
        request_id = execute_statement(_INSERT_REQUEST, values).lastrowid
    except IntegrityError:
        execute_statement(_RESIZE_WAITLIST, {**parameters, "change": -1})
        return None
    return AccessRequest(id=request_id, **values)


def _store_withdrawal(experience: Experience, request: AccessRequest) -> None:
    was_waitlisted = request.state is AccessRequestState.WAITLISTED
    transition_request(experience, request, AccessRequestState.WITHDRAWN)
    if not was_waitlisted:
        _notify_partner(experience, request, NotificationKind.REQUEST_WITHDRAWN)


def _notify_partner(experience: Experience, request: AccessRequest, kind: NotificationKind) -> None:
    notify_partner(experience.partner_id, kind, experience_id=experience.id, request_id=request.id)
