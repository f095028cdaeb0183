"""Locking a request by its id, on behalf of its creator or its partner."""

from sqlalchemy import Executable, bindparam, select

from serata.database import execute_statement
from serata.errors import NotFoundError
from serata.models.access_request import AccessRequest
from serata.models.experience import Experience
from serata.services.live_updates import Topic, publish_change
from serata.services.request_states import PARTNER_MEMBER_IDS, lock_experience_and_request

_REQUEST_KEY = (
    select(AccessRequest.experience_id, AccessRequest.creator_id, PARTNER_MEMBER_IDS)
    .join_from(AccessRequest, Experience)
    .where(AccessRequest.id == bindparam("request_id"))
)
_CREATOR_REQUEST_KEY = _REQUEST_KEY.where(AccessRequest.creator_id == bindparam("owner_id"))
_PARTNER_REQUEST_KEY = _REQUEST_KEY.where(Experience.partner_id == bindparam("owner_id"))


def lock_creator_request(creator_id: int, request_id: int) -> tuple[Experience, AccessRequest]:
    """Lock a request of `creator_id` and its experience. Raises `NotFoundError` for another's."""
    return _lock_request(_CREATOR_REQUEST_KEY, creator_id, request_id)


def lock_partner_request(partner_id: int, request_id: int) -> tuple[Experience, AccessRequest]:
    """Lock a request to `partner_id` and its experience. Raises `NotFoundError` for another's."""
    return _lock_request(_PARTNER_REQUEST_KEY, partner_id, request_id)


def _lock_request(
    key_statement: Executable, owner_id: int, request_id: int
) -> tuple[Experience, AccessRequest]:
    # The key is read without a lock, because the experience must be locked before its request.
    key = execute_statement(key_statement, {"owner_id": owner_id, "request_id": request_id}).first()
    if key:
        experience, request = lock_experience_and_request(key.experience_id, key.creator_id)
        if request:
            publish_change([key.creator_id, *key.partner_member_ids], Topic.EXPERIENCES)
            return experience, request
    raise NotFoundError(f"request {request_id} does not exist")
