from serata.http.access import CREATOR, MODERATOR
from serata.http.router import Router
from serata.queries.appeals import fetch_appeal_case, fetch_open_appeals
from serata.schemas.appeals import AppealBody, AppealCase, AppealDecisionBody, AppealPage
from serata.schemas.pagination import PageQuery
from serata.services import appeals
from serata.services.attendee_store import lock_attendee
from serata.services.sessions import CurrentUser

router = Router("appeals")


@router.post("/requests/<id:request_id>/appeal", CREATOR)
def file_appeal(user: CurrentUser, request_id: int, json: AppealBody) -> None:
    """Appeal a rating, once."""
    appeals.file_appeal(lock_attendee(request_id, creator_id=user.id), json.message)


@router.get("/moderation/appeals", MODERATOR)
def list_appeals(query: PageQuery) -> AppealPage:
    """List the open appeals, oldest first."""
    return fetch_open_appeals(query)


@router.get("/moderation/appeals/<id:request_id>", MODERATOR)
def get_appeal(request_id: int) -> AppealCase:
    """Return an appeal with the check-in, the deliverable and the partner's reason."""
    return fetch_appeal_case(request_id)


@router.post("/moderation/appeals/<id:request_id>/decision", MODERATOR)
def decide_appeal(user: CurrentUser, request_id: int, json: AppealDecisionBody) -> None:
    """Uphold, correct or remove the rating. The decision is final."""
    appeals.decide_appeal(user.id, lock_attendee(request_id), json)
