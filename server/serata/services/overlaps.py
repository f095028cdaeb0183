"""A creator is never confirmed for two overlapping experiences."""

from collections.abc import Sequence

from sqlalchemy import (
    ColumnElement,
    Exists,
    Row,
    SQLColumnExpression,
    and_,
    bindparam,
    exists,
    select,
)
from sqlalchemy.orm import aliased

from serata.database import execute_statement
from serata.errors import ApiError
from serata.models.access_request import AccessRequest, AccessRequestState
from serata.models.experience import Experience, ExperienceState
from serata.models.user import User, UserStatus
from serata.services.experience_access import OPEN_REQUESTER_IDS
from serata.services.profile_lock import lock_creator_profile


class CreatorUnavailableError(ApiError):
    """The message gives no cause, because the partner must not learn of other requests."""

    code = "creator_unavailable"


def _build_overlap_predicate(creator_id: SQLColumnExpression[int]) -> Exists:
    other_request = aliased(AccessRequest)
    return exists().where(
        other_request.creator_id == creator_id,
        other_request.state.in_([AccessRequestState.CONFIRMED, AccessRequestState.ATTENDED]),
        other_request.experience_id == Experience.id,
        Experience.id != bindparam("experience_id"),
        Experience.state != ExperienceState.CANCELLED,
        Experience.start_at < bindparam("end_at"),
        Experience.end_at > bindparam("start_at"),
    )


_IS_ACTIVE: ColumnElement[bool] = exists().where(
    User.id == bindparam("creator_id"), User.status == UserStatus.VERIFIED
)
_LOCK_STATUS = (
    select(User.status).where(User.id == bindparam("creator_id")).with_for_update(read=True)
)
_CREATOR_IS_FREE = select(_IS_ACTIVE & ~_build_overlap_predicate(bindparam("creator_id")))
_REQUESTER_OVERLAPS = OPEN_REQUESTER_IDS.add_columns(
    and_(
        AccessRequest.state == AccessRequestState.CONFIRMED,
        _build_overlap_predicate(AccessRequest.creator_id),
    ).label("has_overlap")
)


def reserve_creator(creator_id: int, experience: Experience) -> None:
    """Lock the creator's profile, so that no other experience confirms them until the commit.

    Requires a row lock on `experience`. Raises `CreatorUnavailableError` if the creator is not
    verified, or is confirmed for an experience that overlaps it.
    """
    parameters = {"creator_id": creator_id, **_get_schedule_parameters(experience)}
    lock_creator_profile(creator_id)
    # A statement of its own: one that waited for the lock would not see the holder's commit.
    if not execute_statement(_CREATOR_IS_FREE, parameters).scalar():
        raise CreatorUnavailableError(f"creator {creator_id} is unavailable")


def check_creator_is_active(creator_id: int) -> None:
    """Raise `CreatorUnavailableError` unless the creator is verified, and stays so until commit."""
    status = execute_statement(_LOCK_STATUS, {"creator_id": creator_id}).scalar()
    if status is not UserStatus.VERIFIED:
        raise CreatorUnavailableError(f"creator {creator_id} is unavailable")


def list_requester_overlaps(experience: Experience) -> Sequence[Row[int, bool]]:
    """Return each open requester's `creator_id`, and `has_overlap` if they are confirmed both for
    `experience` and for an overlapping one.
    """
    return execute_statement(_REQUESTER_OVERLAPS, _get_schedule_parameters(experience)).all()


def _get_schedule_parameters(experience: Experience) -> dict[str, object]:
    return {
        "experience_id": experience.id,
        "start_at": experience.start_at,
        "end_at": experience.end_at,
    }
