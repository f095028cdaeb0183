"""What deleting an account does at once. `erasure` removes its data later."""

from sqlalchemy import delete, select, update

from serata.database import db, execute_statement, lock_record
from serata.models.creator import CreatorCity, CreatorProfile
from serata.models.partner import MemberRole, Partner, PartnerMember
from serata.models.user import User, UserRole, UserStatus
from serata.runtime import get_now
from serata.services.live_updates import Topic, publish_change
from serata.services.posts import anonymize_posts
from serata.services.sessions import CurrentUser, revoke_user_sessions
from serata.services.submissions import load_verification, withdraw_verification


def delete_account(caller: CurrentUser) -> None:
    """Close the caller's account, and end everything of theirs that is still to come."""
    if caller.role is UserRole.CREATOR:
        _close_creator_profile(caller.id)
    elif caller.member_role is MemberRole.OWNER:
        _close_partner(caller.partner_id)
    elif caller.member_role:
        execute_statement(delete(PartnerMember).filter_by(user_id=caller.id))
    anonymize_posts(caller.id)

    user = lock_record(User, caller.id)
    user.status = UserStatus.DELETED
    user.deleted_at = get_now()
    user.push_token = None
    revoke_user_sessions(user.id)


def _close_creator_profile(creator_id: int) -> None:
    if db.session.get(CreatorProfile, creator_id, with_for_update=True):
        withdraw_verification(load_verification(creator_id=creator_id))
        execute_statement(delete(CreatorCity).filter_by(creator_id=creator_id))


def _close_partner(partner_id: int) -> None:
    lock_record(Partner, partner_id)
    withdraw_verification(load_verification(partner_id=partner_id))
    # The owner's membership stays until erasure, which finds the partner by it.
    staff_ids = db.session.scalars(
        select(PartnerMember.user_id).where(
            PartnerMember.partner_id == partner_id, PartnerMember.role != MemberRole.OWNER
        )
    ).all()
    execute_statement(delete(PartnerMember).where(PartnerMember.user_id.in_(staff_ids)))
    execute_statement(
        update(User)
        .where(User.id.in_(staff_ids), User.status == UserStatus.VERIFIED)
        .values(status=UserStatus.PENDING)
    )
    publish_change(staff_ids, Topic.ACCOUNT)
