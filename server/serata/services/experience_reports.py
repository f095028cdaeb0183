"""Creators' reports of experiences, and the moderators' decisions on them."""

from sqlalchemy import select, update
from sqlalchemy.dialects.mysql import insert

from serata.database import execute_statement, lock_record
from serata.errors import NotFoundError
from serata.models.access_request import AccessRequest
from serata.models.creator import CreatorProfile
from serata.models.experience import Experience
from serata.models.moderator_action import ModeratorActionKind
from serata.models.notification import NotificationKind
from serata.models.report import ExperienceReport
from serata.runtime import get_now
from serata.schemas.reports import ReportBody
from serata.services.experience_cancellation import cancel_experience
from serata.services.live_updates import fetch_owner_id, publish_moderation_change
from serata.services.match_rule import IS_VISIBLE
from serata.services.moderator_log import AlreadyHandledError, record_moderator_action
from serata.services.notifications import notify_partner
from serata.services.request_states import IS_CREATOR_REQUEST


def report_experience(creator_id: int, experience_id: int, body: ReportBody) -> None:
    """Store the creator's one report. Raises `NotFoundError` if they cannot see the experience."""
    if not _is_visible(creator_id, experience_id):
        raise NotFoundError(f"experience {experience_id} does not exist")
    execute_statement(
        insert(ExperienceReport)
        .values(
            experience_id=experience_id, reporter_id=creator_id, reason=body.reason, note=body.note
        )
        .on_duplicate_key_update(reporter_id=creator_id)
    )
    publish_moderation_change()


def restore_experience(moderator_id: int, experience_id: int, reason: str) -> None:
    """Dismiss the reports and leave the experience as it is. Raises `AlreadyHandledError`."""
    experience = lock_record(Experience, experience_id)
    _resolve_reports(experience, moderator_id, ModeratorActionKind.RESTORE_EXPERIENCE, reason)


def remove_experience(moderator_id: int, experience_id: int, reason: str) -> None:
    """Cancel a reported experience and tell its partner `reason`.

    Raises `AlreadyHandledError`, or `ExperienceNotCancellableError` once it has started.
    """
    experience = lock_record(Experience, experience_id)
    _resolve_reports(experience, moderator_id, ModeratorActionKind.REMOVE_EXPERIENCE, reason)
    cancel_experience(experience)
    notify_partner(
        experience.partner_id,
        NotificationKind.EXPERIENCE_REMOVED,
        experience_id=experience.id,
        params={"reason": reason},
    )


def _is_visible(creator_id: int, experience_id: int) -> bool:
    statement = (
        select(Experience.id)
        .join(CreatorProfile, CreatorProfile.user_id == creator_id)
        .outerjoin(AccessRequest, IS_CREATOR_REQUEST)
        .where(Experience.id == experience_id, IS_VISIBLE)
    )
    parameters = {"creator_id": creator_id, "now": get_now()}
    return execute_statement(statement, parameters).first() is not None


def _resolve_reports(
    experience: Experience, moderator_id: int, kind: ModeratorActionKind, reason: str
) -> None:
    """Resolve the reports of `experience` and log the decision. Requires a lock on it."""
    result = execute_statement(
        update(ExperienceReport)
        .filter_by(experience_id=experience.id, resolved_at=None)
        .values(resolved_at=get_now())
    )
    if result.rowcount == 0:
        raise AlreadyHandledError(f"experience {experience.id} has no unresolved report")
    owner_id = fetch_owner_id(experience.partner_id)
    record_moderator_action(
        moderator_id, kind, affected_user_id=owner_id, experience_id=experience.id, reason=reason
    )
