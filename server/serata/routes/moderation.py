from serata.http.access import MODERATOR
from serata.http.router import Router
from serata.queries.member_search import fetch_members
from serata.queries.members import fetch_member
from serata.queries.moderation import fetch_action_log, fetch_queue_counts
from serata.schemas.members import MemberDetail, MemberPage, MemberSearchQuery, StatusChangeBody
from serata.schemas.moderation import ActionLogPage, ActionLogQuery, QueueCounts
from serata.services import suspension
from serata.services.sessions import CurrentUser

router = Router("moderation")


@router.get("/moderation/counts", MODERATOR)
def get_queue_counts() -> QueueCounts:
    """Count the items that await a decision."""
    return fetch_queue_counts()


@router.get("/moderation/actions", MODERATOR)
def list_moderator_actions(query: ActionLogQuery) -> ActionLogPage:
    """List the moderators' actions, newest first."""
    return fetch_action_log(query)


@router.get("/moderation/members", MODERATOR)
def search_members(query: MemberSearchQuery) -> MemberPage:
    """List the accounts whose name, handle or email contains `search`, newest first."""
    return fetch_members(query)


@router.get("/moderation/members/<id:member_id>", MODERATOR)
def get_member(member_id: int) -> MemberDetail:
    """Return an account."""
    return fetch_member(member_id)


@router.post("/moderation/members/<id:member_id>/suspend", MODERATOR)
def suspend_member(user: CurrentUser, member_id: int, json: StatusChangeBody) -> None:
    """Suspend a verified creator or partner."""
    suspension.suspend_member(user.id, member_id, json.reason)


@router.post("/moderation/members/<id:member_id>/reinstate", MODERATOR)
def reinstate_member(user: CurrentUser, member_id: int, json: StatusChangeBody) -> None:
    """Lift a suspension."""
    suspension.reinstate_member(user.id, member_id, json.reason)
