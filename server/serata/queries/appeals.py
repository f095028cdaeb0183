"""The moderator's queue of appeals."""

from sqlalchemy import bindparam

from serata.models.access_request import AccessRequest
from serata.models.appeal import Appeal, AppealState
from serata.models.creator import CreatorProfile
from serata.models.experience import Experience
from serata.models.partner import Partner
from serata.models.user import User, UserStatus
from serata.queries.attendee_views import (
    build_deliverable_status,
    build_score_values,
    fetch_attendee_row,
    fetch_stories,
)
from serata.queries.pagination import AnyRow, PagedStatement
from serata.runtime import get_now
from serata.schemas.appeals import AppealCase, AppealPage, AppealSummary
from serata.schemas.deliverables import DeliverableContent
from serata.schemas.images import build_optional_image
from serata.schemas.pagination import PageQuery
from serata.services.attendee import Attendee
from serata.services.attendee_store import build_attendee, select_attendees
from serata.services.cities import get_city

_APPEALS = (
    select_attendees(
        Appeal.message,
        Appeal.created_at,
        Experience.title,
        Partner.name.label("partner_name"),
        CreatorProfile.display_name,
        CreatorProfile.first_photo_name,
    )
    .join(Partner, Partner.id == Experience.partner_id)
    .join(CreatorProfile, CreatorProfile.user_id == AccessRequest.creator_id)
    .join(User, User.id == AccessRequest.creator_id)
    .where(User.status != UserStatus.DELETED)
)
OPEN_APPEALS = _APPEALS.where(Appeal.state == AppealState.OPEN)
_QUEUE = PagedStatement(
    OPEN_APPEALS, Appeal.created_at, AccessRequest.creator_id, AccessRequest.experience_id
)
_CASE = _APPEALS.add_columns(Appeal.decision_reason, Experience.hashtags).where(
    Appeal.request_id == bindparam("request_id")
)


def fetch_open_appeals(query: PageQuery) -> AppealPage:
    now = get_now()
    rows, next_cursor = _QUEUE.fetch_page(query)
    items = [_build_summary(row, build_attendee(row, now)) for row in rows]
    return AppealPage(items=items, next_cursor=next_cursor)


def fetch_appeal_case(request_id: int) -> AppealCase:
    row = fetch_attendee_row(_CASE, request_id=request_id)
    attendee = build_attendee(row, get_now())
    city = get_city(attendee.city_slug)
    return AppealCase(
        **dict(_build_summary(row, attendee)),
        state=row.appeal_state,
        decision_reason=row.decision_reason,
        time_zone=city.time_zone,
        start_at=attendee.start_at,
        arrival_ends_at=attendee.arrival_ends_at,
        stories_required=attendee.stories_required,
        review_required=attendee.review_required,
        hashtags=[city.disclosure_hashtag, *row.hashtags],
        notice=attendee.notice,
        check_in_at=attendee.check_in_at,
        attendance=attendee.attendance,
        deliverable=build_deliverable_status(attendee),
        content=DeliverableContent(
            stories=fetch_stories([request_id])[request_id],
            review_url=attendee.deliverable.review_url,
        ),
    )


def _build_summary(row: AnyRow, attendee: Attendee) -> AppealSummary:
    return AppealSummary(
        id=attendee.request_id,
        display_name=row.display_name,
        photo=build_optional_image(row.first_photo_name),
        title=row.title,
        partner_name=row.partner_name,
        message=row.message,
        created_at=row.created_at,
        values=build_score_values(attendee.points),
    )
