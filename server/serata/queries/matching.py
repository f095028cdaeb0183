from sqlalchemy import and_, bindparam, exists, func, or_, select, true

from serata.database import execute_statement
from serata.errors import NotFoundError
from serata.models.access_request import AccessRequest
from serata.models.creator import CreatorProfile
from serata.models.experience import Experience
from serata.models.invitation import Invitation
from serata.models.matching import MatchingTask
from serata.models.partner import Partner
from serata.models.user import User, UserStatus
from serata.queries.experience_previews import PREVIEW_COLUMNS, get_preview_fields
from serata.queries.pagination import AnyRow, PagedStatement
from serata.queries.search import LIKE_ESCAPE, escape_like_pattern
from serata.runtime import get_now
from serata.schemas.images import build_optional_image
from serata.schemas.matching import (
    MatchingCreator,
    MatchingCreatorPage,
    MatchingCreatorQuery,
    MatchingExperience,
    MatchingExperiencePage,
    MatchingExperienceQuery,
)
from serata.services.cities import get_city
from serata.services.match_rule import IS_EXCLUDED, IS_MATCH, IS_OPEN
from serata.services.matching_override import can_invite

_CITY = bindparam("city", type_=Experience.city_slug.type)
_OPEN_EXPERIENCES = (
    select(
        Experience.id,
        *PREVIEW_COLUMNS,
        select(func.count())
        .where(Invitation.experience_id == Experience.id)
        .label("invitation_count"),
        select(func.count())
        .where(AccessRequest.experience_id == Experience.id)
        .label("request_count"),
        or_(
            Experience.matching_due_at.is_not(None),
            exists().where(MatchingTask.experience_id == Experience.id),
        ).label("is_matching_pending"),
    )
    .join_from(Experience, Partner)
    .where(IS_OPEN)
    .prefix_with("STRAIGHT_JOIN")
)
_EXPERIENCE = _OPEN_EXPERIENCES.where(Experience.id == bindparam("experience_id"))
_EXPERIENCES = PagedStatement(
    _OPEN_EXPERIENCES.where(or_(_CITY.is_(None), Experience.city_slug == _CITY)).with_hint(
        Experience, "FORCE INDEX (ix_experiences_feed)"
    ),
    Experience.start_at,
    Experience.id,
)

_CREATORS = (
    select(
        CreatorProfile.user_id,
        CreatorProfile.display_name,
        CreatorProfile.first_photo_name,
        CreatorProfile.home_city_slug,
        CreatorProfile.score,
        CreatorProfile.ranking_score,
        IS_MATCH.label("is_match"),
        IS_EXCLUDED.label("is_excluded"),
        Invitation.state.label("invitation_state"),
        AccessRequest.state.label("request_state"),
        AccessRequest.decline_cause,
    )
    .select_from(Experience)
    .join(CreatorProfile, true())
    .join(User, User.id == CreatorProfile.user_id)
    .outerjoin(
        Invitation,
        and_(Invitation.experience_id == Experience.id, Invitation.creator_id == User.id),
    )
    .outerjoin(
        AccessRequest,
        and_(AccessRequest.experience_id == Experience.id, AccessRequest.creator_id == User.id),
    )
    .where(Experience.id == bindparam("experience_id"), User.status == UserStatus.VERIFIED)
    .prefix_with("STRAIGHT_JOIN")
)
_INVOLVED_CREATORS = PagedStatement(
    _CREATORS.where(
        or_(IS_MATCH, Invitation.id.is_not(None), AccessRequest.id.is_not(None), IS_EXCLUDED)
    ),
    CreatorProfile.ranking_score,
    CreatorProfile.user_id,
    descending=True,
)
_SEARCHED_CREATORS = PagedStatement(
    _CREATORS.where(
        CreatorProfile.display_name.like(bindparam("name_pattern"), escape=LIKE_ESCAPE)
    ),
    CreatorProfile.display_name,
    CreatorProfile.user_id,
)


def fetch_matching_experiences(query: MatchingExperienceQuery) -> MatchingExperiencePage:
    rows, next_cursor = _EXPERIENCES.fetch_page(query, city=query.city, now=get_now())
    return MatchingExperiencePage(
        items=[_build_experience(row) for row in rows], next_cursor=next_cursor
    )


def fetch_matching_experience(experience_id: int) -> MatchingExperience:
    row = execute_statement(_EXPERIENCE, {"experience_id": experience_id, "now": get_now()}).first()
    if row is None:
        raise NotFoundError(f"no open experience has id={experience_id}")
    return _build_experience(row)


def fetch_matching_creators(experience_id: int, query: MatchingCreatorQuery) -> MatchingCreatorPage:
    statement = _SEARCHED_CREATORS if query.search else _INVOLVED_CREATORS
    rows, next_cursor = statement.fetch_page(
        query, experience_id=experience_id, name_pattern=f"{escape_like_pattern(query.search)}%"
    )
    return MatchingCreatorPage(items=[_build_creator(row) for row in rows], next_cursor=next_cursor)


def _build_experience(row: AnyRow) -> MatchingExperience:
    return MatchingExperience(
        id=row.id,
        invitation_count=row.invitation_count,
        request_count=row.request_count,
        is_matching_pending=row.is_matching_pending,
        **get_preview_fields(row),
    )


def _build_creator(row: AnyRow) -> MatchingCreator:
    return MatchingCreator(
        id=row.user_id,
        display_name=row.display_name,
        photo=build_optional_image(row.first_photo_name),
        city_name=get_city(row.home_city_slug).name,
        score=row.score,
        is_match=row.is_match,
        is_excluded=row.is_excluded,
        invitation_state=row.invitation_state,
        request_state=row.request_state,
        can_invite=can_invite(row.invitation_state, row.request_state, row.decline_cause),
    )
