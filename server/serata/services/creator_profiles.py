"""A creator's application, profile and matching preferences."""

import re
import unicodedata
from collections.abc import Iterable
from datetime import time

from sqlalchemy import delete
from sqlalchemy.dialects.mysql import insert

from serata.database import db, execute_statement, find_record, lock_record
from serata.errors import ApiError
from serata.models.creator import CreatorCity, CreatorProfile
from serata.models.verification import Verification, VerificationKind
from serata.schemas.profile import ApplicationBody, PreferencesBody, ProfileBody
from serata.services.cities import get_city
from serata.services.content_policy import enforce_content_policy
from serata.services.handles import SocialHandle, parse_social_handle
from serata.services.reach import add_to_reach, subtract_from_reach
from serata.services.submissions import (
    load_verification,
    mark_user_pending,
    submit_verification,
    withdraw_verification,
)
from serata.services.uploads import require_own_uploads

_ADD_CITY = insert(CreatorCity).on_duplicate_key_update(creator_id=CreatorCity.creator_id)


class HandleInDisplayNameError(ApiError):
    code = "handle_in_display_name"


def submit_application(creator_id: int, body: ApplicationBody) -> None:
    """Store the application and queue it. It replaces a pending or rejected one."""
    handle = _validate_profile(creator_id, body)
    stored_profile = _lock_profile(creator_id)
    mark_user_pending(creator_id)
    # A parallel first submission may have created the profile before the user was locked.
    profile = stored_profile or _lock_profile(creator_id) or CreatorProfile(user_id=creator_id)
    verification = load_verification(creator_id=creator_id)

    _apply_unverified_fields(profile, body)
    if profile.home_city_slug != body.city:
        _replace_home_city(profile, body.city)
    _apply_social_account(profile, handle, body.followers)
    _apply_social_account(verification, handle, body.followers)
    profile.interests = {interest.value for interest in body.interests}
    submit_verification(
        verification, VerificationKind.APPLICATION, has_other_edits=db.session.is_modified(profile)
    )
    profile.submitted_at = verification.submitted_at
    db.session.add(profile)


def update_profile(creator_id: int, body: ProfileBody) -> None:
    """Edit a verified profile. A changed handle or follower count awaits a moderator."""
    handle = _validate_profile(creator_id, body)
    profile = lock_record(CreatorProfile, creator_id)
    _check_display_name(body.display_name, profile.social_handle)
    verification = load_verification(creator_id=creator_id)

    _apply_unverified_fields(profile, body)
    if profile.home_city_slug != body.city:
        subtract_from_reach(creator_id)
        _replace_home_city(profile, body.city)
        add_to_reach(creator_id)
    verified_handle = SocialHandle(profile.social_platform, profile.social_handle)
    if handle == verified_handle and body.followers == profile.follower_count:
        withdraw_verification(verification)
    else:
        _apply_social_account(verification, handle, body.followers)
        submit_verification(verification, VerificationKind.PROFILE_CHANGE)


def update_preferences(creator_id: int, body: PreferencesBody) -> None:
    """Set what the creator is matched on. Raises `UnknownCityError` for `extraCities`."""
    extra_city_slugs = [get_city(slug, field="extraCities").slug for slug in body.extra_cities]
    profile = lock_record(CreatorProfile, creator_id)
    subtract_from_reach(creator_id)
    profile.interests = {interest.value for interest in body.interests}
    profile.weekday_mask = sum(1 << weekday for weekday in set(body.availability.weekdays))
    profile.available_from_minute = _parse_minute_of_day(body.availability.time_from)
    profile.available_to_minute = _parse_minute_of_day(body.availability.time_to)

    city_slugs = {profile.home_city_slug, *extra_city_slugs}
    execute_statement(
        delete(CreatorCity).where(
            CreatorCity.creator_id == creator_id, CreatorCity.city_slug.not_in(city_slugs)
        )
    )
    _add_cities(creator_id, city_slugs)
    add_to_reach(creator_id)


def _validate_profile(creator_id: int, body: ProfileBody) -> SocialHandle:
    city = get_city(body.city)
    handle = parse_social_handle(body.social_handle, body.social_platform)
    enforce_content_policy({"displayName": body.display_name}, country_code=city.country_code)
    _check_display_name(body.display_name, handle.handle)
    require_own_uploads(creator_id, body.photos, field="photos")
    return handle


def _check_display_name(display_name: str, handle: str) -> None:
    # Only a whole word counts, so that "Mariana" is allowed with the handle "ana".
    pattern = rf"@\s*\w|(?<![^\W_]){re.escape(handle)}(?![^\W_])"
    if re.search(pattern, unicodedata.normalize("NFKC", display_name).casefold()):
        raise HandleInDisplayNameError("displayName contains a handle", field="displayName")


def _lock_profile(creator_id: int) -> CreatorProfile | None:
    return find_record(CreatorProfile, {"user_id": creator_id}, lock=True)


def _apply_unverified_fields(profile: CreatorProfile, body: ProfileBody) -> None:
    profile.display_name = body.display_name
    profile.photo_names = list(dict.fromkeys(body.photos))


def _replace_home_city(profile: CreatorProfile, city_slug: str) -> None:
    if previous_slug := profile.home_city_slug:
        execute_statement(
            delete(CreatorCity).filter_by(creator_id=profile.user_id, city_slug=previous_slug)
        )
    _add_cities(profile.user_id, [city_slug])
    profile.home_city_slug = city_slug


def _apply_social_account(
    record: CreatorProfile | Verification, handle: SocialHandle, follower_count: int
) -> None:
    record.social_platform = handle.platform
    record.social_handle = handle.handle
    record.follower_count = follower_count


def _add_cities(creator_id: int, city_slugs: Iterable[str]) -> None:
    rows = [{"creator_id": creator_id, "city_slug": slug} for slug in city_slugs]
    db.session.connection().execute(_ADD_CITY, rows)


def _parse_minute_of_day(text: str) -> int:
    time_of_day = time.fromisoformat(text)
    return time_of_day.hour * 60 + time_of_day.minute
