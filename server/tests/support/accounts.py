"""Request bodies and steps of the account tests."""

import re

from sqlalchemy import select

from dev.server.fakes import get_text_body
from serata.database import db
from serata.models.user import UserRole, UserStatus
from serata.models.verification import Verification
from tests.support.factories import create_user
from tests.support.mail import deliver_emails

PROFILE_BODY = {
    "displayName": "Ana Pop",
    "city": "bucuresti",
    "socialHandle": "ana.pop",
    "followers": 12_500,
    "photos": [],
}
APPLICATION_BODY = PROFILE_BODY | {
    "interests": ["dining"],
    "acceptsGuidelines": True,
    "isAdult": True,
}
PARTNER_BODY = {
    "name": "Casa Lumen",
    "type": "venue",
    "addressText": "Str. Icoanei 18",
    "contactRole": "Manager",
}
ONBOARDING_BODY = PARTNER_BODY | {"city": "bucuresti"}


def create_applicant(role=UserRole.CREATOR):
    return create_user(role, UserStatus.PENDING)


def submit_application(client, **overrides):
    return client.put("/me/application", APPLICATION_BODY | overrides)


def submit_onboarding(client, **overrides):
    return client.put("/me/onboarding", ONBOARDING_BODY | overrides)


def get_verification_path():
    """Return the path of the newest verification."""
    newest_id = db.session.scalar(select(Verification.id).order_by(Verification.id.desc()))
    return f"/moderation/verifications/{newest_id}"


def decide_submission(moderator, *, reason=None):
    """Approve the newest verification as it now stands, or reject it with `reason`."""
    path = get_verification_path()
    body = {"revision": moderator.get(path).json["revision"]}
    if reason:
        return moderator.post(f"{path}/reject", body | {"reason": reason})
    return moderator.post(f"{path}/approve", body)


def read_emailed_code():
    """Send the outbox, and return the code in its last message."""
    return re.search(r"\b\d{6}\b", get_text_body(deliver_emails()[-1]))[0]


def get_wrong_code(code):
    return f"{(int(code) + 1) % 10**6:06}"
