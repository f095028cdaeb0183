"""Decisions on deliverables: the partner's, and those that the deadlines make."""

from dataclasses import replace

from sqlalchemy import select, update

from serata.database import db, execute_statement, lock_record
from serata.errors import ApiError
from serata.models.access_request import AccessRequest, Attendance
from serata.models.deliverable import DELIVERY_PERIOD, Deliverable, DeliverableState, RejectReason
from serata.models.experience import OPEN_EXPERIENCE_STATES, Experience, ExperienceState
from serata.models.notification import NotificationKind
from serata.runtime import get_now
from serata.services.attendee import REVIEW_PERIOD, Attendee
from serata.services.attendee_events import (
    notify_attendee,
    notify_attendee_partner,
    publish_attendee_change,
)
from serata.services.attendee_store import (
    fetch_stored_attendees,
    save_attendance,
    save_deliverable,
)
from serata.services.cities import get_city
from serata.services.content_policy import enforce_content_policy
from serata.services.live_updates import Topic, publish_change, publish_partner_change
from serata.services.notifications import notify_users
from serata.services.scoring import update_scores

_HELD_STATES = (*OPEN_EXPERIENCE_STATES, ExperienceState.CLOSED, ExperienceState.COMPLETED)


class DeliverableNotReviewableError(ApiError):
    """The deliverable is not submitted, its creator is a no-show, or it is before the start."""

    code = "deliverable_not_reviewable"


def review_deliverable(
    attendee: Attendee,
    content_rating: int,
    reject_reason: RejectReason | None = None,
    reject_note: str | None = None,
) -> None:
    """Accept the deliverable, or reject it if there is a `reject_reason`.

    An attendee who checked in and is still unmarked gets the attendance of that check-in.
    Requires the lock on the experience.
    """
    state = DeliverableState.REJECTED if reject_reason else DeliverableState.ACCEPTED
    decision = replace(
        attendee.deliverable,
        state=state,
        content_rating=content_rating,
        reject_reason=reject_reason,
        reject_note=reject_note,
    )
    if decision == attendee.deliverable:
        return
    if not attendee.can_review_deliverable:
        raise DeliverableNotReviewableError(
            f"the deliverable has state={attendee.deliverable.state} and "
            f"attendance={attendee.attendance}"
        )
    country_code = get_city(attendee.city_slug).country_code
    enforce_content_policy({"note": reject_note}, country_code=country_code)

    save_deliverable(attendee, replace(decision, decided_at=attendee.now))
    if attendee.attendance is None and attendee.check_in_result:
        save_attendance(attendee, attendee.check_in_result)
    update_scores([attendee.creator_id])
    if reject_reason:
        notify_attendee(attendee, NotificationKind.DELIVERABLE_REJECTED)
    else:
        notify_attendee(attendee, NotificationKind.DELIVERABLE_ACCEPTED)
    publish_attendee_change(attendee)


def settle_due_deliverables() -> bool:
    """Submit or reject what is still due in one experience that is past dueAt.

    Returns whether more experiences may remain.
    """
    now = get_now()
    experience_id = db.session.scalar(
        select(Experience.id)
        .where(
            Experience.deliverables_settled_at.is_(None),
            Experience.state.in_(_HELD_STATES),
            Experience.end_at <= now - DELIVERY_PERIOD,
        )
        .limit(1)
    )
    if experience_id is None:
        return False
    experience = lock_record(Experience, experience_id)
    experience.deliverables_settled_at = now
    attendees = [
        attendee
        for attendee in fetch_stored_attendees(experience_id)
        if attendee.deliverable.state is DeliverableState.DUE
    ]
    for attendee in attendees:
        attendee.apply_deadlines()
        save_deliverable(attendee, attendee.deliverable)
    creator_ids = [attendee.creator_id for attendee in attendees]
    update_scores(creator_ids)
    for attendee in attendees:
        _notify_settlement(attendee)
    publish_change(creator_ids, Topic.EXPERIENCES)
    publish_partner_change(experience.partner_id, Topic.EXPERIENCES)
    return True


def accept_unreviewed_deliverables() -> bool:
    """Accept, without a rating, one deliverable that has waited for `REVIEW_PERIOD`.

    Returns whether more may remain.
    """
    is_unreviewed = (Deliverable.state == DeliverableState.SUBMITTED) & (
        Deliverable.submitted_at <= get_now() - REVIEW_PERIOD
    )
    request = db.session.scalar(
        select(AccessRequest).join(Deliverable).where(is_unreviewed).limit(1)
    )
    if request is None:
        return False
    experience = lock_record(Experience, request.experience_id)
    result = execute_statement(
        update(Deliverable)
        .where(Deliverable.request_id == request.id, is_unreviewed)
        .values(state=DeliverableState.ACCEPTED, decided_at=get_now())
    )
    if result.rowcount and request.attendance is not Attendance.NO_SHOW:
        update_scores([request.creator_id])
        notify_users(
            [request.creator_id],
            NotificationKind.DELIVERABLE_ACCEPTED,
            experience_id=experience.id,
            request_id=request.id,
        )
        publish_partner_change(experience.partner_id, Topic.EXPERIENCES)
    return True


def _notify_settlement(attendee: Attendee) -> None:
    if attendee.is_absent:
        return
    if attendee.deliverable.is_missed:
        notify_attendee(attendee, NotificationKind.DELIVERABLE_MISSED)
    elif attendee.can_review_deliverable:
        notify_attendee_partner(attendee, NotificationKind.DELIVERABLE_SUBMITTED)
