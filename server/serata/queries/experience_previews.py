"""The columns that a creator's cards share, and their conversion to response fields."""

from datetime import datetime
from typing import Any

from serata.models.access_request import AccessRequest, AccessRequestState, DeclineCause
from serata.models.effective_columns import COVER_NAME
from serata.models.experience import Experience
from serata.models.partner import Partner
from serata.queries.pagination import AnyRow
from serata.schemas.images import build_optional_image
from serata.services.cities import get_city
from serata.services.request_rules import get_current_request_state
from serata.services.request_states import get_entry_state

# Requires a join to `Partner`.
PREVIEW_COLUMNS = (
    Experience.title,
    Experience.type,
    COVER_NAME,
    Partner.name.label("partner_name"),
    Experience.city_slug,
    Experience.start_at,
    (Experience.capacity - Experience.confirmed_count).label("remaining_capacity"),
    Experience.waitlist_count,
)
OWN_REQUEST_COLUMNS = (
    AccessRequest.state.label("request_state"),
    AccessRequest.waitlist_position,
    AccessRequest.decline_cause,
)


def get_preview_fields(row: AnyRow) -> dict[str, Any]:
    """Return the fields of `ExperiencePreview` from a row with `PREVIEW_COLUMNS`."""
    city = get_city(row.city_slug)
    entry_state = get_entry_state(row.remaining_capacity, row.waitlist_count)
    return {
        "title": row.title,
        "type": row.type,
        "cover": build_optional_image(row.cover_name),
        "partner_name": row.partner_name,
        "city_name": city.name,
        "time_zone": city.time_zone,
        "start_at": row.start_at,
        "spots_left": row.remaining_capacity,
        "is_waitlist_only": entry_state is AccessRequestState.WAITLISTED,
    }


def get_own_request_fields(row: AnyRow, now: datetime) -> dict[str, Any]:
    """Return the fields of `OwnRequest`, but for `id`, from a row with `OWN_REQUEST_COLUMNS`."""
    state = get_current_request_state(row.request_state, row.start_at, now)
    has_expired = state is not row.request_state
    return {
        "state": state,
        "waitlist_pos": None if has_expired else row.waitlist_position,
        "decline_cause": DeclineCause.EXPIRED if has_expired else row.decline_cause,
    }
