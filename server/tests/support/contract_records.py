"""The stored records that take the place of generated ids, so that a request gets past 404."""

import re
import uuid

from sqlalchemy import select

from serata.database import db
from serata.models.access_request import AccessRequest
from serata.models.appeal import Appeal
from serata.models.community import CommunityPost
from serata.models.deliverable import Story
from serata.models.experience import Experience
from serata.models.invitation import Invitation
from serata.models.partner import PartnerMember
from serata.models.staff_invitation import StaffInvitation
from serata.models.ticket import Ticket
from serata.models.user import UserRole
from serata.models.verification import Verification
from tests.support.factories import create_creator, create_upload, save_record


def create_field_values(user):
    """Store a ticket, an upload and a creator, and return the fields that can refer to records."""
    save_record(Ticket(user_id=user.id, idempotency_key=str(uuid.uuid4()), subject="a", body="b"))
    upload_name = create_upload(user)
    return {
        "city": "bucuresti",
        "extraCities": ["iasi"],
        "creatorId": str(create_creator().user_id),
        "photos": [upload_name],
        **dict.fromkeys(["cover", "coverId", "photoId"], upload_name),
        "revision": 1,
    }


def list_path_values(path, user):
    """Return the values of the parameters in `path`, once for each record that may fit."""
    names = re.findall(r"{(\w+)}", path)
    if not names:
        return [{}]
    is_staff_invitation = path.startswith("/partner/staff/invitations")
    statement = select(StaffInvitation.id) if is_staff_invitation else _select_ids(names[-1], user)
    rows = sorted(db.session.execute(statement))
    return [dict(zip(names, map(str, row), strict=True)) for row in rows]


def _select_ids(name, user):
    own_experience_ids = select(Experience.id).filter_by(partner_id=user.member_partner_id)
    request_ids = {
        UserRole.CREATOR: select(AccessRequest.id).filter_by(creator_id=user.id),
        UserRole.PARTNER: select(AccessRequest.id).where(
            AccessRequest.experience_id.in_(own_experience_ids)
        ),
        UserRole.MODERATOR: select(Appeal.request_id),
    }[user.role]
    return {
        "experience_id": own_experience_ids if user.member_role else select(Experience.id),
        "request_id": request_ids,
        "story_id": select(Story.request_id, Story.id).where(Story.request_id.in_(request_ids)),
        "invitation_id": select(Invitation.id).filter_by(creator_id=user.id),
        "post_id": select(CommunityPost.id),
        "member_id": select(CommunityPost.author_id).where(CommunityPost.author_id != user.id),
        "user_id": select(PartnerMember.user_id).filter_by(partner_id=user.member_partner_id),
        "ticket_id": select(Ticket.id),
        "verification_id": select(Verification.id),
    }[name]
