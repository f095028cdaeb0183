"""The rules of a request that depend on the clock, shared by reads and writes."""

from datetime import datetime, timedelta

from serata.errors import ApiError
from serata.models.access_request import UNANSWERED_REQUEST_STATES, AccessRequestState
from serata.models.experience import Experience
from serata.runtime import get_now

WITHDRAWAL_NOTICE = timedelta(hours=24)


class ExperienceClosedError(ApiError):
    code = "experience_closed"


def check_experience_is_open(experience: Experience) -> None:
    """Raise `ExperienceClosedError` if `experience` has started or is cancelled."""
    if not experience.is_open(get_now()):
        raise ExperienceClosedError(
            f"experience {experience.id} has state={experience.state}, "
            f"start_at={experience.start_at.isoformat()}"
        )


def get_withdrawal_deadline(
    start_at: datetime, rescheduled_at: datetime | None, confirmed_at: datetime | None
) -> datetime:
    """Return the last instant at which a confirmed creator may withdraw."""
    if rescheduled_at and confirmed_at and confirmed_at <= rescheduled_at:
        return start_at
    return start_at - WITHDRAWAL_NOTICE


def get_current_request_state(
    state: AccessRequestState, start_at: datetime, now: datetime
) -> AccessRequestState:
    """Return the stored `state`, or `declined` if the closing job has yet to store that."""
    if state in UNANSWERED_REQUEST_STATES and now >= start_at:
        return AccessRequestState.DECLINED
    return state
