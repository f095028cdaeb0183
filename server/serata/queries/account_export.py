"""A user's copy of their data. It holds no secret, and no personal value of another member."""

from typing import Any

from pydantic.alias_generators import to_camel
from sqlalchemy import BigInteger, Select, bindparam, select

from serata.database import execute_statement
from serata.models.access_request import AccessRequest
from serata.models.appeal import Appeal
from serata.models.community import CommunityPost, MemberBlock
from serata.models.deliverable import Deliverable, Story
from serata.models.experience import Experience
from serata.models.invitation import Invitation
from serata.models.matching import MatchingExclusion
from serata.models.moderator_action import ModeratorAction
from serata.models.notification import Notification
from serata.models.partner import MemberRole, PartnerMember
from serata.models.report import ExperienceReport, PostReport
from serata.models.ticket import Ticket
from serata.models.upload import Upload
from serata.queries.account import fetch_me
from serata.runtime import get_now, get_settings
from serata.schemas.account import AccountExport
from serata.schemas.images import build_image

_USER_ID = bindparam("user_id", type_=BigInteger)
_REQUEST_IDS = select(AccessRequest.id).filter_by(creator_id=_USER_ID)
_MANAGED_PARTNER_IDS = select(PartnerMember.partner_id).where(
    PartnerMember.user_id == _USER_ID, PartnerMember.role != MemberRole.DOOR_STAFF
)

_STATEMENTS_BY_CATEGORY: dict[str, Select[*tuple[Any, ...]]] = {
    "invitations": (
        select(Invitation, Experience.title)
        .join(Experience)
        .where(Invitation.creator_id == _USER_ID)
    ),
    "exclusions": select(MatchingExclusion).filter_by(creator_id=_USER_ID),
    "requests": (
        select(AccessRequest, Experience.title, Experience.start_at)
        .join(Experience)
        .where(AccessRequest.creator_id == _USER_ID)
    ),
    "deliverables": select(Deliverable).where(Deliverable.request_id.in_(_REQUEST_IDS)),
    "stories": select(Story).where(Story.request_id.in_(_REQUEST_IDS)),
    "appeals": select(Appeal).where(Appeal.request_id.in_(_REQUEST_IDS)),
    "experiences": select(Experience).where(Experience.partner_id.in_(_MANAGED_PARTNER_IDS)),
    "posts": select(CommunityPost).filter_by(author_id=_USER_ID),
    "blocks": select(MemberBlock).filter_by(blocker_id=_USER_ID),
    "postReports": select(PostReport).filter_by(reporter_id=_USER_ID),
    "experienceReports": select(ExperienceReport).filter_by(reporter_id=_USER_ID),
    "tickets": select(Ticket).filter_by(user_id=_USER_ID),
    "notifications": select(Notification).filter_by(user_id=_USER_ID),
    "moderatorDecisions": select(
        ModeratorAction.kind, ModeratorAction.reason, ModeratorAction.created_at
    ).filter_by(affected_user_id=_USER_ID),
}
_UPLOAD_NAMES = select(Upload.name).filter_by(owner_id=_USER_ID)
_INTERNAL_COLUMN_NAMES = {"idempotency_key", "content_key", "email_due_at", "matching_due_at"}


def fetch_account_export(user_id: int) -> AccountExport:
    records = {
        category: _fetch_records(statement, user_id)
        for category, statement in _STATEMENTS_BY_CATEGORY.items()
    }
    records["photos"] = _fetch_photos(user_id)
    return AccountExport(exported_at=get_now(), account=fetch_me(user_id), records=records)


def _fetch_records(statement: Select[*tuple[Any, ...]], user_id: int) -> list[dict[str, object]]:
    return [
        {to_camel(name): value for name, value in row.items() if name not in _INTERNAL_COLUMN_NAMES}
        for row in execute_statement(statement, {"user_id": user_id}).mappings()
    ]


def _fetch_photos(user_id: int) -> list[dict[str, object]]:
    base_url = get_settings().public_url.rstrip("/")
    names = execute_statement(_UPLOAD_NAMES, {"user_id": user_id}).scalars()
    return [{"name": name, "url": base_url + build_image(name).url} for name in names]
