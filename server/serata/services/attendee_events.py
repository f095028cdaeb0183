"""Notifications and live updates about one attendee."""

from serata.models.notification import NotificationKind
from serata.services.attendee import Attendee
from serata.services.live_updates import Topic, publish_change, publish_partner_change
from serata.services.notifications import notify_partner, notify_users


def publish_attendee_change(attendee: Attendee) -> None:
    publish_change([attendee.creator_id], Topic.EXPERIENCES)
    publish_partner_change(attendee.partner_id, Topic.EXPERIENCES)


def notify_attendee(
    attendee: Attendee, kind: NotificationKind, params: dict[str, str] | None = None
) -> None:
    notify_users(
        [attendee.creator_id],
        kind,
        experience_id=attendee.experience_id,
        request_id=attendee.request_id,
        params=params,
    )


def notify_attendee_partner(
    attendee: Attendee, kind: NotificationKind, params: dict[str, str] | None = None
) -> None:
    notify_partner(
        attendee.partner_id,
        kind,
        experience_id=attendee.experience_id,
        request_id=attendee.request_id,
        params=params,
    )
