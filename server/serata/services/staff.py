"""The owner's control over a partner's members. Every change holds the partner's lock."""

from sqlalchemy import bindparam, select

from serata.database import db, find_record, lock_record
from serata.errors import ApiError, ForbiddenError, NotFoundError
from serata.models.notification import NotificationKind
from serata.models.partner import MemberRole, Partner, PartnerMember
from serata.models.user import User, UserStatus
from serata.services.live_updates import Topic, fetch_owner_id, publish_change
from serata.services.notifications import notify_users
from serata.services.sessions import CurrentUser

_OWNER = (
    select(User)
    .join(PartnerMember)
    .where(
        PartnerMember.partner_id == bindparam("partner_id"), PartnerMember.role == MemberRole.OWNER
    )
)


class OwnerMembershipError(ApiError):
    """The owner's own membership changes only by a transfer of ownership."""

    code = "owner_membership"


class MemberUnavailableError(ApiError):
    code = "member_unavailable"


def get_owner(partner_id: int) -> User:
    return db.session.scalars(_OWNER, {"partner_id": partner_id}).one()


def lock_owned_partner(owner: CurrentUser) -> Partner:
    """Lock the caller's partner. Raises `ForbiddenError` if ownership moved before the lock."""
    partner = lock_record(Partner, owner.partner_id)
    if fetch_owner_id(partner.id) != owner.id:
        raise ForbiddenError(f"user {owner.id} no longer owns partner {partner.id}")
    return partner


def change_member_role(owner: CurrentUser, user_id: int, role: MemberRole) -> None:
    _lock_colleague(owner, user_id).role = role
    publish_change([user_id], Topic.ACCOUNT)


def remove_member(owner: CurrentUser, user_id: int) -> None:
    """End the access of `user_id`, whose account returns to Onboarding."""
    db.session.delete(_lock_colleague(owner, user_id))
    user = lock_record(User, user_id)
    if user.status is UserStatus.VERIFIED:
        user.status = UserStatus.PENDING
    publish_change([user_id], Topic.ACCOUNT)


def transfer_ownership(owner: CurrentUser, user_id: int) -> None:
    """Make `user_id` the owner, and the caller a manager."""
    membership = _lock_colleague(owner, user_id)
    status = lock_record(User, user_id).status
    if status is not UserStatus.VERIFIED:
        raise MemberUnavailableError(f"user {user_id} has status={status}")
    membership.role = MemberRole.OWNER
    lock_record(PartnerMember, owner.id).role = MemberRole.MANAGER
    notify_users([user_id], NotificationKind.OWNERSHIP_RECEIVED)
    publish_change([owner.id], Topic.ACCOUNT)


def _lock_colleague(owner: CurrentUser, user_id: int) -> PartnerMember:
    partner = lock_owned_partner(owner)
    if user_id == owner.id:
        raise OwnerMembershipError(f"user {user_id} is the owner")
    membership = find_record(PartnerMember, {"user_id": user_id, "partner_id": partner.id})
    if membership is None:
        raise NotFoundError(f"user {user_id} is not a member of partner {partner.id}")
    return membership
