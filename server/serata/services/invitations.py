"""Answering invitations, and storing their expiry."""

from sqlalchemy import bindparam, select, update

from serata.database import execute_statement
from serata.errors import ApiError, NotFoundError
from serata.models.access_request import AccessRequest
from serata.models.experience import Experience
from serata.models.invitation import Invitation, InvitationState
from serata.runtime import get_now
from serata.services.access_requests import request_access
from serata.services.live_updates import Topic, publish_change
from serata.services.match_rule import IS_OPEN

EXPIRY_BATCH_SIZE = 500


class InvitationExpiredError(ApiError):
    code = "invitation_expired"


_OWN_INVITATION = (
    select(Invitation.experience_id, Invitation.state, IS_OPEN.label("is_open"))
    .join_from(Invitation, Experience)
    .where(
        Invitation.id == bindparam("invitation_id"),
        Invitation.creator_id == bindparam("creator_id"),
    )
)
_END_SENT_INVITATIONS = update(Invitation).where(
    Invitation.id.in_(bindparam("invitation_ids", expanding=True)),
    Invitation.state == InvitationState.SENT,
)
# GROUP BY lets MySQL skip through the index, reading one entry per experience.
_INVITING_EXPERIENCES = (
    select(Invitation.experience_id)
    .where(Invitation.state == InvitationState.SENT)
    .group_by(Invitation.state, Invitation.experience_id)
    .subquery()
)
_ENDED_EXPERIENCE_ID = (
    select(Experience.id)
    .join(_INVITING_EXPERIENCES, _INVITING_EXPERIENCES.c.experience_id == Experience.id)
    .where(~IS_OPEN)
    .limit(1)
)
_SENT_INVITATIONS = (
    select(Invitation.id, Invitation.creator_id)
    .where(
        Invitation.state == InvitationState.SENT,
        Invitation.experience_id == bindparam("experience_id"),
    )
    .limit(EXPIRY_BATCH_SIZE)
)


def accept_invitation(creator_id: int, invitation_id: int) -> AccessRequest:
    """Request access to the invitation's experience. Raises `InvitationExpiredError`."""
    experience_id, is_expired = _find_invitation(creator_id, invitation_id)
    if is_expired:
        raise InvitationExpiredError(f"invitation {invitation_id} has expired")
    return request_access(creator_id, experience_id)


def dismiss_invitation(creator_id: int, invitation_id: int) -> None:
    """Dismiss a `sent` invitation. One in another state is left as it is."""
    _find_invitation(creator_id, invitation_id)
    _end_invitations([invitation_id], InvitationState.DISMISSED)
    publish_change([creator_id], Topic.INVITATIONS)


def expire_invitations() -> bool:
    """Store the expiry of a batch of invitations whose experience has started or is cancelled.

    Reads and answers compare with the experience themselves, so no rule waits for this job.
    """
    experience_id = execute_statement(_ENDED_EXPERIENCE_ID, {"now": get_now()}).scalar()
    if experience_id is None:
        return False
    rows = execute_statement(_SENT_INVITATIONS, {"experience_id": experience_id}).all()
    _end_invitations([row.id for row in rows], InvitationState.EXPIRED)
    publish_change([row.creator_id for row in rows], Topic.INVITATIONS)
    return True


def _find_invitation(creator_id: int, invitation_id: int) -> tuple[int, bool]:
    """Return the invitation's experience id and whether it has expired."""
    parameters = {"creator_id": creator_id, "invitation_id": invitation_id, "now": get_now()}
    row = execute_statement(_OWN_INVITATION, parameters).first()
    if row is None:
        raise NotFoundError(f"invitation {invitation_id} does not exist")
    return row.experience_id, row.state is InvitationState.EXPIRED or not row.is_open


def _end_invitations(invitation_ids: list[int], state: InvitationState) -> None:
    execute_statement(_END_SENT_INVITATIONS, {"invitation_ids": invitation_ids, "state": state})
