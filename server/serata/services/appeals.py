"""A creator's appeal against a rating, and the moderator's final decision."""

from dataclasses import replace

from sqlalchemy import insert, update

from serata.database import execute_statement
from serata.errors import ApiError, NotFoundError
from serata.models.appeal import Appeal, AppealState
from serata.models.deliverable import DeliverableState
from serata.models.moderator_action import ModeratorActionKind
from serata.models.notification import NotificationKind
from serata.schemas.appeals import AppealDecisionBody, RatingCorrection
from serata.services.attendee import Attendee, DeliverableValues
from serata.services.attendee_events import (
    notify_attendee,
    notify_attendee_partner,
)
from serata.services.attendee_store import save_attendance, save_deliverable
from serata.services.live_updates import publish_moderation_change
from serata.services.moderator_log import AlreadyHandledError, record_moderator_action
from serata.services.scoring import update_scores

_ACTION_KINDS = {
    AppealState.UPHELD: ModeratorActionKind.UPHOLD_RATING,
    AppealState.CORRECTED: ModeratorActionKind.CORRECT_RATING,
    AppealState.REMOVED: ModeratorActionKind.REMOVE_RATING,
}


class AppealClosedError(ApiError):
    """The request has no rating, or was rated more than 14 days ago."""

    code = "appeal_closed"


class EmptyCorrectionError(ApiError):
    code = "empty_correction"


def file_appeal(attendee: Attendee, message: str) -> None:
    """Open the request's one appeal. Requires the lock on the experience."""
    if attendee.appeal_state:
        return
    if not attendee.can_appeal:
        raise AppealClosedError(f"the request has appeal_deadline={attendee.appeal_deadline}")
    execute_statement(insert(Appeal), {"request_id": attendee.request_id, "message": message})
    attendee.appeal_state = AppealState.OPEN
    publish_moderation_change()


def decide_appeal(moderator_id: int, attendee: Attendee, decision: AppealDecisionBody) -> None:
    """Apply `decision` and tell both sides. Requires the lock on the experience.

    Raises `AlreadyHandledError` if the appeal already has another outcome.
    """
    if attendee.appeal_state is None:
        raise NotFoundError(f"request {attendee.request_id} has no appeal")
    if attendee.appeal_state is decision.outcome:
        return
    if attendee.appeal_state is not AppealState.OPEN:
        raise AlreadyHandledError(f"the appeal has state={attendee.appeal_state}")
    if decision.outcome is AppealState.CORRECTED:
        _correct_rating(attendee, decision.correction)
    execute_statement(
        update(Appeal)
        .where(Appeal.request_id == attendee.request_id)
        .values(state=decision.outcome, decision_reason=decision.reason, decided_at=attendee.now)
    )
    attendee.appeal_state = decision.outcome
    update_scores([attendee.creator_id])
    params = {"outcome": decision.outcome, "reason": decision.reason}
    notify_attendee(attendee, NotificationKind.APPEAL_DECIDED, params)
    notify_attendee_partner(attendee, NotificationKind.APPEAL_DECIDED, params)
    record_moderator_action(
        moderator_id,
        _ACTION_KINDS[decision.outcome],
        affected_user_id=attendee.creator_id,
        experience_id=attendee.experience_id,
        reason=decision.reason,
    )


def _correct_rating(attendee: Attendee, correction: RatingCorrection) -> None:
    attendance = correction.attendance or attendee.attendance
    deliverable = _correct_deliverable(attendee.deliverable, correction)
    if attendance is attendee.attendance and deliverable == attendee.deliverable:
        raise EmptyCorrectionError("correction equals the current rating", field="correction")
    if attendance is not attendee.attendance:
        save_attendance(attendee, attendance)
    if deliverable != attendee.deliverable:
        save_deliverable(attendee, deliverable)


def _correct_deliverable(
    deliverable: DeliverableValues, correction: RatingCorrection
) -> DeliverableValues:
    # One that is still due or submitted goes on to its deadline or to the partner's review.
    if not deliverable.is_decided:
        return deliverable
    if correction.accepts_deliverable:
        deliverable = replace(
            deliverable, state=DeliverableState.ACCEPTED, reject_reason=None, reject_note=None
        )
    return replace(
        deliverable, content_rating=correction.content_rating or deliverable.content_rating
    )
