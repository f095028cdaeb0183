from serata.http import rate_limits
from serata.http.access import PARTNER_APPLICANT, PARTNER_OWNER
from serata.http.router import Router
from serata.queries.staff import fetch_staff
from serata.schemas.staff import StaffCodeBody, StaffInvitationBody, StaffList, StaffRoleBody
from serata.services import staff, staff_invitations
from serata.services.sessions import CurrentUser

router = Router("staff")


@router.get("/partner/staff", PARTNER_OWNER)
def list_staff(user: CurrentUser) -> StaffList:
    """List the partner's members and open invitations."""
    return fetch_staff(user.partner_id)


@router.post("/partner/staff/invitations", PARTNER_OWNER)
@rate_limits.limit_staff_invitations
def invite_staff(user: CurrentUser, json: StaffInvitationBody) -> None:
    """Email a single-use code to a colleague."""
    staff_invitations.invite_staff(user, json)


@router.delete("/partner/staff/invitations/<id:invitation_id>", PARTNER_OWNER)
def revoke_staff_invitation(user: CurrentUser, invitation_id: int) -> None:
    """Make an unused code invalid."""
    staff_invitations.revoke_staff_invitation(user.partner_id, invitation_id)


@router.post("/partner/staff/join", PARTNER_APPLICANT)
@rate_limits.limit_failures_per_user
def redeem_staff_code(user: CurrentUser, json: StaffCodeBody) -> None:
    """Join a partner with an emailed code, in place of Onboarding."""
    staff_invitations.redeem_staff_code(user.id, json.code)


@router.put("/partner/staff/<id:user_id>", PARTNER_OWNER)
def change_staff_role(user: CurrentUser, user_id: int, json: StaffRoleBody) -> None:
    """Make a member a manager or door staff."""
    staff.change_member_role(user, user_id, json.role)


@router.delete("/partner/staff/<id:user_id>", PARTNER_OWNER)
def remove_staff(user: CurrentUser, user_id: int) -> None:
    """End a member's access at once."""
    staff.remove_member(user, user_id)


@router.post("/partner/staff/<id:user_id>/ownership", PARTNER_OWNER)
def transfer_ownership(user: CurrentUser, user_id: int) -> None:
    """Make a member the owner. The caller becomes a manager."""
    staff.transfer_ownership(user, user_id)
