"""A partner's attendee lists and attendance sheets."""

from collections.abc import Sequence
from datetime import timedelta

from sqlalchemy import bindparam, join, select

from serata.database import execute_statement
from serata.errors import NotFoundError
from serata.models.access_request import AccessRequest
from serata.models.appeal import Appeal
from serata.models.creator import CreatorProfile
from serata.models.deliverable import Deliverable
from serata.models.effective_columns import COVER_NAME
from serata.models.experience import Experience, ExperienceState
from serata.models.partner import MemberRole, Partner
from serata.models.user import User, UserStatus
from serata.queries.attendee_views import build_deliverable_status, fetch_stories
from serata.queries.pagination import AnyRow
from serata.runtime import get_now
from serata.schemas.attendees import (
    AttendanceSheet,
    AttendeeList,
    AttendeeListHeader,
    AttendeeSummary,
    DoorExperience,
    DoorExperienceList,
    ListedAttendee,
    RatedAttendee,
)
from serata.schemas.deliverables import DeliverableContent, StoryView
from serata.schemas.images import build_optional_image
from serata.services.attendance import can_change_presence, is_experience_today, require_door_access
from serata.services.attendee import (
    ATTENDANCE_PERIOD,
    CHECK_IN_LEAD_TIME,
    Attendee,
    compute_refresh_seconds,
)
from serata.services.attendee_store import (
    IS_ATTENDEE_REQUEST,
    build_attendee,
    select_attendee_columns,
)
from serata.services.cities import get_city
from serata.services.sessions import CurrentUser

# Wider than any local day or overnight experience; `is_experience_today` narrows the result.
_DOOR_SEARCH_MARGIN = timedelta(days=2)

_IS_PARTNER_EXPERIENCE = (
    Experience.partner_id == bindparam("partner_id")
) & Experience.state.not_in([ExperienceState.DRAFT, ExperienceState.CANCELLED])
_REQUESTS_WITH_CREATORS = join(
    AccessRequest, CreatorProfile, CreatorProfile.user_id == AccessRequest.creator_id
).join(User, (User.id == AccessRequest.creator_id) & (User.status != UserStatus.DELETED))
# The outer join leaves one row for an experience without attendees.
_ATTENDEES = (
    select_attendee_columns(
        Experience.title,
        Experience.companion_allowed,
        CreatorProfile.display_name,
        CreatorProfile.first_photo_name,
    )
    .select_from(Experience)
    .outerjoin(
        _REQUESTS_WITH_CREATORS,
        (AccessRequest.experience_id == Experience.id) & IS_ATTENDEE_REQUEST,
    )
    .outerjoin(Deliverable, Deliverable.request_id == AccessRequest.id)
    .outerjoin(Appeal, Appeal.request_id == AccessRequest.id)
    .where(Experience.id == bindparam("experience_id"), _IS_PARTNER_EXPERIENCE)
    .order_by(CreatorProfile.display_name, AccessRequest.id)
)
_NEARBY_EXPERIENCES = (
    select(
        Experience.id,
        Experience.title,
        Experience.city_slug,
        Experience.start_at,
        Experience.end_at,
        Experience.confirmed_count,
        COVER_NAME,
    )
    .join_from(Experience, Partner)
    .where(
        _IS_PARTNER_EXPERIENCE,
        Experience.start_at.between(bindparam("from_time"), bindparam("to_time")),
    )
    .order_by(Experience.start_at)
)


def fetch_attendee_list(user: CurrentUser, experience_id: int) -> AttendeeList:
    experience, entries = _fetch_attendees(user.partner_id, experience_id)
    require_door_access(user, experience.city_slug, experience.start_at, experience.end_at)
    header = _build_header(experience, entries)
    can_release = user.member_role is not MemberRole.DOOR_STAFF and not header.has_started
    return AttendeeList(
        **dict(header),
        check_in_opens_at=experience.start_at - CHECK_IN_LEAD_TIME,
        companion_allowed=experience.companion_allowed,
        arrived_count=sum(attendee.has_arrived for _, attendee in entries),
        items=[
            ListedAttendee(
                **dict(_build_summary(row, attendee)),
                can_change_presence=can_change_presence(attendee),
                can_release=can_release and attendee.is_absent,
            )
            for row, attendee in entries
        ],
    )


def fetch_attendance_sheet(partner_id: int, experience_id: int) -> AttendanceSheet:
    experience, entries = _fetch_attendees(partner_id, experience_id)
    stories = fetch_stories(
        [attendee.request_id for _, attendee in entries if attendee.deliverable.submitted_at]
    )
    return AttendanceSheet(
        **dict(_build_header(experience, entries)),
        correction_deadline=experience.end_at + ATTENDANCE_PERIOD,
        items=[
            _build_rated_attendee(row, attendee, stories[attendee.request_id])
            for row, attendee in entries
        ],
    )


def fetch_door_experiences(partner_id: int) -> DoorExperienceList:
    now = get_now()
    parameters = {
        "partner_id": partner_id,
        "from_time": now - _DOOR_SEARCH_MARGIN,
        "to_time": now + _DOOR_SEARCH_MARGIN,
    }
    return DoorExperienceList(
        items=[
            DoorExperience(
                id=row.id,
                title=row.title,
                cover=build_optional_image(row.cover_name),
                start_at=row.start_at,
                end_at=row.end_at,
                time_zone=get_city(row.city_slug).time_zone,
                confirmed_count=row.confirmed_count,
            )
            for row in execute_statement(_NEARBY_EXPERIENCES, parameters)
            if is_experience_today(row.city_slug, row.start_at, row.end_at, now)
        ]
    )


def _fetch_attendees(
    partner_id: int, experience_id: int
) -> tuple[AnyRow, list[tuple[AnyRow, Attendee]]]:
    """Return a row with the experience's columns, and each attendee with their row."""
    parameters = {"partner_id": partner_id, "experience_id": experience_id}
    rows = execute_statement(_ATTENDEES, parameters).all()
    if not rows:
        raise NotFoundError(f"partner {partner_id} holds no experience {experience_id}")
    now = get_now()
    return rows[0], [(row, build_attendee(row, now)) for row in rows if row.request_id]


def _build_header(
    experience: AnyRow, entries: Sequence[tuple[AnyRow, Attendee]]
) -> AttendeeListHeader:
    return AttendeeListHeader(
        title=experience.title,
        time_zone=get_city(experience.city_slug).time_zone,
        start_at=experience.start_at,
        has_started=get_now() >= experience.start_at,
        is_completed=experience.experience_state is ExperienceState.COMPLETED,
        refresh_in_seconds=compute_refresh_seconds(attendee for _, attendee in entries),
    )


def _build_summary(row: AnyRow, attendee: Attendee) -> AttendeeSummary:
    return AttendeeSummary(
        id=attendee.request_id,
        display_name=row.display_name,
        photo=build_optional_image(row.first_photo_name),
        notice=attendee.notice,
        check_in_at=attendee.check_in_at,
        check_in_result=attendee.check_in_result,
        attendance=attendee.attendance,
    )


def _build_rated_attendee(
    row: AnyRow, attendee: Attendee, stories: list[StoryView]
) -> RatedAttendee:
    # Stories show the creator's handle, so the partner sees none before the submission.
    content = DeliverableContent(stories=stories, review_url=attendee.deliverable.review_url)
    return RatedAttendee(
        **dict(_build_summary(row, attendee)),
        can_set_attendance=attendee.can_set_attendance,
        needs_attendance=attendee.needs_attendance,
        can_review=attendee.can_review_deliverable,
        deliverable=build_deliverable_status(attendee),
        content=content if attendee.deliverable.submitted_at else None,
    )
