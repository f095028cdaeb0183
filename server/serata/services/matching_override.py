"""A moderator's exceptions to the matching rule."""

from sqlalchemy import bindparam, select

from serata.database import db, execute_statement, find_record, lock_record
from serata.errors import ApiError, NotFoundError
from serata.models.access_request import (
    OPEN_REQUEST_STATES,
    AccessRequest,
    AccessRequestState,
    DeclineCause,
)
from serata.models.creator import CreatorProfile
from serata.models.experience import Experience
from serata.models.invitation import Invitation, InvitationState
from serata.models.matching import MatchingExclusion
from serata.models.moderator_action import ModeratorActionKind
from serata.models.notification import NotificationKind
from serata.runtime import get_now
from serata.services.live_updates import Topic, publish_change, publish_partner_change
from serata.services.moderator_log import record_moderator_action
from serata.services.notifications import notify_users
from serata.services.overlaps import check_creator_is_active
from serata.services.request_rules import check_experience_is_open
from serata.services.request_states import lock_experience_and_request, transition_request

_PAIR = (
    select(Experience.id)
    .join(CreatorProfile, CreatorProfile.user_id == bindparam("creator_id"))
    .where(Experience.id == bindparam("experience_id"))
)


class AlreadyRequestedError(ApiError):
    code = "already_requested"


def can_invite(
    invitation_state: InvitationState | None,
    request_state: AccessRequestState | None,
    decline_cause: DeclineCause | None,
) -> bool:
    """Return whether a moderator's invitation would reach the creator as a new one."""
    has_request = request_state not in (None, AccessRequestState.WITHDRAWN)
    is_blocked = has_request and decline_cause is not DeclineCause.EXCLUDED
    return invitation_state is not InvitationState.SENT and not is_blocked


def invite_creator(moderator_id: int, experience_id: int, creator_id: int, reason: str) -> None:
    """Invite a verified creator outside the rule and the cap, lifting any exclusion."""
    invitation, _, request = _lock_pair(experience_id, creator_id)
    check_creator_is_active(creator_id)
    if invitation and invitation.state is InvitationState.SENT:
        return
    if request:
        if not can_invite(None, request.state, request.decline_cause):
            raise AlreadyRequestedError(f"request {request.id} has state={request.state}")
        # A withdrawn request can be renewed; a declined one cannot.
        request.state = AccessRequestState.WITHDRAWN
        request.decline_cause = None
    if exclusion := _find_exclusion(experience_id, creator_id):
        db.session.delete(exclusion)
    invitation = invitation or Invitation(experience_id=experience_id, creator_id=creator_id)
    invitation.state = InvitationState.SENT
    invitation.sent_at = get_now()
    db.session.add(invitation)
    _record_override(
        moderator_id,
        ModeratorActionKind.INVITE_CREATOR,
        NotificationKind.INVITATION_RECEIVED,
        experience_id,
        creator_id,
        reason,
    )


def exclude_creator(moderator_id: int, experience_id: int, creator_id: int, reason: str) -> None:
    """Keep the experience from the creator, ending their invitation and any open request."""
    invitation, experience, request = _lock_pair(experience_id, creator_id)
    if _find_exclusion(experience_id, creator_id):
        return
    db.session.add(MatchingExclusion(experience_id=experience_id, creator_id=creator_id))
    if invitation:
        invitation.state = InvitationState.EXPIRED
    if request:
        _decline_request(experience, request)
    _record_override(
        moderator_id,
        ModeratorActionKind.EXCLUDE_CREATOR,
        NotificationKind.EXCLUDED_FROM_EXPERIENCE,
        experience_id,
        creator_id,
        reason,
    )


def schedule_matching(moderator_id: int, experience_id: int) -> None:
    """Mark the experience as due for matching, as publishing does."""
    experience = lock_record(Experience, experience_id)
    check_experience_is_open(experience)
    if experience.matching_due_at is None:
        experience.matching_due_at = get_now()
        record_moderator_action(
            moderator_id, ModeratorActionKind.RUN_MATCHING, experience_id=experience_id
        )


def _lock_pair(
    experience_id: int, creator_id: int
) -> tuple[Invitation | None, Experience, AccessRequest | None]:
    key = {"experience_id": experience_id, "creator_id": creator_id}
    if execute_statement(_PAIR, key).first() is None:
        raise NotFoundError(f"experience {experience_id} or creator {creator_id} does not exist")
    invitation = find_record(Invitation, key, lock=True)
    experience, request = lock_experience_and_request(experience_id, creator_id)
    # Every insert of an invitation holds its experience's lock, so this answer is final.
    if invitation is None and find_record(Invitation, key):
        # Locking the new invitation now would break the lock order.
        db.session.rollback()
        return _lock_pair(experience_id, creator_id)
    check_experience_is_open(experience)
    return invitation, experience, request


def _find_exclusion(experience_id: int, creator_id: int) -> MatchingExclusion | None:
    key = {"experience_id": experience_id, "creator_id": creator_id}
    return find_record(MatchingExclusion, key)


def _decline_request(experience: Experience, request: AccessRequest) -> None:
    if request.state in OPEN_REQUEST_STATES:
        transition_request(experience, request, AccessRequestState.DECLINED)
    # An ended request is overwritten too, so that neither side can reopen it.
    request.state = AccessRequestState.DECLINED
    request.decline_cause = DeclineCause.EXCLUDED
    publish_partner_change(experience.partner_id, Topic.EXPERIENCES)


def _record_override(
    moderator_id: int,
    action_kind: ModeratorActionKind,
    notification_kind: NotificationKind,
    experience_id: int,
    creator_id: int,
    reason: str,
) -> None:
    record_moderator_action(
        moderator_id,
        action_kind,
        affected_user_id=creator_id,
        experience_id=experience_id,
        reason=reason,
    )
    notify_users(
        [creator_id], notification_kind, experience_id=experience_id, params={"reason": reason}
    )
    publish_change([creator_id], Topic.INVITATIONS)
