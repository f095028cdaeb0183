"""Starting each city's daily run: its candidates first, then one task per experience."""

from datetime import date, time

from sqlalchemy import bindparam, delete, func, insert, select, true

from serata.database import db, execute_statement
from serata.models.creator import CreatorCity, CreatorProfile
from serata.models.experience import Experience, ExperienceState
from serata.models.invitation import Invitation
from serata.models.matching import DailyMatchingRun, MatchingCandidate, MatchingTask
from serata.models.user import User, UserStatus
from serata.runtime import get_now
from serata.services.cities import list_cities
from serata.services.invitation_quotas import IS_BELOW_CAP, lock_matching

DAILY_RUN_TIME = time(9)
CREATOR_ID_RANGE_SIZE = 2000

_DELETE_CANDIDATES = delete(MatchingCandidate).where(
    MatchingCandidate.city_slug == bindparam("city"),
    MatchingCandidate.creator_id.between(bindparam("first_id"), bindparam("last_id")),
)
_INSERT_CANDIDATES = insert(MatchingCandidate).from_select(
    ["creator_id", "city_slug", "ranking_score"],
    select(CreatorCity.creator_id, CreatorCity.city_slug, CreatorProfile.ranking_score)
    .join(CreatorProfile, CreatorProfile.user_id == CreatorCity.creator_id)
    .join(User, User.id == CreatorCity.creator_id)
    .where(
        CreatorCity.city_slug == bindparam("city"),
        CreatorCity.creator_id.between(bindparam("first_id"), bindparam("last_id")),
        User.status == UserStatus.VERIFIED,
        IS_BELOW_CAP,
    )
    .prefix_with("STRAIGHT_JOIN"),
)
_NEXT_CREATOR_ID = select(func.min(CreatorCity.creator_id)).where(
    CreatorCity.city_slug == bindparam("city"), CreatorCity.creator_id > bindparam("last_id")
)
_INSERT_TASKS = (
    insert(MatchingTask)
    .from_select(
        ["experience_id", "is_daily", "invitation_count"],
        select(
            Experience.id,
            true(),
            select(func.count()).where(Invitation.experience_id == Experience.id).scalar_subquery(),
        ).where(
            Experience.city_slug == bindparam("city"),
            Experience.state == ExperienceState.PUBLISHED,
            Experience.start_at > bindparam("now"),
        ),
    )
    # An experience that already has a task keeps it.
    .prefix_with("IGNORE")
)


def start_daily_matching() -> bool:
    """Advance the start of one city's run, once per local day from 09:00."""
    lock_matching()
    runs = {run.city_slug: run for run in db.session.scalars(select(DailyMatchingRun))}
    for city in list_cities():
        local_now = get_now().astimezone(city.zone_info)
        run = runs.get(city.slug) or DailyMatchingRun(city_slug=city.slug, local_date=date.min)
        if run.local_date < local_now.date() and local_now.time() >= DAILY_RUN_TIME:
            run.local_date = local_now.date()
            run.next_creator_id = 1
            db.session.add(run)
        if run.next_creator_id:
            run.next_creator_id = _copy_candidates(city.slug, run.next_creator_id)
            if run.next_creator_id is None:
                execute_statement(_INSERT_TASKS, {"city": city.slug, "now": get_now()})
            return True
    return False


def _copy_candidates(city_slug: str, first_id: int) -> int | None:
    """Replace the candidates in one range of ids. Return the next range's first id, if any."""
    parameters = {
        "city": city_slug,
        "first_id": first_id,
        "last_id": first_id + CREATOR_ID_RANGE_SIZE - 1,
        "now": get_now(),
    }
    execute_statement(_DELETE_CANDIDATES, parameters)
    execute_statement(_INSERT_CANDIDATES, parameters)
    next_id: int | None = execute_statement(_NEXT_CREATOR_ID, parameters).scalar()
    return next_id
