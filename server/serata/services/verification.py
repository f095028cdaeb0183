"""A moderator's decision on an application or a profile change."""

from serata.database import get_record, lock_record
from serata.errors import ApiError
from serata.models.creator import CreatorProfile
from serata.models.moderator_action import ModeratorActionKind
from serata.models.notification import NotificationKind
from serata.models.partner import Partner, PartnerStatus
from serata.models.user import User, UserStatus
from serata.models.verification import Verification, VerificationKind, VerificationState
from serata.services.live_updates import fetch_owner_id
from serata.services.moderator_log import AlreadyHandledError, record_moderator_action
from serata.services.notifications import notify_partner, notify_users
from serata.services.reach import add_to_reach

_OUTCOMES = {
    (VerificationKind.APPLICATION, VerificationState.APPROVED): (
        ModeratorActionKind.APPROVE_APPLICATION,
        NotificationKind.APPLICATION_APPROVED,
    ),
    (VerificationKind.APPLICATION, VerificationState.REJECTED): (
        ModeratorActionKind.REJECT_APPLICATION,
        NotificationKind.APPLICATION_REJECTED,
    ),
    (VerificationKind.PROFILE_CHANGE, VerificationState.APPROVED): (
        ModeratorActionKind.APPROVE_PROFILE_CHANGE,
        NotificationKind.PROFILE_CHANGE_APPROVED,
    ),
    (VerificationKind.PROFILE_CHANGE, VerificationState.REJECTED): (
        ModeratorActionKind.REJECT_PROFILE_CHANGE,
        NotificationKind.PROFILE_CHANGE_REJECTED,
    ),
}
_SUBMITTER_STATUSES = {
    VerificationKind.APPLICATION: UserStatus.PENDING,
    VerificationKind.PROFILE_CHANGE: UserStatus.VERIFIED,
}


class SubmissionChangedError(ApiError):
    """The member edited the submission after the moderator read it."""

    code = "submission_changed"


def decide_verification(
    moderator_id: int, verification_id: int, revision: int, *, reject_reason: str | None = None
) -> None:
    """Approve the submission, or reject it if there is a `reject_reason`, and tell its author.

    Repeating a decision changes nothing. Raises `SubmissionChangedError` unless `revision` is the
    latest, and `AlreadyHandledError` if it has another outcome or its author lost their status.
    """
    verification = get_record(Verification, verification_id)
    subject, user = _lock_subject(verification)
    verification = lock_record(Verification, verification_id)
    state = VerificationState.REJECTED if reject_reason else VerificationState.APPROVED
    if verification.revision != revision:
        raise SubmissionChangedError(f"revision={revision}, expected {verification.revision}")
    if (verification.state, verification.reject_reason) == (state, reject_reason):
        return
    is_pending = verification.state is VerificationState.PENDING
    if not is_pending or user.status is not _SUBMITTER_STATUSES[verification.kind]:
        raise AlreadyHandledError(f"state={verification.state}, user has status={user.status}")

    verification.state = state
    verification.reject_reason = reject_reason
    if verification.kind is VerificationKind.APPLICATION:
        _apply_application_outcome(subject, user, reject_reason)
    elif state is VerificationState.APPROVED:
        _apply_profile_change(subject, verification)
    _report_outcome(moderator_id, verification, user.id)


def _lock_subject(verification: Verification) -> tuple[CreatorProfile | Partner, User]:
    """Lock the creator's profile or the partner, and then the creator or the owner."""
    if verification.creator_id:
        profile = lock_record(CreatorProfile, verification.creator_id)
        return profile, lock_record(User, profile.user_id)
    partner = lock_record(Partner, verification.partner_id)
    return partner, lock_record(User, fetch_owner_id(partner.id))


def _apply_application_outcome(
    subject: CreatorProfile | Partner, user: User, reject_reason: str | None
) -> None:
    user.status = UserStatus.REJECTED if reject_reason else UserStatus.VERIFIED
    user.status_reason = reject_reason
    if isinstance(subject, Partner):
        subject.status = PartnerStatus(user.status)
    elif user.status is UserStatus.VERIFIED:
        add_to_reach(user.id)


def _apply_profile_change(subject: CreatorProfile | Partner, verification: Verification) -> None:
    if isinstance(subject, Partner):
        subject.name = verification.partner_name or subject.name
        return
    for column in ("social_platform", "social_handle", "follower_count"):
        setattr(subject, column, getattr(verification, column))


def _report_outcome(moderator_id: int, verification: Verification, user_id: int) -> None:
    action_kind, notification_kind = _OUTCOMES[verification.kind, verification.state]
    reason = verification.reject_reason
    params = {"reason": reason} if reason else None
    record_moderator_action(moderator_id, action_kind, affected_user_id=user_id, reason=reason)
    if verification.partner_id:
        notify_partner(verification.partner_id, notification_kind, params=params)
    else:
        notify_users([user_id], notification_kind, params=params)
