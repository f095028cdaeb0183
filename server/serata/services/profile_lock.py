from sqlalchemy import bindparam, select

from serata.database import execute_statement
from serata.models.creator import CreatorProfile

_LOCK_PROFILE = (
    select(CreatorProfile.user_id)
    .where(CreatorProfile.user_id == bindparam("user_id"))
    .with_for_update()
)


def lock_creator_profile(user_id: int) -> None:
    """Lock the profile of `user_id` until the commit, if there is one, without loading it."""
    execute_statement(_LOCK_PROFILE, {"user_id": user_id})
