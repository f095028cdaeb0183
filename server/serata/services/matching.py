"""Sending invitations: one batch of one experience per transaction."""

from sqlalchemy import (
    bindparam,
    delete,
    insert,
    select,
)

from serata.database import db, execute_statement, lock_record
from serata.models.experience import Experience
from serata.models.invitation import Invitation, InvitationState
from serata.models.matching import MatchingTask
from serata.models.notification import NotificationKind
from serata.runtime import get_now
from serata.services.invitation_quotas import (
    Recipient,
    consume_quotas,
    lock_matching,
)
from serata.services.matching_recipients import find_recipients
from serata.services.notifications import notify_users

_DUE_EXPERIENCE_ID = (
    select(Experience.id)
    .where(Experience.matching_due_at <= bindparam("now"))
    .order_by(Experience.matching_due_at)
    .limit(1)
)
_NEXT_TASK = (
    select(MatchingTask)
    .order_by(
        MatchingTask.is_daily,
        MatchingTask.batch_count,
        MatchingTask.invitation_count,
        MatchingTask.experience_id,
    )
    .limit(1)
)


def send_due_invitations() -> bool:
    """Send one batch: for a newly published experience if there is one, else for the next task."""
    lock_matching()
    task = _take_due_experience() or db.session.scalar(_NEXT_TASK)
    if task is None:
        return False
    experience = lock_record(Experience, task.experience_id)
    cursor = None
    if experience.is_open(get_now()) and experience.remaining_capacity > 0:
        recipients, cursor = find_recipients(experience, task)
        _send_invitations(experience, recipients)
        task.batch_count += 1
        task.invitation_count += len(recipients)
    if cursor is None:
        db.session.delete(task)
    else:
        task.cursor_score, task.cursor_creator_id = cursor
    return True


def _take_due_experience() -> MatchingTask | None:
    experience_id = execute_statement(_DUE_EXPERIENCE_ID, {"now": get_now()}).scalar()
    if experience_id is None:
        return None
    lock_record(Experience, experience_id).matching_due_at = None
    # An edit may have changed who matches, so a task in progress starts over.
    execute_statement(delete(MatchingTask).where(MatchingTask.experience_id == experience_id))
    task = MatchingTask(experience_id=experience_id, is_daily=False, invitation_count=0)
    db.session.add(task)
    db.session.flush()
    return task


def _send_invitations(experience: Experience, recipients: list[Recipient]) -> None:
    if not recipients:
        return
    creator_ids = [recipient.creator_id for recipient in recipients]
    values = {"experience_id": experience.id, "state": InvitationState.SENT, "sent_at": get_now()}
    db.session.connection().execute(
        insert(Invitation), [{"creator_id": creator_id, **values} for creator_id in creator_ids]
    )
    consume_quotas(recipients)
    notify_users(creator_ids, NotificationKind.INVITATION_RECEIVED, experience_id=experience.id)
