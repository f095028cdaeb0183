from sqlalchemy import and_, bindparam, case, func, select

from serata.database import db, execute_statement
from serata.models.creator import DAYS_PER_WEEK, CreatorCity, CreatorProfile
from serata.models.experience import ExperienceType
from serata.models.partner import Partner, PartnerMember
from serata.models.user import User
from serata.models.verification import Verification, VerificationKind, VerificationState
from serata.queries.pagination import AnyRow
from serata.schemas.account import Me, NotifPrefs
from serata.schemas.images import Image, build_image, build_optional_image
from serata.schemas.profile import (
    Availability,
    CreatorChange,
    OwnCreatorProfile,
    OwnPartner,
    PartnerChange,
)
from serata.services.cities import get_city
from serata.services.handles import SocialHandle
from serata.services.signatures import compute_bio_code

PHOTO_COLUMNS = (
    CreatorProfile.first_photo_name,
    CreatorProfile.second_photo_name,
    CreatorProfile.third_photo_name,
)

_IS_OPEN_CHANGE = and_(
    Verification.kind == VerificationKind.PROFILE_CHANGE,
    Verification.state.in_([VerificationState.PENDING, VerificationState.REJECTED]),
)
_CHANGE_COLUMNS = (
    Verification.id.label("change_id"),
    # A pending change keeps the reason for refusing the one before it, for the moderator.
    case((Verification.state == VerificationState.REJECTED, Verification.reject_reason)).label(
        "reject_reason"
    ),
)

_ACCOUNT = (
    select(
        User.id,
        User.email,
        User.email_confirmed_at,
        User.role,
        User.status,
        User.status_reason,
        User.language,
        User.notify_invites,
        User.notify_confirmations,
        User.notify_reminders,
        User.notify_community,
        User.created_at,
        PartnerMember.role.label("member_role"),
        PartnerMember.partner_id,
    )
    .outerjoin(PartnerMember, PartnerMember.user_id == User.id)
    .where(User.id == bindparam("user_id"))
)
_EXTRA_CITY_SLUGS = select(func.group_concat(CreatorCity.city_slug)).where(
    CreatorCity.creator_id == CreatorProfile.user_id,
    CreatorCity.city_slug != CreatorProfile.home_city_slug,
)
_CREATOR = (
    select(
        CreatorProfile,
        _EXTRA_CITY_SLUGS.scalar_subquery().label("extra_city_slugs"),
        *_CHANGE_COLUMNS,
        Verification.social_platform.label("new_platform"),
        Verification.social_handle.label("new_handle"),
        Verification.follower_count.label("new_follower_count"),
    )
    .outerjoin(Verification, (Verification.creator_id == CreatorProfile.user_id) & _IS_OPEN_CHANGE)
    .where(CreatorProfile.user_id == bindparam("user_id"))
)
_PARTNER = (
    select(Partner, *_CHANGE_COLUMNS, Verification.partner_name.label("new_name"))
    .outerjoin(Verification, (Verification.partner_id == Partner.id) & _IS_OPEN_CHANGE)
    .where(Partner.id == bindparam("partner_id"))
)


def fetch_me(user_id: int) -> Me:
    """Return the account, with the changes that this transaction has made to it."""
    db.session.flush()
    row = execute_statement(_ACCOUNT, {"user_id": user_id}).one()
    return Me(
        id=row.id,
        email=row.email,
        email_confirmed=row.email_confirmed_at is not None,
        role=row.role,
        status=row.status,
        status_reason=row.status_reason,
        language=row.language,
        notif_prefs=NotifPrefs(
            invites=row.notify_invites,
            confirmations=row.notify_confirmations,
            reminders=row.notify_reminders,
            community=row.notify_community,
        ),
        member_role=row.member_role,
        created_at=row.created_at,
        creator=None if row.partner_id else _fetch_creator(user_id),
        partner=_fetch_partner(row.partner_id) if row.partner_id else None,
    )


def build_photos(row: AnyRow) -> list[Image]:
    """Return the photos of a row that has `PHOTO_COLUMNS`."""
    names = (row.first_photo_name, row.second_photo_name, row.third_photo_name)
    return [build_image(name) for name in names if name]


def sort_interests(interests: set[str]) -> list[ExperienceType]:
    return [interest for interest in ExperienceType if interest in interests]


def _fetch_creator(user_id: int) -> OwnCreatorProfile | None:
    row = execute_statement(_CREATOR, {"user_id": user_id}).first()
    if row is None:
        return None
    extra_city_slugs = row.extra_city_slugs.split(",") if row.extra_city_slugs else []
    return OwnCreatorProfile(
        display_name=row.display_name,
        city=get_city(row.home_city_slug),
        social_platform=row.social_platform,
        social_handle=row.social_handle,
        profile_url=SocialHandle(row.social_platform, row.social_handle).profile_url,
        followers=row.follower_count,
        photos=build_photos(row),
        interests=sort_interests(row.interests),
        extra_cities=[get_city(slug) for slug in sorted(extra_city_slugs)],
        availability=Availability(
            weekdays=[
                weekday for weekday in range(DAYS_PER_WEEK) if row.weekday_mask >> weekday & 1
            ],
            time_from=_format_minute_of_day(row.available_from_minute),
            time_to=_format_minute_of_day(row.available_to_minute),
        ),
        score=row.score,
        punctuality=row.punctuality,
        presence=row.presence,
        content=row.content,
        rated_count=row.rated_count,
        bio_code=compute_bio_code(user_id),
        submitted_at=row.submitted_at,
        pending_change=_build_creator_change(row) if row.change_id else None,
    )


def _build_creator_change(row: AnyRow) -> CreatorChange:
    return CreatorChange(
        social_platform=row.new_platform,
        social_handle=row.new_handle,
        followers=row.new_follower_count,
        reject_reason=row.reject_reason,
    )


def _fetch_partner(partner_id: int) -> OwnPartner:
    row = execute_statement(_PARTNER, {"partner_id": partner_id}).one()
    return OwnPartner(
        id=row.id,
        name=row.name,
        type=row.type,
        city=get_city(row.city_slug),
        address_text=row.address_text,
        cover=build_optional_image(row.cover_name),
        contact_role=row.contact_role,
        website=row.website,
        company_number=row.company_number,
        status=row.status,
        submitted_at=row.submitted_at,
        pending_change=(
            PartnerChange(name=row.new_name, reject_reason=row.reject_reason)
            if row.change_id
            else None
        ),
    )


def _format_minute_of_day(minute: int) -> str:
    return f"{minute // 60:02}:{minute % 60:02}"
