"""The one definition of a match, and the predicates that are built on it.

They take the bind parameters `creator_id` and `now`.
"""

from datetime import date, datetime

from sqlalchemy import (
    ColumnElement,
    SQLColumnExpression,
    and_,
    bindparam,
    exists,
    func,
    or_,
    select,
)

from serata.database import execute_statement
from serata.models.access_request import AccessRequest
from serata.models.creator import CreatorCity, CreatorProfile
from serata.models.experience import OPEN_EXPERIENCE_STATES, Experience, ExperienceType
from serata.models.invitation import Invitation
from serata.models.matching import MatchingExclusion
from serata.models.user import User, UserStatus
from serata.services.cities import get_city

DAYS_PER_WEEK = 7


def _build_weekday_predicate(weekday: ColumnElement[int]) -> ColumnElement[bool]:
    return CreatorProfile.weekday_mask.bitwise_rshift(weekday).bitwise_and(1) == 1


def _build_match_predicate(
    city_slug: SQLColumnExpression[str],
    experience_type: SQLColumnExpression[ExperienceType],
    local_date: SQLColumnExpression[date],
    local_minute: SQLColumnExpression[int],
) -> ColumnElement[bool]:
    window_start = CreatorProfile.available_from_minute
    window_end = CreatorProfile.available_to_minute
    crosses_midnight = window_start > window_end
    weekday = func.weekday(local_date)
    previous_weekday = (weekday + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK
    return and_(
        func.find_in_set(experience_type, CreatorProfile.interests) > 0,
        or_(
            and_(
                window_start <= local_minute,
                or_(window_end >= local_minute, crosses_midnight),
                _build_weekday_predicate(weekday),
            ),
            # After midnight, a window belongs to the day on which it opened.
            and_(
                crosses_midnight,
                window_end >= local_minute,
                _build_weekday_predicate(previous_weekday),
            ),
        ),
        exists()
        .where(CreatorCity.creator_id == CreatorProfile.user_id, CreatorCity.city_slug == city_slug)
        .correlate_except(CreatorCity),
    )


# These relate the `Experience` and the `CreatorProfile` of the enclosing statement.
IS_MATCH = _build_match_predicate(
    Experience.city_slug,
    Experience.type,
    Experience.local_start_date,
    Experience.local_start_minute,
)
IS_EXCLUDED = (
    exists()
    .where(
        MatchingExclusion.experience_id == Experience.id,
        MatchingExclusion.creator_id == CreatorProfile.user_id,
    )
    .correlate_except(MatchingExclusion)
)
IS_OPEN = and_(Experience.state.in_(OPEN_EXPERIENCE_STATES), Experience.start_at > bindparam("now"))
IS_CREATOR_INVITATION = and_(
    Invitation.experience_id == Experience.id, Invitation.creator_id == bindparam("creator_id")
)
# Not correlated, so MySQL reads the creator's invitations once and not per experience.
_IS_INVITED = Experience.id.in_(
    select(Invitation.experience_id)
    .where(Invitation.creator_id == bindparam("creator_id"))
    .correlate(None)
)
IS_IN_FEED = and_(IS_OPEN, or_(IS_MATCH, _IS_INVITED), ~IS_EXCLUDED)
# Requires an outer join to the creator's `AccessRequest`.
IS_VISIBLE = or_(AccessRequest.id.is_not(None), IS_IN_FEED)

_MATCHING_CREATOR_COUNT = (
    select(func.count())
    .join_from(CreatorProfile, User, User.id == CreatorProfile.user_id)
    .where(
        User.status == UserStatus.VERIFIED,
        _build_match_predicate(
            bindparam("city_slug"),
            bindparam("type", type_=Experience.type.type),
            bindparam("local_date"),
            bindparam("local_minute"),
        ),
    )
    # The profile's predicates discard most creators before any lookup.
    .prefix_with("STRAIGHT_JOIN")
)


def count_matching_creators(
    city_slug: str, experience_type: ExperienceType, start_at: datetime
) -> int:
    """Return how many verified creators such an experience would match."""
    local_start = start_at.astimezone(get_city(city_slug).zone_info)
    parameters = {
        "city_slug": city_slug,
        "type": experience_type,
        "local_date": local_start.date(),
        "local_minute": local_start.hour * 60 + local_start.minute,
    }
    count: int = execute_statement(_MATCHING_CREATOR_COUNT, parameters).scalar_one()
    return count
