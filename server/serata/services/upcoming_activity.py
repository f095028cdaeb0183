"""Ending what a deleted or suspended account has yet to attend or host."""

from sqlalchemy import bindparam, select

from serata.database import execute_statement
from serata.models.partner import MemberRole, PartnerMember
from serata.services.access_requests import withdraw_open_requests
from serata.services.experience_cancellation import cancel_upcoming_experiences

_MEMBERSHIP = select(PartnerMember.partner_id, PartnerMember.role).where(
    PartnerMember.user_id == bindparam("user_id")
)


def end_upcoming_activity(user_id: int) -> None:
    """Withdraw a creator's open requests, or cancel an owner's upcoming experiences.

    Call it before locking the user, because experiences come first in the lock order, and again
    under that lock. A write that opens a request or an experience reads the user's status with
    a shared lock, so it either commits before the second call or sees the new status.
    """
    membership = execute_statement(_MEMBERSHIP, {"user_id": user_id}).first()
    if membership is None:
        withdraw_open_requests(user_id)
    elif membership.role is MemberRole.OWNER:
        cancel_upcoming_experiences(membership.partner_id)
