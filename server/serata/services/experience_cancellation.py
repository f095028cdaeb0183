from serata.errors import ApiError
from serata.models.experience import Experience, ExperienceState
from serata.models.notification import NotificationKind
from serata.runtime import get_now
from serata.services.experience_access import list_open_requester_ids, lock_upcoming_experiences
from serata.services.live_updates import Topic, publish_partner_change
from serata.services.notifications import notify_users


class ExperienceNotCancellableError(ApiError):
    code = "experience_not_cancellable"


def cancel_experience(experience: Experience) -> None:
    """Cancel `experience` and notify everyone with an open request.

    Requires a row lock on `experience`. Its requests and invitations keep their stored states.
    Raises `ExperienceNotCancellableError` for a draft, or once it has started.
    """
    if experience.state is ExperienceState.CANCELLED:
        return
    if not experience.is_open(get_now()):
        raise ExperienceNotCancellableError(
            f"experience {experience.id} has state={experience.state} "
            f"and start_at={experience.start_at}"
        )
    experience.state = ExperienceState.CANCELLED
    experience.matching_due_at = None
    notify_users(
        list_open_requester_ids(experience.id),
        NotificationKind.EXPERIENCE_CANCELLED,
        experience_id=experience.id,
    )
    publish_partner_change(experience.partner_id, Topic.EXPERIENCES)


def cancel_upcoming_experiences(partner_id: int) -> None:
    """Lock and cancel each open experience of `partner_id`. Call it before any other lock."""
    for experience in lock_upcoming_experiences(partner_id):
        cancel_experience(experience)
