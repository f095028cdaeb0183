from typing import Any

from sqlalchemy import Select, bindparam, func, or_, select

from serata.database import execute_statement
from serata.models.access_request import AccessRequest, AccessRequestState
from serata.models.experience import Experience
from serata.models.invitation import Invitation, InvitationState
from serata.models.partner import Partner
from serata.queries.experience_previews import PREVIEW_COLUMNS, get_preview_fields
from serata.queries.pagination import PagedStatement
from serata.runtime import get_now
from serata.schemas.discovery import InvitationCard, InvitationPage
from serata.schemas.pagination import PageQuery
from serata.services.match_rule import IS_OPEN
from serata.services.request_states import IS_CREATOR_REQUEST

_UNANSWERED: Select[*tuple[Any, ...]] = (
    select()
    .select_from(Invitation)
    .join(Experience, Experience.id == Invitation.experience_id)
    .outerjoin(AccessRequest, IS_CREATOR_REQUEST)
    .where(
        Invitation.creator_id == bindparam("creator_id"),
        Invitation.state == InvitationState.SENT,
        IS_OPEN,
        # An invitation that was sent during the request's transaction stays `sent`.
        or_(AccessRequest.id.is_(None), AccessRequest.state == AccessRequestState.WITHDRAWN),
    )
)
_INVITATIONS = PagedStatement(
    _UNANSWERED.add_columns(Invitation.id, Invitation.experience_id, *PREVIEW_COLUMNS).join(
        Partner, Partner.id == Experience.partner_id
    ),
    Invitation.id,
    descending=True,
)
_INVITATION_COUNT = _UNANSWERED.add_columns(func.count())


def fetch_invitations(creator_id: int, query: PageQuery) -> InvitationPage:
    rows, next_cursor = _INVITATIONS.fetch_page(query, creator_id=creator_id, now=get_now())
    items = [
        InvitationCard(id=row.id, experience_id=row.experience_id, **get_preview_fields(row))
        for row in rows
    ]
    return InvitationPage(items=items, next_cursor=next_cursor)


def count_invitations(creator_id: int) -> int:
    parameters = {"creator_id": creator_id, "now": get_now()}
    count: int = execute_statement(_INVITATION_COUNT, parameters).scalar_one()
    return count
