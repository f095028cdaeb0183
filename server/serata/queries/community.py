from typing import Any

from sqlalchemy import bindparam, exists, select

from serata.models.community import CommunityPost, MemberBlock, PostState
from serata.models.creator import CreatorProfile
from serata.models.report import PostReport
from serata.models.user import User, UserRole, UserStatus
from serata.queries.pagination import AnyRow, PagedStatement
from serata.schemas.community import BlockedMemberPage, CommunityMember, PostPage, PostView
from serata.schemas.images import build_optional_image
from serata.schemas.pagination import PageQuery
from serata.services.cities import get_city
from serata.services.sessions import CurrentUser

_VIEWER_ID = bindparam("viewer_id", type_=User.id.type)
_MEMBER_COLUMNS = (
    CreatorProfile.user_id,
    CreatorProfile.display_name,
    CreatorProfile.home_city_slug,
    CreatorProfile.first_photo_name,
)

# The columns that `build_post_fields` reads.
POST_CONTENT = (
    select(
        CommunityPost.id,
        CommunityPost.author_id,
        CommunityPost.text,
        CommunityPost.photo_name,
        CommunityPost.created_at,
        User.role,
        *_MEMBER_COLUMNS,
    )
    .outerjoin(User, User.id == CommunityPost.author_id)
    .outerjoin(CreatorProfile, CreatorProfile.user_id == CommunityPost.author_id)
)

_POSTS = PagedStatement(
    POST_CONTENT.add_columns(
        exists()
        .where(PostReport.post_id == CommunityPost.id, PostReport.reporter_id == _VIEWER_ID)
        .label("is_reported")
    ).where(
        CommunityPost.state == PostState.VISIBLE,
        ~exists().where(
            MemberBlock.blocker_id == _VIEWER_ID, MemberBlock.blocked_id == CommunityPost.author_id
        ),
        ~exists().where(
            MemberBlock.blocker_id == CommunityPost.author_id, MemberBlock.blocked_id == _VIEWER_ID
        ),
    ),
    CommunityPost.id,
    descending=True,
)

_BLOCKED_MEMBERS = PagedStatement(
    select(*_MEMBER_COLUMNS)
    .join(MemberBlock, MemberBlock.blocked_id == CreatorProfile.user_id)
    .join(User, User.id == CreatorProfile.user_id)
    .where(MemberBlock.blocker_id == _VIEWER_ID, User.status != UserStatus.DELETED),
    CreatorProfile.display_name,
    CreatorProfile.user_id,
)


def fetch_posts(viewer: CurrentUser, query: PageQuery) -> PostPage:
    rows, next_cursor = _POSTS.fetch_page(query, viewer_id=viewer.id)
    return PostPage(items=[_build_post(row, viewer) for row in rows], next_cursor=next_cursor)


def fetch_blocked_members(viewer_id: int, query: PageQuery) -> BlockedMemberPage:
    rows, next_cursor = _BLOCKED_MEMBERS.fetch_page(query, viewer_id=viewer_id)
    return BlockedMemberPage(items=[_build_member(row) for row in rows], next_cursor=next_cursor)


def build_post_fields(row: AnyRow) -> dict[str, Any]:
    """Return the fields of `PostContent` from a row of `POST_CONTENT`."""
    return {
        "id": row.id,
        "author": _build_member(row) if row.user_id else None,
        "is_by_moderator": row.role is UserRole.MODERATOR,
        "text": row.text,
        "photo": build_optional_image(row.photo_name),
        "created_at": row.created_at,
    }


def _build_post(row: AnyRow, viewer: CurrentUser) -> PostView:
    is_own = row.author_id == viewer.id
    return PostView(
        **build_post_fields(row),
        is_reported=row.is_reported,
        can_report=not is_own and not row.is_reported,
        can_block=not is_own and row.role is viewer.role is UserRole.CREATOR,
        can_delete=is_own,
    )


def _build_member(row: AnyRow) -> CommunityMember:
    return CommunityMember(
        id=row.user_id,
        display_name=row.display_name,
        city_name=get_city(row.home_city_slug).name,
        photo=build_optional_image(row.first_photo_name),
    )
