from sqlalchemy import insert

from serata.database import execute_statement
from serata.errors import ApiError
from serata.models.moderator_action import ModeratorAction, ModeratorActionKind
from serata.services.live_updates import publish_moderation_change

_INSERT_ACTION = insert(ModeratorAction)


class AlreadyHandledError(ApiError):
    """Another moderator decided on the item first."""

    code = "already_handled"


def record_moderator_action(
    moderator_id: int,
    kind: ModeratorActionKind,
    *,
    affected_user_id: int | None = None,
    experience_id: int | None = None,
    reason: str | None = None,
) -> None:
    """Log the action, and refresh every moderator's queues."""
    values = {
        "moderator_id": moderator_id,
        "kind": kind,
        "affected_user_id": affected_user_id,
        "experience_id": experience_id,
        "reason": reason,
    }
    execute_statement(_INSERT_ACTION, values)
    publish_moderation_change()
