from serata.http.access import CREATOR, PARTNER_MANAGER
from serata.http.router import Router
from serata.queries import accepted_deliverables
from serata.queries.attendee_views import build_attendee_receipt
from serata.queries.briefs import fetch_deliverable
from serata.schemas.attendees import AttendeeReceipt
from serata.schemas.deliverables import (
    AcceptanceBody,
    DeliverableTotals,
    ExperienceDeliverablesPage,
    ExperienceDeliverablesQuery,
    OwnDeliverable,
    RejectionBody,
    ReviewUrlBody,
    StoryBody,
    SubmissionBody,
)
from serata.services import deliverables
from serata.services.attendee_store import lock_attendee
from serata.services.deliverable_review import review_deliverable
from serata.services.sessions import CurrentUser

router = Router("deliverables")


@router.get("/requests/<id:request_id>/deliverables", CREATOR)
def get_deliverable(user: CurrentUser, request_id: int) -> OwnDeliverable:
    """Return the saved Stories and review link, with their state."""
    return fetch_deliverable(user.id, request_id)


@router.post("/requests/<id:request_id>/deliverables", CREATOR)
def submit_deliverable(user: CurrentUser, request_id: int, json: SubmissionBody) -> AttendeeReceipt:
    """Submit what is saved, together with the items in the body."""
    attendee = lock_attendee(request_id, creator_id=user.id)
    deliverables.submit_deliverable(attendee, json.stories, json.review_url)
    return build_attendee_receipt(attendee)


@router.post("/requests/<id:request_id>/deliverables/stories", CREATOR)
def add_story(user: CurrentUser, request_id: int, json: StoryBody) -> None:
    """Save one Story: a link, or an upload."""
    attendee = lock_attendee(request_id, creator_id=user.id)
    deliverables.add_story(attendee, json.story, json.idempotency_key)


@router.delete("/requests/<id:request_id>/deliverables/stories/<id:story_id>", CREATOR)
def remove_story(user: CurrentUser, request_id: int, story_id: int) -> None:
    """Remove a saved Story."""
    deliverables.remove_story(lock_attendee(request_id, creator_id=user.id), story_id)


@router.put("/requests/<id:request_id>/deliverables/review-url", CREATOR)
def save_review_url(user: CurrentUser, request_id: int, json: ReviewUrlBody) -> None:
    """Save the review link, or remove it with an empty text."""
    deliverables.save_review_url(lock_attendee(request_id, creator_id=user.id), json.review_url)


@router.post("/requests/<id:request_id>/deliverables/accept", PARTNER_MANAGER)
def accept_deliverable(user: CurrentUser, request_id: int, json: AcceptanceBody) -> AttendeeReceipt:
    """Accept a submitted deliverable, with a content rating."""
    attendee = lock_attendee(request_id, partner_id=user.partner_id)
    review_deliverable(attendee, json.content_rating)
    return build_attendee_receipt(attendee)


@router.post("/requests/<id:request_id>/deliverables/reject", PARTNER_MANAGER)
def reject_deliverable(user: CurrentUser, request_id: int, json: RejectionBody) -> AttendeeReceipt:
    """Reject a submitted deliverable, with a content rating and a reason."""
    attendee = lock_attendee(request_id, partner_id=user.partner_id)
    review_deliverable(attendee, json.content_rating, json.reason, json.note or None)
    return build_attendee_receipt(attendee)


@router.get("/partner/deliverables", PARTNER_MANAGER)
def list_accepted_deliverables(
    user: CurrentUser, query: ExperienceDeliverablesQuery
) -> ExperienceDeliverablesPage:
    """List the accepted Stories and reviews by experience, latest first."""
    return accepted_deliverables.fetch_accepted_deliverables(user.partner_id, query)


@router.get("/partner/deliverables/totals", PARTNER_MANAGER)
def get_deliverable_totals(user: CurrentUser) -> DeliverableTotals:
    """Return the totals of the accepted deliverables."""
    return accepted_deliverables.fetch_deliverable_totals(user.partner_id)
