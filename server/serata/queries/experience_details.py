"""An experience as a creator sees it, with what they may do."""

import math
from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import bindparam, select

from serata.database import execute_statement
from serata.errors import NotFoundError
from serata.models.access_request import (
    ATTENDEE_REQUEST_STATES,
    UNANSWERED_REQUEST_STATES,
    AccessRequest,
    AccessRequestState,
)
from serata.models.creator import CreatorProfile
from serata.models.deliverable import MAX_STORY_COUNT
from serata.models.effective_columns import ADDRESS_TEXT
from serata.models.experience import OPEN_EXPERIENCE_STATES, Experience, get_current_state
from serata.models.partner import Partner
from serata.models.trust_figures import TrustFigures
from serata.queries.experience_previews import (
    OWN_REQUEST_COLUMNS,
    PREVIEW_COLUMNS,
    get_own_request_fields,
    get_preview_fields,
)
from serata.queries.pagination import AnyRow
from serata.runtime import get_now
from serata.schemas.discovery import ExperienceDetail, ExperienceHost, OwnRequest
from serata.schemas.images import build_optional_image
from serata.services.match_rule import IS_VISIBLE
from serata.services.request_rules import get_withdrawal_deadline
from serata.services.request_states import IS_CREATOR_REQUEST

_VISIBLE_DETAILS = (
    select(
        Experience.id,
        *PREVIEW_COLUMNS,
        Experience.state,
        Experience.description,
        Experience.end_at,
        Experience.rescheduled_at,
        Experience.capacity,
        ADDRESS_TEXT,
        Experience.included,
        Experience.rules,
        Experience.companion_allowed,
        Experience.stories_required,
        Experience.review_required,
        Partner.type.label("partner_type"),
        Partner.cover_name.label("partner_cover_name"),
        TrustFigures.hosted_count,
        TrustFigures.median_answer_minutes,
        AccessRequest.id.label("request_id"),
        *OWN_REQUEST_COLUMNS,
        AccessRequest.confirmed_at,
        AccessRequest.check_in_at,
    )
    .join_from(Experience, Partner)
    .join(CreatorProfile, CreatorProfile.user_id == bindparam("creator_id"))
    .outerjoin(TrustFigures, TrustFigures.partner_id == Partner.id)
    .outerjoin(AccessRequest, IS_CREATOR_REQUEST)
    .where(IS_VISIBLE)
)
_DETAIL = _VISIBLE_DETAILS.where(Experience.id == bindparam("experience_id"))
_DETAILS = _VISIBLE_DETAILS.where(Experience.id.in_(bindparam("experience_ids", expanding=True)))


def fetch_experience_detail(creator_id: int, experience_id: int) -> ExperienceDetail:
    """Raises `NotFoundError` unless the experience is in the creator's feed or requested."""
    now = get_now()
    parameters = {"creator_id": creator_id, "experience_id": experience_id, "now": now}
    row = execute_statement(_DETAIL, parameters).first()
    if row is None:
        raise NotFoundError(f"experience {experience_id} does not exist")
    return _build_detail(row, now)


def fetch_experience_details(
    creator_id: int, experience_ids: Sequence[int]
) -> list[ExperienceDetail]:
    """Return those of `experience_ids` that the creator can see."""
    now = get_now()
    parameters = {"creator_id": creator_id, "experience_ids": experience_ids, "now": now}
    return [_build_detail(row, now) for row in execute_statement(_DETAILS, parameters)]


def _build_detail(row: AnyRow, now: datetime) -> ExperienceDetail:
    state = get_current_state(row.state, row.start_at, now)
    is_open = state in OPEN_EXPERIENCE_STATES
    is_confirmed = row.request_state is AccessRequestState.CONFIRMED
    deadline = get_withdrawal_deadline(
        row.start_at, row.rescheduled_at, row.confirmed_at if is_confirmed else None
    )
    can_give_up_spot = is_confirmed and now <= deadline and row.check_in_at is None
    next_change_at = deadline if now <= deadline else row.start_at
    return ExperienceDetail(
        id=row.id,
        state=state,
        description=row.description,
        end_at=row.end_at,
        capacity=row.capacity,
        confirmed_count=row.capacity - row.remaining_capacity,
        host=ExperienceHost(
            type=row.partner_type,
            cover=build_optional_image(row.partner_cover_name),
            hosted_count=row.hosted_count,
            median_answer_minutes=row.median_answer_minutes,
        ),
        address_text=row.address_text if row.request_state in ATTENDEE_REQUEST_STATES else None,
        included=row.included,
        rules=row.rules,
        companion_allowed=row.companion_allowed,
        stories_required=row.stories_required,
        max_story_count=MAX_STORY_COUNT,
        review_required=row.review_required,
        request=row.request_id
        and OwnRequest(id=row.request_id, **get_own_request_fields(row, now)),
        can_request=is_open and row.request_state in (None, AccessRequestState.WITHDRAWN),
        can_withdraw=is_open
        and (row.request_state in UNANSWERED_REQUEST_STATES or can_give_up_spot),
        withdrawal_deadline=deadline,
        is_confirmation_final=now > deadline,
        refresh_in_seconds=(
            math.floor((next_change_at - now).total_seconds()) + 1 if is_open else None
        ),
        **get_preview_fields(row),
    )
