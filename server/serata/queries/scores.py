"""A creator's own score, and the ratings behind it."""

from sqlalchemy import bindparam, select

from serata.database import execute_statement
from serata.models.access_request import AccessRequest
from serata.models.appeal import Appeal
from serata.models.creator import CreatorProfile
from serata.models.effective_columns import COVER_NAME
from serata.models.experience import Experience
from serata.models.partner import Partner
from serata.queries.attendee_views import (
    build_deliverable_status,
    build_score_values,
    fetch_attendee_row,
)
from serata.queries.pagination import AnyRow, PagedStatement
from serata.runtime import get_now
from serata.schemas.images import build_optional_image
from serata.schemas.pagination import PageQuery
from serata.schemas.scores import (
    OwnScore,
    RatingDetail,
    RatingPage,
    RatingSummary,
    ScoreEffect,
    ScoreValues,
)
from serata.services.attendee import Attendee, compute_refresh_seconds
from serata.services.attendee_store import build_attendee, select_attendees
from serata.services.cities import get_city
from serata.services.score_formula import Points
from serata.services.scoring import fetch_history

_SCORE = select(
    CreatorProfile.rated_count,
    CreatorProfile.score,
    CreatorProfile.punctuality,
    CreatorProfile.presence,
    CreatorProfile.content,
).where(CreatorProfile.user_id == bindparam("creator_id"))
_OWN_RATINGS = (
    select_attendees(Experience.title, Partner.name.label("partner_name"), COVER_NAME)
    .join(Partner, Partner.id == Experience.partner_id)
    .where(AccessRequest.creator_id == bindparam("creator_id"))
)
_RATINGS = PagedStatement(
    _OWN_RATINGS.where(Experience.start_at <= bindparam("now")),
    Experience.start_at,
    AccessRequest.experience_id,
    descending=True,
)
_RATING = _OWN_RATINGS.add_columns(Appeal.message, Appeal.decision_reason).where(
    AccessRequest.id == bindparam("request_id")
)


def fetch_score(creator_id: int) -> OwnScore:
    row = execute_statement(_SCORE, {"creator_id": creator_id}).one()
    values = ScoreValues.model_validate(row, from_attributes=True) if row.rated_count else None
    return OwnScore(rated_count=row.rated_count, values=values)


def fetch_ratings(creator_id: int, query: PageQuery) -> RatingPage:
    now = get_now()
    rows, next_cursor = _RATINGS.fetch_page(query, creator_id=creator_id, now=now)
    effects = _fetch_effects(creator_id)
    items = [_build_summary(row, build_attendee(row, now), effects) for row in rows]
    return RatingPage(items=items, next_cursor=next_cursor)


def fetch_rating(creator_id: int, request_id: int) -> RatingDetail:
    row = fetch_attendee_row(_RATING, creator_id=creator_id, request_id=request_id)
    attendee = build_attendee(row, get_now())
    return RatingDetail(
        **dict(_build_summary(row, attendee, _fetch_effects(creator_id))),
        check_in_at=attendee.check_in_at,
        can_appeal=attendee.can_appeal,
        appeal_deadline=attendee.appeal_deadline,
        appeal_message=row.message,
        decision_reason=row.decision_reason,
        refresh_in_seconds=compute_refresh_seconds([attendee]),
    )


def _fetch_effects(creator_id: int) -> dict[int, ScoreEffect]:
    """Return the effect of each rated request on the running score, by request id."""
    effects = {}
    total = Points()
    for entry in fetch_history(creator_id):
        if entry.points.rated_count:
            previous_score = total.compute_score()
            total += entry.points
            effects[entry.request_id] = ScoreEffect.model_validate(
                {"previous_score": previous_score, "resulting_score": total.compute_score()}
            )
    return effects


def _build_summary(
    row: AnyRow, attendee: Attendee, effects: dict[int, ScoreEffect]
) -> RatingSummary:
    return RatingSummary(
        id=attendee.request_id,
        title=row.title,
        partner_name=row.partner_name,
        cover=build_optional_image(row.cover_name),
        start_at=attendee.start_at,
        time_zone=get_city(attendee.city_slug).time_zone,
        attendance=attendee.attendance,
        deliverable=build_deliverable_status(attendee),
        appeal_state=attendee.appeal_state,
        values=build_score_values(attendee.points),
        effect=effects.get(attendee.request_id),
    )
