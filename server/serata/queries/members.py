"""Accounts as moderators see them."""

from collections.abc import Collection

from sqlalchemy import String, and_, bindparam, func, or_, select, true

from serata.database import execute_statement
from serata.errors import NotFoundError
from serata.models.creator import CreatorProfile, SocialPlatform
from serata.models.partner import Partner, PartnerMember
from serata.models.user import User, UserRole, UserStatus
from serata.queries.pagination import AnyRow, PagedStatement
from serata.queries.search import LIKE_ESCAPE, escape_like_pattern
from serata.schemas.images import build_optional_image
from serata.schemas.members import (
    MemberDetail,
    MemberFilter,
    MemberPage,
    MemberSearchQuery,
    MemberSummary,
)
from serata.services.cities import get_city
from serata.services.handles import SocialHandle
from serata.services.suspension import is_suspendable

# The columns that `build_member_summary` reads, for every account that is not deleted.
MEMBER_SUMMARY = (
    select(
        User.id.label("member_id"),
        User.role,
        User.status,
        User.email,
        func.coalesce(CreatorProfile.display_name, Partner.name).label("name"),
        func.coalesce(CreatorProfile.first_photo_name, Partner.cover_name).label("photo_name"),
    )
    .select_from(User)
    .outerjoin(CreatorProfile, CreatorProfile.user_id == User.id)
    .outerjoin(PartnerMember, PartnerMember.user_id == User.id)
    .outerjoin(Partner, Partner.id == PartnerMember.partner_id)
    .where(User.status != UserStatus.DELETED)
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

_SEARCH = bindparam("search", type_=String)
# The first two use an index. The last scans the members, newest first, until a page is full.
# The collations of these columns ignore diacritics, except the email's.
_SEARCH_PREDICATES = {
    "handle": and_(
        CreatorProfile.social_platform.in_(SocialPlatform),
        CreatorProfile.social_handle.startswith(_SEARCH, escape=LIKE_ESCAPE),
    ),
    "email": User.email.startswith(_SEARCH, escape=LIKE_ESCAPE),
    "text": or_(
        CreatorProfile.display_name.contains(_SEARCH, escape=LIKE_ESCAPE),
        CreatorProfile.social_handle.contains(_SEARCH, escape=LIKE_ESCAPE),
        Partner.name.contains(_SEARCH, escape=LIKE_ESCAPE),
        User.email.contains(_SEARCH, escape=LIKE_ESCAPE),
    ),
}
_FILTER_PREDICATES = {
    MemberFilter.ALL: true(),
    MemberFilter.CREATORS: User.role == UserRole.CREATOR,
    MemberFilter.PARTNERS: User.role == UserRole.PARTNER,
    MemberFilter.SUSPENDED: User.status == UserStatus.SUSPENDED,
}
_SEARCHES = {
    (member_filter, search_kind): PagedStatement(
        MEMBER_SUMMARY.add_columns(User.id).where(filter_predicate, search_predicate),
        User.id,
        descending=True,
    )
    for member_filter, filter_predicate in _FILTER_PREDICATES.items()
    for search_kind, search_predicate in _SEARCH_PREDICATES.items()
}


def fetch_members(query: MemberSearchQuery) -> MemberPage:
    search_kind = _classify_search(query.search)
    search = escape_like_pattern(query.search.lower().removeprefix("@"))
    rows, next_cursor = _SEARCHES[query.filter, search_kind].fetch_page(query, search=search)
    return MemberPage(items=[build_member_summary(row) for row in rows], next_cursor=next_cursor)


def _classify_search(search: str) -> str:
    if search.startswith("@"):
        return "handle"
    return "email" if "@" in search else "text"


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
