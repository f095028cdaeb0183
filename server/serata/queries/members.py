"""Accounts as moderators see them."""

from collections.abc import Collection

from sqlalchemy import bindparam, func

from serata.database import execute_statement
from serata.errors import NotFoundError
from serata.models.creator import CreatorProfile
from serata.models.partner import Partner, PartnerMember
from serata.models.user import User, UserStatus
from serata.queries.pagination import AnyRow
from serata.schemas.images import build_optional_image
from serata.schemas.members import MemberDetail, MemberSummary
from serata.services.cities import get_city
from serata.services.handles import SocialHandle
from serata.services.search_index import MEMBERS
from serata.services.suspension import is_suspendable

# The columns that `build_member_summary` reads, for every account that is not deleted.
MEMBER_SUMMARY = MEMBERS.add_columns(
    User.id.label("member_id"),
    User.role,
    User.status,
    User.email,
    func.coalesce(CreatorProfile.display_name, Partner.name).label("name"),
    func.coalesce(CreatorProfile.first_photo_name, Partner.cover_name).label("photo_name"),
)
_SUMMARIES = MEMBER_SUMMARY.where(User.id.in_(bindparam("member_ids")))
_DETAIL = MEMBER_SUMMARY.add_columns(
    User.status_reason,
    User.created_at,
    PartnerMember.role.label("member_role"),
    func.coalesce(CreatorProfile.home_city_slug, Partner.city_slug).label("city_slug"),
    CreatorProfile.social_platform,
    CreatorProfile.social_handle,
    CreatorProfile.score,
).where(User.id == bindparam("member_id"))


def fetch_member_summaries(member_ids: Collection[int]) -> dict[int, MemberSummary]:
    rows = execute_statement(_SUMMARIES, {"member_ids": member_ids})
    return {row.member_id: build_member_summary(row) for row in rows}


def fetch_member(member_id: int) -> MemberDetail:
    row = execute_statement(_DETAIL, {"member_id": member_id}).first()
    if row is None:
        raise NotFoundError(f"user {member_id} does not exist")
    handle = SocialHandle(row.social_platform, row.social_handle) if row.social_handle else None
    return MemberDetail(
        **dict(build_member_summary(row)),
        status_reason=row.status_reason,
        member_role=row.member_role,
        city_name=get_city(row.city_slug).name if row.city_slug else None,
        social_handle=row.social_handle,
        profile_url=handle.profile_url if handle else None,
        score=row.score,
        created_at=row.created_at,
        can_suspend=is_suspendable(row.role, row.status),
        can_reinstate=row.status is UserStatus.SUSPENDED,
    )


def build_member_summary(row: AnyRow) -> MemberSummary:
    return MemberSummary(
        id=row.member_id,
        role=row.role,
        status=row.status,
        name=row.name,
        email=row.email,
        photo=build_optional_image(row.photo_name),
    )
