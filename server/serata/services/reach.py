"""How many verified creators an experience would match, without reading their profiles.

A write that changes a creator's status, cities, interests or availability holds the profile's
lock. It calls `subtract_from_reach` before the change if the creator may be verified before it,
and `add_to_reach` after the change if they may be verified after it.
"""

from collections.abc import Iterable
from datetime import datetime

from sqlalchemy import (
    Integer,
    Subquery,
    and_,
    bindparam,
    case,
    delete,
    func,
    literal,
    select,
    true,
    union,
    union_all,
)
from sqlalchemy.dialects.mysql import Insert, insert

from serata.database import db, execute_statement
from serata.models.creator import DAYS_PER_WEEK, LAST_MINUTE_OF_DAY, CreatorCity, CreatorProfile
from serata.models.experience import ExperienceType
from serata.models.reach import ReachChange, ReachDelta
from serata.models.user import User, UserStatus
from serata.services.cities import get_city
from serata.services.match_rule import build_preference_predicate

MERGE_BATCH_SIZE = 100

_PREFERENCE_COLUMNS = (
    CreatorProfile.interests,
    CreatorProfile.weekday_mask,
    CreatorProfile.available_from_minute,
    CreatorProfile.available_to_minute,
)
_CHANGE_COLUMN_NAMES = ["city_slug", "sign", *(column.key for column in _PREFERENCE_COLUMNS)]
_CHANGES = (
    select(CreatorCity.city_slug, bindparam("sign", type_=Integer), *_PREFERENCE_COLUMNS)
    .join(CreatorProfile, CreatorProfile.user_id == CreatorCity.creator_id)
    .join(User, User.id == CreatorCity.creator_id)
    .where(User.status == UserStatus.VERIFIED)
)
_INSERT_CHANGES = insert(ReachChange).from_select(
    _CHANGE_COLUMN_NAMES, _CHANGES.where(CreatorCity.creator_id == bindparam("creator_id"))
)

_TYPE = bindparam("type", type_=ReachDelta.type.type)
_WEEKDAY = bindparam("weekday", type_=Integer)
_MINUTE = bindparam("minute", type_=Integer)
_MERGED_COUNT = select(func.coalesce(func.sum(ReachDelta.delta), 0)).where(
    ReachDelta.city_slug == bindparam("city_slug"),
    ReachDelta.type == _TYPE,
    ReachDelta.weekday == _WEEKDAY,
    ReachDelta.minute <= _MINUTE,
)
_UNMERGED_COUNT = select(func.coalesce(func.sum(ReachChange.sign), 0)).where(
    ReachChange.city_slug == bindparam("city_slug"),
    build_preference_predicate(ReachChange, _TYPE, _WEEKDAY, _MINUTE),
)
# One statement reads one snapshot, so a concurrent merge does not change the total.
_REACH = select(_MERGED_COUNT.scalar_subquery() + _UNMERGED_COUNT.scalar_subquery())


def _build_constant_table(values: Iterable[object]) -> Subquery:
    return union_all(*(select(literal(value).label("value")) for value in values)).subquery()


def _build_merge_statement() -> Insert:
    """Build the upsert that adds the difference arrays of the changes `change_ids`."""
    # Within a day, a match can begin or end only at these minutes.
    minutes = union(
        select(literal(0).label("value")),
        select(ReachChange.available_from_minute).correlate(ReachChange),
        select(ReachChange.available_to_minute + 1).correlate(ReachChange),
    ).lateral()
    types = _build_constant_table(member.value for member in ExperienceType)
    weekdays = _build_constant_table(range(DAYS_PER_WEEK))
    experience_type, weekday, minute = types.c.value, weekdays.c.value, minutes.c.value
    is_match = build_preference_predicate(ReachChange, experience_type, weekday, minute)
    was_match = and_(
        minute > 0, build_preference_predicate(ReachChange, experience_type, weekday, minute - 1)
    )
    key = (ReachChange.city_slug, experience_type, weekday, minute)
    delta = func.sum(case((is_match, ReachChange.sign), else_=-ReachChange.sign))
    deltas = (
        select(*key, delta.label("addend"))
        .select_from(ReachChange)
        .join(minutes, minute <= LAST_MINUTE_OF_DAY)
        .join(types, true())
        .join(weekdays, true())
        .where(ReachChange.id.in_(bindparam("change_ids")), is_match != was_match)
        .group_by(*key)
        .prefix_with("STRAIGHT_JOIN")
        .subquery()
    )
    statement = insert(ReachDelta).from_select(ReachDelta.__table__.columns.keys(), deltas)
    return statement.on_duplicate_key_update(delta=ReachDelta.delta + deltas.c.addend)


_MERGE_CHANGES = _build_merge_statement()
_LOCK_CHANGE_IDS = (
    select(ReachChange.id).order_by(ReachChange.id).limit(bindparam("batch_size")).with_for_update()
)


def count_matching_creators(
    city_slug: str, experience_type: ExperienceType, start_at: datetime
) -> int:
    local_start = start_at.astimezone(get_city(city_slug).zone_info)
    parameters = {
        "city_slug": city_slug,
        "type": experience_type,
        "weekday": local_start.weekday(),
        "minute": local_start.hour * 60 + local_start.minute,
    }
    return int(execute_statement(_REACH, parameters).scalar_one())


def add_to_reach(user_id: int) -> None:
    """Count `user_id` with the session's changes, if they are a verified creator."""
    db.session.flush()
    execute_statement(_INSERT_CHANGES, {"creator_id": user_id, "sign": 1})


def subtract_from_reach(user_id: int) -> None:
    """Stop counting `user_id`, if they are a verified creator."""
    execute_statement(_INSERT_CHANGES, {"creator_id": user_id, "sign": -1})


def reset_reach() -> None:
    """Count every verified creator anew. Requires that no other process writes meanwhile."""
    for model in (ReachDelta, ReachChange):
        execute_statement(delete(model))
    execute_statement(insert(ReachChange).from_select(_CHANGE_COLUMN_NAMES, _CHANGES), {"sign": 1})


def merge_reach_changes() -> bool:
    """Merge one batch of changes into the deltas, and return whether more may remain."""
    result = execute_statement(_LOCK_CHANGE_IDS, {"batch_size": MERGE_BATCH_SIZE})
    change_ids = result.scalars().all()
    if not change_ids:
        return False
    execute_statement(_MERGE_CHANGES, {"change_ids": change_ids})
    execute_statement(delete(ReachChange).where(ReachChange.id.in_(change_ids)))
    return len(change_ids) == MERGE_BATCH_SIZE
