"""The Proof tab: what a partner has accepted, by experience."""

from collections import defaultdict
from typing import Any

from sqlalchemy import Select, SQLColumnExpression, bindparam, func, select

from serata.database import execute_statement
from serata.models.access_request import AccessRequest
from serata.models.creator import CreatorProfile
from serata.models.deliverable import Deliverable, DeliverableState
from serata.models.experience import Experience
from serata.models.user import User, UserStatus
from serata.queries.attendee_views import fetch_stories
from serata.queries.pagination import PagedStatement
from serata.schemas.deliverables import (
    AcceptedDeliverable,
    DeliverableTotals,
    ExperienceDeliverables,
    ExperienceDeliverablesPage,
    ExperienceDeliverablesQuery,
)
from serata.schemas.images import build_optional_image
from serata.services.attendee_store import IS_ATTENDEE_REQUEST
from serata.services.cities import get_city


def _select_accepted(*columns: SQLColumnExpression[Any]) -> Select[*tuple[Any, ...]]:
    return (
        select(*columns)
        .join_from(AccessRequest, Deliverable)
        .join(User, User.id == AccessRequest.creator_id)
        .join(CreatorProfile, CreatorProfile.user_id == User.id)
        .where(
            IS_ATTENDEE_REQUEST,
            Deliverable.state == DeliverableState.ACCEPTED,
            Deliverable.story_count > 0,
            User.status != UserStatus.DELETED,
        )
    )


_IS_PARTNER_EXPERIENCE = Experience.partner_id == bindparam("partner_id")
_EXPERIENCES = PagedStatement(
    select(Experience.id, Experience.title, Experience.start_at, Experience.city_slug).where(
        _IS_PARTNER_EXPERIENCE,
        _select_accepted(AccessRequest.id)
        .where(AccessRequest.experience_id == Experience.id)
        .exists(),
    ),
    Experience.start_at,
    Experience.id,
    descending=True,
)
_DELIVERABLES = (
    _select_accepted(
        AccessRequest.id,
        AccessRequest.experience_id,
        Deliverable.review_url,
        CreatorProfile.display_name,
        CreatorProfile.first_photo_name,
        CreatorProfile.follower_count,
    )
    .where(AccessRequest.experience_id.in_(bindparam("experience_ids", expanding=True)))
    .order_by(AccessRequest.id)
)
_CREATOR_TOTALS = (
    _select_accepted(
        CreatorProfile.follower_count,
        func.sum(Deliverable.story_count).label("story_count"),
        func.count(Deliverable.review_url).label("review_count"),
    )
    .join(Experience, Experience.id == AccessRequest.experience_id)
    .where(_IS_PARTNER_EXPERIENCE)
    .group_by(CreatorProfile.user_id)
    .subquery()
)
_TOTALS = select(
    func.count().label("creator_count"),
    *(func.coalesce(func.sum(column), 0).label(column.name) for column in _CREATOR_TOTALS.c),
)


def fetch_accepted_deliverables(
    partner_id: int, query: ExperienceDeliverablesQuery
) -> ExperienceDeliverablesPage:
    experiences, next_cursor = _EXPERIENCES.fetch_page(query, partner_id=partner_id)
    deliverables = _fetch_deliverables([experience.id for experience in experiences])
    items = [
        ExperienceDeliverables(
            id=experience.id,
            title=experience.title,
            start_at=experience.start_at,
            time_zone=get_city(experience.city_slug).time_zone,
            deliverables=deliverables[experience.id],
        )
        for experience in experiences
    ]
    return ExperienceDeliverablesPage(items=items, next_cursor=next_cursor)


def fetch_deliverable_totals(partner_id: int) -> DeliverableTotals:
    row = execute_statement(_TOTALS, {"partner_id": partner_id}).one()
    return DeliverableTotals.model_validate(row._asdict())


def _fetch_deliverables(experience_ids: list[int]) -> defaultdict[int, list[AcceptedDeliverable]]:
    rows = execute_statement(_DELIVERABLES, {"experience_ids": experience_ids}).all()
    stories = fetch_stories([row.id for row in rows])
    deliverables: defaultdict[int, list[AcceptedDeliverable]] = defaultdict(list)
    for row in rows:
        deliverables[row.experience_id].append(
            AcceptedDeliverable(
                id=row.id,
                display_name=row.display_name,
                photo=build_optional_image(row.first_photo_name),
                follower_count=row.follower_count,
                stories=stories[row.id],
                review_url=row.review_url,
            )
        )
    return deliverables
