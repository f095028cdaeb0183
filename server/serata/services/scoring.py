"""Keeps the score and the delivery counters of `CreatorProfile` equal to the creator's history."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass

from sqlalchemy import bindparam, select, update

from serata.database import execute_statement
from serata.models.access_request import AccessRequest, Attendance
from serata.models.appeal import Appeal, AppealState
from serata.models.creator import CreatorProfile
from serata.models.deliverable import Deliverable, DeliverableState
from serata.models.experience import Experience
from serata.services.score_formula import Points, compute_points

_LOCK_PROFILES = (
    select(CreatorProfile.user_id)
    .where(CreatorProfile.user_id.in_(bindparam("creator_ids", expanding=True)))
    .order_by(CreatorProfile.user_id)
    .with_for_update()
)
_HISTORY = (
    select(
        AccessRequest.id, AccessRequest.attendance, Deliverable.state, Deliverable.content_rating
    )
    .join_from(AccessRequest, Experience)
    .outerjoin(Deliverable, Deliverable.request_id == AccessRequest.id)
    .outerjoin(Appeal, Appeal.request_id == AccessRequest.id)
    .where(
        AccessRequest.creator_id == bindparam("creator_id"),
        AccessRequest.attendance.is_not(None),
        Appeal.state.is_distinct_from(AppealState.REMOVED),
    )
    .order_by(Experience.start_at, Experience.id)
)
_UPDATE_PROFILE = update(CreatorProfile).where(CreatorProfile.user_id == bindparam("creator_id"))


@dataclass(frozen=True, slots=True)
class HistoryEntry:
    request_id: int
    attendance: Attendance
    deliverable_state: DeliverableState | None
    content_rating: int | None

    @property
    def points(self) -> Points:
        return compute_points(self.attendance, self.content_rating)


def fetch_history(creator_id: int) -> list[HistoryEntry]:
    """Return the marked requests of `creator_id` that no moderator removed, oldest first."""
    return [HistoryEntry(*row) for row in execute_statement(_HISTORY, {"creator_id": creator_id})]


def update_scores(creator_ids: Collection[int]) -> None:
    """Lock the profiles of `creator_ids` and recompute their scores. Erased ones are skipped.

    Call this before writing notifications, whose foreign key locks the user after the profile.
    """
    if not creator_ids:
        return
    locked_ids = execute_statement(_LOCK_PROFILES, {"creator_ids": list(creator_ids)}).scalars()
    for creator_id in locked_ids.all():
        # Read under the lock, so that the last of two concurrent ratings sees the first.
        values = _compute_profile_values(fetch_history(creator_id))
        execute_statement(_UPDATE_PROFILE, {"creator_id": creator_id, **values})


def _compute_profile_values(history: Sequence[HistoryEntry]) -> dict[str, object]:
    points = sum((entry.points for entry in history), Points())
    states = [
        entry.deliverable_state for entry in history if entry.attendance is not Attendance.NO_SHOW
    ]
    delivered_count = states.count(DeliverableState.ACCEPTED)
    return {
        **points.compute_scores(),
        "rated_count": points.rated_count,
        "delivered_count": delivered_count,
        "settled_deliverable_count": delivered_count + states.count(DeliverableState.REJECTED),
    }
