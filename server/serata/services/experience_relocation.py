from collections.abc import Iterable

from serata.models.experience import Experience
from serata.models.notification import NotificationKind
from serata.runtime import get_now
from serata.services.experience_access import list_open_requester_ids
from serata.services.notifications import notify_users


def announce_relocation(experience: Experience) -> None:
    """Notify open requests of a new address, and reopen withdrawal. Requires the row lock."""
    experience.rescheduled_at = get_now()
    notify_users(
        list_open_requester_ids(experience.id),
        NotificationKind.EXPERIENCE_RELOCATED,
        experience_id=experience.id,
    )


def announce_partner_relocation(upcoming_experiences: Iterable[Experience]) -> None:
    """Announce a partner's new address for each locked experience without one of its own."""
    for experience in upcoming_experiences:
        if experience.address_text is None:
            announce_relocation(experience)
