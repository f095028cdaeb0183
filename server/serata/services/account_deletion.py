"""What deleting an account does at once. `erasure` removes its data later."""

from sqlalchemy import bindparam, delete, select, update

from serata.database import db, execute_statement, find_record, lock_record
from serata.errors import ForbiddenError, NotFoundError
from serata.models.partner import MemberRole, Partner, PartnerMember
from serata.models.staff_invitation import StaffInvitation
from serata.models.user import User, UserRole, UserStatus
from serata.runtime import get_now
from serata.services.posts import anonymize_posts
from serata.services.profile_lock import lock_creator_profile
from serata.services.reach import subtract_from_reach
from serata.services.sessions import (
    CurrentUser,
    authenticate_token,
    revoke_user_sessions,
    start_session,
)
from serata.services.staff import get_owner, lock_owned_partner, remove_member
from serata.services.submissions import load_verification, withdraw_verification
from serata.services.upcoming_activity import end_upcoming_activity

_MARK_DELETED = (
    update(User)
    .where(User.id == bindparam("user_id"))
    .values(status=UserStatus.DELETED, deleted_at=bindparam("now"), push_token=None)
)


def delete_account(caller: CurrentUser) -> None:
    """Close the caller's account, and end everything of theirs that is still to come."""
    end_upcoming_activity(caller.id, caller.role)
    _close_profile(caller)
    anonymize_posts(caller.id)
    # The rows changed so far precede the user in the lock order.
    db.session.flush()

    execute_statement(_MARK_DELETED, {"user_id": caller.id, "now": get_now()})
    # A request, experience or post may have been stored before that statement locked the user.
    end_upcoming_activity(caller.id, caller.role)
    anonymize_posts(caller.id)
    revoke_user_sessions(caller.id)


def delete_account_by_email(email: str) -> None:
    """Delete an account at its holder's written request. Raises `NotFoundError`."""
    user_id = db.session.scalar(
        select(User.id).where(User.email == email, User.status != UserStatus.DELETED)
    )
    if user_id is None:
        raise NotFoundError(f"no open account has email={email!r}")
    delete_account(authenticate_token(start_session(user_id)))


def _close_profile(caller: CurrentUser) -> None:
    if caller.role is UserRole.CREATOR:
        _close_creator_profile(caller.id)
    elif caller.member_role is MemberRole.OWNER:
        _close_partner(caller)
    elif caller.member_role:
        _leave_partner(caller)


def _close_creator_profile(creator_id: int) -> None:
    lock_creator_profile(creator_id)
    withdraw_verification(load_verification(creator_id=creator_id))
    # The profile's lock lasts until the commit, which also stores the new status.
    subtract_from_reach(creator_id)


def _close_partner(owner: CurrentUser) -> None:
    partner = lock_owned_partner(owner)
    withdraw_verification(load_verification(partner_id=partner.id))
    execute_statement(delete(StaffInvitation).filter_by(partner_id=partner.id))
    # The owner's membership stays until erasure, which finds the partner by it.
    staff_ids = select(PartnerMember.user_id).where(
        PartnerMember.partner_id == partner.id, PartnerMember.user_id != owner.id
    )
    for user_id in db.session.scalars(staff_ids).all():
        remove_member(owner, user_id)


def _leave_partner(member: CurrentUser) -> None:
    partner = lock_record(Partner, member.partner_id)
    if get_owner(partner.id).id == member.id:
        raise ForbiddenError(f"user {member.id} became the owner of partner {partner.id}")
    if membership := find_record(PartnerMember, {"user_id": member.id}):
        db.session.delete(membership)
