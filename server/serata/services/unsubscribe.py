"""Signed links that turn off one notification toggle without a sign-in."""

import hmac

from serata.database import db
from serata.models.user import User, UserStatus
from serata.runtime import get_settings
from serata.services.live_updates import Topic, publish_change
from serata.services.notification_policy import TOGGLE_COLUMNS, NotificationCategory
from serata.services.signatures import compute_signature

SIGNATURE_BYTES = 16


def build_unsubscribe_url(user_id: int, category: NotificationCategory) -> str:
    base_url = get_settings().public_url.rstrip("/")
    return f"{base_url}/unsubscribe/{user_id}/{category}/{_sign_link(user_id, category)}"


def load_link_owner(user_id: int, category: str, signature: str) -> User | None:
    """Return the account of a link from `build_unsubscribe_url`, or `None` if it is not valid."""
    if not hmac.compare_digest(signature.encode(), _sign_link(user_id, category).encode()):
        return None
    user = db.session.get(User, user_id)
    return user if user and user.status is not UserStatus.DELETED else None


def disable_category(user: User, category: NotificationCategory) -> None:
    setattr(user, TOGGLE_COLUMNS[category].key, False)
    publish_change([user.id], Topic.ACCOUNT)


def _sign_link(user_id: int, category: str) -> str:
    return compute_signature("unsubscribe", user_id, category)[:SIGNATURE_BYTES].hex()
