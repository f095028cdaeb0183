"""Sending invitations: one batch of one experience per transaction."""

from decimal import Decimal
from typing import Any

from sqlalchemy import (
    Select,
    SQLColumnExpression,
    and_,
    bindparam,
    delete,
    exists,
    insert,
    or_,
    select,
    true,
)

from serata.database import db, execute_statement, lock_record
from serata.models.access_request import AccessRequest
from serata.models.creator import CreatorProfile
from serata.models.experience import Experience
from serata.models.invitation import Invitation, InvitationState
from serata.models.matching import MatchingCandidate, MatchingTask
from serata.models.notification import NotificationKind
from serata.models.user import User, UserStatus
from serata.runtime import get_now
from serata.services.invitation_quotas import (
    IS_BELOW_CAP,
    SENT_COUNT,
    Recipient,
    consume_quotas,
    lock_matching,
)
from serata.services.match_rule import IS_EXCLUDED, IS_MATCH
from serata.services.notifications import notify_users

BATCH_SIZE = 100


def _build_batch_statement(
    source: Select[*tuple[Any, ...]],
    ranking_score: SQLColumnExpression[Decimal],
    creator_id: SQLColumnExpression[int],
) -> Select[*tuple[Any, ...]]:
    """Select the next recipients from `source`, which has an index on the two sort columns."""
    return (
        source.add_columns(creator_id, CreatorProfile.home_city_slug, SENT_COUNT, ranking_score)
        .join(User, User.id == CreatorProfile.user_id)
        .where(
            Experience.id == bindparam("experience_id"),
            or_(
                ranking_score < bindparam("cursor_score"),
                and_(
                    ranking_score == bindparam("cursor_score"),
                    creator_id < bindparam("cursor_creator_id"),
                ),
            ),
            IS_MATCH,
            IS_BELOW_CAP,
            User.status == UserStatus.VERIFIED,
            ~IS_EXCLUDED,
            ~exists().where(
                Invitation.experience_id == Experience.id, Invitation.creator_id == creator_id
            ),
            ~exists().where(
                AccessRequest.experience_id == Experience.id, AccessRequest.creator_id == creator_id
            ),
        )
        .order_by(ranking_score.desc(), creator_id.desc())
        .limit(bindparam("batch_size"))
        # Reading in index order stops at the limit; another join order would sort every match.
        .prefix_with("STRAIGHT_JOIN")
    )


_PROFILE_BATCH = _build_batch_statement(
    select().select_from(Experience).join(CreatorProfile, true()),
    CreatorProfile.ranking_score,
    CreatorProfile.user_id,
)
_CANDIDATE_BATCH = _build_batch_statement(
    select()
    .select_from(Experience)
    .join(MatchingCandidate, MatchingCandidate.city_slug == bindparam("city_slug"))
    .join(CreatorProfile, CreatorProfile.user_id == MatchingCandidate.creator_id),
    MatchingCandidate.ranking_score,
    MatchingCandidate.creator_id,
)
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
    has_free_spots = experience.is_open(get_now()) and experience.remaining_capacity > 0
    if not has_free_spots or _send_batch(experience, task) < BATCH_SIZE:
        db.session.delete(task)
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


def _send_batch(experience: Experience, task: MatchingTask) -> int:
    """Invite the next creators of `task` and return their number."""
    now = get_now()
    parameters = {
        "experience_id": experience.id,
        "city_slug": experience.city_slug,
        "cursor_score": task.cursor_score,
        "cursor_creator_id": task.cursor_creator_id,
        "batch_size": BATCH_SIZE,
        "now": now,
    }
    statement = _CANDIDATE_BATCH if task.is_daily else _PROFILE_BATCH
    rows = execute_statement(statement, parameters).all()
    if not rows:
        return 0
    recipients = [
        Recipient(creator_id, city_slug, count) for creator_id, city_slug, count, _ in rows
    ]
    creator_ids = [recipient.creator_id for recipient in recipients]
    values = {"experience_id": experience.id, "state": InvitationState.SENT, "sent_at": now}
    db.session.connection().execute(
        insert(Invitation), [{"creator_id": creator_id, **values} for creator_id in creator_ids]
    )
    consume_quotas(recipients)
    notify_users(creator_ids, NotificationKind.INVITATION_RECEIVED, experience_id=experience.id)

    task.batch_count += 1
    task.invitation_count += len(recipients)
    task.cursor_score = rows[-1].ranking_score
    task.cursor_creator_id = creator_ids[-1]
    return len(recipients)
