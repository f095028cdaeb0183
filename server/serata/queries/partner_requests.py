"""The requests for one experience, with only what a partner may know about each creator."""

from datetime import datetime

from sqlalchemy import bindparam, select

from serata.models.access_request import (
    ATTENDEE_REQUEST_STATES,
    REVERSIBLE_DECLINE_CAUSES,
    AccessRequest,
    AccessRequestState,
)
from serata.models.creator import CreatorProfile
from serata.models.experience import (
    OPEN_EXPERIENCE_STATES,
    Experience,
    ExperienceState,
    get_current_state,
)
from serata.models.user import User, UserStatus
from serata.queries.account import PHOTO_COLUMNS, build_photos, sort_interests
from serata.queries.pagination import AnyRow, PagedStatement
from serata.runtime import get_now
from serata.schemas.partner_requests import (
    PartnerRequest,
    PartnerRequestPage,
    PartnerRequestQuery,
    RequestAction,
    RequesterRating,
    RequestGroup,
)
from serata.services.experience_access import get_partner_experience

# Negated, so that one ascending order puts the best score first and, among equals, the oldest.
_NEGATED_SCORE = (-CreatorProfile.ranking_score).label("negated_score")

_REQUESTS = (
    select(
        AccessRequest.id,
        AccessRequest.state,
        AccessRequest.waitlist_position,
        AccessRequest.decline_cause,
        AccessRequest.check_in_at,
        CreatorProfile.display_name,
        *PHOTO_COLUMNS,
        CreatorProfile.follower_count,
        CreatorProfile.interests,
        CreatorProfile.score,
        CreatorProfile.punctuality,
        CreatorProfile.presence,
        CreatorProfile.content,
        CreatorProfile.rated_count,
        CreatorProfile.delivered_count,
        CreatorProfile.settled_deliverable_count,
        Experience.state.label("experience_state"),
        Experience.start_at,
        _NEGATED_SCORE,
    )
    .join_from(Experience, AccessRequest)
    .join(CreatorProfile, CreatorProfile.user_id == AccessRequest.creator_id)
    .join(User, User.id == AccessRequest.creator_id)
    .where(
        Experience.id == bindparam("experience_id"),
        Experience.partner_id == bindparam("partner_id"),
        User.status != UserStatus.DELETED,
    )
)


def _build_ranked_statement(*states: AccessRequestState) -> PagedStatement:
    statement = _REQUESTS.where(AccessRequest.state.in_(states))
    return PagedStatement(statement, _NEGATED_SCORE, AccessRequest.id)


_STATEMENTS_BY_GROUP = {
    RequestGroup.REQUESTED: _build_ranked_statement(AccessRequestState.REQUESTED),
    RequestGroup.CONFIRMED: _build_ranked_statement(*ATTENDEE_REQUEST_STATES),
    RequestGroup.DECLINED: _build_ranked_statement(AccessRequestState.DECLINED),
    RequestGroup.WAITLISTED: PagedStatement(
        _REQUESTS.where(AccessRequest.state == AccessRequestState.WAITLISTED),
        AccessRequest.waitlist_position,
    ),
}


def fetch_request_page(
    partner_id: int, experience_id: int, query: PartnerRequestQuery
) -> PartnerRequestPage:
    """Raises `NotFoundError` unless `partner_id` owns the experience."""
    rows, next_cursor = _STATEMENTS_BY_GROUP[query.group].fetch_page(
        query, partner_id=partner_id, experience_id=experience_id
    )
    if not rows:
        # Another partner's experience also gives no rows.
        get_partner_experience(partner_id, experience_id)
    now = get_now()
    return PartnerRequestPage(
        items=[_build_request(row, now) for row in rows], next_cursor=next_cursor
    )


def _build_request(row: AnyRow, now: datetime) -> PartnerRequest:
    is_rated = row.score is not None
    return PartnerRequest(
        id=row.id,
        state=row.state,
        waitlist_position=row.waitlist_position,
        decline_cause=row.decline_cause,
        display_name=row.display_name,
        photos=build_photos(row),
        follower_count=row.follower_count,
        interests=sort_interests(row.interests),
        rating=RequesterRating.model_validate(row, from_attributes=True) if is_rated else None,
        delivered_count=row.delivered_count,
        settled_deliverable_count=row.settled_deliverable_count,
        allowed_actions=_list_allowed_actions(row, now),
    )


def _list_allowed_actions(row: AnyRow, now: datetime) -> list[RequestAction]:
    experience_state = get_current_state(row.experience_state, row.start_at, now)
    if experience_state not in OPEN_EXPERIENCE_STATES:
        return []
    has_capacity = experience_state is ExperienceState.PUBLISHED
    match row.state:
        case AccessRequestState.REQUESTED if has_capacity:
            return [RequestAction.CONFIRM, RequestAction.DECLINE]
        case AccessRequestState.WAITLISTED if has_capacity and row.waitlist_position == 1:
            return [RequestAction.PROMOTE, RequestAction.DECLINE]
        case AccessRequestState.CONFIRMED:
            return [] if row.check_in_at else [RequestAction.RELEASE]
        case AccessRequestState.ATTENDED:
            return []
        case AccessRequestState.DECLINED:
            return [RequestAction.REOPEN] if row.decline_cause in REVERSIBLE_DECLINE_CAUSES else []
        case _:
            return [RequestAction.DECLINE]
