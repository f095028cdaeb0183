"""Factories that store valid records directly. Keyword arguments override columns."""

import itertools
import secrets
import uuid
from datetime import UTC, datetime, timedelta

from sqlalchemy import select
from werkzeug.security import generate_password_hash

from serata.database import db
from serata.models.access_request import (
    ATTENDEE_REQUEST_STATES,
    AccessRequest,
    AccessRequestState,
)
from serata.models.creator import CreatorCity, CreatorProfile, SocialPlatform
from serata.models.experience import Experience, ExperienceState, ExperienceType
from serata.models.invitation import Invitation
from serata.models.notification import Notification
from serata.models.partner import MemberRole, Partner, PartnerMember, PartnerStatus, PartnerType
from serata.models.upload import Upload
from serata.models.user import User, UserRole, UserStatus
from serata.runtime import get_now
from serata.services.cities import get_city
from serata.services.reach import add_to_reach
from tests.support.client import get_user_id

# Monday, 12:00 in București.
NOW = datetime(2027, 1, 11, 10, 0, tzinfo=UTC)
PASSWORD = "correct horse battery"

_PASSWORD_HASH = generate_password_hash(PASSWORD, method="pbkdf2:sha256:1")
_sequence = itertools.count(1)


def save_record(record):
    db.session.add(record)
    db.session.commit()
    return record


def create_user(role=UserRole.CREATOR, status=UserStatus.VERIFIED, **columns):
    defaults = {"email": f"user{next(_sequence)}@example.com", "password_hash": _PASSWORD_HASH}
    return save_record(User(role=role, status=status, **defaults | columns))


def create_moderator():
    return create_user(UserRole.MODERATOR)


def create_upload(owner):
    """Store the row of an upload, without its files, and return its name."""
    upload = Upload(
        name=f"{secrets.token_hex(16)}-1a3c34",
        owner_id=get_user_id(owner),
        content_hash=secrets.token_hex(32),
        reference_check_at=get_now() + timedelta(days=1),
    )
    return save_record(upload).name


def create_creator(*, status=UserStatus.VERIFIED, extra_cities=(), **columns):
    """Store a creator in București who is interested in dining and always available."""
    user = create_user(UserRole.CREATOR, status)
    defaults = {
        "display_name": f"Creator {user.id}",
        "home_city_slug": "bucuresti",
        "social_platform": SocialPlatform.INSTAGRAM,
        "social_handle": f"handle.{user.id}",
        "follower_count": 12_500,
        "interests": {"dining"},
        "submitted_at": get_now(),
    }
    profile = CreatorProfile(user_id=user.id, **defaults | columns)
    for city_slug in (profile.home_city_slug, *extra_cities):
        db.session.add(CreatorCity(creator_id=user.id, city_slug=city_slug))
    db.session.add(profile)
    add_to_reach(user.id)
    db.session.commit()
    return profile


def create_partner(*, status=PartnerStatus.VERIFIED, **columns):
    """Store a venue in București, with its owner."""
    defaults = {
        "name": f"Venue {next(_sequence)}",
        "type": PartnerType.VENUE,
        "city_slug": "bucuresti",
        "address_text": "Str. Icoanei 18",
        "contact_role": "Manager",
        "submitted_at": get_now(),
    }
    partner = save_record(Partner(status=status, **defaults | columns))
    create_partner_member(partner, MemberRole.OWNER, UserStatus(status))
    return partner


def create_partner_member(partner, role, status=UserStatus.VERIFIED):
    user = create_user(UserRole.PARTNER, status)
    save_record(PartnerMember(user_id=user.id, partner_id=partner.id, role=role))
    return user


def create_experience(partner=None, *, start_at=None, end_at=None, **columns):
    """Store a published dinner in București that starts in 3 days and lasts 2 hours."""
    defaults = {
        "idempotency_key": str(uuid.uuid4()),
        "state": ExperienceState.PUBLISHED,
        "title": f"Tasting menu {next(_sequence)}",
        "type": ExperienceType.DINING,
        "description": "Seven courses at the chef's table.",
        "city_slug": "bucuresti",
        "capacity": 5,
        "included": "Dinner and wine pairing",
        "rules": "Smart dress.",
        "companion_allowed": False,
        "stories_required": 3,
        "review_required": True,
        "hashtags": ["#casalumen"],
        "arrival_window_min": 15,
        "published_at": get_now(),
    }
    experience = Experience(partner_id=(partner or create_partner()).id, **defaults | columns)
    start_at = start_at or get_now() + timedelta(days=3)
    end_at = end_at or start_at + timedelta(hours=2)
    experience.set_schedule(start_at, end_at, get_city(experience.city_slug).zone_info)
    return save_record(experience)


def create_invitation(experience, creator, **columns):
    invitation = Invitation(experience_id=experience.id, creator_id=creator.user_id, **columns)
    return save_record(invitation)


def create_request(experience, creator=None, *, state=AccessRequestState.REQUESTED, **columns):
    """Store a request, and keep the counts and the state of `experience` consistent with it."""
    defaults = {"creator_id": (creator or create_creator()).user_id}
    if state in ATTENDEE_REQUEST_STATES:
        defaults |= {"answered_at": get_now(), "confirmed_at": get_now()}
        experience.confirmed_count += 1
        experience.update_open_state()
    if state is AccessRequestState.WAITLISTED:
        experience.waitlist_count += 1
        defaults["waitlist_position"] = experience.waitlist_count
    return save_record(
        AccessRequest(experience_id=experience.id, state=state, **defaults | columns)
    )


def list_notification_kinds(account):
    """Return the kinds of the notifications of `account`, oldest first."""
    statement = select(Notification.kind).filter_by(user_id=get_user_id(account))
    return list(db.session.scalars(statement.order_by(Notification.id)))
