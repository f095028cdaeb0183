"""The partner's lists of experiences, and the summary above them."""

from collections.abc import Sequence
from datetime import datetime
from typing import Any

from sqlalchemy import ColumnElement, ScalarSelect, and_, bindparam, case, exists, func, or_, select

from serata.database import execute_statement
from serata.models.access_request import AccessRequest, AccessRequestState
from serata.models.creator import CreatorProfile
from serata.models.deliverable import DELIVERY_PERIOD, Deliverable, DeliverableState
from serata.models.effective_columns import COVER_NAME
from serata.models.experience import (
    OPEN_EXPERIENCE_STATES,
    Experience,
    ExperienceState,
    get_current_state,
)
from serata.models.partner import Partner
from serata.queries.pagination import AnyRow, PagedStatement
from serata.runtime import get_now
from serata.schemas.dashboard import (
    DashboardGroup,
    DashboardPage,
    DashboardQuery,
    DashboardSummary,
    RequesterAvatar,
    UnansweredRequests,
)
from serata.schemas.images import build_optional_image
from serata.schemas.partner_experiences import DashboardExperience
from serata.services.attendee import RESUBMISSION_PERIOD, REVIEW_PERIOD
from serata.services.cities import get_city

AVATAR_COUNT = 3
# From an experience's end until the review of a late resubmission ends.
MAX_SETTLEMENT_PERIOD = DELIVERY_PERIOD + REVIEW_PERIOD + RESUBMISSION_PERIOD + REVIEW_PERIOD


def build_request_count(*criteria: ColumnElement[bool]) -> ScalarSelect[int]:
    """Return a subquery that counts the enclosing experience's requests that meet `criteria`."""
    return (
        select(func.count())
        .select_from(AccessRequest)
        .where(AccessRequest.experience_id == Experience.id, *criteria)
        .correlate(Experience)
        .scalar_subquery()
    )


_NOW = bindparam("now", type_=Experience.start_at.type)
_IS_OWN = Experience.partner_id == bindparam("partner_id")
_IS_DRAFT = Experience.state == ExperienceState.DRAFT
_AWAITS_COMPLETION = Experience.state.in_([*OPEN_EXPERIENCE_STATES, ExperienceState.CLOSED])
_IS_UPCOMING = and_(_AWAITS_COMPLETION, Experience.end_at > _NOW)
# Spares the older experiences their subqueries, whose cost would grow with a partner's history.
_MAY_HAVE_PENDING_DELIVERABLE = func.datediff(_NOW, Experience.end_at) <= MAX_SETTLEMENT_PERIOD.days
_OWES_DELIVERABLE = AccessRequest.state.in_(
    [AccessRequestState.CONFIRMED, AccessRequestState.ATTENDED]
)
_HAS_SETTLED_DELIVERABLE = exists().where(
    Deliverable.request_id == AccessRequest.id,
    Deliverable.state.in_([DeliverableState.ACCEPTED, DeliverableState.REJECTED]),
)
_HAS_UNRATED_DELIVERABLE = exists().where(
    AccessRequest.experience_id == Experience.id,
    _OWES_DELIVERABLE,
    Deliverable.request_id == AccessRequest.id,
    Deliverable.state == DeliverableState.SUBMITTED,
)
_NEEDS_RATING = and_(
    ~_IS_UPCOMING,
    Experience.confirmed_count > 0,
    or_(_AWAITS_COMPLETION, and_(_MAY_HAVE_PENDING_DELIVERABLE, _HAS_UNRATED_DELIVERABLE)),
)

DASHBOARD_EXPERIENCES = (
    select(
        Experience.id,
        Experience.state,
        Experience.title,
        Experience.type,
        Experience.city_slug,
        Experience.start_at,
        Experience.end_at,
        Experience.capacity,
        Experience.confirmed_count,
        Experience.waitlist_count,
        COVER_NAME.label("effective_cover_name"),
        build_request_count(AccessRequest.state == AccessRequestState.REQUESTED).label(
            "requested_count"
        ),
        build_request_count(
            Experience.start_at <= _NOW,
            _MAY_HAVE_PENDING_DELIVERABLE,
            Experience.state != ExperienceState.CANCELLED,
            _OWES_DELIVERABLE,
            ~_HAS_SETTLED_DELIVERABLE,
        ).label("pending_deliverable_count"),
    )
    .join(Partner, Partner.id == Experience.partner_id)
    .where(_IS_OWN)
)


def _build_group_statement(predicate: ColumnElement[bool], *, descending: bool) -> PagedStatement:
    statement = DASHBOARD_EXPERIENCES.where(predicate)
    return PagedStatement(statement, Experience.start_at, Experience.id, descending=descending)


_STATEMENTS_BY_GROUP = {
    DashboardGroup.UPCOMING: _build_group_statement(_IS_UPCOMING, descending=False),
    DashboardGroup.TO_RATE: _build_group_statement(_NEEDS_RATING, descending=False),
    DashboardGroup.DRAFTS: _build_group_statement(_IS_DRAFT, descending=False),
    DashboardGroup.PAST: _build_group_statement(
        ~or_(_IS_DRAFT, _IS_UPCOMING, _NEEDS_RATING), descending=True
    ),
}

_GROUP_COUNTS = select(
    func.count(case((_IS_UPCOMING, 1))).label("upcoming_count"),
    func.count(case((_NEEDS_RATING, 1))).label("to_rate_count"),
    func.count(case((_IS_DRAFT, 1))).label("draft_count"),
).where(_IS_OWN)

_OLDEST_UNANSWERED_REQUESTS = (
    select(
        AccessRequest.id,
        AccessRequest.experience_id,
        AccessRequest.created_at,
        CreatorProfile.display_name,
        CreatorProfile.first_photo_name,
        func.count().over().label("total_count"),
    )
    .join_from(Experience, AccessRequest)
    .join(CreatorProfile, CreatorProfile.user_id == AccessRequest.creator_id)
    .where(
        _IS_OWN,
        Experience.state.in_(OPEN_EXPERIENCE_STATES),
        Experience.start_at > _NOW,
        AccessRequest.state == AccessRequestState.REQUESTED,
    )
    .order_by(AccessRequest.created_at, AccessRequest.id)
    .limit(AVATAR_COUNT)
)


def fetch_dashboard_page(partner_id: int, query: DashboardQuery) -> DashboardPage:
    now = get_now()
    statement = _STATEMENTS_BY_GROUP[query.group]
    rows, next_cursor = statement.fetch_page(query, partner_id=partner_id, now=now)
    items = [DashboardExperience(**read_dashboard_fields(row, now)) for row in rows]
    return DashboardPage(items=items, next_cursor=next_cursor)


def fetch_dashboard_summary(partner_id: int) -> DashboardSummary:
    parameters = {"partner_id": partner_id, "now": get_now()}
    counts = execute_statement(_GROUP_COUNTS, parameters).one()
    rows = execute_statement(_OLDEST_UNANSWERED_REQUESTS, parameters).all()
    return DashboardSummary(
        **counts._asdict(), unanswered_requests=_build_unanswered_requests(rows) if rows else None
    )


def read_dashboard_fields(row: AnyRow, now: datetime) -> dict[str, Any]:
    """Return the fields of `DashboardExperience` from a row of `DASHBOARD_EXPERIENCES`."""
    return {
        "id": row.id,
        "state": get_current_state(row.state, row.start_at, now),
        "title": row.title,
        "type": row.type,
        "cover": build_optional_image(row.effective_cover_name),
        "start_at": row.start_at,
        "end_at": row.end_at,
        "has_ended": row.end_at <= now,
        "time_zone": get_city(row.city_slug).time_zone,
        "capacity": row.capacity,
        "confirmed_count": row.confirmed_count,
        "requested_count": row.requested_count,
        "waitlist_count": row.waitlist_count,
        "pending_deliverable_count": row.pending_deliverable_count,
    }


def _build_unanswered_requests(rows: Sequence[AnyRow]) -> UnansweredRequests:
    return UnansweredRequests(
        count=rows[0].total_count,
        oldest_created_at=rows[0].created_at,
        experience_id=rows[0].experience_id,
        avatars=[
            RequesterAvatar(
                request_id=row.id,
                display_name=row.display_name,
                photo=build_optional_image(row.first_photo_name),
            )
            for row in rows
        ],
    )
