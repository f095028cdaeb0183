from serata.http.access import ACTIVE_USER
from serata.http.router import Router
from serata.queries import activity
from serata.schemas.activity import (
    ActivityAlert,
    ActivityPage,
    ActivityReadBody,
    PushTokenBody,
    UnreadCount,
)
from serata.schemas.pagination import PageQuery
from serata.services.notifications import mark_notifications_read
from serata.services.push_tokens import set_push_token
from serata.services.sessions import CurrentUser

router = Router("activity")


@router.get("/activity", ACTIVE_USER)
def list_activity(user: CurrentUser, query: PageQuery) -> ActivityPage:
    """List the caller's notifications, newest first."""
    return activity.fetch_activity_page(user.id, query)


@router.get("/activity/unread", ACTIVE_USER)
def get_unread_count(user: CurrentUser) -> UnreadCount:
    """Return the number on the Activity badge."""
    return activity.fetch_unread_count(user.id)


@router.get("/activity/alert", ACTIVE_USER)
def get_activity_alert(user: CurrentUser) -> ActivityAlert:
    """Return the last minute's newest unread notification that the caller's toggles allow."""
    return activity.fetch_alert(user.id)


@router.post("/activity/read", ACTIVE_USER)
def mark_activity_read(user: CurrentUser, json: ActivityReadBody) -> None:
    """Mark the caller's notifications up to `lastId` as read."""
    mark_notifications_read(user.id, json.last_id)


@router.put("/me/push-token", ACTIVE_USER)
def save_push_token(user: CurrentUser, json: PushTokenBody) -> None:
    """Store the device's push token, until sign-out."""
    set_push_token(user.id, json.push_token)
