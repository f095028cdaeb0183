"""Putting a creator's or a partner's values before the moderators."""

from serata.database import db, find_record, lock_record
from serata.errors import ForbiddenError
from serata.models.user import User, UserStatus
from serata.models.verification import Verification, VerificationKind, VerificationState
from serata.runtime import get_now
from serata.services.live_updates import publish_moderation_change


def load_verification(
    *, creator_id: int | None = None, partner_id: int | None = None
) -> Verification:
    """Return the verification of one subject, or an unsaved one if it has submitted nothing.

    Requires a row lock on that creator's profile or on that partner.
    """
    subject = {"creator_id": creator_id} if creator_id else {"partner_id": partner_id}
    return find_record(Verification, subject) or Verification(**subject, revision=0)


def submit_verification(
    verification: Verification, kind: VerificationKind, *, has_other_edits: bool = False
) -> None:
    """Queue `verification` as a new revision, unless it is queued already and nothing changed.

    An edit of a queued submission keeps its position in the queue.
    """
    if verification.state is not VerificationState.PENDING:
        verification.submitted_at = get_now()
    elif not (has_other_edits or db.session.is_modified(verification)):
        return
    verification.kind = kind
    verification.state = VerificationState.PENDING
    verification.revision += 1
    db.session.add(verification)
    publish_moderation_change()


def withdraw_verification(verification: Verification) -> None:
    """Take `verification` out of the queue, or dismiss its rejection."""
    if verification.state in (VerificationState.PENDING, VerificationState.REJECTED):
        verification.state = VerificationState.WITHDRAWN
        verification.reject_reason = None
        publish_moderation_change()


def mark_user_pending(user_id: int) -> None:
    """Lock the user and set their status to `pending`.

    Raises `ForbiddenError` if they were verified, suspended or deleted after the access check.
    """
    user = lock_record(User, user_id)
    if user.status not in (UserStatus.PENDING, UserStatus.REJECTED):
        raise ForbiddenError(f"user {user_id} has status={user.status}")
    user.status = UserStatus.PENDING
    user.status_reason = None
