"""Suspending and reinstating a creator or a partner's member."""

from sqlalchemy import exists, select

from serata.database import db, get_record, lock_record
from serata.errors import ApiError
from serata.models.moderator_action import ModeratorActionKind
from serata.models.notification import NotificationKind
from serata.models.partner import MemberRole, PartnerMember
from serata.models.user import User, UserRole, UserStatus
from serata.services.access_requests import withdraw_open_requests
from serata.services.experience_cancellation import cancel_upcoming_experiences
from serata.services.live_updates import Topic, disconnect_user, publish_change
from serata.services.moderator_log import AlreadyHandledError, record_moderator_action
from serata.services.notifications import notify_users


class MemberNotSuspendableError(ApiError):
    code = "member_not_suspendable"


class OwnerSuspendedError(ApiError):
    code = "owner_suspended"


def is_suspendable(role: UserRole, status: UserStatus) -> bool:
    return role is not UserRole.MODERATOR and status is UserStatus.VERIFIED


def suspend_member(moderator_id: int, user_id: int, reason: str) -> None:
    """Suspend `user_id`, withdrawing a creator's requests or cancelling an owner's experiences.

    Raises `AlreadyHandledError` or `MemberNotSuspendableError`.
    """
    # Experiences precede the user in the lock order. A refusal below rolls these changes back.
    membership = db.session.get(PartnerMember, user_id)
    if get_record(User, user_id).role is UserRole.CREATOR:
        withdraw_open_requests(user_id)
    elif membership and membership.role is MemberRole.OWNER:
        cancel_upcoming_experiences(membership.partner_id)

    user = lock_record(User, user_id)
    if user.status is UserStatus.SUSPENDED:
        raise AlreadyHandledError(f"user {user_id} has status={user.status}")
    if not is_suspendable(user.role, user.status):
        raise MemberNotSuspendableError(f"user has role={user.role} and status={user.status}")
    user.status, user.status_reason = UserStatus.SUSPENDED, reason
    _announce_status(user_id, NotificationKind.ACCOUNT_SUSPENDED, reason)
    disconnect_user(user_id)
    record_moderator_action(
        moderator_id, ModeratorActionKind.SUSPEND_USER, affected_user_id=user_id, reason=reason
    )


def reinstate_member(moderator_id: int, user_id: int, reason: str) -> None:
    """Lift the suspension of `user_id`. Raises `AlreadyHandledError` if there is none."""
    user = lock_record(User, user_id)
    if user.status is not UserStatus.SUSPENDED:
        raise AlreadyHandledError(f"user {user_id} has status={user.status}")
    # Staff are verified through their partner, which they may have left in the meantime.
    membership = db.session.get(PartnerMember, user_id)
    is_verified = user.role is UserRole.CREATOR or membership is not None
    user.status = UserStatus.VERIFIED if is_verified else UserStatus.PENDING
    user.status_reason = None
    _announce_status(user_id, NotificationKind.ACCOUNT_REINSTATED, reason)
    record_moderator_action(
        moderator_id, ModeratorActionKind.REINSTATE_USER, affected_user_id=user_id, reason=reason
    )


def check_owner_not_suspended(partner_id: int) -> None:
    """Raise `OwnerSuspendedError` while the owner of `partner_id` is suspended."""
    is_suspended = exists().where(
        PartnerMember.partner_id == partner_id,
        PartnerMember.role == MemberRole.OWNER,
        User.id == PartnerMember.user_id,
        User.status == UserStatus.SUSPENDED,
    )
    if db.session.scalar(select(is_suspended)):
        raise OwnerSuspendedError(f"the owner of partner {partner_id} is suspended")


def _announce_status(user_id: int, kind: NotificationKind, reason: str) -> None:
    notify_users([user_id], kind, params={"reason": reason})
    publish_change([user_id], Topic.ACCOUNT)
