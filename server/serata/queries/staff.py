from sqlalchemy import bindparam, select

from serata.database import execute_statement
from serata.models.partner import PartnerMember
from serata.models.staff_invitation import StaffInvitation
from serata.models.user import User
from serata.runtime import get_now
from serata.schemas.staff import PendingStaffInvitation, StaffList, StaffMember

_MEMBERS = (
    select(
        PartnerMember.user_id,
        User.email,
        PartnerMember.role,
        PartnerMember.created_at.label("joined_at"),
    )
    .join_from(PartnerMember, User)
    .where(PartnerMember.partner_id == bindparam("partner_id"))
    .order_by(PartnerMember.created_at, PartnerMember.user_id)
)
_INVITATIONS = (
    select(
        StaffInvitation.id, StaffInvitation.email, StaffInvitation.role, StaffInvitation.expires_at
    )
    .where(
        StaffInvitation.partner_id == bindparam("partner_id"),
        StaffInvitation.expires_at > bindparam("now"),
    )
    .order_by(StaffInvitation.id)
)


def fetch_staff(partner_id: int) -> StaffList:
    """Return the whole team, which `MAX_TEAM_SIZE` keeps short enough to need no paging."""
    members = execute_statement(_MEMBERS, {"partner_id": partner_id})
    invitations = execute_statement(_INVITATIONS, {"partner_id": partner_id, "now": get_now()})
    return StaffList(
        members=[StaffMember.model_validate(row._asdict()) for row in members],
        invitations=[PendingStaffInvitation.model_validate(row._asdict()) for row in invitations],
    )
