from serata.http.access import CREATOR
from serata.http.router import Router
from serata.queries.invitations import count_invitations, fetch_invitations
from serata.schemas.access_requests import RequestReceipt, build_request_receipt
from serata.schemas.discovery import InvitationCount, InvitationPage
from serata.schemas.pagination import PageQuery
from serata.services import invitations
from serata.services.sessions import CurrentUser

router = Router("invitations")


@router.get("/invitations", CREATOR)
def list_invitations(user: CurrentUser, query: PageQuery) -> InvitationPage:
    """List the caller's unanswered invitations, newest first."""
    return fetch_invitations(user.id, query)


@router.get("/invitations/count", CREATOR)
def get_invitation_count(user: CurrentUser) -> InvitationCount:
    """Count the caller's unanswered invitations."""
    return InvitationCount(count=count_invitations(user.id))


@router.post("/invitations/<id:invitation_id>/accept", CREATOR)
def accept_invitation(user: CurrentUser, invitation_id: int) -> RequestReceipt:
    """Accept an invitation, which creates a request."""
    return build_request_receipt(invitations.accept_invitation(user.id, invitation_id))


@router.post("/invitations/<id:invitation_id>/dismiss", CREATOR)
def dismiss_invitation(user: CurrentUser, invitation_id: int) -> None:
    """Dismiss an invitation. Its experience stays in the feed."""
    invitations.dismiss_invitation(user.id, invitation_id)
