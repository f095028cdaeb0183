"""Suspending and reinstating a creator or a partner's member."""

from sqlalchemy import bindparam, select

from serata.database import db, execute_statement, lock_record
from serata.errors import ApiError, ForbiddenError, NotFoundError
from serata.models.moderator_action import ModeratorActionKind
from serata.models.notification import NotificationKind
from serata.models.partner import MemberRole, PartnerMember
from serata.models.user import User, UserRole, UserStatus
from serata.services.live_updates import Topic, disconnect_user, publish_change
from serata.services.moderator_log import AlreadyHandledError, record_moderator_action
from serata.services.notifications import notify_users
from serata.services.profile_lock import lock_creator_profile
from serata.services.reach import add_to_reach, subtract_from_reach
from serata.services.upcoming_activity import end_upcoming_activity

_ROLE = select(User.role).where(User.id == bindparam("user_id"))
_OWNER_STATUS = (
    select(User.status)
    .join(PartnerMember)
    .where(
        PartnerMember.partner_id == bindparam("partner_id"), PartnerMember.role == MemberRole.OWNER
    )
    .with_for_update(read=True, of=User)
)


class MemberNotSuspendableError(ApiError):
    code = "member_not_suspendable"


class OwnerSuspendedError(ApiError):
    code = "owner_suspended"


def is_suspendable(role: UserRole, status: UserStatus) -> bool:
    return role is not UserRole.MODERATOR and status is UserStatus.VERIFIED


def suspend_member(moderator_id: int, user_id: int, reason: str) -> None:
    """Suspend `user_id`, withdrawing a creator's requests or cancelling an owner's experiences.

    Raises `NotFoundError`, `AlreadyHandledError` or `MemberNotSuspendableError`.
    """
    role = execute_statement(_ROLE, {"user_id": user_id}).scalar()
    if role is None:
        raise NotFoundError(f"user {user_id} does not exist")
    # A refusal below rolls these changes back.
    end_upcoming_activity(user_id, role)
    lock_creator_profile(user_id)
    user = lock_record(User, user_id)
    if user.status is UserStatus.SUSPENDED:
        raise AlreadyHandledError(f"user {user_id} has status={user.status}")
    if not is_suspendable(user.role, user.status):
        raise MemberNotSuspendableError(f"user has role={user.role} and status={user.status}")
    # A request or experience may have been stored before the lock was granted.
    end_upcoming_activity(user_id, role)
    subtract_from_reach(user_id)
    user.status, user.status_reason = UserStatus.SUSPENDED, reason
    _announce_status(user_id, NotificationKind.ACCOUNT_SUSPENDED, reason)
    disconnect_user(user_id)
    record_moderator_action(
        moderator_id, ModeratorActionKind.SUSPEND_USER, affected_user_id=user_id, reason=reason
    )


def reinstate_member(moderator_id: int, user_id: int, reason: str) -> None:
    """Lift the suspension of `user_id`. Raises `AlreadyHandledError` if there is none."""
    lock_creator_profile(user_id)
    user = lock_record(User, user_id)
    if user.status is not UserStatus.SUSPENDED:
        raise AlreadyHandledError(f"user {user_id} has status={user.status}")
    # Staff are verified through their partner, which they may have left in the meantime.
    membership = db.session.get(PartnerMember, user_id)
    is_verified = user.role is UserRole.CREATOR or membership is not None
    user.status = UserStatus.VERIFIED if is_verified else UserStatus.PENDING
    user.status_reason = None
    add_to_reach(user_id)
    _announce_status(user_id, NotificationKind.ACCOUNT_REINSTATED, reason)
    record_moderator_action(
        moderator_id, ModeratorActionKind.REINSTATE_USER, affected_user_id=user_id, reason=reason
    )


def check_owner_is_active(partner_id: int) -> None:
    """Raise `OwnerSuspendedError` or `ForbiddenError` unless the partner's owner is verified.

    The shared lock keeps the owner's status until the commit.
    """
    status = execute_statement(_OWNER_STATUS, {"partner_id": partner_id}).scalar()
    if status is UserStatus.SUSPENDED:
        raise OwnerSuspendedError(f"the owner of partner {partner_id} is suspended")
    if status is not UserStatus.VERIFIED:
        raise ForbiddenError(f"the owner of partner {partner_id} has status={status}")


def _announce_status(user_id: int, kind: NotificationKind, reason: str) -> None:
    notify_users([user_id], kind, params={"reason": reason})
    publish_change([user_id], Topic.ACCOUNT)
