"""Ending what a deleted or suspended account has yet to attend or host."""

from serata.database import find_record
from serata.models.partner import MemberRole, PartnerMember
from serata.models.user import UserRole
from serata.services.access_requests import withdraw_open_requests
from serata.services.experience_cancellation import cancel_upcoming_experiences


def end_upcoming_activity(user_id: int, role: UserRole) -> None:
    """Withdraw a creator's open requests, or cancel an owner's upcoming experiences.

    Call it before locking the user, because experiences come first in the lock order, and again
    under that lock. A write that opens a request or an experience reads the user's status with
    a shared lock, so it either commits before the second call or sees the new status.
    """
    if role is UserRole.CREATOR:
        withdraw_open_requests(user_id)
    elif ownership := find_record(PartnerMember, {"user_id": user_id, "role": MemberRole.OWNER}):
        cancel_upcoming_experiences(ownership.partner_id)
