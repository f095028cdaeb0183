import math

from sqlalchemy import bindparam, func, select

from serata.database import execute_statement
from serata.errors import NotFoundError
from serata.models.access_request import AccessRequest, AccessRequestState
from serata.models.experience import OPEN_EXPERIENCE_STATES, Experience, ExperienceState
from serata.models.invitation import Invitation
from serata.models.partner import Partner
from serata.queries.dashboard import (
    DASHBOARD_EXPERIENCES,
    build_request_count,
    read_dashboard_fields,
)
from serata.runtime import get_now
from serata.schemas.partner_experiences import ManagedBrief, ManagedExperience
from serata.services.cities import get_city
from serata.services.local_schedule import format_local_time

INVITED_COUNT = (
    select(func.count()).where(Invitation.experience_id == Experience.id).label("invited_count")
)

_MANAGED_EXPERIENCE = DASHBOARD_EXPERIENCES.add_columns(
    Experience.description,
    Experience.local_start_date,
    Experience.address_text,
    Experience.cover_name,
    Experience.included,
    Experience.rules,
    Experience.companion_allowed,
    Experience.stories_required,
    Experience.review_required,
    Experience.hashtags,
    Experience.arrival_window_min,
    Partner.address_text.label("partner_address_text"),
    build_request_count(AccessRequest.state == AccessRequestState.DECLINED).label("declined_count"),
    INVITED_COUNT,
).where(Experience.id == bindparam("experience_id"))


def fetch_managed_experience(partner_id: int, experience_id: int) -> ManagedExperience:
    """Raises `NotFoundError` unless `partner_id` owns the experience."""
    now = get_now()
    parameters = {"partner_id": partner_id, "experience_id": experience_id, "now": now}
    row = execute_statement(_MANAGED_EXPERIENCE, parameters).first()
    if row is None:
        raise NotFoundError(f"partner {partner_id} has no experience {experience_id}")
    city = get_city(row.city_slug)
    fields = read_dashboard_fields(row, now)
    is_open = fields["state"] in OPEN_EXPERIENCE_STATES
    return ManagedExperience(
        **fields,
        description=row.description,
        city=city.slug,
        city_name=city.name,
        disclosure_hashtag=city.disclosure_hashtag,
        date=row.local_start_date,
        start_time=format_local_time(row.start_at, city.zone_info),
        end_time=format_local_time(row.end_at, city.zone_info),
        address_text=row.address_text or row.partner_address_text,
        has_own_address=row.address_text is not None,
        has_own_cover=row.cover_name is not None,
        brief=ManagedBrief.model_validate(row, from_attributes=True),
        invited_count=row.invited_count,
        declined_count=row.declined_count,
        can_edit=is_open or row.state is ExperienceState.DRAFT,
        can_cancel=is_open,
        refresh_in_seconds=min(
            (
                math.ceil((time - now).total_seconds())
                for time in (row.start_at, row.end_at)
                if time > now
            ),
            default=None,
        ),
    )
