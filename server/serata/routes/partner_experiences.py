from serata.http.access import PARTNER_MANAGER
from serata.http.router import Router
from serata.models.experience import Experience
from serata.queries.managed_experience import fetch_managed_experience
from serata.queries.partner_requests import fetch_request_page
from serata.schemas.partner_experiences import (
    ExperienceBody,
    ExperienceReceipt,
    ManagedExperience,
    NewExperienceBody,
    Reach,
    ReachQuery,
    RepeatExperienceBody,
)
from serata.schemas.partner_requests import PartnerRequestPage, PartnerRequestQuery
from serata.services import experience_cancellation, experience_drafts, experiences
from serata.services.cities import get_city
from serata.services.experience_access import get_partner_experience, lock_partner_experience
from serata.services.local_schedule import resolve_local_time
from serata.services.reach import count_matching_creators
from serata.services.sessions import CurrentUser

router = Router("partner_experiences")


@router.post("/partner/experiences", PARTNER_MANAGER)
def create_experience(user: CurrentUser, json: NewExperienceBody) -> ExperienceReceipt:
    """Save a new draft, or publish it at once."""
    return _build_receipt(experiences.create_experience(user, json))


@router.get("/partner/experiences/<id:experience_id>", PARTNER_MANAGER)
def get_managed_experience(user: CurrentUser, experience_id: int) -> ManagedExperience:
    """Return an experience with its counts and its editable content."""
    return fetch_managed_experience(user.partner_id, experience_id)


@router.put("/partner/experiences/<id:experience_id>", PARTNER_MANAGER)
def update_experience(
    user: CurrentUser, experience_id: int, json: ExperienceBody
) -> ExperienceReceipt:
    """Save or publish a draft, or edit a published experience until its start."""
    experience = lock_partner_experience(user.partner_id, experience_id)
    experiences.update_experience(user, experience, json)
    return _build_receipt(experience)


@router.delete("/partner/experiences/<id:experience_id>", PARTNER_MANAGER)
def delete_draft(user: CurrentUser, experience_id: int) -> None:
    """Delete an experience that was never published."""
    experience_drafts.delete_draft(lock_partner_experience(user.partner_id, experience_id))


@router.post("/partner/experiences/<id:experience_id>/cancel", PARTNER_MANAGER)
def cancel_experience(user: CurrentUser, experience_id: int) -> ExperienceReceipt:
    """Cancel a published experience before its start."""
    experience = lock_partner_experience(user.partner_id, experience_id)
    experience_cancellation.cancel_experience(experience)
    return _build_receipt(experience)


@router.post("/partner/experiences/<id:experience_id>/repeat", PARTNER_MANAGER)
def repeat_experience(
    user: CurrentUser, experience_id: int, json: RepeatExperienceBody
) -> ExperienceReceipt:
    """Copy an experience into a draft for the same local time a week later."""
    source = get_partner_experience(user.partner_id, experience_id)
    return _build_receipt(experience_drafts.repeat_experience(source, json.idempotency_key))


@router.get("/partner/experiences/<id:experience_id>/requests", PARTNER_MANAGER)
def list_experience_requests(
    user: CurrentUser, experience_id: int, query: PartnerRequestQuery
) -> PartnerRequestPage:
    """List one group of requests: the waitlist by position, the others by descending score."""
    return fetch_request_page(user.partner_id, experience_id, query)


@router.get("/partner/reach", PARTNER_MANAGER)
def get_reach(query: ReachQuery) -> Reach:
    """Count the creators whom a city, a type and a start would match."""
    start_at = resolve_local_time(query.date, query.start_time, get_city(query.city).zone_info)
    return Reach(creator_count=count_matching_creators(query.city, query.type, start_at))


def _build_receipt(experience: Experience) -> ExperienceReceipt:
    return ExperienceReceipt(id=experience.id, state=experience.state)
