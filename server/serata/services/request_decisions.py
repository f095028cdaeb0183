"""A partner's answers to a request. Repeating one returns the request unchanged."""

from http import HTTPStatus

from serata.errors import ApiError
from serata.models.access_request import (
    OPEN_REQUEST_STATES,
    REVERSIBLE_DECLINE_CAUSES,
    UNANSWERED_REQUEST_STATES,
    AccessRequest,
    AccessRequestState,
    DeclineCause,
)
from serata.models.experience import Experience
from serata.models.notification import NotificationKind
from serata.runtime import get_now
from serata.services.notifications import notify_users
from serata.services.overlaps import check_creator_is_active, reserve_creator
from serata.services.request_locks import lock_partner_request
from serata.services.request_rules import check_experience_is_open
from serata.services.request_states import (
    RequestStateChangedError,
    check_not_checked_in,
    check_request_state,
    enqueue_request,
    transition_request,
)


class ExperienceFullError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "experience_full"


class NotWaitlistHeadError(ApiError):
    code = "not_waitlist_head"


def confirm_request(partner_id: int, request_id: int) -> AccessRequest:
    """Confirm a `requested` creator.

    Raises `ExperienceFullError` if `confirmed_count == capacity`, and `CreatorUnavailableError`.
    """
    experience, request = lock_partner_request(partner_id, request_id)
    if request.state is AccessRequestState.CONFIRMED:
        return request
    check_experience_is_open(experience)
    check_request_state(request, AccessRequestState.REQUESTED)
    _confirm_within_capacity(experience, request, NotificationKind.REQUEST_CONFIRMED)
    return request


def promote_request(partner_id: int, request_id: int) -> AccessRequest:
    """Confirm the head of the waitlist. Raises as `confirm_request` does."""
    experience, request = lock_partner_request(partner_id, request_id)
    if request.state is AccessRequestState.CONFIRMED:
        return request
    check_experience_is_open(experience)
    check_request_state(request, AccessRequestState.WAITLISTED)
    if request.waitlist_position != 1:
        raise NotWaitlistHeadError(
            f"request {request_id} has waitlist_position={request.waitlist_position}"
        )
    _confirm_within_capacity(experience, request, NotificationKind.REQUEST_PROMOTED)
    return request


def decline_request(partner_id: int, request_id: int) -> AccessRequest:
    """Decline a `requested` or `waitlisted` request."""
    experience, request = lock_partner_request(partner_id, request_id)
    if request.state is AccessRequestState.DECLINED:
        return request
    check_experience_is_open(experience)
    check_request_state(request, *UNANSWERED_REQUEST_STATES)
    _record_answer_time(request)
    transition_request(experience, request, AccessRequestState.DECLINED, DeclineCause.PARTNER)
    _notify_creator(request, NotificationKind.REQUEST_DECLINED)
    return request


def release_request(partner_id: int, request_id: int) -> AccessRequest:
    """Revoke a creator's confirmation, with no effect on their score."""
    experience, request = lock_partner_request(partner_id, request_id)
    if request.state is AccessRequestState.DECLINED:
        return request
    check_experience_is_open(experience)
    check_request_state(request, AccessRequestState.CONFIRMED)
    check_not_checked_in(request)
    transition_request(experience, request, AccessRequestState.DECLINED, DeclineCause.RELEASED)
    _notify_creator(request, NotificationKind.REQUEST_RELEASED)
    return request


def reopen_request(partner_id: int, request_id: int) -> AccessRequest:
    """Undo a decline or a release. The request re-enters as a new one would."""
    experience, request = lock_partner_request(partner_id, request_id)
    if request.state in OPEN_REQUEST_STATES:
        return request
    check_experience_is_open(experience)
    if request.decline_cause not in REVERSIBLE_DECLINE_CAUSES:
        raise RequestStateChangedError(
            f"request {request_id} has state={request.state}, decline_cause={request.decline_cause}"
        )
    check_creator_is_active(request.creator_id)
    enqueue_request(experience, request)
    _notify_creator(request, NotificationKind.REQUEST_REOPENED)
    return request


def _confirm_within_capacity(
    experience: Experience, request: AccessRequest, kind: NotificationKind
) -> None:
    if experience.remaining_capacity == 0:
        raise ExperienceFullError(
            f"experience {experience.id} has confirmed_count == capacity == {experience.capacity}"
        )
    reserve_creator(request.creator_id, experience)
    _record_answer_time(request)
    transition_request(experience, request, AccessRequestState.CONFIRMED)
    _notify_creator(request, kind)


def _record_answer_time(request: AccessRequest) -> None:
    # Time on the waitlist says nothing about how soon the partner answers.
    if request.state is AccessRequestState.REQUESTED and request.answered_at is None:
        request.answered_at = get_now()


def _notify_creator(request: AccessRequest, kind: NotificationKind) -> None:
    notify_users(
        [request.creator_id], kind, experience_id=request.experience_id, request_id=request.id
    )
