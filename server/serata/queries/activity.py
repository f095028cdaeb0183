"""A user's notifications, with the names that their text needs."""

from datetime import timedelta

from sqlalchemy import and_, bindparam, func, select
from sqlalchemy.orm import aliased

from serata.database import execute_statement
from serata.models.access_request import AccessRequest
from serata.models.creator import CreatorProfile
from serata.models.effective_columns import COVER_NAME
from serata.models.experience import Experience, ExperienceState
from serata.models.notification import Notification
from serata.models.partner import Partner
from serata.models.user import User, UserStatus
from serata.queries.pagination import AnyRow, PagedStatement
from serata.runtime import get_now
from serata.schemas.activity import (
    ActivityAlert,
    ActivityExperience,
    ActivityItem,
    ActivityPage,
    UnreadCount,
)
from serata.schemas.images import build_optional_image
from serata.schemas.pagination import PageQuery
from serata.services.cities import get_city
from serata.services.notification_policy import IS_CATEGORY_ENABLED

MAX_UNREAD_COUNT = 100
MAX_ALERT_AGE = timedelta(minutes=1)

_IS_OWN = Notification.user_id == bindparam("user_id")
_IS_UNREAD = Notification.read_at.is_(None)
_creator = aliased(User)

_ITEMS = (
    select(
        Notification.id,
        Notification.kind,
        Notification.created_at,
        Notification.read_at,
        Notification.request_id,
        Notification.ticket_id,
        Notification.params,
        Experience.id.label("experience_id"),
        Experience.title,
        Experience.state,
        Experience.start_at,
        Experience.city_slug,
        COVER_NAME,
        Partner.name.label("partner_name"),
        CreatorProfile.display_name,
    )
    .select_from(Notification)
    .outerjoin(Experience, Experience.id == Notification.experience_id)
    .outerjoin(Partner, Partner.id == Experience.partner_id)
    .outerjoin(AccessRequest, AccessRequest.id == Notification.request_id)
    .outerjoin(
        _creator,
        and_(_creator.id == AccessRequest.creator_id, _creator.status != UserStatus.DELETED),
    )
    .outerjoin(CreatorProfile, CreatorProfile.user_id == _creator.id)
    .where(_IS_OWN)
)
_PAGE = PagedStatement(_ITEMS, Notification.id, descending=True)
_ALERT = (
    _ITEMS.join(User, User.id == Notification.user_id)
    .where(_IS_UNREAD, IS_CATEGORY_ENABLED, Notification.created_at > bindparam("cutoff"))
    .order_by(Notification.id.desc())
    .limit(1)
)
_UNREAD_COUNT = select(func.count()).select_from(
    select(Notification.id).where(_IS_OWN, _IS_UNREAD).limit(MAX_UNREAD_COUNT).subquery()
)


def fetch_activity_page(user_id: int, query: PageQuery) -> ActivityPage:
    rows, next_cursor = _PAGE.fetch_page(query, user_id=user_id)
    return ActivityPage(items=[_build_item(row) for row in rows], next_cursor=next_cursor)


def fetch_alert(user_id: int) -> ActivityAlert:
    parameters = {"user_id": user_id, "cutoff": get_now() - MAX_ALERT_AGE}
    row = execute_statement(_ALERT, parameters).first()
    return ActivityAlert(item=_build_item(row) if row else None)


def fetch_unread_count(user_id: int) -> UnreadCount:
    count = execute_statement(_UNREAD_COUNT, {"user_id": user_id}).scalar_one()
    return UnreadCount(count=count)


def _build_item(row: AnyRow) -> ActivityItem:
    return ActivityItem(
        id=row.id,
        kind=row.kind,
        created_at=row.created_at,
        is_read=row.read_at is not None,
        experience=_build_experience(row) if row.experience_id else None,
        request_id=row.request_id,
        ticket_id=row.ticket_id,
        creator_name=row.display_name,
        params=row.params or {},
    )


def _build_experience(row: AnyRow) -> ActivityExperience:
    return ActivityExperience(
        id=row.experience_id,
        title=row.title,
        partner_name=row.partner_name,
        cover=build_optional_image(row.cover_name),
        start_at=row.start_at,
        time_zone=get_city(row.city_slug).time_zone,
        is_cancelled=row.state is ExperienceState.CANCELLED,
    )
