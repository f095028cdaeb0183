"""The one definition of a match, and the predicates that are built on it.

They take the bind parameters `creator_id` and `now`.
"""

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

from serata.models.access_request import AccessRequest
from serata.models.creator import DAYS_PER_WEEK, CreatorCity, CreatorProfile, MatchPreferences
from serata.models.experience import OPEN_EXPERIENCE_STATES, Experience, ExperienceType
from serata.models.invitation import Invitation
from serata.models.matching import MatchingExclusion


def build_preference_predicate(
    preferences: type[MatchPreferences],
    experience_type: SQLColumnExpression[ExperienceType],
    weekday: SQLColumnExpression[int],
    local_minute: SQLColumnExpression[int],
) -> ColumnElement[bool]:
    """Test the interests and the availability in the table `preferences`."""

    def build_weekday_predicate(day: SQLColumnExpression[int]) -> ColumnElement[bool]:
        return preferences.weekday_mask.bitwise_rshift(day).bitwise_and(1) == 1

    window_start = preferences.available_from_minute
    window_end = preferences.available_to_minute
    crosses_midnight = window_start > window_end
    previous_weekday = (weekday + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK
    return and_(
        func.find_in_set(experience_type, preferences.interests) > 0,
        or_(
            and_(
                window_start <= local_minute,
                or_(window_end >= local_minute, crosses_midnight),
                build_weekday_predicate(weekday),
            ),
            # After midnight, a window belongs to the day on which it opened.
            and_(
                crosses_midnight,
                window_end >= local_minute,
                build_weekday_predicate(previous_weekday),
            ),
        ),
    )


# These relate the `Experience` and the `CreatorProfile` of the enclosing statement.
_IS_PREFERRED = build_preference_predicate(
    CreatorProfile,
    Experience.type,
    func.weekday(Experience.local_start_date),
    Experience.local_start_minute,
)


def _build_match_predicate(creator_id: SQLColumnExpression[int]) -> ColumnElement[bool]:
    city_slugs = select(CreatorCity.city_slug).where(CreatorCity.creator_id == creator_id)
    return and_(_IS_PREFERRED, Experience.city_slug.in_(city_slugs.correlate_except(CreatorCity)))


IS_MATCH = _build_match_predicate(CreatorProfile.user_id)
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
# Not correlated, so MySQL reads the creator's cities and invitations once, not per experience.
_IS_CREATOR_MATCH = _build_match_predicate(bindparam("creator_id"))
_IS_INVITED = Experience.id.in_(
    select(Invitation.experience_id)
    .where(Invitation.creator_id == bindparam("creator_id"))
    .correlate(None)
)
IS_IN_FEED = and_(IS_OPEN, or_(_IS_CREATOR_MATCH, _IS_INVITED), ~IS_EXCLUDED)
# Requires an outer join to the creator's `AccessRequest`.
IS_VISIBLE = or_(AccessRequest.id.is_not(None), IS_IN_FEED)
