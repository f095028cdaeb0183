"""For each kind of notification: the toggle that silences it, and how it is emailed."""

from datetime import timedelta
from enum import StrEnum, auto

from sqlalchemy import case, true

from serata.models.notification import Notification
from serata.models.notification import NotificationKind as Kind
from serata.models.user import User


class NotificationCategory(StrEnum):
    INVITES = auto()
    CONFIRMATIONS = auto()
    REMINDERS = auto()
    COMMUNITY = auto()


TOGGLE_COLUMNS = {
    NotificationCategory.INVITES: User.notify_invites,
    NotificationCategory.CONFIRMATIONS: User.notify_confirmations,
    NotificationCategory.REMINDERS: User.notify_reminders,
    NotificationCategory.COMMUNITY: User.notify_community,
}

_REMINDER_KINDS = (
    Kind.WITHDRAWAL_REMINDER,
    Kind.START_REMINDER,
    Kind.DELIVERABLE_REMINDER,
    Kind.UNANSWERED_REQUESTS_REMINDER,
    Kind.ATTENDANCE_REMINDER,
    Kind.RATING_REMINDER,
)

# A kind that is not listed is an account, security or cancellation notice, and has no toggle.
_KINDS_BY_CATEGORY: dict[NotificationCategory, tuple[Kind, ...]] = {
    NotificationCategory.INVITES: (Kind.INVITATION_RECEIVED,),
    NotificationCategory.CONFIRMATIONS: (
        Kind.REQUEST_CONFIRMED,
        Kind.REQUEST_PROMOTED,
        Kind.REQUEST_DECLINED,
        Kind.REQUEST_REOPENED,
        Kind.REQUEST_EXPIRED,
        Kind.EXPERIENCE_RESCHEDULED,
        Kind.EXPERIENCE_RELOCATED,
        Kind.SCHEDULE_CONFLICT,
        Kind.DELIVERABLE_ACCEPTED,
        Kind.DELIVERABLE_REJECTED,
        Kind.DELIVERABLE_MISSED,
        Kind.MARKED_NO_SHOW,
        Kind.REQUEST_RECEIVED,
        Kind.REQUEST_WITHDRAWN,
        Kind.ATTENDEE_NOTICE_RECEIVED,
        Kind.DELIVERABLE_SUBMITTED,
    ),
    NotificationCategory.REMINDERS: _REMINDER_KINDS,
    NotificationCategory.COMMUNITY: (Kind.POST_HIDDEN, Kind.POST_RESTORED, Kind.POST_REMOVED),
}
CATEGORY_BY_KIND = {
    kind: category for category, kinds in _KINDS_BY_CATEGORY.items() for kind in kinds
}

# SQL for a `Notification` joined to its `User`.
IS_CATEGORY_ENABLED = case(
    *(
        (Notification.kind.in_(kinds), TOGGLE_COLUMNS[category])
        for category, kinds in _KINDS_BY_CATEGORY.items()
    ),
    else_=true(),
)

INDIVIDUAL_EMAIL_KINDS = (
    Kind.APPLICATION_APPROVED,
    Kind.APPLICATION_REJECTED,
    Kind.PROFILE_CHANGE_APPROVED,
    Kind.PROFILE_CHANGE_REJECTED,
    Kind.ACCOUNT_SUSPENDED,
    Kind.ACCOUNT_REINSTATED,
    Kind.PASSWORD_CHANGED,
    Kind.TICKET_ANSWERED,
    Kind.REQUEST_CONFIRMED,
    Kind.REQUEST_PROMOTED,
    Kind.REQUEST_RELEASED,
    Kind.EXPERIENCE_RESCHEDULED,
    Kind.EXPERIENCE_RELOCATED,
    Kind.EXPERIENCE_CANCELLED,
    Kind.EXPERIENCE_REMOVED,
    Kind.SCHEDULE_CONFLICT,
    Kind.DELIVERABLE_REJECTED,
    *_REMINDER_KINDS,
)
INVITATION_DIGEST_KINDS = (Kind.INVITATION_RECEIVED,)
REQUEST_DIGEST_KINDS = (Kind.REQUEST_RECEIVED, Kind.REQUEST_WITHDRAWN)

# A digest waits, so that it holds the rest of a matching run or of a burst of requests.
DIGEST_DELAY = timedelta(minutes=10)
EMAIL_DELAY_BY_KIND = {
    **dict.fromkeys(INDIVIDUAL_EMAIL_KINDS, timedelta()),
    **dict.fromkeys((*INVITATION_DIGEST_KINDS, *REQUEST_DIGEST_KINDS), DIGEST_DELAY),
}
