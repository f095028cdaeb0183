from typing import Any

from sqlalchemy import JSON, Select, and_, bindparam, func, or_, select

from serata.database import execute_statement
from serata.models.access_request import AccessRequest
from serata.models.creator import CreatorCity, CreatorProfile
from serata.models.experience import Experience
from serata.models.invitation import Invitation, InvitationState
from serata.models.partner import Partner
from serata.queries.experience_previews import PREVIEW_COLUMNS, get_preview_fields
from serata.queries.pagination import PagedStatement
from serata.runtime import get_now
from serata.schemas.discovery import (
    FeedCard,
    FeedFilter,
    FeedPage,
    FeedQuery,
    FeedSummary,
)
from serata.services.cities import get_city
from serata.services.match_rule import IS_CREATOR_INVITATION, IS_IN_FEED
from serata.services.request_states import IS_CREATOR_REQUEST

MAX_COUNTED_EXPERIENCES = 50

_CITY = bindparam("city", type_=Experience.city_slug.type)
_TYPE = bindparam("type", type_=Experience.type.type)
_FROM_DATE = bindparam("from_date", type_=Experience.local_start_date.type)
_TO_DATE = bindparam("to_date", type_=Experience.local_start_date.type)
# The bounds on `start_at` narrow the index range. No time zone is a whole day away from UTC.
_IS_ON_OR_AFTER_FROM_DATE = and_(
    Experience.local_start_date >= _FROM_DATE, Experience.start_at > func.subdate(_FROM_DATE, 1)
)
_IS_ON_OR_BEFORE_TO_DATE = and_(
    Experience.local_start_date <= _TO_DATE, Experience.start_at < func.adddate(_TO_DATE, 2)
)
_FILTERED_FEED: Select[*tuple[Any, ...]] = (
    select()
    .select_from(CreatorProfile)
    .join(Experience, IS_IN_FEED)
    .where(
        CreatorProfile.user_id == bindparam("creator_id"),
        or_(_CITY.is_(None), Experience.city_slug == _CITY),
        or_(_TYPE.is_(None), Experience.type == _TYPE),
        or_(_FROM_DATE.is_(None), _IS_ON_OR_AFTER_FROM_DATE),
        or_(_TO_DATE.is_(None), _IS_ON_OR_BEFORE_TO_DATE),
    )
    # Reading in index order stops at the end of the page; another plan would sort every match.
    .prefix_with("STRAIGHT_JOIN")
    .with_hint(Experience, "FORCE INDEX (ix_experiences_feed)")
)
# Joined apart from the scan, which then reads only the index for the rows that it discards.
_CARDS = select(Experience.id, *PREVIEW_COLUMNS).join_from(Experience, Partner).subquery()
_FEED = PagedStatement(
    _FILTERED_FEED.add_columns(
        Experience.id,
        Experience.start_at,
        *(column for column in _CARDS.c if column.name not in ("id", "start_at")),
        Invitation.state.label("invitation_state"),
        AccessRequest.state.label("request_state"),
    )
    .join(_CARDS, _CARDS.c.id == Experience.id)
    .outerjoin(Invitation, IS_CREATOR_INVITATION)
    .outerjoin(AccessRequest, IS_CREATOR_REQUEST),
    Experience.start_at,
    Experience.id,
)
_COUNTED_FEED = (
    _FILTERED_FEED.add_columns(Experience.id).limit(MAX_COUNTED_EXPERIENCES + 1).subquery()
)
_SUMMARY = select(
    CreatorProfile.home_city_slug,
    select(func.json_arrayagg(CreatorCity.city_slug, type_=JSON))
    .where(CreatorCity.creator_id == CreatorProfile.user_id)
    .scalar_subquery(),
    select(func.count()).select_from(_COUNTED_FEED).scalar_subquery(),
).where(CreatorProfile.user_id == bindparam("creator_id"))


def fetch_feed(creator_id: int, query: FeedQuery) -> FeedPage:
    rows, next_cursor = _FEED.fetch_page(query, **_get_parameters(creator_id, query))
    items = [
        FeedCard(
            id=row.id,
            is_invited=row.invitation_state is InvitationState.SENT,
            request_state=row.request_state,
            **get_preview_fields(row),
        )
        for row in rows
    ]
    return FeedPage(items=items, next_cursor=next_cursor)


def fetch_feed_summary(creator_id: int, feed_filter: FeedFilter) -> FeedSummary:
    parameters = _get_parameters(creator_id, feed_filter)
    home_slug, city_slugs, count = execute_statement(_SUMMARY, parameters).one()
    return FeedSummary(
        cities=[get_city(slug) for slug in dict.fromkeys([home_slug, *sorted(city_slugs)])],
        experience_count=min(count, MAX_COUNTED_EXPERIENCES),
        has_more=count > MAX_COUNTED_EXPERIENCES,
    )


def _get_parameters(creator_id: int, feed_filter: FeedFilter) -> dict[str, object]:
    return {
        "creator_id": creator_id,
        "now": get_now(),
        "city": feed_filter.city and get_city(feed_filter.city).slug,
        "type": feed_filter.type,
        "from_date": feed_filter.from_date,
        "to_date": feed_filter.to_date,
    }
