"""Edits to a published experience: their limits, and what they mean for its requests."""

from serata.database import db, get_record
from serata.errors import ApiError
from serata.models.experience import Experience
from serata.models.notification import NotificationKind
from serata.models.partner import Partner
from serata.runtime import get_now
from serata.services.check_in import reset_arrivals
from serata.services.experience_access import list_open_requester_ids
from serata.services.experience_content import require_address, require_publishable
from serata.services.experience_relocation import announce_relocation
from serata.services.live_updates import Topic, publish_change
from serata.services.notifications import notify_users
from serata.services.overlaps import list_requester_overlaps


class CapacityBelowConfirmedError(ApiError):
    code = "capacity_below_confirmed"


class DeliverablesIncreasedError(ApiError):
    code = "deliverables_increased"


def apply_published_edit(experience: Experience, content: Experience) -> None:
    """Give the open `experience` the values of `content`, and tell its requesters what changed.

    Requires a row lock on `experience`. Raises `CapacityBelowConfirmedError`,
    `DeliverablesIncreasedError`, or the errors of `require_publishable` and `require_address`.
    """
    require_publishable(content)
    is_relocated = False
    if (content.city_slug, content.address_text) != (experience.city_slug, experience.address_text):
        partner = get_record(Partner, experience.partner_id)
        require_address(content, partner)
        is_relocated = _get_location(content, partner) != _get_location(experience, partner)
    _require_confirmed_terms(experience, content)

    has_new_start = content.start_at != experience.start_at
    is_rescheduled = has_new_start or content.end_at != experience.end_at
    if _may_reach_more_creators(experience, content):
        experience.matching_due_at = get_now()
    if is_rescheduled:
        experience.rescheduled_at = get_now()
    experience.copy_content(content)
    experience.update_open_state()
    db.session.flush()

    if has_new_start:
        reset_arrivals(experience.id)
    if is_rescheduled:
        _announce_new_schedule(experience)
    else:
        publish_change(list_open_requester_ids(experience.id), Topic.EXPERIENCES)
    if is_relocated:
        announce_relocation(experience)


def _require_confirmed_terms(experience: Experience, content: Experience) -> None:
    confirmed_count = experience.confirmed_count
    if confirmed_count == 0:
        return
    if content.capacity < confirmed_count:
        raise CapacityBelowConfirmedError(
            f"capacity={content.capacity} is less than confirmed_count={confirmed_count}",
            field="capacity",
            params={"count": confirmed_count},
        )
    if content.stories_required > experience.stories_required:
        raise DeliverablesIncreasedError(
            f"stories_required cannot increase with confirmed_count={confirmed_count}",
            field="brief.storiesRequired",
        )
    if content.review_required and not experience.review_required:
        raise DeliverablesIncreasedError(
            f"review_required cannot become true with confirmed_count={confirmed_count}",
            field="brief.reviewRequired",
        )


def _may_reach_more_creators(experience: Experience, content: Experience) -> bool:
    return (
        content.type is not experience.type
        or content.city_slug != experience.city_slug
        or content.start_at != experience.start_at
        or content.capacity > experience.capacity
    )


def _get_location(experience: Experience, partner: Partner) -> tuple[str, str]:
    return experience.city_slug, experience.address_text or partner.address_text


def _announce_new_schedule(experience: Experience) -> None:
    requesters = list_requester_overlaps(experience)
    requester_ids = [requester.creator_id for requester in requesters]
    double_booked_ids = [requester.creator_id for requester in requesters if requester.has_overlap]
    notify_users(
        requester_ids, NotificationKind.EXPERIENCE_RESCHEDULED, experience_id=experience.id
    )
    notify_users(double_booked_ids, NotificationKind.SCHEDULE_CONFLICT, experience_id=experience.id)
