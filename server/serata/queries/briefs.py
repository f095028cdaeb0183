"""A creator's calendar, briefs and deliverables."""

from datetime import date, datetime, timedelta

from sqlalchemy import bindparam

from serata.database import execute_statement
from serata.models.access_request import AccessRequest
from serata.models.creator import CreatorProfile
from serata.models.deliverable import MAX_STORY_COUNT, DeliverableState
from serata.models.effective_columns import ADDRESS_TEXT, COVER_NAME
from serata.models.experience import Experience
from serata.models.partner import Partner
from serata.queries.attendee_views import (
    build_deliverable_status,
    fetch_attendee_row,
    fetch_stories,
)
from serata.queries.pagination import AnyRow
from serata.runtime import get_now
from serata.schemas.briefs import AttendeeBrief, BriefCalendar, BriefStep
from serata.schemas.deliverables import OwnDeliverable
from serata.schemas.images import build_optional_image
from serata.services.attendee import Attendee, compute_refresh_seconds
from serata.services.attendee_store import build_attendee, select_attendees
from serata.services.cities import get_city

# Longer than a deliverable stays editable: 48 hours, 7 days of review and 24 hours to resubmit.
RECENT_PERIOD = timedelta(days=12)

_IS_OWN = AccessRequest.creator_id == bindparam("creator_id")
_IS_REQUEST = AccessRequest.id == bindparam("request_id")
_BRIEFS = (
    select_attendees(
        Experience.title,
        Experience.local_start_date,
        Experience.included,
        Experience.rules,
        Experience.companion_allowed,
        Experience.hashtags,
        COVER_NAME,
        ADDRESS_TEXT,
        Partner.name.label("partner_name"),
        CreatorProfile.display_name,
    )
    .join(Partner, Partner.id == Experience.partner_id)
    .join(CreatorProfile, CreatorProfile.user_id == AccessRequest.creator_id)
    .where(_IS_OWN)
)
_BRIEF = _BRIEFS.where(_IS_REQUEST)
_CALENDAR = _BRIEFS.where(
    Experience.local_start_date >= bindparam("from_date"),
    Experience.local_start_date < bindparam("until_date"),
)
_DELIVERABLE = select_attendees(Experience.title).where(_IS_OWN, _IS_REQUEST)


def fetch_calendar(creator_id: int, month: str | None) -> BriefCalendar:
    """Return the briefs of `month` (`YYYY-MM`), or else the recent and all upcoming ones."""
    now = get_now()
    if month:
        from_date = date.fromisoformat(f"{month}-01")
        until_date = (from_date + timedelta(days=31)).replace(day=1)
    else:
        from_date, until_date = (now - RECENT_PERIOD).date().replace(day=1), date.max
    parameters = {"creator_id": creator_id, "from_date": from_date, "until_date": until_date}
    briefs = [_build_brief(row, now) for row in execute_statement(_CALENDAR, parameters)]
    briefs.sort(key=lambda brief: brief.start_at)
    next_ids = (brief.id for step in BriefStep for brief in briefs if brief.next_step is step)
    return BriefCalendar(
        items=briefs,
        first_month=f"{from_date:%Y-%m}",
        next_request_id=next(next_ids, None),
        refresh_in_seconds=min(
            (brief.refresh_in_seconds for brief in briefs if brief.refresh_in_seconds), default=None
        ),
    )


def fetch_brief(creator_id: int, request_id: int) -> AttendeeBrief:
    row = fetch_attendee_row(_BRIEF, creator_id=creator_id, request_id=request_id)
    return _build_brief(row, get_now())


def fetch_deliverable(creator_id: int, request_id: int) -> OwnDeliverable:
    row = fetch_attendee_row(_DELIVERABLE, creator_id=creator_id, request_id=request_id)
    attendee = build_attendee(row, get_now())
    return OwnDeliverable(
        **dict(build_deliverable_status(attendee)),
        stories=fetch_stories([request_id])[request_id],
        review_url=attendee.deliverable.review_url,
        title=row.title,
        stories_required=attendee.stories_required,
        max_story_count=MAX_STORY_COUNT,
        review_required=attendee.review_required,
        can_edit=attendee.can_edit_deliverable,
        edit_deadline=attendee.edit_deadline,
        is_rated=attendee.is_rated,
        refresh_in_seconds=compute_refresh_seconds([attendee]),
    )


def _build_brief(row: AnyRow, now: datetime) -> AttendeeBrief:
    attendee = build_attendee(row, now)
    city = get_city(attendee.city_slug)
    return AttendeeBrief(
        id=attendee.request_id,
        experience_id=attendee.experience_id,
        title=row.title,
        cover=build_optional_image(row.cover_name),
        partner_name=row.partner_name,
        address_text=row.address_text,
        city_name=city.name,
        time_zone=city.time_zone,
        display_name=row.display_name,
        local_date=row.local_start_date,
        start_at=attendee.start_at,
        end_at=attendee.end_at,
        arrival_ends_at=attendee.arrival_ends_at,
        check_in_opens_at=attendee.check_in_opens_at,
        included=row.included,
        rules=row.rules,
        companion_allowed=row.companion_allowed,
        stories_required=attendee.stories_required,
        max_story_count=MAX_STORY_COUNT,
        review_required=attendee.review_required,
        hashtags=[city.disclosure_hashtag, *row.hashtags],
        next_step=_get_next_step(attendee),
        notice=attendee.notice,
        can_send_notice=attendee.can_send_notice,
        can_check_in=attendee.can_check_in,
        check_in_at=attendee.check_in_at,
        check_in_result=attendee.check_in_result,
        attendance=attendee.attendance,
        deliverable=build_deliverable_status(attendee) if attendee.is_deliverable_open else None,
        due_at=attendee.due_at,
        edit_deadline=attendee.edit_deadline,
        is_rated=attendee.is_rated,
        refresh_in_seconds=compute_refresh_seconds([attendee]),
    )


def _get_next_step(attendee: Attendee) -> BriefStep | None:
    if attendee.is_absent:
        return None
    if attendee.can_check_in:
        return BriefStep.CHECK_IN
    if attendee.can_edit_deliverable:
        is_rejected = attendee.deliverable.state is DeliverableState.REJECTED
        return BriefStep.FIX_DELIVERABLE if is_rejected else BriefStep.SUBMIT_DELIVERABLE
    return None if attendee.has_arrived or attendee.is_deliverable_open else BriefStep.ATTEND
